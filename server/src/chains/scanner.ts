import type { Family } from '@sycee/domain/chains/chain';
import { SECOND } from '@sycee/domain/time';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';
import type { ChainBlock } from './chain-node';
import type { ChainNode } from './chain-nodes';
import { scanStateOf } from './scan-state';
import type { ScanState } from './tables';
import { type ChainWatcher, scanLoopName } from './watcher';

const BLOCKS_PER_STEP: Record<Family, number> = { evm: 16, tron: 16, utxo: 4 };
// A long way behind, a turn still ends now and then, so that the server can stop.
const STEPS_PER_TURN = 40;
const KEPT_BEHIND_FINAL = 200;
const HEARTBEAT_MS = 15 * SECOND;

const watchersOf = (ctx: Context): ChainWatcher[] =>
  ctx.features.flatMap(({ chainWatcher }) => chainWatcher ?? []);

const keptBlocks = ({ db }: Context, chain: string) =>
  db.selectFrom('chainBlocks').selectAll().where('chain', '=', chain).orderBy('height', 'desc');

const keepBlocks = ({ db }: Tx, chain: string, blocks: ChainBlock[]) =>
  db
    .insertInto('chainBlocks')
    .values(blocks.map(({ height, hash, time }) => ({ chain, height, hash, time })))
    .execute();

/** A chain is followed from the block at which its node first answered. */
export async function openScan(ctx: Context, node: ChainNode): Promise<ScanState> {
  const chain = node.chain.key;
  const existing = await scanStateOf(ctx, chain);
  if (existing) return existing;
  const { height, finalHeight } = await node.head();
  const block = await node.readBlock(height);
  const { hash, time } = block;
  await transact(ctx, async (tx) => {
    const opened = await tx.db
      .insertInto('chainScans')
      .values({
        chain,
        height,
        hash,
        time,
        finalHeight,
        caughtUpAt: tx.clock.now(),
        failing: false,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('chain')
      .executeTakeFirst();
    if (opened) await keepBlocks(tx, chain, [block]);
  });
  return openScan(ctx, node);
}

/** Does nothing if another process has moved the scanner since `from` was read. */
function move(ctx: Context, from: ScanState, to: ScanState, tell: (tx: Tx) => Promise<void>) {
  return transact(ctx, async (tx) => {
    const moved = await tx.db
      .updateTable('chainScans')
      .set(to)
      .where('chain', '=', from.chain)
      .where('hash', '=', from.hash)
      .where('finalHeight', '=', from.finalHeight)
      .returning('chain')
      .executeTakeFirst();
    if (moved) await tell(tx);
  });
}

async function findFork(ctx: Context, node: ChainNode, state: ScanState) {
  const kept = await keptBlocks(ctx, state.chain).execute();
  for (const block of kept) {
    if ((await node.readBlock(block.height)).hash === block.hash) return block;
  }
  const oldest = kept.at(-1) ?? state;
  return node.readBlock(Math.max(0, oldest.height - 1));
}

async function rollBack(ctx: Context, node: ChainNode, state: ScanState): Promise<void> {
  const { chain } = state;
  const { height, hash, time } = await findFork(ctx, node, state);
  if (hash === state.hash) throw new Error(`The ${chain} node gave blocks of two branches`);
  const behindFinal = height < state.finalHeight;
  const finalHeight = Math.min(height, state.finalHeight);
  await move(ctx, state, { ...state, height, hash, time, finalHeight }, async (tx) => {
    await tx.db
      .deleteFrom('chainBlocks')
      .where('chain', '=', chain)
      .where('height', '>', height)
      .execute();
    for (const watcher of watchersOf(tx)) {
      await watcher.onRollback?.(tx, node.chain, { height, behindFinal });
    }
  });
  ctx.log.warn({ chain, from: state.height, to: height, behindFinal }, 'chain reorganised');
}

async function advance(
  ctx: Context,
  node: ChainNode,
  from: ScanState,
  to: ScanState,
  blocks: ChainBlock[],
) {
  const { chain } = from;
  await move(ctx, from, to, async (tx) => {
    if (blocks.length > 0) {
      await keepBlocks(tx, chain, blocks);
      await tx.db
        .deleteFrom('chainBlocks')
        .where('chain', '=', chain)
        .where('height', '<', to.finalHeight - KEPT_BEHIND_FINAL)
        .execute();
      for (const watcher of watchersOf(tx)) await watcher.onBlocks?.(tx, node.chain, blocks);
    }
    if (blocks.length === 0 && to.finalHeight === from.finalHeight) return;
    for (const watcher of watchersOf(tx)) await watcher.onAdvance?.(tx, node.chain, to);
  });
  const heights = blocks.filter(({ untraced }) => untraced).map(({ height }) => height);
  if (heights.length > 0) {
    ctx.log.warn({ chain, heights }, 'no traces: coin sent from inside contracts was not seen');
  }
}

/** Resolves to whether there may be more to read. */
async function step(ctx: Context, node: ChainNode): Promise<boolean> {
  const state = await openScan(ctx, node);
  const head = await node.head();
  // A node that is behind the scanner, as one of a pool may be, has nothing to say.
  if (head.height < state.height) return false;
  const length = Math.min(head.height - state.height, BLOCKS_PER_STEP[node.family]);
  const read = await Promise.all(
    Array.from({ length }, (_, offset) => node.readBlock(state.height + 1 + offset)),
  );
  const unlinked = read.findIndex((block, at) => block.parentHash !== (read[at - 1] ?? state).hash);
  if (unlinked === 0) {
    await rollBack(ctx, node, state);
    return true;
  }
  const blocks = unlinked < 0 ? read : read.slice(0, unlinked);
  const { height, hash, time } = blocks.at(-1) ?? state;
  // Where the link broke, the last block read may be on a branch that lost: call nothing more final.
  const nodeFinal = unlinked < 0 ? Math.min(head.finalHeight, height) : 0;
  const finalHeight = Math.max(state.finalHeight, nodeFinal);
  const behind = height < head.height;
  const now = ctx.clock.now();
  const heartbeatDue = now.getTime() - state.caughtUpAt.getTime() > HEARTBEAT_MS;
  if (blocks.length > 0 || finalHeight > state.finalHeight || state.failing || heartbeatDue) {
    const caughtUpAt = behind ? state.caughtUpAt : now;
    const next = { ...state, height, hash, time, finalHeight, caughtUpAt, failing: false };
    await advance(ctx, node, state, next, blocks);
  }
  return behind;
}

/** Gives the function that runs one turn of a chain's loop. */
export function scanner(node: ChainNode) {
  const chain = node.chain.key;
  let verified = false;
  return async (ctx: Context): Promise<void> => {
    try {
      if (!verified) await node.verify();
      verified = true;
      for (let steps = 0; steps < STEPS_PER_TURN; steps += 1) {
        if (!(await step(ctx, node))) return;
      }
      wakeLoop(ctx, scanLoopName(chain));
    } catch (error) {
      // After an outage, what answers at that address may be another node.
      verified = false;
      await ctx.db
        .updateTable('chainScans')
        .set({ failing: true })
        .where('chain', '=', chain)
        .execute();
      throw error;
    }
  };
}
