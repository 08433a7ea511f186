import { changeEmail, getMe, requestEmailChange } from '@sycee/domain/api/auth';
import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useSay } from '@/components/Toasts';
import { useAction, useMe } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { signInWords } from '@/locales/sign-in';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { CodeStep } from '../SignIn/components/CodeStep';
import { EmailStep } from '../SignIn/components/EmailStep';

export function ChangeEmailScreen() {
  const t = useWords(signInWords);
  const { api } = useServices();
  const me = useMe();
  const { back } = useNavigator();
  const { confirm } = usePinPrompt();
  const say = useSay();
  const changing = useAction(changeEmail, [getMe]);
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });

  async function send(to: string) {
    await api.call(requestEmailChange, { body: { email: to } });
    setStep({ email: to, sent: true });
  }

  async function verify(code: string) {
    await changing.mutateAsync({ body: { email, code } });
    say(t('emailChanged'));
    back();
  }

  return sent ? (
    <CodeStep
      email={email}
      onBack={() => setStep({ email, sent: false })}
      onCode={verify}
      onResend={() => send(email)}
    />
  ) : (
    <EmailStep
      email={email}
      title={t('changeEmailTitle')}
      lead={t('changeEmailLead', { email: me?.email ?? '' })}
      onBack={back}
      onSend={(to) => confirm(t('changeEmailSummary', { email: to }), () => send(to))}
    />
  );
}
