import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import type { TestUser } from '../../dev/world/test-user';
import { tab, tap } from './actions';
import type { BrowserWorld } from './browser-world';
import { pickFile } from './files';

export async function openMerchantScreen(world: BrowserWorld, user: TestUser): Promise<Page> {
  const page = await world.open(user);
  await tab(page, 'Profile').click();
  await tap(page, 'Merchant');
  return page;
}

/** Scans from the Wallet tab. `code` is a PNG, or the text to encode in one. */
export async function scanCode(page: Page, code: Buffer | string): Promise<void> {
  const image = typeof code === 'string' ? await QRCode.toBuffer(code, { scale: 8 }) : code;
  await tap(page, 'Scan a QR code');
  await pickFile(page, 'Read from a photo', 'code.png', image);
}
