import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chainByKey } from '../chains/chains';
import { orRefusal } from '../errors';
import { parsePaymentRequest, requestedAmount } from './payment-request';
import { writePaymentRequest } from './write-payment-request';

const A = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const USDT = '0xdAC17F958D2ee523a2206206994597C13D831ec7';
const BITCOIN = 'bc1qhkfq3zahaqkkzx5mjnamwjsfpq2jk7z00ppggv';
const LITECOIN = 'MDi3vRrYUT3bgTpsGGewGMQ41mJgdGfHpA';
const TRON = 'TUEZSdKsoDHQMeZwihtdoBiN46zxhGWYdH';
const TRON_USDT = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';

const read = (text, selected = 'ethereum') =>
  orRefusal(() => parsePaymentRequest(text, chainByKey(selected)));

test.each([
  [
    `ethereum:pay-${USDT}@1/transfer?address=${A}&uint256=5e7&value=9e18`,
    'ethereum',
    A,
    USDT,
    50_000_000n,
  ],
  [`ethereum:${A}@8453?value=1e16`, 'base', A, null, 10_000_000_000_000_000n],
  [`ethereum:${A}@0x2105`, 'base', A, undefined, undefined],
  [`BITCOIN:${BITCOIN.toUpperCase()}?amount=0.001`, 'bitcoin', BITCOIN, null, 100_000n],
  [` litecoin://${LITECOIN}/?AMOUNT=.5&lightning=x\n`, 'litecoin', LITECOIN, null, 50_000_000n],
  [`tron:${TRON}?amount=1.5`, 'tron', TRON, null, 1_500_000n],
  [`tron:${TRON}?token=${TRON_USDT}&amount=2`, 'tron', TRON, TRON_USDT, 2_000_000n],
  [A.toLowerCase(), 'ethereum', A, undefined, undefined],
  [TRON, 'tron', TRON, undefined, undefined],
  [LITECOIN, 'litecoin', LITECOIN, undefined, undefined],
])('reads %s', (text, ...expected) => {
  const request = read(text);
  expect([request.chain.key, request.to, request.contract, requestedAmount(request, 6)]).toEqual(
    expected,
  );
});

test('a request that names no chain stays on the selected one', () => {
  expect(read(`ethereum:${A}`, 'base').chain.key).toBe('base');
  expect(read(A, 'base').chain.key).toBe('base');
  expect(read(A, 'bitcoin').chain.key).toBe('ethereum');
});

test.each([
  [`ethereum:${USDT}/approve?address=${A}&uint256=1`, 'payment_request_unsupported'],
  [`ethereum:${USDT}?address=${A}&uint256=1`, 'payment_request_unsupported'],
  [`ethereum:${USDT}/transfer?uint256=1`, 'payment_request_invalid'],
  [`ethereum:${USDT}/transfer?address=${A}&address=${USDT}`, 'payment_request_invalid'],
  [`ethereum:${A}@987654321`, 'chain_unknown'],
  [`ethereum:${A}?value=0.5`, 'payment_request_amount'],
  [`ethereum:${A}?value=-1`, 'payment_request_amount'],
  [`ethereum:${A}?value=1e999999999`, 'payment_request_amount'],
  [`bitcoin:${BITCOIN}?amount=1.5X8`, 'payment_request_amount'],
  [`bitcoin:${BITCOIN}?amount=1,5`, 'payment_request_amount'],
  [`bitcoin:${BITCOIN}?amount=0.000000001`, 'payment_request_amount'],
  [`bitcoin:${BITCOIN}?label=%E4`, 'payment_request_invalid'],
  [`bitcoin:${LITECOIN}`, 'address_other_chain'],
  ['https://shop.test/pay', 'address_unrecognised'],
  ['0x12', 'address_invalid'],
])('refuses %s', (text, code) => {
  expect(read(text)).toMatchObject({ code });
});

test('an address starting with 3 does not switch a Litecoin send to Bitcoin', () => {
  expect(read('37VucYSaXLCAsxYyAPfbSi9eh4iEcbShgf', 'litecoin').code).toBe('address_ambiguous');
});

test('what is written reads back the same', () => {
  const payees = fc.constantFrom(
    ['base', A, null],
    ['ethereum', A, USDT],
    ['bitcoin', BITCOIN, null],
    ['litecoin', LITECOIN, null],
    ['tron', TRON, null],
    ['tron', TRON, TRON_USDT],
  );
  const labels = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(payees, fc.bigInt(1n, 10n ** 30n), labels, ([key, to, contract], amount, label) => {
      const chain = chainByKey(key);
      const token = contract ? { contract, decimals: 6 } : undefined;
      const request = read(writePaymentRequest({ chain, to, token, amount, label }));
      expect(request).toMatchObject({ chain, to, contract });
      expect(requestedAmount(request, 6)).toBe(amount);
      if (chain.family !== 'evm') expect(request.label ?? '').toBe(label);
    }),
    { seed: 1 },
  );
});
