import { z } from 'zod';
import { disclosureSchema } from '../chat/evidence';
import { bytes, endpoint } from './endpoint';
import { MAX_IMAGE_BYTES } from './files';
import { idReply, orderAction } from './otc';

export const MAX_STATEMENT_LENGTH = 2000;
export const MAX_APPEAL_IMAGES = 4;

export const uploadAppealImage = endpoint({
  ...orderAction,
  path: '/otc/orders/:id/images',
  summary: 'Upload an image for your next appeal statement, up to 10 MB',
  body: bytes,
  bodyLimit: MAX_IMAGE_BYTES,
  reply: idReply,
});

export const appealSchema = z.object({
  statement: z.string().trim().min(1).max(MAX_STATEMENT_LENGTH),
  imageIds: z.array(z.uuid()).max(MAX_APPEAL_IMAGES).default([]),
  disclosure: disclosureSchema.default([]),
});
export type Appeal = z.infer<typeof appealSchema>;

export const appealOrder = endpoint({
  ...orderAction,
  path: '/otc/orders/:id/appeals',
  summary: 'Dispute a paid order, or add evidence to its dispute',
  idempotent: true,
  body: appealSchema,
});
