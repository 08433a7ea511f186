import * as api from '@sycee/domain/api/cashout';
import * as consoleApi from '@sycee/domain/api/cashout-console';
import { convert, quoteConversion } from '@sycee/domain/api/convert';
import { closeIncident, listIncidents } from '@sycee/domain/api/custody-console';
import { getTransaction, sendTransfer } from '@sycee/domain/api/ledger';
import { getWaitingCounts, listAuditLog, setAccountFrozen } from '@sycee/domain/api/operator';
import { currencyOf } from '@sycee/domain/money/currency';
import { pow10, toDecimal } from '@sycee/domain/money/units';
import { DAY, HOUR } from '@sycee/domain/time';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { addSampleBankAccount, SAMPLE_IBAN } from '../../../dev/kyc/sample-bank-account';
import { approveKyc } from '../../../dev/kyc/sample-identity';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';
import { bankAccount } from '../convert/cash-accounts';
import { raiseIncident } from '../custody/incidents';
import { transact } from '../db/transact';
import { feeAccount, userAccount } from '../ledger/accounts';
import { readBalances } from '../ledger/balances';

const world = testWorld();
let operator: TestUser;
let servers = [];
beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
  servers = [world, await world.addServer({ ROLE: 'api' })];
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

// Batches gather a whole currency, so each test that exports has one to itself.
async function customer(currency = 'EUR', profile = {}) {
  const user = await world.signUp(profile);
  await approveKyc(world, user, 'Café Müller, Roasters');
  await world.credit(user, currency, '1000');
  const account = await addSampleBankAccount(world, user, currency);
  const request = (amount, changes = {}, options = {}) =>
    user.call(
      api.requestCashOut,
      { body: { bankAccountId: account.id, amount, maxFee: '5', ...changes } },
      options,
    );
  return { ...user, account, request, cash: () => user.balance(currency) };
}

const decide = (params, decision, note = '', by = operator) =>
  by.call(consoleApi.decideCashOut, { params, body: { decision, note } });
const settle = (params, outcome, note = 'TRF-1', by = operator) =>
  by.call(consoleApi.settleCashOut, { params, body: { outcome, note } });
const exportBatch = (currency, options) =>
  operator.call(consoleApi.createBatch, { body: { currency } }, options);
const setTerms = (currency, minimum, fee) =>
  operator.call(consoleApi.setCashOutTerms, { body: { currency, minimum, fee, businessDays: 3 } });
const rowsOf = (file) => Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
const batchRows = async (params) =>
  rowsOf(await operator.call(consoleApi.getBatchFile, { params }));

describe('a bank account', () => {
  const iban = { kind: 'iban', iban: ' iban: de89 3704-0044\u00a00532 0130 00' };
  const add = (user, code, details = iban) =>
    user.call(api.addBankAccount, { body: { currency: 'eur', details, code } });

  test('needs approved KYC and a fresh emailed code, and is encrypted at rest', async () => {
    const user = await world.signUp();
    expect(await outcomeOf(user.call(api.requestBankAccountCode))).toBe('kyc_required');
    await approveKyc(world, user, 'Lantern Books');
    expect(await outcomeOf(add(user, '123456'))).toBe('code_wrong');

    await user.call(api.requestBankAccountCode);
    const code = world.inbox.latestCode(user.email);
    const mistyped = { kind: 'iban', iban: SAMPLE_IBAN.replace('37', '73') };
    expect(await outcomeOf(add(user, code, mistyped))).toBe('invalid_request');
    expect(await add(user, code)).toMatchObject({
      currency: 'EUR',
      holder: 'Lantern Books',
      details: { iban: SAMPLE_IBAN },
    });
    expect(await outcomeOf(add(user, code))).toBe('code_wrong');
    await user.call(api.requestBankAccountCode);
    expect(await outcomeOf(add(user, world.inbox.latestCode(user.email)))).toBe(
      'bank_account_exists',
    );

    const { rows } = await world.ctx.pool.query(
      'select a::text as stored from bank_accounts a where user_id = $1',
      [user.id],
    );
    expect(rows).toHaveLength(1);
    expect(rows[0].stored).not.toContain(SAMPLE_IBAN);
    expect(rows[0].stored).not.toContain(Buffer.from(SAMPLE_IBAN).toString('hex'));
  });

  test('is its owner’s alone, and removing it leaves a cash-out on its way', async () => {
    const [owner, stranger] = [await customer('SEK'), await customer('SEK')];
    expect(await outcomeOf(stranger.request('50', { bankAccountId: owner.account.id }))).toBe(
      'bank_account_unknown',
    );
    await stranger.call(api.removeBankAccount, { params: owner.account });
    const cashOut = await owner.request('50');
    await owner.call(api.removeBankAccount, { params: owner.account });
    expect(await owner.call(api.listBankAccounts)).toEqual([]);
    await decide(cashOut, 'approve');
    expect(await batchRows(await exportBatch('SEK'))).toMatchObject([{ IBAN: SAMPLE_IBAN }]);
  });
});

