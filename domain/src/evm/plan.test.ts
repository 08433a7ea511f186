import { getBytes, Transaction } from 'ethers';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { EvmChain } from '../chains/chain';
import { chainByKey } from '../chains/chains';
import { orRefusal, SyceeError } from '../errors';
import { parseAmount } from '../money/parse-amount';
import type { Token } from '../tokens/token';
import { coinToken, verifiedOn } from '../tokens/verified';
import { type EvmFacts, speeds } from './facts';
import { planEvmSend } from './plan';
import { planEvmReplacement } from './plan-replacement';
import { readSigned, signEvm } from './sign';

const base = chainByKey('base') as EvmChain;
const bsc = chainByKey('bsc') as EvmChain;
const from = '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F';
const to = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const keyAt = () => getBytes(`0x${'46'.repeat(32)}`);
const tokenOf = (asset: string) => verifiedOn(base).find((token) => token.asset === asset) as Token;
const tips = (tip: bigint) => ({ slow: `${tip / 2n}`, normal: `${tip}`, fast: `${tip * 2n}` });

const honest: EvmFacts = {
  family: 'evm',
  chainId: 8453,
  nonce: 4,
  balance: '1000000000000000',
  gas: '21000',
  baseFee: '400000',
  tips: tips(200_000n),
  l1Fee: '1000000000',
  token: null,
};
const sender = { chain: base, from, facts: honest, speed: 'normal' } as const;
const plan = (send: Partial<Parameters<typeof planEvmSend>[0]>, facts: Partial<EvmFacts> = {}) =>
  planEvmSend({
    ...sender,
    to,
    token: coinToken(base),
    amount: 1n,
    ...send,
    facts: { ...honest, ...facts },
  });
const refusalOf = (attempt: () => unknown) => (orRefusal(attempt) as SyceeError).code;

describe('Max', () => {
  test('on Base leaves room for gas and the L1 fee', () => {
    expect(plan({ amount: 'max' }).amount).toBe(999_978_000_000_000n);
  });

  test('follows a fee that doubles', () => {
    const dearer = { baseFee: '800000', tips: tips(400_000n) };
    expect(plan({ amount: 'max' }, dearer).amount).toBe(999_957_000_000_000n);
    expect(refusalOf(() => plan({ amount: 999_978_000_000_000n }, dearer))).toBe(
      'insufficient_for_fee',
    );
  });

  test('of a token is every unit', () => {
    const facts = { gas: '50000', token: { decimals: 18, balance: '1999999999999999999' } };
    expect(plan({ token: tokenOf('dai'), amount: 'max' }, facts).amount).toBe(
      1_999_999_999_999_999_999n,
    );
  });

  test('of less than the fee is refused', () => {
    expect(refusalOf(() => plan({ amount: 'max' }, { balance: '5' }))).toBe('insufficient_for_fee');
  });
});

test('a fee shortfall of 1 wei is rounded up to eight places', () => {
  const amount = plan({ amount: 'max' }).amount + 1n;
  expect(() => plan({ amount })).toThrow('You need 0.00000001 more ETH');
});

describe('a lying server', () => {
  const falseUsdc = { decimals: 18, balance: '9000000000000000000' };
  const unprefixed = tokenOf('usdc').contract?.slice(2) ?? null;
  test.each([
    ['wrong_chain', {}, { chainId: 1 }],
    ['fee_too_high', {}, { tips: tips(10n ** 12n) }],
    ['fee_too_high', {}, { gas: '9000000000000' }],
    ['fee_too_high', {}, { l1Fee: '9000000000000000' }],
    ['token_decimals_false', { token: { contract: null, decimals: 24 } }, {}],
    ['token_decimals_false', { token: { ...tokenOf('usdc'), decimals: 18 } }, { token: falseUsdc }],
    [
      'token_decimals_false',
      { token: { contract: unprefixed, decimals: 18 } },
      { token: falseUsdc },
    ],
    ['token_decimals_differ', { token: tokenOf('usdc') }, { token: falseUsdc }],
  ])('is refused with %s', (code, send, facts) => {
    expect(refusalOf(() => plan(send, facts))).toBe(code);
  });

  test('gets no signature for other terms, or for much more than the fee shown', () => {
    const figure = fc.nat(60).chain((bits) => fc.bigInt(0n, 1n << BigInt(bits)));
    fc.assert(
      fc.property(
        figure,
        figure,
        figure,
        fc.constantFrom(...speeds),
        (gas, baseFee, tip, speed) => {
          const facts = {
            gas: `${gas}`,
            baseFee: `${baseFee}`,
            tips: tips(tip),
            balance: '9'.repeat(40),
          };
          const planned = orRefusal(() => plan({ amount: 7n, speed }, facts));
          if (planned instanceof SyceeError) return;
          const signed = readSigned(base, signEvm(planned, keyAt).signed);
          expect(signed).toMatchObject({ from, call: { to, value: 7n, data: '0x' } });
          const worst = signed.gasLimit * signed.maxFeePerGas;
          expect(worst).toBeLessThanOrEqual(parseAmount(base.feeCeiling, 18));
          expect(worst).toBeLessThanOrEqual(planned.fee * 4n);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

test('a legacy chain gets a gas price and replay protection', () => {
  const { signed } = signEvm(plan({ chain: bsc, token: coinToken(bsc) }, { chainId: 56 }), keyAt);
  expect(Transaction.from(signed).toJSON()).toMatchObject({
    type: 0,
    chainId: '56',
    gasPrice: '200000',
  });
});

describe('a replacement', () => {
  const { signed } = signEvm(plan({ amount: 7n }), keyAt);
  const later = { ...sender, facts: { ...honest, nonce: 9, baseFee: '1', tips: tips(2n) }, signed };

  test('keeps the nonce and outbids the original, even in a cheaper market', () => {
    const bumped = { nonce: 4, maxFeePerGas: 1_130_000n, tip: 226_000n };
    expect(planEvmReplacement({ ...later, action: 'speedUp' })).toMatchObject({
      ...bumped,
      call: { to, value: 7n },
    });
    expect(planEvmReplacement({ ...later, action: 'cancel' })).toMatchObject({
      ...bumped,
      call: { to: from, value: 0n },
    });
  });

  test('is never planned from what somebody else signed, or from another chain', () => {
    expect(refusalOf(() => planEvmReplacement({ ...later, from: to, action: 'speedUp' }))).toBe(
      'not_own_transaction',
    );
    expect(refusalOf(() => planEvmReplacement({ ...later, chain: bsc, action: 'speedUp' }))).toBe(
      'wrong_chain',
    );
  });
});
