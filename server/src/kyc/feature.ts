import * as api from '@sycee/domain/api/kyc';
import { HOUR } from '@sycee/domain/time';
import { limitRate } from '../http/rate-limit';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { forgetUnsentPhotos, savePhoto } from './photos';
import { countPending, readQueue, viewCase, viewPhoto } from './queue';
import { decide, rescreen } from './review';
import { describeOwnKyc, submit } from './submissions';
import { kycMigrations } from './tables';

const PHOTOS_PER_HOUR = 30;

const routes = [
  route(api.getMyKyc, (ctx, { user }) => describeOwnKyc(ctx, user.id)),

  route(api.uploadKycPhoto, async (ctx, { user, params, body }) => {
    if (['pending', 'approved'].includes(user.kycStatus))
      throw api.kycError('kyc_already_submitted');
    await limitRate(ctx, { key: `kyc-photo:${user.id}`, max: PHOTOS_PER_HOUR, perMs: HOUR });
    await savePhoto(ctx, user.id, params.kind, body);
    return {};
  }),

  route(api.submitKyc, async (ctx, { user, body }) => {
    await submit(ctx, user.id, body);
    return describeOwnKyc(ctx, user.id);
  }),

  route(api.listKycQueue, (ctx, { query }) => readQueue(ctx, query)),
  route(api.getKycCase, (ctx, { user, params }) => viewCase(ctx, user.id, params.id)),

  route(api.getKycPhoto, async (ctx, { user, params, reply }) => {
    const photo = await viewPhoto(ctx, user.id, params.id, params.kind);
    reply.type('image/jpeg');
    return photo;
  }),

  route(api.decideKyc, (ctx, { user, params, body }) => decide(ctx, user, params.id, body)),
];

export const kycFeature: Feature = {
  name: 'kyc',
  migrations: kycMigrations,
  routes,
  loops: () => [{ name: 'kyc.forget-unsent-photos', everyMs: HOUR, run: forgetUnsentPhotos }],
  waiting: countPending,
  rescreen,
};
