import { z } from 'zod';
import { evidenceSchema } from '../chat/evidence';
import { amountText } from '../money/units';
import { bytes, done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';
import { accountSummarySchema, noteSchema } from './operator';
import { orderBaseSchema, otcFeeSchema, roleSchema, rulingSchema } from './otc';

const partySchema = z.object({ account: accountSummarySchema, legalName: z.string() });

export const disputeSummarySchema = orderBaseSchema.extend({
  buyer: partySchema,
  seller: partySchema,
});
export type DisputeSummary = z.infer<typeof disputeSummarySchema>;

export const filedAppealSchema = z.object({
  id: z.uuid(),
  role: roleSchema,
  statement: z.string(),
  imageIds: z.array(z.uuid()),
  messages: z.array(evidenceSchema),
  createdAt: instant,
});
export type FiledAppeal = z.infer<typeof filedAppealSchema>;

export const disputeSchema = disputeSummarySchema.extend({
  paymentDetails: z.string(),
  appeals: z.array(filedAppealSchema),
});
export type Dispute = z.infer<typeof disputeSchema>;

export const listDisputes = endpoint({
  method: 'GET',
  path: '/operator/otc/disputes',
  summary: 'Disputed OTC orders, oldest first',
  access: 'operator',
  query: pageQuery,
  reply: pageOf(disputeSummarySchema),
});

export const getDispute = endpoint({
  method: 'GET',
  path: '/operator/otc/disputes/:id',
  summary: 'An appealed order with its frozen terms, both legal names and the evidence',
  access: 'operator',
  params: idParams,
  reply: disputeSchema,
});

export const getDisputeImage = endpoint({
  method: 'GET',
  path: '/operator/otc/disputes/:id/images/:imageId',
  summary: 'An image attached to an appeal, as a JPEG',
  access: 'operator',
  params: idParams.extend({ imageId: z.uuid() }),
  reply: bytes,
});

export const getDisputeAttachment = endpoint({
  method: 'GET',
  path: '/operator/otc/disputes/:id/appeals/:appealId/attachments/:messageId',
  summary: 'The photo, recording or video of a chat message that a party disclosed',
  access: 'operator',
  params: idParams.extend({ appealId: z.uuid(), messageId: z.uuid() }),
  reply: bytes,
});

export const resolveDispute = endpoint({
  method: 'POST',
  path: '/operator/otc/disputes/:id/ruling',
  summary: 'Release the escrow to the buyer or refund it to the seller. Both read the note',
  access: 'operator',
  params: idParams,
  body: z.object({ ruling: rulingSchema, note: noteSchema }),
  reply: done,
});

export const setOtcFee = endpoint({
  method: 'PUT',
  path: '/operator/otc/fee',
  summary: 'Set the percentage that advertisers pay on new OTC orders',
  access: 'operator',
  body: z.object({ feePercent: amountText }),
  reply: otcFeeSchema,
});
