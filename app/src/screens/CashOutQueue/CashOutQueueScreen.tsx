import { cashOutError } from '@sycee/domain/api/cashout';
import {
  type CashOutCase,
  decideCashOut,
  listCashOutCases,
  listExportable,
} from '@sycee/domain/api/cashout-console';
import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Segmented } from '@/components/choices';
import { DecisionSheet } from '@/components/console/DecisionSheet';
import { QueueScreen } from '@/components/console/QueueScreen';
import { ErrorNotice } from '@/components/Notice';
import { usePages } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { cashOutConsoleWords } from '@/locales/cashout-console';
import { consoleWords } from '@/locales/console';
import { useDates, useWords } from '@/locales/use-words';
import { CaseFacts } from './components/CaseFacts';

const isBlocked = ({ user }: CashOutCase) => user.frozen || user.kycStatus !== 'approved';

export function CashOutQueueScreen() {
  const t = useWords(cashOutConsoleWords);
  const noteHint = useWords(consoleWords)('userReadsRejection');
  const dates = useDates();
  const { api } = useServices();
  const [status, setStatus] = useState<'requested' | 'approved'>('requested');
  const tabs = [
    { value: 'requested', label: t('toReview') },
    { value: 'approved', label: t('toExport') },
  ] as const;

  return (
    <QueueScreen
      title={t('queue')}
      header={<Segmented options={tabs} value={status} onChange={(tab) => setStatus(tab)} />}
      from={usePages(listCashOutCases, { query: { status } })}
      empty={t(`${status}Empty`)}
      row={(cashOut) => ({
        leading: <Avatar name={cashOut.holder} />,
        title: cashOut.holder,
        subtitle: cashOut.reference,
        value: formatFiat(cashOut.payout, cashOut.currency),
        note: isBlocked(cashOut) ? t('blocked') : dates.brief(cashOut.createdAt),
        noteTone: isBlocked(cashOut) ? 'down' : 'muted',
      })}
      sheet={(cashOut, close) => (
        <DecisionSheet
          title={t('case')}
          partyIds={[cashOut.user.id]}
          approve={cashOut.status === 'requested' && !isBlocked(cashOut) && {}}
          noteHint={noteHint}
          onDecide={(body) => api.call(decideCashOut, { params: { id: cashOut.id }, body })}
          refreshes={[listCashOutCases, listExportable]}
          onClose={close}
        >
          <ErrorNotice error={isBlocked(cashOut) && cashOutError('cashout_owner_blocked')} />
          <CaseFacts cashOut={cashOut} onLeave={close} />
        </DecisionSheet>
      )}
    />
  );
}
