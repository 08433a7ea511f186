import { coinAddressAt } from '@sycee/domain/addresses/coin-key';
import { litecoin } from '@sycee/domain/chains/utxo-chains';
import { keyTree } from '@sycee/domain/keys/derive';
import { expect, test } from 'vitest';
import { deriveAddresses } from './derive-addresses';

test.each([
  { kind: 'phrase', change: false, from: 0, count: 4 },
  { kind: 'phrase', change: true, from: 254, count: 4 },
  { kind: 'key', change: false, from: 0, count: 1 },
  { kind: 'key', change: true, from: 0, count: 0 },
] as const)(
  'the server watches what the app derives: %o',
  async ({ kind, change, from, count }) => {
    const { coins } = keyTree({ kind, bytes: new Uint8Array(32).fill(7) }).accountKeys();
    for (const key of coins.filter(({ chain }) => chain === litecoin.key)) {
      const derived = await deriveAddresses(litecoin, key, { change, from, to: from + 4 });
      expect(derived).toHaveLength(count);
      for (const place of derived) expect(place.address).toBe(coinAddressAt(litecoin, key, place));
    }
  },
);
