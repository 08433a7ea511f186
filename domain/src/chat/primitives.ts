import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const NONCE_BYTES = 12;

interface Sealing {
  key: Uint8Array;
  nonce: Uint8Array;
  data: Uint8Array;
  associatedData?: Uint8Array;
}

/** Enough to open and verify. */
export interface ReadingCrypto {
  aesGcm: { decrypt(input: Sealing): Uint8Array | null };
  ed25519: { verify(signature: Uint8Array, message: Uint8Array, publicKey: Uint8Array): boolean };
}

/** The primitives are handed in, because a phone needs its native ones. */
export type ChatCrypto = ReadingCrypto & {
  randomBytes(length: number): Uint8Array;
  aesGcm: { encrypt(input: Sealing): Uint8Array };
  x25519: { sharedSecret(privateKey: Uint8Array, theirPublicKey: Uint8Array): Uint8Array };
  ed25519: { sign(message: Uint8Array, privateKey: Uint8Array): Uint8Array };
};

/** Names what a key or signature is for. No field can hold a colon, so no two labels collide. */
export const label = (purpose: string, ...fields: (string | number)[]) =>
  `chat/1/${purpose}:${fields.join(':')}`;

/** AES-256-GCM under a fresh nonce, which leads the result. */
export function encryptBytes(crypto: ChatCrypto, key: Uint8Array, data: Uint8Array, name: string) {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const associatedData = utf8ToBytes(name);
  return concatBytes(nonce, crypto.aesGcm.encrypt({ key, nonce, data, associatedData }));
}

export const decryptBytes = (
  crypto: ReadingCrypto,
  key: Uint8Array,
  box: Uint8Array,
  name: string,
) =>
  orNull(() =>
    crypto.aesGcm.decrypt({
      key,
      nonce: box.subarray(0, NONCE_BYTES),
      data: box.subarray(NONCE_BYTES),
      associatedData: utf8ToBytes(name),
    }),
  );

/** What others sent may be malformed in any way, and is then simply unreadable. */
export function orNull<Value>(read: () => Value | null): Value | null {
  try {
    return read();
  } catch {
    return null;
  }
}
