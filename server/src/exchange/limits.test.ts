import { DAY, MINUTE } from '@sycee/domain/time';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createExchangeTrader } from '../../../dev/exchange/exchange-trader';
import { outcomeOf } from '../../../dev/world/outcome';
import { testWorld } from '../../../dev/world/test-world';

const ORDERS_PER_MINUTE = 6;

const world = testWorld({
  env: {
    ROLE: 'api',
    EXCHANGE_ORDERS_PER_MINUTE: String(ORDERS_PER_MINUTE),
    EXCHANGE_OPEN_ORDERS_PER_PAIR: '2',
  },
});
const createTrader = () => createExchangeTrader(world, { eth: '10', usdt: '10000' });

beforeEach(() => world.runLoop('prices'));

afterEach(async () => {
  world.clock.advance(31 * DAY);
  await world.runLoop('exchange.sweep');
  expect(await world.mismatches()).toEqual([]);
});

describe('the cap on open orders', () => {
  async function createCappedSeller() {
    const seller = await createTrader();
    const bestAsk = await seller.placeLimit('sell', '1', '3100');
    await seller.placeLimit('sell', '1', '3150');
    return { seller, bestAsk };
  }

  test('concurrent orders on two servers cannot exceed it', async () => {
    const seller = await createTrader();
    const secondServer = await world.addServer();
    const outcomes = await Promise.all(
      [world, secondServer, world, secondServer].map((via) =>
        outcomeOf(seller.placeLimit('sell', '1', '3100', { via })),
      ),
    );
    expect(outcomes.toSorted()).toEqual([
      'accepted',
      'accepted',
      'open_order_limit',
      'open_order_limit',
    ]);
  });

  test('a cancellation makes room', async () => {
    const { seller, bestAsk } = await createCappedSeller();
    await seller.cancelOrder(bestAsk);
    expect(await outcomeOf(seller.placeLimit('sell', '1', '3200'))).toBe('accepted');
  });

  test.each([
    ['1', 'accepted'],
    ['0.9', 'open_order_limit'],
  ])('after a fill of %s of a 1 ETH order, the next order is %s', async (amount, expected) => {
    const { seller } = await createCappedSeller();
    await (await createTrader()).placeMarket('buy', amount);
    expect(await outcomeOf(seller.placeLimit('sell', '1', '3200'))).toBe(expected);
  });

  test('an order that fills completely on arrival is exempt', async () => {
    const { seller } = await createCappedSeller();
    await (await createTrader()).placeLimit('buy', '1', '3000');
    expect((await seller.placeLimit('sell', '1', '3000')).status).toBe('filled');
  });

  test('reconcile reports a counter that differs from the open orders', async () => {
    const { seller } = await createCappedSeller();
    const setOpenCount = (openCount: number) =>
      world.ctx.db
        .updateTable('exchangeOpenCounts')
        .set({ openCount })
        .where('userId', '=', seller.id)
        .execute();
    await setOpenCount(1);
    const mismatches = await world.mismatches();
    await setOpenCount(2);
    expect(mismatches).toEqual([expect.stringContaining(seller.id)]);
  });
});

describe('the rate limit', () => {
  /** One accepted order, then refused ones, which count too. */
  async function createRateLimitedSeller() {
    const seller = await createTrader();
    const order = await seller.placeLimit('sell', '1', '3100', { idempotencyKey: 'first-order' });
    for (let count = 1; count < ORDERS_PER_MINUTE; count += 1) {
      await outcomeOf(seller.placeMarket('sell', '1'));
    }
    return { seller, order };
  }

  test('refuses orders until the minute ends', async () => {
    const { seller } = await createRateLimitedSeller();
    expect(await outcomeOf(seller.placeLimit('sell', '1', '3200'))).toBe('rate_limited');
    world.clock.advance(MINUTE);
    expect(await outcomeOf(seller.placeLimit('sell', '1', '3200'))).toBe('accepted');
  });

  test('a retry of an accepted order still gets the first reply', async () => {
    const { seller, order } = await createRateLimitedSeller();
    expect(await seller.placeLimit('sell', '1', '3100', { idempotencyKey: 'first-order' })).toEqual(
      order,
    );
  });

  test('does not apply to cancellations', async () => {
    const { seller, order } = await createRateLimitedSeller();
    expect((await seller.cancelOrder(order)).status).toBe('cancelled');
  });
});
