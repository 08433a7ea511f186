import {
  cancelExchangeOrder,
  listExchangeOrders,
  placeExchangeOrder,
} from '@sycee/domain/api/exchange';
import { sampleCoins } from '../../../dev/prices/rate-table';

const MARKET_PRICE = Math.round(Number(sampleCoins.eth[0]));

export function createExchangeWorkload({ cluster, model, users }) {
  const acknowledgedIds = [];
  const storedIds = [];

  const cancelOrder = (user, { id }) =>
    cluster.callEndpoint(user, cancelExchangeOrder, { params: { id } });

  async function readOrders(user, state) {
    const orders = [];
    const query = { state, limit: 200 };
    do {
      const page = await cluster.callEndpoint(user, listExchangeOrders, { query });
      orders.push(...page.items);
      query.cursor = page.next;
    } while (query.cursor);
    return orders;
  }

  function recordFills(user, { side, filled, netTotal }) {
    if (side === 'buy') {
      model.recordCredit(user, 'eth', filled);
      model.recordDebit(user, 'usdt', netTotal);
    } else {
      model.recordDebit(user, 'eth', filled);
      model.recordCredit(user, 'usdt', netTotal);
    }
  }

  return {
    weight: 130,
    acknowledgedIds,
    storedIds,
    async runOperation({ user, variant }) {
      const body = {
        pairId: 'eth-usdt',
        kind: 'limit',
        side: variant % 2 === 0 ? 'buy' : 'sell',
        amount: `0.0${1 + (variant % 7)}`,
        price: String(MARKET_PRICE - 5 + (variant % 11)),
      };
      const order = await cluster.callEndpoint(user, placeExchangeOrder, { body });
      acknowledgedIds.push(order.id);
      if (variant < 300 && order.status !== 'filled') await cancelOrder(user, order);
    },
    async settleOperations() {
      for (const user of users) {
        for (const order of await readOrders(user, 'open')) await cancelOrder(user, order);
        for (const order of await readOrders(user, 'all')) {
          storedIds.push(order.id);
          recordFills(user, order);
        }
      }
    },
  };
}
