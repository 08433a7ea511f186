import type { Page } from '@playwright/test';
import { field, tab, tap } from './actions';

export async function openTrade(page: Page, symbol: string) {
  await tab(page, 'Markets').click();
  await tap(page, new RegExp(`^${symbol}\\b`));
  await tap(page, 'Trade');
}

export async function fillLimitOrder(page: Page, order: { price: string; amount: string }) {
  await page.getByRole('radio', { name: 'Limit' }).click();
  await field(page, /^Price/).fill(order.price);
  await field(page, /^Amount/).fill(order.amount);
}
