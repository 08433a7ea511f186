import { orRefusal } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS } from '@sycee/domain/money/units';
import { formatAmount, formatExact } from '@/core/format/numbers';
import { formatUnitPrice } from '@/core/prices/format-unit-price';
import type { TradeAsset } from './venue';

const MAX_FLOAT_WITH_CENTS = 1e13;

/** The scale at which amounts from the ledger and from any chain are compared. */
export const COMMON_DECIMALS = RATE_DECIMALS;

/** `text` at `COMMON_DECIMALS`. Undefined if it is missing or not a valid amount. */
export function parseCommonUnits(text: string | null | undefined): bigint | undefined {
  const units = orRefusal(() => parseAmount(text ?? '', COMMON_DECIMALS));
  return typeof units === 'bigint' ? units : undefined;
}

export const formatAssetAmount = (amount: string, { symbol }: TradeAsset) =>
  `${formatAmount(amount)} ${symbol}`;

export const formatExactAmount = (amount: string, { symbol }: TradeAsset) =>
  `${formatExact(amount)} ${symbol}`;

/** Pads `value` to the decimal places of `step`, so that a column of figures aligns. */
export function formatToStep(value: string, step: string): string {
  const [whole, fraction = ''] = value.split('.');
  const [, stepFraction = ''] = step.split('.');
  return formatExact(`${whole}.${fraction.padEnd(stepFraction.length, '0')}`);
}

/** A price or total for comparison: two decimal places from 10 up, and six digits below. */
export function formatQuoteFigure(value: string, { symbol }: TradeAsset): string {
  const figure = Number(value);
  const isRounded = figure >= 10 && figure < MAX_FLOAT_WITH_CENTS;
  const text = isRounded ? formatExact(figure.toFixed(2)) : formatUnitPrice(value);
  return `${text} ${symbol}`;
}
