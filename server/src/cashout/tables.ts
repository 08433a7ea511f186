import type { CashOut, CashOutStatus } from '@sycee/domain/api/cashout';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface CashOutsTable {
  id: string;
  seq: Generated<number>;
  userId: string;
  reference: string;
  status: CashOutStatus;
  currency: string;
  payout: bigint;
  fee: bigint;
  holder: string;
  /** A copy, so that removing the saved account changes no cash-out. */
  sealedDetails: Buffer;
  batchId: string | null;
  bankReference: string | null;
  reason: string | null;
  timeline: JSONColumnType<CashOut['timeline']>;
  createdAt: Date;
}
export type CashOutRow = Selectable<CashOutsTable>;

declare module '../db/tables' {
  interface Tables {
    bankAccounts: {
      id: string;
      userId: string;
      currency: string;
      sealedDetails: Buffer;
      fingerprint: string;
      createdAt: Date;
    };
    cashOutBatches: {
      id: string;
      seq: Generated<number>;
      reference: string;
      currency: string;
      createdAt: Date;
    };
    cashOuts: CashOutsTable;
  }
}

export const cashOutMigrations = {
  '0520_cashout': `
    create table bank_accounts (
      id uuid primary key,
      user_id uuid not null references users,
      currency text not null,
      sealed_details bytea not null,
      fingerprint text not null,
      created_at timestamptz not null,
      unique (user_id, currency, fingerprint)
    );
    create table cash_out_batches (
      id uuid primary key,
      seq bigint generated always as identity unique,
      reference text not null unique,
      currency text not null,
      created_at timestamptz not null
    );
    create table cash_outs (
      id uuid primary key,
      seq bigint generated always as identity,
      user_id uuid not null references users,
      reference text not null unique,
      status text not null,
      currency text not null,
      payout numeric(78, 0) not null check (payout > 0),
      fee numeric(78, 0) not null check (fee >= 0),
      holder text not null,
      sealed_details bytea not null,
      batch_id uuid references cash_out_batches,
      bank_reference text,
      reason text,
      timeline jsonb not null,
      created_at timestamptz not null,
      constraint batched_once_sent check ((batch_id is not null) = (status in ('sent', 'paid', 'returned')))
    );
    create index on cash_outs (user_id, seq);
    create index on cash_outs (status, seq);
    create index on cash_outs (batch_id, seq)`,

  '0521_refunded_cashout_fees': `
    update transactions set fee = '0'
    where id in (select id from cash_outs where status in ('cancelled', 'rejected', 'returned'))`,
};
