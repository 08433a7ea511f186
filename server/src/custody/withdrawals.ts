import { custodyError, type WithdrawalQuote } from '@sycee/domain/api/custody';
import { ledgerError } from '@sycee/domain/api/ledger';
import { requestError } from '@sycee/domain/api/request-errors';
import { parseAmount, parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { greatest, least, toDecimal } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import { denominationOf, requireNetwork, toLedgerUnits, wholeUnits } from '../assets/networks';
import type { Caller } from '../auth/caller';
import { transact } from '../db/transact';
import { type Claim, once } from '../http/idempotency';
import { limitRate } from '../http/rate-limit';
import { userAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import type { Context, Tx } from '../runtime/context';
import { USER } from './addresses';
import { isRestoreOpen } from './incidents';
import { requireWithinDailyLimit, WITHDRAWAL_PURPOSE } from './limits';
import { quotePayoutFee } from './payout-fee';
import { refund } from './payout-steps';
import { type PayoutOrder, startPayout } from './payouts';
import type { Payout } from './tables';

const QUOTES_PER_MINUTE = 300;

type User = Caller['user'];
interface Request {
  asset: string;
  chain: string;
  to: string;
}

/** Queries the chain node, so call it before opening a transaction. */
export async function getWithdrawalTerms(ctx: Context, user: User, request: Request) {
  await limitRate(ctx, { key: `withdraw:${user.id}`, max: QUOTES_PER_MINUTE, perMs: MINUTE });
  const network = await requireNetwork(ctx, request.asset, request.chain);
  const fee = await quotePayoutFee(ctx, network, request.to);
  const isOwn = fee.payee?.purpose === USER && fee.payee.ownerId === user.id;
  return { network, fee, isOwn };
}

export async function quoteFor(
  ctx: Context,
  user: User,
  request: Request,
): Promise<WithdrawalQuote> {
  const { network, fee, isOwn } = await getWithdrawalTerms(ctx, user, request);
  const { id, decimals } = network.asset;
  const balance = await readBalance(ctx, userAccount(user.id, id));
  const left = greatest(0n, balance - (fee.asset.id === id ? fee.amount : 0n));
  const inside = isOwn ? 'own' : 'inside';
  return {
    route: fee.payee ? inside : 'chain',
    partyName: fee.payee?.name ?? null,
    fee: toDecimal(fee.amount, fee.asset.decimals),
    feeAsset: fee.asset.id,
    feeSymbol: fee.asset.symbol,
    min: toDecimal(greatest(fee.minimum, toLedgerUnits(network, 1n)), decimals),
    max: toDecimal(wholeUnits(network, left, 'down'), decimals),
  };
}

type WithdrawalRequest = Request & { amount: string; maxFee: string };

/** Checks `request` against the quoted `terms` and the user's limits, then starts the payout. */
export async function startWithdrawal(
  tx: Tx,
  user: User,
  { network, fee, isOwn }: Awaited<ReturnType<typeof getWithdrawalTerms>>,
  request: Pick<WithdrawalRequest, 'amount' | 'maxFee'> &
    Pick<PayoutOrder, 'purpose' | 'reference'>,
) {
  if (isOwn) throw custodyError('withdrawal_to_self');
  const { asset } = network;
  const amount = toLedgerUnits(network, parsePositiveAmount(request.amount, network.decimals));
  const maxFee = parseAmount(request.maxFee, fee.asset.decimals);
  const charged = { asset: fee.asset, amount: least(maxFee, fee.amount) };
  const details = { fee: toDecimal(fee.amount, fee.asset.decimals), symbol: fee.asset.symbol };
  if (maxFee < fee.floor) throw custodyError('withdrawal_fee_changed', details);
  const feeAccount = userAccount(user.id, fee.asset.id);
  if (fee.asset.id !== asset.id && charged.amount > (await readBalance(tx, feeAccount))) {
    throw custodyError('withdrawal_fee_short', details);
  }
  const from = userAccount(user.id, asset.id);
  if (amount > (await readBalance(tx, from))) throw ledgerError('insufficient_funds');
  if (!fee.payee) await requireWithinDailyLimit(tx, user, { asset, amount });
  return startPayout(tx, {
    purpose: request.purpose,
    reference: request.reference,
    user,
    from,
    network,
    to: fee.address,
    amount,
    fee: charged,
    quotedGas: fee.quotedGas,
  });
}

export async function withdraw(ctx: Context, user: User, claim: Claim, request: WithdrawalRequest) {
  // The node is asked outside the transaction, and its answer only read inside: a repeat of a
  // withdrawal that was accepted must get that answer, whatever the node says now.
  const terms = getWithdrawalTerms(ctx, user, request);
  await Promise.allSettled([terms]);
  return once(ctx, claim, async (tx) => {
    const withdrawal = { ...request, purpose: WITHDRAWAL_PURPOSE, reference: user.id };
    const { id } = await startWithdrawal(tx, user, await terms, withdrawal);
    return { transactionId: id };
  });
}

export async function requireOwnPayout(ctx: Context, userId: string, id: string): Promise<Payout> {
  const payout = await ctx.db
    .selectFrom('custodyPayouts')
    .selectAll()
    .where((where) => where.and({ id, userId }))
    .executeTakeFirst();
  if (payout?.source.kind !== 'user') throw requestError('not_found');
  return payout;
}

/** After a restore, a payout that looks unsigned may have been paid. */
export async function refuseRefundAfterRestore(tx: Tx, asset: string): Promise<void> {
  if (!(await isRestoreOpen(tx))) return;
  throw custodyError('withdrawals_paused', { symbol: (await denominationOf(tx, asset)).symbol });
}

export const cancelWithdrawal = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async (tx) => {
    await refuseRefundAfterRestore(tx, (await requireOwnPayout(tx, userId, id)).asset);
    if (await refund(tx, id, ['review', 'queued'], 'cancelled')) return;
    const { refundReason } = await requireOwnPayout(tx, userId, id);
    if (refundReason !== 'cancelled') throw custodyError('withdrawal_under_way');
  });
