import { entropyToMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as simplified } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as traditional } from '@scure/bip39/wordlists/traditional-chinese.js';
import { closest } from 'fastest-levenshtein';
import { defineErrors } from '../errors';

const phraseError = defineErrors({
  phrase_empty: { en: 'Enter your recovery phrase.', zh: '请输入助记词。' },
  phrase_too_long: {
    en: 'This is too long to be a recovery phrase.',
    zh: '内容过长，不是助记词。',
  },
  phrase_length: {
    en: 'A recovery phrase has 12 or 24 words. This one has {{count}}.',
    zh: '助记词应为 12 或 24 个词，当前为 {{count}} 个。',
  },
  phrase_word_misspelt: {
    en: 'Word {{position}} is not a recovery word. Did you mean “{{suggestion}}”?',
    zh: '第 {{position}} 个词不在词表中，是不是“{{suggestion}}”？',
  },
  phrase_word_unknown: {
    en: 'Word {{position}} is not a recovery word.',
    zh: '第 {{position}} 个词不在词表中。',
  },
  phrase_checksum: {
    en: 'These words fail the phrase’s checksum. Check each word and their order.',
    zh: '助记词校验未通过，请核对每个词及其顺序。',
  },
});

const MAX_LENGTH = 4000;
const WORD_COUNTS = [12, 15, 18, 21, 24];
const WORD_LISTS = [english, simplified, traditional];
/** No two English words share their first four letters, so metal backups keep only those. */
const STEM = 4;
const INVISIBLE = /\u00ad|\u200c|\u200d|\u2060/g;
const LEADING_LABEL = /^[^\d:]{1,40}:/;
// None of these is a recovery word, so a line of the phrase is never taken for a title.
const TITLE_LINE = /^\s*.{0,30}(?:recovery|mnemonic|wallet|backup|words|助记词).{0,20}[\r\n]/;
const WORD_LABEL = /(?:word|第) ?#?(\d+)(?: ?个词?)?/g;
// A number, one Chinese character, or a run of other letters.
const TOKEN = /\d+|[\u4e00-\u9fff]|(?:(?![\u4e00-\u9fff])[\p{L}\p{M}])+/gu;

/** A card with two columns is copied as 1, 7, 2, 8…, so complete numbering decides the order. */
function inNumberedOrder(words: string[], numbers: number[]): string[] {
  const ordered = words.flatMap((_, at) => words[numbers.indexOf(at + 1)] ?? []);
  return numbers.length === words.length && ordered.length === words.length ? ordered : words;
}

/** "Word 1: …" twelve times would otherwise read as 24 words, since "word" is itself in the list. */
function withoutLabels(text: string): string {
  const labelled = (text.match(WORD_LABEL)?.length ?? 0) >= 12;
  const numbered = labelled ? text.replace(WORD_LABEL, ' $1 ') : text;
  return numbered.replace(LEADING_LABEL, '').replace(TITLE_LINE, '');
}

/** The words of a phrase as people keep it, without labels, numbering or punctuation. */
export function splitPhrase(text: string): string[] {
  const tidy = text.slice(0, MAX_LENGTH).normalize('NFKD').toLowerCase().replace(INVISIBLE, '');
  const tokens = withoutLabels(tidy).match(TOKEN) ?? [];
  const isNumber = (token: string) => /^\d/.test(token);
  return inNumberedOrder(
    tokens.filter((token) => !isNumber(token)),
    tokens.filter(isNumber).map(Number),
  );
}

const isPhraseWord = (word: string) => WORD_LISTS.some((list) => list.includes(word));

export const wordsStartingWith = (prefix: string) =>
  english.filter((word) => word.startsWith(prefix));

const byStem = (word: string) =>
  word.length >= STEM ? wordsStartingWith(word.slice(0, STEM))[0] : undefined;

function unknownWord(word: string, position: number) {
  if (!/[a-z]/.test(word)) return phraseError('phrase_word_unknown', { position });
  const suggestion = byStem(word) ?? closest(word, english);
  return phraseError('phrase_word_misspelt', { position, suggestion });
}

/** The canonical BIP-39 phrase, English or Chinese. Every other spelling derives another wallet. */
export function parsePhrase(text: string): string {
  if (text.length > MAX_LENGTH) throw phraseError('phrase_too_long');
  const typed = splitPhrase(text);
  if (typed.length === 0) throw phraseError('phrase_empty');
  const stemsOnly = typed.every((word) => word.length <= STEM);
  const words = stemsOnly ? typed.map((word) => byStem(word) ?? word) : typed;

  for (const [at, word] of words.entries()) {
    if (!isPhraseWord(word)) throw unknownWord(word, at + 1);
  }
  if (!WORD_COUNTS.includes(words.length)) {
    throw phraseError('phrase_length', { count: words.length });
  }
  const phrase = words.join(' ');
  if (!WORD_LISTS.some((list) => validateMnemonic(phrase, list))) {
    throw phraseError('phrase_checksum');
  }
  return phrase;
}

/** Twelve English words, which every other wallet can import. */
export const newPhrase = (randomBytes: (length: number) => Uint8Array) =>
  entropyToMnemonic(randomBytes(16), english);
