import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { QueueRow } from '@/components/console/QueueRow';
import { ListRow } from '@/components/ListRow';
import { useMe } from '@/core/api/hooks';
import { kycWords } from '@/locales/kyc';
import { screeningWords } from '@/locales/screening';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { kycLooks } from './status-looks';

export function KycProfileRow() {
  const t = useWords(kycWords);
  const { go } = useNavigator();
  const status = useMe()?.kycStatus;
  return (
    <ListRow
      icon={IdCard}
      title={t('title')}
      note={status && t(status)}
      noteTone={status && status !== 'none' ? kycLooks[status].tone : 'muted'}
      onPress={() => go('Kyc')}
    />
  );
}

export function KycConsoleRows() {
  const { go } = useNavigator();
  return (
    <>
      <QueueRow
        queue="kyc"
        icon={IdCard}
        title={useWords(kycWords)('queue')}
        onPress={() => go('KycQueue')}
      />
      <ListRow
        icon={ListChecks}
        title={useWords(screeningWords)('title')}
        onPress={() => go('Screening')}
      />
    </>
  );
}
