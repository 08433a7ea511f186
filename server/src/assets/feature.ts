import { getAssets } from '@sycee/domain/api/ledger';
import type { Asset } from '@sycee/domain/money/asset';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { listAssets } from './listed-assets';

declare module '../db/tables' {
  interface Tables {
    assets: Asset;
  }
}

const mainAssets = [
  { id: 'btc', symbol: 'BTC', name: 'Bitcoin', decimals: 8, precision: 8 },
  { id: 'eth', symbol: 'ETH', name: 'Ether', decimals: 18, precision: 8 },
  { id: 'bnb', symbol: 'BNB', name: 'BNB', decimals: 18, precision: 8 },
  { id: 'ltc', symbol: 'LTC', name: 'Litecoin', decimals: 8, precision: 8 },
  { id: 'trx', symbol: 'TRX', name: 'TRON', decimals: 6, precision: 6 },
  { id: 'usdt', symbol: 'USDT', name: 'Tether USD', decimals: 18, precision: 6 },
  { id: 'usdc', symbol: 'USDC', name: 'USD Coin', decimals: 18, precision: 6 },
  { id: 'dai', symbol: 'DAI', name: 'Dai', decimals: 18, precision: 6 },
];

export const assetsFeature: Feature = {
  name: 'assets',
  migrations: {
    '0040_assets': `
      create table assets (
        id text primary key,
        symbol text not null,
        name text not null,
        decimals smallint not null,
        precision smallint not null,
        paused boolean not null
      )`,
  },
  async prepare({ db }) {
    await db
      .insertInto('assets')
      .values(mainAssets.map((asset) => ({ ...asset, paused: false })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },
  routes: [route(getAssets, listAssets)],
};
