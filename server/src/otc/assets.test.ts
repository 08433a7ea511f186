import * as api from '@sycee/domain/api/otc';
import { itemAsset } from '@sycee/domain/money/item-asset';
import { afterEach, describe, expect, test } from 'vitest';
import { createTrader, postAdvert, takeAdvert } from '../../../dev/otc/trading';
import { outcomeOf } from '../../../dev/world/outcome';
import { pauseAssetDuringTest } from '../../../dev/world/pause-asset';
import { testWorld } from '../../../dev/world/test-world';
import { transact } from '../db/transact';
import { outsideAccount, userAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import { post } from '../ledger/book';

const world = testWorld({ env: { ROLE: 'api' } });

afterEach(async () => expect(await world.mismatches()).toEqual([]));

describe('coins', () => {
  test.each([
    ['btc', 'sell', '64000.37', { seller: '999.99843595', buyer: '0.00156249' }],
    ['btc', 'buy', '64000.37', { seller: '999.9984375', buyer: '0.00156094' }],
    ['eth', 'sell', '3000', { seller: '999.96663334', buyer: '0.03333333' }],
    ['eth', 'buy', '3000', { seller: '999.96666666', buyer: '0.03330001' }],
    ['trx', 'sell', '0.13', { seller: '230.000001', buyer: '769.230769' }],
    ['trx', 'buy', '0.13', { seller: '230.76923', buyer: '768.46154' }],
    ['ltc', 'sell', '90', { seller: '998.88777778', buyer: '1.11111111' }],
    ['ltc', 'buy', '90', { seller: '998.88888888', buyer: '1.11000001' }],
  ] as const)(
    'an order for 100 USD of %s completes on a %s advert',
    async (asset, side, price, expected) => {
      const [seller, buyer] = [await createTrader(world), await createTrader(world)];
      await world.credit(seller, asset, '1000');
      const [advertiser, taker] = side === 'sell' ? [seller, buyer] : [buyer, seller];
      const order = await takeAdvert(taker, await postAdvert(advertiser, { asset, side, price }));
      await buyer.call(api.markOrderPaid, { params: order });
      await seller.call(api.releaseOrder, { params: order });
      expect({ seller: await seller.balance(asset), buyer: await buyer.balance(asset) }).toEqual(
        expected,
      );
    },
  );

  test('cash cannot be advertised', async () => {
    const posting = postAdvert(await createTrader(world), { asset: 'usd', fiat: 'EUR' });
    expect(await outcomeOf(posting)).toBe('cash_not_transferable');
  });
});

describe('NFTs', () => {
  const getNftAsset = (itemId: bigint) =>
    itemAsset({ chain: 'ethereum', contract: `0x${'1'.repeat(40)}`, itemId }).id;

  /** Advertises a new NFT for 1000 units of `fiat`. */
  async function postNftAdvert(itemId: bigint, { usdt = '5', fiat = 'USD' } = {}) {
    const seller = await createTrader(world, { usdt });
    const asset = getNftAsset(itemId);
    const account = userAccount(seller.id, asset);
    const moves = [{ from: outsideAccount('test', asset), to: account, amount: 1n }];
    await transact(world.ctx, (tx) => post(tx, { kind: 'test.credit', reference: asset, moves }));
    await world.runLoop('prices');
    return { seller, account, advert: await postAdvert(seller, { asset, fiat, price: '1000' }) };
  }

  const WHOLE_NFT = { amount: '1', unit: 'asset' } as const;

  test('an NFT that the advertiser does not hold cannot be advertised', async () => {
    const posting = postAdvert(await createTrader(world), { asset: getNftAsset(1n) });
    expect(await outcomeOf(posting)).toBe('otc_item_not_held');
  });

  test('an NFT cannot be advertised in a currency with no USDT price', async () => {
    expect(await outcomeOf(postNftAdvert(2n, { fiat: 'KES' }))).toBe('otc_fee_unpriced');
  });

  test('an NFT is offered only while its seller has the fee in USDT', async () => {
    const { seller } = await postNftAdvert(3n, { usdt: '0.99' });
    expect(await seller.call(api.listOwnAdverts)).toMatchObject([{ covered: false }]);
    await world.credit(seller, 'usdt', '0.01');
    expect(await seller.call(api.listOwnAdverts)).toMatchObject([{ covered: true }]);
  });

  test('two concurrent takers of one NFT make one order', async () => {
    const { advert } = await postNftAdvert(4n);
    const buyers = [await createTrader(world), await createTrader(world)];
    const requests = buyers.map((buyer) => outcomeOf(takeAdvert(buyer, advert, WHOLE_NFT)));
    expect((await Promise.all(requests)).toSorted()).toEqual(['accepted', 'otc_advert_uncovered']);
  });

  test('an NFT cannot be ordered while its fee asset is paused', async () => {
    const { advert } = await postNftAdvert(7n);
    await pauseAssetDuringTest(world, 'usdt');
    expect(await outcomeOf(takeAdvert(await createTrader(world), advert, WHOLE_NFT))).toBe(
      'asset_paused',
    );
  });

  test('a sale deletes the NFT’s advert', async () => {
    const { seller, advert } = await postNftAdvert(6n);
    const buyer = await createTrader(world);
    const order = await takeAdvert(buyer, advert, WHOLE_NFT);
    await buyer.call(api.markOrderPaid, { params: order });
    await seller.call(api.releaseOrder, { params: order });
    expect(await seller.call(api.listOwnAdverts)).toEqual([]);
  });

  test('a cancellation returns both the NFT and the fee', async () => {
    const { seller, account, advert } = await postNftAdvert(5n);
    const buyer = await createTrader(world);
    await buyer.call(api.cancelOrder, { params: await takeAdvert(buyer, advert, WHOLE_NFT) });
    expect([await readBalance(world.ctx, account), await seller.balance('usdt')]).toEqual([
      1n,
      '5',
    ]);
  });
});
