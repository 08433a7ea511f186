import { currencyOf } from '@sycee/domain/money/currency';
import { expect, test } from 'vitest';
import { type Draft, estimateOf, flipped, requestOf, withShare } from './draft';

const ether = {
  id: 'eth',
  symbol: 'ETH',
  name: 'Ether',
  decimals: 18,
  precision: 8,
  paused: false,
};
const empty: Draft = {
  side: 'sell',
  asset: ether,
  fiat: currencyOf('EUR'),
  amountIn: 'asset',
  text: '',
};

test('Max stays exact through ten flips', () => {
  let draft = withShare(empty, '0.123456789', 100);
  for (let flips = 0; flips < 10; flips += 1) {
    draft = flipped(draft);
    expect(requestOf(draft)).toMatchObject({ amount: '0.123456789', amountIn: 'asset' });
  }
  expect(draft.side).toBe('sell');
});

test('a share is of the balance that pays, rounded down to what can be read', () => {
  expect(withShare(empty, '1.999999999999999999', 25).text).toBe('0.49999999');
  expect(withShare(flipped(empty), '10.01', 50)).toMatchObject({ amountIn: 'fiat', text: '5' });
});

test('asks for nothing while the amount is on its way, and names what cannot be read', () => {
  const read = (text: string) => requestOf({ ...empty, text });
  expect(['', '.', '0', '0.0'].map(read)).toEqual(Array(4).fill(undefined));
  expect(read('0,5')).toMatchObject({ amount: '0.5' });
  expect(read('2,500')).toMatchObject({ code: 'amount_ambiguous' });
});

test('the estimate takes the fee as the server will', () => {
  expect(estimateOf(empty, '2', 3000, '0.5')).toBe('5970');
});
