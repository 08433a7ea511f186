import type { Side } from '@sycee/domain/convert/deal';

/** A priced deal, as a quote carries it and a receipt keeps it. Amounts are base units. */
export interface DealRecord {
  /** Also the id of its transaction. */
  id: string;
  side: Side;
  asset: string;
  fiat: string;
  rate: bigint;
  feeBasisPoints: number;
  assetAmount: bigint;
  fiatAmount: bigint;
  fee: bigint;
  /** What it counts against the limits. */
  usdCents: bigint;
}

export interface ConversionRow extends DealRecord {
  userId: string;
  reference: string;
  createdAt: Date;
}

declare module '../db/tables' {
  interface Tables {
    conversions: ConversionRow;
    conversionTallies: { key: string; day: number; usdCents: bigint };
    conversionVolumes: { hour: Date; asset: string; volume: bigint };
  }
}

export const convertMigrations = {
  '0410_convert': `
    create table conversions (
      user_id uuid not null,
      id uuid not null,
      reference text not null,
      side text not null,
      asset text not null,
      fiat text not null,
      rate numeric(78, 0) not null,
      fee_basis_points smallint not null,
      asset_amount numeric(78, 0) not null,
      fiat_amount numeric(78, 0) not null,
      fee numeric(78, 0) not null,
      usd_cents numeric(78, 0) not null,
      created_at timestamptz not null,
      primary key (user_id, id)
    );

    -- A user's turnover, or the house's net position in an asset, on the UTC day of its last use.
    create table conversion_tallies (
      key text collate "C" primary key,
      day integer not null,
      usd_cents numeric(78, 0) not null
    ) with (fillfactor = 50);

    create table conversion_volumes (
      hour timestamptz not null,
      asset text not null,
      volume numeric(78, 0) not null,
      primary key (hour, asset)
    )`,
};
