import { expect, test } from 'vitest';
import { parseAmount } from '../money/parse-amount';
import { toDecimal } from '../money/units';
import { calculateMaxAmount, type EstimateInput, estimateOrder } from './estimate';
import { parsePairRules } from './pair';
import { exchangePolicySchema } from './policy';

const parseUnits = (text: string) => parseAmount(text, 18);

const marketBuy: EstimateInput = {
  pair: parsePairRules({
    base: { id: 'eth', symbol: 'ETH', decimals: 18 },
    quote: { id: 'usdt', symbol: 'USDT', decimals: 18 },
    tickSize: '0.01',
    lotSize: '0.0001',
    minTotal: '1',
  }),
  policy: exchangePolicySchema.parse({}),
  side: 'buy',
  kind: 'market',
  limitPrice: parseUnits('3090'),
  levels: ['3000', '3050', '3100'].map((price) => ({
    price: parseUnits(price),
    amount: parseUnits('1'),
  })),
};

test('a market buy costs each level’s price plus the taker fee', () => {
  expect(estimateOrder(marketBuy, parseUnits('1.5')).netTotal).toBe(parseUnits('4534.05'));
});

test('a market order is priced only up to its guard price', () => {
  expect(estimateOrder(marketBuy, parseUnits('3')).pricedAmount).toBe(parseUnits('2'));
});

test('a limit order’s remainder costs the limit price plus the maker fee', () => {
  const estimate = estimateOrder({ ...marketBuy, kind: 'limit' }, parseUnits('3'));
  expect(estimate.netTotal).toBe(parseUnits('9155.19'));
});

test.each([
  ['buy', 'market', '4534.05', '1.5'],
  ['buy', 'market', '4534.04', '1.4999'],
  ['buy', 'market', '99999', '2'],
  ['buy', 'limit', '9155.19', '3'],
  ['sell', 'market', '1.23456', '1.2345'],
] as const)(
  'the largest %s %s order for a balance of %s is %s',
  (side, kind, balance, expected) => {
    const amount = calculateMaxAmount({ ...marketBuy, side, kind }, parseUnits(balance));
    expect(toDecimal(amount, 18)).toBe(expected);
  },
);
