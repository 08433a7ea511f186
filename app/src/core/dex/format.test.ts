import { expect, test } from 'vitest';
import { computeUnitPrice } from './format';

test.each([
  ['3000', '1', '3000'],
  ['1', '3', '0.333333'],
  ['12', '1000000000', '0.000000012'],
  ['1', '10000000000000', '0.0000000000001'],
  ['1', '0', '0'],
])('%s for %s is a unit price of %s', (quoteAmount, baseAmount, expected) => {
  expect(computeUnitPrice(quoteAmount, baseAmount)).toBe(expected);
});
