import type { TronChain } from './chain';

export const tron: TronChain = {
  key: 'tron',
  name: 'TRON',
  family: 'tron',
  coin: { asset: 'trx', symbol: 'TRX', name: 'TRON', decimals: 6 },
  blockSeconds: 3,
  confirmations: 19,
  genesisHash: '00000000000000001ebf88508a03865c71d452e25f4d51194196a1d22b6653dc',
  explorer: {
    transaction: 'https://tronscan.org/#/transaction/',
    address: 'https://tronscan.org/#/address/',
  },
};
