import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { MINUTE } from '@sycee/domain/time';
import { decodeQR } from 'qr/decode.js';
import sharp from 'sharp';
import { palettes } from '../../app/src/theme/palette';
import { runCustody } from '../../dev/custody/faucet';
import { createTestStore, type TestStore } from '../../dev/merchant/test-store';
import { repositoryRoot } from '../../dev/settings';
import { startWorld, type World } from '../../dev/world/world';
import { detail, field, tap, text } from '../support/actions';

const CHAINS = ['ethereum', 'tron'];
const ETHEREUM_USDT = '0xdAC17F958D2ee523a2206206994597C13D831ec7';

const VARIANTS = [
  {
    directory: '390-light-en',
    options: { locale: 'en-GB', colorScheme: 'light', viewport: { width: 390, height: 844 } },
    expected: {
      awaiting: 'Awaiting payment',
      topUp: '1 USDT is still due',
      paid: 'The store has received your payment.',
      expired: 'Do not pay this order',
      amount: 'Amount',
      continue: 'Continue',
      unknownLink: 'This link cannot be used',
    },
  },
  {
    directory: '320-dark-zh',
    options: { locale: 'zh-CN', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
    expected: {
      awaiting: '等待付款',
      topUp: '还需支付 1 USDT',
      paid: '店铺已收到你的付款',
      expired: '请勿再支付此订单',
      amount: '金额',
      continue: '继续',
      unknownLink: '此链接无法使用',
    },
  },
] as const;

let world: World;
let store: TestStore;

test.beforeAll(async () => {
  world = await startWorld({ chains: CHAINS, env: { ROLE: 'api' } });
  for (const chain of CHAINS) await runCustody(world, chain);
  store = await createTestStore(world);
});
test.afterAll(() => world.stop());

async function openOrderOf50(page: Page, description = 'Gift card') {
  const order = await store.createOrder({ amount: '50', fiat: 'EUR', description });
  await page.goto(order.paymentUrl);
  return order;
}

async function readQrCode(page: Page): Promise<string> {
  const image = await page.getByRole('img', { name: 'Payment QR code' }).screenshot();
  const { data, info } = await sharp(image).resize(684).raw().toBuffer({ resolveWithObject: true });
  return decodeQR({ width: info.width, height: info.height, data });
}

for (const { directory, options, expected } of VARIANTS) {
  /** Like `shoot`, for pages whose language and theme come from the browser. */
  async function capturePage(page: Page, name: string) {
    if (!test.info().config.metadata.shoot) return;
    const path = `${repositoryRoot}.screens/${directory}/${name}.png`;
    await page.screenshot({ path, fullPage: true });
    expect.soft((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }

  test.describe(options.locale, () => {
    test.use(options);

    test('follows an order from awaiting through underpaid to paid', async ({ page }) => {
      const order = await openOrderOf50(page);
      await expect(page.getByRole('heading')).toHaveText('50 USDT');
      await expect(text(page, expected.awaiting)).toBeVisible();
      await capturePage(page, 'checkout-awaiting');
      await store.payOnChain(order, '49');
      await expect(text(page, expected.topUp)).toBeVisible();
      await capturePage(page, 'checkout-underpaid');
      await store.payOnChain(order, '1');
      await expect(text(page, expected.paid)).toBeVisible();
      await capturePage(page, 'checkout-paid');
    });

    test('withdraws the address when the order expires', async ({ page }) => {
      const order = await openOrderOf50(page);
      world.clock.advance(15 * MINUTE);
      await expect(text(page, expected.expired)).toBeVisible();
      expect(await page.content()).not.toContain(order.depositAddress);
      await capturePage(page, 'checkout-expired');
    });

    test('the standing page creates an order for the typed amount', async ({ page }) => {
      await page.goto(store.paymentUrl);
      await page.getByRole('radio', { name: 'USDC' }).check();
      await field(page, expected.amount).fill('2,500');
      await tap(page, expected.continue);
      await expect(page.getByRole('alert')).toContainText('2,500');
      await capturePage(page, 'checkout-storefront');
      await field(page, expected.amount).fill('2,5');
      await tap(page, expected.continue);
      await expect(page.getByRole('heading')).toHaveText('2.5 USDC');
    });

    test('a mistyped link gets an explanation', async ({ page }) => {
      expect((await page.goto(`${world.url}/pay/123`))?.status()).toBe(404);
      await expect(page.getByRole('heading')).toHaveText(expected.unknownLink);
    });
  });
}

test('the QR code asks for the token, chain, address and amount of the order', async ({ page }) => {
  const { depositAddress } = await openOrderOf50(page);
  expect(await readQrCode(page)).toBe(
    `ethereum:${ETHEREUM_USDT}@1/transfer?address=${depositAddress}&uint256=50000000`,
  );
});

test('the payer can switch chain and language, then pay the copied address', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const order = await openOrderOf50(page);
  await page.getByRole('link', { name: 'TRON' }).click();
  await page.getByRole('link', { name: '中文' }).click();
  await expect(page.getByRole('timer')).not.toBeEmpty();
  await tap(page, '复制地址');
  await expect(detail(page, '地址')).toContainText('已复制');
  const depositAddress = await page.evaluate(() => navigator.clipboard.readText());
  await store.payOnChain({ ...order, chain: 'tron', depositAddress });
  await expect(page.getByRole('status')).toHaveText('已支付');
});

test('the countdown ignores the device’s date', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2040-01-01'));
  await openOrderOf50(page);
  await expect(page.getByRole('timer')).toHaveText(/^14:\d\d$/);
});

test('markup in a description is shown as text', async ({ page }) => {
  await openOrderOf50(page, '<h1>"Tea" & cake</h1>');
  await expect(text(page, '46.00 EUR · <h1>"Tea" & cake</h1>')).toBeVisible();
});

test('the colours are the app’s, in both themes', async ({ page }) => {
  await openOrderOf50(page);
  const tones = [
    'page',
    'card',
    'edge',
    'well',
    'ink',
    'muted',
    'accent',
    'on-accent',
    'up',
    'down',
    'warn',
    'gold',
  ] as const;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const tone of tones) {
      await expect(page.locator('html')).toHaveCSS(
        `--${tone}`,
        palettes[colorScheme][tone].toLowerCase(),
      );
    }
  }
});
