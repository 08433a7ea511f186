import { HOUR, MINUTE } from '@sycee/domain/time';
import { describe, expect, test } from 'vitest';
import { nodeOf } from '../../../server/src/chains/chain-nodes';
import { scanLoopName } from '../../../server/src/chains/watcher';
import type { SwapFixture } from './fixture';

const PAYMENT_WINDOW_MS = 15 * MINUTE;

export function describeIrregularPayments(fixture: SwapFixture): void {
  const { world, runLoops, finalizePayments, advanceClock, setUpSwap } = fixture;

  describe('irregular payments', () => {
    test('partial payments add up', async () => {
      const { sendPayment, getSwap } = await setUpSwap();
      await sendPayment('60');
      await sendPayment('40');
      await finalizePayments();
      expect(await getSwap()).toMatchObject({ status: 'paying_out', credits: [] });
    });

    test('a short payment is credited to the account at the deadline', async () => {
      const { client, sendPayment, getSwap } = await setUpSwap();
      await sendPayment('60');
      await finalizePayments();
      await advanceClock(PAYMENT_WINDOW_MS);
      expect(await getSwap()).toMatchObject({ status: 'failed', failure: 'underpaid' });
      expect(await client.user.balance('usdt')).toBe('60');
    });

    test('an excess is credited to the account', async () => {
      const { client, sendPayment, getSwap } = await setUpSwap();
      await sendPayment('130');
      await finalizePayments();
      expect(await getSwap()).toMatchObject({ status: 'paying_out', credits: [{ amount: '30' }] });
      expect(await client.user.balance('usdt')).toBe('30');
    });

    test('a payment after expiry is credited to the account', async () => {
      const { client, sendPayment, getSwap } = await setUpSwap();
      await advanceClock(PAYMENT_WINDOW_MS);
      await sendPayment();
      await finalizePayments();
      expect(await getSwap()).toMatchObject({ failure: 'expired', payout: null });
      expect(await client.user.balance('usdt')).toBe('100');
    });

    test('a payment mined in time may become final after the deadline', async () => {
      const { depositAddress, getSwap } = await setUpSwap();
      await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
      await advanceClock(PAYMENT_WINDOW_MS);
      await finalizePayments();
      expect((await getSwap()).status).toBe('paying_out');
    });

    test('a payment that never becomes final times out', async () => {
      const { depositAddress, getSwap } = await setUpSwap();
      await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
      await advanceClock(PAYMENT_WINDOW_MS + 6 * HOUR);
      expect(await getSwap()).toMatchObject({ status: 'failed', failure: 'expired' });
    });

    test.each([
      ['dai', 'ethereum'],
      ['usdt', 'base'],
    ])('%s on %s is credited to the account and does not fund the swap', async (asset, chain) => {
      const { client, depositAddress, getSwap } = await setUpSwap();
      await world.chain(chain).pay(depositAddress, asset, '100');
      await world.chain(chain).finalize();
      await runLoops();
      expect((await getSwap()).payment?.status).toBe('unsent');
      expect(await client.user.balance(asset)).toBe('100');
    });

    test('a payment that is reorganised away pays nothing', async () => {
      const { depositAddress, getSwap } = await setUpSwap();
      await finalizePayments();
      const node = nodeOf(world.ctx, 'ethereum');
      const { height } = await node.head();
      await world.chain('ethereum').pay(depositAddress, 'usdt', '100');
      await world.runLoop(scanLoopName('ethereum'));
      expect((await getSwap()).payment?.status).toBe('confirming');
      await world.chain('ethereum').reorganize((await node.head()).height - height);
      await finalizePayments();
      expect(await getSwap()).toMatchObject({ payment: { status: 'unsent' }, payout: null });
    });
  });
}
