import { isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { defineErrors } from '../errors';
import { currencyCode } from '../money/currency';
import { amountText, decimalText } from '../money/units';
import { toHalfWidth } from '../text';
import { oneTimeCodeSchema } from './auth';
import { bytes, done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { socketEvent } from './socket';

export const cashOutError = defineErrors({
  bank_account_exists: {
    status: 409,
    en: 'You have already saved this bank account.',
    zh: '你已保存过该银行账户。',
  },
  bank_accounts_full: {
    status: 409,
    en: 'You can save {{max}} bank accounts. Remove one first.',
    zh: '最多可保存 {{max}} 个银行账户，请先移除一个。',
  },
  bank_account_unknown: {
    status: 404,
    en: 'This bank account is no longer saved. Choose another.',
    zh: '该银行账户已移除，请选择其他账户。',
  },
  cashout_below_minimum: {
    en: 'The least you can cash out is {{minimum}} {{currency}}.',
    zh: '最低提现金额为 {{minimum}} {{currency}}。',
  },
  cashout_fee_changed: {
    status: 409,
    en: 'The fee is now {{fee}} {{currency}}. Review the cash-out again.',
    zh: '手续费已变为 {{fee}} {{currency}}，请重新确认。',
  },
  cashout_not_cancellable: {
    status: 409,
    en: 'This cash-out has been reviewed and can no longer be cancelled.',
    zh: '该提现已审核，无法取消。',
  },
  cashout_cancel_paused: {
    status: 409,
    en: 'We are checking recent payments, so this cannot be cancelled right now. Try again later.',
    zh: '我们正在核对近期的付款，暂时无法取消，请稍后再试。',
  },
  cashout_owner_blocked: {
    status: 409,
    en: 'This account is frozen or its identity is not verified, so it cannot be paid.',
    zh: '该账户已冻结或未通过身份认证，暂不能付款。',
  },
  cashout_not_exported: {
    status: 409,
    en: 'This cash-out is not in a batch yet.',
    zh: '该提现尚未导出到批次。',
  },
  cashout_batch_empty: {
    status: 409,
    en: 'There are no cash-outs left to send to the bank.',
    zh: '没有待提交银行的提现。',
  },
  cashout_fee_over_minimum: {
    en: 'The minimum must be more than the fee.',
    zh: '最低金额必须高于手续费。',
  },
  statement_range_backwards: {
    en: 'The first day is after the last day.',
    zh: '开始日期晚于结束日期。',
  },
  statement_too_long: {
    en: 'These dates cover more than {{max}} transactions. Choose a shorter range.',
    zh: '该时间段内的交易超过 {{max}} 笔，请缩短范围。',
  },
});

/** Bank details are printed in groups, and pasted with whatever stood between them. */
const bankText = z
  .string()
  .max(80)
  .overwrite((text) =>
    toHalfWidth(text)
      .replace(/[\s\p{Cf}\p{Pd}.]/gu, '')
      .toUpperCase(),
  );

const bankFields = {
  iban: bankText
    .overwrite((text) => text.replace(/^IBAN:?/, ''))
    .refine((iban) => isValidIBAN(iban), 'Not a valid IBAN'),
  bic: bankText.refine((bic) => bic === '' || isValidBIC(bic), 'Not a valid BIC'),
  accountNumber: bankText.regex(/^(?=.*\d)[A-Z\d]{4,34}$/),
  bankCode: bankText.regex(/^[A-Z\d]{3,15}$/),
};

export const bankDetailsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('iban'), iban: bankFields.iban, bic: bankFields.bic.default('') }),
  z.object({
    kind: z.literal('local'),
    accountNumber: bankFields.accountNumber,
    bankCode: bankFields.bankCode,
  }),
]);
export type BankDetails = z.infer<typeof bankDetailsSchema>;

