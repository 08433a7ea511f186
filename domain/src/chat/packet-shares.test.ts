import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money/units';
import { checkPacketTotal, nextShare, parseShareCount } from './packet-shares';

const scale = { symbol: 'USDT', decimals: 8, precision: 6 };

function deal(total, count, split, randomBelow) {
  const shares = [];
  for (let sharesLeft = count; sharesLeft > 0; sharesLeft -= 1) {
    shares.push(
      nextShare({ remaining: total - sum(shares), sharesLeft, split }, scale, randomBelow),
    );
  }
  return shares;
}

test('shares sum exactly and none is empty, whatever is drawn', () => {
  const draws = [() => 0n, (bound) => bound - 1n, (bound) => bound / 3n];
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 100 }),
      fc.oneof(fc.bigInt(0n, 500n), fc.bigInt(0n, 10n ** 30n)),
      fc.constantFrom('equal', 'random'),
      fc.constantFrom(...draws),
      (count, extra, split, draw) => {
        const total = BigInt(count) * 100n + extra;
        const shares = deal(total, count, split, draw);
        expect(sum(shares)).toBe(total);
        expect(shares.filter((share) => share < 100n)).toEqual([]);
      },
    ),
    { seed: 11, numRuns: 500 },
  );
});

test('equal shares differ by at most one step', () => {
  expect(deal(1100n, 3, 'equal')).toEqual([300n, 400n, 400n]);
});

test('a total too small for its shares names the least that would do', () => {
  expect(() => checkPacketTotal(scale, 499n, 5)).toThrow('5 shares need at least 0.000005 USDT.');
});

test('a count is read as people type it', () => {
  expect([' 5 ', '１００', '08'].map(parseShareCount)).toEqual([5, 100, 8]);
  for (const text of ['', '0', '101', '2.5', '-1', '1e1']) {
    expect(() => parseShareCount(text)).toThrow('Choose from 1 to 100 shares.');
  }
});
