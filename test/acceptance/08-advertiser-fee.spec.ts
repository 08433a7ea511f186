import { expect, type Page, test } from '@playwright/test';
import { createTrader, postAdvert, SAMPLE_PAYMENT_DETAILS } from '../../dev/otc/trading';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { markPaid, openOrderWith, openOtcTab } from '../support/otc';
import { shoot } from '../support/shoot';

const world = browserWorld();

async function enterThousandUsdt(page: Page, advertiser: RegExp) {
  await tap(page, advertiser);
  await tab(page, 'In USDT').click();
  await field(page, 'Amount').fill('1000');
}

async function releaseWithPin(sellerPage: Page, buyerPage: Page) {
  await tap(sellerPage, 'Release');
  await enterPin(sellerPage);
  await expect(text(buyerPage, 'It is now in your custodial account.')).toBeVisible();
}

test('on a sell advert, 1000 USDT costs the advertiser 1 USDT and the taker nothing', async () => {
  const advertiser = await createTrader(world, { displayName: 'Jade Desk', usdt: '2000' });
  const taker = await createTrader(world, { displayName: 'Northgate' });
  await postAdvert(advertiser, { side: 'sell' });
  const [advertiserPage, takerPage] = await Promise.all(
    [advertiser, taker].map((user) => openOtcTab(world, user)),
  );

  await enterThousandUsdt(takerPage, /Jade Desk/);
  await tap(takerPage, 'Place order');
  await openOrderWith(advertiserPage, 'Northgate');
  await markPaid(takerPage);
  await expect(button(advertiserPage, 'Release')).toBeVisible();
  await shoot(advertiserPage, 'otc-order-paid');
  await releaseWithPin(advertiserPage, takerPage);

  await expect(detail(advertiserPage, 'Your fee')).toContainText('1 USDT (0.1%)');
  await expect(detail(takerPage, 'Your fee')).toContainText('Free');
  expect([await advertiser.balance('usdt'), await taker.balance('usdt')]).toEqual(['999', '1000']);
});

test('on a buy advert, 1000 USDT costs the advertiser 1 USDT and the taker nothing', async () => {
  const advertiser = await createTrader(world, { displayName: 'Harbour FX' });
  const taker = await createTrader(world, { displayName: 'Corner Coffee', usdt: '2000' });
  await postAdvert(advertiser, { side: 'buy' });
  const [advertiserPage, takerPage] = await Promise.all(
    [advertiser, taker].map((user) => openOtcTab(world, user)),
  );

  await tab(takerPage, 'Sell').click();
  await enterThousandUsdt(takerPage, /Harbour FX/);
  await field(takerPage, 'Your payment details').fill(SAMPLE_PAYMENT_DETAILS);
  await shoot(takerPage, 'otc-sell');
  await tap(takerPage, 'Place order');
  await enterPin(takerPage);
  await openOrderWith(advertiserPage, 'Corner Coffee');
  await markPaid(advertiserPage);
  await releaseWithPin(takerPage, advertiserPage);

  await expect(detail(advertiserPage, 'Your fee')).toContainText('1 USDT (0.1%)');
  await expect(detail(takerPage, 'Your fee')).toContainText('Free');
  expect([await advertiser.balance('usdt'), await taker.balance('usdt')]).toEqual(['999', '1000']);
  await shoot(advertiserPage, 'otc-order-completed');
});
