import {
  getBatch,
  getBatchFile,
  listBatches,
  listCashOutCases,
  settleCashOut,
} from '@sycee/domain/api/cashout-console';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { Button } from '@/components/Button';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { QueueScreen } from '@/components/console/QueueScreen';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useApi, usePages } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { cashOutWords } from '@/locales/cashout';
import { cashOutConsoleWords } from '@/locales/cashout-console';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { statusTones } from '../CashOut/progress';
import { CaseFacts } from './components/CaseFacts';

export function BatchScreen({ params: { id, reference } }: ScreenProps<'Batch'>) {
  const t = useWords(cashOutConsoleWords);
  const statusText = useWords(cashOutWords);
  const { api, device } = useServices();
  const isOpen = Boolean(useApi(getBatch, { params: { id } }).data?.open);
  const sharing = useMutation({
    async mutationFn() {
      const bytes = await api.call(getBatchFile, { params: { id } });
      await device.share.file({ name: `${reference}.csv`, type: 'text/csv', bytes });
    },
  });

  const footer = (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        icon={Download}
        label={t('download')}
        needsConnection
        busy={sharing.isPending}
        onPress={sharing.mutate}
      />
    </>
  );
  return (
    <QueueScreen
      title={reference}
      header={isOpen && <Notice>{t('batchLead')}</Notice>}
      footer={isOpen && footer}
      from={usePages(listCashOutCases, { query: { batchId: id } })}
      empty={t('batchesEmpty')}
      row={({ holder, status, ...cashOut }) => ({
        title: holder,
        subtitle: cashOut.reference,
        value: formatFiat(cashOut.payout, cashOut.currency),
        note: status === 'sent' ? t('atBank') : statusText(status),
        noteTone: statusTones[status],
      })}
      sheet={(cashOut, close) => (
        <DecisionSheet
          title={t('case')}
          partyIds={[cashOut.user.id]}
          approve={
            cashOut.status === 'sent' && { label: t('markPaid'), needsNote: t('referenceNeeded') }
          }
          reject={
            cashOut.status !== 'returned' && {
              label: t('markReturned'),
              pinSummary: t('refundSummary', {
                amount: formatFiat(cashOut.amount, cashOut.currency),
                name: cashOut.holder,
              }),
            }
          }
          noteLabel={t('settleNote')}
          noteHint={t('settleHint')}
          onDecide={({ decision, note }) =>
            api.call(settleCashOut, {
              params: { id: cashOut.id },
              body: { outcome: decision === 'approve' ? 'paid' : 'returned', note },
            })
          }
          refreshes={[listCashOutCases, listBatches, getBatch]}
          onClose={close}
        >
          <CaseFacts cashOut={cashOut} onLeave={close} />
        </DecisionSheet>
      )}
    />
  );
}
