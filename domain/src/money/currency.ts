import iso4217 from 'currency-codes';
import { z } from 'zod';
import { defineErrors } from '../errors';
import type { Denomination } from './asset';

export interface Currency extends Denomination {
  name: string;
}

const currencyError = defineErrors({
  currency_unknown: { en: '{{code}} is not a currency.', zh: '{{code}} 不是有效的货币。' },
});

export const currencies: readonly Currency[] = iso4217.data.map(({ code, currency, digits }) => ({
  id: code,
  symbol: code,
  name: currency,
  decimals: digits,
}));
const byCode = new Map(currencies.map((currency) => [currency.id, currency]));

export const isCurrency = (id: string) => byCode.has(id);

export function currencyOf(code: string): Currency {
  const currency = byCode.get(code);
  if (!currency) throw currencyError('currency_unknown', { code });
  return currency;
}

export const currencyCode = z
  .string()
  .max(10)
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Expected an ISO 4217 currency code');
