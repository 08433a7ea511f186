import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS } from '@sycee/domain/money/units';
import type { RateSource } from '../../server/src/prices/rate-source';

export interface FixedRates extends RateSource {
  set(id: string, usd: string): void;
}

export function fixedRates(): FixedRates {
  const table = new Map(Object.entries({ USD: '1', usdt: '1', eth: '3120.5', btc: '64213' }));
  return {
    set: (id, usd) => void table.set(id, usd),
    read: async ({ clock }) =>
      [...table].map(([id, usd]) => ({
        id,
        usd: parseAmount(usd, RATE_DECIMALS),
        source: 'fixed',
        observedAt: clock.now(),
      })),
  };
}
