import { hasCode, orRefusal } from '@sycee/domain/errors';
import { parsePhrase, splitPhrase, wordsStartingWith } from '@sycee/domain/keys/phrase';
import { parsePrivateKey } from '@sycee/domain/keys/private-key';
import { phraseSecret, type Secret } from '@sycee/domain/keys/secret';
import { useState } from 'react';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';

const MAX_SUGGESTIONS = 4;
const LAST_WORD = /[a-z]+$/i;

export type SecretForm = ReturnType<typeof useSecretForm>;

export function useSecretForm(onlyKind?: Secret['kind']) {
  const { clipboard } = useServices().device;
  const task = useTask();
  const [chosenKind, setKind] = useState<Secret['kind']>('phrase');
  const kind = onlyKind ?? chosenKind;
  const [text, setText] = useState('');
  const [passphrase, setPassphrase] = useState<string>();

  function type(next: string) {
    task.clearError();
    setText(next);
    if (!(orRefusal(() => parsePrivateKey(next)) instanceof Error)) setKind('key');
  }

  const wordCount = splitPhrase(text).length;
  const unfinished =
    kind === 'phrase' ? LAST_WORD.exec(text.slice(-20))?.[0].toLowerCase() : undefined;
  const completions = unfinished ? wordsStartingWith(unfinished) : [];

  /** A misspelt word is pointed out at once, unless it is still being typed. */
  function misspelling() {
    const parsed = orRefusal(() => parsePhrase(text));
    if (!hasCode(parsed, 'phrase_word_misspelt', 'phrase_word_unknown')) return undefined;
    return unfinished && parsed.details.position === wordCount ? undefined : parsed;
  }

  const read = (): Secret =>
    kind === 'key'
      ? { kind, key: parsePrivateKey(text).text }
      : phraseSecret(parsePhrase(text), passphrase);

  return {
    kind,
    text,
    passphrase,
    wordCount,
    busy: task.busy,
    error: task.error ?? (kind === 'phrase' ? misspelling() : undefined),
    suggestions: completions.join() === unfinished ? [] : completions.slice(0, MAX_SUGGESTIONS),
    type,
    setPassphrase,
    chooseKind(next: Secret['kind']) {
      task.clearError();
      setKind(next);
    },
    complete: (word: string) => type(text.replace(LAST_WORD, `${word} `)),
    paste: () =>
      task.run(async () => {
        type(await clipboard.read());
        await clipboard.write('');
      }),
    submit: (accept: (secret: Secret) => unknown) => task.run(() => accept(read())),
  };
}
