import {
  getOrder,
  getStoreTotals,
  listOrders,
  paymentUpdated,
} from '@sycee/domain/api/merchant-orders';
import { listWebhookEvents, webhookAttempted } from '@sycee/domain/api/merchant-store';
import { parseMerchantLink } from '@sycee/domain/merchant/links';
import { MerchantProfileRow } from '@/screens/Merchant/MerchantProfileRow';
import { MerchantScreen } from '@/screens/Merchant/MerchantScreen';
import { StoreCodeScreen } from '@/screens/Merchant/StoreCodeScreen';
import { NewOrderScreen } from '@/screens/MerchantOrder/NewOrderScreen';
import { OrderScreen } from '@/screens/MerchantOrder/OrderScreen';
import { PayOrderScreen } from '@/screens/MerchantPay/PayOrderScreen';
import { PayStoreScreen } from '@/screens/MerchantPay/PayStoreScreen';
import { SettingsScreen } from '@/screens/MerchantSettings/SettingsScreen';
import { StoreDetailsScreen } from '@/screens/MerchantSettings/StoreDetailsScreen';
import { WebhookScreen } from '@/screens/MerchantSettings/WebhookScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Merchant: undefined;
    MerchantStoreCode: undefined;
    MerchantNewOrder: undefined;
    MerchantOrder: { id: string };
    MerchantSettings: undefined;
    MerchantStoreDetails: undefined;
    MerchantWebhook: undefined;
    MerchantPayOrder: { id: string };
    MerchantPayStore: { id: string };
  }
}

export const merchantFeature: AppFeature = {
  screens: {
    Merchant: MerchantScreen,
    MerchantStoreCode: StoreCodeScreen,
    MerchantNewOrder: NewOrderScreen,
    MerchantOrder: OrderScreen,
    MerchantSettings: SettingsScreen,
    MerchantStoreDetails: StoreDetailsScreen,
    MerchantWebhook: WebhookScreen,
    MerchantPayOrder: PayOrderScreen,
    MerchantPayStore: PayStoreScreen,
  },
  ProfileRows: MerchantProfileRow,
  refreshes: [
    { on: paymentUpdated, endpoints: [listOrders, getOrder, getStoreTotals] },
    { on: webhookAttempted, endpoints: [listWebhookEvents] },
  ],
  openLink(text) {
    const link = parseMerchantLink(text);
    if (!link) return undefined;
    return link.kind === 'pay'
      ? ['MerchantPayOrder', { id: link.id }]
      : ['MerchantPayStore', { id: link.id }];
  },
  openTransaction: ({ type, direction, reference }) =>
    type === 'merchant' && direction === 'in' && reference
      ? ['MerchantOrder', { id: reference }]
      : undefined,
};
