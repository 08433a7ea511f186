import { expect, test } from 'vitest';
import { chooseRowLayout } from './row-layout';

/** What a token row leaves for text on a screen 320 wide. */
const NARROW_WIDTH = 194;

test('ordinary amounts stay side by side', () => {
  const texts = { title: 'BTC', subtitle: '0.0921 · Bitcoin', value: '$5,914.02', note: '+2.41%' };
  expect(chooseRowLayout(texts, NARROW_WIDTH)).toBe('regular');
});

test('a value that nearly fits is set smaller', () => {
  expect(chooseRowLayout({ title: 'Received', value: '+1,250.75 USDC' }, 180)).toBe('compact');
});

test('the value moves down before an amount in the subtitle is truncated', () => {
  const texts = { title: 'USDT', subtitle: '123,456,789.12 · Ethereum', value: '$123,456,789.12' };
  expect(chooseRowLayout(texts, NARROW_WIDTH)).toBe('stacked');
});

test('a long name does not move the value', () => {
  const texts = { title: 'The Honourable Society of Tea Merchants', value: '21 USDT' };
  expect(chooseRowLayout(texts, NARROW_WIDTH)).toBe('regular');
});
