import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { sqlStateOf } from '../../server/src/db/pool';
import { SetUpError } from '../run/set-up-error';
import { devSettings } from '../settings';

const MAX_DROP_ATTEMPTS = 300;
const DROP_RETRY_MS = 200;
const NO_PRIVILEGE = '42501';

function databaseUrl(name: string): string {
  const url = new URL(devSettings().DATABASE_URL);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

function explainRefusal({ user, host, port }: pg.Client, error: unknown): unknown {
  const state = sqlStateOf(error);
  if (state.startsWith('28') || /password/i.test(String(error))) {
    return new SetUpError(
      `PostgreSQL refused the login of "${user}". Set DATABASE_URL to postgres://ROLE:PASSWORD@${host}:${port}/sycee_dev; the README shows how to make the role.`,
    );
  }
  return state
    ? error
    : new SetUpError(
        `PostgreSQL is not answering at ${host}:${port}. Start it, or set DATABASE_URL to where it runs.`,
      );
}

export async function withDatabase<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error) => {
      throw explainRefusal(client, error);
    });
    return await work(client);
  } finally {
    await client.end();
  }
}

export const createDatabase = (name: string) =>
  withDatabase(databaseUrl('postgres'), (admin) =>
    admin
      .query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`)
      .catch((error) => {
        if (sqlStateOf(error) !== NO_PRIVILEGE) throw error;
        throw new SetUpError(
          `The role "${admin.user}" cannot create databases. As a superuser, run: ALTER ROLE "${admin.user}" CREATEDB;`,
        );
      }),
  );

const dropDatabase = (name: string) =>
  withDatabase(databaseUrl('postgres'), async (admin) => {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await admin.query(`drop database if exists ${name} with (force)`);
      } catch (error) {
        // An ordinary role may not terminate an autovacuum worker, so it waits for the worker.
        if (sqlStateOf(error) !== NO_PRIVILEGE || attempt === MAX_DROP_ATTEMPTS) throw error;
        await sleep(DROP_RETRY_MS);
      }
    }
  });

export async function createThrowawayDatabase() {
  const name = `sycee_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    url: databaseUrl(name),
    drop: () => dropDatabase(name),
  };
}
