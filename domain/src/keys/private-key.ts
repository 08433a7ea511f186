import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createBase58check } from '@scure/base';
import { utxoChains } from '../chains/utxo-chains';
import { defineErrors } from '../errors';
import { toHalfWidth } from '../text';

export const keyError = defineErrors({
  key_empty: { en: 'Enter your private key.', zh: '请输入私钥。' },
  key_length: {
    en: 'A private key has 64 hex digits. This one has {{count}}.',
    zh: '私钥应为 64 位十六进制字符，当前为 {{count}} 位。',
  },
  key_invalid: {
    en: 'This is not a private key. Enter 64 hex digits, or a Bitcoin or Litecoin key (WIF).',
    zh: '这不是有效的私钥。请输入 64 位十六进制字符，或比特币、莱特币私钥（WIF）。',
  },
  key_other_network: {
    en: 'This key is for a test network or a coin that Sycee does not hold.',
    zh: '该私钥属于测试网或元宝不支持的币种。',
  },
  key_uncompressed: {
    en: 'Sycee cannot spend from this old, uncompressed key. Send its coins from the wallet that made it.',
    zh: '元宝无法使用这种旧式非压缩私钥，请从原钱包转出其中的币。',
  },
});

const KEY_BYTES = 32;
const WIF = /^[1-9A-HJ-NP-Za-km-z]{51,52}$/;

function decodeBase58(text: string): Uint8Array {
  try {
    return createBase58check(sha256).decode(text);
  } catch {
    throw keyError('key_invalid');
  }
}

function fromWif(text: string): Uint8Array {
  const bytes = decodeBase58(text);
  if (!utxoChains.some(({ network }) => network.wif === bytes[0])) {
    throw keyError('key_other_network');
  }
  if (bytes.length === 1 + KEY_BYTES) throw keyError('key_uncompressed');
  if (bytes.length !== 2 + KEY_BYTES || bytes[1 + KEY_BYTES] !== 1) throw keyError('key_invalid');
  return bytes.slice(1, -1);
}

function fromHex(text: string): Uint8Array {
  const digits = text.replace(/^0x/i, '');
  if (!/^[0-9a-f]+$/i.test(digits)) throw keyError('key_invalid');
  if (digits.length !== 2 * KEY_BYTES) throw keyError('key_length', { count: digits.length });
  return hexToBytes(digits);
}

/** Reads a key in hex or WIF (also as Electrum exports it), into 64 lower-case hex digits. */
export function parsePrivateKey(text: string): string {
  const tidy = toHalfWidth(text)
    .replace(/[\s\u200b"'“”]/g, '')
    .replace(/^p2(pkh|wpkh|wpkh-p2sh):/, '');
  if (tidy === '') throw keyError('key_empty');
  const key = WIF.test(tidy) ? fromWif(tidy) : fromHex(tidy);
  if (!secp256k1.utils.isValidSecretKey(key)) throw keyError('key_invalid');
  return bytesToHex(key);
}
