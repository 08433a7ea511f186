import { expect, type Page, test } from '@playwright/test';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import { mineUntil } from '../../dev/custody/faucet';
import { conversionDesk } from '../../dev/prices/conversion-desk';
import { accountKeysOf } from '../../dev/world/test-keys';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';

const world = browserWorld({ chains: ['ethereum'] });
const { customer, openReserves, setPrice } = conversionDesk(world);
test.beforeAll(() => openReserves({ USD: '100000', EUR: '100000' }));

async function openConvert(holdings: Record<string, string>) {
  const user = await customer(holdings);
  const page = await world.open(user);
  await tab(page, 'Custodial').click();
  await tap(page, 'Convert');
  return { user, page };
}

/** Real time passes, for the server and for the phone's steady clock. */
async function pass(page: Page, ms: number) {
  world.clock.advance(ms);
  await page.evaluate((ahead) => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + ahead;
  }, ms);
}

test('converts to euros, shares the receipt, and converts the cash back', async () => {
  const { user, page } = await openConvert({ usdt: '1250' });
  await expect(text(page, /needs a verified identity\.\sMinimum .* business day/)).toBeVisible();
  await shoot(page, 'convert-empty');
  await tap(page, 'Currency: USD');
  await button(page, /^EUR/).waitFor();
  await shoot(page, 'convert-currencies');
  await tap(page, /^EUR/);
  await field(page, 'You convert').fill('2000');
  await expect(page.getByRole('alert')).toHaveText('The balance is not enough.');
  await expect(button(page, /^Convert to/)).toBeDisabled();
  await shoot(page, 'convert-refused');

  await field(page, 'You get').fill('457,70');
  await expect(field(page, 'You convert')).toHaveValue('500');
  await tap(page, '50%');
  await expect(field(page, 'You get')).toHaveValue('572.12');
  await field(page, 'You convert').fill('500');
  await expect(button(page, 'Convert to €457.70')).toBeEnabled();
  await expect(detail(page, 'Rate')).toContainText('1 USDT = €0.9200');
  await expect(detail(page, 'Fee (0.5%)')).toContainText('−€2.30');
  await expect(detail(page, 'Left of today’s limit')).toContainText('€8,740.00');
  await expect(page.getByRole('timer')).toHaveText(/Rate locked for \d+ s/);
  await shoot(page, 'convert');
  await tap(page, 'Convert to €457.70');
  await expect(text(page, 'Convert 500 USDT to €457.70')).toBeVisible();
  await enterPin(page);

  await expect(detail(page, 'You got')).toContainText('€457.70');
  expect([await user.balance('usdt'), await user.balance('EUR')]).toEqual(['750', '457.7']);
  await shoot(page, 'convert-receipt');
  await tap(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/You converted: 500 USDT\nRate: 1 USDT = €0.9200[\s\S]*Reference: SY-/);

  await tap(page, 'Done');
  // 750 USDT plus €457.70 at 0.92.
  await expect(detail(page, 'Total balance')).toContainText('$1,247.50');
  await tap(page, 'Convert');
  await tap(page, 'Currency: USD');
  await tap(page, /^EUR/);
  await tap(page, 'Switch direction');
  await tap(page, 'Max');
  await tap(page, 'Convert to 495.021739 USDT');
  await enterPin(page);
  await tap(page, 'Done');
  expect(await user.balance('EUR')).toBe('0');
  await tap(page, 'Convert');
  await tap(page, 'Conversions');
  await expect(button(page, /^(Bought|Sold) USDT/)).toHaveCount(2);
  await shoot(page, 'convert-history');
});

test('never converts at a rate that was not seen, and keeps Max exact', async () => {
  await setPrice('eth', '3000');
  const { user, page } = await openConvert({ eth: '0.123456789' });
  await tap(page, 'Max');
  for (let flips = 0; flips < 10; flips += 1) await tap(page, 'Switch direction');
  await expect(field(page, 'You convert')).toHaveValue('0.123456789');

  await tap(page, 'Convert to $368.51');
  await setPrice('eth', '2900');
  await pass(page, 31 * SECOND);
  await enterPin(page);
  await expect(page.getByRole('alert')).toHaveText('The quote ran out, so nothing was converted.');
  await expect(
    text(page, 'The rate moved from $3,000.00 to $2,900.00. You get $12.29 less.'),
  ).toBeVisible();
  await expect(button(page, 'Convert to $356.22')).toBeEnabled();
  expect(await user.balance('eth')).toBe('0.123456789');
  await shoot(page, 'convert-renewed');

  await page.context().setOffline(true);
  await page.evaluate((behind) => {
    const now = Date.now;
    Date.now = () => now() - behind;
  }, HOUR);
  await pass(page, 5 * MINUTE);
  await expect(page.getByRole('timer')).toHaveText('Quote expired');
  await expect(button(page, 'No connection')).toBeDisabled();
  await shoot(page, 'convert-offline');
  await page.context().setOffline(false);

  // The conversion goes through, and its answer is lost.
  await page.route('**/convert', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Convert to $356.22');
  await enterPin(page);
  await expect(detail(page, 'You converted')).toContainText('0.123456789 ETH');
  expect([await user.balance('eth'), await user.balance('USD')]).toEqual(['0', '356.22']);
});

test('from self-custody it deposits, waits, survives a restart and offers the quote', async () => {
  const user = await customer({});
  const chain = world.chain('ethereum');
  await chain.pay(accountKeysOf(user).evm, 'eth', '1');
  await chain.pay(accountKeysOf(user).evm, 'usdt', '300');
  const page = await world.open(user);
  await tap(page, 'Convert to cash');
  await button(page, /^USDT.*Ethereum · /).waitFor();
  await shoot(page, 'convert-from-wallet');
  await tap(page, /^USDT.*Ethereum · /);
  await field(page, /^Amount/).fill('200');
  await tap(page, 'Review and confirm');
  await tap(page, 'Confirm');
  await enterPin(page);
  await expect(text(page, /^\d+ of \d+$/)).toBeVisible();
  await shoot(page, 'convert-from-wallet-waiting');

  await page.goto(world.appUrl);
  await enterPin(page);
  await expect(text(page, '200 USDT is on its way to be converted.')).toBeVisible();
  await tap(page, 'View');
  await mineUntil(world, async () => (await user.balance('usdt')) === '200');
  await expect(button(page, 'Convert to $199.00')).toBeEnabled();
  await shoot(page, 'convert-from-wallet-ready');
  await tap(page, 'Convert to $199.00');
  await enterPin(page);
  await tap(page, 'Done');
  expect(await user.balance('USD')).toBe('199');
  await expect(text(page, /ready to convert/)).toBeHidden();
});
