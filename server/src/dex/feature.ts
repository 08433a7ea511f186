import * as api from '@sycee/domain/api/dex';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { runKeeper } from './keeper';
import { keeperCommand } from './keeper-command';
import { labelOrderTransfers } from './labels';
import { placeLimitOrder, readOrderFacts, requestCancel } from './limit-orders';
import { registerMarketOrder, syncMarketOrders } from './market-orders';
import { getDexLoopName, listOrders, requireOrder, toDexOrder } from './orders';
import { quoteTrade } from './quote';
import { dexSettings } from './settings';
import { makerWatcher } from './sync-limit-orders';
import { dexMigrations } from './tables';
import { listDexNodes, requireTrade } from './trade';

const routes = [
  route(api.quoteDex, async (ctx, { user, body }) =>
    quoteTrade(ctx, await requireTrade(ctx, user.id, body), body),
  ),
  route(api.registerDexTrade, async (ctx, { user, body }) =>
    registerMarketOrder(ctx, await requireTrade(ctx, user.id, body), body),
  ),
  route(api.getOrderFacts, async (ctx, { user, body }) =>
    readOrderFacts(ctx, await requireTrade(ctx, user.id, body)),
  ),
  route(api.placeDexOrder, async (ctx, { user, body }) =>
    placeLimitOrder(ctx, await requireTrade(ctx, user.id, body), body),
  ),
  route(api.requestDexCancel, (ctx, { user, params }) => requestCancel(ctx, user.id, params.id)),
  route(api.listDexOrders, (ctx, { user, query }) => listOrders(ctx, user.id, query)),
  route(api.getDexOrder, async (ctx, { user, params }) =>
    toDexOrder(await requireOrder(ctx, user.id, params.id)),
  ),
];

export const dexFeature: Feature = {
  name: 'dex',
  migrations: dexMigrations,
  settings: [dexSettings],
  routes,
  chainWatcher: makerWatcher,
  labelWalletTransactions: labelOrderTransfers,
  commands: [keeperCommand],
  loops(ctx) {
    const everyMs = dexSettings(ctx.env).DEX_INTERVAL_MS;
    return listDexNodes(ctx).flatMap((node) => {
      const { key } = node.chain;
      return [
        { name: getDexLoopName(key, 'market'), everyMs, run: () => syncMarketOrders(ctx, node) },
        { name: getDexLoopName(key, 'limit'), everyMs, run: () => runKeeper(ctx, node) },
      ];
    });
  },
};
