import { requestError } from '@sycee/domain/api/request-errors';
import { exchangeError } from '@sycee/domain/exchange/errors';
import { expect, test } from 'vitest';
import type { OrderDraft } from '../venue';
import type { PricedOrder } from './evaluate-draft';
import { createUnansweredOrders } from './unanswered-orders';

const DRAFT: OrderDraft = {
  venue: 'cex',
  side: 'buy',
  kind: 'market',
  amount: '1',
  price: '',
  lifetimeSeconds: 3600,
};
const ORDER: PricedOrder = {
  amount: '1',
  limitPrice: '3090',
  immediateAmount: '1',
  isFullyPriced: true,
  averagePrice: '3000',
  fee: '6',
  netTotal: '3006',
};

async function createAfterRequest(request: Promise<unknown>) {
  const orders = createUnansweredOrders();
  await Promise.allSettled([orders.trackRequest(DRAFT, ORDER, request)]);
  return orders;
}

test('after a lost reply, the same draft gets the order that was sent', async () => {
  const orders = await createAfterRequest(Promise.reject(requestError('no_connection')));
  expect(orders.findOrder({ ...DRAFT })).toBe(ORDER);
});

test('after a lost reply, another draft is priced afresh', async () => {
  const orders = await createAfterRequest(Promise.reject(requestError('no_connection')));
  expect(orders.findOrder({ ...DRAFT, amount: '2' })).toBeUndefined();
});

test('an accepted order is not kept', async () => {
  const orders = await createAfterRequest(Promise.resolve({ status: 'filled' }));
  expect(orders.findOrder(DRAFT)).toBeUndefined();
});

test('a refused order is not kept', async () => {
  const orders = await createAfterRequest(Promise.reject(exchangeError('no_liquidity')));
  expect(orders.findOrder(DRAFT)).toBeUndefined();
});
