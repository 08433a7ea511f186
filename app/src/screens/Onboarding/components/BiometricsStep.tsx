import { Button } from '@/components/Button';
import { IconDisc } from '@/components/Icon';
import { ErrorNotice } from '@/components/Notice';
import { biometricIcons } from '@/components/pin/use-biometric-icon';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { useTask } from '@/core/use-task';
import type { OpenVault } from '@/core/vault/open-vault';
import type { BiometricKind } from '@/device/secrets';
import { onboardingWords } from '@/locales/onboarding';
import { pinWords } from '@/locales/pin';
import { useWords } from '@/locales/use-words';

interface BiometricsStepProps extends StepProps {
  kind: BiometricKind;
  open: OpenVault;
  onDone(): void;
}

export function BiometricsStep({ kind, open, onDone, progress }: BiometricsStepProps) {
  const t = useWords(onboardingWords);
  const title = useWords(pinWords)('turnOnBiometrics');
  const enabling = useTask();
  const enable = () =>
    enabling.run(
      async () => (await open.enableBiometrics({ title, cancel: t('cancel') })) && onDone(),
    );
  const footer = (
    <>
      <ErrorNotice error={enabling.error} />
      <Button label={title} busy={enabling.busy} onPress={enable} />
      <Button label={t('notNow')} kind="secondary" onPress={onDone} />
    </>
  );
  return (
    <StepScreen
      progress={progress}
      picture={<IconDisc of={biometricIcons[kind]} size={120} />}
      title={t('biometricsTitle')}
      lead={t(`${kind}Lead`)}
      footer={footer}
    />
  );
}
