import { expect, test } from '@playwright/test';
import { listOrdersWithKey } from '@sycee/domain/api/merchant-orders';
import { getStore } from '@sycee/domain/api/merchant-store';
import { localEvm } from '../../dev/chains/evm/local-evm-chain';
import { newRecipient } from '../../dev/custody/checks';
import { depositAll, gasPayments } from '../../dev/custody/faucet';
import { createPayer, createTestStore, payFromBalance } from '../../dev/merchant/test-store';
import { startWebhookReceiver } from '../../dev/merchant/webhook-receiver';
import { outcomeOf } from '../../dev/world/outcome';
import { openWallet } from '../../dev/world/test-wallet';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { openMerchantScreen, scanCode } from '../support/merchant';
import { shoot } from '../support/shoot';
import { confirmSend, sheet } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'], env: { OUTBOUND_ALLOWED_HOSTS: '127.0.0.1' } });

test.beforeAll(() => depositAll(world, [...gasPayments(world), ['reserve', 'usdt', '1000']]));

test('a Sycee user scans an order priced in dollars, pays in ETH, and it settles in USDT', async () => {
  const store = await createTestStore(world);
  const merchantPage = await openMerchantScreen(world, store.owner);
  await tap(merchantPage, 'New payment order');
  await tap(merchantPage, 'Coin: USDT');
  await tap(sheet(merchantPage), /^ETH/);
  await tab(merchantPage, 'Price in USD').click();
  await field(merchantPage, 'Amount').fill('62.41');
  await field(merchantPage, /^Note/).fill('Pour-over kit');
  await tap(merchantPage, 'Create order');
  await expect(detail(merchantPage, 'Rate now')).toContainText('1 ETH = 3,120.5 USDT');

  const payerPage = await world.open(await createPayer(world, '1', 'eth'));
  await scanCode(payerPage, await merchantPage.getByRole('img', { name: 'QR code' }).screenshot());
  await expect(detail(payerPage, 'To')).toContainText('Corner Coffee');
  await shoot(payerPage, 'merchant-pay-order');
  await tap(payerPage, 'Pay 0.02 ETH');
  await enterPin(payerPage);
  await expect(text(payerPage, '−0.02 ETH')).toBeVisible();
  await expect(detail(payerPage, 'Fee')).toContainText('Free');
  await shoot(payerPage, 'merchant-pay-receipt');

  await expect(detail(merchantPage, 'Settled as')).toContainText('62.09795 USDT');
  await shoot(merchantPage, 'merchant-order-settled');
});

test('a payment to the standing code whose reply is lost is made once', async () => {
  const store = await createTestStore(world);
  const page = await world.open(await createPayer(world, '5'));
  await scanCode(page, store.paymentUrl);
  await field(page, 'Amount').fill('4,5');
  await shoot(page, 'merchant-pay-store');
  await tap(page, 'Review');
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Pay 4.5 USDT');
  await enterPin(page);
  await expect(text(page, /No answer came/)).toBeVisible();
  await tap(page, 'Retry');
  await enterPin(page);
  await expect(text(page, '−4.5 USDT')).toBeVisible();
  expect(await store.owner.balance('usdt')).toBe('4.5');
});

test('a user with no custodial balance pays a scanned order from self-custody', async () => {
  const store = await createTestStore(world);
  const order = await store.createOrder({ amount: '20' });
  const wallet = await openWallet(await world.signUp());
  const address = await wallet.address('ethereum');
  await world.chain('ethereum').pay(address, 'eth', '1');
  await world.chain('ethereum').pay(address, 'usdt', '30');

  const page = await world.open(wallet.user);
  await scanCode(page, `sycee://pay/${order.id}`);
  await expect(button(page, 'Pay 20 USDT')).toBeDisabled();
  await shoot(page, 'merchant-pay-balance-low');
  await tap(page, 'Pay from self-custody');
  await tap(page, 'Review and confirm');
  await confirmSend(page);
  await expect.poll(() => store.readOrder(order)).toMatchObject({ pending: '20', due: '0' });
});

