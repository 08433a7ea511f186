import { afterAll, beforeAll, expect, test } from 'vitest';
import { testWorld } from '../../dev/world/test-world';
import { createSoakContext } from './context';
import { faults } from './faults';
import { runSoak } from './run-soak';
import { createWorkloads } from './workloads/all';

const isShortRun = !process.env.SOAK_OPERATIONS;
const options = {
  seed: Number(process.env.SOAK_SEED ?? 1),
  operationCount: isShortRun ? 1500 : Number(process.env.SOAK_OPERATIONS),
  operationsPerFault: isShortRun ? 250 : 1000,
};
const TIMEOUT_MS = 300_000 + options.operationCount * 30;

const world = testWorld({
  chains: ['ethereum'],
  env: {
    ROLE: 'api',
    CHAT_MESSAGES_PER_MINUTE: '1000000',
    EXCHANGE_ORDERS_PER_MINUTE: '1000000',
    EXCHANGE_OPEN_ORDERS_PER_PAIR: '1000000',
    MERCHANT_PAYMENTS_PER_MINUTE: '1000000',
  },
});
let context: Awaited<ReturnType<typeof createSoakContext>>;
let workloads: Awaited<ReturnType<typeof createWorkloads>>;
let report: Awaited<ReturnType<typeof runSoak>>;

beforeAll(async () => {
  context = await createSoakContext(world, { isShortRun });
  workloads = await createWorkloads(context);
  report = await runSoak(context, workloads, options);
  if (!isShortRun) console.info(options, report);
}, TIMEOUT_MS);
afterAll(() => context?.nodeProxy.stop());

test('every type of fault was injected', () => {
  expect(Object.keys(report.faultCounts)).toEqual(Object.keys(faults));
});

test('every type of operation was acknowledged', () => {
  expect(Object.keys(report.outcomeCounts)).toEqual(expect.arrayContaining(Object.keys(workloads)));
});

test('no fault causes a refusal', () => {
  const expectedRefusal = /insufficient_funds|order_already_filled|self_trade|quote_expired/;
  const refusals = Object.keys(report.outcomeCounts).filter((name) => name.includes('refused'));
  expect(refusals.filter((name) => !expectedRefusal.test(name))).toEqual([]);
});

test.each(['usdt', 'eth', 'USD'])(
  'each %s balance equals the sum of the acknowledged operations',
  async (asset) => {
    const { users, model } = context;
    await expect
      .poll(() => Promise.all(users.map((user) => user.balance(asset))))
      .toEqual(users.map((user) => model.getBalance(user, asset)));
  },
);

test('each acknowledged withdrawal was paid on chain exactly once', async () => {
  const { withdrawals, readChainBalance } = workloads.withdrawals;
  for (const { to, amount } of withdrawals) expect(await readChainBalance(to)).toBe(amount);
});

test('each acknowledged message is stored exactly once', async () => {
  const { conversations, readStoredIds } = workloads.messages;
  for (const [sender, { acknowledgedIds }] of conversations) {
    expect((await readStoredIds(sender)).toSorted()).toEqual(acknowledgedIds.toSorted());
  }
});

test('reconcile finds no mismatch', async () => {
  await expect.poll(world.mismatches).toEqual([]);
});
