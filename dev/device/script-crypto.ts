import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { argon2id } from '@noble/hashes/argon2.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { DeviceCrypto } from '../../app/src/device/crypto';

/** Far below a phone's cost, so that tests can enter many PINs. */
const cheapPinCost = { m: 64, t: 1, p: 1, dkLen: 32 };

/** The phone's native algorithms, in JavaScript. */
export const scriptCrypto: DeviceCrypto = {
  randomBytes,
  pbkdf2Sha512: async (password, salt, rounds, length) =>
    pbkdf2(sha512, password, salt, { c: rounds, dkLen: length }),
  hashPin: async (pin, salt) => argon2id(pin, salt, cheapPinCost),
  aesGcm: {
    encrypt: ({ key, nonce, data, associatedData }) =>
      gcm(key, nonce, associatedData).encrypt(data),
    decrypt({ key, nonce, data, associatedData }) {
      try {
        return gcm(key, nonce, associatedData).decrypt(data);
      } catch {
        return null;
      }
    },
  },
  x25519: { publicKey: x25519.getPublicKey, sharedSecret: x25519.getSharedSecret },
  ed25519: { publicKey: ed25519.getPublicKey, sign: ed25519.sign, verify: ed25519.verify },
};
