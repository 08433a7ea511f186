import {
  type CashOutBatch,
  createBatch,
  listBatches,
  listCashOutCases,
  listExportable,
} from '@sycee/domain/api/cashout-console';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueueScreen } from '@/components/console/QueueScreen';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction, useApi, usePages } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { cashOutConsoleWords } from '@/locales/cashout-console';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function BatchesScreen() {
  const t = useWords(cashOutConsoleWords);
  const dates = useDates();
  const { go } = useNavigator();
  const ready = useApi(listExportable);
  const batches = usePages(listBatches, { query: {} });
  const exporting = useAction(createBatch, [listExportable, listBatches, listCashOutCases]);
  const open = ({ id, reference }: CashOutBatch) => go('Batch', { id, reference });

  const header = (
    <>
      <ErrorNotice error={exporting.error ?? ready.error} />
      {ready.data?.map(({ currency, count, total }) => (
        <Card key={currency}>
          <View>
            <Text size="label" tone="muted">{`${t('ready')} · ${t('transfers', { count })}`}</Text>
            <Text size="heading">{formatFiat(total, currency)}</Text>
          </View>
          <Button
            small
            label={t('exportBatch', { currency })}
            needsConnection
            busy={exporting.isPending}
            onPress={() => exporting.mutate({ body: { currency } }, { onSuccess: open })}
          />
        </Card>
      ))}
    </>
  );
  return (
    <QueueScreen
      title={t('batches')}
      header={header}
      from={{ ...batches, refetch: () => Promise.all([batches.refetch(), ready.refetch()]) }}
      empty={t('batchesEmpty')}
      row={(batch) => ({
        title: batch.reference,
        subtitle: dates.brief(batch.createdAt),
        value: formatFiat(batch.total, batch.currency),
        note: batch.open > 0 ? t('open', { open: batch.open }) : t('settled'),
        noteTone: batch.open > 0 ? 'warn' : 'up',
        onPress: () => open(batch),
      })}
    />
  );
}
