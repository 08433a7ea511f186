import { priceError } from '@sycee/domain/api/prices';
import { type Currency, currencies, currencyCode, currencyOf } from '@sycee/domain/money/currency';
import { z } from 'zod';
import { definePolicy } from '../operator/policy';
import type { Context } from '../runtime/context';
import { shownPrices } from './shown-prices';

export const currencyPolicy = definePolicy(
  'currencies',
  z.object({ enabled: z.array(currencyCode).default(['USD', 'EUR']) }),
);

/** The currencies that the operator has turned on for cash. */
export const enabledCurrencies = async (ctx: Context): Promise<Currency[]> =>
  (await currencyPolicy.read(ctx)).enabled.map(currencyOf);

export async function requireEnabledCurrency(ctx: Context, code: string): Promise<Currency> {
  const { enabled } = await currencyPolicy.read(ctx);
  if (!enabled.includes(code)) throw priceError('currency_off', { code });
  return currencyOf(code);
}

/** Named here because Hermes has no `Intl.DisplayNames`. */
export async function readCurrencies(ctx: Context) {
  const { enabled } = await currencyPolicy.read(ctx);
  const { latest } = await shownPrices.get(ctx);
  const english = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });
  const chinese = new Intl.DisplayNames('zh', { type: 'currency', fallback: 'none' });
  return currencies
    .filter(({ id }) => enabled.includes(id) || latest.has(id))
    .map(({ id: code, name, decimals }) => ({
      code,
      name: english.of(code) ?? name,
      nameZh: chinese.of(code) ?? name,
      decimals,
      enabled: enabled.includes(code),
    }));
}

export const switchCurrency = (ctx: Context, operatorId: string, code: string, on: boolean) =>
  currencyPolicy.update(ctx, operatorId, ({ enabled }) => {
    const others = enabled.filter((other) => other !== code);
    return { enabled: on ? [...others, code] : others };
  });
