import { expect, type Page, test } from '@playwright/test';
import { listHeldItems } from '@sycee/domain/api/custody';
import { getOtcFee, PAYMENT_TIMEOUT_MS } from '@sycee/domain/api/otc';
import { giveCustodialNft } from '../../dev/nfts/mint';
import { drawSampleReceipt } from '../../dev/otc/sample-receipt';
import { createTrade, createTrader, postAdvert } from '../../dev/otc/trading';
import { registerIdentity } from '../../dev/world/test-keys';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { write } from '../support/chat';
import { pickFile } from '../support/files';
import { markPaid, openOrderWith, openOtcTab } from '../support/otc';
import { shoot } from '../support/shoot';

const world = browserWorld({ chains: ['ethereum'] });

async function openConsole() {
  const page = await world.open(await world.signUp({ role: 'operator' }));
  await tab(page, 'Profile').click();
  await tap(page, /Operator console/);
  return page;
}

async function openDispute() {
  const page = await openConsole();
  await tap(page, /OTC disputes/);
  await expect(button(page, /Northgate/)).toBeVisible();
  await shoot(page, 'otc-disputes');
  await tap(page, /Northgate/);
  return page;
}

async function submitRuling(page: Page, ruling: string, note: string) {
  await field(page, 'Note').fill(note);
  await tap(page, ruling);
  await enterPin(page);
  await expect(text(page, 'No disputes are waiting.')).toBeVisible();
}

test('a buyer appeals with a receipt and one chosen message, and the operator releases', async () => {
  const { seller, buyer } = await createTrade(world, 'paid');
  await registerIdentity(seller);
  const page = await openOtcTab(world, buyer);
  await openOrderWith(page, 'Jade Desk');
  await tap(page, /Jade Desk.*Chat/);
  await write(page, 'Good morning');
  await write(page, 'The transfer left at 10:02');
  await tap(page, 'Back');

  await tap(page, 'Appeal');
  await field(page, 'What happened?').fill('I paid and the seller does not answer.');
  await pickFile(page, 'Add an image', 'receipt.jpg', await drawSampleReceipt());
  await expect(button(page, 'Remove image 1')).toBeVisible();
  await tap(page, /Chat messages/);
  await page.getByRole('checkbox', { name: /The transfer left/ }).click();
  await tap(page, /Hand over/);
  await shoot(page, 'otc-appeal');
  await tap(page, 'Send to an operator');
  await expect(detail(page, /Your statement/)).toContainText('the seller does not answer');
  await shoot(page, 'otc-order-disputed');

  const operatorPage = await openDispute();
  const dispute = operatorPage.getByRole('dialog');
  await expect(detail(dispute, 'Buyer’s verified name')).toContainText('Northgate Exchange');
  await expect(detail(dispute, 'Seller’s verified name')).toContainText('Jade Desk Trading');
  await expect(dispute.getByLabel('Buyer · Image 1')).toBeAttached();
  await expect(dispute).toContainText('The transfer left at 10:02');
  await expect(dispute).not.toContainText('Good morning');
  await shoot(operatorPage, 'otc-dispute');
  await submitRuling(operatorPage, 'Pay buyer', 'The receipt matches.');

  await expect(text(page, 'released the escrow to the buyer: The receipt matches.')).toBeVisible();
  expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['899.9', '100']);
});

test('a seller appeals a payment that never came, and the operator refunds', async () => {
  const { seller, buyer } = await createTrade(world, 'paid');
  const page = await openOtcTab(world, seller);
  await openOrderWith(page, 'Northgate');
  await tap(page, 'Appeal');
  await field(page, 'What happened?').fill('Nothing has arrived.');
  await tap(page, 'Send to an operator');
  await expect(text(page, 'In appeal')).toBeVisible();

  await submitRuling(await openDispute(), 'Refund seller', 'No proof of payment.');
  await expect(text(page, 'returned the escrow to the seller: No proof of payment.')).toBeVisible();
  expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['1000', '0']);
  await shoot(page, 'otc-order-resolved');
});

