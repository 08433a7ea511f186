import { currencyOf } from '@sycee/domain/money/currency';
import { least } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { bankAccount } from '../convert/cash-accounts';
import { writeTogether } from '../db/transact';
import { feeAccount, holdAccount, reserveAccount, userAccount } from '../ledger/accounts';
import { updateActivity } from '../ledger/activity';
import { openBook, post } from '../ledger/book';
import { checkHolds } from '../ledger/reconcile';
import type { Context, Tx } from '../runtime/context';
import type { CashOutRow } from './tables';

const PURPOSE = 'cashout';

const accountsFor = ({ id, userId, currency }: CashOutRow) => ({
  user: userAccount(userId, currency),
  hold: holdAccount(PURPOSE, id, currency),
  bank: bankAccount(currency),
  fees: feeAccount(currency),
  reserve: reserveAccount(currency),
});

export function holdCash(tx: Tx, row: CashOutRow, destination: string): Promise<void> {
  const { id, userId, payout, fee } = row;
  const { user, hold } = accountsFor(row);
  const asset = currencyOf(row.currency);
  return post(tx, {
    kind: 'cashout.hold',
    reference: id,
    moves: [{ from: user, to: hold, amount: payout + fee }],
    activity: [
      {
        id,
        userId,
        type: 'cashout',
        direction: 'out',
        status: 'pending',
        asset,
        amount: payout,
        fee: { asset, amount: fee },
        partyName: destination,
        reference: id,
      },
    ],
  });
}

export async function payOut(tx: Tx, row: CashOutRow): Promise<void> {
  const { hold, bank, fees } = accountsFor(row);
  const moves = [
    { from: hold, to: bank, amount: row.payout },
    { from: hold, to: fees, amount: row.fee },
  ];
  await post(tx, { kind: 'cashout.pay', reference: row.id, moves });
  await updateActivity(tx, [row.id], { status: 'confirmed' });
}

/** Gives back the whole amount, fee included, whether it was still held or already paid. */
export async function refund(tx: Tx, row: CashOutRow): Promise<void> {
  const { user, hold, bank, fees, reserve } = accountsFor(row);
  const posting = { kind: 'cashout.refund', reference: row.id };
  if (row.status === 'paid') {
    const book = await openBook(tx, [user, bank, fees, reserve]);
    // The operator may have moved earned fees into the reserve since.
    const fromFees = least(row.fee, book.balanceOf(fees));
    const moves = [
      { from: bank, to: user, amount: row.payout },
      { from: fees, to: user, amount: fromFees },
      { from: reserve, to: user, amount: row.fee - fromFees },
    ];
    book.post({ ...posting, moves });
    await writeTogether(tx, book.writes());
  } else {
    await post(tx, { ...posting, moves: [{ from: hold, to: user, amount: row.payout + row.fee }] });
  }
  await updateActivity(tx, [row.id], { status: 'failed', fee: '0' });
}

export const checkHeldCash = (ctx: Context) =>
  checkHolds(
    ctx,
    PURPOSE,
    sql`select id, currency as asset, payout + fee as amount from cash_outs
      where status in ('requested', 'approved', 'sent')`,
  );
