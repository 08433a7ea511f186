import { getOrder, type OrderDetail, paymentPaid } from '@sycee/domain/api/merchant-orders';
import { getDisplayStatus, isPayable } from '@sycee/domain/merchant/order';
import Share from 'lucide-react-native/icons/share';
import { Button, IconButton } from '@/components/Button';
import { CopyCard } from '@/components/CopyCard';
import { Freshness } from '@/components/Freshness';
import { ScreenLoader } from '@/components/merchant/ScreenLoader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCopy, useSay } from '@/components/Toasts';
import { useApi, useSocketEvent } from '@/core/api/hooks';
import { groupAddress } from '@/core/format/addresses';
import { formatCoins } from '@/core/merchant/amounts';
import { useServices } from '@/core/services-context';
import { useChainName } from '@/core/wallet/use-chains';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { OrderCard } from './components/OrderCard';
import { OrderDetails } from './components/OrderDetails';
import { PaymentCard } from './components/PaymentCard';
import { RefundNotice } from './components/RefundNotice';

function OrderView({ order }: { order: OrderDetail }) {
  const t = useWords(orderWords);
  const { device } = useServices();
  const { back } = useNavigator();
  const copyText = useCopy();
  const showToast = useSay();
  const getChainName = useChainName();
  const { chain, depositAddress, paymentUrl, payments } = order;
  const canBePaid = isPayable(getDisplayStatus(order));

  useSocketEvent(paymentPaid, ({ orderId, amount }) => {
    if (orderId !== order.id) return;
    showToast(t('paymentReceived', { amount: formatCoins(amount, order.symbol) }));
  });

  const footer = canBePaid ? (
    <Button label={t('copyLink')} onPress={() => copyText(paymentUrl)} />
  ) : (
    <Button label={t('done')} kind={order.refundDue ? 'secondary' : 'primary'} onPress={back} />
  );
  return (
    <Screen
      title={t('paymentOrder')}
      actions={
        canBePaid && (
          <IconButton
            icon={Share}
            label={t('share')}
            onPress={() => device.share.text(paymentUrl)}
          />
        )
      }
      footer={footer}
    >
      <Freshness />
      <OrderCard order={order} />
      {payments.map((payment) => (
        <RefundNotice key={payment.id} payment={payment} />
      ))}
      <OrderDetails order={order} />
      {canBePaid && chain && depositAddress ? (
        <CopyCard
          label={t('addressOn', { chain: getChainName(chain) })}
          value={depositAddress}
          shown={groupAddress(depositAddress)}
        />
      ) : null}
      {payments.length > 0 && (
        <Text
          role="heading"
          aria-level={2}
          size="label"
          weight="medium"
          tone="muted"
          className="px-1"
        >
          {t('payments')}
        </Text>
      )}
      {payments.map((payment) => (
        <PaymentCard key={payment.id} order={order} payment={payment} />
      ))}
    </Screen>
  );
}

export function OrderScreen({ params }: ScreenProps<'MerchantOrder'>) {
  const t = useWords(orderWords);
  return (
    <ScreenLoader title={t('paymentOrder')} source={useApi(getOrder, { params })}>
      {(order) => <OrderView order={order} />}
    </ScreenLoader>
  );
}
