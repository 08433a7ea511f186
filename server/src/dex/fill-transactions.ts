import { emptyCall } from '@sycee/domain/evm/calls';
import type { EvmPlan } from '@sycee/domain/evm/plan';
import { planEvmReplacement } from '@sycee/domain/evm/plan-replacement';
import { readSigned, signEvm } from '@sycee/domain/evm/sign';
import { DAY, MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import type { EvmNode } from '../chains/evm/evm-node';
import { transact } from '../db/transact';
import { type Context, fromNow } from '../runtime/context';
import type { Keeper } from './settings';

const FILL_TIMEOUT_MS = 3 * MINUTE;
export const MAX_DAILY_FAILED_FILLS = 10;

export interface KeeperContext {
  ctx: Context;
  node: EvmNode;
  keeper: Keeper;
}

export interface PlannedFill {
  plan: EvmPlan;
  orderHash: string;
}

const clearPendingFlag = ({ db }: Context, hash: string) =>
  db.updateTable('dexFills').set({ pending: false }).where('hash', '=', hash).execute();

/** Stores the transaction before the broadcast, so a crash cannot make a fill look like a cancel. */
export async function sendFill(
  { ctx, node, keeper }: KeeperContext,
  { plan, orderHash }: PlannedFill,
  replacedHash?: string,
): Promise<void> {
  const fill = signEvm(plan, keeper.getPrivateKey);
  await transact(ctx, async (tx) => {
    if (replacedHash) await clearPendingFlag(tx, replacedHash);
    await tx.db
      .insertInto('dexFills')
      .values({ ...fill, orderHash, chain: node.chain.key, sentAt: tx.clock.now(), pending: true })
      .execute();
  });
  await node.broadcast(fill.signed);
}

/**
 * The users whose orders caused `MAX_DAILY_FAILED_FILLS` unreimbursed transactions in the last day.
 * A maker can make a fill revert after its simulation, which would otherwise drain the keeper's gas.
 */
export async function listThrottledUsers(ctx: Context, chain: string): Promise<Set<string>> {
  const rows = await ctx.db
    .selectFrom('dexFills as fill')
    .innerJoin('dexOrders as order', 'order.hash', 'fill.orderHash')
    .select('order.userId')
    .where('fill.chain', '=', chain)
    .where('fill.sentAt', '>', fromNow(ctx, -DAY))
    .whereRef('fill.hash', 'is distinct from', 'order.txHash')
    .groupBy('order.userId')
    .having(sql`count(*)`, '>=', MAX_DAILY_FAILED_FILLS)
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

async function isCancelRequested({ db }: Context, orderHash: string): Promise<boolean> {
  const order = await db
    .selectFrom('dexOrders')
    .select('id')
    .where((row) => row.and({ hash: orderHash, cancelRequested: true }))
    .executeTakeFirst();
  return order !== undefined;
}

/**
 * Rebroadcasts the keeper's pending transaction, or cancels it after `FILL_TIMEOUT_MS` or at its
 * maker's request.
 */
export async function processPendingFill(context: KeeperContext): Promise<'idle' | 'pending'> {
  const { ctx, node, keeper } = context;
  const { chain } = node;
  const fill = await ctx.db
    .selectFrom('dexFills')
    .selectAll()
    .where('chain', '=', chain.key)
    .where(sql<boolean>`pending`)
    .executeTakeFirst();
  if (!fill) return 'idle';
  const { signed, orderHash, hash } = fill;
  const { from, nonce, call } = readSigned(chain, signed);
  if (from !== keeper.address || (await node.nonce(from, 'latest')) > nonce) {
    await clearPendingFlag(ctx, hash);
    return 'idle';
  }
  const isFillCall = call.to !== from;
  const isRevoked = isFillCall && (await isCancelRequested(ctx, orderHash));
  if (!isRevoked && fill.sentAt > fromNow(ctx, -FILL_TIMEOUT_MS)) {
    await node.broadcast(signed);
    return 'pending';
  }
  const facts = await node.callFacts(from, emptyCall(from));
  if (facts.nonce < nonce) {
    // A reorganisation left a nonce gap, so this transaction cannot be mined.
    await clearPendingFlag(ctx, hash);
    return 'idle';
  }
  // A higher gas price would exceed the fill's `gasFee`, so the order is priced again instead.
  const plan = planEvmReplacement({ chain, from, facts, signed, speed: 'fast', action: 'cancel' });
  await sendFill(context, { plan, orderHash }, hash);
  return 'pending';
}
