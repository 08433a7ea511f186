import type { DexOrder, OrderSigning } from '@sycee/domain/api/dex';
import type { Token } from '@sycee/domain/tokens/token';
import type { Generated, Selectable } from 'kysely';

interface DexOrdersTable extends Pick<DexOrder, 'id' | 'accountId' | 'chain' | 'kind' | 'side'> {
  seq: Generated<number>;
  userId: string;
  maker: string;
  /** A market order's transaction hash, or a limit order's EIP-712 hash. */
  hash: string;
  fromToken: Token;
  toToken: Token;
  pay: bigint;
  expected: bigint;
  minimum: bigint;
  received: bigint | null;
  signing: OrderSigning | null;
  status: Generated<DexOrder['status']>;
  cancelRequested: Generated<boolean>;
  unfunded: Generated<boolean>;
  transactionId: string | null;
  txHash: string | null;
  /** The block height at which the order was first seen invalidated. */
  closedHeight: number | null;
  /** The outcome is final, so the order is no longer synced. */
  settled: Generated<boolean>;
  /** The earliest time of the keeper's next fill attempt. */
  retryAt: Date | null;
  /** When a limit order's state is next read from the chain. */
  syncAt: Generated<Date>;
  createdAt: Date;
  expiresAt: Date;
  closedAt: Date | null;
}
export type OrderRow = Selectable<DexOrdersTable>;

declare module '../db/tables' {
  interface Tables {
    dexOrders: DexOrdersTable;
    dexFillers: { chain: string; address: string };
    dexFills: {
      hash: string;
      chain: string;
      orderHash: string;
      signed: string;
      sentAt: Date;
      pending: boolean;
    };
  }
}

export const dexMigrations = {
  '1000_dex': `
    create table dex_orders (
      id uuid primary key,
      seq bigint generated always as identity,
      user_id uuid not null references users,
      account_id text not null,
      chain text not null,
      kind text not null,
      side text,
      maker text not null,
      hash text not null,
      from_token jsonb not null,
      to_token jsonb not null,
      pay numeric(78, 0) not null,
      expected numeric(78, 0) not null,
      minimum numeric(78, 0) not null,
      received numeric(78, 0),
      signing jsonb,
      status text not null default 'open',
      cancel_requested boolean not null default false,
      unfunded boolean not null default false,
      transaction_id uuid,
      tx_hash text,
      closed_height bigint,
      settled boolean not null default false,
      retry_at timestamptz,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      closed_at timestamptz,
      unique (user_id, hash)
    );
    create index on dex_orders (user_id, seq);
    create index on dex_orders (tx_hash);
    create index on dex_orders (chain, kind, seq) where not settled;
    create index on dex_orders (maker, chain) where status = 'open';

    create table dex_fillers (chain text primary key, address text not null);

    create table dex_fills (
      hash text primary key,
      chain text not null,
      order_hash text not null,
      signed text not null,
      sent_at timestamptz not null,
      pending boolean not null
    );
    create index on dex_fills (order_hash);
    -- The keeper has at most one pending transaction per chain.
    create unique index on dex_fills (chain) where pending`,

  '1001_dex_indexes': `
    create index on dex_orders (hash);
    create index on dex_orders (tx_hash) where tx_hash is not null;
    create index on dex_orders (user_id, seq) where status = 'open';
    create index on dex_fills (chain, sent_at)`,

  '1002_dex_sync_schedule': `
    alter table dex_orders add column sync_at timestamptz not null default 'epoch';
    create index on dex_orders (chain, sync_at) where kind = 'limit' and not settled;
    create index dex_fillable_orders
      on dex_orders (chain, (from_token ->> 'id'), (to_token ->> 'id'), (minimum / pay))
      where kind = 'limit' and status = 'open' and not cancel_requested and not unfunded`,
};
