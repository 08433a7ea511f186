import * as api from '@sycee/domain/api/swaps';
import { SECOND } from '@sycee/domain/time';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { acceptQuote } from './accept';
import { cancelUnpaidSwap, paymentReceiver } from './payments';
import { payoutWatcher } from './payouts';
import { createQuote } from './quote';
import { checkSwapHolds } from './reconcile';
import { SETTLE_LOOP } from './records';
import { isPossibleSecondLeg } from './replay';
import { readSwapSettings } from './settings';
import { settleDueSwaps } from './settle';
import { swapMigrations } from './tables';
import { labelSwapLegs, readSwap, readSwapPage } from './views';

const routes = [
  route(api.quoteSwap, (ctx, { user, body }) => createQuote(ctx, user, body)),
  route(api.acceptSwap, (ctx, { user, body }) => acceptQuote(ctx, user, body.quoteId)),
  route(api.listSwaps, (ctx, { user, query }) => readSwapPage(ctx, user.id, query)),
  route(api.getSwap, (ctx, { user, params }) => readSwap(ctx, user.id, params.id)),
  route(api.cancelSwap, async (ctx, { user, params }) => {
    await cancelUnpaidSwap(ctx, user.id, params.id);
    return {};
  }),
];

export const swapsFeature: Feature = {
  name: 'swaps',
  migrations: swapMigrations,
  settings: [readSwapSettings],
  routes,
  loops: () => [{ name: SETTLE_LOOP, everyMs: 5 * SECOND, run: settleDueSwaps }],
  depositReceivers: [paymentReceiver],
  payoutWatchers: [payoutWatcher],
  mayClaimSpend: isPossibleSecondLeg,
  labelWalletTransactions: labelSwapLegs,
  reconcile: checkSwapHolds,
};
