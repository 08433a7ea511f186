import Banknote from 'lucide-react-native/icons/banknote';
import Percent from 'lucide-react-native/icons/percent';
import { ListRow } from '@/components/ListRow';
import { convertConsoleWords } from '@/locales/convert-console';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function ConvertConsoleRows() {
  const t = useWords(convertConsoleWords);
  const { go } = useNavigator();
  return (
    <>
      <ListRow icon={Percent} title={t('policy')} onPress={() => go('ConsoleConvertPolicy')} />
      <ListRow icon={Banknote} title={t('cash')} onPress={() => go('ConsoleCash')} />
    </>
  );
}
