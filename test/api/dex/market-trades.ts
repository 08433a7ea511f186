import { approveCall } from '@sycee/domain/evm/calls';
import { pow10, toDecimal } from '@sycee/domain/money/units';
import { describe, expect, test } from 'vitest';
import { createTrader } from '../../../dev/dex/test-trader';
import { scanLoopName } from '../../../server/src/chains/watcher';
import type { DexFixture } from './fixture';

export function describeMarketTrades(fixture: DexFixture): void {
  const {
    world,
    getLocalChain,
    getRouterAddress,
    createFundedTrader,
    getObserver,
    setPrice,
    waitUntilClosed,
    readAllowance,
  } = fixture;

  describe('quotes', () => {
    test.each([
      ['usdt', 'eth'],
      ['usdc', 'link'],
      ['usdt', 'dai'],
    ])('the %s input of an exact-output quote buys 3 %s', async (from, to) => {
      const { amountIn } = await getObserver().prepareTrade(from, to, '3', 'to');
      const { amountOut } = await getObserver().prepareTrade(from, to, toDecimal(amountIn, 6));
      expect(amountOut).toBeGreaterThanOrEqual(3n * pow10(18));
      expect(Number(toDecimal(amountOut, 18))).toBeCloseTo(3, 4);
    });

    test('price impact grows with the amount', async () => {
      const small = await getObserver().prepareTrade('usdt', 'eth', '100');
      const large = await getObserver().prepareTrade('usdt', 'eth', '1000000');
      // 1,000,000 into a reserve of 20,000,000 loses 1/21 of the output.
      expect([small.priceImpactBps, large.priceImpactBps]).toEqual([0, 475]);
    });

    test.each([
      ['a token without a pool', 'aave', '1', 'from'],
      ['an output above the reserves', 'usdt', '99999', 'to'],
      ['an input above 2^128', 'usdt', '9'.repeat(55), 'from'],
    ] as const)('rejects %s', async (_, from, amount, fixedSide) => {
      await expect(
        getObserver().prepareTrade(from, 'eth', amount, fixedSide),
      ).rejects.toMatchObject({
        code: 'dex_no_route',
      });
    });

    test.each(['ethereum', 'base'])(
      'a two-hop quote on %s takes two round trips',
      async (chain) => {
        const trader = await createTrader(world, chain);
        expect(await trader.countQuoteRoundTrips('dai', 'eth', '100')).toBe(2);
      },
    );
  });

  describe('market trades', () => {
    test.each([
      ['ethereum', 'eth', 'usdt', '1', ['v3']],
      ['ethereum', 'eth', 'link', '1', ['v2']],
      ['ethereum', 'dai', 'usdt', '100', ['v3', 'v3']],
      ['ethereum', 'link', 'usdc', '50', ['v2', 'v3']],
      ['ethereum', 'usdc', 'link', '100', ['v3', 'v2']],
      ['ethereum', 'eth', 'weth', '1', []],
      ['base', 'eth', 'usdc', '1', ['v3']],
    ])(
      'on %s, %s to %s pays exactly the quoted output',
      async (chain, from, to, amount, versions) => {
        const trader = await createTrader(world, chain, { [from]: amount, eth: '2' });
        const trade = await trader.prepareTrade(from, to, amount);
        expect(trade.route.map(({ version }) => version)).toEqual(versions);
        const order = await waitUntilClosed(trader, await trader.sendTrade(trade));
        expect(order).toMatchObject({ status: 'filled', received: order.expected });
        expect(await trader.getBalance(to)).toBe(order.expected);
      },
    );

    test.each(['link', 'weth'])('%s to eth pays the native coin', async (from) => {
      const trader = await createFundedTrader({ [from]: '50' });
      const order = await trader.sendTrade(await trader.prepareTrade(from, 'eth', '50'));
      expect((await waitUntilClosed(trader, order)).received).toBe(order.expected);
      expect(Number(await trader.getBalance('eth'))).toBeCloseTo(3 + Number(order.expected), 2);
    });

    test('with a USDT allowance of 10, a swap of 15 approves 0, approves 15 and swaps', async () => {
      const trader = await createFundedTrader({ usdt: '15' });
      const usdt = String(trader.getToken('usdt').contract);
      const approval = approveCall(usdt, getRouterAddress(), 10_000_000n);
      const { txHash } = await trader.wallet.sendCall('ethereum', approval);
      await getLocalChain().waitForReceipt(txHash);
      await world.runLoop(scanLoopName('ethereum'));
      const trade = await trader.prepareTrade('usdt', 'usdc', '15');
      expect(trade.steps.map(({ kind }) => kind)).toEqual(['resetAllowance', 'approve', 'swap']);
      expect((await waitUntilClosed(trader, await trader.sendTrade(trade))).status).toBe('filled');
      expect(await readAllowance('usdt', trader.address, getRouterAddress())).toBe(0n);
    });

    test('a price move beyond the slippage reverts the swap and leaves the balance', async () => {
      const trader = await createFundedTrader({ usdt: '500' });
      const staleTrade = await trader.prepareTrade('usdt', 'eth', '500');
      await setPrice('eth', 3150);
      const order = await waitUntilClosed(trader, await trader.sendTrade(staleTrade));
      expect(order).toMatchObject({ status: 'failed', received: null });
      expect(await trader.getBalance('usdt')).toBe('500');
    });
  });
}
