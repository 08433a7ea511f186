import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { SideTransferScreen } from '@/components/wallet/SideTransferScreen';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useSideTransfer } from '@/core/wallet/use-side-transfer';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { TradeForm } from '../components/TradeForm';
import { TradeScreen } from '../TradeScreen';
import { formatPair } from '../venue';
import { type PendingRoute, usePendingRoute, useRouteOrderLabel } from './use-pending-route';

interface RouteProps {
  route: PendingRoute;
  onDrop(): void;
}

function ArrivalNotice({ route, onDrop }: RouteProps) {
  const t = useWords(tradeWords);
  const { go } = useNavigator();
  const order = useRouteOrderLabel(route);
  const activeAccountId = useActiveAccount().id;
  if (route.draft.venue === 'dex' && route.transfer.accountId !== activeAccountId) {
    return (
      <Notice tone="warn" action={{ label: t('switchAccount'), onPress: () => go('Accounts') }}>
        {t('routeOtherAccount')}
      </Notice>
    );
  }
  return (
    <Notice tone="up" action={{ label: t('dropOrder'), onPress: onDrop }}>
      {t('routeArrived', { order })}
    </Notice>
  );
}

function RouteSteps({ route, isPending }: { route: PendingRoute; isPending: boolean }) {
  const t = useWords(tradeWords);
  const { back } = useNavigator();
  const { clearRoute } = usePendingRoute();
  const orderLabel = useRouteOrderLabel(route);
  const hasArrived = Boolean(useSideTransfer(route.transfer).data?.arrived);
  const dropOrder = () => {
    back();
    clearRoute();
  };
  if (!hasArrived) {
    return (
      <SideTransferScreen
        title={t('routeTitle')}
        transfer={route.transfer}
        finalStep={orderLabel}
        dismissAction={{ label: t('dropOrder'), onPress: dropOrder }}
      />
    );
  }
  return (
    <TradeForm
      title={formatPair(route.pair)}
      pair={route.pair}
      resumedDraft={route.draft}
      notice={isPending && <ArrivalNotice route={route} onDrop={dropOrder} />}
      onPlaced={clearRoute}
    />
  );
}

/** Tracks the transfer, then opens the order's review at the prices of that moment. */
export function TradeRouteScreen() {
  const { route: pendingRoute } = usePendingRoute();
  // Retained after the route is cleared, so that the form stays mounted behind the receipt.
  const [route, setRoute] = useState(pendingRoute);
  if (pendingRoute && pendingRoute !== route) setRoute(pendingRoute);
  if (!route) return <TradeScreen params={undefined} />;
  return <RouteSteps key={route.transfer.id} route={route} isPending={route === pendingRoute} />;
}
