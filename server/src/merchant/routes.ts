import * as checkoutApi from '@sycee/domain/api/merchant-checkout';
import * as orderApi from '@sycee/domain/api/merchant-orders';
import * as storeApi from '@sycee/domain/api/merchant-store';
import { claimOf } from '../http/idempotency';
import { route } from '../http/route';
import { loadAssetLookup } from './asset-lookup';
import { createOrder, createStorefrontOrder } from './orders/create';
import { readCurrentOrder } from './orders/expire';
import { listOrders, readOrderDetail, readTotals } from './orders/read';
import { toOrderView } from './orders/views';
import { payOrder, payStorefront } from './payments/from-balance';
import { keepPayment, refundPayment } from './payments/refund';
import {
  authenticateStore,
  readOwnStore,
  readStorefront,
  registerStore,
  replaceApiKey,
  requireOwnStore,
  updateProfile,
} from './stores';
import { removeWebhook, setWebhook } from './webhooks/endpoint';
import { listEvents, resendEvent } from './webhooks/log';

const storeRoutes = [
  route(storeApi.getStore, async (ctx, { user }) => ({ store: await readOwnStore(ctx, user.id) })),
  route(storeApi.registerStore, (ctx, { user, body }) => registerStore(ctx, user.id, body)),
  route(storeApi.updateStore, async (ctx, { user, body }) => {
    const store = await requireOwnStore(ctx, user.id);
    await updateProfile(ctx, store.id, body);
    return {};
  }),
  route(storeApi.replaceApiKey, async (ctx, { user }) => {
    const store = await requireOwnStore(ctx, user.id);
    return replaceApiKey(ctx, store.id);
  }),
  route(storeApi.setWebhook, async (ctx, { user, body }) => {
    const store = await requireOwnStore(ctx, user.id);
    return setWebhook(ctx, store.id, body.url);
  }),
  route(storeApi.removeWebhook, async (ctx, { user }) => {
    const store = await requireOwnStore(ctx, user.id);
    await removeWebhook(ctx, store.id);
    return {};
  }),
  route(storeApi.listWebhookEvents, async (ctx, { user, query }) => {
    const store = await requireOwnStore(ctx, user.id);
    return listEvents(ctx, store.id, query);
  }),
  route(storeApi.resendWebhookEvent, async (ctx, { user, params }) => {
    await resendEvent(ctx, await requireOwnStore(ctx, user.id), params.id);
    return {};
  }),
];

const orderRoutes = [
  route(orderApi.createOrder, async (ctx, { user, claim, body }) =>
    createOrder(ctx, await requireOwnStore(ctx, user.id), claim, body),
  ),
  route(orderApi.listOrders, async (ctx, { user, query }) => {
    const store = await requireOwnStore(ctx, user.id);
    return listOrders(ctx, store.id, query);
  }),
  route(orderApi.getOrder, async (ctx, { user, params }) => {
    const store = await requireOwnStore(ctx, user.id);
    return readOrderDetail(ctx, store.id, params.id);
  }),
  route(orderApi.getStoreTotals, async (ctx, { user, query }) => {
    const store = await requireOwnStore(ctx, user.id);
    return readTotals(ctx, store.id, new Date(query.since));
  }),
  route(orderApi.refundPayment, (ctx, { user, claim, params, body }) =>
    refundPayment(ctx, claim, user, params.id, body.destination),
  ),
  route(orderApi.keepPayment, async (ctx, { user, params }) => {
    await keepPayment(ctx, user, params.id);
    return {};
  }),
];

const apiKeyRoutes = [
  route(orderApi.createOrderWithKey, async (ctx, { bearer, body, reply }) => {
    const store = await authenticateStore(ctx, bearer);
    // There is no session to scope the idempotency key to, so it is scoped to the store.
    const claim = claimOf(store.id, String(reply.request.headers['idempotency-key']), body);
    const order = await createOrder(ctx, store, claim, body);
    if (claim.replayed) reply.header('idempotent-replayed', 'true');
    return order;
  }),
  route(orderApi.listOrdersWithKey, async (ctx, { bearer, query }) => {
    const store = await authenticateStore(ctx, bearer);
    return listOrders(ctx, store.id, query);
  }),
  route(orderApi.getOrderWithKey, async (ctx, { bearer, params }) => {
    const store = await authenticateStore(ctx, bearer);
    return readOrderDetail(ctx, store.id, params.id);
  }),
];

const payerRoutes = [
  route(checkoutApi.getCheckout, async (ctx, { params }) =>
    toOrderView(ctx, await loadAssetLookup(ctx), await readCurrentOrder(ctx, params.id)),
  ),
  route(checkoutApi.payOrder, (ctx, { user, claim, params, body }) =>
    payOrder(ctx, claim, { ...body, orderId: params.id, payer: user }),
  ),
  route(checkoutApi.getStorefront, (ctx, { params }) => readStorefront(ctx, params.id)),
  route(checkoutApi.createStorefrontOrder, (ctx, { params, ip, body }) =>
    createStorefrontOrder(ctx, params.id, ip, body),
  ),
  route(checkoutApi.payStorefront, (ctx, { user, claim, params, body }) =>
    payStorefront(ctx, claim, { ...body, storeId: params.id, payer: user }),
  ),
];

export const apiRoutes = [...storeRoutes, ...orderRoutes, ...apiKeyRoutes, ...payerRoutes];
