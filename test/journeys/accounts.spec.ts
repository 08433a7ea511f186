import { expect, test } from '@playwright/test';
import { coinAddressAt } from '@sycee/domain/addresses/coin-key';
import { getMe } from '@sycee/domain/api/auth';
import { bitcoin } from '@sycee/domain/chains/utxo-chains';
import { computeAddress } from 'ethers';
import { accountKeysOf, identityOf } from '../../dev/world/test-keys';
import { detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { answerQuiz, choosePin, readPhrase, signIn } from '../support/onboarding';
import { shoot } from '../support/shoot';

const world = browserWorld({ chains: ['ethereum', 'bitcoin'] });
const M = `${'abandon '.repeat(11)}about`;

const openAccounts = (page) => tap(page, /^(ID \d|0x)/);

async function addAccount(page, way) {
  await openAccounts(page);
  await tap(page, 'Add account');
  await shoot(page, 'accounts-add');
  await tap(page, way);
}

test('an import explains mistakes, offers both path styles and finds coins of every script', async () => {
  await world.chain('ethereum').pay('0x6Fac4D18c912343BF86fa7049364Dd4E424Ab9C0', 'eth', '1.5');
  await world.chain('ethereum').pay('0x78839F6054d7ed13918bAe0473BA31b1Ca9D7265', 'usdt', '20');
  const bitcoinKeys = accountKeysOf({ phrase: M }).coins.filter(({ chain }) => chain === 'bitcoin');
  for (const key of bitcoinKeys) {
    const index = key.script === 'wpkh' ? 25 : 0;
    await world
      .chain('bitcoin')
      .pay(coinAddressAt(bitcoin, key, { change: false, index }), 'btc', '0.11');
  }
  const [laterKey] = accountKeysOf({ phrase: M }, { style: 'standard', index: 4 }).coins;
  const laterAddress = coinAddressAt(bitcoin, laterKey, { change: false, index: 3 });
  await world.chain('bitcoin').pay(laterAddress, 'btc', '0.73');

  const page = await world.open();
  await tap(page, 'Import wallet');
  const phrase = field(page, 'Recovery phrase');
  await phrase.fill('abandon abandn ab');
  await expect(text(page, 'Word 2 is not a recovery word. Did you mean “abandon”?')).toBeVisible();
  await shoot(page, 'import');
  await phrase.fill('abandon '.repeat(12));
  await tap(page, 'Continue');
  await expect(text(page, 'checksum')).toBeVisible();
  expect(await page.evaluate(() => window.sycee.device.keychain.keys())).toEqual([]);

  await phrase.fill(`${'Abandon,\n'.repeat(11)}abo`);
  await tap(page, 'about');
  await page.context().setOffline(true);
  await tap(page, 'Continue');
  await expect(page.getByRole('switch')).toHaveText([/0x9858.*Balance unknown/]);
  await page.context().setOffline(false);
  await tap(page, 'Retry');
  await expect(page.getByRole('switch')).toHaveText([
    /0x9858/,
    /0x6Fac.*1\.5 ETH/,
    /0x7883.*Ledger.*20 USDT/,
  ]);
  await shoot(page, 'import-found');
  await tap(page, 'Add 3 accounts');
  await choosePin(page);
  await signIn(page, world, 'imported@sycee.test');
  await expect(text(page, '0.44')).toBeVisible();

  await openAccounts(page);
  await page.getByRole('radio', { name: 'Account 2' }).click();
  await expect(text(page, '1.5 · Ethereum')).toBeVisible();

  await expect(text(page, '1 more account of your phrase holds funds.')).toBeVisible();
  await shoot(page, 'import-coin-notice');
  await tap(page, 'View');
  await expect(page.getByRole('switch')).toHaveText([/Phrase account 5.*0\.73 BTC/]);
  await shoot(page, 'import-coin-accounts');
  await tap(page, 'Add 1 account');
  await enterPin(page);
  await expect(text(page, '0.73 · Bitcoin')).toBeVisible();
  await expect(text(page, 'other accounts for Bitcoin')).toBeHidden();
});

test('24 words typed on, a passphrase, a Chinese phrase and a key give their known addresses', async () => {
  const page = await world.open(await world.signUp());
  async function importing(address, type, shownFirst = false) {
    await addAccount(page, /^Import wallet/);
    await type(field(page, 'Recovery phrase'));
    await tap(page, 'Continue');
    if (shownFirst) await tap(page, 'Add 1 account');
    await enterPin(page);
    await expect(tab(page, 'Wallet')).toBeVisible();
    await expect(text(page, address)).toBeVisible();
  }

  await importing('0xc550…091F', async (phrase) => {
    await phrase.fill(M);
    await expect(text(page, '12 words')).toBeVisible();
    await page.keyboard.insertText(`${' abandon'.repeat(11)} almost`);
  });
  await importing(
    '0x9c32…6FA6',
    async (phrase) => {
      await phrase.fill(M);
      await page.getByRole('switch').click();
      await page.getByLabel('Passphrase', { exact: true }).fill('TREZOR');
      await shoot(page, 'import-passphrase');
    },
    true,
  );
  await importing('0xC76e…e463', async () => {
    await page.evaluate(() => navigator.clipboard.writeText('的的的的的的的的的的的在'));
    await tap(page, 'Paste');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('');
  });
  await importing('0x9d8A…5A4F', async () => {
    await tab(page, 'Private key').click();
    await field(page, 'Private key').fill('46'.repeat(32).slice(1));
    await tap(page, 'Continue');
    await expect(text(page, 'This one has 63')).toBeVisible();
    await shoot(page, 'import-key');
    await field(page, 'Private key').fill('46'.repeat(32));
  });
});

test('accounts are added, renamed and exported, and removed only after a backup check', async () => {
  const user = await world.signUp();
  const page = await world.open(user);
  await addAccount(page, /^New recovery phrase/);
  const phrase = await readPhrase(page);
  await tap(page, 'I have written them down');
  await answerQuiz(page, phrase);
  await tap(page, 'Continue');
  await enterPin(page);
  await addAccount(page, /^New account/);
  await enterPin(page);

  await openAccounts(page);
  await expect(page.getByRole('radio')).toHaveCount(3);
  await shoot(page, 'accounts');
  await tap(page, 'Manage Account 3');
  await field(page, 'Account name').fill('Savings');
  await shoot(page, 'accounts-details');
  await tap(page, 'Save');
  await tap(page, /^Show Ethereum private key/);
  await enterPin(page);
  const key = (await detail(page, 'Private key').textContent()).replaceAll(' ', '').slice(-64);
  expect(computeAddress(`0x${key}`)).toBe(accountKeysOf(user, { style: 'standard', index: 1 }).evm);
  await shoot(page, 'accounts-key');
  await tap(page, 'Done');
  await tap(page, 'Remove account');
  await expect(text(page, '“Savings” leaves your list')).toBeVisible();
  await tap(page, 'Remove account');
  await enterPin(page);

  await openAccounts(page);
  await tap(page, 'Manage Main wallet');
  await tap(page, 'Remove account');
  await expect(text(page, 'This wallet proves your sign-ins')).toBeVisible();
  await shoot(page, 'accounts-remove');
  await answerQuiz(page, 'mistaken '.repeat(12));
  await tap(page, 'Remove account');
  await enterPin(page);
  await expect(text(page, 'nothing was removed')).toBeVisible();
  await answerQuiz(page, user.phrase);
  await tap(page, 'Remove account');
  await enterPin(page);
  await openAccounts(page);
  await expect(page.getByRole('radio')).toHaveText([/Account 2/]);
  expect((await user.call(getMe)).chatPublicKey).toBe(
    identityOf({ ...user, phrase }).chatPublicKey,
  );
});
