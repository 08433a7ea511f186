import { type CashOut, type CashOutStatus, cashOutUpdated } from '@sycee/domain/api/cashout';
import { requestError } from '@sycee/domain/api/request-errors';
import { maskedNumber } from '@sycee/domain/cashout/bank-details';
import { currencyOf } from '@sycee/domain/money/currency';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { getUser } from '../auth/users';
import { queueMail } from '../mail/queue-mail';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import { openDetails } from './bank-accounts';
import { cashOutLetter } from './letters';
import type { CashOutRow } from './tables';

// Field by field, since the answer to a request is stored with its idempotency key.
export function toCashOut(ctx: Context, row: CashOutRow): CashOut {
  const { id, reference, status, currency, holder, bankReference, reason, timeline } = row;
  const text = (units: bigint) => toDecimal(units, currencyOf(currency).decimals);
  return {
    id,
    reference,
    status,
    currency,
    amount: text(row.payout + row.fee),
    fee: text(row.fee),
    payout: text(row.payout),
    holder,
    to: maskedNumber(openDetails(ctx, row)),
    bankReference,
    reason,
    timeline,
    createdAt: row.createdAt.toISOString(),
  };
}

export const cashOuts = (ctx: Context) => ctx.db.selectFrom('cashOuts').selectAll();

export const lockCashOut = (tx: Tx, id: string) =>
  cashOuts(tx)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => requestError('not_found'));

export const timelineStep = (ctx: Context, status: CashOutStatus) =>
  JSON.stringify([{ status, at: ctx.clock.now() }]);

/** The columns to set for the next status. */
export const stepTo = (ctx: Context, status: CashOutStatus) => ({
  status,
  timeline: sql<string>`timeline || ${timelineStep(ctx, status)}::jsonb`,
});

export async function tellOwner(tx: Tx, row: CashOutRow): Promise<CashOut> {
  const cashOut = toCashOut(tx, row);
  push(tx, [row.userId], cashOutUpdated, { id: row.id });
  const letter = cashOutLetter(cashOut);
  if (letter) await queueMail(tx, await getUser(tx, row.userId), letter);
  return cashOut;
}

/** For a row that `tx` has locked. */
export async function advance(
  tx: Tx,
  { id }: CashOutRow,
  status: CashOutStatus,
  words: { bankReference?: string; reason?: string } = {},
): Promise<CashOut> {
  const row = await tx.db
    .updateTable('cashOuts')
    .set({ ...stepTo(tx, status), ...words })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return tellOwner(tx, row);
}
