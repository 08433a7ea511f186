import * as api from '@sycee/domain/api/cashout';
import * as consoleApi from '@sycee/domain/api/cashout-console';
import { setAccountFrozen } from '@sycee/domain/api/operator';
import { currencyOf } from '@sycee/domain/money/currency';
import { pow10, toDecimal } from '@sycee/domain/money/units';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { outcomeOf } from '../../../dev/world/outcome';
import { bankAccount } from '../../../server/src/convert/cash-accounts';
import { feeAccount, userAccount } from '../../../server/src/ledger/accounts';
import { readBalances } from '../../../server/src/ledger/balances';
import type { CashOutFixture } from './fixture';

export function describeBatches(fixture: CashOutFixture): void {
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

  describe('batches', () => {
    test('exports at once put each cash-out in one batch, and skip a frozen account', async () => {
      const [user, suspect] = [await createCustomer('DKK'), await createCustomer('DKK')];
      const approvedCashOuts = await Promise.all(
        ['10', '20', '30', '40'].map((amount) => user.request(amount)),
      );
      const [held, undecided] = [await suspect.request('99'), await suspect.request('98')];
      for (const cashOut of [...approvedCashOuts, held]) await decideCashOut(cashOut, 'approve');
      await getOperator().call(setAccountFrozen, {
        params: suspect,
        body: { frozen: true, note: 'Fraud report' },
      });
      expect(await outcomeOf(decideCashOut(undecided, 'approve'))).toBe('cashout_owner_blocked');
      expect(await getOperator().call(consoleApi.listExportable)).toContainEqual({
        currency: 'DKK',
        count: 4,
        total: '100',
      });

      const exports = await Promise.allSettled(
        [0, 1, 0, 1].map((at) => exportBatch('DKK', { via: getServers()[at] })),
      );
      const files = await Promise.all(
        exports.flatMap(({ value }) => (value ? readBatchRows(value) : [])),
      );
      expect(
        files
          .flat()
          .map((row) => row.Reference)
          .sort(),
      ).toEqual(approvedCashOuts.map((row) => row.reference).sort());
    });

    test.each(['JPY', 'CAD', 'KWD'])(
      'any run of actions conserves every unit of %s',
      async (currency) => {
        const { decimals } = currencyOf(currency);
        const fee = 3n;
        await setTerms(currency, '4', toDecimal(fee, decimals));
        const user = await createCustomer(currency);
        const actions = {
          cancel: (params) => user.call(api.cancelCashOut, { params }),
          approve: (params) => decideCashOut(params, 'approve'),
          export: () => exportBatch(currency),
          pay: (params) => settleCashOut(params, 'paid'),
          reject: (params) => decideCashOut(params, 'reject', 'No'),
          return: (params) => settleCashOut(params, 'returned'),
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
      const user = await createCustomer('PLN');
      const cashOut = await user.request('100');
      await decideCashOut(cashOut, 'approve');
      await exportBatch('PLN');
      await settleCashOut(cashOut, 'paid');
      expect(await settleCashOut(cashOut, 'returned', 'Account closed')).toMatchObject({
        reason: 'Account closed',
      });
      expect(await outcomeOf(settleCashOut(cashOut, 'returned'))).toBe('already_decided');
      expect(await outcomeOf(settleCashOut(cashOut, 'paid'))).toBe('already_decided');
      expect(await user.cash()).toBe('1000');
    });
  });
}
