import { listTransactions } from '@sycee/domain/api/ledger';
import * as api from '@sycee/domain/api/otc';
import { setOtcFee } from '@sycee/domain/api/otc-console';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  createTrade,
  createTrader,
  postAdvert,
  SAMPLE_ADVERT,
  SAMPLE_PAYMENT_DETAILS,
  takeAdvert,
} from '../../../dev/otc/trading';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld();

afterEach(async () => expect(await world.mismatches()).toEqual([]));

// Each listing test uses its own fiat, so it sees only its own adverts.
const listOffers = (user: TestUser, fiat: string, filter = {}) =>
  user.call(api.listAdverts, { query: { side: 'sell', asset: 'usdt', fiat, ...filter } });
const listPrices = async (...parameters: Parameters<typeof listOffers>) =>
  (await listOffers(...parameters)).items.map(({ price }) => price);

describe('adverts', () => {
  test.each([
    ['sell', ['1.1', '1.2', '1.2', '1.3']],
    ['buy', ['1.3', '1.2', '1.2', '1.1']],
  ] as const)('%s adverts page from the best price for the taker', async (side, expected) => {
    const user = await createTrader(world, { usdt: '100' });
    for (const price of ['1.2', '1.3', '1.1', '1.2']) {
      await postAdvert(user, { side, fiat: 'CAD', price });
    }
    const first = await listOffers(user, 'CAD', { side, limit: 2 });
    const second = await listOffers(user, 'CAD', { side, limit: 2, cursor: first.next });
    expect([...first.items, ...second.items].map(({ price }) => price)).toEqual(expected);
    expect(second.next).toBeNull();
  });

  test('the list filters by payment method', async () => {
    const user = await createTrader(world, { usdt: '100' });
    await postAdvert(user, { fiat: 'KES', price: '129' });
    const payments = [{ method: 'mobile_money' as const, details: 'Till 000111' }];
    await postAdvert(user, { fiat: 'KES', price: '130', payments });
    expect(await listPrices(user, 'KES', { paymentMethod: 'mobile_money' })).toEqual(['130']);
  });

  test('an advert is offered only while the balance covers its minimum plus the fee', async () => {
    const seller = await createTrader(world, { usdt: '10' });
    await postAdvert(seller, { fiat: 'CHF' });
    expect(await listPrices(seller, 'CHF')).toEqual([]);
    expect(await seller.call(api.listOwnAdverts)).toMatchObject([{ covered: false }]);
    await world.credit(seller, 'usdt', '0.01');
    expect(await listPrices(seller, 'CHF')).toEqual(['1']);
  });

  test('the offered maximum is capped at what the balance covers', async () => {
    const seller = await createTrader(world, { usdt: '500.5' });
    const advert = await postAdvert(seller);
    expect(await seller.call(api.getAdvert, { params: advert })).toMatchObject({ maxFiat: '500' });
  });

  test.each([
    ['frozen', 'SEK', { frozen: true }],
    ['back in KYC review', 'NOK', { kycStatus: 'pending' }],
  ] as const)('the advert of a user who is %s is withdrawn', async (_, fiat, change) => {
    const seller = await createTrader(world, { usdt: '1000' });
    const buyer = await createTrader(world);
    const advert = await postAdvert(seller, { fiat });
    await updateUser(world.ctx, seller.id, change);
    expect(await listPrices(buyer, fiat)).toEqual([]);
    expect(await outcomeOf(takeAdvert(buyer, advert))).toBe('otc_advert_unavailable');
  });

  test('a paused advert cannot be taken until it is resumed', async () => {
    const { seller, buyer, advert } = await createTrade(world, 'escrowed');
    await seller.call(api.setAdvertStatus, { params: advert, body: { status: 'paused' } });
    expect(await outcomeOf(takeAdvert(buyer, advert))).toBe('otc_advert_unavailable');
    await seller.call(api.setAdvertStatus, { params: advert, body: { status: 'active' } });
    expect(await outcomeOf(takeAdvert(buyer, advert))).toBe('accepted');
  });

  test('deleting an advert leaves its open order to finish', async () => {
    const { seller, buyer, advert, order } = await createTrade(world, 'paid');
    await seller.call(api.deleteAdvert, { params: advert });
    await seller.call(api.releaseOrder, { params: order });
    expect(await seller.call(api.listOwnAdverts)).toEqual([]);
    expect(await buyer.balance('usdt')).toBe('100');
  });

  test('only the owner reads the draft of an advert, edits it or deletes it', async () => {
    const { buyer, advert: params } = await createTrade(world, 'escrowed');
    const calls = [
      buyer.call(api.getAdvertDraft, { params }),
      buyer.call(api.updateAdvert, { params, body: SAMPLE_ADVERT }),
      buyer.call(api.deleteAdvert, { params }),
    ];
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(Array(3).fill('not_found'));
  });

  test('a sell advert needs payment details', async () => {
    const payments = [{ method: 'wise' as const, details: ' ' }];
    const posting = postAdvert(await createTrader(world), { payments });
    expect(await outcomeOf(posting)).toBe('invalid_request');
  });
});

