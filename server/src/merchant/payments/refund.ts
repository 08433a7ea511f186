import { merchantError } from '@sycee/domain/api/merchant-errors';
import {
  paymentUpdated,
  type RefundDestination,
  type RefundStatus,
} from '@sycee/domain/api/merchant-orders';
import { requestError } from '@sycee/domain/api/request-errors';
import { toDecimal } from '@sycee/domain/money/units';
import { requireActiveAsset } from '../../assets/listed-assets';
import { wholeUnits } from '../../assets/networks';
import type { Caller } from '../../auth/caller';
import { getUser, getUserByPublicId } from '../../auth/users';
import type { PayoutNews, PayoutWatcher } from '../../custody/hooks';
import { getWithdrawalTerms, startWithdrawal } from '../../custody/withdrawals';
import { transact } from '../../db/transact';
import { type Claim, once } from '../../http/idempotency';
import { post } from '../../ledger/book';
import { transferPosting } from '../../ledger/transfers';
import { push } from '../../realtime/push';
import type { Context, Tx } from '../../runtime/context';
import type { PaymentRow } from '../tables';

/** The ledger kind of a refund to an account, and the payout purpose of one to an address. */
export const REFUND_KIND = 'merchant.refund';

type Owner = Caller['user'];
type AddressDestination = Extract<RefundDestination, { kind: 'address' }>;

const selectOwnPayment = ({ db }: Context, owner: Owner, paymentId: string) =>
  db
    .selectFrom('merchantPayments as payment')
    .innerJoin('merchantStores as store', 'store.id', 'payment.storeId')
    .selectAll('payment')
    .select('store.name as storeName')
    .where('payment.id', '=', paymentId)
    .where('store.ownerId', '=', owner.id);

async function lockRefundablePayment(tx: Tx, owner: Owner, paymentId: string) {
  const payment = await selectOwnPayment(tx, owner, paymentId)
    .forUpdate('payment')
    .executeTakeFirstOrThrow(() => requestError('not_found'));
  if (payment.refundStatus !== 'due' && payment.refundStatus !== 'kept') {
    throw merchantError('refund_not_due');
  }
  return { ...payment, refundAmount: payment.amount - payment.applied };
}

async function updateRefund(
  tx: Tx,
  paymentId: string,
  changes: Partial<Pick<PaymentRow, 'refundStatus' | 'refundTransactionId'>>,
) {
  const { ownerId } = await tx.db
    .updateTable('merchantPayments as payment')
    .from('merchantStores as store')
    .set(changes)
    .whereRef('store.id', '=', 'payment.storeId')
    .where('payment.id', '=', paymentId)
    .returning('store.ownerId')
    .executeTakeFirstOrThrow();
  push(tx, [ownerId], paymentUpdated, {});
}

function resolveRecipient(tx: Tx, { payerId }: PaymentRow, destination: RefundDestination) {
  if (destination.kind === 'payer' && payerId) return getUser(tx, payerId);
  if (destination.kind === 'account' && !payerId)
    return getUserByPublicId(tx, destination.publicId);
  throw merchantError('refund_destination_invalid');
}

async function refundToAccount(tx: Tx, owner: Owner, paymentId: string, to: RefundDestination) {
  const payment = await lockRefundablePayment(tx, owner, paymentId);
  const sender = { ...owner, displayName: payment.storeName };
  const money = {
    asset: await requireActiveAsset(tx, payment.asset),
    amount: payment.refundAmount,
  };
  const posting = transferPosting(sender, await resolveRecipient(tx, payment, to), money);
  await post(tx, { ...posting, kind: REFUND_KIND });
  const transactionId = posting.reference;
  await updateRefund(tx, paymentId, {
    refundStatus: 'refunded',
    refundTransactionId: transactionId,
  });
  return { transactionId };
}

async function quoteAddressRefund(ctx: Context, owner: Owner, paymentId: string, address: string) {
  const { asset, chain, sender, inputAddresses } = await selectOwnPayment(
    ctx,
    owner,
    paymentId,
  ).executeTakeFirstOrThrow(() => requestError('not_found'));
  if (!chain) throw merchantError('refund_destination_invalid');
  const terms = await getWithdrawalTerms(ctx, owner, { asset, chain, to: address });
  if ([sender, ...inputAddresses].includes(terms.fee.address)) {
    throw merchantError('refund_to_sender');
  }
  return terms;
}

async function refundToAddress(
  ctx: Context,
  claim: Claim,
  owner: Owner,
  paymentId: string,
  { address, maxFee }: AddressDestination,
) {
  // The node is queried outside the transaction, but a failure is thrown only inside `once`, so
  // that a retry of an accepted refund still gets the first reply.
  const quote = quoteAddressRefund(ctx, owner, paymentId, address);
  await Promise.allSettled([quote]);
  return once(ctx, claim, async (tx) => {
    const { id, refundAmount } = await lockRefundablePayment(tx, owner, paymentId);
    const terms = await quote;
    const { network } = terms;
    const amount = toDecimal(wholeUnits(network, refundAmount, 'down'), network.asset.decimals);
    // Before the payout starts: one to a Sycee address completes within `startWithdrawal`.
    await updateRefund(tx, id, { refundStatus: 'sending' });
    const withdrawal = { amount, maxFee, purpose: REFUND_KIND, reference: id };
    const payout = await startWithdrawal(tx, owner, terms, withdrawal);
    await updateRefund(tx, id, { refundTransactionId: payout.id });
    return { transactionId: payout.id };
  });
}

export const refundPayment = (
  ctx: Context,
  claim: Claim,
  owner: Owner,
  paymentId: string,
  destination: RefundDestination,
) =>
  destination.kind === 'address'
    ? refundToAddress(ctx, claim, owner, paymentId, destination)
    : once(ctx, claim, (tx) => refundToAccount(tx, owner, paymentId, destination));

export const keepPayment = (ctx: Context, owner: Owner, paymentId: string) =>
  transact(ctx, async (tx) => {
    await lockRefundablePayment(tx, owner, paymentId);
    await updateRefund(tx, paymentId, { refundStatus: 'kept' });
  });

// A payout that custody calls `refunded` failed and went back to the merchant.
const REFUND_STATUS_BY_PAYOUT: Record<PayoutNews['status'], RefundStatus> = {
  sent: 'sending',
  paid: 'refunded',
  refunded: 'due',
};

export const refundPayoutWatcher: PayoutWatcher = {
  purpose: REFUND_KIND,
  changed: (tx, { reference, status }) =>
    updateRefund(tx, reference, { refundStatus: REFUND_STATUS_BY_PAYOUT[status] }),
};
