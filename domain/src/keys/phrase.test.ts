import { entropyToMnemonic } from '@scure/bip39';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as chinese } from '@scure/bip39/wordlists/simplified-chinese.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orRefusal } from '../errors';
import { parsePhrase } from './phrase';

const words = [...Array(11).fill('abandon'), 'about'];
const M = words.join(' ');
const LEGAL = 'legal winner thank year wave sausage worth useful legal winner thank yellow';

test.each([
  ['a word a line', `${words.join('\r\n')}\r\n\r\n`],
  ['capitals', `A${M.slice(1, -5)}ABOUT`],
  ['unusual spaces', `\ufeff ${words.join('\u00a0\u3000\t\u200b')} `],
  ['commas', words.join(',')],
  ['Chinese commas', words.join('，')],
  ['numbering', words.map((word, at) => `${at + 1}. ${word}`).join('\n')],
  ['numbering with no spaces', words.map((word, at) => `${at + 1}${word}`).join('')],
  ['a JSON array', JSON.stringify(words)],
  ['a label', `Recovery phrase:\n${M}`],
  ['a title line', `My wallet backup (2026)\r\n\r\n${M}`],
  ['a label on each word', words.map((word, at) => `Word ${at + 1}: ${word}`).join('\n')],
  ['Chinese labels', words.map((word, at) => `第 ${at + 1} 个词：${word}`).join('\n')],
  ['wide letters', M.replace('about', 'ａｂｏｕｔ')],
  ['four letters of each word', words.map((word) => word.slice(0, 4)).join(' ')],
])('reads a phrase kept with %s', (_, text) => {
  expect(parsePhrase(text)).toBe(M);
});

test('follows the numbers of a card copied across its two columns', () => {
  const numbered = LEGAL.split(' ').map((word, at) => `${at + 1}) ${word}`);
  const rows = numbered.slice(0, 6).map((left, row) => `${left}\t${numbered[row + 6]}`);
  expect(parsePhrase(rows.join('\n'))).toBe(LEGAL);
});

test('reads a Chinese phrase written without spaces', () => {
  expect(parsePhrase('助记词：的的的的的的的的的的的在')).toBe(
    '的 的 的 的 的 的 的 的 的 的 的 在',
  );
});

test.each([
  ['', 'phrase_empty', {}],
  ['abandon '.repeat(12), 'phrase_checksum', {}],
  ['abandon '.repeat(11), 'phrase_length', { count: 11 }],
  [LEGAL.replace('sausage', 'sosage'), 'phrase_word_misspelt', { position: 6 }],
  [LEGAL.replace('useful', 'usefull'), 'phrase_word_misspelt', { suggestion: 'useful' }],
  [M.replace('about', 'abuot'), 'phrase_word_misspelt', { position: 12, suggestion: 'about' }],
  [`${'的'.repeat(11)}龘`, 'phrase_word_unknown', { position: 12 }],
  ['a'.repeat(1_000_000), 'phrase_too_long', {}],
])('refusal %# names its cause', (text, code, details) => {
  expect(orRefusal(() => parsePhrase(text))).toMatchObject({ code, details });
});

test('any phrase survives any separator and case', () => {
  const entropy = fc
    .constantFrom(16, 32)
    .chain((length) => fc.uint8Array({ minLength: length, maxLength: length }));
  const separator = fc.constantFrom('  ', '\n', ', ', ';', ' - ', '、');
  fc.assert(
    fc.property(entropy, fc.constantFrom(english, chinese), separator, (bytes, list, between) => {
      const phrase = entropyToMnemonic(bytes, list);
      expect(parsePhrase(phrase.toUpperCase().replaceAll(' ', between))).toBe(phrase);
    }),
    { seed: 39 },
  );
});
