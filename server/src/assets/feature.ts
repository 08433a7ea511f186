import { getAssets } from '@sycee/domain/api/ledger';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { listAssets } from './listed-assets';
import { listFromSettings } from './listing';
import { manageRoutes } from './manage';
import { assetSettings } from './settings';
import { assetMigrations } from './tables';

export const assetsFeature: Feature = {
  name: 'assets',
  migrations: assetMigrations,
  settings: [assetSettings],
  prepare: listFromSettings,
  routes: [route(getAssets, listAssets), ...manageRoutes],
};
