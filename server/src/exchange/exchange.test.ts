import * as api from '@sycee/domain/api/exchange';
import { listTransactions } from '@sycee/domain/api/ledger';
import { setAccountFrozen } from '@sycee/domain/api/operator';
import { getMarkets } from '@sycee/domain/api/prices';
import { DAY, HOUR } from '@sycee/domain/time';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createExchangeTrader, TEST_PAIR_ID } from '../../../dev/exchange/exchange-trader';
import { outcomeOf } from '../../../dev/world/outcome';
import { pauseAssetDuringTest } from '../../../dev/world/pause-asset';
import { testWorld } from '../../../dev/world/test-world';
import { shownPrices } from '../prices/shown-prices';

const world = testWorld({ env: { ROLE: 'api' } });
const createBuyer = (usdt = '10000') => createExchangeTrader(world, { usdt });
const createSeller = (eth = '10') => createExchangeTrader(world, { eth });
const createOperator = () => world.signUp({ role: 'operator' });

async function setUsdPrice(asset: string, ...prices: string[]) {
  world.rates.set(asset, ...prices);
  await world.runLoop('prices');
}

async function savePair(baseId: string, changes: object) {
  const body = { tickSize: '0.01', lotSize: '0.0001', minTotal: '1', paused: false, ...changes };
  await (await createOperator()).call(api.saveExchangePair, { params: { baseId }, body });
}

async function setPolicy(body: object) {
  await (await createOperator()).call(api.setExchangePolicy, { body });
}

async function freezeAccount({ id }: { id: string }) {
  const body = { frozen: true, note: 'Under investigation' };
  await (await createOperator()).call(setAccountFrozen, { params: { id }, body });
}

beforeAll(() => setUsdPrice('eth', '3000'));

// Each test must leave the ledger consistent. Expiry then empties the book for the next one.
afterEach(async () => {
  expect(await world.mismatches()).toEqual([]);
  world.clock.advance(31 * DAY);
  await world.runLoop('exchange.sweep');
  await world.runLoop('prices');
});

describe('matching', () => {
  test('a trade executes at the resting price and charges both fees in USDT', async () => {
    const [buyer, seller] = [await createBuyer(), await createSeller()];
    await seller.placeLimit('sell', '1', '3000');
    await buyer.placeLimit('buy', '1', '3100');
    expect(await buyer.getBalances()).toEqual({ eth: '1', usdt: '6994' });
    expect(await seller.getBalances()).toEqual({ eth: '9', usdt: '2997' });
  });

  test('the better price fills first, then the earlier order', async () => {
    const seller = await createSeller();
    const asks = [
      await seller.placeLimit('sell', '1', '3001'),
      await seller.placeLimit('sell', '1', '3001'),
      await seller.placeLimit('sell', '1', '3000'),
    ];
    await (await createBuyer()).placeMarket('buy', '1.5');
    const orders = await Promise.all(asks.map(seller.getOrder));
    expect(orders.map(({ status }) => status)).toEqual(['partial', 'open', 'filled']);
  });

  test('an order fills across more resting orders than the first query loads', async () => {
    const seller = await createSeller();
    await Promise.all(Array.from({ length: 40 }, () => seller.placeLimit('sell', '0.01', '3000')));
    const order = await (await createBuyer()).placeMarket('buy', '0.39');
    expect(order).toMatchObject({ status: 'filled', filled: '0.39' });
  });

  test('an order whose first match is its owner’s is refused', async () => {
    const trader = await createExchangeTrader(world, { eth: '1', usdt: '10000' });
    await trader.placeLimit('sell', '1', '3000');
    expect(await outcomeOf(trader.placeLimit('buy', '1', '3000'))).toBe('self_trade');
  });

  test('the remainder is cancelled when it reaches its owner’s order', async () => {
    const trader = await createExchangeTrader(world, { eth: '1', usdt: '10000' });
    await (await createSeller()).placeLimit('sell', '0.4', '3000');
    await trader.placeLimit('sell', '1', '3001');
    const order = await trader.getOrder(await trader.placeLimit('buy', '1', '3002'));
    expect(order).toMatchObject({ status: 'cancelled', cancelReason: 'self_trade', filled: '0.4' });
  });
});

