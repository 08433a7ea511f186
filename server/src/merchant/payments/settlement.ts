import { type DealTerms, priceDeal } from '@sycee/domain/convert/deal';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { rescale } from '@sycee/domain/money/units';
import { createExchangeMoves, exceedsPositionCap, limitLeftOf } from '../../convert/admit';
import { convertPolicy } from '../../convert/policy';
import { selectRate } from '../../convert/select-rate';
import {
  addToTally,
  lockTallies,
  positionKey,
  storeTallies,
  type Tallies,
  turnoverKey,
} from '../../convert/tallies';
import { newId } from '../../db/ids';
import { writeTogether } from '../../db/transact';
import { type Account, feeAccount, reserveAccount, userAccount } from '../../ledger/accounts';
import { accountsOf, openBook, type Posting } from '../../ledger/book';
import { soundUsdPrice, usdValue } from '../../prices/sound-prices';
import type { Context, Tx } from '../../runtime/context';
import { type AssetLookup, loadAssetLookup } from '../asset-lookup';
import { getLockedOrder, type LockedOrders, type Order } from '../orders/queries';
import type { PaymentRow } from '../tables';

export const SETTLEMENT_KIND = 'merchant.settlement';

type Settlement = Pick<PaymentRow, 'settlementRate' | 'settlementAmount' | 'settlementFee'>;

interface SettlementPlan {
  paymentId: string;
  order: Order;
  settlement: Settlement;
  usdCents: bigint;
  posting: Posting;
}

const needsConversion = (order: Order) => order.asset !== order.settlementAsset;

/** Conversion's rate for selling `baseId` for `quoteId`; undefined without sound prices. */
export async function findSellRate(ctx: Context, baseId: string, quoteId: string) {
  const base = await soundUsdPrice(ctx, baseId);
  const quote = await soundUsdPrice(ctx, quoteId);
  const rate = base && quote && selectRate('sell', base, quote);
  return rate === 0n ? undefined : rate;
}

/** Undefined if no conversion is needed, the owner is frozen, or an asset is paused or unpriced. */
export async function findSettlementTerms(
  ctx: Context,
  getAsset: AssetLookup,
  order: Order,
): Promise<DealTerms | undefined> {
  const [asset, target] = [getAsset(order.asset), getAsset(order.settlementAsset)];
  if (!needsConversion(order) || order.isOwnerFrozen || asset.paused || target.paused)
    return undefined;
  const rate = await findSellRate(ctx, asset.id, target.id);
  if (rate === undefined) return undefined;
  const feeBasisPoints = BigInt((await convertPolicy.read(ctx)).feeBasisPoints);
  return { side: 'sell', asset, currency: { decimals: target.precision }, rate, feeBasisPoints };
}

/** Conversions lock their tallies before any ledger account; call this in the same order. */
export async function lockSettlementTallies(tx: Tx, orders: LockedOrders): Promise<Tallies> {
  const keys = [...orders.values()]
    .filter(needsConversion)
    .flatMap((order) => [
      turnoverKey(order.ownerId),
      positionKey(order.asset),
      positionKey(order.settlementAsset),
    ]);
  return keys.length > 0 ? lockTallies(tx, keys) : new Map();
}

/** Every ledger account that settling a payment of `orders` can change. */
export const listSettlementAccounts = (orders: LockedOrders): Account[] =>
  [...orders.values()]
    .filter(needsConversion)
    .flatMap(({ ownerId, asset, settlementAsset }) => [
      feeAccount(settlementAsset),
      reserveAccount(asset),
      reserveAccount(settlementAsset),
      userAccount(ownerId, asset),
      userAccount(ownerId, settlementAsset),
    ]);

async function planSettlement(
  tx: Tx,
  getAsset: AssetLookup,
  order: Order,
  payment: PaymentRow,
): Promise<SettlementPlan | undefined> {
  const terms = await findSettlementTerms(tx, getAsset, order);
  if (!terms) return undefined;
  const pay = { asset: getAsset(order.asset), amount: payment.applied };
  const deal = priceDeal(terms, 'asset', pay.amount);
  const usdCents = await usdValue(tx, pay);
  if (deal.fiat === 0n || usdCents === undefined) return undefined;

  const target = getAsset(order.settlementAsset);
  const toTargetMoney = (amount: bigint) => ({
    asset: target,
    amount: rescale(amount, target.precision, target.decimals, 'down'),
  });
  const [receive, fee] = [toTargetMoney(deal.fiat), toTargetMoney(deal.fee)];
  return {
    paymentId: payment.id,
    order,
    usdCents,
    settlement: {
      settlementRate: terms.rate,
      settlementAmount: receive.amount,
      settlementFee: fee.amount,
    },
    posting: {
      kind: SETTLEMENT_KIND,
      reference: payment.id,
      moves: createExchangeMoves(order.ownerId, pay, receive, fee),
      activity: [
        {
          ...pay,
          id: newId(),
          userId: order.ownerId,
          type: 'merchant',
          direction: 'out',
          counter: receive,
          fee,
          reference: order.id,
        },
      ],
    },
  };
}

/**
 * Converts the applied part of credited payments through the house's reserves, and returns the
 * results by payment id. A payment keeps its coin if it exceeds the reserve, a position cap or
 * the owner's daily conversion limit.
 */
export async function settlePayments(tx: Tx, orders: LockedOrders, payments: PaymentRow[]) {
  const getAsset = await loadAssetLookup(tx);
  const plans: SettlementPlan[] = [];
  for (const payment of payments) {
    const order = getLockedOrder(orders, payment.orderId);
    const plan = await planSettlement(tx, getAsset, order, payment);
    if (plan) plans.push(plan);
  }
  const settlements = new Map<string, Settlement>();
  if (plans.length === 0) return settlements;

  const policy = await convertPolicy.read(tx);
  const tallies = await lockSettlementTallies(tx, orders);
  const accounts = plans.flatMap(({ posting }) => accountsOf(posting));
  const book = await openBook(tx, accounts);
  for (const { paymentId, order, settlement, usdCents, posting } of plans) {
    const legs = [
      { side: 'sell', asset: order.asset, usdCents, positionChange: usdCents },
      { side: 'buy', asset: order.settlementAsset, usdCents, positionChange: -usdCents },
    ] as const;
    const owner = { id: order.ownerId, kycStatus: order.ownerKycStatus };
    if (usdCents > limitLeftOf(owner, policy, tallies)) continue;
    if (legs.some((leg) => exceedsPositionCap(leg, { policy, tallies }))) continue;
    if (orRefusal(() => book.post(posting)) instanceof SyceeError) continue;
    addToTally(tallies, turnoverKey(order.ownerId), usdCents);
    for (const leg of legs) addToTally(tallies, positionKey(leg.asset), leg.positionChange);
    settlements.set(paymentId, settlement);
  }
  await writeTogether(tx, [...book.writes(), storeTallies(tallies)]);
  return settlements;
}
