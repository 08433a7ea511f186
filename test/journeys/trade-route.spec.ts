import { expect, type Page, test } from '@playwright/test';
import { deposit, fundGas, mineUntil } from '../../dev/custody/faucet';
import { deployDex } from '../../dev/dex/local-dex';
import { createTrader } from '../../dev/dex/test-trader';
import { createExchangeTrader } from '../../dev/exchange/exchange-trader';
import { button, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { openTrade } from '../support/trade';
import { sheet } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'] });

// The pools are at 3,120.5, so the exchange is better for a buy and the DEX for a sell.
test.beforeAll(async () => {
  await deployDex(world, 'ethereum');
  await fundGas(world);
  const maker = await createExchangeTrader(world, { eth: '5', usdt: '20000' });
  await maker.placeLimit('sell', '5', '3100');
  await maker.placeLimit('buy', '5', '3050');
});

async function confirmTransfer(page: Page) {
  await tap(page, 'Review and confirm');
  await tap(page, 'Confirm');
  await enterPin(page);
  await expect(text(page, 'On its way')).toBeVisible();
}

test('a buy on the better venue deposits the funds, resumes after a restart and trades', async () => {
  const { user } = await createTrader(world, 'ethereum', { eth: '1', usdt: '2000' });
  const page = await world.open(user);
  await openTrade(page, 'ETH');
  await field(page, 'Amount (ETH)').fill('0.5');
  await expect(tab(page, /^CEX/)).toContainText(/Best.*1,553.10 USDT/);
  await expect(text(page, /1,568.64 USDT first moves from your self-custody wallet/)).toBeVisible();
  await shoot(page, 'trade-route-offer');
  await tap(page, 'Move funds and buy');
  await confirmTransfer(page);
  await shoot(page, 'trade-route-waiting');

  await page.goto(world.appUrl);
  await enterPin(page);
  await expect(
    text(page, 'Funds are moving for your order: Buy 0.5 ETH on the CEX.'),
  ).toBeVisible();
  await shoot(page, 'trade-route-notice');
  await tap(page, 'View');
  await mineUntil(world, async () => (await user.balance('usdt')) !== '0');
  await button(page, 'Place order').waitFor();
  await shoot(page, 'trade-route-review');
  await tap(page, 'Place order');
  await enterPin(page);
  await expect(text(page, /^Filled$/)).toBeVisible();
  expect([await user.balance('eth'), await user.balance('usdt')]).toEqual(['0.5', '15.54']);

  await tap(page, 'Done');
  await tap(page, 'Back');
  await expect(tab(page, 'Wallet')).toBeVisible();
  await expect(text(page, /for your order/)).toBeHidden();
});

test('a sell on the DEX withdraws custodial funds and then swaps them', async () => {
  const { user } = await createTrader(world, 'ethereum', {});
  await deposit(world, user, 'eth', '1');
  const page = await world.open(user);
  await openTrade(page, 'ETH');
  await tab(page, 'Sell').click();
  await field(page, 'Amount (ETH)').fill('0.5');
  await expect(tab(page, /^DEX/)).toContainText('Best');
  await tab(page, /^DEX/).click();
  await button(page, 'Move funds and sell').waitFor();
  await shoot(page, 'trade-route-offer-dex');
  await tap(page, 'Move funds and sell');
  await confirmTransfer(page);

  await mineUntil(world, () => sheet(page).isVisible());
  await tap(sheet(page), 'Place order');
  await enterPin(page);
  await expect(text(page, /^Filled$/)).toBeVisible();
});
