import type { Store } from '@sycee/domain/api/merchant-store';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import { Button, IconButton } from '@/components/Button';
import { Chips } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { type ActionTile, ActionTiles } from '@/components/wallet/ActionTiles';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { ORDER_FILTERS, useDashboard } from '../hooks/use-dashboard';
import { OrderRow } from './OrderRow';
import { TotalsCard } from './TotalsCard';

export function Dashboard({ store }: { store: Store }) {
  const t = useWords(merchantWords);
  const { go } = useNavigator();
  const { orders, filter, setFilter, refundDueCount, ...period } = useDashboard();
  const asset = store.settlementAsset;
  const tiles: ActionTile[] = [
    { label: t('storeCode'), icon: QrCode, opens: ['MerchantStoreCode'] },
    {
      label: t('withdraw'),
      icon: ArrowUpRight,
      opens: ['Send', { side: 'custodial', tokenId: asset }],
    },
    { label: t('convert'), icon: Banknote, opens: ['Convert', { asset, side: 'sell' }] },
    { label: t('cashOut'), icon: Landmark, opens: ['CashOut'] },
  ];
  const emptyState =
    filter === 'all'
      ? { text: t('noOrders') }
      : {
          text: t('noFilteredOrders'),
          action: { label: t('showAll'), onPress: () => setFilter('all') },
        };

  const header = (
    <>
      <Freshness />
      <TotalsCard
        settlementAsset={asset}
        totals={period.totals}
        periodDays={period.periodDays}
        onPeriodChange={period.setPeriodDays}
      />
      <ActionTiles tiles={tiles} />
      {refundDueCount > 0 && filter !== 'refundDue' && (
        <Notice tone="warn" action={{ label: t('show'), onPress: () => setFilter('refundDue') }}>
          {t('refundsDue', { count: refundDueCount })}
        </Notice>
      )}
      <Chips
        options={ORDER_FILTERS.map((value) => ({ value, label: t(value) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen
      title={store.name}
      scroll={false}
      actions={
        <IconButton icon={Settings} label={t('settings')} onPress={() => go('MerchantSettings')} />
      }
      footer={
        <Button label={t('newOrder')} needsConnection onPress={() => go('MerchantNewOrder')} />
      }
    >
      <List
        from={orders}
        keyOf={({ id }) => id}
        header={header}
        empty={{ icon: ReceiptText, ...emptyState }}
        row={(order) => (
          <OrderRow order={order} onPress={() => go('MerchantOrder', { id: order.id })} />
        )}
      />
    </Screen>
  );
}
