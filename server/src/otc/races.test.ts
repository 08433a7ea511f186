import * as api from '@sycee/domain/api/otc';
import { resolveDispute } from '@sycee/domain/api/otc-console';
import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTrade, createTrader, postAdvert, takeAdvert } from '../../../dev/otc/trading';
import { outcomeOf } from '../../../dev/world/outcome';
import type { ServerProcess } from '../../../dev/world/spawn-server';
import { testWorld } from '../../../dev/world/test-world';

const ROUND_COUNT = 8;

const world = testWorld({ env: { ROLE: 'api' } });
let secondProcess: ServerProcess;

beforeAll(async () => {
  secondProcess = await world.spawnServer();
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

const createTrades = (status: Parameters<typeof createTrade>[1]) =>
  Promise.all(Array.from({ length: ROUND_COUNT }, () => createTrade(world, status)));

test('two buyers who each take 80 of a seller’s 100, and retry, make one order', async () => {
  const seller = await createTrader(world, { usdt: '100' });
  const advert = await postAdvert(seller);
  const buyers = [await createTrader(world), await createTrader(world)];
  const takeConcurrently = (servers: { url: string }[]) =>
    Promise.all(
      buyers.map((buyer, index) => {
        const options = { via: servers[index], idempotencyKey: 'take-eighty-usdt' };
        return outcomeOf(takeAdvert(buyer, advert, { amount: '80' }, options));
      }),
    );

  const outcomes = await takeConcurrently([world, secondProcess]);
  expect(outcomes.toSorted()).toEqual(['accepted', 'otc_advert_uncovered']);
  expect(await takeConcurrently([secondProcess, world])).toEqual(outcomes);
  expect((await seller.call(api.listOrders, { query: {} })).items).toHaveLength(1);
  expect(await seller.balance('usdt')).toBe('19.92');
});

test('paid against the timeout has one outcome', async () => {
  const trades = await createTrades('escrowed');
  // Only this process's clock passes the deadline, so both sides of the race are valid.
  world.clock.advance(api.PAYMENT_TIMEOUT_MS);
  onTestFinished(() => world.clock.advance(-api.PAYMENT_TIMEOUT_MS));
  const [outcomes] = await Promise.all([
    Promise.all(
      trades.map(({ buyer, order }) =>
        outcomeOf(buyer.call(api.markOrderPaid, { params: order }, { via: secondProcess })),
      ),
    ),
    world.runLoop('otc.expire-orders'),
  ]);

  for (const [index, { seller, order }] of trades.entries()) {
    const { status } = await seller.call(api.getOrder, { params: order });
    expect([
      ['accepted', 'paid', '899.9'],
      ['otc_order_expired', 'cancelled', '1000'],
    ]).toContainEqual([outcomes[index], status, await seller.balance('usdt')]);
  }
});

test('a release against a refund ruling has one outcome', async () => {
  const operator = await world.signUp({ role: 'operator' });
  const body = { ruling: 'refund', note: 'No payment was shown.' } as const;
  for (const { seller, buyer, order } of await createTrades('disputed')) {
    const outcomes = await Promise.all([
      outcomeOf(seller.call(api.releaseOrder, { params: order })),
      outcomeOf(operator.call(resolveDispute, { params: order, body }, { via: secondProcess })),
    ]);
    expect([
      ['accepted', 'already_decided', '899.9', '100'],
      ['otc_order_closed', 'accepted', '1000', '0'],
    ]).toContainEqual([...outcomes, await seller.balance('usdt'), await buyer.balance('usdt')]);
  }
});

test('releases cut off by a killed process pay once after a retry', async () => {
  const trades = await createTrades('paid');
  const releaseAll = (via: { url: string }) =>
    trades.map(({ seller, order }) => seller.call(api.releaseOrder, { params: order }, { via }));
  const attempts = releaseAll(secondProcess);
  await Promise.race(attempts);
  await secondProcess.kill();
  await Promise.allSettled(attempts);

  await Promise.all(releaseAll(world));
  const balances = await Promise.all(trades.map(({ buyer }) => buyer.balance('usdt')));
  expect(balances).toEqual(Array(ROUND_COUNT).fill('100'));
});
