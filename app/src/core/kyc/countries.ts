import type { Language } from '@sycee/domain/errors';
import en from 'i18n-iso-countries/langs/en.json';
import zh from 'i18n-iso-countries/langs/zh.json';

const names: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  zh: zh.countries,
};

const namesOf = (code: string, language: Language) => [names[language][code] ?? []].flat();

export const countryName = (code: string, language: Language) => namesOf(code, language)[0] ?? code;

/** Its other English names stand under each, so that a search for "UK" or "Germany" finds it. */
export function countryOptions(language: Language) {
  const collator = new Intl.Collator(language);
  return Object.keys(names.en)
    .map((id) => {
      const title = countryName(id, language);
      const others = namesOf(id, 'en').filter((name) => !title.includes(name));
      return { id, title, subtitle: others.join(' · ') };
    })
    .sort((a, b) => collator.compare(a.title, b.title));
}
