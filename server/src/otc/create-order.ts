import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import * as api from '@sycee/domain/api/otc';
import { hasCode } from '@sycee/domain/errors';
import { otcError } from '@sycee/domain/otc/errors';
import {
  calculateFee,
  ITEM_FEE_ASSET,
  type OrderAmounts,
  priceOrder,
} from '@sycee/domain/otc/pricing';
import { requireActiveAsset } from '../assets/listed-assets';
import type { Caller } from '../auth/caller';
import { openOrderChat } from '../chat/pairs';
import { newId, newReference } from '../db/ids';
import { type Claim, once } from '../http/idempotency';
import { requireApprovedKyc, requireLegalName } from '../kyc/verified';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { unsealPayments } from './advert-records';
import { lockEscrow } from './escrow';
import { quoteItemFee, readFeeRate } from './fees';
import { selectActiveAdverts } from './offers';
import { notifyParties, sealPaymentDetails } from './order-records';
import type { AdvertRow } from './tables';
import { lockTrader } from './traders';

const MAX_UNPAID_ORDERS = 3;

type OrderRequest = ParsedInputOf<typeof api.createOrder>['body'];

/** Counts only orders that the user took, so other takers cannot exhaust an advertiser's limit. */
async function requireBelowUnpaidLimit(tx: Tx, takerId: string): Promise<void> {
  await lockTrader(tx, takerId);
  const unpaidOrders = await tx.db
    .selectFrom('otcOrders')
    .select('id')
    .where('closedAt', 'is', null)
    .where('status', '=', 'escrowed')
    .where('deadline', '>', tx.clock.now())
    .where(({ and, or }) =>
      or([
        and({ advertSide: 'sell', buyerId: takerId }),
        and({ advertSide: 'buy', sellerId: takerId }),
      ]),
    )
    .execute();
  if (unpaidOrders.length >= MAX_UNPAID_ORDERS) {
    throw otcError('otc_unpaid_order_limit', { max: MAX_UNPAID_ORDERS });
  }
}

/** The share lock blocks an edit or a pause until the order has committed. */
async function lockAdvert(tx: Tx, takerId: string, request: OrderRequest): Promise<AdvertRow> {
  const advert = await selectActiveAdverts(tx)
    .where('id', '=', request.advertId)
    .forShare()
    .executeTakeFirstOrThrow(() => otcError('otc_advert_unavailable'));
  if (advert.advertiserId === takerId) throw otcError('otc_own_advert');
  if (advert.version !== request.advertVersion) throw otcError('otc_advert_changed');
  await requireActiveAsset(tx, advert.market === api.NFT_MARKET ? ITEM_FEE_ASSET : advert.asset);
  return advert;
}

function resolvePaymentDetails(ctx: Context, advert: AdvertRow, request: OrderRequest): string {
  const payments = unsealPayments(ctx, advert);
  const payment = payments.find(({ method }) => method === request.paymentMethod);
  if (!payment) throw otcError('otc_method_not_offered');
  const details = advert.side === 'sell' ? payment.details : request.paymentDetails;
  if (!details) throw otcError('otc_payment_details_required');
  return details;
}

async function quoteFee(ctx: Context, advert: AdvertRow, amounts: OrderAmounts) {
  const { market, asset, fiat } = advert;
  const feeRate = await readFeeRate(ctx);
  if (market !== api.NFT_MARKET) {
    return { feeRate, feeAsset: asset, fee: calculateFee(advert, amounts.cryptoAmount, feeRate) };
  }
  const fee = await quoteItemFee(ctx, { fiat, fiatAmount: amounts.fiatAmount, feeRate });
  if (fee === undefined) throw otcError('otc_fee_unpriced', { fiat });
  return { feeRate, feeAsset: ITEM_FEE_ASSET, fee };
}

async function insertOrder(tx: Tx, takerId: string, advert: AdvertRow, request: OrderRequest) {
  const id = newId();
  const amounts = priceOrder(advert, request.amount, request.unit);
  const paymentDetails = resolvePaymentDetails(tx, advert, request);
  const buyerId = advert.side === 'sell' ? takerId : advert.advertiserId;
  const sellerId = advert.side === 'sell' ? advert.advertiserId : takerId;
  return tx.db
    .insertInto('otcOrders')
    .values({
      id,
      reference: newReference(),
      status: 'escrowed',
      advertId: advert.id,
      advertSide: advert.side,
      buyerId,
      sellerId,
      buyerLegalName: await requireLegalName(tx, buyerId),
      sellerLegalName: await requireLegalName(tx, sellerId),
      conversationId: await openOrderChat(tx, id, [buyerId, sellerId]),
      asset: advert.asset,
      symbol: advert.symbol,
      decimals: advert.decimals,
      precision: advert.precision,
      fiat: advert.fiat,
      price: advert.price,
      terms: advert.terms,
      ...amounts,
      ...(await quoteFee(tx, advert, amounts)),
      paymentMethod: request.paymentMethod,
      sealedPaymentDetails: sealPaymentDetails(tx, id, paymentDetails),
      createdAt: tx.clock.now(),
      deadline: fromNow(tx, api.PAYMENT_TIMEOUT_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const createOrder = (
  ctx: Context,
  taker: Caller['user'],
  claim: Claim,
  request: OrderRequest,
) =>
  once(ctx, claim, async (tx) => {
    requireApprovedKyc(taker);
    await requireBelowUnpaidLimit(tx, taker.id);
    const advert = await lockAdvert(tx, taker.id, request);
    const order = await insertOrder(tx, taker.id, advert, request);
    await lockEscrow(tx, order).catch((error) => {
      const isAdvertiserShort = advert.side === 'sell' && hasCode(error, 'insufficient_funds');
      throw isAdvertiserShort ? otcError('otc_advert_uncovered') : error;
    });
    await notifyParties(tx, order, taker.id);
    return { id: order.id };
  });
