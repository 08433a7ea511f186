import { getWaitingCounts } from '@sycee/domain/api/operator';
import { SECOND } from '@sycee/domain/time';
import Inbox from 'lucide-react-native/icons/inbox';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserSearch from 'lucide-react-native/icons/user-search';
import { Section } from '@/components/Card';
import { QueueRows } from '@/components/console/QueueRow';
import { FeatureSlot } from '@/components/FeatureSlot';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { useApi, useMe } from '@/core/api/hooks';
import { consoleWords } from '@/locales/console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const RECOUNT_MS = 15 * SECOND;

function Workload() {
  const t = useWords(consoleWords);
  const { data, error } = useApi(getWaitingCounts, undefined, { refetchInterval: RECOUNT_MS });
  if (error) return <ErrorNotice error={error} />;
  if (!data) return <Notice icon={Inbox}>{t('loading')}</Notice>;
  const count = Object.values(data).reduce((total, each) => total + each, 0);
  return <Notice icon={Inbox}>{count > 0 ? t('waiting', { count }) : t('allClear')}</Notice>;
}

export function ConsoleScreen() {
  const t = useWords(consoleWords);
  const { go } = useNavigator();
  const isOperator = useMe()?.role === 'operator';
  return (
    <Screen title={t('console')}>
      {isOperator ? (
        <>
          <Workload />
          <Section title={t('queues')}>
            <QueueRows />
          </Section>
          <Section title={t('settings')}>
            <FeatureSlot name="ConsoleRows" />
          </Section>
          <Section title={t('oversight')}>
            <ListRow
              icon={UserSearch}
              title={t('accounts')}
              onPress={() => go('ConsoleAccounts')}
            />
            <ListRow icon={ScrollText} title={t('auditLog')} onPress={() => go('AuditLog')} />
          </Section>
        </>
      ) : (
        <EmptyState icon={ShieldOff} text={t('operatorsOnly')} />
      )}
    </Screen>
  );
}