describe('holds', () => {
  test('a resting buy holds its total and the maker fee', async () => {
    const buyer = await createBuyer();
    await buyer.placeLimit('buy', '2', '2900');
    expect(await buyer.balance('usdt')).toBe('4194.2');
  });

  test('cancelling a part-filled order releases exactly the unfilled part', async () => {
    const buyer = await createBuyer();
    const order = await buyer.placeLimit('buy', '2', '2950');
    await (await createSeller()).placeMarket('sell', '0.5');
    await buyer.cancelOrder(order);
    expect(await buyer.getBalances()).toEqual({ eth: '0.5', usdt: '8523.525' });
  });

  test('a resting order keeps the maker fee that it was placed with', async () => {
    onTestFinished(() => setPolicy({}));
    const buyer = await createBuyer('3003');
    const order = await buyer.placeLimit('buy', '1', '3000');
    await setPolicy({ makerFeeBps: 100 });
    await (await createSeller()).placeMarket('sell', '1');
    expect(await buyer.getOrder(order)).toMatchObject({ status: 'filled', fee: '3' });
  });

  test('an order that cannot pay its fee fills nothing', async () => {
    const seller = await createSeller();
    await seller.placeLimit('sell', '1', '3000');
    const buyer = await createBuyer('3005.99');
    expect(await outcomeOf(buyer.placeMarket('buy', '1'))).toBe('insufficient_funds');
    expect((await seller.getBook()).asks).toEqual([{ price: '3000', amount: '1' }]);
  });

  test('reconcile reports an order that disagrees with its hold and its trades', async () => {
    const { id } = await (await createBuyer()).placeLimit('buy', '1', '3000');
    const setFilled = (filled: bigint) =>
      world.ctx.db.updateTable('exchangeOrders').set({ filled }).where('id', '=', id).execute();
    await setFilled(1n);
    const mismatches = await world.mismatches();
    await setFilled(0n);
    expect(mismatches).toEqual([expect.stringContaining('Holds'), expect.stringContaining(id)]);
  });
});

describe('market orders', () => {
  test('fills stop 3% from the market price', async () => {
    const [buyer, seller] = [await createBuyer(), await createSeller()];
    await seller.placeLimit('sell', '1', '3090');
    await seller.placeLimit('sell', '1', '3090.01');
    const order = await buyer.getOrder(await buyer.placeMarket('buy', '2'));
    expect(order).toMatchObject({ status: 'cancelled', cancelReason: 'price_guard', filled: '1' });
  });

  test.each([
    ['tightens', '2950', '2960'],
    ['cannot widen', '2900', '2000'],
  ])('a given price %s the guard', async (_effect, bidPrice, price) => {
    await (await createBuyer()).placeLimit('buy', '1', bidPrice);
    const placing = (await createSeller()).placeOrder({
      kind: 'market',
      side: 'sell',
      amount: '1',
      price,
    });
    expect(await outcomeOf(placing)).toBe('no_liquidity');
  });

  test('they are refused without a market price', async () => {
    onTestFinished(() => setUsdPrice('eth', '3000'));
    await setUsdPrice('eth');
    expect(await outcomeOf((await createBuyer()).placeMarket('buy', '1'))).toBe(
      'price_unavailable',
    );
  });
});

describe('validation', () => {
  test.each([
    ['price_off_tick', { price: '3000.005' }],
    ['amount_off_lot', { amount: '0.10005' }],
    ['amount_zero', { amount: '0' }],
    ['amount_invalid', { amount: '-1' }],
    ['price_empty', { price: undefined }],
    ['price_too_large', { price: '1000000001' }],
    ['order_too_small', { amount: '0.0003' }],
    ['insufficient_funds', { amount: '1000000' }],
    ['invalid_request', { lifetimeSeconds: 30 * 86_400 + 1 }],
    ['price_far_from_market', { price: '1499.99' }],
    ['price_far_from_market', { price: '4500.01' }],
    ['accepted', { price: '1500' }],
    ['accepted', { price: '100', farPriceConfirmed: true }],
  ])('%s for %o', async (expected, changes) => {
    const body = { kind: 'limit', side: 'buy', amount: '1', price: '3000', ...changes } as const;
    expect(await outcomeOf((await createBuyer()).placeOrder(body))).toBe(expected);
  });
});

describe('expiry', () => {
  test('an order expires after 30 days by default', async () => {
    const buyer = await createBuyer();
    const { createdAt, expiresAt } = await buyer.getOrder(
      await buyer.placeLimit('buy', '1', '2900'),
    );
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(30 * DAY);
  });

  async function placeExpiredAsk() {
    const seller = await createSeller('1');
    const ask = { kind: 'limit', side: 'sell', amount: '1', price: '3000' } as const;
    const order = await seller.placeOrder({ ...ask, lifetimeSeconds: 3600 });
    world.clock.advance(HOUR);
    return { seller, order };
  }

  test('the sweep expires an order and releases its hold', async () => {
    const { seller, order } = await placeExpiredAsk();
    await world.runLoop('exchange.sweep');
    expect((await seller.getOrder(order)).status).toBe('expired');
    expect(await seller.balance('eth')).toBe('1');
  });

  test('an expired order does not fill before the sweep runs', async () => {
    const { seller, order } = await placeExpiredAsk();
    await (await createSeller()).placeLimit('sell', '1', '3010');
    expect((await (await createBuyer()).placeMarket('buy', '1')).status).toBe('filled');
    expect(await seller.getOrder(order)).toMatchObject({ status: 'expired', filled: '0' });
  });
});

