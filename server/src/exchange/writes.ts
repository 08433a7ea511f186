import { sum } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import type { Write } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import type { Tx } from '../runtime/context';
import { PUBLISH_LOOP } from './market-data';
import type { PairChanges } from './matcher';
import { buildOpenCountWrite } from './open-counts';
import type { Order, Trade } from './tables';

const toJson = (rows: object[]) =>
  JSON.stringify(rows, (_key, value) => (typeof value === 'bigint' ? value.toString() : value));

/** Rows are inserted in array order, which gives new orders their `seq`. */
const upsertOrders = (orders: Order[]): Write => sql`
  insert into exchange_orders (
    id, pair_id, user_id, side, kind, status, cancel_reason, limit_price, amount, filled,
    filled_total, fee, maker_fee_bps, created_at, expires_at)
  select * from json_to_recordset(${toJson(orders)}) as changed (
    id uuid, "pairId" text, "userId" uuid, side text, kind text, status text, "cancelReason" text,
    "limitPrice" numeric, amount numeric, filled numeric, "filledTotal" numeric, fee numeric,
    "makerFeeBps" smallint, "createdAt" timestamptz, "expiresAt" timestamptz)
  on conflict (id) do update set
    status = excluded.status, cancel_reason = excluded.cancel_reason, filled = excluded.filled,
    filled_total = excluded.filled_total, fee = excluded.fee`;

const insertTrades = (trades: Trade[], now: Date): Write => sql`
  insert into exchange_trades (
    pair_id, maker_order_id, taker_order_id, taker_side, price, amount, total, maker_fee,
    taker_fee, created_at)
  select *, ${now}::timestamptz from json_to_recordset(${toJson(trades)}) as trade (
    "pairId" text, "makerOrderId" uuid, "takerOrderId" uuid, "takerSide" text, price numeric,
    amount numeric, total numeric, "makerFee" numeric, "takerFee" numeric)`;

/** Summed by the hour, so that Markets never reads a day of trades. */
const addVolume = (pairId: string, trades: Trade[], now: Date): Write => sql`
  insert into exchange_volumes as old
  values (
    date_trunc('hour', ${now}::timestamptz, 'UTC'), ${pairId},
    ${sum(trades.map(({ amount }) => amount))})
  on conflict (hour, pair_id) do update set volume = old.volume + excluded.volume`;

const updatePair = (pairId: string, lastTrade: Trade | undefined, now: Date): Write => sql`
  update exchange_pairs set
    version = version + 1,
    last_price = coalesce(${lastTrade?.price ?? null}, last_price),
    last_trade_at = coalesce(${lastTrade ? now : null}, last_trade_at)
  where id = ${pairId}`;

/** The statements that store one pair's changes. The new depth is published after the commit. */
export function buildPairWrites(tx: Tx, changes: PairChanges): Write[] {
  const { pairId, orders, trades, openCountChanges } = changes;
  if (orders.length === 0) return [];
  wakeLoop(tx, PUBLISH_LOOP);
  const now = tx.clock.now();
  const writes = [upsertOrders(orders), updatePair(pairId, trades.at(-1), now)];
  if (trades.length > 0) writes.push(insertTrades(trades, now), addVolume(pairId, trades, now));
  if (openCountChanges.size > 0) writes.push(buildOpenCountWrite(pairId, openCountChanges));
  return writes;
}
