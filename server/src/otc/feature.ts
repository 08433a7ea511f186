import * as api from '@sycee/domain/api/otc';
import * as appealsApi from '@sycee/domain/api/otc-appeals';
import * as consoleApi from '@sycee/domain/api/otc-console';
import { HOUR, SECOND } from '@sycee/domain/time';
import { limitRate } from '../http/rate-limit';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { deleteUnattachedImages, fileAppeal, saveAppealImage } from './appeals';
import { createOrder } from './create-order';
import {
  countOpenDisputes,
  listDisputes,
  readDispute,
  readDisputeAttachment,
  readDisputeImage,
  resolveDispute,
} from './disputes';
import { reconcileEscrows } from './escrow';
import { readFeePolicy, writeFeePolicy } from './fees';
import { listOffers, readOffer } from './offers';
import {
  createAdvert,
  listOwnAdverts,
  readAdvertDraft,
  setAdvertStatus,
  updateAdvert,
} from './own-adverts';
import { listOrders, readOrder } from './read-orders';
import { otcMigrations } from './tables';
import {
  cancelOrder,
  expireOverdueOrders,
  markOrderPaid,
  releaseOrder,
  reportLatePayment,
} from './transitions';

const ADVERTS_PER_HOUR = 120;
const ORDERS_PER_HOUR = 60;
const IMAGES_PER_HOUR = 30;

const advertRoutes = [
  route(api.getOtcFee, readFeePolicy),
  route(api.listAdverts, (ctx, { query }) => listOffers(ctx, query)),
  route(api.getAdvert, (ctx, { params }) => readOffer(ctx, params.id)),

  route(api.listOwnAdverts, (ctx, { user }) => listOwnAdverts(ctx, user.id)),
  route(api.getAdvertDraft, (ctx, { user, params }) => readAdvertDraft(ctx, user.id, params.id)),
  route(api.createAdvert, async (ctx, { user, claim, body }) => {
    await limitRate(ctx, { key: `otc-advert:${user.id}`, max: ADVERTS_PER_HOUR, perMs: HOUR });
    return createAdvert(ctx, user, claim, body);
  }),
  route(api.updateAdvert, (ctx, { user, params, body }) =>
    updateAdvert(ctx, user, params.id, body),
  ),
  route(api.setAdvertStatus, async (ctx, { user, params, body }) => {
    await setAdvertStatus(ctx, user.id, params.id, body.status);
    return {};
  }),
  route(api.deleteAdvert, async (ctx, { user, params }) => {
    await setAdvertStatus(ctx, user.id, params.id, 'deleted');
    return {};
  }),
];

const orderRoutes = [
  route(api.createOrder, async (ctx, { user, claim, body }) => {
    await limitRate(ctx, { key: `otc-order:${user.id}`, max: ORDERS_PER_HOUR, perMs: HOUR });
    return createOrder(ctx, user, claim, body);
  }),
  route(api.listOrders, (ctx, { user, query }) => listOrders(ctx, user.id, query)),
  route(api.getOrder, (ctx, { user, session, params }) =>
    readOrder(ctx, { user, session }, params.id),
  ),
  route(api.markOrderPaid, async (ctx, { user, params }) => {
    await markOrderPaid(ctx, user.id, params.id);
    return {};
  }),
  route(api.reportLatePayment, async (ctx, { user, params }) => {
    await reportLatePayment(ctx, user.id, params.id);
    return {};
  }),
  route(api.cancelOrder, async (ctx, { user, params }) => {
    await cancelOrder(ctx, user.id, params.id);
    return {};
  }),
  route(api.releaseOrder, async (ctx, { user, params }) => {
    await releaseOrder(ctx, user.id, params.id);
    return {};
  }),
  route(appealsApi.uploadAppealImage, async (ctx, { user, params, body }) => {
    await limitRate(ctx, { key: `otc-image:${user.id}`, max: IMAGES_PER_HOUR, perMs: HOUR });
    return saveAppealImage(ctx, user.id, params.id, body);
  }),
  route(appealsApi.appealOrder, (ctx, { user, params, claim, body }) =>
    fileAppeal(ctx, { userId: user.id, orderId: params.id }, claim, body),
  ),
];

const operatorRoutes = [
  route(consoleApi.listDisputes, (ctx, { query }) => listDisputes(ctx, query)),
  route(consoleApi.getDispute, (ctx, { user, params }) => readDispute(ctx, user.id, params.id)),
  route(consoleApi.getDisputeImage, async (ctx, { user, params, reply }) => {
    const image = await readDisputeImage(ctx, user.id, params);
    reply.type('image/jpeg');
    return image;
  }),
  route(consoleApi.getDisputeAttachment, (ctx, { user, params }) =>
    readDisputeAttachment(ctx, user.id, params),
  ),
  route(consoleApi.resolveDispute, async (ctx, { user, params, body }) => {
    await resolveDispute(ctx, user.id, params.id, body);
    return {};
  }),
  route(consoleApi.setOtcFee, (ctx, { user, body }) =>
    writeFeePolicy(ctx, user.id, body.feePercent),
  ),
];

export const otcFeature: Feature = {
  name: 'otc',
  migrations: otcMigrations,
  routes: [...advertRoutes, ...orderRoutes, ...operatorRoutes],
  loops: () => [
    { name: 'otc.expire-orders', everyMs: 5 * SECOND, run: expireOverdueOrders },
    { name: 'otc.delete-unattached-images', everyMs: HOUR, run: deleteUnattachedImages },
  ],
  waiting: countOpenDisputes,
  reconcile: reconcileEscrows,
};
