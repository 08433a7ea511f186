import { divide, pow10, RATE_DECIMALS, type Rounding } from '../money/units';

export const RATE_ONE = pow10(RATE_DECIMALS);

// Fewer digits than any stored price has, so 1 ÷ (1 ÷ 151.237) is 151.237 again.
const CROSS_DIGITS = 12;
const QUOTED_DIGITS = 8;

const stepBeyond = (rate: bigint, digits: number) =>
  pow10(Math.max(0, rate.toString().length - digits));

/** Turns "units for a dollar" into "dollars for a unit", and back. */
export const invertRate = (rate: bigint) => (RATE_ONE * RATE_ONE) / rate;

/** The price of one thing in another, from the dollar prices of both. */
export function crossRate(baseUsd: bigint, quoteUsd: bigint): bigint {
  const exact = (baseUsd * RATE_ONE) / quoteUsd;
  const step = stepBeyond(exact, CROSS_DIGITS);
  return ((exact + step / 2n) / step) * step;
}

/** Short enough to show in full, so the rate that a user sees is the one that is used. */
export function quotedRate(rate: bigint, rounding: Rounding): bigint {
  const step = stepBeyond(rate, QUOTED_DIGITS);
  return divide(rate, step, rounding) * step;
}

export const BASIS_POINTS = 10_000n;

export function isWithin(value: bigint, reference: bigint, basisPoints: bigint): boolean {
  const gap = value > reference ? value - reference : reference - value;
  return gap * BASIS_POINTS <= reference * basisPoints;
}

/** Of one value or more. */
export function median(values: bigint[]): bigint {
  const sorted = [...values].sort((a, b) => Number(a > b) - Number(a < b));
  const [below = 0n, above = 0n] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return (below + above) / 2n;
}
