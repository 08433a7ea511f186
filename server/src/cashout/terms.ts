import { type CashOutTerms, cashOutError, cashOutTermsSchema } from '@sycee/domain/api/cashout';
import { currencyOf } from '@sycee/domain/money/currency';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { z } from 'zod';
import { definePolicy } from '../operator/policy';
import { enabledCurrencies } from '../prices/currencies';
import type { Context } from '../runtime/context';

const DEFAULT_TERMS = { minimum: '10', fee: '0', businessDays: 2 };

/** By currency code. */
const policy = definePolicy(
  'cash-out',
  z.object({}).catchall(cashOutTermsSchema.omit({ currency: true })),
);

export const termsFor = async (ctx: Context, currency: string): Promise<CashOutTerms> => ({
  currency,
  ...((await policy.read(ctx))[currency] ?? DEFAULT_TERMS),
});

export async function listTerms(ctx: Context): Promise<CashOutTerms[]> {
  const enabled = (await enabledCurrencies(ctx)).map(({ id }) => id);
  const codes = new Set([...enabled, ...Object.keys(await policy.read(ctx))]);
  return Promise.all([...codes].map((currency) => termsFor(ctx, currency)));
}

export async function setTerms(ctx: Context, operatorId: string, typed: CashOutTerms) {
  const { id: currency, decimals } = currencyOf(typed.currency);
  const minimum = parseAmount(typed.minimum, decimals);
  const fee = parseAmount(typed.fee, decimals);
  if (minimum <= fee) throw cashOutError('cashout_fee_over_minimum');
  const terms = {
    minimum: toDecimal(minimum, decimals),
    fee: toDecimal(fee, decimals),
    businessDays: typed.businessDays,
  };
  await policy.update(ctx, operatorId, (current) => ({ ...current, [currency]: terms }));
  return { currency, ...terms };
}
