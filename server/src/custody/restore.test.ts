import { cancelWithdrawal, getWithdrawal } from '@sycee/domain/api/custody';
import { closeIncident, listIncidents } from '@sycee/domain/api/custody-console';
import { sendTransfer } from '@sycee/domain/api/ledger';
import { HOUR } from '@sycee/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import {
  depositAddressOf,
  holdingsOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { depositAll, gasPayments, type Payment, runCustody } from '../../../dev/custody/faucet';
import { createBackup, hasPgDump } from '../../../dev/world/backup';
import type { TestUser } from '../../../dev/world/test-user';
import { startWorld, type World } from '../../../dev/world/world';

const withPgDump = test.runIf(hasPgDump());

const ROUTES = [
  { chain: 'ethereum', asset: 'usdt', held: '900', amount: '100' },
  { chain: 'bitcoin', asset: 'btc', held: '0.09', amount: '0.01' },
  { chain: 'tron', asset: 'trx', held: '900', amount: '100' },
];
const onEach = <Result>(work: (route: (typeof ROUTES)[number]) => Promise<Result>) =>
  Promise.all(ROUTES.map(work));
const settle = (world: World) => onEach(({ chain }) => mineUntilIdle(world, chain));
const fundsOf = (user: TestUser) =>
  ROUTES.map(({ chain, asset, held }): Payment => [user, asset, held, chain]);

async function startFunded() {
  const world = await startWorld({
    chains: ROUTES.map(({ chain }) => chain),
    env: { ROLE: 'api' },
  });
  onTestFinished(world.stop);
  const user = await world.signUp();
  await depositAll(world, [...gasPayments(world), ...fundsOf(user)]);
  await settle(world);
  return { world, user };
}

const withdrawOnEach = (world: World, user: TestUser) =>
  onEach(async (route) => {
    const { address: to, payments } = await newRecipient(world, route.chain);
    const { id } = await withdrawTo(user, { ...route, to });
    return {
      id,
      expectPaidOnce: () => expect(payments(route.asset)).resolves.toEqual([route.amount]),
    };
  });

withPgDump('after a restore nothing is paid twice, and every address keeps its owner', async () => {
  const { world, user } = await startFunded();
  const latecomer = await world.signUp();
  const queued = await withdrawOnEach(world, user);
  const restore = await createBackup(world);

  const forgotten = await withdrawOnEach(world, user);
  await depositAll(world, fundsOf(latecomer));
  const stranger = await world.signUp();
  const lostAddresses = await onEach(({ chain }) => depositAddressOf(stranger, chain));
  await settle(world);

  const restored = await restore();
  onTestFinished(restored.stop);
  const again = await restored.signUp(user);
  const operator = await restored.signUp({ role: 'operator' });
  const incidents = async () => (await operator.call(listIncidents, { query: {} })).items;
  const close = (id = '', amount = '0') =>
    operator.call(closeIncident, {
      params: { id },
      body: { amount, chargeTo: user.publicId, note: 'Restored from the nightly backup' },
    });
  const paused = { code: 'withdrawals_paused' };
  await expect(withdrawOnEach(restored, again)).rejects.toMatchObject(paused);
  for (const { id } of queued) {
    await expect(again.call(cancelWithdrawal, { params: { id } })).rejects.toMatchObject(paused);
  }
  await expect(close((await incidents())[0]?.id)).rejects.toMatchObject({
    code: 'restore_unchecked',
  });

  restored.clock.advance(HOUR);
  await settle(restored);
  const unexplained = (await incidents()).filter(({ amount }) => amount !== '0');
  expect(unexplained.map(({ amount, asset }) => `${amount} ${asset}`).toSorted()).toEqual([
    '0.01 btc',
    '100 trx',
    '100 usdt',
  ]);
  const transfer = { to: latecomer.publicId, asset: 'usdt', amount: '1' };
  await expect(again.call(sendTransfer, { body: transfer })).rejects.toMatchObject({
    code: 'asset_paused',
  });
  for (const { id, amount } of await incidents()) await close(id, amount);

  const fresh = await withdrawOnEach(restored, again);
  await settle(restored);
  for (const { expectPaidOnce } of [...queued, ...forgotten, ...fresh]) await expectPaidOnce();
  for (const { id } of queued) {
    expect(await again.call(getWithdrawal, { params: { id } })).toMatchObject({ status: 'paid' });
  }
  expect(Number(await again.balance('usdt'))).toBeLessThan(600);
  const [returned, newcomer] = [await restored.signUp(latecomer), await restored.signUp()];
  await onEach(async ({ chain, asset, held }) => {
    expect(await returned.balance(asset)).toBe(held);
    expect(await depositAddressOf(returned, chain)).toBe(await depositAddressOf(latecomer, chain));
    expect(lostAddresses).not.toContain(await depositAddressOf(newcomer, chain));
    expect(await holdingsOf(restored, asset, chain)).toMatchObject({ surplus: '0' });
  });
  expect(await restored.mismatches()).toEqual([]);
});

withPgDump('nor after one that leaves no trace, while the first payment is unmined', async () => {
  const { world, user } = await startFunded();
  const queued = await withdrawOnEach(world, user);
  const restore = await createBackup(world);
  await onEach(({ chain }) => world.chain(chain).setAutomine(false));
  await onEach(({ chain }) => runCustody(world, chain));

  const restored = await restore();
  onTestFinished(restored.stop);
  await restored.ctx.db.deleteFrom('custodyIncidents').execute();
  await onEach(({ chain }) => runCustody(restored, chain));
  const statuses = () => restored.ctx.db.selectFrom('custodyPayouts').select('status').distinct();
  expect(await statuses().execute()).toEqual([{ status: 'queued' }]);

  await onEach(({ chain }) => world.chain(chain).mine(1));
  restored.clock.advance(HOUR);
  await onEach(({ chain }) => restored.runLoop(`custody.send.${chain}`));
  await settle(restored);
  for (const { expectPaidOnce } of queued) await expectPaidOnce();
  expect(await statuses().execute()).toEqual([{ status: 'paid' }]);
  expect(await restored.mismatches()).toEqual([]);
});
