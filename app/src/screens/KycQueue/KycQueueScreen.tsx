import { listKycQueue } from '@sycee/domain/api/kyc';
import { Avatar } from '@/components/Avatar';
import { QueueScreen } from '@/components/console/QueueScreen';
import { Badge } from '@/components/Notice';
import { usePages } from '@/core/api/hooks';
import { countryName } from '@/core/kyc/countries';
import { kycWords } from '@/locales/kyc';
import { useDates, useLanguage, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { kycLooks } from '../Kyc/status-looks';
import { CaseSheet } from './components/CaseSheet';

export function KycQueueScreen({ params }: ScreenProps<'KycQueue'>) {
  const t = useWords(kycWords);
  const dates = useDates();
  const language = useLanguage();
  return (
    <QueueScreen
      title={t('queue')}
      from={usePages(listKycQueue, { query: { userId: params?.userId } })}
      empty={t(params ? 'noSubmissions' : 'queueEmpty')}
      row={({ legalName, country, submittedAt, hits, status }) => ({
        leading: <Avatar name={legalName} />,
        title: legalName,
        subtitle: `${dates.brief(submittedAt)} · ${countryName(country, language)}`,
        trailing: params ? (
          <Badge tone={kycLooks[status].tone} label={t(status)} />
        ) : (
          hits.length > 0 && <Badge tone="down" label={t('listMatch')} />
        ),
      })}
      sheet={({ id }, close) => <CaseSheet id={id} onClose={close} />}
    />
  );
}
