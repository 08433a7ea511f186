import { expect, type Page } from '@playwright/test';
import { tab, tap, text } from './actions';
import type { BrowserWorld } from './browser-world';

export async function openOtcTab(world: BrowserWorld, ...login: Parameters<BrowserWorld['open']>) {
  const page = await world.open(...login);
  await tab(page, 'OTC').click();
  return page;
}

/** From the OTC tab, opens the open order with the named counterparty. */
export async function openOrderWith(page: Page, displayName: string) {
  await tap(page, 'My orders');
  await tap(page, new RegExp(`^(Buy|Sell) .*${displayName}`));
}

export async function markPaid(page: Page) {
  await tap(page, 'I have paid');
  await tap(page, 'Confirm');
  await expect(text(page, 'Awaiting release')).toBeVisible();
}
