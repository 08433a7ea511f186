import type { OrderRequest } from '@sycee/domain/api/exchange';
import { ledgerError } from '@sycee/domain/api/ledger';
import { priceError } from '@sycee/domain/api/prices';
import { exchangeError } from '@sycee/domain/exchange/errors';
import { acceptsPrice, isFarFromMarket } from '@sycee/domain/exchange/order';
import {
  calculateGuardPrice,
  calculateTotal,
  parseOrderAmount,
  parseOrderPrice,
  requireMinTotal,
} from '@sycee/domain/exchange/pair';
import { least } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import { addSeconds } from 'date-fns/addSeconds';
import { requireActiveAsset } from '../assets/listed-assets';
import { newId } from '../db/ids';
import type { Claim } from '../http/idempotency';
import { onceBatched } from '../http/once-batched';
import { limitRate } from '../http/rate-limit';
import { userAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import type { Context } from '../runtime/context';
import { executeOrders, type Submission } from './execute-orders';
import { exchangePolicy, getMarketPrice, type Pair, requirePair } from './pairs';
import { exchangeSettings } from './settings';
import type { Order } from './tables';

/** In multiples of the pair's `minTotal`, which is about how many orders it could reach. */
const LARGE_ORDER_FACTOR = 1000n;

function resolveLimitPrice(
  pair: Pair,
  request: OrderRequest,
  marketPrice: bigint | undefined,
  guardBps: number,
): bigint {
  if (request.kind === 'limit') {
    const price = parseOrderPrice(pair, request.price);
    if (marketPrice && isFarFromMarket(price, marketPrice) && !request.farPriceConfirmed) {
      throw exchangeError('price_far_from_market');
    }
    return price;
  }
  if (!marketPrice) throw priceError('price_unavailable', { symbol: pair.base.symbol });
  const guardPrice = calculateGuardPrice(pair, request.side, marketPrice, guardBps);
  if (request.price === undefined) return guardPrice;
  const reviewedPrice = parseOrderPrice(pair, request.price);
  return acceptsPrice(request.side, guardPrice, reviewedPrice) ? reviewedPrice : guardPrice;
}

/**
 * Refuses a large order that is clearly unfunded before it loads the book under the pair's lock.
 * A buy's cost depends on its fills, so only half of it is required here; the ledger decides.
 */
async function precheckFunds(ctx: Context, pair: Pair, order: Order, marketPrice: bigint) {
  if (calculateTotal(pair, order.amount, marketPrice) < pair.minTotal * LARGE_ORDER_FACTOR) return;
  const cost = calculateTotal(pair, order.amount, least(order.limitPrice, marketPrice));
  const [asset, required] =
    order.side === 'buy' ? [pair.quote, cost / 2n] : [pair.base, order.amount];
  if ((await readBalance(ctx, userAccount(order.userId, asset.id))) < required) {
    throw ledgerError('insufficient_funds', { account: 'user', asset: asset.id });
  }
}

/** Validates a request outside the transaction. */
export async function prepareSubmission(
  ctx: Context,
  userId: string,
  request: OrderRequest,
): Promise<Submission> {
  const pair = await requirePair(ctx, request.pairId);
  if (pair.paused) throw exchangeError('pair_paused');
  await requireActiveAsset(ctx, pair.base.id);
  await requireActiveAsset(ctx, pair.quote.id);

  const { makerFeeBps, takerFeeBps, priceGuardBps } = await exchangePolicy.read(ctx);
  const marketPrice = await getMarketPrice(ctx, pair);
  const amount = parseOrderAmount(pair, request.amount);
  const limitPrice = resolveLimitPrice(pair, request, marketPrice, priceGuardBps);
  requireMinTotal(pair, amount, limitPrice);
  const createdAt = ctx.clock.now();
  const order: Order = {
    id: newId(),
    pairId: pair.id,
    userId,
    side: request.side,
    kind: request.kind,
    status: 'open',
    cancelReason: null,
    limitPrice,
    amount,
    filled: 0n,
    filledTotal: 0n,
    fee: 0n,
    makerFeeBps,
    createdAt,
    expiresAt: addSeconds(createdAt, request.lifetimeSeconds),
  };
  await precheckFunds(ctx, pair, order, marketPrice ?? limitPrice);
  return { pair, order, takerFeeBps };
}

const commitOrder = onceBatched(executeOrders);

export const placeOrder = (ctx: Context, userId: string, claim: Claim, request: OrderRequest) =>
  commitOrder(ctx, claim, async () => {
    const max = exchangeSettings(ctx.env).EXCHANGE_ORDERS_PER_MINUTE;
    await limitRate(ctx, { key: `exchange-orders:${userId}`, max, perMs: MINUTE });
    return prepareSubmission(ctx, userId, request);
  });
