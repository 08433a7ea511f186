import { custodyError } from '@sycee/domain/api/custody';
import type { ReviewReason, WithdrawalLimits } from '@sycee/domain/api/custody-console';
import { itemOf } from '@sycee/domain/money/item-asset';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { greatest, toDecimal } from '@sycee/domain/money/units';
import { DAY } from '@sycee/domain/time';
import { sql } from 'kysely';
import { z } from 'zod';
import { screenAddress } from '../aml/screen';
import type { Caller } from '../auth/caller';
import { screenUser } from '../kyc/verified';
import type { Money } from '../ledger/activity';
import { definePolicy } from '../operator/policy';
import { USD_DECIMALS, usdValue } from '../prices/sound-prices';
import { type Context, fromNow, type Tx } from '../runtime/context';

export const WITHDRAWAL_PURPOSE = 'withdrawal';
const REPEAT_WINDOW_MS = 30 * DAY;

interface NewPayout extends Money {
  purpose: string;
  chain: string;
  to: string;
}

export const withdrawalPolicy = definePolicy(
  'withdrawals',
  z.object({
    reviewAbove: z.string().default('10000'),
    unverifiedLimit: z.string().default('25000'),
    verifiedLimit: z.string().default('1000000'),
  }),
);

const cents = (text: string) => parseAmount(text, USD_DECIMALS);
const dollars = (amount: bigint) => toDecimal(amount, USD_DECIMALS);

export const changeWithdrawalLimits = (ctx: Context, operatorId: string, typed: WithdrawalLimits) =>
  withdrawalPolicy.write(ctx, operatorId, {
    reviewAbove: dollars(cents(typed.reviewAbove)),
    unverifiedLimit: dollars(cents(typed.unverifiedLimit)),
    verifiedLimit: dollars(cents(typed.verifiedLimit)),
  });

/** In US cents. One user's payouts take turns from here on, so none slips past a limit. */
async function sentInLastDay(tx: Tx, userId: string): Promise<bigint> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`payouts.${userId}`}, 0))`.execute(
    tx.db,
  );
  const { total } = await tx.db
    .selectFrom('custodyPayouts')
    .select(sql<bigint>`coalesce(sum(usd_value), 0)`.as('total'))
    .where('userId', '=', userId)
    .where('createdAt', '>', fromNow(tx, -DAY))
    .where('status', '<>', 'refunded')
    .executeTakeFirstOrThrow();
  return total;
}

export async function requireWithinDailyLimit(tx: Tx, user: Caller['user'], money: Money) {
  const policy = await withdrawalPolicy.read(tx);
  const limit = user.kycStatus === 'approved' ? policy.verifiedLimit : policy.unverifiedLimit;
  const left = greatest(0n, cents(limit) - (await sentInLastDay(tx, user.id)));
  if (((await usdValue(tx, money)) ?? 0n) > left) {
    throw custodyError('withdrawal_limit', { limit, left: dollars(left) });
  }
}

/** A mined revert is refunded with its fee, so unreviewed repeats would drain the gas reserve. */
async function hasRecentRevert(tx: Tx, userId: string, to: string): Promise<boolean> {
  const revertedPayout = await tx.db
    .selectFrom('custodyPayouts as payout')
    .innerJoin('custodySends', 'payoutId', 'payout.id')
    .select('payout.id')
    .where('refundReason', '=', 'reverted')
    .where('createdAt', '>', fromNow(tx, -DAY))
    .where((where) => where.or({ userId, 'payout.recipient': to }))
    .executeTakeFirst();
  return revertedPayout !== undefined;
}

/**
 * Whether a recent unknown spend, open or closed, may have been this payout. A debt such as a
 * merchant's refund can be sent again to another address, so its amount is enough for a match.
 */
async function mayRepeatUnknownSpend(tx: Tx, payout: NewPayout): Promise<boolean> {
  const { purpose, chain, asset, amount, to: address } = payout;
  const spend = await tx.db
    .selectFrom('custodyIncidents')
    .select('id')
    .where('kind', '=', sql.lit('unknown_spend'))
    .where('createdAt', '>', fromNow(tx, -REPEAT_WINDOW_MS))
    .where('amount', '>', 0n)
    .where((row) => row.and({ chain, asset: asset.id }))
    .where((row) => row.or(purpose === WITHDRAWAL_PURPOSE ? { address } : { address, amount }))
    .limit(1)
    .executeTakeFirst();
  return spend !== undefined;
}

export const screenPayout = async (ctx: Context, userId: string, recipient: string) => [
  ...(await screenAddress(ctx, recipient)),
  ...(await screenUser(ctx, userId)),
];

/** Whether a payout waits for an operator. Several small ones count as one large one. */
export async function assess(tx: Tx, userId: string, payout: NewPayout) {
  const { asset, to } = payout;
  const hits = await screenPayout(tx, userId, to);
  const value = (await usdValue(tx, payout)) ?? null;
  const sent = await sentInLastDay(tx, userId);
  const { reviewAbove } = await withdrawalPolicy.read(tx);
  const causes: [ReviewReason, boolean][] = [
    ['screening', hits.length > 0],
    ['repeat', await mayRepeatUnknownSpend(tx, payout)],
    ['large', sent + (value ?? 0n) > cents(reviewAbove)],
    ['failing', await hasRecentRevert(tx, userId, to)],
    ['unpriced', value === null && !itemOf(asset.id)],
  ];
  const reviewReason = causes.find(([, applies]) => applies)?.[0] ?? null;
  return { hits: JSON.stringify(hits), usdValue: value, reviewReason };
}
