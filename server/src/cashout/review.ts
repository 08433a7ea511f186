import { type CashOutStatus, cashOutError } from '@sycee/domain/api/cashout';
import { type Decision, operatorError } from '@sycee/domain/api/operator';
import { getUser } from '../auth/users';
import { toPage } from '../db/paging';
import { transact } from '../db/transact';
import { summariesOf } from '../operator/accounts';
import { audit } from '../operator/audit';
import { refuseOwnCase, requireNoteToReject } from '../operator/cases';
import type { Context, Tx } from '../runtime/context';
import { payOut, refund } from './postings';
import { advance, cashOuts, lockCashOut, toCashOut } from './records';

type Operator = { id: string };

async function takeCase(tx: Tx, operator: Operator, id: string, verb: string, note: string) {
  const row = await lockCashOut(tx, id);
  refuseOwnCase(operator, row.userId);
  const { reference, payout, currency } = toCashOut(tx, row);
  await audit(tx, {
    operatorId: operator.id,
    action: `cashout.${verb}`,
    subject: reference,
    note,
    details: { amount: `${payout} ${currency}` },
  });
  return row;
}

export const decide = (ctx: Context, operator: Operator, id: string, verdict: Decision) =>
  transact(ctx, async (tx) => {
    const row = await takeCase(tx, operator, id, verdict.decision, verdict.note);
    requireNoteToReject(verdict);
    if (verdict.decision === 'reject' && ['requested', 'approved'].includes(row.status)) {
      await refund(tx, row);
      return advance(tx, row, 'rejected', { reason: verdict.note });
    }
    if (row.status !== 'requested') throw operatorError('already_decided');
    const { frozen, kycStatus } = await getUser(tx, row.userId);
    if (frozen || kycStatus !== 'approved') throw cashOutError('cashout_owner_blocked');
    return advance(tx, row, 'approved');
  });

export const settle = (
  ctx: Context,
  operator: Operator,
  id: string,
  { outcome, note }: { outcome: 'paid' | 'returned'; note: string },
) =>
  transact(ctx, async (tx) => {
    const row = await takeCase(tx, operator, id, outcome, note);
    if (!note) throw operatorError('note_required');
    if (!row.batchId) throw cashOutError('cashout_not_exported');
    if (row.status === 'returned' || row.status === outcome) throw operatorError('already_decided');
    if (outcome === 'paid') {
      await payOut(tx, row);
      return advance(tx, row, 'paid', { bankReference: note });
    }
    // A bank can send a transfer back days after it was marked paid.
    await refund(tx, row);
    return advance(tx, row, 'returned', { reason: note });
  });

interface CaseFilter {
  status?: CashOutStatus;
  batchId?: string;
  cursor?: string;
  limit: number;
}

export async function readCases(ctx: Context, { status, batchId, cursor, limit }: CaseFilter) {
  const rows = await cashOuts(ctx)
    .where(({ and }) => and({ status, batchId }))
    .where('seq', '>', Number(cursor ?? 0))
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const summaryOf = await summariesOf(
    ctx,
    rows.map(({ userId }) => userId),
  );
  return toPage(
    rows,
    limit,
    ({ seq }) => seq,
    (row) => ({ ...toCashOut(ctx, row), user: summaryOf(row.userId) }),
  );
}

export const countWaitingCashOuts = (ctx: Context) =>
  ctx.db
    .selectFrom('cashOuts')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'requested').as('cashOuts'),
      fn.countAll<number>().filterWhere('status', '<>', 'requested').as('bankTransfers'),
    ])
    .where('status', 'in', ['requested', 'approved', 'sent'])
    .executeTakeFirstOrThrow();
