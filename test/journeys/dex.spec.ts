import { expect, type Page, test } from '@playwright/test';
import { getDexContracts } from '@sycee/domain/dex/contracts';
import { approveCall } from '@sycee/domain/evm/calls';
import { deployDex, type LocalDex } from '../../dev/dex/local-dex';
import { createTrader } from '../../dev/dex/test-trader';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { confirmLimitOrder, enterLimitOrder, openDexTrade } from '../support/dex';
import { shoot } from '../support/shoot';
import { sheet } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'] });
let dex: LocalDex;

test.beforeAll(async () => {
  dex = await deployDex(world, 'ethereum');
  await dex.enableLimitOrders();
});
test.beforeEach(() => dex.setPrice('eth', 3000));

async function openTradeScreen(balances: Record<string, string>) {
  const trader = await createTrader(world, 'ethereum', balances);
  const page = await world.open(trader.user);
  await openDexTrade(page);
  return { trader, page };
}

async function confirmMarketTrade(page: Page) {
  await tap(sheet(page), 'Place order');
  await enterPin(page);
}

test('a market buy shows its route and each transaction’s fee, then fills', async () => {
  const { trader, page } = await openTradeScreen({ eth: '0.1', usdt: '2000' });
  const { router } = getDexContracts(world.chain('ethereum').chain);
  const usdt = String(trader.getToken('usdt').contract);
  await trader.wallet.sendCall('ethereum', approveCall(usdt, router, 10_000_000n));
  await expect(detail(page, 'Available')).toContainText('2,000 USDT');
  await shoot(page, 'dex-empty');
  await field(page, 'Amount (ETH)').fill('0.5');
  await expect(detail(page, 'Route')).toContainText('Uniswap V3 0.05%');
  await expect(detail(page, 'Minimum output')).toContainText('0.4975 ETH');
  await shoot(page, 'dex-market');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await field(page, 'Custom slippage').fill('6');
  await expect(page.getByRole('alert')).toContainText('Enter 0.1% to 5%.');
  await shoot(page, 'dex-slippage');
  await field(page, 'Custom slippage').fill('2');
  await tap(page, 'Buy ETH');
  await expect(detail(sheet(page), 'Minimum output')).toContainText('0.49 ETH');
  for (const step of ['Reset approval to 0', /^Approve 1,500\.\d+ USDT$/, 'Swap']) {
    await expect(detail(sheet(page), step)).toContainText(/0\.0\d+ ETH/);
  }
  await shoot(page, 'dex-market-review');
  await confirmMarketTrade(page);
  await expect(detail(page, 'You got')).toContainText('0.5 ETH');
  expect(Number(await trader.getBalance('eth'))).toBeCloseTo(0.6, 2);
  await shoot(page, 'dex-market-receipt');
});

test('a limit sell fills when the pools move past its price', async () => {
  const { trader, page } = await openTradeScreen({ eth: '2' });
  await tab(page, 'Sell').click();
  await enterLimitOrder(page, '1', '3200');
  await tap(page, 'Sell ETH');
  await expect(detail(sheet(page), 'Wrap 1 ETH')).toBeVisible();
  await shoot(page, 'dex-limit-sell-review');
  await confirmLimitOrder(page, 'Sell ETH');
  expect(await trader.getBalance('usdt')).toBe('0');

  await dex.setPrice('eth', 3250);
  await expect(text(page, 'No open orders')).toBeVisible();
  await tap(page, 'Order history');
  await expect(detail(page, 'Sell ETH')).toContainText('Filled');
  await shoot(page, 'dex-history');
  await detail(page, 'Sell ETH').click();
  await expect(detail(page, 'You got')).toContainText(/3,24\d\.\d+ USDT/);
  expect(Number(await trader.getBalance('usdt'))).toBeGreaterThan(3240);
  await shoot(page, 'dex-limit-receipt');
});

test('a trade’s row in Activity opens its order', async () => {
  const trader = await createTrader(world, 'ethereum', { eth: '2' });
  await trader.sendTrade(await trader.prepareTrade('eth', 'usdt', '1'), 'sell');
  const page = await world.open(trader.user);
  await tab(page, 'Self-custody').click();
  await tab(page, 'Activity').click();
  await tap(page, /^Trade .*−1 ETH/);
  await expect(text(page, 'Market order · DEX')).toBeVisible();
  await expect(text(page, 'Sell 1 ETH')).toBeVisible();
});

test('a limit more than 50% from the pools’ price needs confirmation', async () => {
  const { page } = await openTradeScreen({ eth: '0.1', usdt: '2000' });
  await enterLimitOrder(page, '0.1', '4600');
  await tap(page, 'Buy ETH');
  await expect(sheet(page)).toContainText('50%');
  await expect(button(page, 'Place order')).toBeHidden();
});

test('a price move during the review aborts the trade before any gas is spent', async () => {
  const { trader, page } = await openTradeScreen({ eth: '0.1', usdt: '2000' });
  await tap(page, 'Max');
  await tap(page, 'Buy ETH');
  await dex.setPrice('eth', 3100);
  await confirmMarketTrade(page);
  await expect(sheet(page).getByRole('alert')).toContainText('The price moved past your slippage');
  expect([await trader.getBalance('eth'), await trader.getBalance('usdt')]).toEqual([
    '0.1',
    '2000',
  ]);
  await expect(button(page, 'Get a new quote')).toBeVisible();
  await shoot(page, 'dex-price-changed');
});

test('a retry after a lost broadcast reply swaps once', async () => {
  const { trader, page } = await openTradeScreen({ eth: '3' });
  await tab(page, 'Sell').click();
  await field(page, 'Amount (ETH)').fill('1');
  await tap(page, 'Sell ETH');
  await page.route('**/wallets/*/transactions', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.fulfill({ status: 504 });
  });
  await confirmMarketTrade(page);
  await expect(text(sheet(page), /No answer came/)).toBeVisible();
  await page.unrouteAll();
  await tap(sheet(page), 'Retry');
  await expect(detail(page, 'You got')).toContainText('USDT');
  expect(Number(await trader.getBalance('eth'))).toBeCloseTo(2, 2);
});
