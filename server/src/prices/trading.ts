import type { venueSchema } from '@sycee/domain/api/prices';
import { DAY } from '@sycee/domain/time';
import type { z } from 'zod';
import { type Context, fromNow } from '../runtime/context';

/** Trading in one asset on one of Sycee's venues. It is shown, and never sets a conversion rate. */
export interface Trading {
  venue: z.infer<typeof venueSchema>;
  asset: string;
  /** In the asset's base units. */
  volume: bigint;
  /** One whole `asset` in the asset `quote`, at `RATE_DECIMALS`. */
  lastTrade?: { price: bigint; quote: string; at: Date };
}

declare module '../runtime/feature' {
  interface Feature {
    trading?(ctx: Context, since: Date): Promise<Trading[]>;
  }
}

export async function readDayOfTrading(ctx: Context): Promise<Trading[]> {
  const since = fromNow(ctx, -DAY);
  const venues = await Promise.all(ctx.features.map((feature) => feature.trading?.(ctx, since)));
  return venues.flatMap((trading) => trading ?? []);
}
