import { getOrder, keepPayment, type OrderPayment } from '@sycee/domain/api/merchant-orders';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useAction } from '@/core/api/hooks';
import { formatCoins } from '@/core/merchant/amounts';
import { orderWords } from '@/locales/merchant-orders';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { RefundSheet } from './RefundSheet';

/** The flagged part of a payment and what can be done with it. Renders nothing without one. */
export function RefundNotice({ payment }: { payment: OrderPayment }) {
  const t = useWords(orderWords);
  const { go } = useNavigator();
  const keeping = useAction(keepPayment, [getOrder]);
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!payment.refund) return null;

  const { reason, status, amount, transactionId } = payment.refund;
  const reasonText = t(reason, { amount: formatCoins(amount, payment.symbol) });
  const refundAction = { label: t('refund'), onPress: () => setSheetOpen(true) };
  const receiptAction = transactionId
    ? { label: t('view'), onPress: () => go('Transaction', { id: transactionId }) }
    : undefined;
  return (
    <>
      {status === 'due' ? (
        <Card>
          <Notice tone="warn">{reasonText}</Notice>
          <ErrorNotice error={keeping.error} />
          <View className="flex-row gap-3">
            <Button
              small
              className="flex-1"
              kind="secondary"
              label={t('keep')}
              busy={keeping.isPending}
              onPress={() => keeping.mutate({ params: { id: payment.id } })}
            />
            <Button small className="flex-1" {...refundAction} />
          </View>
        </Card>
      ) : (
        <Notice action={status === 'kept' ? refundAction : receiptAction}>
          {`${reasonText} ${t(status)}`}
        </Notice>
      )}
      {isSheetOpen && (
        <RefundSheet payment={payment} amount={amount} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
