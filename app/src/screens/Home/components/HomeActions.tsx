import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Send from 'lucide-react-native/icons/send';
import { ActionTiles } from '@/components/wallet/ActionTiles';
import { useServices } from '@/core/services-context';
import { useLanguage, useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';

export function HomeActions() {
  const t = useWords(walletWords);
  const language = useLanguage();
  const added = useServices().features.flatMap(({ homeAction }) => homeAction ?? []);
  return (
    <ActionTiles
      tiles={[
        { label: t('send'), icon: Send, opens: ['Send'] },
        { label: t('receive'), icon: ArrowDownToLine, opens: ['Receive'] },
        ...added.map(({ title, ...tile }) => ({ label: title[language], ...tile })),
      ]}
    />
  );
}
