import { expect, test } from 'vitest';
import { formatQuoteFigure } from './amounts';

test.each([
  ['0', '0 USDT'],
  ['0.000000004', '0.000000004 USDT'],
  ['0.000000012000', '0.000000012 USDT'],
  ['0.128412345678', '0.128412 USDT'],
  ['9.42', '9.42 USDT'],
  ['3120.5', '3,120.50 USDT'],
  ['999999999999.99', '999,999,999,999.99 USDT'],
  ['1000000000000000000000.25', '1,000,000,000,000,000,000,000.25 USDT'],
])('formatQuoteFigure formats %s as %s', (value, expected) => {
  expect(formatQuoteFigure(value, { id: 'usdt', symbol: 'USDT' })).toBe(expected);
});
