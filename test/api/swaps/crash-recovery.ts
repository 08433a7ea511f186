import { MINUTE, SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { transact } from '../../../server/src/db/transact';
import { type SwapFixture, USDC } from './fixture';

export function describeCrashRecovery(fixture: SwapFixture): void {
  const { world, setUpSwap, readChainBalance } = fixture;

  test('a worker killed between the legs pays each swap exactly once', {
    timeout: 3 * MINUTE,
  }, async () => {
    const polling = { timeout: 40 * SECOND };
    async function countBlockedQueries(): Promise<number> {
      const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`.execute(world.ctx.db);
      return rows.length;
    }
    const [broadcastSwap, uncommittedSwap] = [await setUpSwap(), await setUpSwap()];
    await broadcastSwap.sendPayment();
    await uncommittedSwap.sendPayment();
    await world.chain('ethereum').finalize();

    // Holding the second user's payout lock stops the worker inside that swap's settlement.
    await transact(world.ctx, async (tx) => {
      const lockName = `payouts.${uncommittedSwap.client.user.id}`;
      await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(tx.db);
      const worker = await world.spawnServer({ ROLE: 'all' });
      await expect
        .poll(broadcastSwap.getSwap, polling)
        .toMatchObject({ payout: { status: 'confirming' } });
      await expect.poll(countBlockedQueries, polling).toBe(1);
      await worker.kill();
    });

    for (const { client, id } of [broadcastSwap, uncommittedSwap]) {
      const { status, amountOut } = await client.mineUntilClosed(id);
      expect([status, await readChainBalance(client, USDC)]).toEqual(['completed', amountOut]);
    }
  });
}
