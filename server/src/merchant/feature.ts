import type { Feature } from '../runtime/feature';
import { pageRoutes } from './checkout/routes';
import { expiryLoop } from './orders/expire';
import { orderDepositReceiver } from './payments/from-chain';
import { refundPayoutWatcher } from './payments/refund';
import { checkMerchantRecords } from './reconcile';
import { apiRoutes } from './routes';
import { merchantSettings } from './settings';
import { merchantMigrations } from './tables';
import { deliveryLoop } from './webhooks/deliver';
import { logPruningLoop } from './webhooks/log';

export const merchantFeature: Feature = {
  name: 'merchant',
  migrations: merchantMigrations,
  settings: [merchantSettings],
  routes: [...apiRoutes, ...pageRoutes],
  loops: () => [expiryLoop, deliveryLoop, logPruningLoop],
  depositReceivers: [orderDepositReceiver],
  payoutWatchers: [refundPayoutWatcher],
  reconcile: checkMerchantRecords,
};
