import * as api from '@sycee/domain/api/prices';
import { currencies } from '@sycee/domain/money/currency';
import { HOUR, SECOND } from '@sycee/domain/time';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { currencyPolicy } from './currencies';
import { forgetFinePoints } from './history';
import { lastReadAt, refreshPrices } from './refresh';
import { readQuotes, shownPrices } from './shown-prices';
import { priceMigrations } from './tables';

const routes = [
  route(api.getQuotes, (ctx, { query }) => readQuotes(ctx, query.fiat)),
  route(api.getCurrencies, async (ctx) => {
    const { enabled } = await currencyPolicy.read(ctx);
    const { latest } = await shownPrices.get(ctx);
    return currencies
      .map(({ id, name, decimals }) => ({
        code: id,
        name,
        decimals,
        enabled: enabled.includes(id),
      }))
      .filter((currency) => currency.enabled || latest.has(currency.code));
  }),
];

export const pricesFeature: Feature = {
  name: 'prices',
  migrations: priceMigrations,
  routes,
  // So that a new installation has prices from its first request.
  async prepare(ctx) {
    if (!(await lastReadAt(ctx))) await refreshPrices(ctx);
  },
  loops: () => [
    { name: 'prices', everyMs: 15 * SECOND, run: refreshPrices },
    { name: 'prices.forget', everyMs: HOUR, run: forgetFinePoints },
  ],
};
