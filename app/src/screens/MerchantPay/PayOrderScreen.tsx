import { getCheckout, payOrder } from '@sycee/domain/api/merchant-checkout';
import type { PublicOrder } from '@sycee/domain/api/merchant-orders';
import { getDisplayStatus, isOrderOpen, isPayable } from '@sycee/domain/merchant/order';
import { SECOND } from '@sycee/domain/time';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Detail } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { OrderStatusBadge } from '@/components/merchant/OrderStatusBadge';
import { ScreenLoader } from '@/components/merchant/ScreenLoader';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useApi } from '@/core/api/hooks';
import { formatCoins } from '@/core/merchant/amounts';
import { useServices } from '@/core/services-context';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { PayButton, PaymentReview } from './components/PaymentReview';
import { SelfCustodyButton } from './components/SelfCustodyButton';
import { useBalancePayment } from './hooks/use-balance-payment';

const POLL_INTERVAL_MS = 3 * SECOND;
const CLOSED_MESSAGES = {
  paid: 'payerPaid',
  confirming: 'payerConfirming',
  expired: 'payerExpired',
} as const;

function OrderCheckout({ order }: { order: PublicOrder }) {
  const t = useWords(orderWords);
  const { api } = useServices();
  const { back } = useNavigator();
  const { id, storeName, asset, symbol, due, description } = order;
  const payment = useBalancePayment({ storeName, asset, symbol, amount: due }, () =>
    api.call(payOrder, { params: { id }, body: { amount: due } }),
  );
  const status = getDisplayStatus(order);
  const total = formatCoins(order.amount, symbol);

  if (!isPayable(status)) {
    return (
      <Screen title={t('payStore')} footer={<Button label={t('done')} onPress={back} />}>
        <Hero
          picture={<Avatar name={storeName} size={56} />}
          figure={total}
          caption={`${storeName} · ${order.reference}`}
        >
          <OrderStatusBadge order={order} />
        </Hero>
        <Notice>{t(CLOSED_MESSAGES[status])}</Notice>
      </Screen>
    );
  }
  const footer = (
    <>
      <PayButton payment={payment} />
      {!payment.isRetry && <SelfCustodyButton order={order} />}
    </>
  );
  return (
    <Screen title={t('payStore')} footer={footer}>
      <PaymentReview payment={payment} badge={<OrderStatusBadge order={order} />}>
        {description ? <Detail label={t('note')} value={description} /> : null}
        <Detail label={t('order')} value={order.reference} />
        {due !== order.amount && <Detail label={t('orderTotal')} value={total} />}
      </PaymentReview>
    </Screen>
  );
}

export function PayOrderScreen({ params }: ScreenProps<'MerchantPayOrder'>) {
  const t = useWords(orderWords);
  // Socket events go to the store's owner only, so the payer polls.
  const checkout = useApi(
    getCheckout,
    { params },
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        state.data && isOrderOpen(state.data) ? POLL_INTERVAL_MS : false,
    },
  );
  return (
    <ScreenLoader title={t('payStore')} source={checkout}>
      {(order) => <OrderCheckout order={order} />}
    </ScreenLoader>
  );
}
