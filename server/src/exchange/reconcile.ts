import { BASIS_POINTS } from '@sycee/domain/convert/rates';
import { RATE_DECIMALS } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { checkHolds } from '../ledger/reconcile';
import type { Context } from '../runtime/context';
import type { Finding } from '../runtime/feature';
import { HOLD_PURPOSE } from './postings';
import { IS_OPEN } from './tables';

const expectedHolds = sql`
  select user_id as id,
    case side when 'buy' then quote_id else base_id end as asset,
    case side when 'buy' then div(
      (amount - filled) * limit_price * (${BASIS_POINTS}::numeric + maker_fee_bps),
      ${BASIS_POINTS}::numeric * 10::numeric ^ (base.decimals + ${RATE_DECIMALS} - quote.decimals))
    else amount - filled end as amount
  from exchange_orders
    join exchange_pairs as pair on pair.id = pair_id
    join assets as base on base.id = base_id
    join assets as quote on quote.id = quote_id
  where ${IS_OPEN}`;

async function checkFills(ctx: Context): Promise<Finding[]> {
  const { rows } = await sql<{ id: string }>`
    with traded as (
      select leg.id, sum(amount) as amount, sum(total) as total, sum(leg.fee) as fee
      from exchange_trades,
        lateral (values (maker_order_id, maker_fee), (taker_order_id, taker_fee)) as leg (id, fee)
      group by leg.id)
    select id from exchange_orders as stored full join traded using (id)
    where (stored.filled, stored.filled_total, stored.fee) is distinct from
      (coalesce(traded.amount, 0), coalesce(traded.total, 0), coalesce(traded.fee, 0))`.execute(
    ctx.db,
  );
  if (rows.length === 0) return [{ ok: true, text: 'Exchange orders and their trades agree' }];
  return rows.map(({ id }) => ({
    ok: false,
    text: `Exchange order ${id} differs from the sum of its trades`,
  }));
}

async function checkOpenCounts(ctx: Context): Promise<Finding[]> {
  const { rows } = await sql<{ userId: string; pairId: string }>`
    with counted as (
      select user_id, pair_id, count(*) as open_count from exchange_orders
      where ${IS_OPEN} group by user_id, pair_id)
    select user_id, pair_id
    from exchange_open_counts as stored full join counted using (user_id, pair_id)
    where coalesce(stored.open_count, 0) <> coalesce(counted.open_count, 0)`.execute(ctx.db);
  if (rows.length === 0)
    return [{ ok: true, text: 'Open exchange orders and their counters agree' }];
  return rows.map(({ userId, pairId }) => ({
    ok: false,
    text: `The open order counter of user ${userId} in ${pairId} differs from their orders`,
  }));
}

export const reconcileExchange = async (ctx: Context): Promise<Finding[]> => [
  ...(await checkHolds(ctx, HOLD_PURPOSE, expectedHolds)),
  ...(await checkFills(ctx)),
  ...(await checkOpenCounts(ctx)),
];
