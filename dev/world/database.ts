import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { devSettings } from '../settings';

export function databaseUrl(name: string): string {
  const url = new URL(devSettings().DATABASE_URL);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

/** Runs on the server's maintenance database, from which others are created and dropped. */
export async function asAdmin<Result>(
  work: (admin: pg.Client) => Promise<Result>,
): Promise<Result> {
  const admin = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await admin.connect();
    return await work(admin);
  } finally {
    await admin.end();
  }
}

export const dropDatabase = (name: string) =>
  asAdmin((admin) =>
    admin.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );

export async function createThrowawayDatabase() {
  const name = `sycee_test_${randomBytes(6).toString('hex')}`;
  await asAdmin((admin) =>
    admin.query(`create database ${name} template template0 encoding 'UTF8'`),
  );
  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}
