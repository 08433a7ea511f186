import { listWebhookEvents } from '@sycee/domain/api/merchant-store';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { StoreLoader } from '@/components/merchant/StoreLoader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePages } from '@/core/api/hooks';
import { merchantWords } from '@/locales/merchant';
import { useDates, useWords } from '@/locales/use-words';
import { DeliveryBadge, DeliverySheet, EVENT_TITLES } from './components/DeliverySheet';
import { WebhookForm } from './components/WebhookForm';

export function WebhookScreen() {
  const t = useWords(merchantWords);
  const dates = useDates();
  const events = usePages(listWebhookEvents, { query: {} });
  const [selectedId, setSelectedId] = useState<string>();
  const selected = events.data?.find(({ id }) => id === selectedId);
  return (
    <StoreLoader title={t('webhook')}>
      {({ webhookUrl }) => (
        <Screen title={t('webhook')} scroll={false}>
          <List
            from={events}
            keyOf={({ id }) => id}
            header={
              <>
                <WebhookForm savedUrl={webhookUrl} />
                <Text role="heading" aria-level={2} size="button" className="pt-3">
                  {t('deliveryLog')}
                </Text>
              </>
            }
            empty={{ icon: Webhook, text: t('noDeliveries') }}
            row={(event) => (
              <ListRow
                card
                title={t(EVENT_TITLES[event.type])}
                subtitle={`${dates.brief(event.createdAt)} · ${event.orderReference}`}
                trailing={<DeliveryBadge event={event} />}
                onPress={() => setSelectedId(event.id)}
              />
            )}
          />
          {selected && <DeliverySheet event={selected} onClose={() => setSelectedId(undefined)} />}
        </Screen>
      )}
    </StoreLoader>
  );
}
