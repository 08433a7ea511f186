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
import { CoinLogo } from '@/components/CoinLogo';
import { QueueScreen } from '@/components/console/QueueScreen';
import { Badge, ErrorNotice } from '@/components/Notice';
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
        leading: <CoinLogo asset={batch.currency} symbol={batch.currency} />,
        title: formatFiat(batch.total, batch.currency),
        subtitle: `${dates.brief(batch.createdAt)} · ${batch.reference}`,
        trailing:
          batch.open > 0 ? (
            <Badge tone="warn" label={t('open', { open: batch.open })} />
          ) : (
            <Badge tone="up" label={t('settled')} />
          ),
        onPress: () => open(batch),
      })}
    />
  );
}
