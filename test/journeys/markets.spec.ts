import { expect, test } from '@playwright/test';
import { conversionDesk } from '../../dev/prices/conversion-desk';
import { seedHistory } from '../../dev/prices/sample-history';
import { button, detail, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';

const world = browserWorld();
const { customer, openReserves } = conversionDesk(world);
test.beforeAll(() => seedHistory(world.ctx));

test('finds a coin, scrubs its chart and keeps it as a favourite', async () => {
  await openReserves({ USD: '10000' });
  const user = await customer({ btc: '1' });
  await user.accept(await user.quote({ asset: 'btc', amount: '0.1' }));
  await world.runLoop('prices');
  const page = await world.open(user);
  await tab(page, 'Markets').click();
  await expect(button(page, /^ETH.*\$3,120\.50.*%/)).toBeVisible();
  await shoot(page, 'markets');
  await page.getByRole('searchbox').fill('shiba');
  await expect(button(page, /^SHIB.*\$0\.00001234/)).toBeVisible();
  await tap(page, 'Clear');

  await tap(page, /^BTC/);
  await expect(detail(page, 'Market cap')).toContainText('$1.27T');
  await expect(detail(page, 'Volume, 24 h')).toContainText('$6.42K');
  await expect(text(page, 'Volume covers only Sycee’s own conversions.')).toBeVisible();
  const chart = page.getByRole('img', { name: 'Price chart' });
  await chart.waitFor();
  await shoot(page, 'markets-coin');
  await tab(page, '30d').click();
  await chart.hover({ position: { x: 300, y: 100 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 120, y: 100 } });
  await expect(detail(page, 'BTC')).not.toContainText('$64,213.00');
  await expect(text(page, /\d{4} \d\d:\d\d$/)).toBeVisible();
  await shoot(page, 'markets-coin-scrubbed');
  await page.mouse.up();
  await expect(detail(page, 'BTC')).toContainText('$64,213.00');

  await tap(page, 'Add to favourites');
  await tap(page, 'Back');
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await expect(button(page, /^ETH/)).toBeHidden();
  await expect(button(page, /^BTC/)).toBeVisible();
  await page.getByRole('radio', { name: 'DeFi' }).click();
  await expect(button(page, /^AAVE/)).toBeVisible();
});

test('dollar prices never appear under a euro sign', async () => {
  const page = await world.open(await customer({ usdt: '10', USD: '5' }));
  await tab(page, 'Custodial').click();
  await expect(detail(page, /^Total/)).toContainText('$15.00');
  await page.route(/fiat=EUR/, (route) => route.abort());
  await page.evaluate(() => window.sycee?.settings.setState({ fiat: 'EUR' }));
  await expect(detail(page, /^Total/)).toContainText('Price unknown');
  await tab(page, 'Markets').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(text(page, /€/)).toBeHidden();
});

test('the operator sets rates, the fee and a new currency, and a user converts by them', async () => {
  const page = await world.open(await world.signUp({ role: 'operator' }));
  async function upload(content: string) {
    const choosing = page.waitForEvent('filechooser');
    await tap(page, /^Upload a CSV file/);
    await (await choosing).setFiles({
      name: 'rates.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
  }
  await tab(page, 'Profile').click();
  await tap(page, /^Operator console/);
  await tap(page, 'Rates');
  await upload('Currency;Per USD\nSEK;ten');
  await expect(page.getByRole('alert')).toContainText('Line 2, "ten"');
  await shoot(page, 'console-rates');
  await upload('Currency;Per USD\r\nSEK;10,25\r\nNOK;10,5\r\n');
  await expect(text(page, '1 USD = 10.25 SEK')).toBeVisible();
  await shoot(page, 'console-rate-file');
  await tap(page, 'Set 2 rates');

  await page.getByRole('searchbox').fill('sek');
  await tap(page, /^SEK.*Sources: 1\/1/);
  await field(page, 'Your rate').fill('10');
  await shoot(page, 'console-rate');
  await tap(page, 'Set rate');
  await expect(text(page, /SEK \+2\.5%/)).toBeVisible();
  await tap(page, 'Set anyway');
  await expect(text(page, '$0.1000')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Conversion terms');
  await field(page, 'Fee').fill('25');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 10.');
  await shoot(page, 'console-conversion-terms');
  await field(page, 'Fee').fill('1,25');
  await tap(page, 'Save');
  await tap(page, 'Back');

  await tap(page, 'Currencies and cash');
  await tap(page, 'Turn on a currency');
  await page.getByRole('searchbox').fill('swedish');
  await tap(page, /^SEK/);
  await tap(page, 'Record SEK in or out');
  await field(page, 'Amount').fill('5000');
  await shoot(page, 'console-cash-record');
  await tap(page, 'Record');
  await expect(detail(detail(page, 'SEK'), 'Free reserve')).toContainText('5,000.00');
  await shoot(page, 'console-cash');

  const user = await customer({ usdt: '100' });
  await user.accept(await user.quote({ amount: '100', fiat: 'SEK' }));
  expect(await user.balance('SEK')).toBe('987.5');
});
