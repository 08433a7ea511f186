import { useStore } from 'zustand';
import { useMe } from '@/core/api/hooks';
import { perApp } from '@/core/services';
import { useServices } from '@/core/services-context';
import type { SideTransfer } from '@/core/wallet/use-side-transfer';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { persistedStore } from '@/stores/persisted-store';
import type { OrderDraft, TradePair } from '../venue';

/** An order that waits for its funds to arrive from the other side of the wallet. */
export interface PendingRoute {
  pair: TradePair;
  draft: OrderDraft;
  transfer: SideTransfer;
}

type RoutesByUserId = Record<string, PendingRoute | undefined>;

const getRouteStore = perApp(({ device }) =>
  persistedStore<RoutesByUserId>(device, 'trade-route', {}),
);

/** Persisted, so that the flow resumes after a restart. */
export function usePendingRoute() {
  const store = getRouteStore(useServices());
  const userId = useMe()?.id ?? '';
  return {
    route: useStore(store, (routes) => routes[userId]),
    saveRoute: (route: PendingRoute) => void store.setState({ [userId]: route }),
    clearRoute: () => void store.setState({ [userId]: undefined }),
  };
}

/** "Buy 0.5 ETH on the CEX" */
export function useRouteOrderLabel({ pair, draft }: PendingRoute): string {
  const t = useWords(tradeWords);
  const order = t(`${draft.side}Asset`, { asset: `${draft.amount} ${pair.base.symbol}` });
  return t('routeOrder', { order, venue: t(draft.venue) });
}
