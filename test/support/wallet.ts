import { expect, type Page } from '@playwright/test';
import { button, detail, enterPin, field, tab, tap, text } from './actions';

export const sheet = (page: Page) => page.getByRole('dialog');

/** Opens Send or Receive from Home and picks a token, such as `USDT` or `ETH Base`. */
export async function startWith(page: Page, action: 'Send' | 'Receive', token: string) {
  await tap(page, action);
  await sheet(page).getByRole('searchbox').fill(token);
  await tap(sheet(page), new RegExp(`^${token}\\b`));
}

export async function readReceiveAddress(page: Page) {
  const address = (await detail(page, 'Address').textContent()).replaceAll(' ', '');
  await tap(page, 'Close');
  return address;
}

export async function receiveAddress(page: Page, token: string) {
  await startWith(page, 'Receive', token);
  return readReceiveAddress(page);
}

export async function review(page: Page, token: string, to: string, amount: string) {
  await startWith(page, 'Send', token);
  await field(page, 'To').fill(to);
  await (amount === 'Max' ? tap(page, 'Max') : field(page, 'Amount').fill(amount));
  await tap(page, 'Review and confirm');
}

/** From the review to the receipt. */
export async function confirmSend(page: Page) {
  await tap(page, 'Confirm');
  await enterPin(page);
  await expect(button(page, 'Done')).toBeVisible();
}

export async function expectConfirmedAndLeave(page: Page) {
  await expect(text(page, /^Confirmed$/)).toBeVisible();
  await tap(page, 'Done');
  await expect(tab(page, 'Wallet')).toBeVisible();
}
