import { expect, test } from '@playwright/test';
import { runCustody } from '../../dev/custody/faucet';
import { button, detail, field, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { openMerchantScreen } from '../support/merchant';
import { shoot } from '../support/shoot';

const world = browserWorld({ chains: ['ethereum'] });

test('the merchant creates a 50 USDT order, 50 arrives in time, and it becomes paid', async () => {
  await runCustody(world, 'ethereum');
  const merchant = await world.signUp();
  const page = await openMerchantScreen(world, merchant);
  await field(page, 'Store name').fill('Corner Coffee');
  await page.getByRole('radio', { name: 'Food and drink' }).click();
  await shoot(page, 'merchant-register');
  await tap(page, 'Register store');
  await expect(detail(page, 'API key')).toContainText('sycee_sk_');
  await shoot(page, 'merchant-api-key');
  await tap(page, 'Done');
  await expect(text(page, /No orders yet/)).toBeVisible();
  await shoot(page, 'merchant-empty');

  await tap(page, 'New payment order');
  await field(page, 'Amount').fill('50');
  await expect(text(page, 'About $50.00')).toBeVisible();
  await shoot(page, 'merchant-new-order');
  await tap(page, 'Create order');
  await expect(text(page, /^Awaiting payment · 1[45]:\d\d$/)).toBeVisible();
  await shoot(page, 'merchant-order-awaiting');

  await tap(page, 'Copy Address on Ethereum');
  const address = await page.evaluate(() => navigator.clipboard.readText());
  await world.chain('ethereum').pay(address, 'usdt', '50');
  await expect(text(page, /^Confirming$/)).toBeVisible();
  await shoot(page, 'merchant-order-confirming');
  await world.chain('ethereum').finalize();
  await expect(text(page, /^Paid$/)).toBeVisible();
  await expect(detail(page, 'Received')).toContainText('50 of 50 USDT');
  await shoot(page, 'merchant-order-paid');

  await tap(page, 'Done');
  await expect(button(page, / 50 USDT Paid$/)).toBeVisible();
  await expect(detail(page, 'Takings')).toContainText('50 USDT1 paid order');
  expect(await merchant.balance('usdt')).toBe('50');
});