describe('creating an order', () => {
  test('an unverified user can neither advertise nor order', async () => {
    const advert = await postAdvert(await createTrader(world, { usdt: '1000' }));
    const user = await world.signUp();
    expect(await outcomeOf(postAdvert(user))).toBe('kyc_required');
    expect(await outcomeOf(takeAdvert(user, advert))).toBe('kyc_required');
  });

  test('nobody takes their own advert', async () => {
    const seller = await createTrader(world, { usdt: '1000' });
    expect(await outcomeOf(takeAdvert(seller, await postAdvert(seller)))).toBe('otc_own_advert');
  });

  test.each([
    [{ amount: '9.99' }, 'otc_amount_out_of_range'],
    [{ paymentMethod: 'cash' }, 'otc_method_not_offered'],
    [{ paymentDetails: '' }, 'otc_payment_details_required'],
    [{ amount: '100.01' }, 'insufficient_funds'],
  ] as const)('selling with %o is refused as %s', async (overrides, expected) => {
    const advert = await postAdvert(await createTrader(world), { side: 'buy' });
    const seller = await createTrader(world, { usdt: '100' });
    expect(await outcomeOf(takeAdvert(seller, advert, overrides))).toBe(expected);
  });

  test('an advert edited after the taker saw it is refused', async () => {
    const { seller, buyer, advert } = await createTrade(world, 'escrowed');
    await seller.call(api.updateAdvert, { params: advert, body: { ...SAMPLE_ADVERT, price: '2' } });
    expect(await outcomeOf(takeAdvert(buyer, advert))).toBe('otc_advert_changed');
  });

  test('an order keeps its price, terms, payment details and fee', async () => {
    const { seller, buyer, advert, order } = await createTrade(world, 'paid');
    const operator = await world.signUp({ role: 'operator' });
    const payments = [{ method: 'bank_transfer' as const, details: 'Another account' }];
    const body = { ...SAMPLE_ADVERT, price: '2', terms: 'New terms', payments };
    const editedAdvert = await seller.call(api.updateAdvert, { params: advert, body });
    await operator.call(setOtcFee, { body: { feePercent: '1' } });
    onTestFinished(async () => {
      await operator.call(setOtcFee, { body: { feePercent: '0.1' } });
    });

    expect(await seller.call(api.getOrder, { params: order })).toMatchObject({
      price: '1',
      terms: SAMPLE_ADVERT.terms,
      paymentDetails: SAMPLE_PAYMENT_DETAILS,
      fee: '0.1',
    });
    const laterOrder = await takeAdvert(buyer, editedAdvert);
    expect(await seller.call(api.getOrder, { params: laterOrder })).toMatchObject({ fee: '0.5' });
  });

  test('concurrent requests cannot exceed three unpaid orders for one taker', async () => {
    const advert = await postAdvert(await createTrader(world, { usdt: '1000' }));
    const buyer = await createTrader(world);
    const requests = Array.from({ length: 5 }, () => outcomeOf(takeAdvert(buyer, advert)));
    expect((await Promise.all(requests)).toSorted()).toEqual([
      ...Array(3).fill('accepted'),
      ...Array(2).fill('otc_unpaid_order_limit'),
    ]);
  });
});

