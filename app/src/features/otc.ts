import { ledgerUpdated } from '@sycee/domain/api/ledger';
import { getOrder, listOrders, listOwnAdverts, orderUpdated } from '@sycee/domain/api/otc';
import Handshake from 'lucide-react-native/icons/handshake';
import { OpenOrderCount, OtcScreen } from '@/screens/Otc/OtcScreen';
import { OtcAdvertFormScreen } from '@/screens/OtcAdvertForm/OtcAdvertFormScreen';
import { OtcAdvertsScreen } from '@/screens/OtcAdverts/OtcAdvertsScreen';
import { OtcAppealScreen } from '@/screens/OtcAppeal/OtcAppealScreen';
import { OtcConsoleRows } from '@/screens/OtcConsole/OtcConsoleRows';
import { OtcDisputeQueueScreen } from '@/screens/OtcConsole/OtcDisputeQueueScreen';
import { OtcOrderScreen } from '@/screens/OtcOrder/OtcOrderScreen';
import { OtcOrdersScreen } from '@/screens/OtcOrders/OtcOrdersScreen';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Otc: undefined;
    OtcOrder: { id: string };
    OtcOrders: undefined;
    OtcAppeal: { id: string; conversationId: string };
    OtcAdverts: undefined;
    /** `id` edits an advert; `asset` preselects the asset of a new one. */
    OtcAdvertForm: { id?: string; asset?: string } | undefined;
    OtcDisputeQueue: undefined;
  }
}

export const otcFeature: AppFeature = {
  tab: {
    name: 'Otc',
    title: { en: 'OTC', zh: '场外' },
    icon: Handshake,
    Screen: OtcScreen,
    Badge: OpenOrderCount,
  },
  screens: {
    OtcOrder: OtcOrderScreen,
    OtcOrders: OtcOrdersScreen,
    OtcAppeal: OtcAppealScreen,
    OtcAdverts: OtcAdvertsScreen,
    OtcAdvertForm: OtcAdvertFormScreen,
    OtcDisputeQueue: OtcDisputeQueueScreen,
  },
  ConsoleRows: OtcConsoleRows,
  refreshes: [
    { on: orderUpdated, endpoints: [getOrder, listOrders, listOwnAdverts] },
    { on: ledgerUpdated, endpoints: [listOwnAdverts] },
  ],
  openTransaction: ({ type, reference }) =>
    type === 'otc' && reference ? ['OtcOrder', { id: reference }] : undefined,
};
