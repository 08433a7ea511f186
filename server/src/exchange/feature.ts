import * as api from '@sycee/domain/api/exchange';
import { route } from '../http/route';
import { onCommand } from '../realtime/socket-handler';
import type { Feature } from '../runtime/feature';
import { cancelOrder, sweepLoop } from './close-orders';
import { listFills, listOrders, readOrder } from './history';
import { getBookRoom, publishLoop, readOrderBook, readTrading } from './market-data';
import { createDefaultPairs, exchangePolicy, listPairs, savePair } from './pairs';
import { placeOrder } from './place-order';
import { reconcileExchange } from './reconcile';
import { exchangeSettings } from './settings';
import { exchangeMigrations } from './tables';

const routes = [
  route(api.getExchangeTerms, async (ctx) => ({
    pairs: await listPairs(ctx),
    policy: await exchangePolicy.read(ctx),
  })),
  route(api.getOrderBook, (ctx, { params }) => readOrderBook(ctx, params.pairId)),
  route(api.placeExchangeOrder, (ctx, { user, claim, body }) =>
    placeOrder(ctx, user.id, claim, body),
  ),
  route(api.cancelExchangeOrder, (ctx, { user, params }) => cancelOrder(ctx, user.id, params.id)),
  route(api.listExchangeOrders, (ctx, { user, query }) => listOrders(ctx, user.id, query)),
  route(api.getExchangeOrder, (ctx, { user, params }) => readOrder(ctx, user.id, params.id)),
  route(api.listOrderFills, (ctx, { user, params, query }) =>
    listFills(ctx, user.id, params.id, query),
  ),

  route(api.setExchangePolicy, async (ctx, { user, body }) => {
    await exchangePolicy.write(ctx, user.id, body);
    return {};
  }),
  route(api.saveExchangePair, async (ctx, { user, params, body }) => {
    await savePair(ctx, user.id, params.baseId, body);
    return {};
  }),
];

const socketHandlers = [
  onCommand(api.watchOrderBook, async (_ctx, { data: { pairId }, follow }) => {
    follow('book', pairId && getBookRoom(pairId));
    return {};
  }),
];

export const exchangeFeature: Feature = {
  name: 'exchange',
  migrations: exchangeMigrations,
  settings: [exchangeSettings],
  prepare: createDefaultPairs,
  routes,
  socketHandlers,
  loops: () => [sweepLoop, publishLoop],
  trading: readTrading,
  reconcile: reconcileExchange,
};
