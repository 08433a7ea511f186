import type { WalletTransaction } from '@sycee/domain/api/wallets';
import type { AccountKeys } from '@sycee/domain/keys/account-keys';
import type { Generated, Selectable } from 'kysely';

export interface Wallet {
  id: string;
  userId: string;
  /** The device's name for it. */
  accountId: string;
  keys: AccountKeys;
  imported: boolean;
  createdAt: Date;
}

interface WalletChainsTable {
  walletId: string;
  chain: string;
  historyFrom: Date | null;
  /** The stored balances are current while `changesRead` has kept up with `changes`. */
  changes: Generated<number>;
  changesRead: Generated<number>;
  readAt: Date | null;
  /** The search for earlier tokens: requests left, the next block down, and blocks a request. */
  searchesLeft: number;
  searchHeight: number | null;
  searchSpan: number | null;
}
export type WalletChain = Selectable<WalletChainsTable>;

export interface HistoryRow
  extends Pick<
    WalletTransaction,
    'id' | 'chain' | 'direction' | 'kind' | 'status' | 'failure' | 'tokenId'
  > {
  walletId: string;
  hash: string;
  /** `SENT` for the row that stands for a transaction which the wallet signed. */
  position: string;
  itemId: bigint | null;
  amount: bigint;
  fee: bigint;
  party: string | null;
  /** `paid`: the user chose `party`. `signed`: part of their transaction. `bait`: address poisoning. */
  origin: 'paid' | 'signed' | 'other' | 'bait';
  nonce: number | null;
  height: number | null;
  createdAt: Date;
}

export const SENT = 'sent';

/** One signed version of a send. */
export interface Attempt {
  historyId: string;
  hash: string;
  signed: string;
  action: 'send' | 'speedUp' | 'cancel';
  /** The most that it can cost. */
  fee: bigint;
  resendAt: Date;
}

declare module '../db/tables' {
  interface Tables {
    wallets: Wallet;
    walletOwners: { owner: string; walletId: string };
    walletChains: WalletChainsTable;
    walletHoldings: {
      walletId: string;
      chain: string;
      tokenId: string;
      balance: bigint;
      seenAt: Date;
    };
    walletTokenChoices: { userId: string; tokenId: string; hidden: boolean; added: boolean };
    walletHistory: HistoryRow & { seq: Generated<number>; missingNonce: number | null };
    walletAttempts: Attempt & { seq: Generated<number> };
  }
}

export const walletMigrations = {
  '0120_wallets': `
    create table wallets (
      id uuid primary key,
      user_id uuid not null references users,
      account_id text not null,
      keys jsonb not null,
      imported boolean not null,
      created_at timestamptz not null,
      unique (user_id, account_id)
    );

    -- An owner is an EVM or TRON address, or the id of a watched coin key.
    create table wallet_owners (
      owner text collate "C" not null,
      wallet_id uuid not null references wallets on delete cascade,
      primary key (owner, wallet_id)
    );
    create index on wallet_owners (wallet_id);

    create table wallet_chains (
      wallet_id uuid not null references wallets on delete cascade,
      chain text not null,
      history_from timestamptz,
      changes bigint not null default 1,
      changes_read bigint not null default 0,
      read_at timestamptz,
      searches_left integer not null,
      search_height bigint,
      search_span bigint,
      primary key (wallet_id, chain)
    );
    create index on wallet_chains (chain, searches_left) where searches_left > 0;

    create table wallet_holdings (
      wallet_id uuid not null references wallets on delete cascade,
      chain text not null,
      token_id text collate "C" not null,
      balance numeric(78, 0) not null,
      seen_at timestamptz not null,
      primary key (wallet_id, token_id)
    );

    create table wallet_token_choices (
      user_id uuid not null references users,
      token_id text collate "C" not null references tokens,
      hidden boolean not null,
      added boolean not null,
      primary key (user_id, token_id)
    );

    create table wallet_history (
      id uuid primary key,
      seq bigint generated always as identity,
      wallet_id uuid not null references wallets on delete cascade,
      chain text not null,
      hash text collate "C" not null,
      position text not null,
      direction text not null,
      kind text not null,
      status text not null,
      failure text,
      token_id text collate "C" not null,
      item_id numeric(78, 0),
      amount numeric(78, 0) not null,
      fee numeric(78, 0) not null,
      party text,
      origin text not null,
      nonce bigint,
      missing_nonce bigint,
      height bigint,
      created_at timestamptz not null,
      unique (wallet_id, hash, chain, position)
    );
    create index on wallet_history (wallet_id, created_at, seq);
    create index on wallet_history (wallet_id, token_id, created_at, seq);
    create index on wallet_history (wallet_id, created_at) where origin = 'paid';
    create index on wallet_history (chain, height);
    create index on wallet_history (chain, wallet_id) where status = 'pending';

    create table wallet_attempts (
      history_id uuid not null references wallet_history on delete cascade,
      seq bigint generated always as identity,
      hash text collate "C" not null,
      signed text not null,
      action text not null,
      fee numeric(78, 0) not null,
      resend_at timestamptz not null,
      primary key (history_id, seq)
    );
    create index on wallet_attempts (hash)`,
};
