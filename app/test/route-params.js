import { listTransactions } from '@sycee/domain/api/ledger';
import { vaultOf } from '@/core/vault/vault';

const NFT_ASSET = `nft:ethereum:0x${'1'.repeat(40)}:7`;

const known = {
  Token: () => ({ side: 'custodial', tokenId: 'usdt' }),
  Transaction: async ({ api }) => ({ id: (await api.call(listTransactions)).items[0].id }),
  RemoveAccount: (services) => ({
    accountId: vaultOf(services).state.getState().wallets[0].accounts[0].id,
  }),
  Explorer: ({ serverUrl }) => ({ url: serverUrl }),
  NftsHidden: () => ({ side: 'self' }),
  NftDetail: () => ({ asset: NFT_ASSET }),
  NftSend: () => ({ asset: NFT_ASSET, side: 'custodial' }),
  NftReceive: () => ({ side: 'self' }),
  Coin: () => ({ id: 'btc' }),
  Trade: () => ({ asset: 'eth' }),
  TradeHistory: () => ({ venue: 'cex' }),
  ConsoleRate: () => ({ id: 'btc' }),
  RecordCash: () => ({ fiat: 'USD' }),
};

/** Any other screen is given an id that matches nothing, and must cope with that. */
const unknown = { id: '00000000-0000-4000-8000-000000000000' };

export const paramsFor = (route, services) => (route in known ? known[route](services) : unknown);
