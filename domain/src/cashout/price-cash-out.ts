import { type CashOutTerms, cashOutError } from '../api/cashout';
import { currencyOf } from '../money/currency';
import { parseAmount, parsePositiveAmount } from '../money/parse-amount';

/** Splits a typed amount into the fee and what reaches the bank, in minor units. */
export function priceCashOut(text: string, terms: CashOutTerms) {
  const { currency, minimum } = terms;
  const { decimals } = currencyOf(currency);
  const amount = parsePositiveAmount(text, decimals);
  if (amount < parseAmount(minimum, decimals)) {
    throw cashOutError('cashout_below_minimum', { minimum, currency });
  }
  const fee = parseAmount(terms.fee, decimals);
  return { amount, fee, payout: amount - fee };
}
