import { createDecipheriv, createPublicKey, verify } from 'node:crypto';
import { orNull, type ReadingCrypto } from '@sycee/domain/chat/primitives';

const TAG_BYTES = 16;

/** For checking keys' signatures, and for messages that a member discloses. */
export const readingCrypto: ReadingCrypto = {
  aesGcm: {
    decrypt: ({ key, nonce, data, associatedData }) =>
      orNull(() => {
        const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
        decipher.setAuthTag(data.subarray(-TAG_BYTES));
        if (associatedData) decipher.setAAD(associatedData);
        return Buffer.concat([decipher.update(data.subarray(0, -TAG_BYTES)), decipher.final()]);
      }),
  },
  ed25519: {
    verify(signature, message, publicKey) {
      const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey).toString('base64url') };
      return verify(null, message, createPublicKey({ key, format: 'jwk' }), signature);
    },
  },
};
