import {
  listWebhookEvents,
  resendWebhookEvent,
  type WebhookEvent,
} from '@sycee/domain/api/merchant-store';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Detail, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Badge, ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useAction } from '@/core/api/hooks';
import { merchantWords } from '@/locales/merchant';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export const EVENT_TITLES = {
  'payment.paid': 'eventPaid',
  'payment.underpaid': 'eventUnderpaid',
  'payment.expired': 'eventExpired',
  'payment.flagged': 'eventFlagged',
} as const;

const STATUS_TONES = { pending: 'warn', delivered: 'up', failed: 'down' } as const;

export function DeliveryBadge({ event: { status, attempts } }: { event: WebhookEvent }) {
  const t = useWords(merchantWords);
  const isRetrying = status === 'pending' && attempts.length > 0;
  return <Badge label={t(isRetrying ? 'retrying' : status)} tone={STATUS_TONES[status]} />;
}

export function DeliverySheet({ event, onClose }: { event: WebhookEvent; onClose(): void }) {
  const t = useWords(merchantWords);
  const dates = useDates();
  const { go } = useNavigator();
  const resending = useAction(resendWebhookEvent, [listWebhookEvents]);
  const { id, attempts, nextAttemptAt } = event;

  function openOrder() {
    onClose();
    go('MerchantOrder', { id: event.orderId });
  }

  const footer = (
    <Button
      label={t('resend')}
      needsConnection
      busy={resending.isPending}
      onPress={() => resending.mutate({ params: { id } })}
    />
  );
  return (
    <Sheet title={t(EVENT_TITLES[event.type])} onClose={onClose} footer={footer}>
      <View className="items-center">
        <DeliveryBadge event={event} />
      </View>
      <ErrorNotice error={resending.error} />
      {nextAttemptAt ? (
        <Notice>{t('nextAttempt', { time: dates.dateTime(nextAttemptAt) })}</Notice>
      ) : null}
      <Section>
        <ListRow
          icon={ReceiptText}
          title={t('order')}
          subtitle={event.orderReference}
          onPress={openOrder}
        />
      </Section>
      {attempts.length > 0 && (
        <Section title={t('attempts')}>
          <View className="gap-3 px-4 py-3">
            {attempts.map(({ attemptedAt, statusCode, failure }) => (
              <Detail
                key={attemptedAt}
                label={dates.dateTime(attemptedAt)}
                value={failure ? t(failure) : t('httpStatus', { statusCode: String(statusCode) })}
              />
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}
