import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

// What a phone has and this older, bare VM lacks. Nothing here needs its random bytes to be secret.
Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  crypto: { getRandomValues: (bytes) => bytes.fill(7) },
});

for (const prototype of [Array.prototype, String.prototype, Uint8Array.prototype]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
