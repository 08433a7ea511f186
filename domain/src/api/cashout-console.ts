import { z } from 'zod';
import { currencyCode } from '../money/currency';
import { amountText, decimalText } from '../money/units';
import { cashOutSchema, cashOutStatusSchema, cashOutTermsSchema } from './cashout';
import { bytes, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { accountSummarySchema, decisionSchema, noteSchema } from './operator';

export const cashOutCaseSchema = cashOutSchema.extend({ user: accountSummarySchema });
export type CashOutCase = z.infer<typeof cashOutCaseSchema>;

const totalSchema = z.object({ currency: z.string(), count: z.number(), total: decimalText });
export const batchSchema = totalSchema.extend({
  id: z.uuid(),
  reference: z.string(),
  /** How many are not yet marked paid or returned. */
  open: z.number(),
  createdAt: instant,
});
export type CashOutBatch = z.infer<typeof batchSchema>;

export const listCashOutCases = endpoint({
  method: 'GET',
  path: '/operator/cash-outs',
  summary: 'Cash-outs of one status or one batch, oldest first',
  access: 'operator',
  query: pageQuery.extend({ status: cashOutStatusSchema.optional(), batchId: z.uuid().optional() }),
  reply: pageOf(cashOutCaseSchema),
});

export const decideCashOut = endpoint({
  method: 'POST',
  path: '/operator/cash-outs/:id/decision',
  summary:
    'Approve, or reject and refund until it is in a batch. The user reads a rejection’s note',
  access: 'operator',
  params: idParams,
  body: decisionSchema,
  reply: cashOutSchema,
});

export const settleCashOut = endpoint({
  method: 'POST',
  path: '/operator/cash-outs/:id/settlement',
  summary: 'Mark it paid, with the bank’s reference as the note, or returned, with the reason',
  access: 'operator',
  params: idParams,
  body: z.object({ outcome: z.enum(['paid', 'returned']), note: noteSchema }),
  reply: cashOutSchema,
});

export const listExportable = endpoint({
  method: 'GET',
  path: '/operator/cash-out-batches/ready',
  summary: 'What waits for a batch, by currency',
  access: 'operator',
  reply: z.array(totalSchema),
});

export const createBatch = endpoint({
  method: 'POST',
  path: '/operator/cash-out-batches',
  summary: 'Put the approved cash-outs of one currency into a new batch',
  access: 'operator',
  idempotent: true,
  body: z.object({ currency: currencyCode }),
  reply: batchSchema,
});

export const listBatches = endpoint({
  method: 'GET',
  path: '/operator/cash-out-batches',
  summary: 'Batches, newest first',
  access: 'operator',
  query: pageQuery,
  reply: pageOf(batchSchema),
});

export const getBatch = endpoint({
  method: 'GET',
  path: '/operator/cash-out-batches/:id',
  summary: 'One batch',
  access: 'operator',
  params: idParams,
  reply: batchSchema,
});

export const getBatchFile = endpoint({
  method: 'GET',
  path: '/operator/cash-out-batches/:id/file',
  summary: 'The CSV for the bank. Rows already paid or returned are left out',
  access: 'operator',
  params: idParams,
  reply: bytes,
});

export const listCashOutTerms = endpoint({
  method: 'GET',
  path: '/operator/cash-out-terms',
  summary: 'The terms of each currency that is turned on or has its own',
  access: 'operator',
  reply: z.array(cashOutTermsSchema),
});

export const setCashOutTerms = endpoint({
  method: 'PUT',
  path: '/operator/cash-out-terms',
  summary: 'Set the minimum, fee and time of one currency',
  access: 'operator',
  body: cashOutTermsSchema.extend({ currency: currencyCode, minimum: amountText, fee: amountText }),
  reply: cashOutTermsSchema,
});
