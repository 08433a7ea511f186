import { getErc20Address, hasDex, ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { MaxUint256 } from 'ethers';
import { sql } from 'kysely';
import type { ContractRead, EvmNode } from '../chains/evm/evm-node';
import { addressesIn, type ChainWatcher } from '../chains/watcher';
import { isAny } from '../db/is-any';
import { type Context, fromNow } from '../runtime/context';
import { buildAllowanceRead, buildBalanceRead, readTransactionLogs } from './chain-reads';
import { type LimitOrderRow, parseFilledAmount } from './filler';
import { updateOrder } from './orders';
import type { OrderRow } from './tables';

/** The time allowed for mining a new order's approval, or a fill sent just before the expiry. */
const GRACE_PERIOD_MS = 5 * MINUTE;
/** Detects a change that names the maker in no block, such as an allowance set by a permit. */
const IDLE_SYNC_INTERVAL_MS = HOUR;
const SYNC_BATCH_SIZE = 500;
const READS_PER_ORDER = 3;
/** The invalidator's value for an order that is fully filled or cancelled. */
const INVALIDATED = MaxUint256;

function buildStateReads({ chain }: EvmNode, { maker, hash, fromToken }: OrderRow): ContractRead[] {
  const makerAsset = getErc20Address(chain, fromToken);
  return [
    {
      to: ORDER_PROTOCOL,
      signature:
        'function rawRemainingInvalidatorForOrder(address, bytes32) view returns (uint256)',
      args: [maker, hash],
    },
    buildBalanceRead(makerAsset, maker),
    buildAllowanceRead(makerAsset, maker, ORDER_PROTOCOL),
  ];
}

/** Only the keeper can fill, so an invalidated order without a mined fill was cancelled. */
async function readOutcome(ctx: Context, node: EvmNode, order: OrderRow) {
  const fills = await ctx.db
    .selectFrom('dexFills')
    .select('hash')
    .where('orderHash', '=', order.hash)
    .execute();
  for (const { hash } of fills) {
    const received = parseFilledAmount(await readTransactionLogs(node, hash));
    if (received !== undefined) return { status: 'filled', received, txHash: hash } as const;
  }
  return { status: 'cancelled', received: null, txHash: null } as const;
}

/**
 * Updates each of `orders` from the chain's state, and returns the fillable ones. An order reopens
 * if a reorganisation removes its fill or cancellation.
 */
export async function syncLimitOrders(
  ctx: Context,
  node: EvmNode,
  orders: OrderRow[],
): Promise<LimitOrderRow[]> {
  if (orders.length === 0) return [];
  const { height, finalHeight } = await node.head();
  const reads = orders.flatMap((order) => buildStateReads(node, order));
  const results = await node.read(reads, height);
  const gracePeriodStart = fromNow(ctx, -GRACE_PERIOD_MS);

  const fillableOrders: LimitOrderRow[] = [];
  for (const [index, order] of orders.entries()) {
    const offset = index * READS_PER_ORDER;
    const [invalidator, balance, allowance] = results.slice(offset, offset + READS_PER_ORDER);
    if (!invalidator || !balance || !allowance) continue;
    if (invalidator[0] === INVALIDATED) {
      const closedHeight = order.closedHeight ?? height;
      const settled = closedHeight <= finalHeight;
      if (order.status !== 'filled' || settled) {
        const outcome = await readOutcome(ctx, node, order);
        await updateOrder(ctx, order, { ...outcome, closedHeight, settled });
      }
      continue;
    }
    const isExpired = order.expiresAt <= ctx.clock.now();
    const isFunded = balance[0] >= order.pay && allowance[0] >= order.pay;
    await updateOrder(ctx, order, {
      status: isExpired ? 'expired' : 'open',
      unfunded: !isFunded && order.createdAt < gracePeriodStart,
      settled: order.expiresAt < gracePeriodStart,
      closedHeight: null,
      received: null,
      txHash: null,
    });
    const { signing, cancelRequested } = order;
    if (signing && isFunded && !isExpired && !cancelRequested) {
      fillableOrders.push({ ...order, signing });
    }
  }
  return fillableOrders;
}

/** Defers the next sync of those of `orders` that are open. Closed ones stay due until settled. */
async function deferNextSync(ctx: Context, orders: OrderRow[], syncedAt: Date): Promise<void> {
  const nextSyncTimes = orders.map(({ createdAt, expiresAt }) => {
    const timesMs = [syncedAt.getTime() + IDLE_SYNC_INTERVAL_MS, expiresAt.getTime()];
    const gracePeriodEndMs = createdAt.getTime() + GRACE_PERIOD_MS;
    if (gracePeriodEndMs >= syncedAt.getTime()) timesMs.push(gracePeriodEndMs);
    return new Date(Math.min(...timesMs));
  });
  // An order that the scanner has marked in the meantime has another `sync_at`, and stays due.
  await sql`
    update dex_orders
    set sync_at = case when status = 'open' then next_sync_at else ${syncedAt}::timestamptz end
    from unnest(
      ${orders.map(({ id }) => id)}::uuid[],
      ${orders.map(({ syncAt }) => syncAt)}::timestamptz[],
      ${nextSyncTimes}::timestamptz[]) as synced (id, previous_sync_at, next_sync_at)
    where dex_orders.id = synced.id and sync_at = previous_sync_at`.execute(ctx.db);
}

export async function syncDueOrders(ctx: Context, node: EvmNode): Promise<void> {
  const now = ctx.clock.now();
  const orders = await ctx.db
    .selectFrom('dexOrders')
    .selectAll()
    .where('chain', '=', node.chain.key)
    .where(sql<boolean>`kind = 'limit' and not settled`)
    .where('syncAt', '<=', now)
    .orderBy('syncAt')
    .limit(SYNC_BATCH_SIZE)
    .execute();
  if (orders.length === 0) return;
  await syncLimitOrders(ctx, node, orders);
  await deferNextSync(ctx, orders, now);
}

const markOpenOrdersDue = ({ db, clock }: Context, chain: string) =>
  db
    .updateTable('dexOrders')
    .set({ syncAt: clock.now() })
    .where('chain', '=', chain)
    .where(sql<boolean>`kind = 'limit' and status = 'open'`);

/** A fill, a cancellation, an approval and a balance change each name the maker in their block. */
export const makerWatcher: ChainWatcher = {
  async onBlocks(tx, chain, blocks) {
    if (!hasDex(chain)) return;
    await markOpenOrdersDue(tx, chain.key)
      .where(isAny('maker', addressesIn(blocks)))
      .execute();
  },

  async onRollback(tx, chain) {
    if (hasDex(chain)) await markOpenOrdersDue(tx, chain.key).execute();
  },
};
