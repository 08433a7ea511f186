import { hasCode } from '@sycee/domain/errors';
import { SECOND } from '@sycee/domain/time';
import { useState } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/fields';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { Text } from '@/components/Text';
import { useSay } from '@/components/Toasts';
import { useServerNow } from '@/core/api/hooks';
import { formatCountdown } from '@/core/format/dates';
import { useTask } from '@/core/use-task';
import { signInWords } from '@/locales/sign-in';
import { useWords } from '@/locales/use-words';

const CODE_LENGTH = 6;
const RESEND_AFTER_MS = 30 * SECOND;
const cells = { gap: 8 };

interface CodeStepProps extends StepProps {
  email: string;
  onCode(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
}

export function CodeStep({ email, onCode, onResend, ...step }: CodeStepProps) {
  const t = useWords(signInWords);
  const say = useSay();
  const task = useTask();
  const now = useServerNow();
  const [sentAt, setSentAt] = useState(now);
  const [code, setCode] = useState('');
  const waitMs = sentAt + RESEND_AFTER_MS - now;

  const submit = (digits: string) =>
    task.run(() =>
      onCode(digits).catch((error) => {
        if (hasCode(error, 'code_wrong')) setCode('');
        throw error;
      }),
    );

  function type(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    task.clearError();
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submit(digits);
  }

  const resend = () =>
    task.run(async () => {
      await onResend();
      setSentAt(now);
      setCode('');
      say(t('resent'));
    });

  const footer = (
    <Button
      label={t('continue')}
      needsConnection
      disabled={code.length < CODE_LENGTH}
      busy={task.busy}
      onPress={() => submit(code)}
    />
  );
  return (
    <StepScreen {...step} title={t('codeTitle')} lead={t('codeLead', { email })} footer={footer}>
      <FieldFrame label={t('code')} error={task.error}>
        <CodeField
          aria-label={t('code')}
          value={code}
          onChangeText={type}
          cellCount={CODE_LENGTH}
          // A pasted code may come with spaces or the words around it.
          maxLength={200}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          rootStyle={cells}
          renderCell={({ index, symbol, isFocused }) => (
            <View
              key={index}
              aria-hidden
              className={`h-14 flex-1 items-center justify-center rounded-xl border bg-well ${isFocused ? 'border-accent' : 'border-well'}`}
            >
              <Text size="heading">{symbol}</Text>
            </View>
          )}
        />
      </FieldFrame>
      {waitMs > 0 ? (
        <Text tone="muted" center tabular className="py-2.5">
          {t('resendIn', { time: formatCountdown(waitMs) })}
        </Text>
      ) : (
        <Button small kind="plain" label={t('resend')} onPress={resend} />
      )}
    </StepScreen>
  );
}
