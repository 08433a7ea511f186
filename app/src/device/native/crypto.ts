import { concatBytes } from '@noble/hashes/utils.js';
import {
  argon2,
  Buffer,
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  Ed,
  pbkdf2,
  randomBytes,
} from 'react-native-quick-crypto';
import type { DeviceCrypto } from '../crypto';

/** RFC 9106's memory and passes for small machines. Every stored vault depends on these values. */
const pinCost = { memory: 64 * 1024, passes: 3, parallelism: 1, tagLength: 32 };
const tagLength = 16;

type Done = (error: Error | null, key?: Uint8Array) => void;

function derive(start: (done: Done) => void) {
  return new Promise<Uint8Array>((resolve, reject) =>
    start((error, key) => (error || !key ? reject(error) : resolve(new Uint8Array(key)))),
  );
}

function publicKeyOf(asymmetricKeyType: 'x25519' | 'ed25519', key: Uint8Array) {
  const privateKey = createPrivateKey({ key, format: 'raw-private', asymmetricKeyType });
  return new Uint8Array(createPublicKey(privateKey).export({ format: 'raw-public' }));
}

export const nativeCrypto: DeviceCrypto = {
  randomBytes: (length) => new Uint8Array(randomBytes(length)),
  pbkdf2Sha512: (password, salt, rounds, length) =>
    derive((done) => pbkdf2(password, salt, rounds, length, 'sha512', done)),
  hashPin: (pin, salt) =>
    derive((done) => argon2('argon2id', { message: pin, nonce: salt, ...pinCost }, done)),

  aesGcm: {
    encrypt({ key, nonce, data, associatedData }) {
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      if (associatedData?.length) cipher.setAAD(Buffer.from(associatedData));
      return concatBytes(cipher.update(data), cipher.final(), cipher.getAuthTag());
    },
    decrypt({ key, nonce, data, associatedData }) {
      // OpenSSL would accept a shortened tag, which is easier to forge.
      if (data.length < tagLength) return null;
      try {
        const decipher = createDecipheriv('aes-256-gcm', key, nonce);
        if (associatedData?.length) decipher.setAAD(Buffer.from(associatedData));
        decipher.setAuthTag(Buffer.from(data.subarray(-tagLength)));
        return concatBytes(decipher.update(data.subarray(0, -tagLength)), decipher.final());
      } catch {
        return null;
      }
    },
  },

  x25519: {
    publicKey: (privateKey) => publicKeyOf('x25519', privateKey),
    sharedSecret: (privateKey, theirPublicKey) =>
      new Uint8Array(new Ed('x25519', {}).getSharedSecret(privateKey, theirPublicKey)),
  },

  ed25519: {
    publicKey: (privateKey) => publicKeyOf('ed25519', privateKey),
    sign: (message, privateKey) =>
      new Uint8Array(new Ed('ed25519', {}).signSync(message, privateKey)),
    verify: (signature, message, publicKey) =>
      new Ed('ed25519', {}).verifySync(signature, message, publicKey),
  },
};
