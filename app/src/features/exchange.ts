import { ledgerUpdated } from '@sycee/domain/api/ledger';
import {
  ExchangeConsoleRow,
  ExchangeConsoleScreen,
} from '@/screens/ExchangeConsole/ExchangeConsoleScreen';
import { ExchangeOrderScreen } from '@/screens/Trade/cex/ExchangeOrderScreen';
import { ORDER_ENDPOINTS } from '@/screens/Trade/cex/use-cancel-order';
import { PendingRouteNotice } from '@/screens/Trade/route/PendingRouteNotice';
import { TradeRouteScreen } from '@/screens/Trade/route/TradeRouteScreen';
import { TradeHistoryScreen } from '@/screens/Trade/TradeHistoryScreen';
import { TradeScreen } from '@/screens/Trade/TradeScreen';
import type { VenueName } from '@/screens/Trade/venue';
import type { AppFeature } from './app-feature';

declare module '@/navigation/routes' {
  interface Routes {
    Trade: { asset: string } | undefined;
    TradeHistory: { venue: VenueName };
    TradeRoute: undefined;
    ExchangeOrder: { id: string };
    ConsoleExchange: undefined;
  }
}

export const exchangeFeature: AppFeature = {
  screens: {
    Trade: TradeScreen,
    TradeHistory: TradeHistoryScreen,
    TradeRoute: TradeRouteScreen,
    ExchangeOrder: ExchangeOrderScreen,
    ConsoleExchange: ExchangeConsoleScreen,
  },
  HomeNotice: PendingRouteNotice,
  ConsoleRows: ExchangeConsoleRow,
  // Every change to an order also changes its owner's ledger accounts.
  refreshes: [{ on: ledgerUpdated, endpoints: ORDER_ENDPOINTS }],
  openTransaction: ({ type, chain, reference }) =>
    type === 'trade' && chain === null && reference
      ? ['ExchangeOrder', { id: reference }]
      : undefined,
};
