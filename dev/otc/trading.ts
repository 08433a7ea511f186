import type { InputOf } from '@sycee/domain/api/endpoint';
import { type AdvertDraft, createAdvert, createOrder, markOrderPaid } from '@sycee/domain/api/otc';
import { appealOrder } from '@sycee/domain/api/otc-appeals';
import { approveKyc } from '../kyc/sample-identity';
import type { CallOptions } from '../world/api-client';
import type { Profile, TestUser } from '../world/test-user';
import type { World } from '../world/world';

export const SAMPLE_PAYMENT_DETAILS = 'IBAN DE89 3704 0044 0532 0130 00';

export const SAMPLE_ADVERT: AdvertDraft = {
  side: 'sell',
  asset: 'usdt',
  fiat: 'USD',
  price: '1',
  minFiat: '10',
  maxFiat: '5000',
  payments: [{ method: 'bank_transfer', details: SAMPLE_PAYMENT_DETAILS }],
  terms: 'Pay from an account in your own name.',
};

interface TraderOptions extends Profile {
  legalName?: string;
  /** A ledger balance that no chain backs. */
  usdt?: string;
}

/** A signed-in user whose KYC is approved. */
export async function createTrader(world: World, options: TraderOptions = {}): Promise<TestUser> {
  const { legalName = 'Sample Trading Company', usdt, ...profile } = options;
  const user = await world.signUp(profile);
  await approveKyc(world, user, legalName);
  if (usdt) await world.credit(user, 'usdt', usdt);
  return user;
}

export const postAdvert = (advertiser: TestUser, overrides: Partial<AdvertDraft> = {}) =>
  advertiser.call(createAdvert, { body: { ...SAMPLE_ADVERT, ...overrides } });

/** By default an order for 100 units of the advert's fiat, paid by bank transfer. */
export function takeAdvert(
  taker: TestUser,
  advert: { id: string; version: number },
  overrides: Partial<InputOf<typeof createOrder>['body']> = {},
  options?: CallOptions,
) {
  const body = {
    advertId: advert.id,
    advertVersion: advert.version,
    amount: '100',
    unit: 'fiat',
    paymentMethod: 'bank_transfer',
    paymentDetails: SAMPLE_PAYMENT_DETAILS,
    ...overrides,
  } as const;
  return taker.call(createOrder, { body }, options);
}

/** An order for 100 USDT between two new traders. The seller advertises and starts with 1000. */
export async function createTrade(world: World, status: 'escrowed' | 'paid' | 'disputed') {
  const [seller, buyer] = await Promise.all([
    createTrader(world, { displayName: 'Jade Desk', legalName: 'Jade Desk Trading', usdt: '1000' }),
    createTrader(world, { displayName: 'Northgate', legalName: 'Northgate Exchange' }),
  ]);
  const advert = await postAdvert(seller);
  const order = await takeAdvert(buyer, advert);
  if (status !== 'escrowed') await buyer.call(markOrderPaid, { params: order });
  if (status === 'disputed') {
    const body = { statement: 'I paid, and the seller has not released.' };
    await buyer.call(appealOrder, { params: order, body });
  }
  return { seller, buyer, advert, order };
}
