import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { StepScreen } from '@/components/StepScreen';
import { useTask } from '@/core/use-task';
import { useVault } from '@/core/vault/vault';
import { onboardingWords } from '@/locales/onboarding';
import { useWords } from '@/locales/use-words';

export function ReadyScreen() {
  const t = useWords(onboardingWords);
  const vault = useVault();
  const leaving = useTask();
  const enter = () => leaving.run(() => vault.setPreferences({ welcomed: true }));
  return (
    <StepScreen
      picture={<IconDisc of={Check} size={120} />}
      title={t('readyTitle')}
      lead={t('readyLead')}
      footer={<Button label={t('openWallet')} onPress={enter} />}
    >
      <Section>
        <ListRow icon={KeyRound} title={t('selfCustody')} subtitle={t('selfCustodyLead')} />
        <ListRow icon={Landmark} title={t('custodial')} subtitle={t('custodialLead')} />
      </Section>
      <ErrorNotice error={leaving.error} />
    </StepScreen>
  );
}
