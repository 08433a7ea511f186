import { ledgerError } from '@sycee/domain/api/ledger';
import { sql } from 'kysely';
import { type Statement, writeTogether } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import type { Account } from './accounts';
import { createJournal, type Line, type Posting } from './journal';

export type { Move, Posting } from './journal';

/** Locked accounts on which postings are decided one by one, then written together. */
export interface Book {
  balanceOf(account: Account): bigint;
  /** Takes the whole posting, or throws `insufficient_funds` and takes none of it. */
  post(posting: Posting): void;
  /** The statements that store what was posted. Call it once, and run them in the same `tx`. */
  writes(): Statement[];
}

/** Locks the accounts in id order. Lock the feature's own rows first. */
export async function openBook(tx: Tx, accounts: Account[]): Promise<Book> {
  const openingBalances = new Map(accounts.map(({ id }) => [id, 0n]));
  // The lateral subquery does one index lookup per id, in the order of the array.
  const { rows } = await sql<{ id: string; balance: bigint }>`
    select account.* from unnest(${[...openingBalances.keys()].sort()}::text[]) as key, lateral (
      select id, balance from ledger_accounts where id = key for no key update) as account
  `.execute(tx.db);
  for (const { id, balance } of rows) openingBalances.set(id, balance);

  function getOpeningBalance(accountId: string): bigint {
    const balance = openingBalances.get(accountId);
    if (balance === undefined) throw new Error(`The book was not opened with ${accountId}`);
    return balance;
  }
  function requireFunds({ account: { id, kind, asset }, requiredBalance }: Line): void {
    if (getOpeningBalance(id) < requiredBalance && requiredBalance > 0n) {
      throw ledgerError('insufficient_funds', { account: kind, asset });
    }
  }

  const journal = createJournal();
  return {
    balanceOf: ({ id }) => getOpeningBalance(id) + journal.getChange(id),
    post: (posting) => journal.addPosting(posting, requireFunds),
    writes: () => journal.buildStatements(tx),
  };
}

export const accountsOf = ({ moves }: Posting) => moves.flatMap(({ from, to }) => [from, to]);

/** Posts all of the postings, or throws. */
export async function post(tx: Tx, ...postings: Posting[]): Promise<void> {
  const book = await openBook(tx, postings.flatMap(accountsOf));
  for (const posting of postings) book.post(posting);
  await writeTogether(tx, book.writes());
}

/**
 * The statements that store `postings` without reading any balance first. If a book would refuse
 * one of the postings, the statements fail with `check_violation`.
 */
export function buildPostingStatements(ctx: Context, postings: Posting[]): Statement[] {
  const journal = createJournal();
  for (const posting of postings) journal.addPosting(posting);
  return journal.buildStatements(ctx);
}