describe('a cash-out', () => {
  test('is held, approved, exported and paid at the fee that was shown', async () => {
    await setTerms('CHF', '20', '1,50');
    const user = await customer('CHF');
    const socket = await user.openSocket(servers[1]);
    const cashOut = await user.request('459,20');
    expect(cashOut).toMatchObject({
      amount: '459.2',
      fee: '1.5',
      payout: '457.7',
      to: 'DE89 •••• 3000',
    });
    expect(await user.cash()).toBe('540.8');
    expect((await operator.call(getWaitingCounts)).cashOuts).toBe(1);
    await setTerms('CHF', '20', '9');

    await decide(cashOut, 'approve');
    expect(await outcomeOf(user.call(api.cancelCashOut, { params: cashOut }))).toBe(
      'cashout_not_cancellable',
    );
    expect(await outcomeOf(settle(cashOut, 'paid'))).toBe('cashout_not_exported');
    const batch = await exportBatch('CHF');
    expect(batch).toMatchObject({ count: 1, open: 1, total: '457.7' });
    expect(await batchRows(batch)).toMatchObject([
      {
        Reference: cashOut.reference,
        Beneficiary: 'Café Müller, Roasters',
        IBAN: SAMPLE_IBAN,
        Amount: '457.70',
        Currency: 'CHF',
      },
    ]);
    expect(await outcomeOf(decide(cashOut, 'reject', 'Too late'))).toBe('already_decided');
    expect(await outcomeOf(settle(cashOut, 'paid', ' '))).toBe('note_required');
    await settle(cashOut, 'paid', 'TRF-77');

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
    expect(await outcomeOf(batchRows(batch))).toBe('cashout_batch_empty');
    const log = await operator.call(listAuditLog, { query: { query: cashOut.reference } });
    expect(log.items.map(({ action }) => action)).toEqual(['cashout.paid', 'cashout.approve']);
    await expect.poll(() => socket.received(api.cashOutUpdated)).toHaveLength(4);
    await expect.poll(() => JSON.stringify(world.inbox.read(user.email))).toContain('TRF-77');
  });

  test('is refused with the reason, and nothing moves', async () => {
    await setTerms('GBP', '10', '2');
    const user = await customer('GBP');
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
    const [owner, stranger] = [await customer('NOK', { role: 'operator' }), await world.signUp()];
    const params = await owner.request('50');
    expect(await outcomeOf(stranger.call(api.getCashOut, { params }))).toBe('not_found');
    expect(await outcomeOf(stranger.call(api.cancelCashOut, { params }))).toBe('not_found');
    expect(await outcomeOf(decide(params, 'approve', '', owner))).toBe('own_case');
    await decide(params, 'approve');
    await exportBatch('NOK');
    expect(await outcomeOf(settle(params, 'returned', 'Closed', owner))).toBe('own_case');
  });

  test('cannot be cancelled until a database restore has been reviewed', async () => {
    const user = await customer();
    const params = await user.request('50');
    await transact(world.ctx, (tx) =>
      raiseIncident(tx, { key: 'restore', kind: 'restored', asset: null }),
    );
    expect(await outcomeOf(user.call(api.cancelCashOut, { params }))).toBe('cashout_cancel_paused');

    const [incident] = (await operator.call(listIncidents, { query: {} })).items;
    await operator.call(closeIncident, {
      params: incident,
      body: { amount: '0', note: 'Checked' },
    });
    expect(await user.call(api.cancelCashOut, { params })).toMatchObject({ status: 'cancelled' });
  });

  test('sent many times at once holds once, and several cannot overdraw', async () => {
    const user = await customer();
    const many = (options) =>
      Array.from({ length: 12 }, (_, index) =>
        user.request('300', {}, { ...options, via: servers[index % 2] }),
      );
    const repeats = await Promise.all(many({ idempotencyKey: 'same' }));
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
    const outcomes = await Promise.all(many({}).map(outcomeOf));
    expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(2);
    expect(await user.cash()).toBe('100');
  });

  test('cancelled, rejected and approved at once is refunded exactly once', async () => {
    const user = await customer();
    const params = await user.request('400');
    const cancel = (via) => user.call(api.cancelCashOut, { params }, { via });
    await Promise.all(
      [...servers.map(cancel), decide(params, 'approve'), decide(params, 'reject', 'No')].map(
        outcomeOf,
      ),
    );
    expect(await user.cash()).toBe('1000');
    expect(await user.call(getTransaction, { params })).toMatchObject({ status: 'failed' });
  });

  test('whose server is killed halfway leaves nothing behind, and the retry holds once', async () => {
    const user = await customer();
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

describe('batches', () => {
  test('exports at once put each cash-out in one batch, and skip a frozen account', async () => {
    const [user, suspect] = [await customer('DKK'), await customer('DKK')];
    const wanted = await Promise.all(
      ['10', '20', '30', '40'].map((amount) => user.request(amount)),
    );
    const [held, undecided] = [await suspect.request('99'), await suspect.request('98')];
    for (const cashOut of [...wanted, held]) await decide(cashOut, 'approve');
    await operator.call(setAccountFrozen, {
      params: suspect,
      body: { frozen: true, note: 'Fraud report' },
    });
    expect(await outcomeOf(decide(undecided, 'approve'))).toBe('cashout_owner_blocked');
    expect(await operator.call(consoleApi.listExportable)).toContainEqual({
      currency: 'DKK',
      count: 4,
      total: '100',
    });

    const exports = await Promise.allSettled(
      [0, 1, 0, 1].map((at) => exportBatch('DKK', { via: servers[at] })),
    );
    const files = await Promise.all(
      exports.flatMap(({ value }) => (value ? batchRows(value) : [])),
    );
    expect(
      files
        .flat()
        .map((row) => row.Reference)
        .sort(),
    ).toEqual(wanted.map((row) => row.reference).sort());
  });

  test.each(['JPY', 'CAD', 'KWD'])(
    'any run of actions conserves every unit of %s',
    async (currency) => {
      const { decimals } = currencyOf(currency);
      const fee = 3n;
      await setTerms(currency, '4', toDecimal(fee, decimals));
      const user = await customer(currency);
      const actions = {
        cancel: (params) => user.call(api.cancelCashOut, { params }),
        approve: (params) => decide(params, 'approve'),
        export: () => exportBatch(currency),
        pay: (params) => settle(params, 'paid'),
        reject: (params) => decide(params, 'reject', 'No'),
        return: (params) => settle(params, 'returned'),
      };
      const runs = fc.tuple(
        fc.bigInt(4n * pow10(decimals), 60n * pow10(decimals)),
        fc.array(fc.constantFrom(...Object.keys(actions)), { minLength: 3, maxLength: 3 }),
      );
      const totals = { kept: 1000n * pow10(decimals), bank: 0n, fees: 0n };
      for (const [index, [units, racing]] of fc
        .sample(runs, { seed: decimals, numRuns: 12 })
        .entries()) {
        const params = await user.request(toDecimal(units, decimals));
        for (const name of ['approve', 'export', 'pay'].slice(0, index % 4))
          await actions[name](params);
        await Promise.all(racing.map((name) => outcomeOf(actions[name](params))));
        const { status } = await user.call(api.getCashOut, { params });
        if (!['cancelled', 'rejected', 'returned'].includes(status)) totals.kept -= units;
        if (status === 'paid')
          Object.assign(totals, { bank: totals.bank + units - fee, fees: totals.fees + fee });
      }
      const accounts = [
        userAccount(user.id, currency),
        bankAccount(currency),
        feeAccount(currency),
      ];
      expect(await readBalances(world.ctx, accounts)).toEqual(Object.values(totals));
    },
  );

  test('a transfer that comes back after it was paid is refunded with its fee, once', async () => {
    await setTerms('PLN', '10', '2');
    const user = await customer('PLN');
    const cashOut = await user.request('100');
    await decide(cashOut, 'approve');
    await exportBatch('PLN');
    await settle(cashOut, 'paid');
    expect(await settle(cashOut, 'returned', 'Account closed')).toMatchObject({
      reason: 'Account closed',
    });
    expect(await outcomeOf(settle(cashOut, 'returned'))).toBe('already_decided');
    expect(await outcomeOf(settle(cashOut, 'paid'))).toBe('already_decided');
    expect(await user.cash()).toBe('1000');
  });
});

test('a statement keeps the rates and fees of the time, by local day, with names as text', async () => {
  world.clock.advance(DAY - (world.clock.now().getTime() % DAY) + 20 * HOUR);
  const day = world.clock.now().toISOString().slice(0, 10);
  const [user, sender] = [await customer('USD'), await world.signUp({ displayName: '=1+1' })];
  await world.credit(sender, 'eth', '1');
  await world.credit('reserve', 'USD', '5000');
  await sender.call(sendTransfer, { body: { to: user.publicId, asset: 'eth', amount: '1' } });
  world.rates.set('eth', '3000');
  await world.runLoop('prices');
  const quote = await user.call(quoteConversion, {
    body: { asset: 'eth', amount: '1', fiat: 'USD' },
  });
  await user.call(convert, { body: quote });
  const { reference } = await user.request('500');
  world.rates.set('eth', '2900');
  await world.runLoop('prices');

  const statement = async (query) =>
    rowsOf(await user.call(api.getStatement, { query: { from: day, to: day, ...query } }));
  expect(await statement()).toMatchObject([
    {
      'Time (UTC)': expect.stringContaining(`${day} 20:0`),
      Received: '1',
      'Other party': `'=1+1 · ${sender.publicId}`,
    },
    {
      Type: 'Conversion',
      Sent: '1',
      Received: '2985',
      Fee: '15',
      Rate: '3000',
      'Rate pair': 'ETH/USD',
    },
    { Type: 'Cash-out', Status: 'Pending', Sent: '500', 'Sent asset': 'USD', Reference: reference },
  ]);
  expect(await statement({ timeZone: 'Asia/Shanghai' })).toEqual([]);
  expect(await statement({ timeZone: 'Asia/Shanghai', to: '2099-12-31' })).toHaveLength(3);
  expect(await outcomeOf(statement({ to: '2001-01-01' }))).toBe('statement_range_backwards');
  expect(await outcomeOf(statement({ timeZone: 'Nowhere' }))).toBe('invalid_request');
});
