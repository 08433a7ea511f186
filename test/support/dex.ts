import { expect, type Page } from '@playwright/test';
import { detail, enterPin, field, tab, tap } from './actions';

export async function openDexTrade(page: Page) {
  await tab(page, 'Markets').click();
  await tap(page, /^ETH/);
  await tap(page, 'Trade');
  await tab(page, /^DEX/).click();
}

export async function enterLimitOrder(page: Page, amount: string, price: string) {
  await page.getByRole('radio', { name: 'Limit' }).click();
  await field(page, 'Price (USDT)').fill(price);
  await field(page, 'Amount (ETH)').fill(amount);
}

/** Confirms the open review sheet, closes the receipt, and returns the row of the new order. */
export async function confirmLimitOrder(page: Page, title: string) {
  await tap(page, 'Place order');
  await enterPin(page);
  await tap(page, 'Done');
  const row = detail(page, title);
  await expect(row).toContainText('Open');
  return row;
}
