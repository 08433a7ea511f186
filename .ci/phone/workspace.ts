import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const root = path.join(import.meta.dirname, '../..');
export const inApp = (...parts: string[]) => path.resolve(root, 'app', ...parts);
export const readText = (file: string) => readFileSync(inApp(file), 'utf8');

export function reactNative(args: string[], env: Record<string, string> = {}): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: inApp(),
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function expectNone(fault: string, found: string[]): void {
  if (found.length > 0) throw new Error(`${fault}:\n  ${found.join('\n  ')}`);
}

/** The first group of each match. Finding none means that the check has gone blind. */
export function captures(text: string, pattern: RegExp): string[] {
  const found = [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
  if (found.length === 0) throw new Error(`Nothing matches ${pattern}`);
  return found;
}
