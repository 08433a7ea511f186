import type { OrderBase, OrderStatus, PaymentMethod, Ruling } from '@sycee/domain/api/otc';
import type { AdvertAmounts } from '@sycee/domain/otc/advert-amounts';
import type { AdvertSide, OrderAmounts } from '@sycee/domain/otc/pricing';
import type { Generated, Selectable } from 'kysely';

/** A copy of the traded asset's denomination, since an NFT has no row in `assets`. */
export interface AssetColumns {
  asset: string;
  symbol: string;
  decimals: number;
  precision: number;
}

interface AdvertsTable extends AssetColumns, AdvertAmounts {
  id: string;
  seq: Generated<number>;
  version: Generated<number>;
  advertiserId: string;
  status: 'active' | 'paused' | 'deleted';
  side: AdvertSide;
  /** `asset`, or `NFT_MARKET` for every NFT. */
  market: string;
  fiat: string;
  /** Ascending order puts the taker's best price first on either side. */
  sortPrice: Generated<bigint>;
  paymentMethods: PaymentMethod[];
  sealedPayments: Buffer;
  terms: string;
  createdAt: Date;
}
export type AdvertRow = Selectable<AdvertsTable>;

interface OrdersTable extends AssetColumns, OrderAmounts {
  id: string;
  seq: Generated<number>;
  reference: string;
  advertId: string;
  advertSide: AdvertSide;
  buyerId: string;
  sellerId: string;
  buyerLegalName: string;
  sellerLegalName: string;
  conversationId: string;
  status: OrderStatus;
  fiat: string;
  price: bigint;
  feeRate: bigint;
  feeAsset: string;
  fee: bigint;
  paymentMethod: PaymentMethod;
  sealedPaymentDetails: Buffer;
  terms: string;
  cancelReason: OrderBase['cancelReason'];
  ruling: Ruling | null;
  rulingNote: string | null;
  createdAt: Date;
  deadline: Date;
  paidAt: Date | null;
  disputedAt: Date | null;
  closedAt: Date | null;
}
export type OrderRow = Selectable<OrdersTable>;

interface AppealsTable {
  id: string;
  seq: Generated<number>;
  orderId: string;
  userId: string;
  sealedContent: Buffer;
  createdAt: Date;
}
export type AppealRow = Selectable<AppealsTable>;

declare module '../db/tables' {
  interface Tables {
    otcAdverts: AdvertsTable;
    otcOrders: OrdersTable;
    otcAppeals: AppealsTable;
    otcAppealImages: {
      id: string;
      orderId: string;
      userId: string;
      /** Null between the upload and the appeal that attaches it. */
      appealId: string | null;
      sealedImage: Buffer;
      uploadedAt: Date;
    };
    otcTraderStats: { userId: string; completedCount: number; failedCount: number };
  }
}

export const otcMigrations = {
  '0750_otc': `
    create table otc_adverts (
      id uuid primary key,
      seq bigint generated always as identity,
      version integer not null default 1,
      advertiser_id uuid not null references users,
      status text not null check (status in ('active', 'paused', 'deleted')),
      side text not null check (side in ('buy', 'sell')),
      market text not null,
      asset text not null,
      symbol text not null,
      decimals smallint not null,
      precision smallint not null,
      fiat text not null,
      price numeric(78, 0) not null check (price > 0),
      sort_price numeric(78, 0) not null
        generated always as (case side when 'sell' then price else -price end) stored,
      min_fiat numeric(78, 0) not null check (min_fiat > 0),
      max_fiat numeric(78, 0) not null check (max_fiat >= min_fiat),
      min_amount numeric(78, 0) not null check (min_amount > 0),
      payment_methods text[] not null,
      sealed_payments bytea not null,
      terms text not null,
      created_at timestamptz not null
    );
    create index on otc_adverts (market, fiat, side, sort_price, seq) where status = 'active';
    create index on otc_adverts using gin (payment_methods) where status = 'active';
    create index on otc_adverts (advertiser_id, seq) where status <> 'deleted';

    create table otc_orders (
      id uuid primary key,
      seq bigint generated always as identity,
      reference text not null unique,
      advert_id uuid not null references otc_adverts,
      advert_side text not null,
      buyer_id uuid not null references users,
      seller_id uuid not null references users check (seller_id <> buyer_id),
      buyer_legal_name text not null,
      seller_legal_name text not null,
      conversation_id uuid not null,
      status text not null
        check (status in ('escrowed', 'paid', 'released', 'cancelled', 'disputed', 'resolved')),
      asset text not null,
      symbol text not null,
      decimals smallint not null,
      precision smallint not null,
      fiat text not null,
      price numeric(78, 0) not null,
      crypto_amount numeric(78, 0) not null check (crypto_amount > 0),
      fiat_amount numeric(78, 0) not null check (fiat_amount > 0),
      fee_rate numeric(78, 0) not null,
      fee_asset text not null,
      fee numeric(78, 0) not null check (fee >= 0),
      payment_method text not null,
      sealed_payment_details bytea not null,
      terms text not null,
      cancel_reason text check ((cancel_reason is not null) = (status = 'cancelled')),
      ruling text check ((ruling is not null) = (status = 'resolved')),
      ruling_note text,
      created_at timestamptz not null,
      deadline timestamptz not null,
      paid_at timestamptz,
      disputed_at timestamptz,
      closed_at timestamptz
        check ((closed_at is null) = (status in ('escrowed', 'paid', 'disputed')))
    );
    create index on otc_orders (buyer_id, seq);
    create index on otc_orders (seller_id, seq);
    create index on otc_orders (buyer_id, seq) where closed_at is null;
    create index on otc_orders (seller_id, seq) where closed_at is null;
    create index on otc_orders (deadline) where status = 'escrowed';
    create index on otc_orders (seq) where closed_at is null;

    create table otc_appeals (
      id uuid primary key,
      seq bigint generated always as identity,
      order_id uuid not null references otc_orders,
      user_id uuid not null references users,
      sealed_content bytea not null,
      created_at timestamptz not null
    );
    create index on otc_appeals (order_id, seq);

    create table otc_appeal_images (
      id uuid primary key,
      order_id uuid not null references otc_orders,
      user_id uuid not null references users,
      appeal_id uuid references otc_appeals,
      sealed_image bytea not null,
      uploaded_at timestamptz not null
    );
    create index on otc_appeal_images (uploaded_at) where appeal_id is null;

    create table otc_trader_stats (
      user_id uuid primary key references users,
      completed_count integer not null,
      failed_count integer not null
    )`,
};
