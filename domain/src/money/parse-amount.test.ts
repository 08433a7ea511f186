import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount } from './parse-amount';
import { toDecimal } from './units';

test.each([
  ['0,5', '0.5'],
  ['2,500.75', '2500.75'],
  ['2.500,75', '2500.75'],
  ['2\u202f500,75', '2500.75'],
  ['2’500.75', '2500.75'],
  ['1,234,567', '1234567'],
  ['1,00,000', '100000'],
  ['0,500', '0.5'],
  ['2.500', '2.5'],
  ['１２。５', '12.5'],
  ['１２．５', '12.5'],
  [' .5 ', '0.5'],
  ['7.', '7'],
])('reads %s as %s', (text, plain) => {
  expect(toDecimal(parseAmount(text, 6), 6)).toBe(plain);
});

test.each([
  ['2,500', 6, 'amount_ambiguous'],
  ['２，５００', 6, 'amount_ambiguous'],
  ['0.5', 0, 'amount_not_whole'],
  ['0.1234567', 6, 'amount_too_precise'],
  ['', 6, 'amount_empty'],
  ['.', 6, 'amount_invalid'],
  ['-1', 6, 'amount_invalid'],
  ['1e3', 6, 'amount_invalid'],
  ['10²', 6, 'amount_invalid'],
  ['1 5', 6, 'amount_invalid'],
  ['1.2.3', 6, 'amount_invalid'],
  ['1,234,5', 6, 'amount_invalid'],
  ['9'.repeat(78), 0, 'amount_too_large'],
])('refuses %s with %i decimals as %s', (text, decimals, code) => {
  expect(() => parseAmount(text, decimals)).toThrow(expect.objectContaining({ code }));
});

test('reads back every amount that it can write', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 2n ** 256n - 1n), fc.nat(36), (units, decimals) => {
      expect(parseAmount(toDecimal(units, decimals), decimals)).toBe(units);
    }),
    { seed: 1 },
  );
});

test('reads cents as each locale writes them', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'zh-CN');
  fc.assert(
    fc.property(fc.nat(), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseAmount(text, 2)).toBe(BigInt(cents));
    }),
    { seed: 2 },
  );
});
