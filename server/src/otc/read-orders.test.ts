import * as api from '@sycee/domain/api/otc';
import { DAY } from '@sycee/domain/time';
import { describe, expect, test } from 'vitest';
import { createTrade, createTrader, postAdvert, takeAdvert } from '../../../dev/otc/trading';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';
import { fromNow } from '../runtime/context';

const world = testWorld({ env: { ROLE: 'api' } });

describe('the order list', () => {
  /** Four orders of one user, newest first, alternately as seller and buyer. The oldest is cancelled. */
  async function createOrdersInBothRoles() {
    const { buyer: user, advert: sellAdvert, order } = await createTrade(world, 'escrowed');
    await user.call(api.cancelOrder, { params: order });
    await world.credit(user, 'usdt', '200');
    const buyAdvert = await postAdvert(await createTrader(world), { side: 'buy' });
    const orders = [order];
    for (const advert of [buyAdvert, sellAdvert, buyAdvert])
      orders.unshift(await takeAdvert(user, advert));
    return { user, orders };
  }

  test('pages through both roles, newest first', async () => {
    const { user, orders } = await createOrdersInBothRoles();
    const first = await user.call(api.listOrders, { query: { limit: 3 } });
    const second = await user.call(api.listOrders, {
      query: { limit: 3, cursor: first.next ?? '' },
    });
    expect([...first.items, ...second.items]).toMatchObject(orders);
  });

  test('filters by state', async () => {
    const { user, orders } = await createOrdersInBothRoles();
    const { items } = await user.call(api.listOrders, { query: { state: 'open' } });
    expect(items).toMatchObject(orders.slice(0, 3));
  });
});

describe('payment details and the legal name are hidden', () => {
  const HIDDEN = { paymentDetails: null, counterpartyLegalName: null };

  test('once the order has ended', async () => {
    const { buyer, order } = await createTrade(world, 'escrowed');
    await buyer.call(api.cancelOrder, { params: order });
    expect(await buyer.call(api.getOrder, { params: order })).toMatchObject(HIDDEN);
  });

  test('from a session in its safety wait', async () => {
    const { buyer, order } = await createTrade(world, 'escrowed');
    await world.ctx.db
      .updateTable('sessions')
      .set({ trustedFrom: fromNow(world.ctx, DAY) })
      .where('userId', '=', buyer.id)
      .execute();
    expect(await buyer.call(api.getOrder, { params: order })).toMatchObject(HIDDEN);
  });

  test('from a frozen buyer, who could not mark a payment', async () => {
    const { buyer, order } = await createTrade(world, 'escrowed');
    await updateUser(world.ctx, buyer.id, { frozen: true });
    expect(await buyer.call(api.getOrder, { params: order })).toMatchObject(HIDDEN);
  });
});
