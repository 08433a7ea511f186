import pg from 'pg';
import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

export const databaseSettings = defineSettings({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected postgres://…'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
});

/** Otherwise PostgreSQL keeps the locks of a host that lost power for the system's two hours. */
export const enableServerKeepalive = (client: pg.ClientBase) =>
  client.query(`
    set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3;
    set tcp_user_timeout = '50s'`);

export function createPool(settings: ReturnType<typeof databaseSettings>): pg.Pool {
  const types = new pg.TypeOverrides();
  // Every NUMERIC is a whole number of base units; BIGINT is for counters and block heights.
  types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    // With the system's two hours, an idle LISTEN connection that died would miss events as long.
    keepAliveInitialDelayMillis: 20_000,
    onConnect: enableServerKeepalive,
    types,
  });
  // A cut connection fails its query, which is where it is reported; the pool then replaces it.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}

export const sqlStateOf = (error: unknown) =>
  error instanceof pg.DatabaseError ? (error.code ?? '') : '';

export const violates = (error: unknown, constraint: string) =>
  error instanceof pg.DatabaseError && error.constraint === constraint;
