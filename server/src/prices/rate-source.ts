import type { Context } from '../runtime/context';

export interface Observation {
  /** An asset's id or a currency's code. */
  id: string;
  /** US dollars for one whole unit, at `RATE_DECIMALS`. */
  usd: bigint;
  source: string;
  observedAt: Date;
}

export interface RateSource {
  read(ctx: Context): Promise<Observation[]>;
}
