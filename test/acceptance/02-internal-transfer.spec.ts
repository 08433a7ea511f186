import { expect, test } from '@playwright/test';
import { button, detail, enterPin, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { shoot } from '../support/shoot';
import { confirmSend, expectConfirmedAndLeave, review } from '../support/wallet';

const world = browserWorld();

async function fundedPair() {
  const [a, b] = [await world.signUp(), await world.signUp({ displayName: 'Corner Coffee' })];
  await world.credit(a, 'usdt', '10');
  const page = await world.open(a);
  await tab(page, 'Custodial').click();
  return { a, b, page };
}

test('A holds 10 USDT and sends 4 to B’s ID: A has 6, B has 4, and the fee is Free', async () => {
  const { b, page } = await fundedPair();
  const pageOfB = await world.open(b);
  await tab(pageOfB, 'Custodial').click();

  await review(page, 'USDT', b.publicId, '4');
  await expect(detail(page, 'To')).toContainText('Corner Coffee');
  await expect(detail(page, 'Fee')).toContainText('Free');
  await shoot(page, 'send-review-internal');
  await confirmSend(page);
  await expect(detail(page, 'Fee')).toContainText('Free');
  await shoot(page, 'transaction-internal');
  await expectConfirmedAndLeave(page);

  await expect(button(page, /^USDT 6 ·/)).toBeVisible();
  await expect(button(pageOfB, /^USDT 4 ·/)).toBeVisible();
});

test('a transfer whose reply is lost is made once, even when typed again after a restart', async () => {
  const { b, page } = await fundedPair();
  await page.route('**/api/transfers', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await review(page, 'USDT', b.publicId, '4');
  await tap(page, 'Confirm');
  await enterPin(page);
  await expect(text(page, /No answer came/)).toBeVisible();

  await page.reload();
  await enterPin(page);
  await review(page, 'USDT', b.publicId, '4.0');
  await confirmSend(page);
  await expect(text(page, /earlier try had gone through/)).toBeVisible();
  expect(await b.balance('usdt')).toBe('4');
});