export const bankAccountSchema = z.object({
  id: z.uuid(),
  currency: z.string(),
  holder: z.string(),
  details: bankDetailsSchema,
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const cashOutTermsSchema = z.object({
  currency: z.string(),
  minimum: decimalText,
  /** Flat, and taken out of the amount. */
  fee: decimalText,
  businessDays: z.number().int().min(1).max(30),
});
export type CashOutTerms = z.infer<typeof cashOutTermsSchema>;

export const cashOutStatusSchema = z.enum([
  'requested',
  'approved',
  'sent',
  'paid',
  'cancelled',
  'rejected',
  'returned',
]);
export type CashOutStatus = z.infer<typeof cashOutStatusSchema>;

export const cashOutSchema = z.object({
  /** Also the id of its row in Activity. */
  id: z.uuid(),
  reference: z.string(),
  status: cashOutStatusSchema,
  currency: z.string(),
  /** What leaves the balance: `payout` plus `fee`. */
  amount: decimalText,
  fee: decimalText,
  payout: decimalText,
  holder: z.string(),
  /** The account, masked. */
  to: z.string(),
  /** The bank's own reference, once paid. */
  bankReference: z.string().nullable(),
  /** Why it was rejected or returned. */
  reason: z.string().nullable(),
  timeline: z.array(z.object({ status: cashOutStatusSchema, at: instant })),
  createdAt: instant,
});
export type CashOut = z.infer<typeof cashOutSchema>;

export const listBankAccounts = endpoint({
  method: 'GET',
  path: '/bank-accounts',
  summary: 'Saved bank accounts',
  access: 'trusted',
  reply: z.array(bankAccountSchema),
});

export const requestBankAccountCode = endpoint({
  method: 'POST',
  path: '/bank-accounts/code',
  summary: 'Email the code that adding a bank account needs',
  access: 'trusted',
  reply: done,
});

export const addBankAccount = endpoint({
  method: 'POST',
  path: '/bank-accounts',
  summary: 'Save a bank account, held in the verified name',
  access: 'trusted',
  body: z.object({ currency: currencyCode, details: bankDetailsSchema, code: oneTimeCodeSchema }),
  reply: bankAccountSchema,
});

export const removeBankAccount = endpoint({
  method: 'DELETE',
  path: '/bank-accounts/:id',
  summary: 'Forget a bank account. Cash-outs already requested still go to it',
  access: 'trusted',
  params: idParams,
  reply: done,
});

export const getCashOutTerms = endpoint({
  method: 'GET',
  path: '/cash-outs/terms',
  summary: 'The minimum, fee and time of a cash-out',
  access: 'public',
  query: z.object({ currency: currencyCode }),
  reply: cashOutTermsSchema,
});

export const requestCashOut = endpoint({
  method: 'POST',
  path: '/cash-outs',
  summary: 'Hold cash for a transfer to a saved bank account',
  access: 'trusted',
  idempotent: true,
  /** `maxFee` is the fee that the user was shown. */
  body: z.object({ bankAccountId: z.uuid(), amount: amountText, maxFee: amountText }),
  reply: cashOutSchema,
});

export const listCashOuts = endpoint({
  method: 'GET',
  path: '/cash-outs',
  summary: 'Cash-outs, newest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(cashOutSchema),
});

export const getCashOut = endpoint({
  method: 'GET',
  path: '/cash-outs/:id',
  summary: 'One cash-out with its timeline',
  access: 'user',
  params: idParams,
  reply: cashOutSchema,
});

export const cancelCashOut = endpoint({
  method: 'POST',
  path: '/cash-outs/:id/cancel',
  summary: 'Take a cash-out back before it is approved',
  access: 'trusted',
  params: idParams,
  reply: cashOutSchema,
});

export const getStatement = endpoint({
  method: 'GET',
  path: '/statement',
  summary: 'Custodial activity between two days, both included, as CSV',
  access: 'user',
  query: z.object({
    from: z.iso.date(),
    to: z.iso.date(),
    /** An IANA name, such as `Asia/Shanghai`. */
    timeZone: z.string().max(60).default('UTC'),
  }),
  reply: bytes,
});

export const cashOutUpdated = socketEvent('cashout.updated', z.object({ id: z.uuid() }));
