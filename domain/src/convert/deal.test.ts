import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount } from '../money/parse-amount';
import { pow10 } from '../money/units';
import { cashValue, priceDeal } from './deal';
import { crossRate, invertRate, quotedRate, RATE_ONE } from './rates';

const usdt = { decimals: 6, precision: 6 };
const rateOf = (text: string) => parseAmount(text, 18);
const euros = { asset: usdt, currency: { decimals: 2 }, rate: rateOf('0.92'), feeBasisPoints: 50n };

test.each([
  ['sell', 'asset', 500_000000n, { asset: 500_000000n, fiat: 457_70n, fee: 2_30n }],
  ['sell', 'fiat', 457_70n, { asset: 500_000000n, fiat: 457_70n, fee: 2_30n }],
  ['buy', 'asset', 500_000000n, { asset: 500_000000n, fiat: 462_30n, fee: 2_30n }],
  ['buy', 'fiat', 100_00n, { asset: 108_152173n, fiat: 100_00n, fee: 50n }],
] as const)('%s with the %s given', (side, given, amount, deal) => {
  expect(priceDeal({ ...euros, side }, given, amount)).toEqual(deal);
});

test('a rate given as yen for a dollar comes back exactly, whichever way it is rounded', () => {
  const rate = crossRate(RATE_ONE, invertRate(rateOf('151.237')));
  expect([quotedRate(rate, 'down'), quotedRate(rate, 'up')]).toEqual([rate, rateOf('151.237')]);
});

const market = fc.record({
  asset: fc.constantFrom(usdt, { decimals: 8, precision: 8 }, { decimals: 18, precision: 8 }),
  currency: fc.record({ decimals: fc.constantFrom(0, 2, 3) }),
  rate: fc
    .tuple(fc.bigInt(1n, 99_999_999n), fc.integer({ min: 2, max: 20 }))
    .map(([digits, shift]) => digits * pow10(shift)),
  feeBasisPoints: fc.oneof(fc.constant(0n), fc.bigInt(1n, 1000n)),
});
const amount = fc.integer({ min: 1, max: 24 }).chain((digits) => fc.bigInt(1n, pow10(digits)));
const side = fc.constantFrom('sell' as const, 'buy' as const);
const leg = fc.constantFrom('asset' as const, 'fiat' as const);
const runs = { seed: 4217, numRuns: 3000 };

test('what was typed stays exact, and the user never gets more than the rate gives', () => {
  fc.assert(
    fc.property(market, side, leg, amount, (terms, side, given, amount) => {
      const deal = priceDeal({ ...terms, side }, given, amount);
      const value = cashValue(side, deal);
      expect(deal[given]).toBe(amount);
      expect(deal.fee * 10_000n).toBeGreaterThanOrEqual(value * terms.feeBasisPoints);
      expect((deal.fee - 2n) * 10_000n).toBeLessThan(value * terms.feeBasisPoints);

      // Both legs on one exact scale: the house keeps less than one step of the worked-out leg.
      const cashStep = pow10(terms.asset.decimals + 18);
      const assetUnit = terms.rate * pow10(terms.currency.decimals);
      const assetStep = assetUnit * pow10(terms.asset.decimals - terms.asset.precision);
      const kept = (deal.asset * assetUnit - value * cashStep) * (side === 'sell' ? 1n : -1n);
      expect(kept).toBeGreaterThanOrEqual(0n);
      expect(kept).toBeLessThan(given === 'asset' ? cashStep : assetStep);
    }),
    runs,
  );
});

test('no round trip gains, even with no fee', () => {
  fc.assert(
    fc.property(market, side, leg, leg, amount, (terms, side, first, second, amount) => {
      const out = priceDeal({ ...terms, side }, first, amount);
      const other = side === 'sell' ? 'buy' : 'sell';
      const back = priceDeal({ ...terms, side: other }, second, out[second]);
      const [sold, bought] = side === 'sell' ? [out, back] : [back, out];
      expect(bought.asset).toBeLessThanOrEqual(sold.asset);
      expect(sold.fiat).toBeLessThanOrEqual(bought.fiat);
    }),
    runs,
  );
});
