import { cashOutError, type requestCashOut } from '@sycee/domain/api/cashout';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import { priceCashOut } from '@sycee/domain/cashout/price-cash-out';
import { currencyOf } from '@sycee/domain/money/currency';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import type { Caller } from '../auth/caller';
import { isRestoreOpen } from '../custody/incidents';
import { newId, newReference } from '../db/ids';
import { toPage } from '../db/paging';
import { transact } from '../db/transact';
import { type Claim, once } from '../http/idempotency';
import { requireApprovedKyc, requireLegalName } from '../kyc/verified';
import type { Context } from '../runtime/context';
import { requireBankAccount } from './bank-accounts';
import { holdCash, refund } from './postings';
import { advance, cashOuts, lockCashOut, tellOwner, timelineStep, toCashOut } from './records';
import { termsFor } from './terms';

type Request = ParsedInputOf<typeof requestCashOut>['body'];

export const request = (ctx: Context, user: Caller['user'], claim: Claim, wanted: Request) =>
  once(ctx, claim, async (tx) => {
    requireApprovedKyc(user);
    const { currency, sealedDetails } = await requireBankAccount(tx, user.id, wanted.bankAccountId);
    const terms = await termsFor(tx, currency);
    const { payout, fee } = priceCashOut(wanted.amount, terms);
    if (fee > parseAmount(wanted.maxFee, currencyOf(currency).decimals)) {
      throw cashOutError('cashout_fee_changed', { fee: terms.fee, currency });
    }
    const row = await tx.db
      .insertInto('cashOuts')
      .values({
        id: newId(),
        userId: user.id,
        reference: newReference(),
        status: 'requested',
        currency,
        payout,
        fee,
        holder: await requireLegalName(tx, user.id),
        sealedDetails,
        timeline: timelineStep(tx, 'requested'),
        createdAt: tx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const cashOut = await tellOwner(tx, row);
    await holdCash(tx, row, cashOut.to);
    return cashOut;
  });

export const cancel = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    const row = await lockCashOut(tx, id);
    if (row.userId !== userId) throw requestError('not_found');
    if (row.status === 'cancelled') return toCashOut(tx, row);
    if (row.status !== 'requested') throw cashOutError('cashout_not_cancellable');
    // After a database restore, a cash-out that looks unreviewed may have been paid.
    if (await isRestoreOpen(tx)) throw cashOutError('cashout_cancel_paused');
    await refund(tx, row);
    return advance(tx, row, 'cancelled');
  });

export async function readOwn(ctx: Context, userId: string, id: string) {
  const row = await cashOuts(ctx)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => requestError('not_found'));
  return toCashOut(ctx, row);
}

export async function listOwn(
  ctx: Context,
  userId: string,
  page: { cursor?: string; limit: number },
) {
  let query = cashOuts(ctx).where('userId', '=', userId).orderBy('seq', 'desc');
  if (page.cursor) query = query.where('seq', '<', Number(page.cursor));
  return toPage(
    await query.limit(page.limit + 1).execute(),
    page.limit,
    ({ seq }) => seq,
    (row) => toCashOut(ctx, row),
  );
}
