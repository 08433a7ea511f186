import * as api from '@sycee/domain/api/dex';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import { id as hashSignature } from 'ethers';
import { beforeAll, describe, expect, test } from 'vitest';
import type { TestTrader } from '../../../dev/dex/test-trader';
import type { DexFixture } from './fixture';

const getErrorSelector = (signature: string) => hashSignature(signature).slice(2, 10);

export function describeCancellationAndExpiry(fixture: DexFixture): void {
  const {
    world,
    getLocalChain,
    createFundedTrader,
    getObserver,
    waitUntilClosed,
    simulateFill,
    readKeeperNonce,
  } = fixture;

  describe('cancellation of an order that the pools cross', () => {
    let trader: TestTrader;
    let order: api.DexOrder;

    beforeAll(async () => {
      trader = await createFundedTrader({ usdt: '4000' });
      order = await trader.placeLimitOrder('buy', '1', '4000');
      await trader.user.call(api.requestDexCancel, { params: { id: order.id } });
    });

    test('a cancel request stops the keeper', async () => {
      const keeperNonce = await readKeeperNonce('pending');
      await trader.syncOrder(order);
      expect(await readKeeperNonce('pending')).toBe(keeperNonce);
    });

    test('the status stays open while the protocol accepts the order', async () => {
      await expect(simulateFill(trader, order)).rejects.toThrow('router call reverted');
      expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', cancelling: true });
    });

    test('the status is cancelled once the protocol rejects the order', async () => {
      await trader.sendCancellation(order);
      expect((await waitUntilClosed(trader, order)).status).toBe('cancelled');
      await expect(simulateFill(trader, order)).rejects.toThrow(
        getErrorSelector('InvalidatedOrder()'),
      );
    });
  });

  describe('an order with a lifetime of one hour', () => {
    let trader: TestTrader;
    let order: api.DexOrder;

    beforeAll(async () => {
      trader = await createFundedTrader({ usdt: '1000' });
      order = await trader.placeLimitOrder('buy', '1', '1000', HOUR);
    });

    test('is unfunded after the maker spends its funds', async () => {
      const { txHash } = await trader.wallet.send('ethereum', 'usdt', getObserver().address, '1');
      await getLocalChain().waitForReceipt(txHash);
      world.clock.advance(58 * MINUTE);
      expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', unfunded: true });
    });

    test('is expired after the hour', async () => {
      world.clock.advance(2 * MINUTE);
      expect((await trader.syncOrder(order)).status).toBe('expired');
    });

    test('is rejected by the protocol after its expiry', async () => {
      const timestamp = Math.ceil(Date.parse(order.expiresAt) / SECOND) + 1;
      await getLocalChain().provider.send('evm_mine', [timestamp]);
      await expect(simulateFill(trader, order)).rejects.toThrow(getErrorSelector('OrderExpired()'));
    });
  });
}
