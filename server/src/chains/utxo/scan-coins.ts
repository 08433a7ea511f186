import { HDKey } from '@scure/bip32';
import { isSingleKey, type KeyPlace } from '@sycee/domain/addresses/coin-key';
import { addressOfScript } from '@sycee/domain/addresses/coin-script';
import { base58check } from '@sycee/domain/addresses/tron-address';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { CoinKey, ScriptType } from '@sycee/domain/keys/account-keys';
import { HOUR } from '@sycee/domain/time';
import { z } from 'zod';
import type { ChainTransaction } from '../chain-node';
import { CORE_CODES, CoreError, type CoreRpc } from './core-rpc';
import { coreBytes, coreTransactionSchema, fromCoreTransaction } from './core-transaction';
import { deriveAddresses } from './derive-addresses';

export interface ScanRequest extends Pick<CoinKey, 'key' | 'script'> {
  /** How many indexes of each branch to try. */
  scanDepth: number;
}

type Place<Request> = KeyPlace & { request: Request };

export interface CoinScan<Request> {
  /** The block as of which the coins were unspent. */
  tip: { height: number; hash: string };
  /** Where under the extended keys coins lie. */
  places: Place<Request>[];
  /** Each lists only the outputs that were found. */
  transactions: (ChainTransaction & { height: number })[];
}

const DESCRIPTORS: Record<ScriptType, (key: string) => string> = {
  wpkh: (key) => `wpkh(${key})`,
  'sh-wpkh': (key) => `sh(wpkh(${key}))`,
  pkh: (key) => `pkh(${key})`,
  tr: (key) => `tr(${key})`,
};
const KEY_ORIGIN = /\[([0-9a-f]{8})\/([01])\/(\d+)]/;

const scanSchema = z.object({
  success: z.literal(true),
  height: z.number(),
  bestblock: z.string(),
  unspents: z.array(
    z.object({
      txid: z.string(),
      vout: z.number(),
      height: z.number(),
      scriptPubKey: coreBytes,
      desc: z.string(),
    }),
  ),
});

function describe({ key, script, scanDepth }: ScanRequest, chain: UtxoChain): unknown[] {
  const wrap = DESCRIPTORS[script];
  if (isSingleKey({ key })) return [wrap(key)];
  const extended = Buffer.from(base58check.decode(key));
  extended.writeUInt32BE(chain.xpubVersion);
  return [0, 1].map((branch) => ({
    desc: wrap(`${base58check.encode(extended)}/${branch}/*`),
    range: scanDepth - 1,
  }));
}

async function runScan<Request extends ScanRequest>(
  rpc: CoreRpc,
  chain: UtxoChain,
  requests: Request[],
) {
  const spelledOut = new Map<string | null, Place<Request>>();
  async function scan(described: Request[]) {
    const objects = described.flatMap((request) => describe(request, chain));
    const addresses = Array.from(spelledOut.keys(), (address) => `addr(${address})`);
    const params = ['start', [...objects, ...addresses]];
    return { ...(await rpc.call(scanSchema, 'scantxoutset', params, HOUR)), spelledOut };
  }
  try {
    return await scan(requests);
  } catch (error) {
    if (!(error instanceof CoreError && error.code === CORE_CODES.notFound)) throw error;
  }
  // Litecoin Core 0.21 has Taproot but no descriptor for it, so it is given each address.
  for (const request of requests.filter(({ script }) => script === 'tr')) {
    for (const change of [false, true]) {
      const span = { change, from: 0, to: request.scanDepth };
      for (const { address, index } of await deriveAddresses(chain, request, span)) {
        spelledOut.set(address, { request, change, index });
      }
    }
  }
  return scan(requests.filter(({ script }) => script !== 'tr'));
}

/** Takes minutes on a mainnet node, which runs one scan at a time and leaves out its mempool. */
export async function scanCoins<Request extends ScanRequest>(
  rpc: CoreRpc,
  chain: UtxoChain,
  requests: Request[],
): Promise<CoinScan<Request>> {
  const { height, bestblock, unspents, spelledOut } = await runScan(rpc, chain, requests);
  const found = new Set(unspents.map(({ txid, vout }) => `${txid}:${vout}`));
  const transactions = [];
  for (const [hash, minedAt] of new Map(unspents.map((coin) => [coin.txid, coin.height]))) {
    // Naming the block is what lets a node without a transaction index answer.
    const block = await rpc.call(z.string(), 'getblockhash', [minedAt]);
    const reply = await rpc.call(coreTransactionSchema, 'getrawtransaction', [hash, true, block]);
    const whole = fromCoreTransaction(reply, chain);
    const transfers = whole.transfers.filter(({ position }) => found.has(`${hash}:${position}`));
    transactions.push({ ...whole, transfers, height: minedAt });
  }

  const fingerprints = requests.map((request) =>
    isSingleKey(request) ? null : HDKey.fromExtendedKey(request.key).fingerprint,
  );
  const places = unspents.flatMap(({ scriptPubKey, desc }) => {
    const [, fingerprint, branch, index] = KEY_ORIGIN.exec(desc) ?? [];
    if (!fingerprint) return spelledOut.get(addressOfScript(scriptPubKey, chain)) ?? [];
    return requests
      .filter((_, at) => fingerprints[at] === Number.parseInt(fingerprint, 16))
      .map((request) => ({ request, change: branch === '1', index: Number(index) }));
  });
  return { tip: { height, hash: bestblock }, places, transactions };
}
