import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import type { Pool } from 'pg';
import type { Feature } from '../runtime/feature';

const migrationsOf = (features: readonly Feature[]) =>
  features.flatMap((feature) => Object.entries(feature.migrations ?? {}));

export async function migrate(pool: Pool, features: readonly Feature[]): Promise<void> {
  const migrations = migrationsOf(features).map(([name, text]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(text).execute(db)) },
  ]);
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    // Names are grouped by feature, so a new one may sort before another feature's applied ones.
    allowUnorderedMigrations: true,
  });
  // Processes that start together take turns.
  const turn = await pool.connect();
  try {
    await turn.query(`select pg_advisory_lock(hashtextextended('migrate', 0))`);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    turn.release(true);
  }
}