test('a custodial NFT is advertised and sold whole, with the fee taken in USDT', async () => {
  const seller = await createTrader(world, { displayName: 'Lantern Books', usdt: '5' });
  const buyer = await createTrader(world, { displayName: 'Corner Coffee' });
  const nft = await giveCustodialNft(world, seller);
  const [sellerPage, buyerPage] = await Promise.all(
    [seller, buyer].map((user) => openOtcTab(world, user)),
  );

  await tap(sellerPage, 'My adverts');
  await tap(sellerPage, 'Post an advert');
  await tap(sellerPage, 'Crypto: USDT');
  await sellerPage.getByRole('searchbox').fill(nft.name);
  await tap(sellerPage, new RegExp(nft.name));
  await field(sellerPage, 'Price').fill('800');
  await tap(sellerPage, /^Payment methods/);
  await sellerPage.getByRole('checkbox', { name: 'Zelle' }).click();
  await tap(sellerPage, 'Done');
  await field(sellerPage, 'Zelle details').fill('books@sycee.test');
  await shoot(sellerPage, 'otc-advert-form-nft');
  await tap(sellerPage, 'Post');
  await enterPin(sellerPage);
  await expect(text(sellerPage, /^On offer$/)).toBeVisible();

  await tap(buyerPage, 'Crypto: USDT');
  await buyerPage.getByRole('searchbox').fill('NFT');
  await tap(buyerPage, /^NFTs/);
  await expect(button(buyerPage, /Lantern Books/)).toContainText(nft.name);
  await shoot(buyerPage, 'otc-nfts');
  await tap(buyerPage, /Lantern Books/);
  const contractText = await detail(buyerPage, 'Contract').textContent();
  expect(contractText.replaceAll(' ', '')).toContain(nft.contract);
  await shoot(buyerPage, 'otc-buy-nft');
  await tap(buyerPage, 'Place order');
  await markPaid(buyerPage);

  await tap(sellerPage, 'Back');
  await tap(sellerPage, 'My orders');
  await expect(button(sellerPage, /Corner Coffee/)).toContainText('Awaiting release');
  await shoot(sellerPage, 'otc-orders');
  await tap(sellerPage, /Corner Coffee/);
  await tap(sellerPage, 'Release');
  await enterPin(sellerPage);
  await expect(text(buyerPage, 'It is now in your custodial account.')).toBeVisible();
  expect(await buyer.call(listHeldItems)).toMatchObject([{ asset: nft.asset }]);
  expect(await seller.balance('usdt')).toBe('4.2');
});

test('an advertiser edits, pauses and deletes an advert', async () => {
  const advertiser = await createTrader(world, { displayName: 'Harbour FX', usdt: '9000' });
  await postAdvert(advertiser, { price: '1.0067' });
  const page = await openOtcTab(world, advertiser);
  await expect(button(page, /Harbour FX/)).toContainText('$1.0067');
  await shoot(page, 'otc');
  await tap(page, 'My adverts');

  await tap(page, 'Edit');
  await field(page, 'Largest order').fill('5');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(/cannot be less than the smallest/);
  await field(page, 'Largest order').fill('3000');
  await shoot(page, 'otc-advert-form');
  await tap(page, 'Save');
  await enterPin(page);
  await tap(page, 'Pause');
  await expect(text(page, /^Paused$/)).toBeVisible();
  await expect(text(page, '$10 – $3,000')).toBeVisible();
  await shoot(page, 'otc-my-adverts');

  await tap(page, 'Delete advert');
  await tap(page.getByRole('dialog'), 'Delete advert');
  await expect(text(page, 'You have no adverts.')).toBeVisible();
});

test('a buyer reports a payment after the timeout, and the seller releases it', async () => {
  const { seller, buyer } = await createTrade(world, 'escrowed');
  const [sellerPage, buyerPage] = await Promise.all(
    [seller, buyer].map((user) => openOtcTab(world, user)),
  );
  await Promise.all([
    openOrderWith(sellerPage, 'Northgate'),
    openOrderWith(buyerPage, 'Jade Desk'),
  ]);
  world.clock.advance(PAYMENT_TIMEOUT_MS);
  await world.runLoop('otc.expire-orders');

  await tap(buyerPage, 'Already paid?');
  await shoot(buyerPage, 'otc-late-payment-report');
  await tap(buyerPage, 'Tell the seller');
  await expect(text(buyerPage, 'We told the seller')).toBeVisible();
  await shoot(buyerPage, 'otc-late-payment-buyer');

  await expect(text(sellerPage, 'the buyer says they paid')).toBeVisible();
  await expect(detail(sellerPage, 'Your fee')).toContainText('0.1 USDT');
  await shoot(sellerPage, 'otc-late-payment-seller');
  await tap(sellerPage, 'Release');
  await enterPin(sellerPage);
  await expect(text(buyerPage, 'It is now in your custodial account.')).toBeVisible();
  expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['899.9', '100']);
});

test('an operator sets the advertiser’s fee', async () => {
  const page = await openConsole();
  await tap(page, /OTC fee/);
  await field(page, 'Advertiser’s fee').fill('0,25');
  await shoot(page, 'otc-fee');
  await tap(page, 'Save');
  await expect(button(page, /OTC fee/)).toContainText('0.25%');
  expect(await world.call(getOtcFee)).toEqual({ feePercent: '0.25' });
});
