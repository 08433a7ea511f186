import { z } from 'zod';

/** An amount in a request, read with `parseAmount`. */
export const amountText = z.string().max(120);
/** An amount in a reply, written with `toDecimal`. */
export const decimalText = z.string().regex(/^-?\d+(\.\d+)?$/);

/** Rates and prices are whole numbers of 10^-18. */
export const RATE_DECIMALS = 18;

export type Rounding = 'down' | 'up';

const powersOfTen: bigint[] = [];

export function pow10(exponent: number): bigint {
  powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`);
  return powersOfTen[exponent];
}

export function toDecimal(units: bigint, decimals: number): string {
  if (units < 0n) return `-${toDecimal(-units, decimals)}`;
  const digits = units.toString().padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const fraction = digits.slice(point).replace(/0+$/, '');
  return fraction ? `${digits.slice(0, point)}.${fraction}` : digits.slice(0, point);
}

/** For amounts that are not negative. */
export const divide = (dividend: bigint, divisor: bigint, rounding: Rounding): bigint =>
  (rounding === 'up' ? dividend + divisor - 1n : dividend) / divisor;

export const rescale = (units: bigint, from: number, to: number, rounding: Rounding): bigint =>
  divide(units * pow10(to), pow10(from), rounding);

/** Keeps the scale and drops what lies beyond `places`. */
export function roundToPlaces(units: bigint, decimals: number, places: number, rounding: Rounding) {
  const step = pow10(Math.max(0, decimals - places));
  return divide(units, step, rounding) * step;
}

/** What `units` are worth at `rate`, in an asset with `to` decimals. */
export const atRate = (units: bigint, from: number, rate: bigint, to: number, rounding: Rounding) =>
  rescale(units * rate, from + RATE_DECIMALS, to, rounding);

export const sum = (amounts: bigint[]) => amounts.reduce((total, amount) => total + amount, 0n);
export const least = (a: bigint, b: bigint) => (a < b ? a : b);
export const greatest = (a: bigint, b: bigint) => (a > b ? a : b);
