import { expect, test } from '@playwright/test';
import { listDexOrders } from '@sycee/domain/api/dex';
import { deployDex } from '../../dev/dex/local-dex';
import { createTrader } from '../../dev/dex/test-trader';
import { detail, enterPin, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { confirmLimitOrder, enterLimitOrder, openDexTrade } from '../support/dex';
import { shoot } from '../support/shoot';
import { sheet } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'] });
test.beforeAll(async () => {
  const dex = await deployDex(world, 'ethereum');
  await dex.enableLimitOrders();
});

test('a DEX limit buy appears in open orders, and cancelling it sets "cancelled"', async () => {
  const { user } = await createTrader(world, 'ethereum', { eth: '0.1', usdt: '2000' });
  const page = await world.open(user);
  await openDexTrade(page);
  await enterLimitOrder(page, '0.5', '2800');
  await expect(detail(page, 'You pay')).toContainText('1,400 USDT');
  await shoot(page, 'dex-limit');
  await tap(page, 'Buy ETH');
  await expect(detail(sheet(page), 'Minimum output')).toContainText('0.5 ETH');
  await shoot(page, 'dex-limit-review');
  const row = await confirmLimitOrder(page, 'Buy ETH');
  await expect(row).toContainText('0.5 ETH at 2,800 USDT');
  await row.scrollIntoViewIfNeeded();
  await shoot(page, 'dex-open-orders');

  await tap(row, 'Cancel');
  await expect(detail(sheet(page), 'Network fee')).toContainText('ETH');
  await shoot(page, 'dex-cancel');
  await tap(sheet(page), 'Cancel order');
  await enterPin(page);
  await expect(text(page, 'No open orders')).toBeVisible();
  await tap(page, 'Order history');
  await expect(detail(page, 'Buy ETH')).toContainText('Cancelled');
  const { items } = await user.call(listDexOrders, { query: {} });
  expect(items).toMatchObject([{ status: 'cancelled' }]);
});
