import { z } from 'zod';
import { defineErrors } from '../errors';
import { decimalText } from '../money/units';
import { meSchema } from './auth';
import { endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';

export const operatorError = defineErrors({
  own_case: {
    status: 403,
    en: 'This case is your own. Another operator must decide it.',
    zh: '这是你本人的事项，须由其他运营人员处理。',
  },
  already_decided: {
    status: 409,
    en: 'This is no longer waiting for a decision.',
    zh: '该事项已处理，无需再次审核。',
  },
  note_required: { en: 'Write a note that says why.', zh: '请填写备注说明原因。' },
});

export const MAX_NOTE_LENGTH = 500;
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH).default('');
export const decisionSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  note: noteSchema,
});
export type Decision = z.infer<typeof decisionSchema>;

export const accountSummarySchema = meSchema.pick({
  id: true,
  publicId: true,
  email: true,
  displayName: true,
  role: true,
  kycStatus: true,
  frozen: true,
  createdAt: true,
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export const auditEntrySchema = z.object({
  id: z.number(),
  /** Null for the command line and for the server itself. */
  operator: z.object({ publicId: z.string(), displayName: z.string() }).nullable(),
  action: z.string(),
  subject: z.string(),
  note: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  createdAt: instant,
});
export type AuditLogEntry = z.infer<typeof auditEntrySchema>;

const searchText = z.string().trim().max(254);

export const getWaitingCounts = endpoint({
  method: 'GET',
  path: '/operator/waiting',
  summary: 'How many cases wait in each queue',
  access: 'operator',
  reply: z.record(z.string(), z.number()),
});

export const findAccounts = endpoint({
  method: 'GET',
  path: '/operator/accounts',
  summary: 'Accounts by Sycee ID, or by the start of an email or name; with no query, the frozen',
  access: 'operator',
  query: pageQuery.extend({ query: searchText.default('') }),
  reply: pageOf(accountSummarySchema),
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/operator/accounts/:id',
  summary: 'One account with its custodial balances',
  access: 'operator',
  params: idParams,
  reply: accountSummarySchema.extend({
    balances: z.array(z.object({ tokenId: z.string(), symbol: z.string(), amount: decimalText })),
  }),
});

export const setAccountFrozen = endpoint({
  method: 'PUT',
  path: '/operator/accounts/:id/frozen',
  summary: 'Freeze a custodial account, or lift the freeze',
  access: 'operator',
  params: idParams,
  body: z.object({ frozen: z.boolean(), note: noteSchema }),
  reply: accountSummarySchema,
});

export const listAuditLog = endpoint({
  method: 'GET',
  path: '/operator/audit',
  summary: 'What operators did, newest first',
  access: 'operator',
  query: pageQuery.extend({ query: searchText.default('') }),
  reply: pageOf(auditEntrySchema),
});
