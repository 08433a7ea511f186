import type { PaymentOrder, PublicOrder } from '@sycee/domain/api/merchant-orders';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import type { Asset } from '@sycee/domain/money/asset';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { formatExact, formatFiat } from '../format/numbers';

export const formatCoins = (amount: string, symbol: string) => `${formatExact(amount)} ${symbol}`;

/** Undefined without a fiat value, or with one that rounds to zero. */
export const formatOrderFiat = ({ fiat, fiatAmount }: PublicOrder) =>
  fiat && fiatAmount && fiatAmount !== '0' ? formatFiat(fiatAmount, fiat) : undefined;

export const formatSettlementRate = ({ symbol, settlementSymbol }: PaymentOrder, rate: string) =>
  `1 ${symbol} = ${formatCoins(rate, settlementSymbol)}`;

/** The asset with `preferredId`, or else the first. */
export function selectAsset(assets: readonly Asset[], preferredId?: string): Asset {
  const asset = assets.find(({ id }) => id === preferredId) ?? assets[0];
  if (!asset) throw new Error('assets must not be empty');
  return asset;
}

/** The canonical decimal of a typed amount. Empty text and zero are incomplete, not errors. */
export function parseAmountInput(
  text: string,
  places: number,
): { amount?: string; error?: SyceeError } {
  const units = orRefusal(() => parsePositiveAmount(text, places));
  if (!(units instanceof SyceeError)) return { amount: toDecimal(units, places) };
  return ['amount_empty', 'amount_zero'].includes(units.code) ? {} : { error: units };
}
