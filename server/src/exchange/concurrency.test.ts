import { DAY } from '@sycee/domain/time';
import { sql } from 'kysely';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { createExchangeTrader } from '../../../dev/exchange/exchange-trader';
import { outcomeOf } from '../../../dev/world/outcome';
import type { ServerProcess } from '../../../dev/world/spawn-server';
import { testWorld } from '../../../dev/world/test-world';
import { transact } from '../db/transact';

const world = testWorld({ env: { ROLE: 'api' } });
const createBuyer = (usdt = '10000') => createExchangeTrader(world, { usdt });
const createSeller = (eth = '10') => createExchangeTrader(world, { eth });
let secondProcess: ServerProcess;

/** Sends `count` requests at once, alternating between the two processes. */
const sendConcurrently = <Result>(
  count: number,
  send: (via?: { url: string }) => Promise<Result>,
) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => send(index % 2 === 0 ? world : secondProcess)),
  );

beforeAll(async () => {
  await world.runLoop('prices');
  secondProcess = await world.spawnServer();
});

afterEach(async () => {
  expect(await world.mismatches()).toEqual([]);
  world.clock.advance(31 * DAY);
  await world.runLoop('exchange.sweep');
  // `secondProcess` has its own clock, which did not advance.
  world.clock.advance(-31 * DAY);
});

test('copies of one request place one order', async () => {
  const buyer = await createBuyer();
  const orders = await sendConcurrently(6, (via) =>
    buyer.placeLimit('buy', '1', '3000', { via, idempotencyKey: 'repeated-order' }),
  );
  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect(await buyer.balance('usdt')).toBe('6997');
});

test('concurrent orders cannot hold more than the balance', async () => {
  const seller = await createSeller('3');
  const outcomes = await sendConcurrently(10, (via) =>
    outcomeOf(seller.placeLimit('sell', '1', '3100', { via })),
  );
  expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(3);
});

test('concurrent takers fill a resting order only once', async () => {
  await (await createSeller()).placeLimit('sell', '1', '3100');
  const buyer = await createBuyer('100000');
  await sendConcurrently(12, (via) => outcomeOf(buyer.placeMarket('buy', '0.3', { via })));
  expect(await buyer.balance('eth')).toBe('1');
});

test('opposite orders sent to different processes match instead of crossing the book', async () => {
  const [buyer, seller] = [await createBuyer(), await createSeller()];
  await sendConcurrently(20, (via) =>
    via === world
      ? buyer.placeLimit('buy', '0.1', '3100', { via })
      : seller.placeLimit('sell', '0.1', '3100', { via }),
  );
  expect(await buyer.getBook()).toMatchObject({ bids: [], asks: [] });
});

test('concurrent cancels release a hold once', async () => {
  const seller = await createSeller('5');
  await seller.placeLimit('sell', '4', '3200');
  const order = await seller.placeLimit('sell', '1', '3100');
  await sendConcurrently(6, (via) => seller.cancelOrder(order, { via }));
  expect(await seller.balance('eth')).toBe('1');
});

test('of a cancel and a fill sent at once, exactly one succeeds', async () => {
  const [buyer, seller] = [await createBuyer(), await createSeller()];
  for (let round = 0; round < 8; round += 1) {
    const order = await seller.placeLimit('sell', '0.1', '3100');
    const outcomes = await Promise.all([
      outcomeOf(seller.cancelOrder(order, { via: secondProcess })),
      outcomeOf(buyer.placeMarket('buy', '0.1')),
    ]);
    expect(outcomes).toBeOneOf([
      ['accepted', 'no_liquidity'],
      ['order_already_filled', 'accepted'],
    ]);
  }
});

// This test kills `secondProcess`, so it must stay last.
test('a match interrupted by a crash is settled exactly once by the retry', async () => {
  const [buyer, seller] = [await createBuyer(), await createSeller()];
  await seller.placeLimit('sell', '1', '3000');
  await seller.placeLimit('sell', '5', '3100');
  const placeOrder = (via: { url: string }) =>
    buyer.placeMarket('buy', '1.5', { via, idempotencyKey: 'interrupted-order' });
  const blockedWrites = sql`
    select from pg_locks
    where relation = 'exchange_trades'::regclass and not granted
      and database = (select oid from pg_database where datname = current_database())`;

  // The table lock stops `secondProcess` after it has matched and before it can commit.
  await transact(world.ctx, async (tx) => {
    await sql`lock table exchange_trades in share mode`.execute(tx.db);
    const interrupted = expect(placeOrder(secondProcess)).rejects.toThrow('fetch failed');
    await expect.poll(async () => (await blockedWrites.execute(world.ctx.db)).rows).toHaveLength(1);
    await secondProcess.kill();
    await interrupted;
  });
  expect(await buyer.getBalances()).toEqual({ eth: '0', usdt: '10000' });

  await placeOrder(world);
  await placeOrder(world);
  expect(await buyer.getBalances()).toEqual({ eth: '1.5', usdt: '5440.9' });
});
