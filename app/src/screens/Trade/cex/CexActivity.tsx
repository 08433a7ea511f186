import {
  type ExchangeOrder,
  type ExchangePair,
  listExchangeOrders,
  type OrderBook,
} from '@sycee/domain/api/exchange';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CARD } from '@/components/Card';
import { UnderlinedTabs } from '@/components/choices';
import { Icon } from '@/components/Icon';
import { ErrorNotice } from '@/components/Notice';
import { Loaded } from '@/components/states';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { usePages } from '@/core/api/hooks';
import { formatExact } from '@/core/format/numbers';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { formatExactAmount, formatToStep } from '../amounts';
import { TRADE_DIRECTIONS } from './DepthLadder';
import { useCancelOrder } from './use-cancel-order';
import type { CexVenue } from './use-cex-venue';

const OPEN_ORDERS_PAGE_SIZE = 10;
const TABS = ['openOrders', 'recentTrades'] as const;

const EmptyLine = ({ text }: { text: string }) => (
  <Text size="label" tone="muted" center className="py-5">
    {text}
  </Text>
);

function OpenOrderRow({ order }: { order: ExchangeOrder }) {
  const t = useWords(tradeWords);
  const { go } = useNavigator();
  const { cancelOrder, isPending, error } = useCancelOrder(order.id);
  const filledPercent = (Number(order.filled) / Number(order.amount)) * 100;
  return (
    <View role="listitem" className={`${CARD} gap-2 px-4 py-3`}>
      <View className="flex-row items-center gap-3">
        <Tap
          className="min-w-0 flex-1 gap-0.5"
          onPress={() => go('ExchangeOrder', { id: order.id })}
        >
          <Text weight="semibold" tabular>
            <Text weight="semibold" tone={TRADE_DIRECTIONS[order.side].tone}>
              {t(order.side)}
            </Text>{' '}
            {t('atPrice', { price: formatExact(order.limitPrice) })}
          </Text>
          <Text size="label" tone="muted" tabular>
            {t('filledOf', {
              filled: formatExact(order.filled),
              amount: formatExactAmount(order.amount, order.base),
            })}
          </Text>
          <View className="mt-1 h-1 overflow-hidden rounded-full bg-well">
            <View className="h-1 bg-accent" style={{ width: `${filledPercent}%` }} />
          </View>
        </Tap>
        <Button
          small
          needsConnection
          kind="secondary"
          label={t('cancelShort')}
          busy={isPending}
          onPress={cancelOrder}
        />
      </View>
      <ErrorNotice error={error} />
    </View>
  );
}

function OpenOrders({ pairId }: { pairId: string }) {
  const t = useWords(tradeWords);
  const orders = usePages(listExchangeOrders, {
    query: { pairId, state: 'open', limit: OPEN_ORDERS_PAGE_SIZE },
  });
  if (orders.data?.length === 0) return <EmptyLine text={t('noOpenOrders')} />;
  return (
    <Loaded from={orders}>
      {(items) => (
        <>
          <View role="list" aria-label={t('openOrders')} className="gap-2">
            {items.map((order) => (
              <OpenOrderRow key={order.id} order={order} />
            ))}
          </View>
          {orders.hasMore && (
            <Button small kind="plain" label={t('showMore')} onPress={orders.loadMore} />
          )}
        </>
      )}
    </Loaded>
  );
}

function RecentTrades({ trades, listing }: Pick<OrderBook, 'trades'> & { listing: ExchangePair }) {
  const t = useWords(tradeWords);
  const dates = useDates();
  if (trades.length === 0) return <EmptyLine text={t('noTrades')} />;
  return (
    <View className="gap-1.5">
      <View className="flex-row">
        <Text size="caption" tone="muted" className="flex-[3]">
          {t('priceIn', listing.quote)}
        </Text>
        <Text size="caption" tone="muted" className="flex-[3] text-right">
          {t('amountIn', listing.base)}
        </Text>
        <Text size="caption" tone="muted" className="flex-[2] text-right">
          {t('time')}
        </Text>
      </View>
      <View role="list" aria-label={t('recentTrades')} className="gap-1.5">
        {trades.map(({ id, takerSide, price, amount, createdAt }) => (
          <View key={id} role="listitem" accessible className="flex-row">
            <View className="flex-[3] flex-row items-center gap-1">
              <Icon {...TRADE_DIRECTIONS[takerSide]} size={14} />
              <Text size="label" weight="medium" tabular tone={TRADE_DIRECTIONS[takerSide].tone}>
                {formatToStep(price, listing.tickSize)}
              </Text>
            </View>
            <Text size="label" tabular className="flex-[3] text-right">
              {formatToStep(amount, listing.lotSize)}
            </Text>
            <Text size="label" tabular tone="muted" className="flex-[2] text-right">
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
