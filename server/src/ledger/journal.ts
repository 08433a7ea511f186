import { ledgerUpdated } from '@sycee/domain/api/ledger';
import { sql } from 'kysely';
import type { FunctionCall, Statement, Write } from '../db/transact';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';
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

/** The total effect of some postings on one account. */
export interface Line {
  account: Account;
  change: bigint;
  /** The lowest opening balance that none of the postings overdraws, taken in their order. */
  requiredBalance: bigint;
}

function buildBalanceCall(lines: Line[]): FunctionCall {
  const rows = lines.map(({ account, change, requiredBalance }) => ({
    id: account.id,
    change: String(change),
    requiredBalance: String(requiredBalance),
  }));
  rows.sort((left, right) => (left.id < right.id ? -1 : 1));
  return { call: sql`change_balances(${JSON.stringify(rows)})` };
}

function buildEntryInsert(postings: Posting[], now: Date): Write {
  const rows = postings.flatMap(({ kind, reference, moves }) =>
    moves
      .filter(({ amount }) => amount > 0n)
      .map(({ from, to, amount }) => ({
        kind,
        reference,
        from: from.id,
        to: to.id,
        amount: String(amount),
      })),
  );
  return sql`
    insert into ledger_entries (kind, reference, from_account, to_account, amount, created_at)
    select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(rows)})
      as entry (kind text, reference text, "from" text, "to" text, amount numeric)`;
}

/** Collects postings and builds the statements that store them. */
export function createJournal() {
  const lines = new Map<string, Line>();
  const postings: Posting[] = [];

  /** Copies of the lines that `moves` touch, as they stand after the moves. */
  function applyMoves({ moves }: Posting): Line[] {
    const touched = new Map<string, Line>();
    function addChange(account: Account, amount: bigint): void {
      const line = touched.get(account.id) ?? lines.get(account.id);
      const change = (line?.change ?? 0n) + amount;
      touched.set(account.id, { account, change, requiredBalance: line?.requiredBalance ?? 0n });
    }
    for (const { from, to, amount } of moves) {
      if (amount < 0n || from.asset !== to.asset) {
        throw new Error(`Invalid move of ${amount} from ${from.id} to ${to.id}`);
      }
      addChange(from, -amount);
      addChange(to, amount);
    }
    for (const line of touched.values()) {
      if (line.account.kind !== 'outside' && -line.change > line.requiredBalance) {
        line.requiredBalance = -line.change;
      }
    }
    return [...touched.values()];
  }

  return {
    getChange: (accountId: string) => lines.get(accountId)?.change ?? 0n,

    /** Adds nothing if `checkLine` throws for any account of `posting`. */
    addPosting(posting: Posting, checkLine?: (line: Line) => void): void {
      const updatedLines = applyMoves(posting);
      if (checkLine) updatedLines.forEach(checkLine);
      for (const line of updatedLines) lines.set(line.account.id, line);
      postings.push(posting);
    },

    /** Also pushes `ledgerUpdated` to the affected users, once `ctx` commits. */
    buildStatements(ctx: Context): Statement[] {
      const changedLines = [...lines.values()].filter(
        ({ change, requiredBalance }) => change !== 0n || requiredBalance > 0n,
      );
      const activities = postings.flatMap(({ activity = [] }) => activity);
      const userIds = activities.map(({ userId }) => userId);
      for (const { account } of changedLines) {
        if (account.kind === 'user') userIds.push(account.owner);
      }
      push(ctx, userIds, ledgerUpdated, {});
      const now = ctx.clock.now();
      return [
        changedLines.length > 0 && buildBalanceCall(changedLines),
        postings.length > 0 && buildEntryInsert(postings, now),
        activities.length > 0 && insertActivity(activities, now),
      ].filter((statement) => statement !== false);
    },
  };
}
