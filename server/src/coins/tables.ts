import type { KeyPlace } from '@sycee/domain/addresses/coin-key';
import type { CoinKey } from '@sycee/domain/keys/account-keys';
import type { Generated, JSONColumnType } from 'kysely';

export interface CoinTransactionState {
  /** A dropped transaction comes back if it is mined after all. */
  state: 'pending' | 'mined' | 'dropped';
  height: number | null;
  /** The transaction that took its coins, or those of one that it depends on. */
  replacedBy: string | null;
}

/** One chain's part of a search for funded accounts. Its arrays have an element per account. */
interface CoinSearchesTable {
  id: Generated<number>;
  userId: string;
  requestHash: string;
  chain: string;
  /** Null once scanned. */
  accountKeys: JSONColumnType<CoinKey[][] | null, string, null>;
  /** In base units; null until scanned. */
  balances: string[] | null;
  createdAt: Date;
}

declare module '../db/tables' {
  interface Tables {
    coinKeys: CoinKey & { id: Generated<number>; scanDepth: number };
    coinAddresses: KeyPlace & { keyId: number; address: string; used: Generated<boolean> };
    coinTransactions: CoinTransactionState & {
      seq: Generated<number>;
      chain: string;
      hash: string;
      raw: string;
      maturity: number;
      time: Date;
      sentHere: boolean;
      relayed: boolean;
    };
    coinSearches: CoinSearchesTable;
    coinInputs: { chain: string; hash: string; outpoint: string };
    coins: {
      chain: string;
      outpoint: string;
      hash: string;
      vout: number;
      address: string;
      value: bigint;
    };
  }
}

export const coinMigrations = {
  '0200_coins': `
    create table coin_keys (
      id bigint generated always as identity primary key,
      chain text not null,
      script text not null,
      key text not null,
      -- Above zero while the key waits for a scan of that many indexes.
      scan_depth integer not null,
      unique (key, chain, script)
    );
    create index on coin_keys (chain, id) where scan_depth > 0;

    create table coin_addresses (
      key_id bigint not null references coin_keys on delete cascade,
      change boolean not null,
      index integer not null,
      address text collate "C" not null,
      used boolean not null default false,
      primary key (key_id, change, index)
    );
    create index on coin_addresses (address);

    -- Kept whole, so that signers can check their coins and the node needs no index.
    create table coin_transactions (
      seq bigint generated always as identity,
      chain text not null,
      hash text collate "C" not null,
      raw text not null,
      state text not null,
      height bigint,
      replaced_by text collate "C",
      maturity integer not null,
      time timestamptz not null,
      sent_here boolean not null,
      -- The node has had it, in its mempool or in a block.
      relayed boolean not null,
      primary key (chain, hash),
      check ((state = 'mined') = (height is not null))
    );
    create index on coin_transactions (chain, height);
    create index on coin_transactions (chain, seq) where state = 'pending';
    create index on coin_transactions (replaced_by) where replaced_by is not null;

    create table coin_inputs (
      chain text not null,
      hash text collate "C" not null,
      outpoint text collate "C" not null,
      primary key (chain, hash, outpoint),
      foreign key (chain, hash) references coin_transactions on delete cascade
    );
    create index on coin_inputs (outpoint);

    -- A coin is spent while a transaction that is not dropped has it as an input.
    create table coins (
      chain text not null,
      outpoint text collate "C" not null,
      hash text collate "C" not null,
      vout integer not null,
      address text collate "C" not null,
      value numeric(20, 0) not null,
      primary key (chain, outpoint),
      foreign key (chain, hash) references coin_transactions
    );
    create index on coins (address);
    create index on coins (hash)`,

  '0201_coin_searches': `
    create table coin_searches (
      id bigint generated always as identity primary key,
      user_id uuid not null references users,
      request_hash text not null,
      chain text not null,
      account_keys jsonb,
      balances text[],
      created_at timestamptz not null,
      unique (user_id, request_hash, chain),
      check ((account_keys is null) <> (balances is null))
    )`,
};
