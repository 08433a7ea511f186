import { getMe } from '@sycee/domain/api/auth';
import { listCashOuts } from '@sycee/domain/api/cashout';
import { listConversations } from '@sycee/domain/api/chat';
import { listConversions } from '@sycee/domain/api/convert';
import { listDexOrders } from '@sycee/domain/api/dex';
import { listTransactions } from '@sycee/domain/api/ledger';
import { listOrders as listPaymentOrders } from '@sycee/domain/api/merchant-orders';
import { getStore } from '@sycee/domain/api/merchant-store';
import { getOrder as getOtcOrder, listOrders as listOtcOrders } from '@sycee/domain/api/otc';
import { listSwaps } from '@sycee/domain/api/swaps';
import { vaultOf } from '@/core/vault/vault';

const NFT_ASSET = `nft:ethereum:0x${'1'.repeat(40)}:7`;

/** The params of every route that `paramLoaders` omits: an id that matches no record. */
const unknownIdParams = { id: '00000000-0000-4000-8000-000000000000' };

const loadFirstId =
  (listEndpoint, extraParams) =>
  async ({ api }) => {
    const [firstItem = unknownIdParams] = (await api.call(listEndpoint)).items;
    return { id: firstItem.id, ...extraParams };
  };

const paramLoaders = {
  Token: () => ({ side: 'custodial', tokenId: 'usdt' }),
  Transaction: loadFirstId(listTransactions),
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
  DexOrder: loadFirstId(listDexOrders),
  ConversionReceipt: loadFirstId(listConversions),
  SwapDetail: loadFirstId(listSwaps),
  CashOutDetail: loadFirstId(listCashOuts),
  Conversation: loadFirstId(listConversations),
  ChatDetails: loadFirstId(listConversations),
  ChatPayment: loadFirstId(listConversations, { kind: 'redpacket' }),
  OtcOrder: loadFirstId(listOtcOrders),
  async OtcAppeal({ api }) {
    const params = await loadFirstId(listOtcOrders)({ api });
    const { id, conversationId } = await api.call(getOtcOrder, { params });
    return { id, conversationId };
  },
  OtcAdvertForm: () => undefined,
  NewChat: () => undefined,
  EditContact: () => undefined,
  AuditLog: () => undefined,
  KycQueue: () => undefined,
  ConsoleAccount: async ({ api }) => ({ id: (await api.call(getMe)).id }),
  ConsoleRate: () => ({ id: 'btc' }),
  MerchantOrder: async ({ api }) => ({
    id: (await api.call(listPaymentOrders, { query: { filter: 'refundDue' } })).items[0].id,
  }),
  MerchantPayOrder: async ({ api }) => ({ id: (await api.call(listPaymentOrders)).items[0].id }),
  MerchantPayStore: async ({ api }) => ({ id: (await api.call(getStore)).store.id }),
  RecordCash: () => ({ fiat: 'USD' }),
};

export const loadRouteParams = (route, services) =>
  route in paramLoaders ? paramLoaders[route](services) : unknownIdParams;

export function getRouteLogin(route) {
  if (/^(Console|Audit|RecordCash|Screening|Batch)|(Queue|Terms)$/.test(route)) return 'operator';
  if (route.startsWith('Otc')) return 'trader';
  return route.startsWith('Merchant') ? 'merchant' : 'holder';
}
