import { uploadScreeningList } from '@sycee/domain/api/aml';
import * as api from '@sycee/domain/api/custody';
import * as desk from '@sycee/domain/api/custody-console';
import { listTransactions } from '@sycee/domain/api/ledger';
import { getWaitingCounts, listAuditLog, setAccountFrozen } from '@sycee/domain/api/operator';
import { DAY } from '@sycee/domain/time';
import { afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  depositAddressOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { deposit, depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import type { Profile, TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../chains/chain-nodes';
import { reserveAccount } from '../ledger/accounts';
import { hotAddressOf } from './addresses';

const chain = 'ethereum';
const world = testWorld({ chains: [chain], env: { ROLE: 'api' } });
let operator: TestUser;
beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
  await depositAll(world, [...gasPayments(world), ['reserve', 'usdt', '90000']]);
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

async function setUp(balance: string, asset = 'usdt', profile?: Profile) {
  const user = await world.signUp(profile);
  await world.credit(user, asset, balance);
  const recipient = await newRecipient(world, chain);
  const request = { asset, chain, to: recipient.address };
  const send = (amount: string, to = request.to) => withdrawTo(user, { ...request, to, amount });
  const paid = () => mineUntilIdle(world, chain).then(() => recipient.payments(asset));
  return { user, request, send, paid };
}

const decide = (by: TestUser, id: string, decision: 'approve' | 'reject', note = '') =>
  by.call(desk.decideReview, { params: { id }, body: { decision, note } });
const refusal = (code: string) => ({ code });

test('one request sent ten times to two servers is paid once and mailed once', async () => {
  const { user, request, paid } = await setUp('100');
  const second = await world.addServer({ ROLE: 'all' });
  const body = { ...request, amount: '10', maxFee: '5' };
  const replies = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      user.call(
        api.withdraw,
        { body },
        { idempotencyKey: 'one-request', via: index % 2 ? second : world },
      ),
    ),
  );
  expect(new Set(replies.map(({ transactionId }) => transactionId)).size).toBe(1);
  const mails = () => world.inbox.read(user.email).map(({ subject }) => subject);
  await expect.poll(mails).toEqual(['Withdrawal of 10 USDT']);
  await second.stop();
  expect(await paid()).toEqual(['10']);
});

test('of two withdrawals at once that the balance cannot both cover, one is refused', async () => {
  const { send, paid } = await setUp('100');
  const outcomes = await Promise.allSettled([send('95'), send('94')]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: refusal('insufficient_funds') },
  ]);
  expect(await paid()).toHaveLength(1);
});

test('two workers that overlap sign each withdrawal once', async () => {
  const { send, paid } = await setUp('100');
  const amounts = ['1', '2', '3', '4'];
  for (const amount of amounts) await send(amount);
  const { ctx, stop } = await world.addServer();
  const loops = ctx.features.flatMap((feature) => feature.loops?.(ctx) ?? []);
  const rival = loops.find(({ name }) => name === 'custody.send.ethereum');
  await Promise.allSettled([rival?.run(ctx), world.runLoop('custody.send.ethereum')]);
  await stop();
  expect((await paid()).toSorted()).toEqual(amounts);
});

test('Max is in whole units of the chain, and finer amounts are refused, never rounded', async () => {
  const { user, request, send } = await setUp('20.0000009');
  await expect(send('1.0000001')).rejects.toMatchObject(refusal('amount_too_precise'));
  await send((await user.call(api.quoteWithdrawal, { body: request })).max);
  expect(await user.balance('usdt')).toBe('0.0000009');
});

test('no more than the quoted fee is charged', async () => {
  const { user, request } = await setUp('100');
  const { fee: maxFee } = await user.call(api.quoteWithdrawal, { body: request });
  const withdrawAt = async (etherPrice: string) => {
    world.rates.set('eth', etherPrice);
    await world.runLoop('prices');
    return user.call(api.withdraw, { body: { ...request, amount: '10', maxFee } });
  };
  await expect(withdrawAt('6000')).rejects.toMatchObject(refusal('withdrawal_fee_changed'));
  expect(await user.balance('usdt')).toBe('100');
  await withdrawAt('3300');
  expect((await user.call(listTransactions, { query: {} })).items).toMatchObject([{ fee: maxFee }]);
});

