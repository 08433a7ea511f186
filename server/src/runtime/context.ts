import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ChainNodes } from '../chains/chain-nodes';
import type { Tables } from '../db/tables';
import type { Mailer } from '../mail/mailer';
import type { RateSource } from '../prices/rate-source';
import type { Bus } from '../realtime/bus';
import type { Feature } from './feature';
import type { Env } from './settings';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to the server. */
export interface ServerParts {
  env: Env;
  log: Logger;
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  chains: ChainNodes;
  rates: RateSource;
}

export interface Context extends ServerParts {
  db: Kysely<Tables>;
  bus: Bus;
  features: readonly Feature[];
  /** Runs once the surrounding transaction has committed; at once outside of one. */
  afterCommit(effect: () => void): void;
  /** The same server, outside of any transaction. */
  readonly root: Context;
}

/** A context whose `db` is one open transaction. */
export interface Tx extends Context {
  inTransaction: true;
}

/** Something that each server makes once, on first use: a batcher, a cache. */
export function perServer<Value>(create: (ctx: Context) => Value): (ctx: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return ({ root }) => {
    const existing = values.get(root);
    if (existing !== undefined) return existing;
    const value = create(root);
    values.set(root, value);
    return value;
  };
}

export const fromNow = ({ clock }: Context, ms: number) => new Date(clock.now().getTime() + ms);
