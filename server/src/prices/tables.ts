import type { Observation } from './rate-source';

export interface Supply {
  id: string;
  origin: 'chain' | 'operator';
  /** In whole coins. */
  supply: number;
}

declare module '../db/tables' {
  interface Tables {
    priceObservations: Required<Observation> & { readAt: Date };
    pricePoints: { stepMinutes: number; id: string; at: Date; usd: number };
    coinSupplies: Supply;
  }
}

export const priceMigrations = {
  '0400_prices': `
    -- The newest word of each source. The operator's rows stay until the operator changes them.
    create table price_observations (
      id text not null,
      kind text not null,
      place text not null,
      usd numeric(78, 0) check (usd > 0),
      thin boolean not null,
      observed_at timestamptz not null,
      expires_at timestamptz not null,
      read_at timestamptz not null
    );
    create unique index on price_observations (id) where kind = 'operator';

    -- History at one step for each chart range, so a chart reads only the rows that it draws.
    create table price_points (
      step_minutes smallint not null,
      id text collate "C" not null,
      at timestamptz not null,
      usd double precision not null,
      primary key (step_minutes, id, at) include (usd)
    );

    create table coin_supplies (
      id text not null,
      origin text not null,
      supply double precision not null,
      primary key (id, origin)
    )`,
};
