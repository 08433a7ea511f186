import { HOUR } from '@sycee/domain/time';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import {
  depositAddressOf,
  holdingsOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../chains/chain-nodes';

const EVENT_COUNT = 32;
const RANDOM_SEED = 11;

const world = testWorld({ chains: ['ethereum', 'bitcoin', 'tron'], env: { ROLE: 'api' } });
beforeAll(() =>
  depositAll(world, [
    ...gasPayments(world),
    ['reserve', 'usdt', '5000', 'ethereum'],
    ['reserve', 'usdt', '5000', 'tron'],
  ]),
);

test.each([
  { chain: 'ethereum', asset: 'eth', depositAmount: '0.5', amount: '0.01' },
  { chain: 'ethereum', asset: 'usdt', depositAmount: '500', amount: '10' },
  { chain: 'bitcoin', asset: 'btc', depositAmount: '0.01', amount: '0.0005' },
  { chain: 'tron', asset: 'usdt', depositAmount: '500', amount: '10' },
])('$chain: each $asset withdrawal is paid once in a random sequence of faults', async (route) => {
  const { chain, asset, depositAmount, amount } = route;
  const localChain = world.chain(chain);
  const node = nodeOf(world.ctx, chain);
  const originalBroadcast = node.broadcast;
  const broadcastSpy = vi.spyOn(node, 'broadcast');
  const rejectWithTimeout = () => Promise.reject(new Error('broadcast timed out'));
  const user = await world.signUp();
  await world.credit(user, asset, '5000');
  const { address: to, payments } = await newRecipient(world, chain);
  const withdrawals: Awaited<ReturnType<typeof withdrawTo>>[] = [];

  const events: (() => unknown)[] = [
    async () => localChain.pay(await depositAddressOf(user, chain), asset, depositAmount),
    async () => withdrawals.push(await withdrawTo(user, { asset, chain, to, amount })),
    () => localChain.mine(1),
    () => localChain.finalize(),
    () => localChain.reorganize(2),
    () => world.clock.advance(HOUR),
    () => broadcastSpy.mockImplementationOnce(rejectWithTimeout),
    () =>
      broadcastSpy.mockImplementationOnce((signed) =>
        originalBroadcast(signed).then(rejectWithTimeout),
      ),
  ];
  const sequence = fc.sample(fc.noBias(fc.constantFrom(...events)), {
    seed: RANDOM_SEED,
    numRuns: EVENT_COUNT,
  });
  await localChain.setAutomine(false);
  for (const runEvent of sequence) {
    await runEvent();
    await runCustody(world, chain);
  }
  broadcastSpy.mockRestore();
  world.clock.advance(HOUR);
  await mineUntilIdle(world, chain);

  expect(withdrawals.length).toBeGreaterThan(2);
  for (const { state } of withdrawals) expect(await state()).toMatchObject({ status: 'paid' });
  expect(await payments(asset)).toEqual(withdrawals.map(() => amount));
  for (const heldAsset of [asset, localChain.chain.coin.asset]) {
    expect(await holdingsOf(world, heldAsset, chain)).toMatchObject({ surplus: '0' });
  }
  expect(await world.mismatches()).toEqual([]);
});
