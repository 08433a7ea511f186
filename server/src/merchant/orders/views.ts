import type { OrderPayment, PaymentOrder } from '@sycee/domain/api/merchant-orders';
import { formatWebLink } from '@sycee/domain/merchant/links';
import { getAmountDue } from '@sycee/domain/merchant/order';
import type { Asset } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import type { Context } from '../../runtime/context';
import { serverSettings } from '../../runtime/server-settings';
import type { AssetLookup } from '../asset-lookup';
import type { PaymentRow } from '../tables';
import type { Order } from './queries';

/** Lists each field, since the result is also a webhook payload that no reply schema strips. */
export function toOrderView(ctx: Context, getAsset: AssetLookup, order: Order): PaymentOrder {
  const { id, fiat, fiatAmount } = order;
  const { symbol, decimals } = getAsset(order.asset);
  return {
    id,
    reference: order.reference,
    externalId: order.externalId,
    storeName: order.storeName,
    description: order.description,
    status: order.status,
    asset: order.asset,
    symbol,
    amount: toDecimal(order.amount, decimals),
    received: toDecimal(order.received, decimals),
    pending: toDecimal(order.pending, decimals),
    due: toDecimal(getAmountDue(order), decimals),
    fiat,
    fiatAmount:
      fiat && fiatAmount !== null ? toDecimal(fiatAmount, currencyOf(fiat).decimals) : null,
    settlementAsset: order.settlementAsset,
    settlementSymbol: getAsset(order.settlementAsset).symbol,
    chain: order.chain,
    depositAddress: order.depositAddress,
    paymentUrl: formatWebLink(serverSettings(ctx.env).PUBLIC_URL, { kind: 'pay', id }),
    refundDue: order.refundDue,
    expiresAt: order.expiresAt.toISOString(),
    paidAt: order.paidAt?.toISOString() ?? null,
    createdAt: order.createdAt.toISOString(),
  };
}

function toSettlementView(payment: PaymentRow, { decimals }: Asset): OrderPayment['settlement'] {
  const { settlementRate: rate, settlementAmount: amount, settlementFee: fee } = payment;
  if (rate === null || amount === null || fee === null) return null;
  return {
    rate: toDecimal(rate, RATE_DECIMALS),
    amount: toDecimal(amount, decimals),
    fee: toDecimal(fee, decimals),
  };
}

function toRefundView(payment: PaymentRow, { decimals }: Asset): OrderPayment['refund'] {
  if (!payment.flag || !payment.refundStatus) return null;
  return {
    reason: payment.flag,
    amount: toDecimal(payment.amount - payment.applied, decimals),
    status: payment.refundStatus,
    transactionId: payment.refundTransactionId,
  };
}

export function toPaymentView(
  getAsset: AssetLookup,
  order: Order,
  payment: PaymentRow & { payerName: string | null },
): OrderPayment {
  const asset = getAsset(payment.asset);
  return {
    ...payment,
    symbol: asset.symbol,
    amount: toDecimal(payment.amount, asset.decimals),
    settlement: toSettlementView(payment, getAsset(order.settlementAsset)),
    refund: toRefundView(payment, asset),
    seenAt: payment.seenAt.toISOString(),
  };
}
