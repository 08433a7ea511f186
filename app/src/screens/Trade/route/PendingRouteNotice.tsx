import Clock from 'lucide-react-native/icons/clock';
import { Notice } from '@/components/Notice';
import { useSideTransfer } from '@/core/wallet/use-side-transfer';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { type PendingRoute, usePendingRoute, useRouteOrderLabel } from './use-pending-route';

function RouteProgress({ route }: { route: PendingRoute }) {
  const t = useWords(tradeWords);
  const { go } = useNavigator();
  const order = useRouteOrderLabel(route);
  const progress = useSideTransfer(route.transfer).data;
  const action = { label: t('view'), onPress: () => go('TradeRoute') };
  if (progress?.arrived) {
    return (
      <Notice tone="up" action={action}>
        {t('routeArrived', { order })}
      </Notice>
    );
  }
  if (progress?.sent.status === 'failed') {
    return (
      <Notice tone="warn" action={action}>
        {t('routeFailed', { order })}
      </Notice>
    );
  }
  return (
    <Notice icon={Clock} action={action}>
      {t('routeMoving', { order })}
    </Notice>
  );
}

/** Leads back into an unfinished route. */
export function PendingRouteNotice() {
  const { route } = usePendingRoute();
  return route ? <RouteProgress route={route} /> : null;
}
