import { convertError } from '@sycee/domain/api/convert';
import { ledgerError } from '@sycee/domain/api/ledger';
import { cashValue, legsOf } from '@sycee/domain/convert/deal';
import type { ConvertPolicy } from '@sycee/domain/convert/policy';
import type { SyceeError } from '@sycee/domain/errors';
import type { Denomination } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { greatest, toDecimal } from '@sycee/domain/money/units';
import type { Caller } from '../auth/caller';
import { type Account, feeAccount, reserveAccount, userAccount } from '../ledger/accounts';
import type { Money } from '../ledger/activity';
import type { Move, Posting } from '../ledger/book';
import type { DealRecord } from './tables';
import { positionKey, type Tallies, turnoverKey } from './tallies';

export type Customer = Pick<Caller['user'], 'id' | 'kycStatus'>;

/** A deal, worked out into what it would do to the ledger. */
export interface Plan {
  user: Customer;
  deal: DealRecord;
  asset: Denomination;
  pay: Money;
  receive: Money;
  posting: Posting;
}

/** Each side goes through the house's reserve, so every move is in one asset. */
export function createExchangeMoves(
  userId: string,
  pay: Money,
  receive: Money,
  fee: Money,
): Move[] {
  const [paid, received] = [pay.asset.id, receive.asset.id];
  return [
    { from: userAccount(userId, paid), to: reserveAccount(paid), amount: pay.amount },
    { from: reserveAccount(received), to: userAccount(userId, received), amount: receive.amount },
    { from: reserveAccount(fee.asset.id), to: feeAccount(fee.asset.id), amount: fee.amount },
  ];
}

export function planOf(user: Customer, asset: Denomination, deal: DealRecord): Plan {
  const currency = currencyOf(deal.fiat);
  const money = {
    asset: { asset, amount: deal.assetAmount },
    fiat: { asset: currency, amount: deal.fiatAmount },
  };
  const legs = legsOf(deal.side);
  const [pay, receive] = [money[legs.pay], money[legs.receive]];
  const posting: Posting = {
    kind: `convert.${deal.side}`,
    reference: deal.id,
    moves: createExchangeMoves(user.id, pay, receive, { asset: currency, amount: deal.fee }),
    activity: [
      {
        id: deal.id,
        userId: user.id,
        type: 'convert',
        direction: 'out',
        ...pay,
        counter: receive,
        fee: { asset: currency, amount: deal.fee },
      },
    ],
  };
  return { user, deal, asset, pay, receive, posting };
}

export const tallyChanges = ({ user, deal }: Plan): [key: string, change: bigint][] => [
  [turnoverKey(user.id), deal.usdCents],
  [positionKey(deal.asset), deal.side === 'sell' ? deal.usdCents : -deal.usdCents],
];

export const tallyKeys = (plan: Plan) => tallyChanges(plan).map(([key]) => key);

/** In US cents. */
export const limitLeftOf = (user: Customer, policy: ConvertPolicy, tallies: Tallies) =>
  greatest(
    0n,
    BigInt(policy.dailyLimit[user.kycStatus]) - (tallies.get(turnoverKey(user.id)) ?? 0n),
  );

/** US cents in the deal's currency, at the deal's own rate. */
const inDealCash = (deal: DealRecord, usdCents: bigint) =>
  toDecimal((usdCents * valueOfDeal(deal)) / deal.usdCents, currencyOf(deal.fiat).decimals);

export const valueOfDeal = ({ side, fiatAmount, fee }: DealRecord) =>
  cashValue(side, { fiat: fiatAmount, fee });

export interface Standing {
  policy: ConvertPolicy;
  tallies: Tallies;
  balanceOf(account: Account): bigint;
}

/** Whether the deal would take the house's net position in its asset past the daily cap. */
export function exceedsPositionCap(
  { side, asset, usdCents }: Pick<DealRecord, 'side' | 'asset' | 'usdCents'>,
  { policy, tallies }: Pick<Standing, 'policy' | 'tallies'>,
): boolean {
  const position = tallies.get(positionKey(asset)) ?? 0n;
  return (side === 'sell' ? position : -position) + usdCents > policy.positionCap;
}

/** The one judge of a conversion: a quote asks it unlocked, and the conversion under its locks. */
export function obstacleTo(plan: Plan, standing: Standing): SyceeError | undefined {
  const { user, deal, asset, pay, receive } = plan;
  const { policy, tallies, balanceOf } = standing;
  const sells = deal.side === 'sell';
  if (balanceOf(userAccount(user.id, pay.asset.id)) < pay.amount) {
    return ledgerError('insufficient_funds', { account: 'user', asset: pay.asset.id });
  }
  const limitLeft = limitLeftOf(user, policy, tallies);
  if (deal.usdCents > limitLeft) {
    const left = inDealCash(deal, limitLeft);
    return convertError('convert_limit_reached', { left, fiat: deal.fiat });
  }
  if (exceedsPositionCap(deal, standing)) {
    return convertError('convert_position_capped', { symbol: asset.symbol });
  }
  if (balanceOf(reserveAccount(receive.asset.id)) < receive.amount + (sells ? deal.fee : 0n)) {
    return convertError('convert_reserves_short', { symbol: receive.asset.symbol });
  }
  return undefined;
}
