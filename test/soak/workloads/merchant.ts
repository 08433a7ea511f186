import { payOrder } from '@sycee/domain/api/merchant-checkout';
import { createOrder } from '@sycee/domain/api/merchant-orders';
import { createTestStore } from '../../../dev/merchant/test-store';

export async function createMerchantWorkload({ world, cluster, model, users }) {
  for (const owner of users) await createTestStore(world, { owner });

  return {
    weight: 30,
    async runOperation({ user: payer, counterparty: merchant, amount }) {
      const { id } = await cluster.callEndpoint(merchant, createOrder, { body: { amount } });
      await cluster.callEndpoint(payer, payOrder, { params: { id }, body: { amount } });
      model.recordDebit(payer, 'usdt', amount);
      model.recordCredit(merchant, 'usdt', amount);
    },
  };
}
