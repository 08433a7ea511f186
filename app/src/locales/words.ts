import type { Language } from '@sycee/domain/errors';

export interface WordBook<Key extends string = string>
  extends Record<Language, Record<Key, string>> {
  namespace: string;
}

/**
 * One feature's words, each as `[English, Chinese]`, so neither language can lack a key.
 * `{{name}}` is filled in; `key_one` and `key_other` are chosen by `count`.
 */
export function defineWords<Key extends string>(
  namespace: string,
  pairs: Record<Key, [en: string, zh: string]>,
): WordBook<Key> {
  const entries = Object.entries<[string, string]>(pairs);
  const inLanguage = (index: 0 | 1) =>
    Object.fromEntries(entries.map(([key, pair]) => [key, pair[index]])) as Record<Key, string>;
  return { namespace, en: inLanguage(0), zh: inLanguage(1) };
}
