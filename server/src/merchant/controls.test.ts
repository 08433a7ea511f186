import { getCheckoutPage, payStorefront } from '@sycee/domain/api/merchant-checkout';
import { sql } from 'kysely';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createPayer, createTestStore, payFromBalance } from '../../../dev/merchant/test-store';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { outcomeOf } from '../../../dev/world/outcome';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';
import { transact } from '../db/transact';
import { feeAccount, userAccount } from '../ledger/accounts';
import { openBook } from '../ledger/book';

const world = testWorld({ env: { ROLE: 'api', MERCHANT_PAYMENTS_PER_MINUTE: '2' } });

beforeAll(async () => {
  await conversionDesk(world).setPrice('eth', '3000');
  await world.credit('reserve', 'usdt', '10000');
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

describe('an open order of a frozen account', () => {
  async function createFrozenOrder() {
    const store = await createTestStore(world);
    const order = await store.createOrder({ amount: '50' });
    await updateUser(world.ctx, store.owner.id, { frozen: true });
    return order;
  }

  test('cannot be paid from a balance', async () => {
    const paying = payFromBalance(await createPayer(world, '50'), await createFrozenOrder());
    expect(await outcomeOf(paying)).toBe('store_unavailable');
  });

  test('has no checkout page', async () => {
    const { id } = await createFrozenOrder();
    const response = await fetch(world.url + getCheckoutPage.path.replace(':id', id));
    expect(response.status).toBe(409);
  });
});

test('settlement keeps the coin beyond the owner’s daily conversion limit', async () => {
  const [store, payer] = [await createTestStore(world), await createPayer(world, '1', 'eth')];
  // The limit of a rejected user is 1,000 USD, and each order is worth 600.
  await updateUser(world.ctx, store.owner.id, { kycStatus: 'rejected' });
  await payFromBalance(payer, await store.createOrder({ asset: 'eth', amount: '0.2' }));
  await payFromBalance(payer, await store.createOrder({ asset: 'eth', amount: '0.2' }));
  expect([await store.owner.balance('usdt'), await store.owner.balance('eth')]).toEqual([
    '597',
    '0.2',
  ]);
});

test('a payment that waits for the fee account holds no lock on a user account', async () => {
  const [store, payer] = [await createTestStore(world), await createPayer(world, '1', 'eth')];
  const payNewOrder = async () =>
    payFromBalance(payer, await store.createOrder({ asset: 'eth', amount: '0.01' }));
  const blockedQueries = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  // The first payment creates the accounts, so that they have rows to lock.
  await payNewOrder();

  const { paying, unlockedAccounts } = await transact(world.ctx, async (tx) => {
    await openBook(tx, [feeAccount('usdt')]);
    const blockedPayment = payNewOrder();
    await expect
      .poll(async () => (await blockedQueries.execute(world.ctx.db)).rows)
      .toHaveLength(1);
    const { rows } = await sql`
      select from ledger_accounts where id = ${userAccount(payer.id, 'eth').id}
      for no key update skip locked`.execute(tx.db);
    return { paying: blockedPayment, unlockedAccounts: rows };
  });
  await paying;
  expect(unlockedAccounts).toHaveLength(1);
});

test('one payer’s payments to orders and to standing codes share a rate limit', async () => {
  const [store, payer] = [await createTestStore(world), await createPayer(world, '50')];
  const partPayment = { ...(await store.createOrder({ amount: '50' })), amount: '0.01' };
  const input = { params: { id: store.id }, body: { asset: 'usdt', amount: '0.01' } };
  const outcomes = [
    await outcomeOf(payFromBalance(payer, partPayment)),
    await outcomeOf(payer.call(payStorefront, input)),
    await outcomeOf(payFromBalance(payer, partPayment)),
    await outcomeOf(payer.call(payStorefront, input)),
  ];
  expect(outcomes).toEqual(['accepted', 'accepted', 'rate_limited', 'rate_limited']);
});
