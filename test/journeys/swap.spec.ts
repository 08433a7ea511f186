import { expect, type Page, test } from '@playwright/test';
import { listSwaps } from '@sycee/domain/api/swaps';
import { depositAll, gasPayments } from '../../dev/custody/faucet';
import { deployDex } from '../../dev/dex/local-dex';
import { conversionDesk } from '../../dev/prices/conversion-desk';
import { createSwapClient, type SwapClient } from '../../dev/swaps/swap-client';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { sheet } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum', 'base', 'bitcoin'] });
const { setPrice } = conversionDesk(world);

test.beforeAll(async () => {
  await deployDex(world, 'ethereum');
  await depositAll(world, [
    ...gasPayments(world),
    ['reserve', 'usdt', '5000', 'ethereum'],
    ['reserve', 'usdc', '5000', 'base'],
    ['reserve', 'btc', '1', 'bitcoin'],
  ]);
});
test.afterEach(async () => expect(await world.mismatches()).toEqual([]));

/** Opens Swap for a user with 0.1 ETH and 1,000 USDT on Ethereum, and 1,250 custodial USDT. */
async function openSwapScreen() {
  const client = await createSwapClient(world, await world.signUp());
  await world.chain('ethereum').pay(client.wallet.keys.evm, 'eth', '0.1');
  await world.chain('ethereum').pay(client.wallet.keys.evm, 'usdt', '1000');
  await world.credit(client.user, 'usdt', '1250');
  const page = await world.open(client.user);
  await tap(page, 'Swap');
  await expect(button(page, 'Pay with: USDT')).toBeVisible();
  return { client, page };
}

/** `token` is a symbol and a chain, such as `USDC Base`. */
async function pickToken(page: Page, token: string) {
  await sheet(page).getByRole('searchbox').fill(token);
  await tap(sheet(page), new RegExp(`^${token}\\b`));
}

async function fillSwap(page: Page, amount: string, outputToken: string) {
  await tap(page, /^Swap to:/);
  await pickToken(page, outputToken);
  await field(page, 'You pay').fill(amount);
}

async function confirmSwap(page: Page) {
  await tap(page, 'Confirm swap');
  await enterPin(page);
}

const getLeg = (page: Page, label: string) => page.getByRole('listitem').filter({ hasText: label });

async function mineUntilClosed(client: SwapClient) {
  const { items } = await client.user.call(listSwaps, { query: {} });
  return client.mineUntilClosed(items[0].id);
}

test('swaps on one chain through the DEX', async () => {
  const { client, page } = await openSwapScreen();
  await shoot(page, 'swap-empty');
  await field(page, 'You pay').fill('250');
  await expect(field(page, 'You get')).toHaveValue(/^0\.0[78]/);
  await shoot(page, 'swap-dex');
  await tap(page, 'Review swap');
  await tap(sheet(page), /^Confirm/);
  await enterPin(page);

  await expect(text(page, /^Completed$/)).toBeVisible();
  await expect.poll(() => client.wallet.balance('ethereum', 'usdt')).toBe('750');
  await shoot(page, 'swap-dex-receipt');
  await tap(page, 'Done');
  await tab(page, 'Activity').click();
  await expect(button(page, /^Swap .*−250 USDT/)).toBeVisible();
  await tap(page, 'Swap');
  await tap(page, 'Swap history');
  await expect(button(page, /^USDT to ETH Ethereum 250 USDT/)).toBeVisible();
});

