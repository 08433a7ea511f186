import { listCashOuts } from '@sycee/domain/api/cashout';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { IconButton } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { usePages } from '@/core/api/hooks';
import { cashOutWords } from '@/locales/cashout';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { headlineAmount, statusTones } from './progress';

export function CashOutsScreen() {
  const t = useWords(cashOutWords);
  const dates = useDates();
  const { go, back } = useNavigator();
  return (
    <Screen
      title={t('history')}
      scroll={false}
      actions={
        <IconButton icon={FileText} label={t('statement')} onPress={() => go('Statement')} />
      }
    >
      <List
        from={usePages(listCashOuts, { query: {} })}
        keyOf={({ id }) => id}
        empty={{
          icon: Landmark,
          text: t('historyEmpty'),
          action: { label: t('cashOut'), onPress: back },
        }}
        row={(cashOut) => (
          <ListRow
            card
            leading={<IconDisc of={Landmark} />}
            title={cashOut.to}
            subtitle={dates.formatTimestamp(cashOut.createdAt)}
            value={headlineAmount(cashOut)}
            note={t(cashOut.status)}
            noteTone={statusTones[cashOut.status]}
            onPress={() => go('CashOutDetail', { id: cashOut.id })}
          />
        )}
      />
    </Screen>
  );
}
