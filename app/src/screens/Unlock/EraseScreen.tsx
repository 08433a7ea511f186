import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { SwitchRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { StepScreen } from '@/components/StepScreen';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { unlockWords } from '@/locales/unlock';
import { useWords } from '@/locales/use-words';

export function EraseScreen({ onBack }: { onBack(): void }) {
  const t = useWords(unlockWords);
  const auth = authOf(useServices());
  const erasing = useTask();
  const [understood, setUnderstood] = useState(false);
  const footer = (
    <Button
      kind="danger"
      label={t('erase')}
      disabled={!understood}
      busy={erasing.busy}
      onPress={() => erasing.run(auth.erase)}
    />
  );
  return (
    <StepScreen onBack={onBack} title={t('eraseTitle')} lead={t('eraseLead')} footer={footer}>
      <Notice tone="warn" icon={KeyRound}>
        {t('eraseSelf')}
      </Notice>
      <Notice icon={Landmark}>{t('eraseCustodial')}</Notice>
      <Section>
        <SwitchRow
          title={t('understood')}
          subtitle={t('understoodRisk')}
          on={understood}
          onChange={setUnderstood}
        />
      </Section>
      <ErrorNotice error={erasing.error} />
    </StepScreen>
  );
}
