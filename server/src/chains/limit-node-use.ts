import { MINUTE } from '@sycee/domain/time';
import { limitRate } from '../http/rate-limit';
import type { Context } from '../runtime/context';

/** For requests that are passed on to the operator's nodes. */
export const limitNodeUse = (ctx: Context, userId: string) =>
  limitRate(ctx, { key: `node-use:${userId}`, max: 600, perMs: MINUTE });
