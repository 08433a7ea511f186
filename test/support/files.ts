import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { tap } from './actions';

/** Taps a button that opens a picker, and picks the file. */
export async function pickFile(
  page: Page,
  opener: string | RegExp,
  name: string,
  content: Buffer | string,
) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, opener);
  await (await choosing).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

/** Taps a button that shares a file, and reads the file. */
export async function sharedText(page: Page, opener: string | RegExp): Promise<string> {
  const saving = page.waitForEvent('download');
  await tap(page, opener);
  return readFile(await (await saving).path(), 'utf8');
}
