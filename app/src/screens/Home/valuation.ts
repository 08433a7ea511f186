import type { Quote } from '@sycee/domain/api/prices';
import type { Position } from '@/core/wallet/positions';

export interface Valued {
  position: Position;
  value: number | undefined;
  change24h: number | undefined;
}

export interface Total {
  /** Undefined when something is held and none of it has a price. */
  value: number | undefined;
  change: { value: number; percent: number } | undefined;
  leavesOutUnpriced: boolean;
}

type Quotes = ReadonlyMap<string, Pick<Quote, 'price' | 'change24h'>>;

/** The most valuable first; unverified tokens last. */
export const valuePositions = (positions: Position[], quotes: Quotes): Valued[] =>
  positions
    .map((position) => {
      const quote = position.asset ? quotes.get(position.asset) : undefined;
      return {
        position,
        value: quote && Number(position.amount) * quote.price,
        change24h: quote?.change24h ?? undefined,
      };
    })
    .sort(
      (a, b) =>
        (b.value ?? 0) - (a.value ?? 0) || Number(!a.position.asset) - Number(!b.position.asset),
    );

export function totalOf(held: Pick<Position, 'asset' | 'amount'>[], quotes: Quotes): Total {
  let now = 0;
  let dayAgo = 0;
  let unpriced = 0;
  let hasHistory = false;
  for (const { asset, amount } of held) {
    if (!asset || amount === '0') continue;
    const quote = quotes.get(asset);
    if (!quote) {
      unpriced += 1;
      continue;
    }
    const value = Number(amount) * quote.price;
    now += value;
    dayAgo += value / (1 + (quote.change24h ?? 0) / 100);
    hasHistory ||= quote.change24h !== null;
  }
  return {
    value: unpriced > 0 && now === 0 ? undefined : now,
    change:
      hasHistory && dayAgo > 0
        ? { value: now - dayAgo, percent: (now / dayAgo - 1) * 100 }
        : undefined,
    leavesOutUnpriced: unpriced > 0,
  };
}
