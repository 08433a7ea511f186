import type { CancelReason, OrderKind, OrderSide, OrderStatus } from '@sycee/domain/exchange/order';
import { type Generated, sql } from 'kysely';

/** Prices are at `RATE_DECIMALS`, amounts in base units of the base asset, the rest in the quote. */
export interface Order {
  id: string;
  pairId: string;
  userId: string;
  side: OrderSide;
  kind: OrderKind;
  status: OrderStatus;
  cancelReason: CancelReason | null;
  /** The guard price for a market order. */
  limitPrice: bigint;
  amount: bigint;
  filled: bigint;
  filledTotal: bigint;
  fee: bigint;
  makerFeeBps: number;
  createdAt: Date;
  expiresAt: Date;
}

export interface Trade {
  pairId: string;
  makerOrderId: string;
  takerOrderId: string;
  takerSide: OrderSide;
  price: bigint;
  amount: bigint;
  total: bigint;
  makerFee: bigint;
  takerFee: bigint;
}

declare module '../db/tables' {
  interface Tables {
    exchangePairs: {
      id: string;
      baseId: string;
      quoteId: string;
      tickSize: bigint;
      lotSize: bigint;
      minTotal: bigint;
      paused: boolean;
      version: Generated<number>;
      lastPrice: bigint | null;
      lastTradeAt: Date | null;
    };
    /** `seq` is the time priority. It is assigned while the pair's row is locked. */
    exchangeOrders: Order & { seq: Generated<number> };
    exchangeTrades: Trade & { id: Generated<number>; createdAt: Date };
    exchangeOpenCounts: { userId: string; pairId: string; openCount: number };
    exchangeVolumes: { hour: Date; pairId: string; volume: bigint };
  }
}

/** A literal, not parameters, so that the planner can match the partial indexes below. */
export const IS_OPEN = sql<boolean>`status in ('open', 'partial')`;

export const exchangeMigrations = {
  '0900_exchange': `
    create table exchange_pairs (
      id text collate "C" primary key,
      base_id text not null references assets,
      quote_id text not null references assets,
      tick_size numeric(78, 0) not null check (tick_size > 0),
      lot_size numeric(78, 0) not null check (lot_size > 0),
      min_total numeric(78, 0) not null,
      paused boolean not null,
      version bigint not null default 0,
      last_price numeric(78, 0),
      last_trade_at timestamptz
    ) with (fillfactor = 50);

    create table exchange_orders (
      id uuid primary key,
      seq bigint generated always as identity,
      pair_id text collate "C" not null,
      user_id uuid not null,
      side text not null,
      kind text not null,
      status text not null,
      cancel_reason text,
      limit_price numeric(78, 0) not null,
      amount numeric(78, 0) not null,
      filled numeric(78, 0) not null,
      filled_total numeric(78, 0) not null,
      fee numeric(78, 0) not null,
      maker_fee_bps smallint not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      constraint no_overfill check (filled between 0 and amount)
    );
    create index exchange_bids on exchange_orders (pair_id, limit_price desc, seq)
      where side = 'buy' and status in ('open', 'partial');
    create index exchange_asks on exchange_orders (pair_id, limit_price, seq)
      where side = 'sell' and status in ('open', 'partial');
    create index on exchange_orders (expires_at) where status in ('open', 'partial');
    create index on exchange_orders (user_id, seq) where status in ('open', 'partial');
    create index on exchange_orders (user_id, seq);

    create table exchange_open_counts (
      user_id uuid not null,
      pair_id text collate "C" not null,
      open_count integer not null,
      primary key (user_id, pair_id)
    ) with (fillfactor = 50);

    create table exchange_trades (
      id bigint generated always as identity,
      pair_id text collate "C" not null,
      maker_order_id uuid not null,
      taker_order_id uuid not null,
      taker_side text not null,
      price numeric(78, 0) not null,
      amount numeric(78, 0) not null check (amount > 0),
      total numeric(78, 0) not null,
      maker_fee numeric(78, 0) not null,
      taker_fee numeric(78, 0) not null,
      created_at timestamptz not null,
      primary key (pair_id, id)
    );
    create index on exchange_trades (maker_order_id);
    create index on exchange_trades (taker_order_id);
    create trigger append_only before update or delete or truncate on exchange_trades
      execute function refuse_change();

    create table exchange_volumes (
      hour timestamptz not null,
      pair_id text collate "C" not null,
      volume numeric(78, 0) not null,
      primary key (hour, pair_id)
    ) with (fillfactor = 50)`,
};
