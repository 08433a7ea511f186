import { hash } from 'node:crypto';
import { isCurrency } from '@sycee/domain/money/currency';
import { DAY, MINUTE } from '@sycee/domain/time';
import { type PricePoint, RANGES, recordPrices } from '../../server/src/prices/history';
import { announcePrices } from '../../server/src/prices/refresh';
import { shownPrices } from '../../server/src/prices/shown-prices';
import type { Context } from '../../server/src/runtime/context';

function dailySwingOf({ id, usd }: PricePoint): number {
  if (usd === 1) return 0;
  return isCurrency(id) ? 0.003 : 0.025;
}

/** Each coin has the same sequence in every run: from -1 to 1, by the Lehmer generator. */
function noiseFor(id: string): () => number {
  const modulus = 2 ** 31 - 1;
  let state = Number.parseInt(hash('sha256', id).slice(0, 7), 16);
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

/** The start of every step that a chart draws, newest first. */
function chartTimes(now: number): number[] {
  const times = Object.values(RANGES).flatMap(({ spanMs, stepMinutes }) => {
    const step = stepMinutes * MINUTE;
    return Array.from({ length: spanMs / step + 2 }, (_, back) => now - (now % step) - back * step);
  });
  return [...new Set(times)].sort((a, b) => b - a);
}

/** Gives every price a month's past: a random walk back from where it stands. */
export async function seedHistory(ctx: Context): Promise<void> {
  const now = ctx.clock.now().getTime();
  const times = chartTimes(now);
  const points = [...(await shownPrices.get(ctx)).latest.values()].flatMap((latest) => {
    const noise = noiseFor(latest.id);
    let { usd } = latest;
    return times.map((time, index) => {
      const days = ((times[index - 1] ?? now) - time) / DAY;
      usd *= 1 + noise() * dailySwingOf(latest) * Math.sqrt(3 * days);
      return { id: latest.id, at: new Date(time), usd };
    });
  });
  await recordPrices(ctx, points);
  announcePrices(ctx);
}
