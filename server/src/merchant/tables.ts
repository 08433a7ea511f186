import type { OrderPayment, RefundStatus } from '@sycee/domain/api/merchant-orders';
import type {
  StoreProfile,
  WebhookAttempt,
  WebhookEvent,
  WebhookEventType,
} from '@sycee/domain/api/merchant-store';
import type { OrderState, PaymentFlag } from '@sycee/domain/merchant/order';
import type { JSONColumnType, Selectable } from 'kysely';

// Every amount is in the ledger's base units.

export interface StoreRow extends StoreProfile {
  id: string;
  ownerId: string;
  apiKeyHash: string;
  apiKeySuffix: string;
  webhookUrl: string | null;
  /** Sealed with `DATA_KEY`. */
  webhookSecret: Uint8Array | null;
  createdAt: Date;
}

export interface OrderRow extends OrderState {
  id: string;
  storeId: string;
  reference: string;
  externalId: string | null;
  description: string | null;
  /** Created by a payer from the standing QR code. */
  fromStorefront: boolean;
  fiat: string | null;
  fiatAmount: bigint | null;
  settlementAsset: string;
  chain: string | null;
  depositAddress: string | null;
  paidAt: Date | null;
  createdAt: Date;
}

export interface PaymentRow {
  /** For an on-chain payment, the id of custody's deposit. */
  id: string;
  orderId: string;
  storeId: string;
  status: OrderPayment['status'];
  asset: string;
  amount: bigint;
  /** The part of `amount` that counts towards the order. The remainder carries `flag`. */
  applied: bigint;
  flag: PaymentFlag | null;
  refundStatus: RefundStatus | null;
  refundTransactionId: string | null;
  payerId: string | null;
  chain: string | null;
  txHash: string | null;
  sender: string | null;
  inputAddresses: string[];
  /** These three are null unless `applied` was converted to the order's settlement asset. */
  settlementRate: bigint | null;
  settlementAmount: bigint | null;
  settlementFee: bigint | null;
  seenAt: Date;
  creditedAt: Date | null;
}

interface WebhookEventsTable {
  id: string;
  storeId: string;
  orderId: string;
  type: WebhookEventType;
  /** The request body, identical on every attempt. */
  payload: string;
  status: WebhookEvent['status'];
  attemptCount: number;
  attempts: JSONColumnType<WebhookAttempt[]>;
  /** Set while `status` is `pending`. During an attempt it is the end of the sender's lease. */
  nextAttemptAt: Date | null;
  createdAt: Date;
}
export type WebhookEventRow = Selectable<WebhookEventsTable>;

declare module '../db/tables' {
  interface Tables {
    merchantStores: StoreRow;
    merchantOrders: OrderRow;
    merchantPayments: PaymentRow;
    merchantWebhookEvents: WebhookEventsTable;
  }
}

export const merchantMigrations = {
  '0800_merchant': `
    create table merchant_stores (
      id uuid primary key,
      owner_id uuid not null unique references users,
      name text not null,
      category text not null,
      settlement_asset text not null,
      accepted_assets text[] not null,
      api_key_hash text not null unique,
      api_key_suffix text not null,
      webhook_url text,
      webhook_secret bytea,
      created_at timestamptz not null
    );

    create table merchant_orders (
      id uuid primary key,
      store_id uuid not null references merchant_stores,
      reference text not null,
      external_id text,
      description text,
      from_storefront boolean not null,
      status text not null,
      asset text not null,
      amount numeric(78, 0) not null check (amount > 0),
      received numeric(78, 0) not null check (received between 0 and amount),
      pending numeric(78, 0) not null,
      fiat text,
      fiat_amount numeric(78, 0),
      settlement_asset text not null,
      chain text,
      deposit_address text,
      expires_at timestamptz not null,
      paid_at timestamptz,
      created_at timestamptz not null,
      check ((status = 'paid') = (received = amount))
    );
    create index on merchant_orders (store_id, id);
    create index on merchant_orders (store_id, external_id) where external_id is not null;
    create index on merchant_orders (store_id, paid_at) where paid_at is not null;
    create index on merchant_orders (expires_at) where status in ('awaiting', 'underpaid');

    create table merchant_payments (
      id uuid primary key,
      order_id uuid not null references merchant_orders,
      store_id uuid not null,
      status text not null,
      asset text not null,
      amount numeric(78, 0) not null,
      applied numeric(78, 0) not null check (applied between 0 and amount),
      flag text,
      refund_status text,
      refund_transaction_id uuid,
      payer_id uuid,
      chain text,
      tx_hash text,
      sender text,
      input_addresses text[] not null,
      settlement_rate numeric(78, 0),
      settlement_amount numeric(78, 0),
      settlement_fee numeric(78, 0),
      seen_at timestamptz not null,
      credited_at timestamptz
    );
    create index on merchant_payments (order_id);
    create index on merchant_payments (store_id, credited_at);
    create index on merchant_payments (store_id, order_id) where refund_status = 'due';

    create table merchant_webhook_events (
      id uuid primary key,
      store_id uuid not null,
      order_id uuid not null,
      type text not null,
      payload text not null,
      status text not null,
      attempt_count integer not null,
      attempts jsonb not null,
      next_attempt_at timestamptz,
      created_at timestamptz not null
    );
    create index on merchant_webhook_events (store_id, id);
    create index on merchant_webhook_events (created_at);
    create index on merchant_webhook_events (next_attempt_at) where next_attempt_at is not null`,
};
