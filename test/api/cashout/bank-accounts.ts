import * as api from '@sycee/domain/api/cashout';
import { describe, expect, test } from 'vitest';
import { SAMPLE_IBAN } from '../../../dev/kyc/sample-bank-account';
import { approveKyc } from '../../../dev/kyc/sample-identity';
import { outcomeOf } from '../../../dev/world/outcome';
import type { CashOutFixture } from './fixture';

export function describeBankAccounts(fixture: CashOutFixture): void {
  const { world, createCustomer, decideCashOut, exportBatch, readBatchRows } = fixture;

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
      const [owner, stranger] = [await createCustomer('SEK'), await createCustomer('SEK')];
      expect(await outcomeOf(stranger.request('50', { bankAccountId: owner.account.id }))).toBe(
        'bank_account_unknown',
      );
      await stranger.call(api.removeBankAccount, { params: owner.account });
      const cashOut = await owner.request('50');
      await owner.call(api.removeBankAccount, { params: owner.account });
      expect(await owner.call(api.listBankAccounts)).toEqual([]);
      await decideCashOut(cashOut, 'approve');
      expect(await readBatchRows(await exportBatch('SEK'))).toMatchObject([{ IBAN: SAMPLE_IBAN }]);
    });
  });
}