test("another user's deposit address is paid inside, free; addresses that lose money are refused", async () => {
  const { user, request, send } = await setUp('10');
  const shop = await world.signUp({ displayName: 'Corner Coffee' });
  const to = (await depositAddressOf(shop, chain)).toLowerCase();
  expect(await user.call(api.quoteWithdrawal, { body: { ...request, to } })).toMatchObject({
    route: 'inside',
    partyName: 'Corner Coffee',
    fee: '0',
    max: '10',
  });
  await send('4', to);
  expect([await user.balance('usdt'), await shop.balance('usdt')]).toEqual(['6', '4']);
  expect((await shop.call(listTransactions, { query: {} })).items).toMatchObject([
    { type: 'internal', toRef: user.publicId, txHash: null },
  ]);

  const own = await depositAddressOf(user, chain);
  await expect(send('1', own)).rejects.toMatchObject(refusal('withdrawal_to_self'));
  const hot = hotAddressOf(world.ctx, world.chain(chain).chain);
  for (const lost of [hot, `0x${'0'.repeat(40)}`, '0xdAC17F958D2ee523a2206206994597C13D831ec7']) {
    await expect(send('1', lost)).rejects.toMatchObject(refusal('withdrawal_address_refused'));
  }
});

test('a withdrawal waits while the hot wallet is short, and only its owner can cancel it', async () => {
  const { user, send, paid } = await setUp('500', 'usdc');
  const [kept, dropped] = [await send('100'), await send('200')];
  expect(await paid()).toEqual([]);
  expect(await operator.call(desk.getAssetHoldings, { params: { id: 'usdc' } })).toMatchObject({
    chains: [{ stalled: [{ cause: 'funds', count: 2, amount: '300' }] }],
  });

  const cancel = (by: TestUser, { id }: { id: string }) =>
    by.call(api.cancelWithdrawal, { params: { id } });
  await expect(cancel(operator, dropped)).rejects.toMatchObject(refusal('not_found'));
  await Promise.all([cancel(user, dropped), cancel(user, dropped)]);
  await deposit(world, 'reserve', 'usdc', '1000');
  await expect(cancel(user, kept)).rejects.toMatchObject(refusal('withdrawal_under_way'));
  expect(await paid()).toEqual(['100']);
  expect(Number(await user.balance('usdc'))).toBeCloseTo(400 - Number(kept.fee), 6);
});

test('small withdrawals that add up to a large one wait for another operator', async () => {
  const { user, send, paid } = await setUp('20000', 'usdt', { role: 'operator' });
  await send('6000');
  const { id, state } = await send('5000');
  expect(await paid()).toEqual(['6000']);
  expect(await operator.call(getWaitingCounts)).toMatchObject({ withdrawals: 1 });
  expect((await operator.call(desk.listReviews, { query: {} })).items).toMatchObject([
    { id, reason: 'large', usdValue: '5000', account: { id: user.id } },
  ]);

  await expect(decide(user, id, 'approve')).rejects.toMatchObject(refusal('own_case'));
  await decide(operator, id, 'approve');
  await expect(decide(operator, id, 'reject', 'Late')).rejects.toMatchObject(
    refusal('already_decided'),
  );
  expect(await paid()).toEqual(['6000', '5000']);
  expect(await state()).toMatchObject({ status: 'paid' });
  expect((await operator.call(listAuditLog, { query: {} })).items[0]).toMatchObject({
    action: 'withdrawal.approve',
    subject: user.publicId,
  });
});

