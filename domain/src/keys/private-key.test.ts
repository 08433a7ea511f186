import { bytesToHex } from '@noble/hashes/utils.js';
import { expect, test } from 'vitest';
import { orRefusal } from '../errors';
import { parsePrivateKey } from './private-key';

const KEY = '46'.repeat(32);
const ONE = '1'.padStart(64, '0');
const WIF_OF_ONE = 'KwDiBf89QgGbjEhKnhXJuH7LrciVrZi3qYjgd9M7rFU73sVHnoWn';

test.each([
  [KEY, KEY],
  [`0x${KEY}`, KEY],
  [` "0X${'AB'.repeat(16)}\n${'AB'.repeat(16)}"\n`, 'ab'.repeat(32)],
  [WIF_OF_ONE, ONE],
  [`p2wpkh-p2sh:${WIF_OF_ONE}`, ONE],
])('reads %j', (text, key) => {
  expect(bytesToHex(parsePrivateKey(text).bytes)).toBe(key);
});

test.each([
  ['', 'key_empty'],
  [KEY.slice(1), 'key_length'],
  ['0'.repeat(64), 'key_invalid'],
  ['f'.repeat(64), 'key_invalid'],
  [WIF_OF_ONE.replace('Wn', 'Wm'), 'key_invalid'],
])('refuses %j', (text, code) => {
  expect(orRefusal(() => parsePrivateKey(text))).toMatchObject({ code });
});
