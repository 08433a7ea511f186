import { formatAmount } from '../format/numbers';

const SIX_SIGNIFICANT_DIGITS = /^0\.0*\d{1,6}/;

/** Like `formatAmount`, whose eight decimal places would show 0.000000012 as 0.00000001. */
export function formatUnitPrice(price: string): string {
  const [priceBelowOne] = SIX_SIGNIFICANT_DIGITS.exec(price) ?? [];
  return priceBelowOne?.replace(/\.?0+$/, '') ?? formatAmount(price);
}
