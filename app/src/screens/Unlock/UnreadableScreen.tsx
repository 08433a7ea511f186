import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { StepScreen } from '@/components/StepScreen';
import { useVault } from '@/core/vault/vault';
import { unlockWords } from '@/locales/unlock';
import { useWords } from '@/locales/use-words';
import { EraseScreen } from './EraseScreen';

export function UnreadableScreen() {
  const t = useWords(unlockWords);
  const vault = useVault();
  const [erasing, setErasing] = useState(false);
  if (erasing) return <EraseScreen onBack={() => setErasing(false)} />;
  const footer = (
    <>
      <Button label={t('retry')} onPress={vault.load} />
      <Button small kind="plain" label={t('startOver')} onPress={() => setErasing(true)} />
    </>
  );
  return (
    <StepScreen
      picture={<IconDisc of={ShieldAlert} tone="warn" size={120} />}
      title={t('unreadableTitle')}
      lead={t('unreadableLead')}
      footer={footer}
    />
  );
}
