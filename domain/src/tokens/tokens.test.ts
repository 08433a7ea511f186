import { expect, test } from 'vitest';
import { parseAddress } from '../addresses/parse-address';
import { offeredChains } from '../api/chains';
import type { EvmChain } from '../chains/chain';
import { chainByKey } from '../chains/chains';
import { looksLikeSpam } from './spam';
import { checkToken, coinToken, verifiedTokens } from './verified';

const ethereum = chainByKey('ethereum') as EvmChain;

test('verified contracts are canonical, distinct and on known chains', () => {
  for (const { contract, chain } of verifiedTokens)
    expect(parseAddress(contract, chain)).toBe(contract);
  expect(new Set(verifiedTokens.map(({ id }) => id)).size).toBe(verifiedTokens.length);
});

test('a server cannot pass one token off as another', () => {
  const ether = coinToken(ethereum);
  expect(() => checkToken(ethereum, ether)).not.toThrow();
  expect(() => checkToken(ethereum, { ...ether, symbol: 'PEPE' })).toThrow('nothing was signed');
  const contract = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
  expect(() => checkToken(ethereum, { ...ether, contract })).toThrow('nothing was signed');
});

test('a server can add a chain, but not change or disguise a shipped one', () => {
  const row = { ...ethereum, enabled: true };
  const own = { ...row, key: 'own', chainId: 4242 };
  expect(
    offeredChains([
      { ...row, chainId: 56, feeCeiling: '99' },
      { ...own, chainId: 1 },
      { ...own, chainId: 0 },
      own,
    ]),
  ).toEqual([ethereum, own]);
});

test.each([
  ['USDT', 'Tether USD', true],
  ['U S D T', 'Tether', true],
  ['ＥＴＨ', 'Ether', true],
  ['USD\u0422', 'Tether', true],
  ['GIFT', 'Visit to claim rewards', true],
  ['$ bonus.xyz', 'Bonus', true],
  ['stETH', 'Liquid staked Ether 2.0', false],
  ['3Crv', 'Curve.fi DAI/USDC/USDT', false],
  ['元宝', '元宝积分', false],
])('%s (%s) is spam: %s', (symbol, name, spam) => {
  expect(looksLikeSpam(ethereum, { symbol, name })).toBe(spam);
});
