import BadgePercent from 'lucide-react-native/icons/badge-percent';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import { QueueRow } from '@/components/console/QueueRow';
import { ListRow } from '@/components/ListRow';
import { cashOutWords } from '@/locales/cashout';
import { cashOutConsoleWords } from '@/locales/cashout-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function CashOutProfileRows() {
  const t = useWords(cashOutWords);
  const { go } = useNavigator();
  return (
    <>
      <ListRow icon={Landmark} title={t('bankAccounts')} onPress={() => go('BankAccounts')} />
      <ListRow icon={FileText} title={t('statement')} onPress={() => go('Statement')} />
    </>
  );
}

export function CashOutConsoleRows() {
  const t = useWords(cashOutConsoleWords);
  const { go } = useNavigator();
  return (
    <>
      <ListRow icon={BadgePercent} title={t('terms')} onPress={() => go('CashOutTerms')} />
      <QueueRow
        queue="cashOuts"
        icon={HandCoins}
        title={t('queue')}
        onPress={() => go('CashOutQueue')}
      />
      <QueueRow
        queue="bankTransfers"
        icon={Landmark}
        title={t('batches')}
        onPress={() => go('Batches')}
      />
    </>
  );
}
