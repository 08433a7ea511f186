import { MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { holdingsOf, mineUntilIdle, withdrawTo } from '../../../dev/custody/checks';
import {
  type Breakpoint,
  blockBroadcasts,
  blockWrites,
  killAt,
} from '../../../dev/world/breakpoints';
import { nodeOf } from '../../../server/src/chains/chain-nodes';
import { scanLoopName } from '../../../server/src/chains/watcher';
import { sendLoopName, settleLoopName } from '../../../server/src/custody/loop-names';
import { type SwapFixture, USDC, USDT } from './fixture';

const chain = 'ethereum';
const COIN = { asset: 'eth', amount: '0.5', balance: '1' };
const TOKEN = { asset: 'usdt', amount: '300', balance: '400' };

export function describeSweepBack({ world, advanceClock, createClient }: SwapFixture): void {
  /** Queues a withdrawal to a swap quote's deposit address, and then accepts the quote. */
  async function withdrawToQuote({ asset, amount, balance }: typeof COIN) {
    const holdingsBefore = await holdingsOf(world, asset, chain);
    const client = await createClient();
    await world.credit(client.user, asset, balance);
    const quote = await client.quoteOnChain(USDT, USDC, '10');
    const address = String(quote.addresses?.deposit);
    const { state } = await withdrawTo(client.user, { asset, chain, amount, to: address });
    const { id: swapId } = await client.acceptQuote(quote);
    const readStatus = async () => (await state()).status;
    const countSweeps = () => nodeOf(world.ctx, chain, 'evm').nonce(address, 'latest');

    async function expectSweptBackOnce(): Promise<void> {
      expect([await readStatus(), await client.user.balance(asset)]).toEqual(['refunded', balance]);
      expect((await client.getSwap(swapId)).payment?.status).toBe('unsent');
      expect(await countSweeps()).toBe(1);
      const { unswept, surplus } = await holdingsOf(world, asset, chain);
      // Unused gas stays on a swept address.
      expect(Number(unswept)).toBeCloseTo(Number(holdingsBefore.unswept));
      expect(surplus).toBe('0');
    }
    return { readStatus, countSweeps, expectSweptBackOnce };
  }

  /** Broadcasts what is due and scans its final block, without settling it. */
  async function finalizeSends(): Promise<void> {
    await world.runLoop(sendLoopName(chain));
    await world.chain(chain).finalize();
    await world.runLoop(scanLoopName(chain));
  }

  /** Mines until idle, after the delay of a rebroadcast or of a postponed sweep. */
  async function finishSweeps(): Promise<void> {
    await advanceClock(2 * MINUTE);
    await mineUntilIdle(world, chain);
  }

  async function countLockWaiters(): Promise<number> {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(world.ctx.db);
    return rows.length;
  }

  /** Starts `loopName` here while a worker is blocked in it, and releases both once both wait. */
  async function runBesideWorker(loopName: string, breakpoint: Breakpoint): Promise<void> {
    await expect.poll(breakpoint.isHit).toBe(true);
    const turn = world.runLoop(loopName);
    await expect.poll(countLockWaiters).toBe(2);
    await breakpoint.release?.();
    await turn;
  }

  describe('a withdrawal to a quote’s address before its acceptance', () => {
    beforeAll(() => mineUntilIdle(world, chain));

    test.each([COIN, TOKEN])('of $asset is refunded and swept back', async (money) => {
      const withdrawal = await withdrawToQuote(money);
      await mineUntilIdle(world, chain);
      await withdrawal.expectSweptBackOnce();
    });

    test('is swept back once when two processes settle and sweep it at once', async () => {
      const withdrawals = [await withdrawToQuote(COIN), await withdrawToQuote(TOKEN)];
      await finalizeSends();
      const settlementBreakpoint = await blockWrites(world, 'custody_payouts');
      const sweepBreakpoint = await blockWrites(world, 'custody_attempts');
      const worker = await world.spawnServer({ ROLE: 'worker' });
      onTestFinished(worker.kill);

      await runBesideWorker(settleLoopName(chain), settlementBreakpoint);
      await runBesideWorker(sendLoopName(chain), sweepBreakpoint);
      await worker.kill();
      await finishSweeps();

      for (const withdrawal of withdrawals) await withdrawal.expectSweptBackOnce();
    });

    test('is swept back once when the worker is killed before the refund commits', async () => {
      const withdrawals = [await withdrawToQuote(COIN), await withdrawToQuote(TOKEN)];
      await finalizeSends();
      const breakpoint = await blockWrites(world, 'custody_payouts');
      await killAt(await world.spawnServer({ ROLE: 'worker' }), breakpoint);
      for (const { readStatus } of withdrawals) expect(await readStatus()).toBe('sent');

      await finishSweeps();

      for (const withdrawal of withdrawals) await withdrawal.expectSweptBackOnce();
    });

    test.each([
      { ...COIN, sendsBeforeSweep: ['payout'] },
      { ...TOKEN, sendsBeforeSweep: ['payout', 'top-up'] },
    ])(
      'of $asset is swept back once when the worker is killed at the sweep’s broadcast',
      async ({ sendsBeforeSweep, ...money }) => {
        const withdrawal = await withdrawToQuote(money);
        for (const _send of sendsBeforeSweep) {
          await finalizeSends();
          await world.runLoop(settleLoopName(chain));
        }
        const { env } = await blockBroadcasts([world.chain(chain)], 'lose-reply');
        const worker = await world.spawnServer({ ...env, ROLE: 'worker' });
        await killAt(worker, { isHit: async () => (await withdrawal.countSweeps()) === 1 });

        await finishSweeps();

        await withdrawal.expectSweptBackOnce();
      },
    );
  });
}
