import { getMe } from '@sycee/domain/api/auth';
import { listCashOuts } from '@sycee/domain/api/cashout';
import { listConversations } from '@sycee/domain/api/chat';
import { listConversions } from '@sycee/domain/api/convert';
import { listDexOrders } from '@sycee/domain/api/dex';
import type { Endpoint } from '@sycee/domain/api/endpoint';
import { listTransactions } from '@sycee/domain/api/ledger';
import { listOrders as listPaymentOrders } from '@sycee/domain/api/merchant-orders';
import { getStore } from '@sycee/domain/api/merchant-store';
import { getOrder as getOtcOrder, listOrders as listOtcOrders } from '@sycee/domain/api/otc';
import { listSwaps } from '@sycee/domain/api/swaps';
import type { z } from 'zod';
import type { LoginName } from './logins';
import type { Call } from './world/api-client';

/** The signed-in login for which the sample params are loaded. */
interface SampleSession {
  api: { call: Call };
  serverUrl: string;
  /** The id of the login's self-custody account. */
  accountId: string;
}

type IdListEndpoint = Endpoint & { reply: z.ZodType<{ items: { id: string }[] }> };

const NFT_ASSET = `nft:ethereum:0x${'1'.repeat(40)}:7`;

/** The params of every route that `paramLoaders` omits: an id that matches no record. */
const unknownIdParams = { id: '00000000-0000-4000-8000-000000000000' };

const loadFirstId =
  (listEndpoint: IdListEndpoint, extraParams?: object) =>
  async ({ api }: SampleSession) => {
    const [firstItem = unknownIdParams] = (await api.call(listEndpoint)).items;
    return { id: firstItem.id, ...extraParams };
  };

const paramLoaders: Record<string, (session: SampleSession) => unknown> = {
  Token: () => ({ side: 'custodial', tokenId: 'usdt' }),
  Transaction: loadFirstId(listTransactions),
  RemoveAccount: ({ accountId }) => ({ accountId }),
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
  async OtcAppeal(session) {
    const params = await loadFirstId(listOtcOrders)(session);
    const { id, conversationId } = await session.api.call(getOtcOrder, { params });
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
    id: (await api.call(listPaymentOrders, { query: { filter: 'refundDue' } })).items[0]?.id,
  }),
  MerchantPayOrder: async ({ api }) => ({ id: (await api.call(listPaymentOrders)).items[0]?.id }),
  MerchantPayStore: async ({ api }) => ({ id: (await api.call(getStore)).store?.id }),
  RecordCash: () => ({ fiat: 'USD' }),
};

/** Returns params with which the app's `route` opens on the seeded sample world. */
export async function loadRouteParams(route: string, session: SampleSession): Promise<unknown> {
  const loadParams = paramLoaders[route];
  return loadParams ? loadParams(session) : unknownIdParams;
}

export function getRouteLogin(route: string): LoginName {
  if (/^(Console|Audit|RecordCash|Screening|Batch)|(Queue|Terms)$/.test(route)) return 'operator';
  if (route.startsWith('Otc')) return 'trader';
  return route.startsWith('Merchant') ? 'merchant' : 'holder';
}
