import { SCANNED_INDEXES } from '@sycee/domain/addresses/coin-key';
import type { ChainBlock } from '../chains/chain-node';
import { scanStateOf } from '../chains/scan-state';
import type { CoinScan } from '../chains/utxo/scan-coins';
import type { UtxoNode } from '../chains/utxo/utxo-node';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';
import { announce } from './movements';
import { recordSightings, sightingsIn } from './sightings';
import { lockCoins } from './transactions';
import { openingLoopName, type WatchedKey, watchBeyond, watchFirstAddresses } from './watching';

/** The node reads every unspent coin whatever it looks for, so waiting keys share a scan. */
const KEYS_PER_SCAN = 100;
/** A scan cannot see addresses that were used and emptied, and payers may still have them. */
const WATCHED_AFTER_IMPORT = 200;

type QueuedKey = WatchedKey & { scanDepth: number };

/** A short scan that found coins shows that the key has a past, so the full one follows. */
async function dequeue({ db }: Tx, keys: QueuedKey[], { places }: CoinScan<QueuedKey>) {
  for (const key of keys) {
    const goDeeper =
      key.scanDepth < SCANNED_INDEXES && places.some(({ request }) => request === key);
    await db
      .updateTable('coinKeys')
      .set({ scanDepth: goDeeper ? SCANNED_INDEXES : 0 })
      .where('id', '=', key.id)
      .where('scanDepth', '=', key.scanDepth)
      .execute();
  }
}

/**
 * Joins a scan to the scanner, which kept moving. Coins in blocks that it has yet to read are left
 * for it; blocks that it read since the scan, without knowing these coins, are applied again.
 */
async function recordScan(
  ctx: Context,
  node: UtxoNode,
  keys: QueuedKey[],
  scan: CoinScan<QueuedKey>,
): Promise<void> {
  const { chain } = node;
  const scanner = await scanStateOf(ctx, chain.key);
  if (!scanner) return;
  const since: ChainBlock[] = [];
  for (let height = scan.tip.height + 1; height <= scanner.height; height += 1) {
    since.push(await node.readBlock(height));
  }
  for (const { height, hash } of [scan.tip, scanner]) {
    const reorganised = (await node.blockHash(height)) !== hash;
    if (reorganised) return;
  }

  const recorded = await transact(ctx, async (tx) => {
    await lockCoins(tx, chain);
    if ((await scanStateOf(tx, chain.key))?.hash !== scanner.hash) return false;
    const opening = scan.transactions
      .filter(({ height }) => height <= scanner.height)
      .map((transaction) => ({ ...transaction, time: tx.clock.now() }));
    await recordSightings(tx, chain, opening);
    await announce(tx, chain, await recordSightings(tx, chain, sightingsIn(since)));
    await dequeue(tx, keys, scan);
    const keyIds = keys.map(({ id }) => id);
    for (const feature of tx.features) await feature.onCoinsScanned?.(tx, chain, keyIds);
    return true;
  });
  if (!recorded) await recordScan(ctx, node, keys, scan);
}

/** Finds the coins that queued keys had before they were watched. */
export async function scanQueuedKeys(ctx: Context, node: UtxoNode): Promise<void> {
  const keys = await ctx.db
    .selectFrom('coinKeys')
    .selectAll()
    .where('chain', '=', node.chain.key)
    .where('scanDepth', '>', 0)
    .orderBy('id')
    .limit(KEYS_PER_SCAN)
    .execute();
  if (keys.length === 0) return;
  for (const key of keys) {
    const mayBeWellUsed = key.script === 'wpkh' && key.scanDepth === SCANNED_INDEXES;
    const count = mayBeWellUsed ? WATCHED_AFTER_IMPORT : undefined;
    await transact(ctx, (tx) => watchFirstAddresses(tx, key, count));
  }
  const scan = await node.scanCoins(keys);
  for (const place of scan.places)
    await transact(ctx, (tx) => watchBeyond(tx, place.request, place));
  await recordScan(ctx, node, keys, scan);
  if (keys.length === KEYS_PER_SCAN) wakeLoop(ctx, openingLoopName(node.chain.key));
}
