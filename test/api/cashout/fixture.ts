import * as api from '@sycee/domain/api/cashout';
import * as consoleApi from '@sycee/domain/api/cashout-console';
import Papa from 'papaparse';
import { afterEach, beforeAll, expect } from 'vitest';
import { addSampleBankAccount } from '../../../dev/kyc/sample-bank-account';
import { approveKyc } from '../../../dev/kyc/sample-identity';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';

export type CashOutFixture = ReturnType<typeof createCashOutFixture>;

/** Two servers on one database, and an operator. */
export function createCashOutFixture() {
  const world = testWorld();
  let operator: TestUser;
  let servers: { url: string }[] = [];
  beforeAll(async () => {
    operator = await world.signUp({ role: 'operator' });
    servers = [world, await world.addServer({ ROLE: 'api' })];
  });
  afterEach(async () => expect(await world.mismatches()).toEqual([]));

  // Batches gather a whole currency, so each test that exports has one to itself.
  async function createCustomer(currency = 'EUR', profile = {}) {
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

  const decideCashOut = (params, decision, note = '', by = operator) =>
    by.call(consoleApi.decideCashOut, { params, body: { decision, note } });
  const settleCashOut = (params, outcome, note = 'TRF-1', by = operator) =>
    by.call(consoleApi.settleCashOut, { params, body: { outcome, note } });
  const exportBatch = (currency, options) =>
    operator.call(consoleApi.createBatch, { body: { currency } }, options);
  const setTerms = (currency, minimum, fee) =>
    operator.call(consoleApi.setCashOutTerms, {
      body: { currency, minimum, fee, businessDays: 3 },
    });
  const parseCsvRows = (file) =>
    Papa.parse(file.toString(), { header: true, skipEmptyLines: true }).data;
  const readBatchRows = async (params) =>
    parseCsvRows(await operator.call(consoleApi.getBatchFile, { params }));

  return {
    world,
    getOperator: () => operator,
    getServers: () => servers,
    createCustomer,
    decideCashOut,
    settleCashOut,
    exportBatch,
    setTerms,
    parseCsvRows,
    readBatchRows,
  };
}
