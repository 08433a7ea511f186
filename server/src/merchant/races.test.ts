import { getCheckout } from '@sycee/domain/api/merchant-checkout';
import { listOrders } from '@sycee/domain/api/merchant-orders';
import { MINUTE } from '@sycee/domain/time';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { createPayer, createTestStore, payFromBalance } from '../../../dev/merchant/test-store';
import { outcomeOf } from '../../../dev/world/outcome';
import type { ServerProcess } from '../../../dev/world/spawn-server';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld({ env: { ROLE: 'api' } });
let secondProcess: ServerProcess;

beforeAll(async () => {
  secondProcess = await world.spawnServer();
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

async function createOrdersOf1(orderCount: number) {
  const store = await createTestStore(world);
  const orders = await Promise.all(
    Array.from({ length: orderCount }, () => store.createOrder({ amount: '1' })),
  );
  return { store, orders };
}

test('of six payers of one order over two processes, one pays', async () => {
  const store = await createTestStore(world);
  const order = await store.createOrder({ amount: '50' });
  const payers = await Promise.all(Array.from({ length: 6 }, () => createPayer(world, '50')));
  const outcomes = await Promise.all(
    payers.map((payer, index) =>
      outcomeOf(payFromBalance(payer, order, { via: index % 2 ? secondProcess : world })),
    ),
  );
  expect(outcomes.toSorted()).toEqual(['accepted', ...Array(5).fill('payment_order_paid')]);
  expect(await store.owner.balance('usdt')).toBe('50');
});

test('a payment racing expiry in another process has one outcome', async () => {
  const { store, orders } = await createOrdersOf1(30);
  const payer = await createPayer(world, '30');
  // Only this process's clock passes the deadline, so the row lock alone decides each race.
  world.clock.advance(15 * MINUTE);

  let paidCount = 0;
  for (const order of orders) {
    const [outcome, { status }] = await Promise.all([
      outcomeOf(payFromBalance(payer, order, { via: secondProcess })),
      world.call(getCheckout, { params: { id: order.id } }),
    ]);
    expect(['accepted paid', 'payment_order_expired expired']).toContain(`${outcome} ${status}`);
    if (status === 'paid') paidCount += 1;
  }

  const { items } = await store.owner.call(listOrders, { query: { filter: 'paid' } });
  expect(items).toHaveLength(paidCount);
  expect(await store.owner.balance('usdt')).toBe(String(paidCount));
  expect(await payer.balance('usdt')).toBe(String(30 - paidCount));
});

test('after a process is killed mid-batch, retries pay each order once', async () => {
  const { store, orders } = await createOrdersOf1(40);
  const payer = await createPayer(world, '100');
  const attempts = orders.map((order) =>
    payFromBalance(payer, order, { via: secondProcess, idempotencyKey: order.id }),
  );
  await Promise.any(attempts);
  await secondProcess.kill();
  await Promise.allSettled(attempts);

  await Promise.all(
    orders.map((order) => payFromBalance(payer, order, { idempotencyKey: order.id })),
  );
  expect([await payer.balance('usdt'), await store.owner.balance('usdt')]).toEqual(['60', '40']);
});
