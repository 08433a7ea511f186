import { ledgerError, ledgerUpdated } from '@sycee/domain/api/ledger';
import { sql } from 'kysely';
import { type Write, writeTogether } from '../db/transact';
import { push } from '../realtime/push';
import type { Tx } from '../runtime/context';
import type { Account } from './accounts';
import { type Activity, insertActivity } from './activity';

export interface Move {
  from: Account;
  to: Account;
  /** A move of nothing, such as a fee of zero, is left out. */
  amount: bigint;
}

export interface Posting {
  /** `area.event`, such as `otc.release`. */
  kind: string;
  /** The id of the feature's own record. */
  reference: string;
  moves: Move[];
  activity?: Activity[];
}

/** Locked accounts on which postings are decided one by one, then written together. */
export interface Book {
  balanceOf(account: Account): bigint;
  /** Takes the whole posting, or throws `insufficient_funds` and takes none of it. */
  post(posting: Posting): void;
  /** The statements that store what was posted. Call it once, and run them in the same `tx`. */
  writes(): Write[];
}

function netChanges(moves: Move[]): Map<string, bigint> {
  const changes = new Map<string, bigint>();
  for (const { from, to, amount } of moves) {
    if (amount < 0n || from.asset !== to.asset) throw new Error(`Bad move ${from.id} to ${to.id}`);
    changes.set(from.id, (changes.get(from.id) ?? 0n) - amount);
    changes.set(to.id, (changes.get(to.id) ?? 0n) + amount);
  }
  return changes;
}

interface Line extends Account {
  /** Undefined for an account that has no row yet. */
  opening: bigint | undefined;
  change: bigint;
}

const column = <Row, Key extends keyof Row>(rows: Row[], key: Key) => rows.map((row) => row[key]);

const updateAccounts = (lines: Line[]): Write => sql`
  update ledger_accounts
  set balance = balance + (${column(lines, 'change')}::numeric[])[array_position(${column(lines, 'id')}::text[], id)]
  where id = any(${column(lines, 'id')})`;

// Another transaction may open the same account meanwhile, so this adds and never overwrites.
const createAccounts = (lines: Line[]): Write => sql`
  insert into ledger_accounts
  select * from unnest(
    ${column(lines, 'id')}::text[], ${column(lines, 'kind')}::text[], ${column(lines, 'owner')}::text[],
    ${column(lines, 'asset')}::text[], ${column(lines, 'change')}::numeric[])
  order by 1
  on conflict (id) do update set balance = ledger_accounts.balance + excluded.balance`;

type Entry = Pick<Posting, 'kind' | 'reference'> & { from: string; to: string; amount: bigint };

const insertEntries = (entries: Entry[], now: Date): Write => sql`
  insert into ledger_entries (kind, reference, from_account, to_account, amount, created_at)
  select *, ${now}::timestamptz from unnest(
    ${column(entries, 'kind')}::text[], ${column(entries, 'reference')}::text[],
    ${column(entries, 'from')}::text[], ${column(entries, 'to')}::text[],
    ${column(entries, 'amount')}::numeric[])`;

/** Locks the accounts in id order. Lock the feature's own rows first. */
export async function openBook(tx: Tx, accounts: Account[]): Promise<Book> {
  const lines = new Map<string, Line>(
    accounts.map(({ id, kind, owner, asset }) => [
      id,
      { id, kind, owner, asset, opening: undefined, change: 0n },
    ]),
  );
  const lineOf = (id: string) => {
    const line = lines.get(id);
    if (!line) throw new Error(`The book was not opened with ${id}`);
    return line;
  };
  const balanceOf = ({ id }: Pick<Account, 'id'>) => (lineOf(id).opening ?? 0n) + lineOf(id).change;

  // The lateral subquery does one index lookup per id, in the order of the array.
  const { rows } = await sql<{ id: string; balance: bigint }>`
    select account.* from unnest(${[...lines.keys()].sort()}::text[]) as key, lateral (
      select id, balance from ledger_accounts where id = key for no key update) as account
  `.execute(tx.db);
  for (const { id, balance } of rows) lineOf(id).opening = balance;

  const entries: Entry[] = [];
  const activities: Activity[] = [];
  return {
    balanceOf,

    post({ kind, reference, moves, activity = [] }) {
      const changes = netChanges(moves);
      for (const [id, change] of changes) {
        const { kind: account, asset } = lineOf(id);
        if (account !== 'outside' && balanceOf({ id }) + change < 0n) {
          throw ledgerError('insufficient_funds', { account, asset });
        }
      }
      for (const [id, change] of changes) lineOf(id).change += change;
      for (const { from, to, amount } of moves) {
        if (amount > 0n) entries.push({ kind, reference, from: from.id, to: to.id, amount });
      }
      activities.push(...activity);
    },

    writes() {
      const changed = [...lines.values()].filter(({ change }) => change !== 0n);
      const stored = changed.filter(({ opening }) => opening !== undefined);
      const fresh = changed.filter(({ opening }) => opening === undefined);
      const owners = column(
        changed.filter(({ kind }) => kind === 'user'),
        'owner',
      );
      push(tx, [...owners, ...column(activities, 'userId')], ledgerUpdated, {});
      const now = tx.clock.now();
      return [
        stored.length > 0 && updateAccounts(stored),
        fresh.length > 0 && createAccounts(fresh),
        entries.length > 0 && insertEntries(entries, now),
        activities.length > 0 && insertActivity(activities, now),
      ].filter((write) => write !== false);
    },
  };
}

export const accountsOf = ({ moves }: Posting) => moves.flatMap(({ from, to }) => [from, to]);

/** Posts all of the postings, or throws. */
export async function post(tx: Tx, ...postings: Posting[]): Promise<void> {
  const book = await openBook(tx, postings.flatMap(accountsOf));
  for (const posting of postings) book.post(posting);
  await writeTogether(tx, book.writes());
}
