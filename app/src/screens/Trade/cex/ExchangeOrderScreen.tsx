import { type ExchangeOrder, getExchangeOrder, listOrderFills } from '@sycee/domain/api/exchange';
import { isOpenStatus } from '@sycee/domain/exchange/order';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card, Detail, Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { Freshness } from '@/components/Freshness';
import { Hero } from '@/components/Hero';
import { ListRow } from '@/components/ListRow';
import { Badge, ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi, usePages } from '@/core/api/hooks';
import { formatExact } from '@/core/format/numbers';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { formatAssetAmount, formatExactAmount } from '../amounts';
import { STATUS_TONES } from './CexOrderCard';
import { useCancelOrder } from './use-cancel-order';

function Fills({ order: { id, base, quote } }: { order: ExchangeOrder }) {
  const t = useWords(tradeWords);
  const dates = useDates();
  const fills = usePages(listOrderFills, { params: { id }, query: {} });
  return (
    <Loaded from={fills}>
      {(items) => (
        <Section title={t('fills')}>
          {items.map((fill) => (
            <ListRow
              key={fill.id}
              title={formatExactAmount(fill.amount, base)}
              subtitle={t('fillFee', { fee: formatAssetAmount(fill.fee, quote) })}
              value={t('atPrice', { price: formatExact(fill.price) })}
              valueTone="ink"
              note={dates.brief(fill.createdAt)}
            />
          ))}
          {fills.hasMore && (
            <Button small kind="plain" label={t('showMore')} onPress={fills.loadMore} />
          )}
        </Section>
      )}
    </Loaded>
  );
}

function OrderDetails({ order }: { order: ExchangeOrder }) {
  const t = useWords(tradeWords);
  const dates = useDates();
  const { base, quote, side, kind, status, cancelReason, averagePrice } = order;
  const amount = formatExactAmount(order.amount, base);
  return (
    <>
      <Hero
        picture={<CoinLogo asset={base.id} symbol={base.symbol} size={56} />}
        figure={t(`${side}Asset`, { asset: amount })}
        caption={`${t(`${kind}Order`)} · ${t('cex')}`}
      >
        <Badge label={t(status)} tone={STATUS_TONES[status]} />
      </Hero>
      {cancelReason && cancelReason !== 'user' ? (
        <Notice tone="warn">{t(cancelReason)}</Notice>
      ) : null}
      <Card>
        <Detail
          label={t(kind === 'limit' ? 'limitPrice' : 'worstPrice')}
          value={formatExactAmount(order.limitPrice, quote)}
        />
        <Detail
          label={t('filledAmount')}
          value={t('filledOf', { filled: formatExact(order.filled), amount })}
        />
        {averagePrice ? (
          <>
            <Detail label={t('averagePrice')} value={formatExactAmount(averagePrice, quote)} />
            <Detail label={t('fee')} value={formatExactAmount(order.fee, quote)} />
            <Detail label={t(`${side}Settled`)} value={formatExactAmount(order.netTotal, quote)} />
          </>
        ) : null}
        <Detail label={t('placed')} value={dates.dateTime(order.createdAt)} />
        {isOpenStatus(status) && (
          <Detail label={t('expires')} value={dates.dateTime(order.expiresAt)} />
        )}
      </Card>
      {averagePrice ? <Fills order={order} /> : null}
    </>
  );
}

export function ExchangeOrderScreen({ params }: ScreenProps<'ExchangeOrder'>) {
  const t = useWords(tradeWords);
  const { back } = useNavigator();
  const order = useApi(getExchangeOrder, { params });
  const { cancelOrder, isPending, error } = useCancelOrder(params.id);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <View className="flex-row gap-3">
        {order.data && isOpenStatus(order.data.status) && (
          <Button
            needsConnection
            kind="danger"
            label={t('cancelOrder')}
            className="flex-1"
            busy={isPending}
            onPress={cancelOrder}
          />
        )}
        <Button label={t('done')} className="flex-1" onPress={back} />
      </View>
    </>
  );
  return (
    <Screen title={t('order')} footer={footer}>
      <Freshness />
      <Loaded from={order}>{(data) => <OrderDetails order={data} />}</Loaded>
    </Screen>
  );
}
