import type { DexOrder } from '@sycee/domain/api/dex';
import { toDecimal } from '@sycee/domain/money/units';
import type { Token } from '@sycee/domain/tokens/token';
import { formatAmount } from '../format/numbers';

const PRICE_SIGNIFICANT_DIGITS = 6;
const MAX_PRICE_DECIMALS = 18;

export const formatUnits = (
  units: bigint,
  { decimals, symbol }: Pick<Token, 'decimals' | 'symbol'>,
) => `${formatAmount(toDecimal(units, decimals))} ${symbol}`;

export const formatBasisPoints = (basisPoints: number) => `${basisPoints / 100}%`;

/** `quoteAmount / baseAmount` as a rounded decimal string, for display and comparison only. */
export function computeUnitPrice(quoteAmount: string, baseAmount: string): string {
  const price = Number(quoteAmount) / Number(baseAmount);
  if (!Number.isFinite(price) || price <= 0) return '0';
  const decimals = PRICE_SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(price));
  if (decimals <= 0) return BigInt(Math.round(price)).toString();
  return price.toFixed(Math.min(decimals, MAX_PRICE_DECIMALS)).replace(/\.?0+$/, '');
}

/** An order's base and quote sides. A swap's base is the token paid. */
export function getOrderLegs(order: DexOrder) {
  const paid = { token: order.from, amount: order.pay };
  const received = { token: order.to, amount: order.received ?? order.expected };
  const [base, quote] = order.side === 'buy' ? [received, paid] : [paid, received];
  return { base, quote, price: computeUnitPrice(quote.amount, base.amount) };
}

export function getDisplayStatus({ status, kind, cancelling, unfunded }: DexOrder) {
  if (status !== 'open') return status;
  if (kind === 'market') return 'pending';
  if (cancelling) return 'cancelling';
  return unfunded ? 'unfunded' : 'open';
}
