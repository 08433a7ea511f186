import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Siren from 'lucide-react-native/icons/siren';
import Vault from 'lucide-react-native/icons/vault';
import { QueueRow } from '@/components/console/QueueRow';
import { custodyWords } from '@/locales/custody-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const ROWS = [
  { queue: 'withdrawals', icon: ArrowUpFromLine, title: 'reviews', opens: 'WithdrawalReviews' },
  { queue: 'incidents', icon: Siren, title: 'incidents', opens: 'Incidents' },
  { queue: 'stalled', icon: Vault, title: 'assets', opens: 'ConsoleAssets' },
] as const;

export function CustodyConsoleRows() {
  const t = useWords(custodyWords);
  const { go } = useNavigator();
  return ROWS.map(({ title, opens, ...row }) => (
    <QueueRow key={opens} {...row} title={t(title)} onPress={() => go(opens)} />
  ));
}
