import fc from 'fast-check';
import { expect, test } from 'vitest';
import { crossRate, quotedRate, RATE_ONE } from '../convert/rates';
import { parseAmount } from '../money/parse-amount';
import { pow10 } from '../money/units';
import { getGrossOutput, priceSwap } from './price-swap';

const SEEDED_RUNS = { seed: 1050, numRuns: 2000 };

const scale = fc.constantFrom(
  { decimals: 6, precision: 6 },
  { decimals: 8, precision: 8 },
  { decimals: 18, precision: 6 },
  { decimals: 18, precision: 8 },
);
const anyMagnitude = (maxExponent: number) =>
  fc
    .tuple(fc.bigInt(1n, 99_999_999n), fc.integer({ min: 0, max: maxExponent }))
    .map(([digits, exponent]) => digits * pow10(exponent));
const anyAmount = anyMagnitude(18);
const anyPricing = fc.record({
  from: scale,
  to: scale,
  rate: anyMagnitude(18),
  feeBasisPoints: fc.integer({ min: 0, max: 1000 }),
  networkFee: fc.oneof(fc.constant(0n), anyMagnitude(8)),
});

test('1,000 USDT to BTC deducts the fee and the network fee from the output', () => {
  const pricing = {
    from: { decimals: 18, precision: 6 },
    to: { decimals: 8, precision: 8 },
    rate: parseAmount('0.00002', 18),
    feeBasisPoints: 50,
    networkFee: 700n,
  };
  expect(priceSwap(pricing, parseAmount('1000', 18))).toEqual({
    amountOut: 1_989_300n,
    fee: 10_000n,
    networkFee: 700n,
  });
});

test('the gross output is the exact value rounded down by less than one step', () => {
  fc.assert(
    fc.property(anyPricing, anyAmount, (pricing, amountIn) => {
      const { from, to, rate } = pricing;
      const denominator = pow10(from.decimals) * RATE_ONE;
      const grossOutput = getGrossOutput(priceSwap(pricing, amountIn));
      const remainder = amountIn * rate * pow10(to.decimals) - grossOutput * denominator;
      expect(remainder).toBeGreaterThanOrEqual(0n);
      expect(remainder).toBeLessThan(pow10(to.decimals - to.precision) * denominator);
    }),
    SEEDED_RUNS,
  );
});

test('the output has no more decimal places than its precision', () => {
  fc.assert(
    fc.property(anyPricing, anyAmount, (pricing, amountIn) => {
      const step = pow10(pricing.to.decimals - pricing.to.precision);
      expect(priceSwap(pricing, amountIn).amountOut % step).toBe(0n);
    }),
    SEEDED_RUNS,
  );
});

test('repricing at a lower rate stays within the reserved amounts', () => {
  fc.assert(
    fc.property(anyPricing, anyAmount, fc.bigInt(0n, 10_000n), (pricing, amountIn, share) => {
      const quoted = priceSwap(pricing, amountIn);
      const repriced = priceSwap({ ...pricing, rate: (pricing.rate * share) / 10_000n }, amountIn);
      expect(repriced.amountOut).toBeLessThanOrEqual(quoted.amountOut);
      expect(repriced.fee).toBeLessThanOrEqual(quoted.fee);
    }),
    SEEDED_RUNS,
  );
});

test('a round trip at the smallest fee never gains', () => {
  const anyPrice = anyMagnitude(10).map((usd) => usd * pow10(8));
  const anyAsset = fc.record({ scale, price: anyPrice });
  fc.assert(
    fc.property(anyAsset, anyAsset, anyAmount, (first, second, amountIn) => {
      function getOutput(from: typeof first, to: typeof first, amount: bigint) {
        const rate = quotedRate(crossRate(from.price, to.price), 'down');
        const pricing = { from: from.scale, to: to.scale, rate, feeBasisPoints: 1, networkFee: 0n };
        return priceSwap(pricing, amount).amountOut;
      }
      const returned = getOutput(second, first, getOutput(first, second, amountIn));
      expect(returned).toBeLessThan(amountIn);
    }),
    SEEDED_RUNS,
  );
});