test('swaps between two EVM chains and shows each leg', async () => {
  const { client, page } = await openSwapScreen();
  await tap(page, 'Swap to: ETH');
  await button(sheet(page), /^ETH Ethereum/).waitFor();
  await shoot(page, 'swap-tokens');
  await pickToken(page, 'USDC Base');
  await field(page, 'You pay').fill('400');
  await expect(detail(page, 'Fee (0.5%)')).toContainText('−2 USDC');
  await expect(detail(page, 'Estimated time')).toContainText(/About \d+ minutes/);
  await expect(text(page, /Sycee’s reserves pay you/)).toBeVisible();
  await expect(button(page, 'Review swap')).toBeEnabled();
  await shoot(page, 'swap-cross-chain');
  await tap(page, 'Review swap');
  await shoot(page, 'swap-review');
  await confirmSwap(page);

  await expect(getLeg(page, 'Payment on Ethereum')).toContainText(/\d+ of 12/);
  await expect(getLeg(page, 'Payout on Base')).toContainText('Waiting');
  await world.chain('ethereum').finalize();
  await expect(getLeg(page, 'Payment on Ethereum')).toContainText('Confirmed');
  await expect(getLeg(page, 'Payout on Base')).toContainText(/\d+ of 10/);
  await expect(text(page, /^Pending$/)).toBeVisible();
  await shoot(page, 'swap-pending');

  const { amountOut } = await mineUntilClosed(client);
  await expect(text(page, /^Completed$/)).toBeVisible();
  expect(await client.wallet.balance('base', 'usdc')).toBe(amountOut);
  await tap(page, 'Done');
  await tab(page, 'Activity').click();
  await button(page, /^Swap .*−400 USDT/).waitFor();
  await shoot(page, 'swap-activity');
  await tap(page, /^Swap .*−400 USDT/);
  await expect(detail(page, 'You got')).toContainText(`${amountOut} USDC on Base`);
  await shoot(page, 'swap-completed');
});

test('resumes a swap of all ETH to Bitcoin after the app closed before paying', async () => {
  const { client, page } = await openSwapScreen();
  await tap(page, 'Pay with: USDT');
  await pickToken(page, 'ETH Ethereum');
  await tap(page, 'Swap to: USDT');
  await pickToken(page, 'BTC Bitcoin');
  await tap(page, 'Max');
  await expect(field(page, 'You pay')).toHaveValue(/^0\.099/);
  await tap(page, 'Review swap');
  // The server accepts the quote, and its reply never reaches the app.
  await page.route('**/swaps', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lostReply = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/swaps'),
  );
  await confirmSwap(page);
  await lostReply;
  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await enterPin(page);

  await expect(text(page, 'Your last swap was accepted.')).toBeVisible();
  await expect(text(page, /to BTC is waiting for your payment/)).toBeVisible();
  await shoot(page, 'swap-home-notice');
  await tap(page, 'View');
  await button(page, 'Send payment').waitFor();
  await shoot(page, 'swap-unpaid');
  await tap(page, 'Send payment');
  await confirmSwap(page);
  await expect(getLeg(page, 'Payment on Ethereum')).toContainText(/\d+ of 12/);

  const { amountOut } = await mineUntilClosed(client);
  await expect(getLeg(page, 'Payout on Bitcoin')).toContainText('Confirmed');
  await expect.poll(() => client.wallet.balance('bitcoin', 'btc')).toBe(amountOut);
});

test('swaps custodial balances at once', async () => {
  const { client, page } = await openSwapScreen();
  await tab(page, 'Custodial').last().click();
  await expect(text(page, 'Available 1,250 USDT')).toBeVisible();
  await fillSwap(page, '500', 'DAI');
  await expect(page.getByRole('alert')).toContainText('DAI reserves cannot cover this');
  await expect(button(page, 'Review swap')).toBeDisabled();
  await shoot(page, 'swap-refused');

  await fillSwap(page, '500', 'USDC');
  await tap(page, 'Review swap');
  await shoot(page, 'swap-custodial-review');
  await confirmSwap(page);
  await expect(detail(page, 'You got')).toContainText('497.5 USDC');
  expect([await client.user.balance('usdt'), await client.user.balance('usdc')]).toEqual([
    '750',
    '497.5',
  ]);
});

test('returns the funds when the price moves past the slippage', async () => {
  const { client, page } = await openSwapScreen();
  await fillSwap(page, '300', 'ETH Base');
  await tap(page, 'Review swap');
  await confirmSwap(page);
  await expect.poll(() => client.wallet.balance('ethereum', 'usdt')).toBe('700');
  await setPrice('eth', '3200');

  await mineUntilClosed(client);
  await expect(text(page, /^Failed$/)).toBeVisible();
  await expect(text(page, /less than your minimum/)).toBeVisible();
  await expect(getLeg(page, 'Refund on Ethereum')).toContainText('Confirmed');
  expect(await client.wallet.balance('ethereum', 'usdt')).toBe('1000');
  await shoot(page, 'swap-refunded');
  await tap(page, 'Done');
  await tap(page, 'Swap');
  await tap(page, 'Swap history');
  await expect(button(page, /^USDT to ETH Ethereum to Base 300 USDT Failed/)).toBeVisible();
  await shoot(page, 'swap-history');
});
