import { expect, test } from 'vitest';
import type { SwapRequest, SwapTermsView } from '../api/swaps';
import { verifySwapQuote } from './verify-quote';

const OWNER = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const OTHER = '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F';
const MISMATCH = expect.objectContaining({ code: 'swap_quote_mismatch' });

const request: SwapRequest = {
  from: 'usdt',
  to: 'usdc',
  amount: '100.50',
  onChain: {
    fromChain: 'ethereum',
    toChain: 'base',
    recipient: OWNER,
    refundAddress: OWNER,
    slippageBps: 50,
  },
};
const addresses = { deposit: OTHER, recipient: OWNER, refund: OWNER };
const quote: SwapTermsView = {
  from: { asset: 'usdt', symbol: 'USDT', chain: 'ethereum' },
  to: { asset: 'usdc', symbol: 'USDC', chain: 'base' },
  amountIn: '100.5',
  amountOut: '100',
  minimumOut: '99.5',
  rate: '1',
  fee: '0.5',
  feePercent: '0.5',
  networkFee: '0',
  addresses,
};

test('accepts a quote that answers the request', () => {
  expect(() => verifySwapQuote(request, quote)).not.toThrow();
});

test.each<[string, Partial<SwapTermsView>]>([
  ['input amount', { amountIn: '1005' }],
  ['input asset', { from: { ...quote.from, asset: 'eth' } }],
  ['input chain', { from: { ...quote.from, chain: 'tron' } }],
  ['output asset', { to: { ...quote.to, asset: 'dai' } }],
  ['output chain', { to: { ...quote.to, chain: 'ethereum' } }],
  ['recipient', { addresses: { ...addresses, recipient: OTHER } }],
  ['refund address', { addresses: { ...addresses, refund: OTHER } }],
  ['slippage', { minimumOut: '99.499999' }],
])('rejects a quote with another %s', (_, changes) => {
  expect(() => verifySwapQuote(request, { ...quote, ...changes })).toThrow(MISMATCH);
});

test('rejects an on-chain quote for a custodial request', () => {
  expect(() => verifySwapQuote({ ...request, onChain: undefined }, quote)).toThrow(MISMATCH);
});
