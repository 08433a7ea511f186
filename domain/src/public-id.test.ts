import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupPublicId, parsePublicId, withCheckDigit } from './public-id';

const ids = fc.integer({ min: 1e8, max: 1e9 - 1 }).map((body) => withCheckDigit(String(body)));

test('reads an ID as the app shows it', () => {
  fc.assert(
    fc.property(ids, (id) => {
      expect(parsePublicId(` ID ${groupPublicId(id)} `)).toBe(id);
    }),
    { seed: 1 },
  );
});

test('catches any one wrong digit and any swap of neighbours', () => {
  fc.assert(
    fc.property(ids, fc.nat(8), fc.nat(9), (id, at, digit) => {
      const wrong = id.slice(0, at) + digit + id.slice(at + 1);
      const swapped = id.slice(0, at) + id[at + 1] + id[at] + id.slice(at + 2);
      for (const typed of [wrong, swapped].filter((other) => other !== id)) {
        expect(() => parsePublicId(typed)).toThrow('wrong digit');
      }
    }),
    { seed: 2, numRuns: 1000 },
  );
});
