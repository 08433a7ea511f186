import type { Transaction } from '@sycee/domain/api/ledger';
import type { Generated, Selectable } from 'kysely';
import type { Account } from './accounts';
import { changeBalancesFunction } from './balance-function';

interface TransactionsTable
  extends Pick<
    Transaction,
    | 'id'
    | 'type'
    | 'direction'
    | 'status'
    | 'tokenId'
    | 'symbol'
    | 'amount'
    | 'fee'
    | 'feeTokenId'
    | 'feeSymbol'
    | 'counter'
    | 'toRef'
    | 'partyName'
    | 'chain'
    | 'txHash'
    | 'confirmations'
    | 'reference'
  > {
  seq: Generated<number>;
  userId: string;
  createdAt: Date;
}
export type TransactionRow = Selectable<TransactionsTable>;

declare module '../db/tables' {
  interface Tables {
    ledgerAccounts: Account & { balance: bigint };
    ledgerEntries: {
      id: Generated<number>;
      kind: string;
      reference: string;
      fromAccount: string;
      toAccount: string;
      amount: bigint;
      createdAt: Date;
    };
    transactions: TransactionsTable;
  }
}

export const ledgerMigrations = {
  '0030_ledger': `
    create table ledger_accounts (
      id text collate "C" primary key,
      kind text not null,
      owner text collate "C" not null,
      asset text not null,
      balance numeric(78, 0) not null,
      constraint no_overdraft check (balance >= 0 or kind = 'outside')
    ) with (fillfactor = 70);
    create index on ledger_accounts (owner);

    -- A row is one debit and its equal credit in one asset, so no posting can be out of balance.
    create table ledger_entries (
      id bigint generated always as identity primary key,
      kind text not null,
      reference text not null,
      from_account text collate "C" not null,
      to_account text collate "C" not null,
      amount numeric(78, 0) not null check (amount > 0),
      created_at timestamptz not null,
      constraint one_asset check (split_part(from_account, '/', -1) = split_part(to_account, '/', -1))
    );
    create trigger append_only before update or delete or truncate on ledger_entries
      execute function refuse_change();

    -- Receipts, as users read them. Nothing is computed from these rows.
    create table transactions (
      id uuid primary key,
      seq bigint generated always as identity,
      user_id uuid not null,
      type text not null,
      direction text not null,
      status text not null,
      token_id text not null,
      symbol text not null,
      amount text not null,
      fee text not null,
      fee_token_id text not null,
      fee_symbol text not null,
      counter jsonb,
      to_ref text,
      party_name text,
      chain text,
      tx_hash text,
      confirmations jsonb,
      reference text,
      created_at timestamptz not null
    );
    create index on transactions (user_id, seq)`,

  '0031_change_balances': changeBalancesFunction,
};
