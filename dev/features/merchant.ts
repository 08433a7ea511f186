import { createTestStore, payFromBalance } from '../merchant/test-store';
import type { DevFeature } from './dev-feature';

const BALANCE_ORDERS = [
  { fiat: 'EUR', fiatAmount: '4.60', description: 'Flat white' },
  { fiat: 'EUR', fiatAmount: '38', asset: 'eth', description: 'Pour-over kit' },
  { fiat: 'EUR', amount: '12.5', description: 'Table 4' },
];

export const merchantDev: DevFeature = {
  async seed(world, { merchant, trader }) {
    const store = await createTestStore(world, { owner: merchant });
    // Orders can be paid only where custody was seeded too.
    if ((await trader.balance('usdt')) === '0') return;
    const paid = await store.createOrder({ amount: '120', fiat: 'EUR', description: 'Catering' });
    await store.payOnChain(paid);
    const overpaid = await store.createOrder({
      amount: '24',
      fiat: 'EUR',
      description: 'Beans, 1 kg',
    });
    await store.payOnChain(overpaid, '30');
    for (const request of BALANCE_ORDERS) {
      await payFromBalance(trader, await store.createOrder(request));
    }
    await store.createOrder({ amount: '50', fiat: 'EUR', description: 'Gift card' });
  },
};
