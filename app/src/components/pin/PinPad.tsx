import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { pinWords } from '@/locales/pin';
import { useErrorText, useWords } from '@/locales/use-words';
import { useColors } from '@/theme/ThemeProvider';
import { useScreenGuard } from '../secrets/use-screen-guard';
import { Text } from '../Text';
import { Keypad, type KeypadProps } from './Keypad';

const PIN_LENGTH = 6;

interface PinPadProps extends Pick<KeypadProps, 'disabled' | 'extraKey'> {
  title: string;
  hint?: string;
  error?: unknown;
  busy?: boolean;
  /** Takes the focus, for a hardware keyboard. Not inside a sheet that is still sliding in. */
  autoFocus?: boolean;
  onPin(pin: string): void;
}

/** Fills its parent, with the keys at the bottom. It forgets the digits once it hands them over. */
export function PinPad({
  title,
  hint,
  error,
  busy,
  disabled,
  extraKey,
  autoFocus,
  onPin,
}: PinPadProps) {
  const t = useWords(pinWords);
  const colors = useColors();
  const errorText = useErrorText()(error);
  const [digits, setDigits] = useState('');
  const blocked = busy || disabled;
  useScreenGuard();

  function type(text: string) {
    if (blocked) return;
    const typed = text.normalize('NFKC').replace(/\D/g, '');
    setDigits(typed.length < PIN_LENGTH ? typed : '');
    if (typed.length === PIN_LENGTH) onPin(typed);
  }

  return (
    <View className="grow">
      <View className="grow items-center justify-center gap-2">
        <Text role="heading" size="heading" center>
          {title}
        </Text>
        {hint ? (
          <Text tone="muted" center className="max-w-full">
            {hint}
          </Text>
        ) : null}
        <CodeField
          aria-label={t('pin')}
          value={digits}
          onChangeText={type}
          cellCount={PIN_LENGTH}
          autoFocus={autoFocus}
          autoComplete="off"
          secureTextEntry
          contextMenuHidden
          showSoftInputOnFocus={false}
          renderCell={({ index, symbol }) => (
            <View
              key={index}
              className={`mx-2 my-3.5 h-4 w-4 rounded-full ${symbol || busy ? 'bg-accent' : 'bg-line'}`}
            />
          )}
        />
        <View className="min-h-12">
          {busy ? <ActivityIndicator aria-label={t('loading')} color={colors.accent} /> : null}
          {errorText && !busy && digits === '' ? (
            <Text role={disabled ? 'timer' : 'alert'} size="label" tone="down" center tabular>
              {errorText}
            </Text>
          ) : null}
        </View>
      </View>
      <Keypad
        disabled={blocked}
        extraKey={extraKey}
        onDigit={(digit) => type(digits + digit)}
        onDelete={() => type(digits.slice(0, -1))}
      />
    </View>
  );
}
