import * as api from '@sycee/domain/api/dex';
import { ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { pow10 } from '@sycee/domain/money/units';
import { DAY } from '@sycee/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import type { TestTrader } from '../../../dev/dex/test-trader';
import type { DexFixture } from './fixture';

export function describeLimitOrders(fixture: DexFixture): void {
  const {
    getKeeperAddress,
    createFundedTrader,
    getObserver,
    setPrice,
    waitUntilClosed,
    readAllowance,
    simulateFill,
    readKeeperNonce,
  } = fixture;

  describe('a limit buy of 1 ETH at 3000', () => {
    let trader: TestTrader;
    let order: Awaited<ReturnType<TestTrader['placeLimitOrder']>>;
    let initialKeeperBalance: number;

    beforeAll(async () => {
      await setPrice('eth', 3150);
      trader = await createFundedTrader({ usdt: '3500' });
      order = await trader.placeLimitOrder('buy', '1', '3000');
      initialKeeperBalance = Number(await trader.getBalance('eth', getKeeperAddress()));
    });

    test('is stored once when it is submitted concurrently', async () => {
      const submitOrder = () => trader.user.call(api.placeDexOrder, { body: order.body });
      await Promise.all([submitOrder(), submitOrder()]);
      const { items } = await trader.user.call(api.listDexOrders, { query: { asset: 'eth' } });
      expect(items).toMatchObject([{ id: order.id, status: 'open' }]);
    });

    test.each([{ minimum: '0.1' }, { signature: `0x${'0'.repeat(130)}` }])(
      'is rejected when submitted with %j',
      async (changes) => {
        const body = { ...order.body, ...changes };
        await expect(trader.user.call(api.placeDexOrder, { body })).rejects.toMatchObject({
          code: 'dex_order_signature_invalid',
        });
      },
    );

    test.each([api.getDexOrder, api.requestDexCancel])(
      'is not found by another user at $path',
      async (endpoint) => {
        const request = getObserver().user.call(endpoint, { params: { id: order.id } });
        await expect(request).rejects.toMatchObject({ code: 'not_found' });
      },
    );

    test('commits its funds against a second order', async () => {
      await expect(trader.placeLimitOrder('buy', '1', '1000')).rejects.toMatchObject({
        code: 'dex_funds_committed',
      });
    });

    test('cannot be filled through the filler by another sender', async () => {
      await expect(simulateFill(trader, order, trader.address)).rejects.toThrow('not the keeper');
    });

    test('stays open while the surplus is below the gas cost', async () => {
      await setPrice('eth', 2998);
      const { amountOut } = await trader.prepareTrade('usdt', 'eth', '3000');
      expect(amountOut).toBeGreaterThan(pow10(18));
      const keeperNonce = await readKeeperNonce('pending');
      await trader.syncOrder(order);
      expect(await readKeeperNonce('pending')).toBe(keeperNonce);
      expect(await trader.getBalance('usdt')).toBe('3500');
    });

    test('fills at 2900 and pays the surplus to the maker', async () => {
      const initialBalance = Number(await trader.getBalance('eth'));
      await setPrice('eth', 2900);
      const { status, received } = await waitUntilClosed(trader, order);
      expect(status).toBe('filled');
      expect(Number(received)).toBeCloseTo(3000 / 2900, 2);
      expect(Number(await trader.getBalance('eth'))).toBeCloseTo(
        initialBalance + Number(received),
        12,
      );
      expect(await trader.getBalance('usdt')).toBe('500');
    });

    test('has reimbursed the keeper’s gas', async () => {
      const profit =
        Number(await trader.getBalance('eth', getKeeperAddress())) - initialKeeperBalance;
      expect(profit).toBeGreaterThanOrEqual(0);
      expect(profit).toBeLessThan(0.0003);
    });

    test('has left the filler without a balance or an allowance', async () => {
      const filler = String(order.signing?.filler);
      for (const asset of ['eth', 'weth', 'usdt']) {
        expect(await trader.getBalance(asset, filler)).toBe('0');
      }
      expect(await readAllowance('usdt', trader.address, filler)).toBe(0n);
      expect(await readAllowance('weth', filler, ORDER_PROTOCOL)).toBe(0n);
    });
  });

  test('an order with a lifetime above 30 days is rejected', async () => {
    const trader = await createFundedTrader({ usdt: '100' });
    await expect(trader.placeLimitOrder('buy', '1', '100', 31 * DAY)).rejects.toMatchObject({
      code: 'dex_order_expiry_invalid',
    });
  });
}
