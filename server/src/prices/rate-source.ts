import type { Context } from '../runtime/context';

/** What one source says about one price. */
export interface Observation {
  /** An asset's id or a currency's code. */
  id: string;
  kind: 'feed' | 'pool' | 'operator';
  /** Where it was read, such as a chain's name. */
  place: string;
  /** US dollars for one whole unit, at `RATE_DECIMALS`; null if it could not be read. */
  usd: bigint | null;
  /** A pool with too little in it to be believed. */
  thin?: boolean;
  observedAt: Date;
  /** From then on it is stale, so a price ends by itself when nothing refreshes it. */
  expiresAt: Date;
}

export interface RateSource {
  read(ctx: Context): Promise<Observation[]>;
  /** Whole coins in existence, by asset id, where a chain can tell. */
  supplies(ctx: Context): Promise<Map<string, number>>;
}
