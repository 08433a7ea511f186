import { expect, test } from '@playwright/test';
import { createTrader, postAdvert } from '../../dev/otc/trading';
import { button, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { openOtcTab } from '../support/otc';
import { shoot } from '../support/shoot';

const world = browserWorld();

test('an unverified user who taps an advert gets KYC instead of an order', async () => {
  await postAdvert(await createTrader(world, { displayName: 'Jade Desk', usdt: '2002' }));
  const page = await openOtcTab(world, await world.signUp());
  await expect(text(page, 'Verify your identity to trade or advertise.')).toBeVisible();
  await expect(button(page, /Jade Desk/)).toContainText('$10 – $2,000');
  await shoot(page, 'otc-kyc-gate');

  await tap(page, /Jade Desk/);
  await expect(page.getByRole('heading', { name: 'Identity verification' })).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(button(page, 'Place order')).toBeHidden();
});
