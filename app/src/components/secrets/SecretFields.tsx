import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { Button } from '../Button';
import { Section } from '../Card';
import { Chip } from '../choices';
import { SwitchRow } from '../ListRow';
import { PassphraseField } from './PassphraseField';
import { SecretField } from './SecretField';
import type { SecretForm } from './use-secret-form';

export function SecretFields({ form }: { form: SecretForm }) {
  const t = useWords(secretWords);
  const input = useRef<TextInput>(null);
  const isPhrase = form.kind === 'phrase';
  const phraseHint = form.wordCount > 0 ? t('words', { count: form.wordCount }) : t('phraseHint');

  function complete(word: string) {
    form.complete(word);
    input.current?.focus();
  }

  return (
    <>
      <SecretField
        ref={input}
        label={t(form.kind)}
        hint={isPhrase ? phraseHint : t('keyHint')}
        error={form.error}
        value={form.text}
        onChangeText={form.type}
        multiline
        className={isPhrase ? 'h-36' : 'h-24'}
      />
      <View className="min-h-11 flex-row flex-wrap gap-x-2">
        {form.suggestions.map((word) => (
          <Chip key={word} label={word} onPress={() => complete(word)} />
        ))}
        {form.text === '' && (
          <Button
            small
            kind="secondary"
            icon={ClipboardPaste}
            label={t('paste')}
            onPress={form.paste}
          />
        )}
      </View>
      {isPhrase && (
        <Section>
          <SwitchRow
            title={t('hasPassphrase')}
            subtitle={t('hasPassphraseHint')}
            on={form.passphrase !== undefined}
            onChange={(on) => form.setPassphrase(on ? '' : undefined)}
          />
        </Section>
      )}
      {isPhrase && form.passphrase !== undefined && (
        <PassphraseField value={form.passphrase} onChange={form.setPassphrase} />
      )}
    </>
  );
}
