import { currencyOf } from './currency';

/** `457.7` as a bank writes it: `457.70`. */
export function withMinorUnits(amount: string, currency: string): string {
  const { decimals } = currencyOf(currency);
  const [whole, fraction = ''] = amount.split('.');
  return decimals === 0 ? amount : `${whole}.${fraction.padEnd(decimals, '0')}`;
}
