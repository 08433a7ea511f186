import Store from 'lucide-react-native/icons/store';
import { ListRow } from '@/components/ListRow';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function MerchantProfileRow() {
  const t = useWords(merchantWords);
  const { go } = useNavigator();
  return <ListRow icon={Store} title={t('merchant')} onPress={() => go('Merchant')} />;
}
