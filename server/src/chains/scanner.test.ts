import { afterEach, expect, test } from 'vitest';
import { testWorld } from '../../../dev/world/test-world';
import type { Context } from '../runtime/context';
import { nodeOf } from './chain-nodes';
import { connectChains } from './connect-chains';
import { scanStateOf } from './scan-state';
import { scanner } from './scanner';
import type { ChainWatcher } from './watcher';

const world = testWorld({ chains: ['ethereum'], env: { ROLE: 'api' } });
const heard: string[] = [];
const recorder: ChainWatcher = {
  onBlocks: async (_tx, _chain, blocks) =>
    void heard.push(...blocks.map(({ height }) => `+${height}`)),
  onRollback: async (_tx, _chain, to) =>
    void heard.push(`back to ${to.height}, final: ${to.behindFinal}`),
};
afterEach(() => void heard.splice(0));

async function scan(chainWatcher = recorder) {
  const ctx: Context = { ...world.ctx, features: [{ name: 'recorder', chainWatcher }] };
  await scanner(nodeOf(ctx, 'ethereum'))(ctx);
  const { height = 0, finalHeight = 0 } = (await scanStateOf(ctx, 'ethereum')) ?? {};
  return { height, finalHeight };
}
const run = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => `+${first + index}`);

test('each block is handed over once and in order, even by scanners that race', async () => {
  const { height } = await scan({});
  await world.chain('ethereum').mine(40);
  await Promise.all([scan(), scan(), scan()]);
  expect(heard).toEqual(run(height + 1, height + 40));
  expect(await scan()).toEqual({ height: height + 40, finalHeight: height + 29 });
});

test('a watcher’s failure loses no block', async () => {
  const { height } = await scan({});
  await world.chain('ethereum').mine(2);
  await expect(scan({ onBlocks: () => Promise.reject(new Error('broken')) })).rejects.toThrow();
  expect(await scanStateOf(world.ctx, 'ethereum')).toMatchObject({ height, failing: true });
  await scan();
  expect(heard).toEqual(run(height + 1, height + 2));
  expect(await scanStateOf(world.ctx, 'ethereum')).toMatchObject({ failing: false });
});

test.each([
  [3, false],
  [15, true],
])('a reorganisation of %i blocks is rolled back to its fork', async (depth, behindFinal) => {
  const ethereum = world.chain('ethereum');
  const fork = (await scan({})).height;
  await ethereum.pay('0x9858EfFD232B4033E47d90003D41EC34EcaEda94', 'eth', '1');
  await ethereum.mine(depth - 1);
  await scan({});
  await ethereum.reorganize(depth);
  await scan();
  expect(heard).toEqual([
    `back to ${fork}, final: ${behindFinal}`,
    ...run(fork + 1, fork + depth + 1),
  ]);
});

test('an operator adds a chain in settings, but cannot shadow a shipped one', () => {
  const row = {
    key: 'own',
    name: 'Own',
    chainId: 4242,
    symbol: 'ETH',
    explorer: 'https://scan.example/',
    blockSeconds: 2,
    confirmations: 5,
    feeCeiling: '0.01',
  };
  const connect = (extra: object) =>
    connectChains({
      EXTRA_EVM_CHAINS: JSON.stringify([extra]),
      NODE_OWN: world.chain('ethereum').url,
    });
  expect(connect(row).enabled).toMatchObject([
    {
      chain: { coin: { asset: 'eth-own' }, explorer: { transaction: 'https://scan.example/tx/' } },
    },
  ]);
  expect(() => connect({ ...row, chainId: 1 })).toThrow('already in use');
  expect(() => connectChains({ NODE_BASE: 'localhost:8545' })).toThrow('NODE_BASE is not valid');
});
