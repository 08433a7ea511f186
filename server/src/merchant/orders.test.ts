import {
  createStorefrontOrder,
  getCheckout,
  getStorefront,
  payStorefront,
} from '@sycee/domain/api/merchant-checkout';
import * as orderApi from '@sycee/domain/api/merchant-orders';
import * as storeApi from '@sycee/domain/api/merchant-store';
import { MINUTE } from '@sycee/domain/time';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createPayer, createTestStore, payFromBalance } from '../../../dev/merchant/test-store';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { apiClient } from '../../../dev/world/api-client';
import { outcomeOf } from '../../../dev/world/outcome';
import { pauseAssetDuringTest } from '../../../dev/world/pause-asset';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld({ env: { ROLE: 'api', STOREFRONT_ORDERS_PER_CLIENT_HOURLY: '3' } });
const { setPrice, setPolicy } = conversionDesk(world);

beforeAll(async () => {
  await setPrice('eth', '3000');
  await world.credit('reserve', 'usdt', '1000');
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

describe('stores', () => {
  test('the API key is not stored in plain text', async () => {
    const { apiKey } = await createTestStore(world);
    const rows = await world.ctx.db.selectFrom('merchantStores').selectAll().execute();
    expect(apiKey).toMatch(/^sycee_sk_[0-9a-f]{48}$/);
    expect(JSON.stringify(rows)).not.toContain(apiKey.slice(9));
  });

  test('replacing the API key revokes the old one', async () => {
    const store = await createTestStore(world);
    const { apiKey } = await store.owner.call(storeApi.replaceApiKey);
    expect(await outcomeOf(store.callWithKey(orderApi.listOrdersWithKey))).toBe('unauthorized');
    expect(await outcomeOf(apiClient(world.url, apiKey)(orderApi.listOrdersWithKey))).toBe(
      'accepted',
    );
  });

  test('an API key is not a session', async () => {
    const store = await createTestStore(world);
    expect(await outcomeOf(store.callWithKey(storeApi.replaceApiKey))).toBe('unauthorized');
  });

  test('an account registers one store', async () => {
    const { owner } = await createTestStore(world);
    expect(await outcomeOf(createTestStore(world, { owner }))).toBe('store_exists');
  });

  test('a store cannot read the order of another', async () => {
    const order = await (await createTestStore(world)).createOrder({ amount: '5' });
    expect(await outcomeOf((await createTestStore(world)).readOrder(order))).toBe('not_found');
  });

  test('the store of a frozen account takes no new orders', async () => {
    const { id, owner, callWithKey } = await createTestStore(world);
    await updateUser(world.ctx, owner.id, { frozen: true });
    const body = { amount: '5' };
    expect(await outcomeOf(callWithKey(orderApi.createOrderWithKey, { body }))).toBe(
      'account_frozen',
    );
    expect(await outcomeOf(world.call(getStorefront, { params: { id } }))).toBe(
      'store_unavailable',
    );
  });
});

describe('creating orders', () => {
  test.each([
    [{ amount: '50' }, { asset: 'usdt', amount: '50', fiatAmount: null }],
    [
      { amount: '50', fiat: 'EUR' },
      { amount: '50', fiatAmount: '46' },
    ],
    [
      { amount: '50', fiat: 'EUR', fiatAmount: '45' },
      { amount: '50', fiatAmount: '45' },
    ],
    [{ asset: 'eth', fiat: 'USD', fiatAmount: '100' }, { amount: '0.03333334' }],
  ])('prices %o', async (request, expected) => {
    const store = await createTestStore(world);
    expect(await store.createOrder(request)).toMatchObject({ ...expected, status: 'awaiting' });
  });

  test.each([
    [{}, 'invalid_request'],
    [{ fiatAmount: '5' }, 'invalid_request'],
    [{ amount: '0' }, 'amount_zero'],
    [{ amount: '1.0000001' }, 'amount_too_precise'],
    [{ amount: '5', asset: 'dai' }, 'store_asset_not_accepted'],
    [{ fiatAmount: '5', fiat: 'NOK' }, 'price_unavailable'],
  ])('refuses %o as %s', async (request, code) => {
    const store = await createTestStore(world);
    expect(await outcomeOf(store.createOrder(request))).toBe(code);
  });

  test('requests with one idempotency key create one order', async () => {
    const { callWithKey } = await createTestStore(world);
    const input = { body: { amount: '5', externalId: 'A-1' } };
    const createOrder = () =>
      callWithKey(orderApi.createOrderWithKey, input, { idempotencyKey: 'A-1' });
    const [first, second] = await Promise.all([createOrder(), createOrder()]);
    const { items } = await callWithKey(orderApi.listOrdersWithKey, {
      query: { externalId: 'A-1' },
    });
    expect([second, ...items]).toEqual([first, first]);
  });

  test('the public view omits the store’s own fields', async () => {
    const store = await createTestStore(world);
    const { id } = await store.createOrder({ amount: '5', externalId: 'customer-77' });
    const checkout = await world.call(getCheckout, { params: { id } });
    expect(checkout).toMatchObject({ storeName: 'Corner Coffee', due: '5' });
    expect(checkout).not.toHaveProperty('externalId');
  });

  test('anonymous orders are rate limited and stay out of the list', async () => {
    const { id, owner } = await createTestStore(world);
    const input = { params: { id }, body: { asset: 'usdt', amount: '5' } };
    const outcomes = await Promise.all(
      Array.from({ length: 4 }, () => outcomeOf(world.call(createStorefrontOrder, input))),
    );
    expect(outcomes.toSorted()).toEqual(['accepted', 'accepted', 'accepted', 'rate_limited']);
    expect((await owner.call(orderApi.listOrders)).items).toEqual([]);
  });
});

describe('paying from a balance', () => {
  test('credits the merchant at once, with no fee', async () => {
    const [store, payer] = [await createTestStore(world), await createPayer(world, '80')];
    const order = await store.createOrder({ amount: '50' });
    await payFromBalance(payer, order);
    expect([await payer.balance('usdt'), await store.owner.balance('usdt')]).toEqual(['30', '50']);
    expect(await store.readOrder(order)).toMatchObject({
      status: 'paid',
      payments: [{ status: 'credited', amount: '50', payerName: 'Tea House', refund: null }],
    });
  });

  test('pushes payment.paid to the merchant', async () => {
    const store = await createTestStore(world);
    const socket = await store.owner.openSocket();
    const order = await store.createOrder({ amount: '50' });
    await payFromBalance(await createPayer(world, '50'), order);
    await expect
      .poll(() => socket.received(orderApi.paymentPaid))
      .toEqual([{ orderId: order.id, asset: 'usdt', amount: '50' }]);
  });

  test('a retry gets the first reply and pays once', async () => {
    const [store, payer] = [await createTestStore(world), await createPayer(world, '100')];
    const order = await store.createOrder({ amount: '50' });
    const first = await payFromBalance(payer, order, { idempotencyKey: 'key' });
    expect(await payFromBalance(payer, order, { idempotencyKey: 'key' })).toEqual(first);
    expect(await payer.balance('usdt')).toBe('50');
  });

  test.each([
    ['49', '50', 'insufficient_funds'],
    ['100', '51', 'payment_above_due'],
  ])('with a balance of %s, paying %s of 50 is refused as %s', async (balance, amount, code) => {
    const [store, payer] = [await createTestStore(world), await createPayer(world, balance)];
    const order = await store.createOrder({ amount: '50' });
    expect(await outcomeOf(payFromBalance(payer, { ...order, amount }))).toBe(code);
    expect(await store.readOrder(order)).toMatchObject({ status: 'awaiting', payments: [] });
  });

  test('is refused while the asset is paused', async () => {
    const [store, payer] = [await createTestStore(world), await createPayer(world, '50', 'usdc')];
    const order = await store.createOrder({ asset: 'usdc', amount: '50' });
    await pauseAssetDuringTest(world, 'usdc');
    expect(await outcomeOf(payFromBalance(payer, order))).toBe('asset_paused');
  });

  test('the owner cannot pay their own store', async () => {
    const store = await createTestStore(world, { owner: await createPayer(world, '50') });
    const order = await store.createOrder({ amount: '50' });
    expect(await outcomeOf(payFromBalance(store.owner, order))).toBe('payment_to_own_store');
  });

  test('is refused after 15 minutes, before the expiry loop has run', async () => {
    const [store, payer] = [await createTestStore(world), await createPayer(world, '50')];
    const order = await store.createOrder({ amount: '50' });
    world.clock.advance(15 * MINUTE);
    expect(await outcomeOf(payFromBalance(payer, order))).toBe('payment_order_expired');
  });

  test('a retried payment to the standing code creates one paid order', async () => {
    const [store, payer] = [await createTestStore(world), await createPayer(world, '20')];
    const input = { params: { id: store.id }, body: { asset: 'usdt', amount: '4.5' } };
    const sendPayment = () => payer.call(payStorefront, input, { idempotencyKey: 'key' });
    await Promise.all([sendPayment(), sendPayment()]);
    const { items } = await store.owner.call(orderApi.listOrders);
    expect(items).toMatchObject([{ status: 'paid', amount: '4.5' }]);
    expect(await payer.balance('usdt')).toBe('15.5');
  });
});

describe('settlement', () => {
  async function payEthOrder(amount: string) {
    const store = await createTestStore(world);
    const order = await store.createOrder({ asset: 'eth', amount });
    await payFromBalance(await createPayer(world, amount, 'eth'), order);
    const balances = {
      eth: await store.owner.balance('eth'),
      usdt: await store.owner.balance('usdt'),
    };
    return { store, balances, payment: (await store.readOrder(order)).payments[0] };
  }

  test('an open order shows the rate and the fee', async () => {
    const store = await createTestStore(world);
    const order = await store.readOrder(await store.createOrder({ asset: 'eth', amount: '0.1' }));
    expect(order.settlementQuote).toEqual({ rate: '3000', feePercent: '0.5' });
  });

  test('converts to the settlement asset at conversion’s rate and fee', async () => {
    const { balances, payment } = await payEthOrder('0.1');
    expect(payment?.settlement).toEqual({ rate: '3000', amount: '298.5', fee: '1.5' });
    expect(balances).toEqual({ eth: '0', usdt: '298.5' });
  });

  test('keeps the coin without a sound price', async ({ onTestFinished }) => {
    await setPrice('eth');
    onTestFinished(() => setPrice('eth', '3000'));
    const { balances, payment } = await payEthOrder('0.1');
    expect([balances, payment?.settlement]).toEqual([{ eth: '0.1', usdt: '0' }, null]);
  });

  test('keeps the coin when the reserve is short', async () => {
    expect((await payEthOrder('1')).balances).toEqual({ eth: '1', usdt: '0' });
  });

  test('keeps the coin beyond the house’s position cap', async ({ onTestFinished }) => {
    await setPolicy({ positionCap: 10_00 });
    onTestFinished(() => setPolicy({}));
    expect((await payEthOrder('0.01')).balances).toEqual({ eth: '0.01', usdt: '0' });
  });

  test('totals count revenue after settlement', async () => {
    const { store } = await payEthOrder('0.01');
    await payFromBalance(await createPayer(world, '5'), await store.createOrder({ amount: '5' }));
    const query = { since: new Date(0).toISOString() };
    expect(await store.owner.call(orderApi.getStoreTotals, { query })).toEqual({
      paidOrderCount: 2,
      refundDueCount: 0,
      revenue: [{ asset: 'usdt', symbol: 'USDT', amount: '34.85' }],
    });
  });

  test('reconcile reports a payment that differs from the ledger', async () => {
    const id = String((await payEthOrder('0.01')).payment?.id);
    const shiftAmounts = (change: bigint) =>
      world.ctx.db
        .updateTable('merchantPayments')
        .set((column) => ({
          amount: column('amount', '+', change),
          applied: column('applied', '+', change),
        }))
        .where('id', '=', id)
        .execute();
    await shiftAmounts(1n);
    const mismatches = await world.mismatches();
    await shiftAmounts(-1n);
    expect(mismatches).toEqual([
      expect.stringContaining('Payment orders and their payments differ'),
      `Merchant payments and their entries differ: ${id}`,
      `Merchant settlements and their entries differ: ${id}`,
    ]);
  });
});