test('the merchant refunds an excess to the payer’s address, not to the sending one', async () => {
  const store = await createTestStore(world);
  const coffee = await store.createOrder({ amount: '4.6', description: 'Flat white' });
  await payFromBalance(await createPayer(world, '5'), coffee);
  await store.payOnChain(await store.createOrder({ amount: '50', fiat: 'EUR' }), '80');
  await store.createOrder({ asset: 'eth', fiat: 'EUR', fiatAmount: '38', description: 'Table 4' });
  const page = await openMerchantScreen(world, store.owner);
  await expect(button(page, / 4.6 USDT/)).toBeVisible();
  await shoot(page, 'merchant-dashboard');
  await tap(page, 'Show');
  await tap(page, / 50 USDT To refund$/);
  await expect(text(page, /30 USDT was paid above/)).toBeVisible();
  await shoot(page, 'merchant-order-flagged');

  await tap(page, 'Refund');
  const recipientField = field(page, 'Payer’s Sycee ID or address');
  await recipientField.fill(localEvm(world.chain('ethereum')).faucet.address);
  await tap(page, 'Review');
  await expect(text(page, /The payment came from this address/)).toBeVisible();
  await shoot(page, 'merchant-refund');
  const recipient = await newRecipient(world, 'ethereum');
  await recipientField.fill(recipient.address);
  await tap(page, 'Review');
  await expect(detail(page, 'Your network fee')).toContainText('USDT');
  await shoot(page, 'merchant-refund-review');
  await tap(page, 'Refund 30 USDT');
  await enterPin(page);
  await expect(text(page, '−30 USDT')).toBeVisible();
  await expect.poll(() => recipient.payments('usdt')).toEqual(['30']);
});

test('the dashboard leads to the standing code, Withdraw and Convert', async () => {
  const store = await createTestStore(world, { owner: await createPayer(world, '100') });
  const page = await openMerchantScreen(world, store.owner);
  await tap(page, 'Store QR');
  await expect(text(page, /This code never expires/)).toBeVisible();
  await shoot(page, 'merchant-store-code');
  await tap(page, 'Copy payment link');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(store.paymentUrl);
  await tap(page, 'Back');
  await tap(page, 'Withdraw');
  await expect(sheet(page)).toContainText('100 USDT');
  await tap(page, 'Close');
  await tap(page, 'Convert');
  await expect(page.getByRole('heading', { name: 'Convert' })).toBeVisible();
});

test('store settings change the accepted coins and replace the API key', async () => {
  const store = await createTestStore(world);
  const page = await openMerchantScreen(world, store.owner);
  await tap(page, 'Store settings');
  await expect(text(page, `Ends in ${store.apiKeySuffix}`)).toBeVisible();
  await shoot(page, 'merchant-settings');
  await tap(page, /^Store details/);
  await page.getByRole('switch', { name: 'BTC' }).click();
  await shoot(page, 'merchant-store-details');
  await tap(page, 'Save');
  await tap(page, /^Replace API key/);
  await tap(sheet(page), 'Replace API key');
  await enterPin(page);
  await expect(detail(page, 'API key')).toContainText('sycee_sk_');
  expect((await store.owner.call(getStore)).store?.acceptedAssets).toEqual(['usdt', 'usdc', 'eth']);
  expect(await outcomeOf(store.callWithKey(listOrdersWithKey))).toBe('unauthorized');
});

test('the merchant sets a webhook, sees a failed delivery and sends it again', async () => {
  let statusCode = 500;
  const receiver = await startWebhookReceiver(() => statusCode);
  try {
    const store = await createTestStore(world);
    const page = await openMerchantScreen(world, store.owner);
    await tap(page, 'Store settings');
    await tap(page, /^Webhook/);
    await field(page, 'Webhook address').fill(receiver.url);
    await tap(page, 'Save');
    await enterPin(page);
    await expect(detail(page, 'Signing secret')).toContainText('whsec_');
    await tap(page, 'Done');

    await payFromBalance(await createPayer(world, '5'), await store.createOrder({ amount: '5' }));
    await expect(text(page, 'Retrying')).toBeVisible();
    await shoot(page, 'merchant-webhook');
    await tap(page, /^Order paid/);
    await expect(sheet(page)).toContainText('HTTP 500');
    await shoot(page, 'merchant-webhook-delivery');
    statusCode = 200;
    await tap(page, 'Send again');
    await expect(sheet(page)).toContainText('Delivered');
  } finally {
    receiver.stop();
  }
});
