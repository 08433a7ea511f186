import { type BankAccount, type BankDetails, cashOutError } from '@sycee/domain/api/cashout';
import { maskedNumber } from '@sycee/domain/cashout/bank-details';
import type { Caller } from '../auth/caller';
import { consumeCode, sendCode } from '../auth/email-codes';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { requireApprovedKyc, requireLegalName } from '../kyc/verified';
import { queueMail } from '../mail/queue-mail';
import type { Context } from '../runtime/context';
import { keyedHash, seal, unseal } from '../runtime/secrets';
import { bankAccountAddedLetter } from './letters';

const MAX_ACCOUNTS = 20;

type Owner = Caller['user'];
type NewAccount = Pick<BankAccount, 'currency' | 'details'>;

const purposeOf = (userId: string) => `bank-details/1:${userId}`;

export const openDetails = (
  ctx: Context,
  { userId, sealedDetails }: { userId: string; sealedDetails: Buffer },
): BankDetails => JSON.parse(unseal(ctx, purposeOf(userId), sealedDetails).toString());

const codeRequest = ({ id, email }: Owner, ip: string) => ({
  email,
  ip,
  purpose: {
    name: `add-bank-account:${id}`,
    action: { en: 'add a bank account to Sycee', zh: '在元宝添加银行账户' },
  },
});

const accountsOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('bankAccounts').selectAll().where('userId', '=', userId);

export async function readBankAccounts(ctx: Context, userId: string): Promise<BankAccount[]> {
  const rows = await accountsOf(ctx, userId).orderBy('id', 'desc').execute();
  if (rows.length === 0) return [];
  const holder = await requireLegalName(ctx, userId);
  return rows.map((row) => ({ ...row, holder, details: openDetails(ctx, row) }));
}

export const requireBankAccount = (ctx: Context, userId: string, id: string) =>
  accountsOf(ctx, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => cashOutError('bank_account_unknown'));

export async function sendBankAccountCode(ctx: Context, user: Owner, ip: string): Promise<void> {
  requireApprovedKyc(user);
  // Each account uses up a code, so this is where their number is bounded.
  const saved = await accountsOf(ctx, user.id).execute();
  if (saved.length >= MAX_ACCOUNTS) throw cashOutError('bank_accounts_full', { max: MAX_ACCOUNTS });
  await sendCode(ctx, codeRequest(user, ip), user.language);
}

export const saveBankAccount = (
  ctx: Context,
  user: Pick<Owner, 'id' | 'email' | 'language'>,
  { currency, details }: NewAccount,
): Promise<BankAccount> =>
  transact(ctx, async (tx) => {
    const identity =
      details.kind === 'iban' ? details.iban : `${details.bankCode}:${details.accountNumber}`;
    const { id } = await tx.db
      .insertInto('bankAccounts')
      .values({
        id: newId(),
        userId: user.id,
        currency,
        sealedDetails: seal(tx, purposeOf(user.id), JSON.stringify(details)),
        fingerprint: keyedHash(tx, 'bank-account', identity),
        createdAt: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => cashOutError('bank_account_exists'));
    await queueMail(tx, user, bankAccountAddedLetter(maskedNumber(details)));
    return { id, currency, details, holder: await requireLegalName(tx, user.id) };
  });

export async function addWithCode(
  ctx: Context,
  user: Owner,
  ip: string,
  { code, ...account }: NewAccount & { code: string },
): Promise<BankAccount> {
  requireApprovedKyc(user);
  await consumeCode(ctx, codeRequest(user, ip), code);
  return saveBankAccount(ctx, user, account);
}

export const forgetBankAccount = (ctx: Context, userId: string, id: string) =>
  ctx.db.deleteFrom('bankAccounts').where('userId', '=', userId).where('id', '=', id).execute();
