import type { StorefrontPayment } from '@sycee/domain/api/merchant-checkout';
import { merchantError } from '@sycee/domain/api/merchant-errors';
import {
  type OrderRequest,
  type PaymentOrder,
  paymentUpdated,
} from '@sycee/domain/api/merchant-orders';
import { priceError } from '@sycee/domain/api/prices';
import { priceDeal } from '@sycee/domain/convert/deal';
import { ORDER_LIFETIME_MS } from '@sycee/domain/merchant/order';
import type { Asset } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { rescale } from '@sycee/domain/money/units';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { requireActiveAsset } from '../../assets/listed-assets';
import { newId, newReference } from '../../db/ids';
import { transact } from '../../db/transact';
import { type Claim, once } from '../../http/idempotency';
import { limitRate } from '../../http/rate-limit';
import { push } from '../../realtime/push';
import { type Context, fromNow, type Tx } from '../../runtime/context';
import { loadAssetLookup } from '../asset-lookup';
import { findSellRate } from '../payments/settlement';
import { merchantSettings } from '../settings';
import { requireActiveStore } from '../stores';
import type { OrderRow, StoreRow } from '../tables';
import { allocateOrderAddress, selectNetwork } from './networks';
import { requireOrder } from './queries';
import { toOrderView } from './views';

type OrderPrice = Pick<OrderRow, 'amount' | 'fiat' | 'fiatAmount'>;

/** An order has at most `precision` decimal places, which every chain of the asset can carry. */
const parseOrderAmount = (text: string, { precision, decimals }: Asset) =>
  rescale(parsePositiveAmount(text, precision), precision, decimals, 'down');

async function findFiatTerms(ctx: Context, asset: Asset, fiat: string) {
  const rate = await findSellRate(ctx, asset.id, fiat);
  if (rate === undefined) return undefined;
  return { side: 'sell', asset, currency: currencyOf(fiat), rate, feeBasisPoints: 0n } as const;
}

/** Completes whichever of `amount` and `fiatAmount` the request omits, at the current rate. */
async function priceOrder(ctx: Context, asset: Asset, request: OrderRequest): Promise<OrderPrice> {
  const { fiat } = request;
  const terms = fiat === undefined ? undefined : await findFiatTerms(ctx, asset, fiat);
  if (fiat === undefined || request.fiatAmount === undefined) {
    const amount = parseOrderAmount(request.amount ?? '', asset);
    if (!terms) return { amount, fiat: null, fiatAmount: null };
    return { amount, fiat: terms.currency.id, fiatAmount: priceDeal(terms, 'asset', amount).fiat };
  }
  const fiatAmount = parsePositiveAmount(request.fiatAmount, currencyOf(fiat).decimals);
  if (request.amount !== undefined) {
    return { amount: parseOrderAmount(request.amount, asset), fiat, fiatAmount };
  }
  if (!terms) throw priceError('price_unavailable', { symbol: `${asset.symbol}/${fiat}` });
  return { amount: priceDeal(terms, 'fiat', fiatAmount).asset, fiat, fiatAmount };
}

type NewOrder = OrderRequest & Pick<OrderRow, 'fromStorefront'>;

/** Validates and prices an order. The row has no deposit address and is not stored yet. */
export async function buildOrder(
  ctx: Context,
  store: StoreRow,
  request: NewOrder,
): Promise<OrderRow> {
  const asset = await requireActiveAsset(ctx, request.asset ?? store.settlementAsset);
  if (!store.acceptedAssets.includes(asset.id)) {
    throw merchantError('store_asset_not_accepted', { symbol: asset.symbol });
  }
  return {
    ...(await priceOrder(ctx, asset, request)),
    id: newId(),
    storeId: store.id,
    reference: newReference(),
    externalId: request.externalId ?? null,
    description: request.description || null,
    fromStorefront: request.fromStorefront,
    status: 'awaiting',
    asset: asset.id,
    received: 0n,
    pending: 0n,
    settlementAsset: store.settlementAsset,
    chain: null,
    depositAddress: null,
    expiresAt: fromNow(ctx, ORDER_LIFETIME_MS),
    paidAt: null,
    createdAt: ctx.clock.now(),
  };
}

async function insertOrder(tx: Tx, store: StoreRow, request: NewOrder): Promise<PaymentOrder> {
  const row = await buildOrder(tx, store, request);
  const network = await selectNetwork(tx, row, request.chain);
  if (network) {
    row.chain = network.chain.key;
    row.depositAddress = await allocateOrderAddress(tx, row.id, network);
  }
  await tx.db.insertInto('merchantOrders').values(row).execute();
  push(tx, [store.ownerId], paymentUpdated, {});
  return toOrderView(tx, await loadAssetLookup(tx), await requireOrder(tx, row.id));
}

export async function createOrder(
  ctx: Context,
  store: StoreRow,
  claim: Claim,
  request: OrderRequest,
) {
  const max = merchantSettings(ctx.env).MERCHANT_ORDERS_PER_MINUTE;
  await limitRate(ctx, { key: `merchant-orders:${store.id}`, max, perMs: MINUTE });
  return once(ctx, claim, (tx) => insertOrder(tx, store, { ...request, fromStorefront: false }));
}

export async function createStorefrontOrder(
  ctx: Context,
  storeId: string,
  clientIp: string,
  request: StorefrontPayment,
) {
  const max = merchantSettings(ctx.env).STOREFRONT_ORDERS_PER_CLIENT_HOURLY;
  await limitRate(ctx, { key: `storefront-orders:${clientIp}`, max, perMs: HOUR });
  const store = await requireActiveStore(ctx, storeId);
  return transact(ctx, (tx) => insertOrder(tx, store, { ...request, fromStorefront: true }));
}
