import { expect, test } from 'vitest';
import {
  formatAmount,
  formatChange,
  formatCompactFiat,
  formatExact,
  formatFiat,
  formatFiatChange,
  formatPrice,
} from './numbers';

test('a list amount is cut, never rounded up, and dust is not shown as zero', () => {
  expect(
    ['1.999999999999999999', '2400', '1234567.891', '0.0921', '0.000000001', '0'].map(formatAmount),
  ).toEqual(['1.999999', '2,400', '1,234,567.89', '0.0921', '<0.00000001', '0']);
  expect(formatExact('1234.999999999999999999')).toBe('1,234.999999999999999999');
});

test('cash has its own minor units and sign', () => {
  expect([
    formatFiat('457.7', 'EUR'),
    formatFiat('1512', 'JPY'),
    formatFiat('1.5', 'KWD'),
    formatFiat(-3.494, 'USD'),
    formatFiat(-0.001, 'CNY'),
  ]).toEqual(['€457.70', 'JP¥1,512', 'KWD\u00a01.500', '−$3.49', 'CN¥0.00']);
});

test('a valuation under the minor unit is not shown as zero', () => {
  expect(['USD', 'JPY', 'KWD'].map((currency) => formatFiat(3e-15, currency))).toEqual([
    '<$0.01',
    '<JP¥1',
    '<KWD\u00a00.001',
  ]);
});

test('a change under the minor unit is only a percentage', () => {
  expect(formatFiatChange(91.8, 0.76, 'USD')).toBe('+$91.80 (0.76%)');
  expect(formatFiatChange(0.0004, 0.76, 'USD')).toBe('+0.76%');
});

test('a price keeps its significant digits', () => {
  expect([0.00001234, 0.92, 1, 9.42, 64213].map((price) => formatPrice(price, 'USD'))).toEqual([
    '$0.00001234',
    '$0.9200',
    '$1.00',
    '$9.42',
    '$64,213.00',
  ]);
});

test('changes carry their sign, and large sums their language’s magnitude', () => {
  expect([2.414, -1.2, -0.001].map(formatChange)).toEqual(['+2.41%', '−1.20%', '0.00%']);
  expect(formatCompactFiat(1.2712e12, 'USD', 'en')).toBe('$1.27T');
  expect(formatCompactFiat(3.14e7, 'USD', 'zh')).toBe('$3140万');
});
