import { knownChains } from '@sycee/domain/chains/chains';
import { verifiedTokens } from '@sycee/domain/tokens/verified';
import { describe, expect, test } from 'vitest';
import { custodialPositions, tokenPosition } from '@/core/wallet/positions';
import { findBetterVenue, planTransfer, type RouteInput } from './plan-route';

const CUSTODY_CHAINS = ['ethereum', 'base'];
const USDT = {
  id: 'usdt',
  symbol: 'USDT',
  name: 'Tether',
  decimals: 18,
  precision: 6,
  paused: false,
};
const getUsdtToken = (chain: string) =>
  verifiedTokens.find((token) => token.asset === 'usdt' && token.chain === chain);

function createPositions(custodialAmount: string, selfAmounts: Record<string, string> = {}) {
  const networks = CUSTODY_CHAINS.map((chain) => ({
    ...getUsdtToken(chain),
    minDeposit: '1',
    confirmations: 12,
    paused: false,
  }));
  return {
    custodial: custodialPositions(
      [USDT],
      [{ tokenId: 'usdt', amount: custodialAmount }],
      networks,
      knownChains,
    ),
    self: Object.entries(selfAmounts).map(([chain, amount]) => ({
      ...tokenPosition(getUsdtToken(chain), knownChains),
      amount,
    })),
  };
}

const planOrder = (changes: Partial<RouteInput>) =>
  planTransfer({
    draft: { venue: 'cex', side: 'buy', kind: 'limit', amount: '1' },
    venue: { balance: '40', requiredAmount: '100.001' },
    paidAssetId: 'usdt',
    positions: createPositions('40', { ethereum: '500' }),
    ...changes,
  });

describe('planTransfer', () => {
  const marketBuy = { venue: 'cex', side: 'buy', kind: 'market', amount: '1' } as const;

  test('moves the shortfall, rounded up', () => {
    expect(planOrder({})).toMatchObject({ from: 'self', amount: '60.01' });
  });

  test('adds 1% of the total for a market buy', () => {
    expect(planOrder({ draft: marketBuy })?.amount).toBe('61.01');
  });

  test('doubles a network fee that a sell pays in the asset sold', () => {
    const venue = { balance: '0', requiredAmount: '1.002' };
    expect(planOrder({ draft: { ...marketBuy, side: 'sell' }, venue })?.amount).toBe('1.004');
  });

  test('limits the margin to the source balance', () => {
    const positions = createPositions('40', { ethereum: '60.5' });
    expect(planOrder({ draft: marketBuy, positions })?.amount).toBe('60.5');
  });

  test('moves at least the minimum deposit', () => {
    expect(planOrder({ venue: { balance: '100', requiredAmount: '100.1' } })?.amount).toBe('1');
  });

  test('takes the chain that confirms sooner', () => {
    const positions = createPositions('40', { ethereum: '500', base: '500' });
    expect(planOrder({ positions })?.chain.key).toBe('base');
  });

  test('withdraws to the chain of the DEX order', () => {
    const draft = { venue: 'dex', side: 'buy', kind: 'limit', amount: '1' } as const;
    const plan = planOrder({ draft, dexChainKey: 'ethereum', positions: createPositions('500') });
    expect(plan).toMatchObject({ from: 'custodial', tokenId: 'usdt', chain: { key: 'ethereum' } });
  });

  test.each([
    ['the venue has enough', { venue: { balance: '101', requiredAmount: '100' } }],
    ['the other side has too little', { positions: createPositions('40', { ethereum: '60' }) }],
    [
      'the funds are on a chain without custody',
      { positions: createPositions('40', { bsc: '500' }) },
    ],
  ])('plans nothing when %s', (_condition, changes) => {
    expect(planOrder(changes)).toBeUndefined();
  });
});

test.each([
  ['buy', '999.9', '1000', 'cex'],
  ['sell', '999.9', '1000', 'dex'],
  ['buy', '1000', '1000', undefined],
  ['buy', '1000', undefined, undefined],
] as const)('findBetterVenue for a %s with totals %s and %s is %s', (side, cex, dex, expected) => {
  expect(findBetterVenue(side, { cex: { netTotal: cex }, dex: { netTotal: dex } })).toBe(expected);
});
