import { expect, test } from '@playwright/test';
import { MINUTE } from '@sycee/domain/time';
import { createTrader, postAdvert, SAMPLE_PAYMENT_DETAILS } from '../../dev/otc/trading';
import { button, detail, field, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { openOtcTab } from '../support/otc';
import { shoot } from '../support/shoot';

const world = browserWorld();

test('an order left unpaid for 15 minutes is cancelled and the seller’s balance restored', async () => {
  const seller = await createTrader(world, { displayName: 'Jade Desk', usdt: '500' });
  await postAdvert(seller);
  const page = await openOtcTab(world, await createTrader(world));
  await tap(page, /Jade Desk/);
  await field(page, 'Amount').fill('200');
  await shoot(page, 'otc-buy');
  await tap(page, 'Place order');

  await expect(page.getByRole('timer')).toHaveText(/Awaiting payment · (15:00|14:\d\d)/);
  await expect(detail(page, 'Pay to')).toContainText(SAMPLE_PAYMENT_DETAILS);
  expect(await seller.balance('usdt')).toBe('299.8');
  await shoot(page, 'otc-order-unpaid');

  world.clock.advance(15 * MINUTE);
  await world.runLoop('otc.expire-orders');
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await expect(button(page, 'I have paid')).toBeHidden();
  expect(await seller.balance('usdt')).toBe('500');
  await shoot(page, 'otc-order-cancelled');
});
