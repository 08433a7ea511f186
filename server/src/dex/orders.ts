import { type DexOrder, dexOrderUpdated, type listDexOrders } from '@sycee/domain/api/dex';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import { dexError } from '@sycee/domain/dex/errors';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import { toPage } from '../db/paging';
import { wakeLoop } from '../jobs/loops';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';
import type { OrderRow } from './tables';
import type { Trade } from './trade';

const MAX_OPEN_ORDERS = 100;

export const getDexLoopName = (chain: string, kind: OrderRow['kind']) => `dex.${kind}.${chain}`;

export function toDexOrder(row: OrderRow): DexOrder {
  const { id, accountId, chain, kind, side, status, signing, transactionId, txHash } = row;
  const formatOutput = (amount: bigint) => toDecimal(amount, row.toToken.decimals);
  return {
    id,
    accountId,
    chain,
    kind,
    side,
    status,
    signing,
    transactionId,
    txHash,
    cancelling: status === 'open' && row.cancelRequested,
    unfunded: status === 'open' && row.unfunded,
    from: row.fromToken,
    to: row.toToken,
    pay: toDecimal(row.pay, row.fromToken.decimals),
    expected: formatOutput(row.expected),
    minimum: formatOutput(row.minimum),
    received: row.received === null ? null : formatOutput(row.received),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  };
}

const selectUserOrders = ({ db }: Context, userId: string) =>
  db.selectFrom('dexOrders').where('userId', '=', userId);

export async function requireOrder(ctx: Context, userId: string, id: string): Promise<OrderRow> {
  const row = await selectUserOrders(ctx, userId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw requestError('not_found');
  return row;
}

export async function listOrders(
  ctx: Context,
  userId: string,
  { accountId, asset, state, cursor, limit }: ParsedInputOf<typeof listDexOrders>['query'],
) {
  // Omits market orders that were registered but never broadcast.
  let query = selectUserOrders(ctx, userId).where((row) =>
    row.or([row('kind', '=', 'limit'), row('transactionId', 'is not', null)]),
  );
  if (accountId) query = query.where('accountId', '=', accountId);
  if (asset)
    query = query.where(sql<boolean>`${asset} in (from_token->>'asset', to_token->>'asset')`);
  if (state) query = query.where('status', state === 'open' ? '=' : '<>', 'open');
  if (cursor && /^\d{1,15}$/.test(cursor)) query = query.where('seq', '<', Number(cursor));
  const rows = await query
    .selectAll()
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq }) => seq, toDexOrder);
}

type NewOrder = Pick<
  OrderRow,
  'kind' | 'side' | 'hash' | 'pay' | 'expected' | 'minimum' | 'signing' | 'expiresAt'
>;

/** Idempotent on `order.hash`: a repeat returns the existing order. */
export async function insertOrder(ctx: Context, trade: Trade, order: NewOrder): Promise<DexOrder> {
  const { userId, accountId, keys } = trade.wallet;
  const chain = trade.node.chain.key;
  const otherOpenOrders = await selectUserOrders(ctx, userId)
    .select('id')
    .where('status', '=', 'open')
    .where('hash', '<>', order.hash)
    .execute();
  if (otherOpenOrders.length >= MAX_OPEN_ORDERS) {
    throw dexError('dex_too_many_orders', { limit: MAX_OPEN_ORDERS });
  }
  const row = await ctx.db
    .insertInto('dexOrders')
    .values({
      ...order,
      id: newId(),
      userId,
      accountId,
      chain,
      maker: keys.evm,
      fromToken: trade.from,
      toToken: trade.to,
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.columns(['userId', 'hash']).doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  push(ctx, [userId], dexOrderUpdated, { id: row.id });
  wakeLoop(ctx, getDexLoopName(chain, row.kind));
  return toDexOrder(row);
}

/** Writes `changes` and notifies the owner, unless they all equal the values in `row`. */
export async function updateOrder(
  ctx: Context,
  row: OrderRow,
  changes: Partial<Omit<OrderRow, 'seq'>>,
): Promise<void> {
  const currentValues = new Map(Object.entries(row));
  if (Object.entries(changes).every(([name, value]) => currentValues.get(name) === value)) return;
  const closedAt = changes.status === 'open' ? null : (row.closedAt ?? ctx.clock.now());
  await ctx.db
    .updateTable('dexOrders')
    .set(changes.status ? { ...changes, closedAt } : changes)
    .where('id', '=', row.id)
    .execute();
  push(ctx, [row.userId], dexOrderUpdated, { id: row.id });
}
