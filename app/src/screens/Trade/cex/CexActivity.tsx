import {
  type ExchangeOrder,
  type ExchangePair,
  listExchangeOrders,
  type OrderBook,
} from '@sycee/domain/api/exchange';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { UnderlinedTabs } from '@/components/choices';
import { Icon } from '@/components/Icon';
import { Loaded } from '@/components/states';
import { Text } from '@/components/Text';
import { usePages } from '@/core/api/hooks';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import { formatToStep } from '../amounts';
import { EmptyLine, OPEN_ORDERS_PAGE_SIZE, OpenOrderList } from '../components/OpenOrderList';
import { CancelRow } from '../components/OrderCard';
import { CexOrderCard } from './CexOrderCard';
import { TRADE_DIRECTIONS } from './DepthLadder';
import { useCancelOrder } from './use-cancel-order';
import type { CexVenue } from './use-cex-venue';

const TABS = ['openOrders', 'recentTrades'] as const;

function OpenOrder({ order }: { order: ExchangeOrder }) {
  const { cancelOrder, isPending, error } = useCancelOrder(order.id);
  return (
    <CexOrderCard order={order}>
      <CancelRow
        expiresAt={order.expiresAt}
        isBusy={isPending}
        error={error}
        onCancel={cancelOrder}
      />
    </CexOrderCard>
  );
}

// Memoised: the form above renders on every keystroke, quote and order book update.
const OpenOrders = memo(function OpenOrders({ pairId }: { pairId: string }) {
  const pages = usePages(listExchangeOrders, {
    query: { pairId, state: 'open', limit: OPEN_ORDERS_PAGE_SIZE },
  });
  return <OpenOrderList pages={pages} renderOrder={(order) => <OpenOrder order={order} />} />;
});

function RecentTrades({ trades, listing }: Pick<OrderBook, 'trades'> & { listing: ExchangePair }) {
  const t = useWords(tradeWords);
  const dates = useDates();
  if (trades.length === 0) return <EmptyLine text={t('noTrades')} />;
  return (
    <View className="gap-1.5">
      <View className="flex-row">
        <Text size="caption" tone="muted" className="grow">
          {t('priceIn', listing.quote)}
        </Text>
        <Text size="caption" tone="muted">
          {t('amountIn', listing.base)}
        </Text>
        <Text size="caption" tone="muted" className="w-1/4 text-right">
          {t('time')}
        </Text>
      </View>
      <View role="list" aria-label={t('recentTrades')} className="gap-1.5">
        {trades.map(({ id, takerSide, price, amount, createdAt }) => (
          <View key={id} role="listitem" accessible className="flex-row flex-wrap justify-end">
            <View className="grow flex-row items-center gap-1 pr-2">
              <Icon {...TRADE_DIRECTIONS[takerSide]} size={14} />
              <Text size="label" weight="medium" tabular tone={TRADE_DIRECTIONS[takerSide].tone}>
                {formatToStep(price, listing.tickSize)}
              </Text>
            </View>
            <Text size="label" tabular>
              {formatToStep(amount, listing.lotSize)}
            </Text>
            <Text size="label" tabular tone="muted" className="min-w-[25%] text-right">
              {dates.brief(createdAt)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function CexActivity({ venue: { pairId, book, listing } }: { venue: CexVenue }) {
  const t = useWords(tradeWords);
  const [tab, setTab] = useState<(typeof TABS)[number]>('openOrders');
  return (
    <>
      <UnderlinedTabs
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'openOrders' && <OpenOrders pairId={pairId} />}
      {tab === 'recentTrades' && listing && (
        <Loaded from={book}>
          {({ trades }) => <RecentTrades trades={trades} listing={listing} />}
        </Loaded>
      )}
    </>
  );
}
