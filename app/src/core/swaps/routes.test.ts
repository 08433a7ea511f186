import type { AssetNetwork } from '@sycee/domain/api/custody';
import { chainByKey } from '@sycee/domain/chains/chains';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { expect, test } from 'vitest';
import { selfPositions } from '../wallet/positions';
import { findSwapRoute } from './routes';

const chains = ['ethereum', 'base', 'tron'].map((key) => chainByKey(key));
const positions = selfPositions([], chains);
const networks = chains
  .flatMap(verifiedOn)
  .filter(({ asset }) => ['eth', 'trx', 'usdt'].includes(asset))
  .map((token): AssetNetwork => ({ ...token, minDeposit: '0', confirmations: 1, paused: false }));

function getPosition(name: string) {
  const position = positions.find(({ asset, token }) => `${asset} on ${token?.chain}` === name);
  if (!position) throw new Error(`No verified token matches ${name}`);
  return position;
}

test.each([
  ['link on ethereum', 'eth on ethereum', 'dex'],
  ['eth on ethereum', 'eth on base', 'reserves'],
  ['trx on tron', 'usdt on tron', 'reserves'],
  ['link on ethereum', 'eth on base', undefined],
  ['eth on ethereum', 'eth on ethereum', undefined],
])('the route from %s to %s is %s', (from, to, expectedKind) => {
  expect(findSwapRoute(getPosition(from), getPosition(to), networks)?.kind).toBe(expectedKind);
});
