import { expect, type Page, test } from '@playwright/test';
import { mnemonicToEntropy, mnemonicToSeedSync } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import { parseEther } from 'ethers';
import { localEvm } from '../../dev/chains/evm/local-evm-chain';
import { phraseOf, TEST_PIN } from '../../dev/logins';
import { privateKeysOf } from '../../dev/world/test-keys';
import { button, detail, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { createWallet, importWallet, signIn } from '../support/onboarding';
import { shoot } from '../support/shoot';
import {
  confirmSend,
  expectConfirmedAndLeave,
  readReceiveAddress,
  receiveAddress,
  review,
  startWith,
} from '../support/wallet';

const world = browserWorld({ chains: ['ethereum'] });

/** A fresh install that notes every request, socket frame, log line and unprotected storage write. */
async function openRecorded(recorded: string[]): Promise<Page> {
  const page = await world.open();
  page.on('request', (request) =>
    recorded.push(
      `request ${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`,
    ),
  );
  page.on('console', (message) => recorded.push(`log ${message.text()}`));
  page.on('websocket', (socket) => {
    for (const way of ['framesent', 'framereceived'])
      socket.on(way, ({ payload }) => recorded.push(`frame ${payload}`));
  });
  await page.exposeFunction('noteWrite', (entry) => recorded.push(`storage ${entry}`));
  await page.addInitScript(() => {
    const write = Storage.prototype.setItem;
    Storage.prototype.setItem = function (key, value) {
      if (!key.includes('/keychain/')) window.noteWrite(`${key} ${value}`);
      write.call(this, key, value);
    };
  });
  await page.reload();
  return page;
}

function spellingsOfSecrets(phrase: string): (string | RegExp)[] {
  const secrets = [
    mnemonicToEntropy(phrase, wordlist),
    mnemonicToSeedSync(phrase),
    privateKeysOf({ phrase })({ family: 'evm' }),
  ];
  return [
    new RegExp(phrase.split(' ').slice(0, 3).join('[^a-z]+')),
    new RegExp(`\\b${TEST_PIN}\\b`),
    ...secrets
      .map(Buffer.from)
      .flatMap((secret) => [
        secret.toString('hex'),
        secret.toString('base64').slice(0, 20),
        secret.join(),
      ]),
  ];
}

test('a new user receives, sends, deposits and pays a friend, and no secret leaves the vault', async () => {
  const chain = localEvm(world.chain('ethereum'));
  const recorded: string[] = [];
  const page = await openRecorded(recorded);
  const phrase = await createWallet(page);
  await signIn(page, world, 'new@sycee.test');
  await shoot(page, 'home-empty');
  const friend = await openRecorded(recorded);
  await importWallet(friend, phraseOf('friend'));
  await signIn(friend, world, 'friend@sycee.test');
  const friendAddress = await receiveAddress(friend, 'ETH');

  await test.step('receive ETH and USDT without refreshing', async () => {
    await startWith(page, 'Receive', 'ETH');
    await shoot(page, 'receive-self');
    const address = await readReceiveAddress(page);
    await chain.pay(address, 'eth', '1.5');
    await chain.pay(address, 'usdt', '100');
    await expect(button(page, /^ETH 1.5 · Ethereum/)).toBeVisible();
    await expect(button(page, /^USDT 100 · Ethereum/)).toBeVisible();
    await expect(detail(page, 'Total balance')).toContainText('$4,780.75');
    await shoot(page, 'home');
  });

  await test.step('send both on chain', async () => {
    await review(page, 'ETH', friendAddress, '0,25');
    await expect(text(page, 'You have not sent to this address before.')).toBeVisible();
    await shoot(page, 'send-review');
    await confirmSend(page);
    await expect(button(page, 'View in explorer')).toBeVisible();
    await expect(text(page, /^Confirmed$/)).toBeVisible();
    await shoot(page, 'transaction');
    await expectConfirmedAndLeave(page);
    await review(page, 'USDT', friendAddress, '30');
    await confirmSend(page);
    await expectConfirmedAndLeave(page);
    expect(await chain.provider.getBalance(friendAddress)).toBe(parseEther('0.25'));
    await expect(button(friend, /^USDT 30 · Ethereum/)).toBeVisible();
  });

  await test.step('move USDT to the custodial side and watch it confirm', async () => {
    await startWith(page, 'Send', 'USDT');
    await tap(page, 'My custodial account');
    await field(page, 'Amount').fill('50');
    await tap(page, 'Review and confirm');
    await confirmSend(page);
    await expectConfirmedAndLeave(page);
    await tab(page, 'Activity').click();
    await expect(button(page, /^Sent/)).toHaveCount(3);
    await shoot(page, 'home-activity');
    await tab(page, 'Custodial').click();
    await expect(button(page, /^Deposit.*Pending 1\//)).toBeVisible();
    await chain.finalize();
    await tab(page, 'Tokens').click();
    await expect(button(page, /^USDT 50 ·/)).toBeVisible();
    await shoot(page, 'home-custodial');
  });

  await test.step('send 4 USDT free', async () => {
    await tab(friend, 'Custodial').click();
    await review(page, 'USDT', await text(friend, /^ID \d/).textContent(), '4');
    await confirmSend(page);
    await expect(detail(page, 'Fee')).toContainText('Free');
    await expect(button(friend, /^USDT 4 ·/)).toBeVisible();
  });

  for (const kind of ['request', 'frame', 'storage'])
    expect(recorded.some((entry) => entry.startsWith(kind))).toBe(true);
  for (const secret of [phrase, phraseOf('friend')].flatMap(spellingsOfSecrets)) {
    expect(
      recorded.filter((entry) =>
        typeof secret === 'string' ? entry.includes(secret) : secret.test(entry),
      ),
    ).toEqual([]);
  }
});
