import { expect, test } from '@playwright/test';
import { listTransactions } from '@sycee/domain/api/ledger';
import { parseEther } from 'ethers';
import QRCode from 'qrcode';
import { localEvm } from '../../dev/chains/evm/local-evm-chain';
import { deployToken } from '../../dev/chains/evm/odd-contracts';
import { openWallet } from '../../dev/world/test-wallet';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { confirmSend, expectConfirmedAndLeave, review, sheet, startWith } from '../support/wallet';

const world = browserWorld({ chains: ['ethereum', 'base'] });
const ethereum = () => localEvm(world.chain('ethereum'));
const A = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const USDT = '0xdAC17F958D2ee523a2206206994597C13D831ec7';

async function funded(eth = '1') {
  const wallet = await openWallet(await world.signUp());
  await ethereum().pay(wallet.keys.evm, 'usdt', '80');
  await ethereum().pay(wallet.keys.evm, 'eth', eth);
  const page = await world.open(wallet.user);
  await expect(button(page, /^ETH .* · Ethereum/)).toBeVisible();
  return { wallet, page };
}

test('amounts and payment requests are read as meant, and risky recipients are flagged', async () => {
  const { wallet, page } = await funded();
  await startWith(page, 'Send', 'ETH Ethereum');
  await field(page, 'Amount').fill('2,500');
  await expect(text(page, /can be read two ways/)).toBeVisible();
  await field(page, 'Amount').fill('1.5');
  await expect(text(page, 'The balance is not enough.')).toBeVisible();
  await field(page, 'Amount').fill('0.123456789');
  for (let flip = 0; flip < 10; flip += 1) await tap(page, /^Type in/);
  await expect(field(page, 'Amount')).toHaveValue('0.123456789');
  await tap(page, /^Type in USD/);
  await field(page, 'Amount').fill('312.05');
  await tap(page, /^Type in ETH/);
  await expect(field(page, 'Amount')).toHaveValue('0.1');

  await tap(page, 'Scan a QR code');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Read from a photo');
  const buffer = await QRCode.toBuffer(`ethereum:${A}@8453?value=1e16`, { scale: 8 });
  await (await choosing).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
  await expect(text(page, /Switched to Base/)).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('0.01');
  await field(page, 'To').fill(`ethereum:${A}@999999?value=1`);
  await expect(text(page, 'Sycee does not know this chain.')).toBeVisible();

  await field(page, 'To').fill(
    `ethereum:pay-${USDT}@1/transfer?address=${A}&uint256=5e7&value=9e18`,
  );
  await expect(field(page, 'To')).toHaveValue(A);
  await expect(button(page, 'Review and confirm')).toBeEnabled();
  await shoot(page, 'send-form');
  await tap(page, 'Review and confirm');
  await expect(text(page, /^50 USDT$/)).toBeVisible();
  await confirmSend(page);
  await tap(page, 'Save as a contact');
  await field(page, 'Name').fill('Savings');
  await shoot(page, 'contact-edit');
  await tap(page, 'Save');
  await expect(detail(page, 'To')).toContainText('Savings');
  await expectConfirmedAndLeave(page);

  await review(page, 'ETH Ethereum', '0x985800000000000000000000000000000000da94', '0.1');
  await expect(page.getByRole('alert')).toContainText(
    '0x9858 EfFD 232B 4033 E47d 9000 3D41 EC34 EcaE da94',
  );
  await expect(button(page, 'Confirm')).toBeDisabled();
  await shoot(page, 'send-look-alike');
  await page.getByRole('switch').click();
  await expect(button(page, 'Confirm')).toBeEnabled();
  await tap(page, 'Close');
  await review(page, 'USDT Ethereum', USDT, '1');
  await expect(text(page, /contract of USDT/)).toBeVisible();
  await tap(page, 'Back');
  await field(page, 'To').fill(wallet.keys.evm);
  await tap(page, 'Review and confirm');
  await expect(text(page, /your own address/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Contacts and recent');
  await tap(page, /^Savings/);
  await expect(field(page, 'To')).toHaveValue(A);

  await page.context().setOffline(true);
  await expect(button(page, 'No connection')).toBeDisabled();
  await tap(page, 'Close');
  await expect(text(page, /No connection · prices as of/)).toBeVisible();
  await shoot(page, 'home-offline');
  await tab(page, 'Profile').click();
  await tap(page, 'Contacts');
  await expect(button(page, /^Savings/)).toBeVisible();
  await shoot(page, 'contacts');
});

test('choosing a speed updates the arrival time and the fee', async () => {
  const { page } = await funded();
  await review(page, 'ETH Ethereum', A, '0.1');
  const normalFee = await detail(page, 'Network fee').textContent();
  await tab(page, 'Slow').click();
  await expect(detail(page, 'Arrives in')).toContainText('2 min');
  await tab(page, 'Fast').click();
  await expect(detail(page, 'Arrives in')).toContainText('12 s');
  await expect(detail(page, 'Network fee')).not.toHaveText(normalFee);
});

test('one action addresses a custodial withdrawal to the user’s own wallet', async () => {
  const { wallet, page } = await funded();
  await world.credit(wallet.user, 'usdt', '50');
  await tab(page, 'Custodial').click();
  await startWith(page, 'Send', 'USDT');
  await tap(page, 'My self-custody wallet');
  await field(page, 'Amount').fill('10');
  await tap(page, 'Review and confirm');
  await confirmSend(page);
  const { items } = await wallet.user.call(listTransactions, { query: {} });
  expect(items).toMatchObject([{ type: 'send', amount: '10', toRef: wallet.keys.evm }]);
});

test('Max shows a new amount before the PIN when the fee has risen', async () => {
  const { page } = await funded();
  const to = `0x${'21'.repeat(20)}`;
  await review(page, 'ETH Ethereum', to, 'Max');
  const figure = sheet(page).getByText(/^0\.9\d+ ETH$/);
  const before = await figure.textContent();
  await ethereum().provider.send('anvil_setNextBlockBaseFeePerGas', [20e9]);
  await ethereum().mine(1);
  await tap(page, 'Confirm');
  await expect(text(page, /Network conditions changed/)).toBeVisible();
  await expect(figure).not.toHaveText(before);
  const shown = (await figure.textContent()).split(' ')[0];
  await confirmSend(page);
  await expectConfirmedAndLeave(page);
  expect(await ethereum().provider.getBalance(to)).toBe(parseEther(shown));
});

test('a lost reply pays once, and a send that never arrived can be sent or dropped', async () => {
  const { page } = await funded();
  const to = `0x${'22'.repeat(20)}`;
  let reachesServer = true;
  let failing = true;
  await page.route('**/api/wallets/*/transactions', async (route) => {
    if (route.request().method() !== 'POST' || !failing) return route.fallback();
    failing = false;
    if (reachesServer) await route.fetch();
    await route.abort();
  });
  async function sendUnanswered(amount) {
    await review(page, 'ETH Ethereum', to, amount);
    await tap(page, 'Confirm');
    await enterPin(page);
    await expect(text(page, /No answer came/)).toBeVisible();
  }

  await sendUnanswered('0.1');
  await tap(page, 'Retry');
  await expectConfirmedAndLeave(page);
  expect(await ethereum().provider.getBalance(to)).toBe(parseEther('0.1'));

  [failing, reachesServer] = [true, false];
  await sendUnanswered('0.2');
  await page.reload();
  await enterPin(page);
  await tap(page, 'Resolve');
  await shoot(page, 'send-unanswered');
  await tap(page, 'Send it again');
  await expectConfirmedAndLeave(page);
  expect(await ethereum().provider.getBalance(to)).toBe(parseEther('0.3'));
});

test('a pending send is sped up and then cancelled, in one history row', async () => {
  const { wallet, page } = await funded();
  const to = `0x${'23'.repeat(20)}`;
  await ethereum().setAutomine(false);
  await review(page, 'ETH Ethereum', to, '0.5');
  await confirmSend(page);
  await expect(text(page, /^Pending$/)).toBeVisible();
  await shoot(page, 'transaction-pending');
  for (const remedy of ['Speed up', 'Cancel send']) {
    const hash = await detail(page, 'Hash').textContent();
    await tap(page, remedy);
    await expect(detail(page, 'New fee')).toBeVisible();
    await shoot(page, 'transaction-remedy');
    await confirmSend(page);
    await expect(detail(page, 'Hash')).not.toHaveText(hash);
  }
  await ethereum().setAutomine(true);
  await ethereum().mine(1);
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  expect(await ethereum().provider.getBalance(to)).toBe(0n);
  expect((await wallet.history()).filter(({ direction }) => direction === 'out')).toHaveLength(1);
});

test('a token is added by address, marked, left out of the total, and hidden', async () => {
  const { wallet, page } = await funded();
  const contract = await deployToken(ethereum(), {
    symbol: 'TEA',
    name: 'Tea House Points',
    decimals: 0,
  });
  await tap(page, 'Find a token');
  await page.getByRole('searchbox').fill('usd');
  await expect(button(page, /^USDC/).first()).toBeVisible();
  await shoot(page, 'token-search');
  await tap(page, 'Chain: All chains');
  await tap(sheet(page), 'Ethereum');
  await page.getByRole('searchbox').fill(contract);
  await tap(page, /^TEA Unverified/);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await ethereum().payToken(contract, wallet.keys.evm, 12n);
  await expect(button(page, /^Received.*12 TEA/)).toBeVisible();
  await shoot(page, 'token');

  await tap(page, 'Receive');
  await tap(page, 'Set amount');
  await field(page, 'Amount').fill('0.5');
  await expect(text(page, 'Use a whole number.')).toBeVisible();
  await field(page, 'Amount').fill('3');
  await tap(page, 'Done');
  await tap(page, 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`ethereum:${contract}@1/transfer?address=${wallet.keys.evm}&uint256=3`);
  await tap(page, 'Close');

  await tap(page, 'Back');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await tap(page, 'Back');
  await expect(detail(page, 'Total balance')).toContainText('$3,200.50');
  await tap(page, /^TEA Unverified 12/);
  await page.getByRole('switch').click();
  await tap(page, 'Back');
  await expect(button(page, 'Show hidden tokens (1)')).toBeVisible();
});
