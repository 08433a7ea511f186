import * as api from '@sycee/domain/api/cashout';
import { closeIncident, listIncidents } from '@sycee/domain/api/custody-console';
import { getTransaction } from '@sycee/domain/api/ledger';
import { getWaitingCounts, listAuditLog } from '@sycee/domain/api/operator';
import { describe, expect, test } from 'vitest';
import { SAMPLE_IBAN } from '../../../dev/kyc/sample-bank-account';
import { outcomeOf } from '../../../dev/world/outcome';
import { updateUser } from '../../../server/src/auth/users';
import { cashOutMigrations } from '../../../server/src/cashout/tables';
import { bankAccount } from '../../../server/src/convert/cash-accounts';
import { raiseIncident } from '../../../server/src/custody/incidents';
import { transact } from '../../../server/src/db/transact';
import { feeAccount } from '../../../server/src/ledger/accounts';
import { readBalances } from '../../../server/src/ledger/balances';
import type { CashOutFixture } from './fixture';

export function describeRequests(fixture: CashOutFixture): void {
  const {
    world,
    getOperator,
    getServers,
    createCustomer,
    decideCashOut,
    settleCashOut,
    exportBatch,
    setTerms,
    readBatchRows,
  } = fixture;

  describe('a cash-out', () => {
    test('is held, approved, exported and paid at the fee that was shown', async () => {
      await setTerms('CHF', '20', '1,50');
      const user = await createCustomer('CHF');
      const socket = await user.openSocket(getServers()[1]);
      const cashOut = await user.request('459,20');
      expect(cashOut).toMatchObject({
        amount: '459.2',
        fee: '1.5',
        payout: '457.7',
        to: 'DE89 •••• 3000',
      });
      expect(await user.cash()).toBe('540.8');
      expect((await getOperator().call(getWaitingCounts)).cashOuts).toBe(1);
      await setTerms('CHF', '20', '9');

      await decideCashOut(cashOut, 'approve');
      expect(await outcomeOf(user.call(api.cancelCashOut, { params: cashOut }))).toBe(
        'cashout_not_cancellable',
      );
      expect(await outcomeOf(settleCashOut(cashOut, 'paid'))).toBe('cashout_not_exported');
      const batch = await exportBatch('CHF');
      expect(batch).toMatchObject({ count: 1, open: 1, total: '457.7' });
      expect(await readBatchRows(batch)).toMatchObject([
        {
          Reference: cashOut.reference,
          Beneficiary: 'Café Müller, Roasters',
          IBAN: SAMPLE_IBAN,
          Amount: '457.70',
          Currency: 'CHF',
        },
      ]);
      expect(await outcomeOf(decideCashOut(cashOut, 'reject', 'Too late'))).toBe('already_decided');
      expect(await outcomeOf(settleCashOut(cashOut, 'paid', ' '))).toBe('note_required');
      await settleCashOut(cashOut, 'paid', 'TRF-77');

      const paid = await user.call(api.getCashOut, { params: cashOut });
      expect(paid.timeline.map(({ status }) => status)).toEqual([
        'requested',
        'approved',
        'sent',
        'paid',
      ]);
      expect(await user.call(getTransaction, { params: cashOut })).toMatchObject({
        type: 'cashout',
        status: 'confirmed',
        amount: '457.7',
        fee: '1.5',
      });
      expect(await readBalances(world.ctx, [bankAccount('CHF'), feeAccount('CHF')])).toEqual([
        45770n,
        150n,
      ]);
      expect(await outcomeOf(readBatchRows(batch))).toBe('cashout_batch_empty');
      const log = await getOperator().call(listAuditLog, { query: { query: cashOut.reference } });
      expect(log.items.map(({ action }) => action)).toEqual(['cashout.paid', 'cashout.approve']);
      await expect.poll(() => socket.received(api.cashOutUpdated)).toHaveLength(4);
      await expect.poll(() => JSON.stringify(world.inbox.read(user.email))).toContain('TRF-77');
    });

    test('is refused with the reason, and nothing moves', async () => {
      await setTerms('GBP', '10', '2');
      const user = await createCustomer('GBP');
      const amounts = ['9.99', '1000.01', '10.001', '1,000', '-20'];
      expect(await Promise.all(amounts.map((amount) => outcomeOf(user.request(amount))))).toEqual([
        'cashout_below_minimum',
        'insufficient_funds',
        'amount_too_precise',
        'amount_ambiguous',
        'amount_invalid',
      ]);
      expect(await outcomeOf(user.request('50', { maxFee: '1.99' }))).toBe('cashout_fee_changed');
      expect(await outcomeOf(setTerms('GBP', '2', '2'))).toBe('cashout_fee_over_minimum');
      await updateUser(world.ctx, user.id, { kycStatus: 'pending' });
      expect(await outcomeOf(user.request('50'))).toBe('kyc_required');
      expect([await user.cash(), (await user.call(api.listCashOuts)).items]).toEqual(['1000', []]);
    });

    test('is not seen or cancelled by a stranger, nor decided by its owner', async () => {
      const [owner, stranger] = [
        await createCustomer('NOK', { role: 'operator' }),
        await world.signUp(),
      ];
      const params = await owner.request('50');
      expect(await outcomeOf(stranger.call(api.getCashOut, { params }))).toBe('not_found');
      expect(await outcomeOf(stranger.call(api.cancelCashOut, { params }))).toBe('not_found');
      expect(await outcomeOf(decideCashOut(params, 'approve', '', owner))).toBe('own_case');
      await decideCashOut(params, 'approve');
      await exportBatch('NOK');
      expect(await outcomeOf(settleCashOut(params, 'returned', 'Closed', owner))).toBe('own_case');
    });

    test('cannot be cancelled until a database restore has been reviewed', async () => {
      const user = await createCustomer();
      const params = await user.request('50');
      await transact(world.ctx, (tx) =>
        raiseIncident(tx, { key: 'restore', kind: 'restored', asset: null }),
      );
      expect(await outcomeOf(user.call(api.cancelCashOut, { params }))).toBe(
        'cashout_cancel_paused',
      );

      const [incident] = (await getOperator().call(listIncidents, { query: {} })).items;
      await getOperator().call(closeIncident, {
        params: incident,
        body: { amount: '0', note: 'Checked' },
      });
      expect(await user.call(api.cancelCashOut, { params })).toMatchObject({ status: 'cancelled' });
    });

    test('that is refunded shows no fee in Activity', async () => {
      await setTerms('NZD', '10', '2');
      const user = await createCustomer('NZD');
      const { id } = await user.request('50');
      await user.call(api.cancelCashOut, { params: { id } });
      const transaction = await user.call(getTransaction, { params: { id } });
      expect(transaction).toMatchObject({ status: 'failed', fee: '0' });
    });

    test('that an earlier version refunded loses its fee in a migration, and an open one does not', async () => {
      await setTerms('NZD', '10', '2');
      const user = await createCustomer('NZD');
      const [refunded, open] = [await user.request('50'), await user.request('50')];
      await user.call(api.cancelCashOut, { params: refunded });
      await world.ctx.pool.query(`update transactions set fee = '2' where id = $1`, [refunded.id]);

      await world.ctx.pool.query(cashOutMigrations['0521_refunded_cashout_fees']);

      const readFee = async (params: api.CashOut) =>
        (await user.call(getTransaction, { params })).fee;
      expect([await readFee(refunded), await readFee(open)]).toEqual(['0', '2']);
    });

    test('sent many times at once holds once, and several cannot overdraw', async () => {
      const user = await createCustomer();
      const many = (options) =>
        Array.from({ length: 12 }, (_, index) =>
          user.request('300', {}, { ...options, via: getServers()[index % 2] }),
        );
      const repeats = await Promise.all(many({ idempotencyKey: 'same' }));
      expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
      const outcomes = await Promise.all(many({}).map(outcomeOf));
      expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(2);
      expect(await user.cash()).toBe('100');
    });

    test('cancelled, rejected and approved at once is refunded exactly once', async () => {
      const user = await createCustomer();
      const params = await user.request('400');
      const cancel = (via) => user.call(api.cancelCashOut, { params }, { via });
      await Promise.all(
        [
          ...getServers().map(cancel),
          decideCashOut(params, 'approve'),
          decideCashOut(params, 'reject', 'No'),
        ].map(outcomeOf),
      );
      expect(await user.cash()).toBe('1000');
      expect(await user.call(getTransaction, { params })).toMatchObject({ status: 'failed' });
    });

    test('whose server is killed halfway leaves nothing behind, and the retry holds once', async () => {
      const user = await createCustomer();
      const child = await world.spawnServer({ ROLE: 'api' });
      const blocker = await world.ctx.pool.connect();
      await blocker.query('begin');
      await blocker.query('select from ledger_accounts where owner = $1 for update', [user.id]);
      const lost = user.request('400', {}, { idempotencyKey: 'k', via: child }).catch(() => 'lost');
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
      await expect.poll(async () => (await world.ctx.pool.query(waiting)).rowCount).toBe(1);
      await child.kill();
      await blocker.query('rollback');
      blocker.release();
      expect([await lost, await user.cash()]).toEqual(['lost', '1000']);

      await user.request('400', {}, { idempotencyKey: 'k' });
      expect((await user.call(api.listCashOuts)).items).toHaveLength(1);
      expect(await user.cash()).toBe('600');
    });
  });
}
