import { SyceeError } from '@sycee/domain/errors';
import type { ChainTransaction } from '../chains/chain-node';
import { scanStateOf } from '../chains/scan-state';
import type { UtxoNode } from '../chains/utxo/utxo-node';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';
import { announce } from './movements';
import { forgetCoinSend } from './sending';
import { recordSightings } from './sightings';
import {
  dropTransactions,
  hashesOf,
  lockCoins,
  originalOf,
  selectTransactions,
} from './transactions';

const TRANSACTIONS_PER_TURN = 1000;

export const mempoolLoopName = (chain: string) => `coins.mempool.${chain}`;

async function recordArrivals(tx: Tx, { chain }: UtxoNode, arrivals: ChainTransaction[]) {
  await lockCoins(tx, chain);
  // What has been mined or replaced since the mempool was read stays so.
  const overtaken = await selectTransactions(tx, chain)
    .select('hash')
    .where(isAny('hash', hashesOf(arrivals)))
    .where((eb) => eb('state', '=', 'mined').or('replacedBy', 'is not', null))
    .execute();
  const settled = new Set(hashesOf(overtaken));
  const sightings = arrivals
    .filter(({ hash }) => !settled.has(hash))
    .map((transaction) => ({ ...transaction, height: null, time: tx.clock.now() }));
  await announce(tx, chain, await recordSightings(tx, chain, sightings));
}

const selectPending = (ctx: Context, { chain }: UtxoNode) =>
  selectTransactions(ctx, chain).select('hash').where('state', '=', 'pending').orderBy('seq');

/** Of pending transactions that the node lacks, ours are sent again and others' are given up. */
async function settleMissing(ctx: Context, node: UtxoNode, hashes: string[]) {
  const { chain } = node;
  const [head, scan] = [await node.head(), await scanStateOf(ctx, chain.key)];
  const mayBeInUnreadBlock = head.height !== scan?.height;
  if (mayBeInUnreadBlock) return;

  await transact(ctx, async (tx) => {
    await lockCoins(tx, chain);
    const gone = await selectPending(tx, node)
      .where(isAny('hash', hashes))
      .where('sentHere', '=', false)
      .execute();
    await announce(tx, chain, await dropTransactions(tx, chain, hashesOf(gone), null));
  });
  const ours = await selectPending(ctx, node).select('raw').where(isAny('hash', hashes)).execute();
  for (const { hash, raw } of ours) {
    try {
      await node.broadcast(raw);
    } catch (error) {
      if (!(error instanceof SyceeError) || error.status >= 500) throw error;
      // A refused send may still be out there, so it keeps its coins unless an earlier version can.
      const original = await originalOf(ctx, chain, hash);
      if (original) await transact(ctx, (tx) => forgetCoinSend(tx, chain, hash));
    }
  }
}

/** Gives the function that runs one turn of a chain's mempool loop. */
export function mempoolFollower(node: UtxoNode) {
  let seen = new Set<string>();
  return async (ctx: Context): Promise<void> => {
    const pending = hashesOf(await selectPending(ctx, node).execute());
    const listed = await node.mempoolHashes();
    seen = new Set(listed.filter((hash) => seen.has(hash)));
    const unseen = listed.filter((hash) => !seen.has(hash)).slice(0, TRANSACTIONS_PER_TURN);
    if (unseen.length > 0) {
      const arrivals = await node.mempoolTransactions(unseen);
      await transact(ctx, (tx) => recordArrivals(tx, node, arrivals));
      for (const feature of ctx.features) await feature.onMempool?.(ctx, node.chain, arrivals);
      for (const hash of unseen) seen.add(hash);
    }
    // What replaced a missing transaction may be among those still unread.
    if (seen.size < listed.length) return wakeLoop(ctx, mempoolLoopName(node.chain.key));
    const missing = pending.filter((hash) => !seen.has(hash));
    if (missing.length > 0) await settleMissing(ctx, node, missing);
  };
}