describe('operator controls', () => {
  test('a frozen account’s order does not fill', async () => {
    const seller = await createSeller();
    await seller.placeLimit('sell', '1', '3000');
    await freezeAccount(seller);
    expect(await outcomeOf((await createBuyer()).placeMarket('buy', '1'))).toBe('no_liquidity');
  });

  test('the sweep cancels a frozen account’s orders', async () => {
    const seller = await createSeller();
    const order = await seller.placeLimit('sell', '1', '3000');
    await freezeAccount(seller);
    await world.runLoop('exchange.sweep');
    expect((await seller.getOrder(order)).cancelReason).toBe('account_frozen');
  });

  test('a paused asset refuses new orders', async () => {
    await pauseAssetDuringTest(world, 'eth');
    expect(await outcomeOf((await createBuyer()).placeLimit('buy', '1', '3000'))).toBe(
      'asset_paused',
    );
  });

  test('an order in a paused asset can be cancelled', async () => {
    const seller = await createSeller();
    const order = await seller.placeLimit('sell', '1', '3000');
    await pauseAssetDuringTest(world, 'eth');
    expect((await seller.cancelOrder(order)).status).toBe('cancelled');
  });

  test('a paused pair refuses new orders', async () => {
    onTestFinished(() => savePair('eth', {}));
    await savePair('eth', { paused: true });
    expect(await outcomeOf((await createBuyer()).placeLimit('buy', '1', '3000'))).toBe(
      'pair_paused',
    );
  });

  test.each([{ tickSize: '0.000000001' }, { lotSize: '0.0000001' }])(
    'a size that would need rounding is refused: %o',
    async (sizes) => {
      expect(await outcomeOf(savePair('eth', sizes))).toBe('amount_too_precise');
    },
  );
});

describe('history', () => {
  test('an order lists its fills, newest first', async () => {
    const [buyer, seller] = [await createBuyer(), await createSeller()];
    await seller.placeLimit('sell', '0.5', '2990');
    const { id } = await buyer.placeLimit('buy', '2', '3000');
    await seller.placeMarket('sell', '1');
    expect(
      (await buyer.call(api.listOrderFills, { params: { id }, query: {} })).items,
    ).toMatchObject([
      { role: 'maker', price: '3000', amount: '1', fee: '3' },
      { role: 'taker', price: '2990', amount: '0.5', fee: '2.99' },
    ]);
  });

  test('the list of open orders pages past a cancelled one', async () => {
    const buyer = await createBuyer();
    const oldest = await buyer.placeLimit('buy', '1', '2900');
    await buyer.cancelOrder(await buyer.placeLimit('buy', '1', '2901'));
    await buyer.placeLimit('buy', '1', '2902');
    const query = { state: 'open', limit: 1 } as const;
    const { next } = await buyer.call(api.listExchangeOrders, { query });
    const secondPage = await buyer.call(api.listExchangeOrders, {
      query: { ...query, cursor: next ?? '' },
    });
    expect(secondPage).toMatchObject({ items: [{ id: oldest.id }], next: null });
  });

  test('a fill appears in Activity with its order as the reference', async () => {
    const seller = await createSeller();
    const order = await seller.placeLimit('sell', '1', '3000');
    await (await createBuyer()).placeMarket('buy', '1');
    expect((await seller.call(listTransactions, { query: {} })).items).toMatchObject([
      { type: 'trade', amount: '1', counter: { amount: '2997' }, fee: '3', reference: order.id },
    ]);
  });

  test.each([api.getExchangeOrder, api.listOrderFills, api.cancelExchangeOrder])(
    '$method $path does not find another user’s order',
    async (endpoint) => {
      const { id } = await (await createBuyer()).placeLimit('buy', '1', '3000');
      const calling = (await createBuyer()).call(endpoint, { params: { id } });
      expect(await outcomeOf(calling)).toBe('not_found');
    },
  );
});

describe('market data', () => {
  test('a watching socket receives summed depth and the latest trade', async () => {
    const [buyer, seller] = [await createBuyer(), await createSeller()];
    const socket = await buyer.openSocket();
    await socket.send(api.watchOrderBook, { pairId: TEST_PAIR_ID });
    for (const price of ['2980', '2990', '2990']) await buyer.placeLimit('buy', '1', price);
    await seller.placeMarket('sell', '0.25');
    await world.runLoop('exchange.publish');
    await expect.poll(() => socket.received(api.orderBookUpdated)).toHaveLength(1);
    const [book] = socket.received(api.orderBookUpdated);
    expect(book?.bids).toEqual([
      { price: '2990', amount: '1.75' },
      { price: '2980', amount: '1' },
    ]);
    expect(book?.trades[0]).toMatchObject({ price: '2990', amount: '0.25', takerSide: 'sell' });
  });

  test('trades give Markets a price and a volume for a coin with no other source', async () => {
    onTestFinished(() => setUsdPrice('eth', '3000'));
    await setUsdPrice('eth');
    await (await createSeller()).placeLimit('sell', '2', '3050');
    await (await createBuyer()).placeLimit('buy', '2', '3050');
    shownPrices.invalidate(world.ctx);
    const markets = await world.call(getMarkets, { query: {} });
    expect(markets.find(({ tokenId }) => tokenId === 'eth')).toMatchObject({
      quote: { price: 3050 },
      volume: { value: 6100, covers: ['exchange'] },
    });
  });
});
