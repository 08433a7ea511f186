import { cancelOrder, createOrder, markOrderPaid, releaseOrder } from '@sycee/domain/api/otc';
import { approveKyc } from '../../../dev/kyc/sample-identity';
import { postAdvert } from '../../../dev/otc/trading';

// The sample advert sells USDT at 1 USD, and the default advertiser fee is 0.1%.
const ORDER_AMOUNT = '100';
const AMOUNT_WITH_FEE = '100.1';

export async function createOtcWorkload({ world, cluster, model, users }) {
  const adverts = new Map();
  for (const user of users) {
    await approveKyc(world, user, 'Sample Trading Company');
    adverts.set(user, await postAdvert(user));
  }

  return {
    weight: 7,
    async runOperation({ user: buyer, counterparty: seller, variant }) {
      const advert = adverts.get(seller);
      const params = await cluster.callEndpoint(buyer, createOrder, {
        body: {
          advertId: advert.id,
          advertVersion: advert.version,
          amount: ORDER_AMOUNT,
          unit: 'fiat',
          paymentMethod: 'bank_transfer',
        },
      });
      if (variant < 200) return cluster.callEndpoint(buyer, cancelOrder, { params });
      await cluster.callEndpoint(buyer, markOrderPaid, { params });
      await cluster.callEndpoint(seller, releaseOrder, { params });
      model.recordDebit(seller, 'usdt', AMOUNT_WITH_FEE);
      model.recordCredit(buyer, 'usdt', ORDER_AMOUNT);
    },
  };
}
