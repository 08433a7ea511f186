import { getOrder, type Order } from '@sycee/domain/api/otc';
import { Freshness } from '@/components/Freshness';
import { Hero } from '@/components/Hero';
import { OrderStatusBadge } from '@/components/otc/OrderStatusBadge';
import { OrderTerms } from '@/components/otc/OrderTerms';
import { TextCard } from '@/components/otc/TextCard';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { otcOrderWords } from '@/locales/otc-order';
import { useDates, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { CounterpartyRow } from './components/CounterpartyRow';
import { FeeDetails } from './components/FeeDetails';
import { OrderActions } from './components/OrderActions';
import { OrderSteps } from './components/OrderSteps';
import { PaymentCards } from './components/PaymentCards';
import { StatusNotice } from './components/StatusNotice';

function OrderContent({ order }: { order: Order }) {
  const t = useWords(otcOrderWords);
  const dates = useDates();
  const { formatQuantity } = useTradedAsset(order.asset);
  return (
    <>
      <OrderSteps order={order} />
      <Hero
        figure={formatFiat(order.fiatAmount, order.fiat)}
        caption={t('exchangeFor', { amount: formatQuantity(order.cryptoAmount) })}
      >
        <OrderStatusBadge order={order} />
      </Hero>
      <StatusNotice order={order} />
      <CounterpartyRow order={order} />
      <PaymentCards order={order} />
      <OrderTerms order={order}>
        <FeeDetails order={order} />
      </OrderTerms>
      {order.statements.map(({ id, statement, createdAt }) => (
        <TextCard
          key={id}
          label={t('yourStatement', { time: dates.dateTime(createdAt) })}
          text={statement}
        />
      ))}
    </>
  );
}

export function OtcOrderScreen({ params }: ScreenProps<'OtcOrder'>) {
  const t = useWords(otcWords);
  const query = useApi(getOrder, { params });
  const order = query.data;
  return (
    <Screen
      title={order && t(`${order.role}Title`, { asset: order.asset.symbol })}
      footer={order && <OrderActions order={order} />}
    >
      <Freshness />
      <Loaded from={query}>{(loadedOrder) => <OrderContent order={loadedOrder} />}</Loaded>
    </Screen>
  );
}