describe('settling an order', () => {
  test('a selling advertiser pays the fee on top, once for a repeated release', async () => {
    const { seller, buyer, order } = await createTrade(world, 'paid');
    await Promise.all([1, 2].map(() => seller.call(api.releaseOrder, { params: order })));
    expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['899.9', '100']);
  });

  test('a buying advertiser receives the amount less the fee', async () => {
    const buyer = await createTrader(world);
    const seller = await createTrader(world, { usdt: '100' });
    const order = await takeAdvert(seller, await postAdvert(buyer, { side: 'buy' }));
    await buyer.call(api.markOrderPaid, { params: order });
    await seller.call(api.releaseOrder, { params: order });
    expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['0', '99.9']);
    expect((await buyer.call(listTransactions)).items).toMatchObject([
      { type: 'otc', direction: 'in', amount: '99.9', fee: '0.1', reference: order.id },
    ]);
  });

  test('a repeated cancel restores the amount and the fee once', async () => {
    const { seller, buyer, order } = await createTrade(world, 'escrowed');
    await Promise.all([1, 2].map(() => buyer.call(api.cancelOrder, { params: order })));
    expect(await seller.balance('usdt')).toBe('1000');
  });

  test.each([
    ['seller', 'cancel', 'escrowed', api.cancelOrder, 'forbidden'],
    ['seller', 'mark paid', 'escrowed', api.markOrderPaid, 'forbidden'],
    ['seller', 'release', 'escrowed', api.releaseOrder, 'otc_order_unpaid'],
    ['buyer', 'release', 'paid', api.releaseOrder, 'forbidden'],
    ['buyer', 'cancel', 'paid', api.cancelOrder, 'otc_order_paid'],
  ] as const)('the %s cannot %s while %s', async (role, _, status, endpoint, expected) => {
    const trade = await createTrade(world, status);
    expect(await outcomeOf(trade[role].call(endpoint, { params: trade.order }))).toBe(expected);
  });

  test('an order does not exist for a third user', async () => {
    const { order } = await createTrade(world, 'paid');
    const user = await world.signUp();
    for (const endpoint of [api.getOrder, api.markOrderPaid, api.cancelOrder, api.releaseOrder]) {
      expect(await outcomeOf(user.call(endpoint, { params: order }))).toBe('not_found');
    }
  });

  test('a cancelled order lowers only the buyer’s completion rate', async () => {
    const { seller, buyer, advert, order } = await createTrade(world, 'paid');
    await seller.call(api.releaseOrder, { params: order });
    await buyer.call(api.cancelOrder, { params: await takeAdvert(buyer, advert) });
    const getCounterparty = async (user: TestUser) =>
      (await user.call(api.getOrder, { params: order })).counterparty;
    expect(await getCounterparty(seller)).toMatchObject({ completedCount: 1, completionRate: 50 });
    expect(await getCounterparty(buyer)).toMatchObject({ completedCount: 1, completionRate: 100 });
  });

  test('the seller learns of a payment by socket and by email', async () => {
    const { seller, buyer, order } = await createTrade(world, 'escrowed');
    const socket = await seller.openSocket();
    await buyer.call(api.markOrderPaid, { params: order });
    await expect
      .poll(() => socket.received(api.orderUpdated))
      .toContainEqual({ id: order.id, status: 'paid' });
    await expect
      .poll(() => world.inbox.read(seller.email).map(({ subject }) => subject))
      .toContainEqual(expect.stringMatching(/^OTC order SY-\S+ is marked as paid$/));
  });

  test('an order cannot be marked paid after its deadline', async () => {
    const { buyer, order } = await createTrade(world, 'escrowed');
    world.clock.advance(api.PAYMENT_TIMEOUT_MS);
    const marking = buyer.call(api.markOrderPaid, { params: order });
    expect(await outcomeOf(marking)).toBe('otc_order_expired');
  });

  test('the timeout cancels an unpaid order and leaves a paid one', async () => {
    const unpaid = await createTrade(world, 'escrowed');
    const paid = await createTrade(world, 'paid');
    world.clock.advance(api.PAYMENT_TIMEOUT_MS);
    await world.runLoop('otc.expire-orders');
    expect(await unpaid.seller.balance('usdt')).toBe('1000');
    expect(await paid.seller.balance('usdt')).toBe('899.9');
  });
});
