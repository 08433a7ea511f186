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
import {
  coreAmount,
  coreBytes,
  coreTransactionSchema,
  fromCoreTransaction,
} from './core-transaction';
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
      amount: coreAmount,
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
  const originsByAddress = new Map<string | null, Place<Request>[]>();
  async function scan(described: Request[]) {
    const objects = described.flatMap((request) => describe(request, chain));
    const addresses = Array.from(originsByAddress.keys(), (address) => `addr(${address})`);
    const params = ['start', [...objects, ...addresses]];
    return { ...(await rpc.call(scanSchema, 'scantxoutset', params, HOUR)), originsByAddress };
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
        originsByAddress.set(address, [
          ...(originsByAddress.get(address) ?? []),
          { request, change, index },
        ]);
      }
    }
  }
  return scan(requests.filter(({ script }) => script !== 'tr'));
}

/** Matches each unspent output to the extended keys in `requests` that derive its address. */
function locateCoins<Request extends ScanRequest>(
  chain: UtxoChain,
  requests: Request[],
  { unspents, originsByAddress }: Awaited<ReturnType<typeof runScan<Request>>>,
): (Place<Request> & { amount: bigint })[] {
  const fingerprints = requests.map((request) =>
    isSingleKey(request) ? null : HDKey.fromExtendedKey(request.key).fingerprint,
  );
  return unspents.flatMap(({ scriptPubKey, desc, amount }) => {
    const [, fingerprint, branch, index] = KEY_ORIGIN.exec(desc) ?? [];
    const origins = fingerprint
      ? requests
          .filter((_, at) => fingerprints[at] === Number.parseInt(fingerprint, 16))
          .map((request) => ({ request, change: branch === '1', index: Number(index) }))
      : (originsByAddress.get(addressOfScript(scriptPubKey, chain)) ?? []);
    return origins.map((origin) => ({ ...origin, amount }));
  });
}

/** Takes minutes on a mainnet node, which runs one scan at a time and leaves out its mempool. */
export async function scanCoins<Request extends ScanRequest>(
  rpc: CoreRpc,
  chain: UtxoChain,
  requests: Request[],
): Promise<CoinScan<Request>> {
  const scan = await runScan(rpc, chain, requests);
  const { height, bestblock, unspents } = scan;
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
  return {
    tip: { height, hash: bestblock },
    places: locateCoins(chain, requests, scan),
    transactions,
  };
}

/** The confirmed balance of each extended key in `requests`. It is as slow as `scanCoins`. */
export async function scanBalances(
  rpc: CoreRpc,
  chain: UtxoChain,
  requests: ScanRequest[],
): Promise<Map<ScanRequest, bigint>> {
  const scan = await runScan(rpc, chain, requests);
  const balances = new Map(requests.map((request) => [request, 0n]));
  for (const { request, amount } of locateCoins(chain, requests, scan)) {
    balances.set(request, (balances.get(request) ?? 0n) + amount);
  }
  return balances;
}
