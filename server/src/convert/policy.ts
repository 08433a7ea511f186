import { type ConvertPolicy, convertPolicySchema } from '@sycee/domain/convert/policy';
import { MINUTE } from '@sycee/domain/time';
import { limitRate } from '../http/rate-limit';
import { definePolicy } from '../operator/policy';
import type { Context } from '../runtime/context';

export const convertPolicy = definePolicy('convert', convertPolicySchema);

/** Conversion and swap quotes count against the same limit. */
export const limitQuoteRate = (ctx: Context, userId: string, policy: ConvertPolicy) =>
  limitRate(ctx, { key: `quote:${userId}`, max: policy.quotesPerMinute, perMs: MINUTE });
