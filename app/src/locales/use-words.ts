import { SyceeError } from '@sycee/domain/errors';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dateFormats } from '@/core/format/dates';
import { useServices, useSettings } from '@/core/services-context';
import { commonWords } from './common';
import type { WordBook } from './words';

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type Translate<Key extends string> = (
  key: Singular<Key | keyof typeof commonWords.en>,
  values?: Record<string, string | number>,
) => string;

/** Translates a feature's words, and the common ones. */
export function useWords<Key extends string = never>(book?: WordBook<Key>): Translate<Key> {
  const { i18n } = useServices();
  const books: WordBook[] = book ? [book, commonWords] : [commonWords];
  for (const { namespace, en, zh } of books) {
    if (!i18n.hasResourceBundle('en', namespace)) {
      i18n.addResourceBundle('en', namespace, en).addResourceBundle('zh', namespace, zh);
    }
  }
  return useTranslation(
    books.map(({ namespace }) => namespace),
    { i18n, nsMode: 'fallback', useSuspense: false },
  ).t;
}

export const useLanguage = () => useSettings(({ language }) => language);

export function useDates() {
  const language = useLanguage();
  return useMemo(() => dateFormats(language), [language]);
}

/** The reason of any error in the user's language; nothing for no error. */
export function useErrorText() {
  const language = useLanguage();
  return (error: unknown): string | undefined => {
    if (!error) return undefined;
    if (typeof error === 'string') return error;
    return error instanceof SyceeError
      ? error.messageIn(language)
      : commonWords[language].wentWrong;
  };
}
