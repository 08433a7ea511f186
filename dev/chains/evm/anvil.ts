import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { EvmChain } from '@sycee/domain/chains/chain';
import { toQuantity } from 'ethers';
import { connectRpc } from '../../../server/src/chains/evm/rpc';
import { repositoryRoot } from '../../settings';
import { freePort } from '../../world/free-port';
import type { LocalChainOptions } from '../local-chain';

// The shell ends anvil when its input closes, which happens however this process dies.
const WATCHDOG = 'exec 3<&0; "$@" & node=$!; (read _ <&3; kill $node) >/dev/null 2>&1 & wait $node';

const LEGACY_GAS_PRICE = 1e9;

/** Given no price, anvil signs an EIP-1559 transaction, which a legacy chain then refuses. */
export const faucetPricing = ({ feeModel }: EvmChain) =>
  feeModel === 'legacy' ? { gasPrice: toQuantity(LEGACY_GAS_PRICE) } : {};

function flagsFor(chain: EvmChain, port: number, stateDir?: string): string[] {
  const fees =
    chain.feeModel === 'legacy'
      ? { hardfork: 'berlin', 'gas-price': LEGACY_GAS_PRICE }
      : { 'block-base-fee-per-gas': chain.rollup ? 5e6 : 1e9 };
  const kept = stateDir ? { state: join(stateDir, `${chain.key}.json`), 'state-interval': 10 } : {};
  return Object.entries({
    port,
    'chain-id': chain.chainId,
    accounts: 1,
    balance: 1e10,
    threads: 1,
    // Puts `finalized` two blocks behind the head, so that confirmations alone decide.
    'slots-in-an-epoch': 1,
    'prune-history': 512,
    ...fees,
    ...kept,
  }).flatMap(([flag, value]) => [`--${flag}`, String(value)]);
}

export async function startAnvil(chain: EvmChain, { stateDir }: LocalChainOptions) {
  if (stateDir) await mkdir(stateDir, { recursive: true });
  const port = await freePort();
  const anvil = [`${repositoryRoot}node_modules/.bin/anvil`, '--quiet'];
  // In its own process group, so that Ctrl-C reaches it only after the server has stopped.
  const child = spawn('sh', ['-c', WATCHDOG, 'sh', ...anvil, ...flagsFor(chain, port, stateDir)], {
    detached: true,
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  const complaints: Buffer[] = [];
  child.stderr.on('data', (chunk) => complaints.push(chunk));
  const closed = once(child, 'close');

  const url = `http://127.0.0.1:${port}`;
  const { rpc, verify } = connectRpc(chain, url);
  const answers = () =>
    verify().then(
      () => true,
      () => false,
    );
  while (!(await answers())) {
    if (child.exitCode !== null) throw new Error(`anvil did not start: ${complaints.join('')}`);
    await sleep(25);
  }
  return {
    url,
    rpc,
    async stop() {
      child.stdin.destroy();
      await closed;
    },
  };
}
