import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { sqlStateOf } from '../../server/src/db/pool';
import { devSettings, repositoryRoot } from '../settings';
import { createDatabase, withDatabase } from '../world/database';
import { SetUpError } from './set-up-error';

const NO_SUCH_DATABASE = '3D000';

/** Marks a database as made by `npm run dev`, and ties it to the folder that holds its chains. */
interface Marker {
  checkout: string;
  id: string;
  seeded: boolean;
}

const stateDirOf = ({ checkout, id }: Marker) => join(checkout, '.dev/chains', id);
const databaseName = () =>
  decodeURIComponent(new URL(devSettings().DATABASE_URL).pathname.slice(1));

async function inDevDatabase<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const run = () => withDatabase(devSettings().DATABASE_URL, work);
  return run().catch(async (error) => {
    if (sqlStateOf(error) !== NO_SUCH_DATABASE) throw error;
    await createDatabase(databaseName());
    return run();
  });
}

/** Undefined for an empty database. It refuses one that is in use or holds anyone else's tables. */
async function readMarker(client: pg.Client): Promise<Marker | undefined> {
  const { rows: tables } = await client.query<{ relname: string }>(
    'select relname from pg_stat_user_tables',
  );
  if (tables.length === 0) return undefined;
  if (!tables.some(({ relname }) => relname === 'sycee_dev_marker')) {
    throw new SetUpError(
      `The database "${databaseName()}" was not set up by npm run dev, so it is left alone. Name another in DATABASE_URL.`,
    );
  }
  const listeners = await client.query(
    `select from pg_stat_activity where datname = current_database() and query = 'listen sycee'`,
  );
  if (listeners.rowCount) {
    throw new SetUpError(
      `A Sycee server is already running on the database "${databaseName()}". Stop it first.`,
    );
  }
  return (await client.query<Marker>('select * from sycee_dev_marker')).rows[0];
}

async function empty(client: pg.Client, marker: Marker): Promise<void> {
  await client.query('drop schema if exists public, graphile_worker cascade; create schema public');
  await rm(stateDirOf(marker), { recursive: true, force: true });
}

export const resetDevDatabase = () =>
  inDevDatabase(async (client) => {
    const marker = await readMarker(client);
    if (marker) await empty(client, marker);
  });

export const openDevDatabase = () =>
  inDevDatabase(async (client) => {
    const earlier = await readMarker(client);
    if (earlier?.seeded && existsSync(stateDirOf(earlier)))
      return { stateDir: stateDirOf(earlier), seeded: true };
    if (earlier) {
      console.log('The dev database no longer matches its chains, so both start afresh.');
      await empty(client, earlier);
    }
    const marker = { checkout: repositoryRoot, id: randomUUID(), seeded: false };
    await client.query(
      'create table sycee_dev_marker as select $1::text as checkout, $2::uuid as id, false as seeded',
      [marker.checkout, marker.id],
    );
    await mkdir(stateDirOf(marker), { recursive: true });
    return { stateDir: stateDirOf(marker), seeded: false };
  });

export const markSeeded = () =>
  inDevDatabase((client) => client.query('update sycee_dev_marker set seeded = true'));
