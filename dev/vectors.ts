import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Published test vectors are not kept here. Tests read them from this folder, or skip. */
const folder = process.env.VECTORS_DIR ?? '';

export const hasVectors = folder !== '';
export const loadVectors = (name: string): unknown =>
  JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8'));
