import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { IconButton } from '../Button';
import { SecretField } from './SecretField';

export function PassphraseField({
  value,
  onChange,
}: {
  value: string;
  onChange(value: string): void;
}) {
  const t = useWords(secretWords);
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      tone="muted"
      label={t(shown ? 'hide' : 'show')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <SecretField
      autoFocus
      label={t('passphrase')}
      hint={t('passphraseHint')}
      value={value}
      onChangeText={onChange}
      secureTextEntry={!shown}
      trailing={toggle}
    />
  );
}
