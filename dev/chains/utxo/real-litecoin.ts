import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { litecoin } from '@sycee/domain/chains/utxo-chains';
import { MINUTE } from '@sycee/domain/time';
import { z } from 'zod';
import { coreRpc } from '../../../server/src/chains/utxo/core-rpc';
import { freePort } from '../../world/free-port';

/** Debian's own `litecoind` is a wrapper that writes to the home folder, so its binary comes first. */
export const litecoindPath = ['/usr/lib/litecoin', ...(process.env.PATH ?? '').split(delimiter)]
  .map((folder) => join(folder, 'litecoind'))
  .find(existsSync);

export const litecoinRegtest: UtxoChain = {
  ...litecoin,
  network: { bech32: 'rltc', pubKeyHash: 111, scriptHash: 58, wif: 239 },
  xpubVersion: 0x0435_87cf,
  genesisHash: '530827f38f93b43ed12af0b3ad25a288dc02ed74d6d7857862df51fc56c416f9',
  lockHeight: 100,
};

const FLAGS = `-regtest -listen=0 -connect=0 -dnsseed=0 -networkactive=0 -printtoconsole=0
  -rpcbind=127.0.0.1 -rpcallowip=127.0.0.1 -rpcuser=test -rpcpassword=test -keypool=5
  -fallbackfee=0.0001 -acceptnonstdtxn=0 -mempoolreplacement=1`.split(/\s+/);
/** The block after these starts MWEB, and cannot be mined without a payment into it. */
const BLOCKS_BEFORE_MWEB = 431;
const NOBODY = 'raw(51)';

/** Litecoin Core on a private chain with MWEB active, as mainnet has it. It mines only when told. */
export async function startRealLitecoin(extraFlags: string[] = []) {
  if (!litecoindPath) throw new Error('litecoind is not installed');
  const [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'litecoin-')), freePort()]);
  const flags = [...FLAGS, ...extraFlags, `-datadir=${folder}`, `-rpcport=${port}`];
  const child = spawn(litecoindPath, flags, { stdio: 'ignore' });
  const exited = once(child, 'exit');
  const url = `http://test:test@127.0.0.1:${port}`;
  const rpc = coreRpc(litecoinRegtest, url);
  const call = (method: string, ...params: unknown[]) =>
    rpc.call(z.coerce.string(), method, params, 2 * MINUTE);
  const mine = async (blocks: number) => void (await call('generatetodescriptor', blocks, NOBODY));
  const pay = (address: string, _asset: string, amount: string) =>
    call('sendtoaddress', address, amount);

  while (child.exitCode === null && !(await call('getblockcount').catch(() => '')))
    await sleep(100);
  await call('createwallet', 'faucet');
  await call('generatetoaddress', 20, await call('getnewaddress', '', 'bech32'));
  await mine(BLOCKS_BEFORE_MWEB - 20);
  await call('sendtoaddress', await call('getnewaddress', '', 'mweb'), 50, '', '', true);
  await mine(1);

  return {
    url,
    mine,
    pay,
    /** Leaves the faucet with nothing outside MWEB, so that its later payments are peg-outs. */
    async moveFaucetIntoMweb() {
      const everything = await call('getbalance');
      await call(
        'sendtoaddress',
        await call('getnewaddress', '', 'mweb'),
        everything,
        '',
        '',
        true,
      );
      await mine(1);
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
