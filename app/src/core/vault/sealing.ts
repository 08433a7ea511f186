import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { DeviceCrypto } from '@/device/crypto';

const NONCE_BYTES = 12;

/** `label` is authenticated, so that one sealed value cannot be passed off as another. */
export function seal(crypto: DeviceCrypto, key: Uint8Array, label: string, data: Uint8Array) {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const sealed = crypto.aesGcm.encrypt({ key, nonce, data, associatedData: utf8ToBytes(label) });
  return base64.encode(concatBytes(nonce, sealed));
}

/** Null under any other key. */
export function unseal(crypto: DeviceCrypto, key: Uint8Array, label: string, sealed: string) {
  const bytes = base64.decode(sealed);
  return crypto.aesGcm.decrypt({
    key,
    nonce: bytes.slice(0, NONCE_BYTES),
    data: bytes.slice(NONCE_BYTES),
    associatedData: utf8ToBytes(label),
  });
}
