import { expect, type Page, test } from '@playwright/test';
import { getExchangeTerms } from '@sycee/domain/api/exchange';
import { DAY } from '@sycee/domain/time';
import { createExchangeTrader } from '../../dev/exchange/exchange-trader';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { fillLimitOrder, openTrade } from '../support/trade';

const world = browserWorld();

const getRows = (page: Page, name: string) =>
  page.getByRole('list', { name }).getByRole('listitem');

/** Six levels a side, from 3,120 down and from 3,121 up. The best level of each holds 0.4 ETH. */
async function seedBook() {
  const maker = await createExchangeTrader(world, { eth: '20', usdt: '60000' });
  for (const [index, amount] of ['0.4', '1.25', '0.082', '2.5', '0.75', '1.1'].entries()) {
    await maker.placeLimit('sell', amount, String(3121 + index * 1.5));
    await maker.placeLimit('buy', amount, String(3120 - index * 1.5));
  }
  return maker;
}

// Expiry empties the book for the next test.
test.afterEach(async () => {
  world.clock.advance(31 * DAY);
  await world.runLoop('exchange.sweep');
  await world.runLoop('prices');
});

test('a limit buy fills in part, follows the book live, and its remainder is cancelled', async () => {
  const maker = await seedBook();
  const buyer = await createExchangeTrader(world, { usdt: '5000' });
  const page = await world.open(buyer);
  await openTrade(page, 'ETH');
  await expect(getRows(page, 'Sell orders').first()).toHaveText(/3,121.00\s*0.4000/);
  await shoot(page, 'trade-empty');

  await fillLimitOrder(page, { price: '3121', amount: '1' });
  await expect(detail(page, 'Fills now')).toContainText('0.4 ETH');
  await shoot(page, 'trade-limit');
  await tap(page, 'Buy ETH');
  await expect(text(page, '$3,125.37')).toBeVisible();
  await shoot(page, 'trade-review');
  await tap(page, 'Place order');
  await enterPin(page);
  await expect(text(page, 'Partly filled')).toBeVisible();
  await tap(page, 'Done');
  await expect(getRows(page, 'Buy orders').first()).toHaveText(/3,121.00\s*0.6000/);

  await maker.placeMarket('sell', '0.25');
  await expect(getRows(page, 'Buy orders').first()).toHaveText(/3,121.00\s*0.3500/);
  await expect(getRows(page, 'Open orders')).toContainText('0.65 filled');
  await getRows(page, 'Open orders').scrollIntoViewIfNeeded();
  await shoot(page, 'trade-open-order');
  await tap(page, 'Cancel');
  await expect(detail(page, 'Available')).toContainText('2,968.072 USDT');
  await tab(page, 'Trades').click();
  await expect(getRows(page, 'Trades').first()).toContainText('0.2500');
  await shoot(page, 'trade-recent-trades');

  await tap(page, 'Order history');
  await button(page, /^Buy ETH.*Cancelled/).waitFor();
  await shoot(page, 'trade-history');
  await tap(page, /^Buy ETH.*Cancelled/);
  await expect(text(page, 'Fee 0.78025 USDT')).toBeVisible();
  await shoot(page, 'trade-order');
  expect(await buyer.getBalances()).toEqual({ eth: '0.65', usdt: '2968.07295' });
});

test('Max sells every whole lot at the market', async () => {
  await seedBook();
  const seller = await createExchangeTrader(world, { eth: '0.50005' });
  const page = await world.open(seller);
  await openTrade(page, 'ETH');
  await tab(page, 'Sell').click();
  await tap(page, 'Max');
  await tap(page, 'Sell ETH');
  await tap(page, 'Place order');
  await enterPin(page);
  await expect(detail(page, 'You got')).toContainText('1,556.7303 USDT');
  expect(await seller.balance('eth')).toBe('0.00005');
});

test('retrying after a lost reply places one order', async () => {
  await seedBook();
  const buyer = await createExchangeTrader(world, { usdt: '5000' });
  const page = await world.open(buyer);
  await page.route(
    '**/exchange/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openTrade(page, 'ETH');
  await field(page, 'Amount (ETH)').fill('0.1');
  await tap(page, 'Buy ETH');
  await tap(page, 'Place order');
  await enterPin(page);
  await expect(text(page, /the order may have been placed/)).toBeVisible();
  await tap(page, 'Place order');
  await enterPin(page);
  await expect(text(page, /^Filled$/)).toBeVisible();
  expect(await buyer.balance('eth')).toBe('0.1');
});

test('a limit price more than 50% from the market is placed only after a confirmation', async () => {
  const page = await world.open(await createExchangeTrader(world, { usdt: '5000' }));
  await openTrade(page, 'ETH');
  await fillLimitOrder(page, { price: '312', amount: '1' });
  await tap(page, 'Buy ETH');
  await expect(text(page, /more than 50% from the market price of 3,120.50 USDT/)).toBeVisible();
  await expect(button(page, 'Place order')).toBeHidden();
  await shoot(page, 'trade-far-price');
  await tap(page, 'Use this price');
  await tap(page, 'Place order');
  await enterPin(page);
  await expect(text(page, /^Open$/)).toBeVisible();
});

test('an operator changes the exchange’s terms', async () => {
  const page = await world.open(await world.signUp({ role: 'operator' }));
  await tab(page, 'Profile').click();
  await tap(page, /^Operator console/);
  await tap(page, 'Exchange');
  await tap(page, /^LTC\/USDT/);
  await page.getByRole('switch', { name: /^Pause trading/ }).click();
  await shoot(page, 'console-exchange-pair');
  await tap(page, 'Save');
  await expect(button(page, /^LTC\/USDT.*Paused/)).toBeVisible();
  await tap(page, /^Fees and price guard/);
  await field(page, 'Price guard').fill('2.5');
  await shoot(page, 'console-exchange-policy');
  await tap(page, 'Save');
  await expect(button(page, /Guard 2.5%/)).toBeVisible();
  await shoot(page, 'console-exchange');
  expect((await world.call(getExchangeTerms)).policy.priceGuardBps).toBe(250);
});
