import KeyRound from 'lucide-react-native/icons/key-round';
import { merchantWords } from '@/locales/merchant';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { CopyCard } from '../CopyCard';
import { Notice } from '../Notice';
import { useScreenGuard } from '../secrets/use-screen-guard';
import { Sheet } from '../sheet/Sheet';
import { EmptyState } from '../states';

interface CredentialSheetProps {
  kind: 'apiKey' | 'signingSecret';
  value: string;
  onClose(): void;
}

/** Shows a credential that the server returns only once. */
export function CredentialSheet({ kind, value, onClose }: CredentialSheetProps) {
  const t = useWords(merchantWords);
  useScreenGuard();
  return (
    <Sheet
      title={t(kind)}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      <EmptyState icon={KeyRound} text={t(`${kind}Hint`)} />
      <CopyCard label={t(kind)} value={value} />
      <Notice tone="warn">{t('shownOnce')}</Notice>
    </Sheet>
  );
}
