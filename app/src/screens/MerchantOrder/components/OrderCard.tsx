import type { PaymentOrder } from '@sycee/domain/api/merchant-orders';
import { getDisplayStatus, isPayable } from '@sycee/domain/merchant/order';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { OrderStatusBadge, STATUS_STYLES } from '@/components/merchant/OrderStatusBadge';
import { QrCode } from '@/components/QrCode';
import { sizeToFit, Text } from '@/components/Text';
import { formatCoins, formatOrderFiat } from '@/core/merchant/amounts';
import { useChainName } from '@/core/wallet/use-chains';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';

/** The part of the screen that the merchant shows to the customer. */
export function OrderCard({ order }: { order: PaymentOrder }) {
  const t = useWords(orderWords);
  const getChainName = useChainName();
  const status = getDisplayStatus(order);
  const { icon, tone } = STATUS_STYLES[status];
  const figure = formatCoins(order.amount, order.symbol);
  const methods = order.chain
    ? t('payableOnChain', { chain: getChainName(order.chain) })
    : t('payableFromBalance');
  const caption = [formatOrderFiat(order), isPayable(status) && methods]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card className="items-center">
      <View className="items-center gap-1 self-stretch">
        <Text tone="muted" center>
          {order.storeName}
        </Text>
        <Text size={sizeToFit(figure)} center>
          {figure}
        </Text>
        {caption ? (
          <Text size="label" tone="muted" center>
            {caption}
          </Text>
        ) : null}
      </View>
      {isPayable(status) ? (
        <QrCode value={order.paymentUrl} />
      ) : (
        <IconDisc of={icon} tone={tone} size={72} />
      )}
      <OrderStatusBadge order={order} />
      {status === 'confirming' && (
        <Text size="label" tone="muted" center>
          {t('confirmingHint')}
        </Text>
      )}
    </Card>
  );
}
