import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { ListRow } from '@/components/ListRow';
import { useMe } from '@/core/api/hooks';
import { consoleWords } from '@/locales/console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function ConsoleProfileRow() {
  const t = useWords(consoleWords);
  const { go } = useNavigator();
  if (useMe()?.role !== 'operator') return null;
  return <ListRow icon={LayoutDashboard} title={t('console')} onPress={() => go('Console')} />;
}
