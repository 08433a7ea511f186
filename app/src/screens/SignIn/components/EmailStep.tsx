import { zodResolver } from '@hookform/resolvers/zod';
import { requestEmailChange } from '@sycee/domain/api/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { useTask } from '@/core/use-task';
import { signInWords } from '@/locales/sign-in';
import { useWords } from '@/locales/use-words';

interface EmailStepProps extends StepProps {
  title: string;
  lead: string;
  email: string;
  onSend(email: string): Promise<unknown>;
  /** Under the main button. */
  children?: ReactNode;
}

export function EmailStep({ email, onSend, children, ...step }: EmailStepProps) {
  const t = useWords(signInWords);
  const sending = useTask();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestEmailChange.body),
    defaultValues: { email },
  });
  const submit = handleSubmit((values) => sending.run(() => onSend(values.email)));
  const footer = (
    <>
      <Button label={t('sendCode')} needsConnection busy={sending.busy} onPress={submit} />
      {children}
    </>
  );
  return (
    <StepScreen {...step} footer={footer}>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        invalid={t('emailInvalid')}
        error={sending.error}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </StepScreen>
  );
}
