import type { TronChain } from './chain';

export const tron: TronChain = {
  key: 'tron',
  name: 'TRON',
  family: 'tron',
  coin: { asset: 'trx', symbol: 'TRX', name: 'TRON', decimals: 6 },
  blockSeconds: 3,
  confirmations: 19,
  explorer: {
    transaction: 'https://tronscan.org/#/transaction/',
    address: 'https://tronscan.org/#/address/',
  },
};
