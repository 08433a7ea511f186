import type { PayoutStatus, RefundReason } from '@sycee/domain/api/custody';
import { chainByKey } from '@sycee/domain/chains/chains';
import { toDecimal } from '@sycee/domain/money/units';
import { denominationOf } from '../assets/networks';
import { getUser } from '../auth/users';
import { holdAccount, outsideAccount, reserveAccount, userAccount } from '../ledger/accounts';
import { updateActivity } from '../ledger/activity';
import { type Move, post } from '../ledger/book';
import { type Letter, queueMail } from '../mail/queue-mail';
import type { Tx } from '../runtime/context';
import { type PayoutNews, watcherOf } from './hooks';
import { refundLetter, type WithdrawalFacts } from './letters';
import type { Payout } from './tables';

// review → queued → sent → paid, and from any of the first three to refunded.

export const PAYOUT_HOLD = 'payout';

const holdOf = ({ id }: Payout, asset: string) => holdAccount(PAYOUT_HOLD, id, asset);

export function holdingMoves(payout: Payout): Move[] {
  const { source, asset, feeAsset } = payout;
  const feeSource = feeAsset === asset ? source : userAccount(payout.userId, feeAsset);
  return [
    { from: source, to: holdOf(payout, asset), amount: payout.amount },
    { from: feeSource, to: holdOf(payout, feeAsset), amount: payout.fee },
  ];
}

export const lockPayout = ({ db }: Tx, id: string): Promise<Payout> =>
  db
    .selectFrom('custodyPayouts')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** Only money that leaves a user's own balance is a withdrawal to them. */
export async function mailOwner(tx: Tx, payout: Payout, write: (facts: WithdrawalFacts) => Letter) {
  if (payout.source.kind !== 'user') return;
  const { symbol, decimals } = await denominationOf(tx, payout.asset);
  const letter = write({
    amount: `${toDecimal(payout.amount, decimals)} ${symbol}`,
    chain: chainByKey(payout.chain, tx.chains.known).name,
    to: payout.recipient,
  });
  await queueMail(tx, await getUser(tx, payout.userId), letter);
}

type Step = Pick<PayoutNews, 'status'> & Partial<Pick<Payout, 'refundReason' | 'note'>>;

const advance = ({ db }: Tx, id: string, from: PayoutStatus[], step: Step) =>
  db
    .updateTable('custodyPayouts')
    .set({ ...step, stall: null })
    .where('id', '=', id)
    .where('status', 'in', from)
    .returningAll()
    .$narrowType<Pick<PayoutNews, 'status'>>();

const tellWatcher = (tx: Tx, payout: Payout & Pick<PayoutNews, 'status'>, txHash: string | null) =>
  watcherOf(tx, payout.purpose)?.changed(tx, { ...payout, txHash });

/** False if it is in none of the states `from`, as when it was cancelled meanwhile. */
export async function markSent(tx: Tx, id: string, from: PayoutStatus[], txHash: string) {
  const payout = await advance(tx, id, from, { status: 'sent' }).executeTakeFirst();
  if (!payout) return false;
  await updateActivity(tx, [id], { txHash });
  await tellWatcher(tx, payout, txHash);
  // After a restore, this line is what tells whose withdrawal a transaction was.
  const { publicId } = await getUser(tx, payout.userId);
  tx.afterCommit(() => tx.log.info({ publicId, chain: payout.chain, txHash }, 'withdrawal signed'));
  return true;
}

export async function markPaid(tx: Tx, id: string, txHash: string): Promise<void> {
  const payout = await advance(tx, id, ['sent'], { status: 'paid' }).executeTakeFirstOrThrow();
  const { chain, asset, amount, feeAsset, fee } = payout;
  const moves = [
    { from: holdOf(payout, asset), to: outsideAccount(chain, asset), amount },
    // The fee pays the reserve back for the gas.
    { from: holdOf(payout, feeAsset), to: reserveAccount(feeAsset), amount: fee },
  ];
  await post(tx, { kind: 'custody.payout', reference: id, moves });
  await updateActivity(tx, [id], { status: 'confirmed', txHash });
  await tellWatcher(tx, payout, txHash);
}

/** Only for a payout that can never confirm. False if it is in none of the states `from`. */
export async function refund(
  tx: Tx,
  id: string,
  from: PayoutStatus[],
  refundReason: RefundReason,
  note?: string,
): Promise<boolean> {
  const step = { status: 'refunded', refundReason, note } as const;
  const payout = await advance(tx, id, from, step).executeTakeFirst();
  if (!payout) return false;
  const moves = holdingMoves(payout).map((move) => ({ ...move, from: move.to, to: move.from }));
  await post(tx, { kind: 'custody.refund', reference: id, moves });
  await updateActivity(tx, [id], { status: 'failed', fee: '0' });
  await mailOwner(tx, payout, (facts) => refundLetter(facts, refundReason));
  await tellWatcher(tx, payout, null);
  return true;
}
