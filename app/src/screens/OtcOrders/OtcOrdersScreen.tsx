import { listOrders, type OrderSummary } from '@sycee/domain/api/otc';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';
import { CARD } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Segmented } from '@/components/choices';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { OrderStatusBadge } from '@/components/otc/OrderStatusBadge';
import { Screen } from '@/components/Screen';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { usePages } from '@/core/api/hooks';
import { formatAmount, formatFiat } from '@/core/format/numbers';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { otcOrderWords } from '@/locales/otc-order';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const ORDER_STATES = ['open', 'closed'] as const;

function OrderCard({ order }: { order: OrderSummary }) {
  const t = useWords(otcWords);
  const dates = useDates();
  const { go } = useNavigator();
  const { item, name } = useTradedAsset(order.asset);
  return (
    <Tap className={`${CARD} pt-2 pb-3`} onPress={() => go('OtcOrder', { id: order.id })}>
      <ListRow
        leading={<CoinLogo asset={order.asset.id} symbol={order.asset.symbol} size={40} />}
        title={t(`${order.role}Title`, { asset: name })}
        subtitle={order.counterparty.displayName}
        value={formatFiat(order.fiatAmount, order.fiat)}
        valueTone="ink"
        note={item ? undefined : `${formatAmount(order.cryptoAmount)} ${name}`}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4">
        <OrderStatusBadge order={order} />
        <Text size="label" tone="muted">
          {dates.brief(order.createdAt)}
        </Text>
      </View>
    </Tap>
  );
}

export function OtcOrdersScreen() {
  const t = useWords(otcOrderWords);
  const tOtc = useWords(otcWords);
  const { go } = useNavigator();
  const [state, setState] = useState<(typeof ORDER_STATES)[number]>('open');
  const orders = usePages(listOrders, { query: { state } });
  const stateOptions = ORDER_STATES.map((value) => ({ value, label: t(value) }));
  return (
    <Screen title={tOtc('myOrders')} scroll={false}>
      <List
        from={orders}
        keyOf={({ id }) => id}
        header={<Segmented options={stateOptions} value={state} onChange={setState} />}
        empty={{
          icon: ReceiptText,
          text: t('noOrders'),
          action: { label: t('browseAdverts'), onPress: () => go('Otc') },
        }}
        row={(order) => <OrderCard order={order} />}
      />
    </Screen>
  );
}
