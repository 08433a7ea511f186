import type { InputOf } from '@sycee/domain/api/endpoint';
import {
  cancelExchangeOrder,
  getExchangeOrder,
  getOrderBook,
  placeExchangeOrder,
} from '@sycee/domain/api/exchange';
import type { OrderSide } from '@sycee/domain/exchange/order';
import type { CallOptions } from '../world/api-client';
import type { World } from '../world/world';

export const TEST_PAIR_ID = 'eth-usdt';

type OrderBody = InputOf<typeof placeExchangeOrder>['body'];

/** A user with unbacked custodial `balances`, and shorthand for trading `TEST_PAIR_ID`. */
export async function createExchangeTrader(world: World, balances: Record<string, string>) {
  const user = await world.signUp();
  for (const [asset, amount] of Object.entries(balances)) await world.credit(user, asset, amount);
  const placeOrder = (body: Omit<OrderBody, 'pairId'>, options?: CallOptions) =>
    user.call(placeExchangeOrder, { body: { pairId: TEST_PAIR_ID, ...body } }, options);
  return {
    ...user,
    placeOrder,
    placeLimit: (side: OrderSide, amount: string, price: string, options?: CallOptions) =>
      placeOrder({ kind: 'limit', side, amount, price }, options),
    placeMarket: (side: OrderSide, amount: string, options?: CallOptions) =>
      placeOrder({ kind: 'market', side, amount }, options),
    cancelOrder: ({ id }: { id: string }, options?: CallOptions) =>
      user.call(cancelExchangeOrder, { params: { id } }, options),
    getOrder: ({ id }: { id: string }) => user.call(getExchangeOrder, { params: { id } }),
    getBook: () => user.call(getOrderBook, { params: { pairId: TEST_PAIR_ID } }),
    getBalances: async () => ({ eth: await user.balance('eth'), usdt: await user.balance('usdt') }),
  };
}
