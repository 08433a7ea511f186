import * as api from '@sycee/domain/api/dex';
import { MINUTE } from '@sycee/domain/time';
import { describe, expect, test, vi } from 'vitest';
import { blockBroadcasts, killAt } from '../../../dev/world/breakpoints';
import { MAX_DAILY_FAILED_FILLS } from '../../../server/src/dex/fill-transactions';
import { runKeeper } from '../../../server/src/dex/keeper';
import type { DexFixture } from './fixture';

const REVERT_BYTECODE = '0x60006000fd';

export function describeKeeper(fixture: DexFixture): void {
  const {
    world,
    getNode,
    getLocalChain,
    createFundedTrader,
    getObserver,
    setPrice,
    waitUntilClosed,
    readKeeperNonce,
  } = fixture;

  async function storeFillWithoutBroadcast(): Promise<void> {
    const failingNode = { ...getNode(), broadcast: () => Promise.reject(new Error('interrupted')) };
    await expect(runKeeper(world.ctx, failingNode)).rejects.toThrow('interrupted');
  }

  describe('the keeper', () => {
    test('fills two native-coin sells that share one allowance', async () => {
      await setPrice('eth', 2900);
      const trader = await createFundedTrader();
      const first = await trader.placeLimitOrder('sell', '1', '3100');
      const second = await trader.placeLimitOrder('sell', '0.5', '3110');
      await setPrice('eth', 3120);
      expect((await waitUntilClosed(trader, first)).status).toBe('filled');
      expect((await waitUntilClosed(trader, second)).status).toBe('filled');
      expect(Number(await trader.getBalance('usdt'))).toBeGreaterThan(3100 + 1555);
      expect(await trader.getBalance('weth')).toBe('0');
    });

    test('reads no more from the node for three resting orders than for one', async () => {
      const trader = await createFundedTrader({ usdt: '300' });
      async function countReadsAfterPlacing(orderCount: number): Promise<number> {
        for (let index = 0; index < orderCount; index += 1) {
          await trader.syncOrder(await trader.placeLimitOrder('buy', '1', '100'));
        }
        const read = vi.fn(getNode().read);
        await runKeeper(world.ctx, { ...getNode(), read });
        return read.mock.calls.flatMap(([reads]) => reads).length;
      }
      // Settles the orders that earlier tests closed.
      await getLocalChain().finalize();
      const readCountForOne = await countReadsAfterPlacing(1);
      expect(await countReadsAfterPlacing(2)).toBe(readCountForOne);
    });

    test('fills an unfunded order once its funds return', async () => {
      const trader = await createFundedTrader({ usdt: '4000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      const { txHash } = await trader.wallet.send('ethereum', 'usdt', getObserver().address, '1');
      await getLocalChain().waitForReceipt(txHash);
      await trader.syncOrder(order);
      world.clock.advance(6 * MINUTE);
      expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', unfunded: true });
      await getLocalChain().pay(trader.address, 'usdt', '1');
      expect((await waitUntilClosed(trader, order)).status).toBe('filled');
    });

    test('fills once after a failure between storing and broadcasting the fill', async () => {
      const trader = await createFundedTrader({ usdt: '8000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      await storeFillWithoutBroadcast();
      expect((await waitUntilClosed(trader, order)).status).toBe('filled');
      expect(await trader.getBalance('usdt')).toBe('4000');
    });

    test('fills once when its process is killed during the broadcast', async () => {
      const trader = await createFundedTrader({ usdt: '8000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      const initialNonce = await readKeeperNonce();
      const breakpoint = await blockBroadcasts([getLocalChain()], 'lose-reply');
      await killAt(await world.spawnServer({ ...breakpoint.env, ROLE: 'worker' }), breakpoint);
      // Past the retry delay, so that only the stored state prevents a second fill.
      world.clock.advance(2 * MINUTE);

      expect((await waitUntilClosed(trader, order)).status).toBe('filled');
      expect(await readKeeperNonce('pending')).toBe(initialNonce + 1);
      expect(await trader.getBalance('usdt')).toBe('4000');
    });

    test('does not broadcast a stored fill after a cancel request', async () => {
      const trader = await createFundedTrader({ usdt: '4000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      const initialNonce = await readKeeperNonce();
      await storeFillWithoutBroadcast();
      await trader.user.call(api.requestDexCancel, { params: { id: order.id } });
      await trader.syncOrder(order);
      await expect.poll(readKeeperNonce).toBe(initialNonce + 1);
      expect(await trader.getBalance('usdt')).toBe('4000');
    });

    test('stops filling for a maker who makes fills revert', async () => {
      const trader = await createFundedTrader({ usdt: '4000' });
      await trader.placeLimitOrder('buy', '1', '4000');
      const initialNonce = await readKeeperNonce();
      const setMakerCode = (code: string) =>
        getLocalChain().provider.send('anvil_setCode', [trader.address, code]);
      for (let failureCount = 1; failureCount <= MAX_DAILY_FAILED_FILLS; failureCount += 1) {
        await storeFillWithoutBroadcast();
        await setMakerCode(REVERT_BYTECODE);
        await runKeeper(world.ctx, getNode());
        await expect.poll(readKeeperNonce).toBe(initialNonce + failureCount);
        await setMakerCode('0x');
        world.clock.advance(MINUTE);
      }
      await runKeeper(world.ctx, getNode());
      expect(await readKeeperNonce('pending')).toBe(initialNonce + MAX_DAILY_FAILED_FILLS);
    });

    test('sends one fill when two keepers run concurrently', async () => {
      const trader = await createFundedTrader({ usdt: '4000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      const initialNonce = await readKeeperNonce('pending');
      await Promise.allSettled([runKeeper(world.ctx, getNode()), runKeeper(world.ctx, getNode())]);
      expect((await waitUntilClosed(trader, order)).status).toBe('filled');
      expect(await readKeeperNonce('pending')).toBe(initialNonce + 1);
    });

    test('reopens an order whose fill is removed by a reorganisation', async () => {
      const trader = await createFundedTrader({ usdt: '4000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      await waitUntilClosed(trader, order);
      await getLocalChain().reorganize(1);
      expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', received: null });
      world.clock.advance(MINUTE);
      expect((await waitUntilClosed(trader, order)).status).toBe('filled');
    });

    test('replaces a fill that times out, then fills the order again', async () => {
      const trader = await createFundedTrader({ usdt: '4000' });
      const order = await trader.placeLimitOrder('buy', '1', '4000');
      const initialNonce = await readKeeperNonce();
      await getLocalChain().setAutomine(false);
      await trader.syncOrder(order);
      world.clock.advance(4 * MINUTE);
      await trader.syncOrder(order);
      await getLocalChain().mine(1);
      await getLocalChain().setAutomine(true);
      expect((await waitUntilClosed(trader, order)).status).toBe('filled');
      expect(await readKeeperNonce()).toBe(initialNonce + 2);
    });
  });
}
