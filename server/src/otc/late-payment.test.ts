import { listTransactions } from '@sycee/domain/api/ledger';
import * as api from '@sycee/domain/api/otc';
import { afterEach, expect, test } from 'vitest';
import { createTrade, createTrader, takeAdvert } from '../../../dev/otc/trading';
import { blockWrites, killAt } from '../../../dev/world/breakpoints';
import { outcomeOf } from '../../../dev/world/outcome';
import { pauseAssetDuringTest } from '../../../dev/world/pause-asset';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld();

afterEach(async () => expect(await world.mismatches()).toEqual([]));

/** An order of 100 USDT that timed out, and whose buyer then reported a payment. */
async function createLateTrade() {
  const trade = await createTrade(world, 'escrowed');
  world.clock.advance(api.PAYMENT_TIMEOUT_MS);
  await trade.buyer.call(api.reportLatePayment, { params: trade.order });
  return trade;
}

test('a report leaves the order cancelled and the seller’s balance restored', async () => {
  const { seller, order } = await createLateTrade();
  const { status } = await seller.call(api.getOrder, { params: order });
  expect([status, await seller.balance('usdt')]).toEqual(['cancelled', '1000']);
});

test('the seller is told by email', async () => {
  const { seller } = await createLateTrade();
  await expect
    .poll(() => world.inbox.read(seller.email).map(({ subject }) => subject))
    .toContainEqual(expect.stringMatching(/^OTC order SY-\S+ has a late payment to check$/));
});

test('only the seller sees the other party’s legal name again', async () => {
  const { seller, buyer, order } = await createLateTrade();
  const views = await Promise.all(
    [seller, buyer].map((user) => user.call(api.getOrder, { params: order })),
  );
  expect(views.map((view) => view.counterpartyLegalName)).toEqual(['Northgate Exchange', null]);
});

test('a repeated release pays once from the seller’s balance, with the frozen fee', async () => {
  const { seller, buyer, order } = await createLateTrade();
  await Promise.all([1, 2].map(() => seller.call(api.releaseOrder, { params: order })));
  expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['899.9', '100']);
});

test('a release killed between its posting and its status change pays once on retry', async () => {
  const { seller, buyer, order } = await createLateTrade();
  const server = await world.spawnServer({ ROLE: 'api' });
  const breakpoint = await blockWrites(world, 'otc_orders');
  const attempt = seller.call(api.releaseOrder, { params: order }, { via: server });
  await Promise.all([expect(attempt).rejects.toThrow(), killAt(server, breakpoint)]);

  await seller.call(api.releaseOrder, { params: order });

  expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(['899.9', '100']);
});

test('a release restores the seller’s Activity row', async () => {
  const { seller, order } = await createLateTrade();
  await seller.call(api.releaseOrder, { params: order });
  expect((await seller.call(listTransactions)).items).toMatchObject([
    { status: 'confirmed', amount: '100', fee: '0.1' },
  ]);
});

test('a release is refused when the seller no longer has the amount', async () => {
  const { seller, advert, order } = await createLateTrade();
  await takeAdvert(await createTrader(world), advert, { amount: '950' });
  expect(await outcomeOf(seller.call(api.releaseOrder, { params: order }))).toBe(
    'insufficient_funds',
  );
});

test('a release is refused while the asset is paused', async () => {
  const { seller, order } = await createLateTrade();
  await pauseAssetDuringTest(world, 'usdt');
  expect(await outcomeOf(seller.call(api.releaseOrder, { params: order }))).toBe('asset_paused');
});

test.each([
  ['release', api.releaseOrder, 'otc_order_expired'],
  ['report a payment for', api.reportLatePayment, 'forbidden'],
])('the seller alone cannot %s a timed-out order', async (_, endpoint, expected) => {
  const { seller, order } = await createTrade(world, 'escrowed');
  world.clock.advance(api.PAYMENT_TIMEOUT_MS);
  await world.runLoop('otc.expire-orders');
  expect(await outcomeOf(seller.call(endpoint, { params: order }))).toBe(expected);
});

test('an order that the buyer cancelled takes no report', async () => {
  const { buyer, order } = await createTrade(world, 'escrowed');
  await buyer.call(api.cancelOrder, { params: order });
  expect(await outcomeOf(buyer.call(api.reportLatePayment, { params: order }))).toBe(
    'otc_order_closed',
  );
});
