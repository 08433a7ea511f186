import { phraseSecret } from '@sycee/domain/keys/secret';
import { expect, test } from 'vitest';
import { matchesBackup } from './backup-quiz';

const M = `${'abandon '.repeat(11)}about`;
const answers = {
  positions: [2, 7, 12],
  words: { 2: 'abandon', 7: ' Abandon ', 12: 'about' },
  passphrase: '',
  keyEnding: '',
};

test('a quiz on a phrase with a repeated word can be passed', () => {
  expect(matchesBackup(phraseSecret(M), answers)).toBe(true);
});

test('a word from another position, or a missing passphrase, fails it', () => {
  expect(
    matchesBackup(phraseSecret(M), { ...answers, words: { ...answers.words, 12: 'abandon' } }),
  ).toBe(false);
  expect(matchesBackup(phraseSecret(M, 'TREZOR'), answers)).toBe(false);
});
