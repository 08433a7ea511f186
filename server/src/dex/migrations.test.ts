import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase, withDatabase } from '../../../dev/world/database';
import { dexMigrations } from './tables';

test('an order stored before the sync schedule existed is due for a sync', async () => {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(async () => void (await drop()));
  await withDatabase(url, async (client) => {
    await client.query(`
      create table users (id uuid primary key);
      insert into users values (gen_random_uuid());
      ${dexMigrations['1000_dex']};
      insert into dex_orders (id, user_id, account_id, chain, kind, maker, hash, from_token, to_token,
        pay, expected, minimum, created_at, expires_at)
      select id, id, '', 'ethereum', 'limit', '', '', '{}', '{}', 2, 1, 1, now(), now() from users`);

    await client.query(dexMigrations['1002_dex_sync_schedule']);

    expect((await client.query('select from dex_orders where sync_at <= now()')).rowCount).toBe(1);
  });
});
