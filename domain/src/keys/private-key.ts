import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { createBase58check } from '@scure/base';
import { utxoChains } from '../chains/utxo-chains';
import { defineErrors } from '../errors';
import { toHalfWidth } from '../text';

const keyError = defineErrors({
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

function fromWif(text: string) {
  const bytes = decodeBase58(text);
  if (!utxoChains.some(({ network }) => network.wif === bytes[0])) {
    throw keyError('key_other_network');
  }
  const flag = bytesToHex(bytes.slice(1 + KEY_BYTES));
  if (flag !== '' && flag !== '01') throw keyError('key_invalid');
  return { bytes: bytes.slice(1, 1 + KEY_BYTES), uncompressed: flag === '', text };
}

function fromHex(text: string) {
  const digits = text.toLowerCase().replace(/^0x/, '');
  if (!/^[0-9a-f]+$/.test(digits)) throw keyError('key_invalid');
  if (digits.length !== 2 * KEY_BYTES) throw keyError('key_length', { count: digits.length });
  return { bytes: hexToBytes(digits), uncompressed: false, text: `0x${digits}` };
}

interface PrivateKey {
  bytes: Uint8Array;
  /** An old WIF key, whose coins are on the address of its long public key. */
  uncompressed: boolean;
  /** Tidied, but in the format that it came in. */
  text: string;
}

/** Reads a key in hex or WIF, also as Electrum exports it. */
export function parsePrivateKey(text: string): PrivateKey {
  const tidy = toHalfWidth(text)
    .replace(/[\s\u200b"'“”]/g, '')
    .replace(/^p2(pkh|wpkh|wpkh-p2sh):/, '');
  if (tidy === '') throw keyError('key_empty');
  const key = WIF.test(tidy) ? fromWif(tidy) : fromHex(tidy);
  if (!secp256k1.utils.isValidSecretKey(key.bytes)) throw keyError('key_invalid');
  return key;
}
