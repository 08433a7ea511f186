import {
  getTransaction,
  ledgerUpdated,
  listTransactions,
  sendTransfer,
} from '@sycee/domain/api/ledger';
import { groupPublicId, withCheckDigit } from '@sycee/domain/public-id';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { blockWrites, killAt } from '../../../dev/world/breakpoints';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld();

async function pair(amount = '10') {
  const [sender, recipient] = [await world.signUp(), await world.signUp()];
  await world.credit(sender, 'usdt', amount);
  const send = (changes = {}, options = {}) =>
    sender.call(
      sendTransfer,
      { body: { to: recipient.publicId, asset: 'usdt', amount: '4', ...changes } },
      options,
    );
  return { sender, recipient, send };
}

test('moves the amount for free and tells the recipient on another server', async () => {
  const { sender, recipient, send } = await pair();
  const other = await world.addServer();
  const socket = await recipient.openSocket(other);
  const { transactionId } = await send({ to: groupPublicId(recipient.publicId), asset: 'USDT' });

  expect([await sender.balance('usdt'), await recipient.balance('usdt')]).toEqual(['6', '4']);
  expect(await sender.call(getTransaction, { params: { id: transactionId } })).toMatchObject({
    type: 'internal',
    direction: 'out',
    amount: '4',
    fee: '0',
    toRef: recipient.publicId,
  });
  await expect(
    recipient.call(getTransaction, { params: { id: transactionId } }),
  ).rejects.toMatchObject({ status: 404 });
  await expect.poll(() => socket.received(ledgerUpdated)).toHaveLength(1);
  await other.stop();
});

test.each([
  [{ amount: '10.000001' }, 'insufficient_funds'],
  [{ amount: '0' }, 'amount_zero'],
  [{ amount: '-1' }, 'amount_invalid'],
  [{ amount: '2,500' }, 'amount_ambiguous'],
  [{ amount: 4 }, 'invalid_request'],
  [{ asset: 'EUR' }, 'cash_not_transferable'],
  [{ asset: 'nothing' }, 'asset_unknown'],
  [{ to: withCheckDigit('000000001') }, 'user_unknown'],
])('refuses %o as %s and moves nothing', async (changes, code) => {
  const { sender, send } = await pair();
  await expect(send(changes)).rejects.toMatchObject({ code });
  expect(await sender.balance('usdt')).toBe('10');
});

test('a frozen account cannot send', async () => {
  const { sender, send } = await pair();
  await updateUser(world.ctx, sender.id, { frozen: true });
  await expect(send()).rejects.toMatchObject({ code: 'account_frozen' });
});

test('one key sent 40 times at once to two servers pays once', async () => {
  const { recipient, send } = await pair();
  const other = await world.addServer();
  const replies = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      send({}, { idempotencyKey: 'same', via: index % 2 ? world : other }),
    ),
  );
  expect(new Set(replies.map(({ transactionId }) => transactionId)).size).toBe(1);
  expect(await recipient.balance('usdt')).toBe('4');
  await expect(send({ amount: '5' }, { idempotencyKey: 'same' })).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
  await other.stop();
});

// A transfer is one statement, which PostgreSQL may still commit after its client has died.
test('a transfer whose process is killed mid-statement pays once on retry', async () => {
  const { sender, recipient, send } = await pair();
  const server = await world.spawnServer({ ROLE: 'api' });
  const breakpoint = await blockWrites(world, 'ledger_accounts');
  const attempt = send({}, { idempotencyKey: 'killed', via: server });
  await Promise.all([expect(attempt).rejects.toThrow(), killAt(server, breakpoint)]);

  await send({}, { idempotencyKey: 'killed' });

  expect([await sender.balance('usdt'), await recipient.balance('usdt')]).toEqual(['6', '4']);
});

test('a repeat of a refusal is refused again, and keys are per user', async () => {
  const poor = await pair('1');
  await expect(poor.send({}, { idempotencyKey: 'k' })).rejects.toMatchObject({ status: 409 });
  await world.credit(poor.sender, 'usdt', '10');
  await expect(poor.send({}, { idempotencyKey: 'k' })).rejects.toMatchObject({
    code: 'insufficient_funds',
  });

  const rich = await pair();
  await rich.send({}, { idempotencyKey: 'k' });
  expect(await rich.recipient.balance('usdt')).toBe('4');
});

test('random transfers racing over two servers conserve every unit', async () => {
  const users = await Promise.all([1, 2, 3, 4, 5].map(() => world.signUp()));
  for (const user of users) await world.credit(user, 'btc', '20');
  const other = await world.addServer();
  const expected = users.map(() => 20);
  const moves = fc.sample(
    fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 25 })),
    { seed: 7, numRuns: 200 },
  );
  await Promise.all(
    moves.map(async ([from, hop, amount], index) => {
      const to = (from + hop) % 5;
      const body = { to: users[to].publicId, asset: 'btc', amount: String(amount) };
      try {
        await users[from].call(sendTransfer, { body }, { via: index % 2 ? world : other });
        expected[from] -= amount;
        expected[to] += amount;
      } catch (error) {
        expect(error.code).toBe('insufficient_funds');
      }
    }),
  );
  expect(await Promise.all(users.map((user) => user.balance('btc')))).toEqual(expected.map(String));
  expect(await world.mismatches()).toEqual([]);
  await other.stop();
});

test('a receipt names the recipient as renamed on another server', async () => {
  const { sender, recipient, send } = await pair('1000');
  const otherServer = await world.addServer();
  await send();
  await updateUser(otherServer.ctx, recipient.id, { displayName: 'Tea House' });
  const sendAndReadName = async () => {
    const { transactionId } = await send({ amount: '1' });
    return (await sender.call(getTransaction, { params: { id: transactionId } })).partyName;
  };
  await expect.poll(sendAndReadName).toBe('Tea House');
  await otherServer.stop();
});

test('a rename that commits during the recipient lookup shows on the next receipt', async () => {
  const { sender, recipient, send } = await pair();
  const { pool } = world.ctx;
  const runQuery = pool.query.bind(pool);
  const querySpy = vi.spyOn(pool, 'query').mockImplementation(async (query, values) => {
    const result = await runQuery(query, values);
    if (query.name === 'find-parties') {
      await updateUser(world.ctx, recipient.id, { displayName: 'Tea House' });
    }
    return result;
  });
  onTestFinished(() => querySpy.mockRestore());
  await send();

  const { transactionId } = await send();
  const receipt = await sender.call(getTransaction, { params: { id: transactionId } });
  expect(receipt.partyName).toBe('Tea House');
});

test('history comes in pages, newest first', async () => {
  const { sender, send } = await pair();
  for (const amount of ['1', '2', '3']) await send({ amount });
  const first = await sender.call(listTransactions, { query: { limit: 2 } });
  const second = await sender.call(listTransactions, { query: { limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual(['3', '2', '1']);
  expect(second.next).toBeNull();
});

test('the database refuses an overdraft and an edited entry, and reconcile sees an edited balance', async () => {
  const { sender } = await pair();
  const change = (by) =>
    world.ctx.pool.query('update ledger_accounts set balance = balance + $2 where owner = $1', [
      sender.id,
      by,
    ]);
  await expect(change(-(10n ** 20n))).rejects.toThrow('no_overdraft');
  await expect(world.ctx.pool.query('delete from ledger_entries')).rejects.toThrow('append-only');
  await change(1n);
  expect((await world.mismatches()).join()).toContain(sender.id);
  await change(-1n);
});
