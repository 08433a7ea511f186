import { invertRate } from '@sycee/domain/convert/rates';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS } from '@sycee/domain/money/units';
import { DAY } from '@sycee/domain/time';
import type { RateSource } from '../../server/src/prices/rate-source';
import { fromNow } from '../../server/src/runtime/context';
import { sampleCoins, sampleCurrencies } from './rate-table';

export interface FixedRates extends RateSource {
  /**
   * One dollar price for each source, or none to take the price away. The server sees it after
   * `world.runLoop('prices')`.
   */
  set(id: string, ...usd: string[]): void;
}

const toRate = (text: string) => parseAmount(text, RATE_DECIMALS);

export function fixedRates(): FixedRates {
  const table = new Map<string, bigint[]>();
  for (const [id, [usd]] of Object.entries(sampleCoins)) table.set(id, [toRate(usd)]);
  for (const [code, perDollar] of Object.entries(sampleCurrencies)) {
    table.set(code, [invertRate(toRate(perDollar))]);
  }
  return {
    set: (id, ...usd) => void table.set(id, usd.map(toRate)),
    read: async (ctx) =>
      [...table].flatMap(([id, prices]) =>
        prices.map((usd) => ({
          id,
          usd,
          kind: 'feed' as const,
          place: 'Fixed table',
          observedAt: ctx.clock.now(),
          // Outlasts any move of a test's clock.
          expiresAt: fromNow(ctx, 1000 * DAY),
        })),
      ),
    supplies: async () =>
      new Map(Object.entries(sampleCoins).map(([id, [, supply]]) => [id, supply])),
  };
}
