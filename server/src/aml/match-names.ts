import { distance } from 'fastest-levenshtein';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const MAX_JOINED_WORDS = 5;

const wordsOf = (name: string): string[] =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʻʼ`]/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The name with no spaces, starting at each word: "Xiao Ming Wang" is also "Wang Xiaoming". */
const joinedForms = (words: string[]) =>
  words.length > MAX_JOINED_WORDS
    ? []
    : words.map((_, start) => [...words.slice(start), ...words.slice(0, start)].join(''));

function isSameWord(a: string, b: string): boolean {
  const letters = Math.max(a.length, b.length);
  const slips = letters >= 8 ? 2 : letters >= 5 ? 1 : 0;
  return distance(a, b) <= slips;
}

function isWithin(shorter: string[], longer: string[]): boolean {
  const unused = [...longer];
  // Exact words are paired first, so that a near spelling cannot take another word's partner.
  const take = (index: number) => index >= 0 && unused.splice(index, 1).length > 0;
  return shorter
    .filter((word) => !take(unused.indexOf(word)))
    .every((word) => take(unused.findIndex((other) => isSameWord(word, other))));
}

export function nameKeys(name: string): string[] {
  const words = wordsOf(name);
  // Spellings of one name differ mostly in their vowels and doubled letters.
  const outlines = words.map((word) =>
    word.length < 4 ? word : word.replace(/(?<!^)[aeiouy]/g, '').replace(/(.)\1+/g, '$1'),
  );
  return [...new Set([...outlines, ...joinedForms(words)])];
}

/** Whatever the order, case, accents and spacing, with a middle name left out or a letter off. */
export function namesMatch(first: string, second: string): boolean {
  const [a, b] = [wordsOf(first), wordsOf(second)];
  const joined = joinedForms(a);
  if (joinedForms(b).some((form) => joined.includes(form))) return true;
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  return shorter.length >= 2 && isWithin(shorter, longer);
}
