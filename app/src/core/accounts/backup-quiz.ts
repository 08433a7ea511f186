import { splitPhrase } from '@sycee/domain/keys/phrase';
import type { Secret } from '@sycee/domain/keys/secret';

export const KEY_ENDING_LENGTH = 6;

/** Three different positions, counted from 1, among the twelve that every phrase has. */
export function quizPositions(): number[] {
  const positions = new Set<number>();
  while (positions.size < 3) positions.add(1 + Math.floor(Math.random() * 12));
  return [...positions].sort((a, b) => a - b);
}

export const isWordAt = (phrase: string, position: number, typed = '') =>
  splitPhrase(typed).join(' ') === phrase.split(' ')[position - 1];

export interface BackupAnswers {
  positions: number[];
  words: Record<number, string>;
  passphrase: string;
  keyEnding: string;
}

export function matchesBackup(secret: Secret, answers: BackupAnswers): boolean {
  if (secret.kind === 'key') {
    const ending = secret.key.slice(-KEY_ENDING_LENGTH);
    return ending.toLowerCase() === answers.keyEnding.trim().toLowerCase();
  }
  return (
    secret.passphrase.normalize('NFKD') === answers.passphrase.normalize('NFKD') &&
    answers.positions.every((at) => isWordAt(secret.phrase, at, answers.words[at]))
  );
}
