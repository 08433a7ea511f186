import type { NftDetail, NftImageSize } from '@sycee/domain/api/nfts';
import type { Item } from '@sycee/domain/money/item-asset';
import type { ColumnType, Generated, Selectable } from 'kysely';

interface NftsTable extends Item {
  asset: string;
  seq: Generated<number>;
  collection: string | null;
  name: string | null;
  description: string | null;
  traits: ColumnType<NftDetail['traits'], never, string>;
  imageHash: string | null;
  spam: Generated<boolean>;
  metadataStatus: Generated<NftDetail['metadataStatus']>;
  /** When the next metadata fetch is due; null if none is scheduled, as after an eviction. */
  fetchAt: Date | null;
  failureCount: Generated<number>;
}
export type NftRow = Selectable<NftsTable>;

/** A row outlives the ownership, so that a reorganisation can restore it. */
interface NftHoldingsTable {
  walletId: string;
  asset: string;
  chain: string;
  seq: Generated<number>;
  /** The last result of `ownerOf`. A `Transfer` event alone never sets it. */
  owned: boolean;
  /** The scanner height of the last verification; 0 before the first. */
  height: number;
  /** When the next `ownerOf` call is due; null if none is scheduled. */
  verifyAt: Date | null;
  /** Incremented on invalidation, which discards the result of a verification in flight. */
  version: Generated<number>;
}

export type NftImages = Record<NftImageSize, Buffer>;

declare module '../db/tables' {
  interface Tables {
    nfts: NftsTable;
    nftHoldings: NftHoldingsTable;
    /** `storedAt` is when the image was last stored or, to within an hour, served. */
    nftImages: NftImages & { hash: string; storedAt: Date };
    nftVisibility: { userId: string; chain: string; contract: string; hidden: boolean };
  }
}

export const nftMigrations = {
  '0700_nfts': `
    create table nft_images (
      hash text collate "C" primary key,
      thumbnail bytea not null,
      large bytea not null,
      stored_at timestamptz not null
    );

    create table nfts (
      asset text collate "C" primary key,
      seq bigint generated always as identity,
      chain text not null,
      contract text not null,
      item_id numeric(78, 0) not null,
      collection text,
      name text,
      description text,
      traits jsonb not null default '[]',
      image_hash text collate "C" references nft_images,
      spam boolean not null default false,
      metadata_status text not null default 'pending',
      fetch_at timestamptz,
      failure_count integer not null default 0
    );
    create index on nfts (chain, contract, fetch_at) where fetch_at is not null;
    create index on nfts (image_hash);

    create table nft_holdings (
      wallet_id uuid not null references wallets on delete cascade,
      asset text collate "C" not null,
      chain text not null,
      seq bigint generated always as identity,
      owned boolean not null,
      height bigint not null,
      verify_at timestamptz,
      version integer not null default 0,
      primary key (asset, wallet_id)
    );
    create index on nft_holdings (wallet_id, seq);
    create index on nft_holdings (chain, verify_at) where verify_at is not null;
    create index on nft_holdings (chain, height);

    create table nft_visibility (
      user_id uuid not null references users,
      chain text not null,
      contract text not null,
      hidden boolean not null,
      primary key (user_id, chain, contract)
    )`,
};