test('a listed address waits for review, and a rejection returns the fee too', async () => {
  const { user, request, send, paid } = await setUp('50');
  const body = Buffer.from(`address\n${request.to.toLowerCase()}`);
  await operator.call(uploadScreeningList, { query: { name: 'Watch' }, body });
  const { id, state } = await send('10');
  expect((await operator.call(desk.listReviews, { query: {} })).items).toMatchObject([
    { reason: 'screening', hits: [{ list: 'Watch' }] },
  ]);
  await decide(operator, id, 'reject', 'We cannot pay this address.');
  expect(await state()).toEqual({
    status: 'refunded',
    refundReason: 'rejected',
    note: 'We cannot pay this address.',
  });
  expect([await paid(), await user.balance('usdt')]).toEqual([[], '50']);
});

test('withdrawals at once cannot pass the daily limit, which frees up after a day', async () => {
  const { send } = await setUp('60000');
  const outcomes = await Promise.allSettled([send('11000'), send('11000'), send('11000')]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'withdrawal_limit', details: { left: '3000' } } },
  ]);
  world.clock.advance(DAY);
  expect(await (await send('11000')).state()).toMatchObject({ status: 'review' });
});

test('a queued withdrawal is not signed while its asset is paused or its account frozen', async () => {
  const { user, send, paid } = await setUp('50');
  const pause = (paused: boolean) =>
    operator.call(desk.setAssetPaused, { params: { id: 'usdt' }, body: { paused } });
  const freeze = (frozen: boolean) =>
    operator.call(setAccountFrozen, { params: { id: user.id }, body: { frozen, note: 'Check' } });
  const { state } = await send('10');

  await pause(true);
  await expect(send('10')).rejects.toMatchObject(refusal('withdrawals_paused'));
  await runCustody(world, chain);
  await freeze(true);
  await pause(false);
  await runCustody(world, chain);
  expect(await state()).toMatchObject({ status: 'queued' });
  await freeze(false);
  expect(await paid()).toEqual(['10']);
});

test('a freeze that arrives while a withdrawal is being signed stops it', async () => {
  const { user, send, paid } = await setUp('50');
  const { state } = await send('10');
  const node = nodeOf(world.ctx, chain, 'evm');
  vi.spyOn(node, 'sendFacts').mockImplementationOnce(async (query) => {
    const body = { frozen: true, note: 'Reported stolen' };
    await operator.call(setAccountFrozen, { params: { id: user.id }, body });
    return node.sendFacts(query);
  });
  expect(await paid()).toEqual([]);
  expect(await state()).toMatchObject({ status: 'queued' });
});

test('a queued withdrawal whose address is listed later is paid only after a review', async () => {
  const { request, send, paid } = await setUp('50');
  const { id } = await send('10');
  const body = Buffer.from(`address\n${request.to}`);
  await operator.call(uploadScreeningList, { query: { name: 'Update' }, body });
  expect(await paid()).toEqual([]);
  expect((await operator.call(desk.listReviews, { query: {} })).items).toContainEqual(
    expect.objectContaining({ id, reason: 'screening' }),
  );
  await decide(operator, id, 'approve');
  expect(await paid()).toEqual(['10']);
});

test('settlement locks ledger accounts in id order', async () => {
  const { send, paid } = await setUp('50');
  await send('10');
  await world.runLoop('custody.send.ethereum');
  const connection = await world.ctx.pool.connect();
  onTestFinished(() => connection.release(true));
  const lockReserve = (asset: string) =>
    connection.query('select from ledger_accounts where id = $1 for update nowait', [
      reserveAccount(asset).id,
    ]);
  const waitersQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  await connection.query('begin');
  await lockReserve('eth');

  const payments = paid();
  await expect.poll(async () => (await connection.query(waitersQuery)).rowCount).toBeGreaterThan(0);

  await expect(lockReserve('usdt')).resolves.toMatchObject({ rowCount: 1 });
  await connection.query('rollback');
  expect(await payments).toEqual(['10']);
});
