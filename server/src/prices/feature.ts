import { HOUR, SECOND } from '@sycee/domain/time';
import type { Feature } from '../runtime/feature';
import { priceSettings } from './chain/sources';
import { forgetFinePoints } from './history';
import { lastReadAt, refreshPrices } from './refresh';
import { priceRoutes } from './routes';
import { refreshSupplies } from './supplies';
import { priceMigrations } from './tables';

export const pricesFeature: Feature = {
  name: 'prices',
  migrations: priceMigrations,
  settings: [priceSettings],
  routes: priceRoutes,
  // So that a new installation has prices from its first request.
  async prepare(ctx) {
    if (!(await lastReadAt(ctx))) await refreshPrices(ctx);
  },
  loops: () => [
    { name: 'prices', everyMs: 15 * SECOND, run: refreshPrices },
    { name: 'prices.supplies', everyMs: HOUR, run: refreshSupplies },
    { name: 'prices.forget', everyMs: HOUR, run: forgetFinePoints },
  ],
};
