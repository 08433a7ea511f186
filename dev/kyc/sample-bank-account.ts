import type { BankDetails } from '@sycee/domain/api/cashout';
import { getUser } from '../../server/src/auth/users';
import { saveBankAccount } from '../../server/src/cashout/bank-accounts';
import type { RunningServer } from '../../server/src/server';

export const SAMPLE_IBAN = 'DE89370400440532013000';

/** Saves a bank account for a verified user, without the emailed code. */
export const addSampleBankAccount = async (
  { ctx }: Pick<RunningServer, 'ctx'>,
  user: { id: string },
  currency: string,
  details: BankDetails = { kind: 'iban', iban: SAMPLE_IBAN, bic: '' },
) => saveBankAccount(ctx, await getUser(ctx, user.id), { currency, details });
