import Languages from 'lucide-react-native/icons/languages';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { ErrorNotice } from '@/components/Notice';
import { StepScreen } from '@/components/StepScreen';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { onboardingWords } from '@/locales/onboarding';
import { useWords } from '@/locales/use-words';

export function StartStep({ onCreate, onImport }: { onCreate(): Promise<void>; onImport(): void }) {
  const t = useWords(onboardingWords);
  const { settings } = useServices();
  const creating = useTask();
  const switchLanguage = () =>
    settings.setState(({ language }) => ({ language: language === 'en' ? 'zh' : 'en' }));
  const footer = (
    <>
      <ErrorNotice error={creating.error} />
      <Button label={t('createWallet')} onPress={() => creating.run(onCreate)} />
      <Button label={t('importWallet')} kind="secondary" onPress={onImport} />
      <Tap
        onPress={switchLanguage}
        className="min-h-11 flex-row items-center justify-center gap-1.5"
      >
        <Icon of={Languages} tone="muted" size={16} />
        <Text size="label" tone="muted">
          {t('languages')}
        </Text>
      </Tap>
    </>
  );
  return (
    <StepScreen
      picture={<Logo size={120} />}
      title={t('appName')}
      lead={t('tagline')}
      footer={footer}
    />
  );
}
