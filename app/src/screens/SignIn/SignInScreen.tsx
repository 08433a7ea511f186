import { displayNameSchema, requestSignInCode, verifySignInCode } from '@sycee/domain/api/auth';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { useBackup } from '@/components/secrets/use-backup';
import { UnderSheets } from '@/components/sheet/layers';
import { authOf } from '@/core/auth/auth';
import { useServices } from '@/core/services-context';
import { useVaultState } from '@/core/vault/vault';
import { secretWords } from '@/locales/secrets';
import { signInWords } from '@/locales/sign-in';
import { useLanguage, useWords } from '@/locales/use-words';
import { ONBOARDING_STEPS } from '../Onboarding/hooks/use-onboarding';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen() {
  const t = useWords(signInWords);
  const backupLabel = useWords(secretWords)('backup');
  const services = useServices();
  const language = useLanguage();
  const welcomed = useVaultState((state) => state.welcomed);
  const { startBackup, backupSheet } = useBackup();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  const progress = welcomed ? undefined : { step: ONBOARDING_STEPS, steps: ONBOARDING_STEPS };

  async function send(to: string) {
    await services.api.call(requestSignInCode, { body: { email: to, language } });
    setStep({ email: to, sent: true });
  }

  async function verify(code: string) {
    const deviceName = displayNameSchema.catch('Phone').parse(services.device.name);
    const { token } = await services.api.call(verifySignInCode, {
      body: { email, code, language, deviceName },
    });
    await authOf(services).signIn(token);
  }

  if (sent) {
    return (
      <CodeStep
        email={email}
        progress={progress}
        onBack={() => setStep({ email, sent: false })}
        onCode={verify}
        onResend={() => send(email)}
      />
    );
  }
  return (
    <UnderSheets>
      <EmailStep
        email={email}
        progress={progress}
        title={t('signInTitle')}
        lead={t('signInLead')}
        onSend={send}
      >
        <Button small kind="plain" label={backupLabel} onPress={startBackup} />
        {backupSheet}
      </EmailStep>
    </UnderSheets>
  );
}
