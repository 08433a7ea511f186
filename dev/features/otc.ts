import { listHeldItems } from '@sycee/domain/api/custody';
import * as api from '@sycee/domain/api/otc';
import * as appealsApi from '@sycee/domain/api/otc-appeals';
import { SECOND } from '@sycee/domain/time';
import { depositAll, type Payment } from '../custody/faucet';
import { buildSampleAdverts, type SampleDesk } from '../otc/sample-adverts';
import { drawSampleReceipt } from '../otc/sample-receipt';
import { createTrader, postAdvert, takeAdvert } from '../otc/trading';
import { registerIdentity } from '../world/test-keys';
import type { TestUser } from '../world/test-user';
import type { DevFeature } from './dev-feature';

const RESPONSE_INTERVAL_MS = 8 * SECOND;

const NORTHGATE = { email: 'northgate@sycee.test', displayName: 'Northgate' };
const HARBOUR = { email: 'harbour@sycee.test', displayName: 'Harbour FX' };

const NORTHGATE_DESK: SampleDesk = {
  assets: ['usdt', 'eth'],
  margin: 0.0016,
  limits: [50, 5000],
  extraMethods: { USD: ['zelle'], EUR: ['sepa_instant'], CNY: ['alipay'] },
  terms: 'Pay from an account in your own name. We release within minutes.',
};
const JADE_DESK: SampleDesk = {
  assets: ['usdt', 'btc', 'eth', 'trx', 'ltc'],
  margin: 0.0033,
  limits: [20, 1500],
  extraMethods: { USD: [], EUR: [], CNY: ['alipay', 'wechat_pay'] },
  terms: 'Put the order number in the payment reference.',
};
const HARBOUR_DESK: SampleDesk = {
  assets: ['usdt', 'eth'],
  margin: 0.0067,
  limits: [100, 9000],
  extraMethods: { USD: ['wise', 'cash'], EUR: ['cash'], HKD: ['faster_payments'] },
  terms: 'No third-party payments. Ask in the chat before you pay in cash.',
};

/** Posts the desk's adverts and returns the first, which sells USDT for US dollars. */
async function postDeskAdverts(user: TestUser, desk: SampleDesk) {
  const [firstDraft, ...otherDrafts] = buildSampleAdverts(desk, user.email);
  for (const draft of otherDrafts.toReversed()) await postAdvert(user, draft);
  return postAdvert(user, firstDraft);
}

async function placePaidOrder(...parameters: Parameters<typeof takeAdvert>) {
  const [buyer] = parameters;
  const order = await takeAdvert(...parameters);
  await buyer.call(api.markOrderPaid, { params: order });
  return order;
}

async function openDispute(buyer: TestUser, order: { id: string }): Promise<void> {
  const receipt = await drawSampleReceipt();
  const image = await buyer.call(appealsApi.uploadAppealImage, { params: order, body: receipt });
  const statement = 'I sent the transfer an hour ago and the seller has not released.';
  await buyer.call(appealsApi.appealOrder, {
    params: order,
    body: { statement, imageIds: [image.id] },
  });
}

/** Acts as the counterparty, so one developer can finish an order alone. */
async function respondToOrders(desk: TestUser): Promise<void> {
  const { items } = await desk.call(api.listOrders, { query: { state: 'open' } });
  for (const { id, role, status } of items) {
    const params = { id };
    if (role === 'buyer' && status === 'escrowed') await desk.call(api.markOrderPaid, { params });
    if (role === 'seller' && status === 'paid') await desk.call(api.releaseOrder, { params });
  }
}

export const otcDev: DevFeature = {
  async seed(world, { trader }) {
    const northgate = await createTrader(world, { ...NORTHGATE, legalName: 'Northgate Exchange' });
    const harbour = await createTrader(world, { ...HARBOUR, legalName: 'Harbour FX Limited' });
    await Promise.all([northgate, harbour].map(registerIdentity));
    const deposits = [northgate, harbour].flatMap((desk): Payment[] => [
      [desk, 'usdt', '20000', 'ethereum'],
      [desk, 'eth', '5', 'ethereum'],
    ]);
    await depositAll(world, deposits);

    for (const [seller, desk, buyer, amounts] of [
      [northgate, NORTHGATE_DESK, trader, ['250', '1200', '480', '900', '150']],
      [harbour, HARBOUR_DESK, northgate, ['600', '2000']],
      [trader, JADE_DESK, harbour, ['320', '750']],
    ] as const) {
      const advert = await postDeskAdverts(seller, desk);
      for (const amount of amounts) {
        const order = await placePaidOrder(buyer, advert, { amount });
        await seller.call(api.releaseOrder, { params: order });
      }
      if (seller === trader) {
        await buyer.call(api.cancelOrder, { params: await takeAdvert(buyer, advert) });
        await openDispute(buyer, await placePaidOrder(buyer, advert, { amount: '400' }));
      }
    }

    const [nft] = await trader.call(listHeldItems);
    if (nft) await postAdvert(trader, { asset: nft.asset, price: '850', terms: JADE_DESK.terms });
  },

  animate(world) {
    const signedInDesks = Promise.all([NORTHGATE, HARBOUR].map(world.signUp));
    const timer = setInterval(() => {
      signedInDesks
        .then((desks) => Promise.all(desks.map(respondToOrders)))
        .catch((error) =>
          world.ctx.log.warn({ err: error }, 'a sample OTC desk failed to respond'),
        );
    }, RESPONSE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
