import { itemAsset } from '@sycee/domain/money/item-asset';
import { MINUTE } from '@sycee/domain/time';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { deployCollection, mintItem } from '../../../dev/chains/evm/odd-contracts';
import {
  depositAddressOf,
  holdingsOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { depositAll, gasPayments } from '../../../dev/custody/faucet';
import { createGasBurner } from '../../../dev/custody/gas-burner';
import {
  type Breakpoint,
  blockBroadcasts,
  blockWrites,
  killAt,
} from '../../../dev/world/breakpoints';
import { testWorld } from '../../../dev/world/test-world';
import { scanLoopName } from '../chains/watcher';

const ROUTES = [
  { chain: 'ethereum', asset: 'usdt', amount: '25' },
  { chain: 'bitcoin', asset: 'btc', amount: '0.001' },
  { chain: 'tron', asset: 'trx', amount: '25' },
];
const world = testWorld({ chains: ROUTES.map(({ chain }) => chain), env: { ROLE: 'api' } });
beforeAll(() =>
  depositAll(world, [...gasPayments(world), ['reserve', 'usdt', '1000', 'ethereum']]),
);

/** Requests one withdrawal for each entry of `ROUTES`. */
async function requestWithdrawals() {
  const user = await world.signUp();
  const withdrawals = await Promise.all(
    ROUTES.map(async (route) => {
      await world.credit(user, route.asset, '100');
      const { address: to, payments } = await newRecipient(world, route.chain);
      const { state } = await withdrawTo(user, { ...route, to });
      return { ...route, payments, state, expectedBalance: await user.balance(route.asset) };
    }),
  );
  const readStatuses = () =>
    Promise.all(withdrawals.map(async ({ state }) => (await state()).status));
  return { user, withdrawals, readStatuses };
}

async function blockSettlement(): Promise<Breakpoint> {
  for (const localChain of world.chains) {
    await world.runLoop(`custody.send.${localChain.chain.key}`);
    await localChain.finalize();
  }
  return blockWrites(world, 'ledger_entries', ROUTES.length);
}

async function killWorkerAt(breakpoint: Breakpoint): Promise<void> {
  // A worker delays TRON withdrawals created before it started, so its clock is set back.
  const CLOCK_AHEAD_MS = String(world.clock.aheadMs - 10 * MINUTE);
  const worker = await world.spawnServer({ ...breakpoint.env, ROLE: 'worker', CLOCK_AHEAD_MS });
  await killAt(worker, breakpoint);
}

test.each([
  [
    'signed and not yet stored',
    'queued',
    () => blockWrites(world, 'custody_attempts', ROUTES.length),
  ],
  ['stored and not yet broadcast', 'sent', () => blockBroadcasts(world.chains, 'hang')],
  ['broadcast, with the reply lost', 'sent', () => blockBroadcasts(world.chains, 'lose-reply')],
  ['final and not yet posted', 'sent', blockSettlement],
])('a withdrawal %s when its worker is killed is paid once', async (_, status, setBreakpoint) => {
  const { user, withdrawals, readStatuses } = await requestWithdrawals();
  await killWorkerAt(await setBreakpoint());
  expect(await readStatuses()).toEqual([status, status, status]);

  world.clock.advance(2 * MINUTE);
  await Promise.all(ROUTES.map(({ chain }) => mineUntilIdle(world, chain)));

  expect(await readStatuses()).toEqual(['paid', 'paid', 'paid']);
  for (const { chain, asset, amount, payments, expectedBalance } of withdrawals) {
    expect(await payments(asset)).toEqual([amount]);
    expect(await user.balance(asset)).toBe(expectedBalance);
    expect(await holdingsOf(world, asset, chain)).toMatchObject({ surplus: '0' });
  }
  expect(await world.mismatches()).toEqual([]);
});

test('an NFT is withdrawn once when workers are killed at its gas top-up and at its transfer', async () => {
  const chain = 'ethereum';
  const localChain = localEvm(world.chain(chain));
  const user = await world.signUp();
  const contract = await deployCollection(localChain, { name: 'Lanterns', symbol: 'LAN' });
  await mintItem(localChain, contract, await depositAddressOf(user, chain), 7n);
  await mineUntilIdle(world, chain);
  await world.credit(user, 'eth', '0.01');
  const asset = itemAsset({ chain, contract, itemId: 7n }).id;
  const { address: to, payments } = await newRecipient(world, chain);
  const { state } = await withdrawTo(user, { asset, chain, to, amount: '1' });
  const expectedBalance = await user.balance('eth');

  await localChain.setAutomine(false);
  for (const expectedStatus of ['queued', 'sent']) {
    await killWorkerAt(await blockBroadcasts(world.chains, 'hang', 1));
    expect((await state()).status).toBe(expectedStatus);
    await world.runLoop(`custody.send.${chain}`);
    await localChain.mine(1);
    await world.runLoop(scanLoopName(chain));
  }
  await localChain.setAutomine(true);
  await mineUntilIdle(world, chain);

  expect([(await state()).status, await payments(asset)]).toEqual(['paid', ['1']]);
  expect(await user.balance('eth')).toBe(expectedBalance);
  expect(await world.mismatches()).toEqual([]);
});

describe('a withdrawal above its gas bound', () => {
  const chain = 'ethereum';
  const sendLoopName = `custody.send.${chain}`;

  async function requestCostlyWithdrawal() {
    const user = await world.signUp();
    await world.credit(user, 'eth', '1');
    const { address: to, payments } = await newRecipient(world, chain);
    const { state } = await withdrawTo(user, { asset: 'eth', chain, to, amount: '0.01' });
    await localEvm(world.chain(chain)).place(to, createGasBurner(10));
    async function expectRefundedOnce(): Promise<void> {
      expect([(await state()).status, await user.balance('eth')]).toEqual(['refunded', '1']);
      expect(await payments('eth')).toEqual([]);
      expect(await world.mismatches()).toEqual([]);
    }
    return { state, expectRefundedOnce };
  }

  test('is refunded once when its worker is killed before the refund commits', async () => {
    const { state, expectRefundedOnce } = await requestCostlyWithdrawal();
    await killWorkerAt(await blockWrites(world, 'ledger_entries'));
    expect((await state()).status).toBe('queued');

    await mineUntilIdle(world, chain);

    await expectRefundedOnce();
  });

  test('is refunded once when two servers refund it at once', async () => {
    const { expectRefundedOnce } = await requestCostlyWithdrawal();
    const { ctx, stop } = await world.addServer();
    onTestFinished(stop);
    const loops = ctx.features.flatMap((feature) => feature.loops?.(ctx) ?? []);
    const breakpoint = await blockWrites(world, 'custody_payouts', 2);

    const runs = [
      loops.find(({ name }) => name === sendLoopName)?.run(ctx),
      world.runLoop(sendLoopName),
    ];
    await expect.poll(breakpoint.isHit).toBe(true);
    await breakpoint.release?.();
    await Promise.all(runs);

    await expectRefundedOnce();
  });
});
