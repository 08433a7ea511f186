import { z } from 'zod';
import { defineErrors } from '../errors';
import { bytes, done, endpoint, idParams, instant } from './endpoint';

export const MAX_LIST_BYTES = 20 * 1024 * 1024;
export const MAX_LIST_ROWS = 200_000;

export const amlError = defineErrors({
  listed_name_invalid: { en: 'This is not a name.', zh: '这不是有效的姓名或名称。' },
  listed_address_invalid: {
    en: 'This is not a whole blockchain address. If the column holds street addresses, rename it.',
    zh: '这不是完整的区块链地址。如果该列是住址，请重命名该列。',
  },
});

export const screeningHitSchema = z.object({
  list: z.string(),
  /** The name or address as the list spells it. */
  value: z.string(),
  note: z.string(),
});
export type ScreeningHit = z.infer<typeof screeningHitSchema>;

const listNameSchema = z.string().trim().min(1).max(80);

export const screeningListSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  names: z.number(),
  addresses: z.number(),
  uploadedAt: instant,
});
export type ScreeningList = z.infer<typeof screeningListSchema>;

export const listScreeningLists = endpoint({
  method: 'GET',
  path: '/operator/screening-lists',
  summary: 'The lists that names and addresses are screened against',
  access: 'operator',
  reply: z.array(screeningListSchema),
});

export const uploadScreeningList = endpoint({
  method: 'POST',
  path: '/operator/screening-lists',
  summary: 'Upload a CSV of names, addresses or both. It replaces the list of the same name',
  access: 'operator',
  query: z.object({ name: listNameSchema }),
  body: bytes,
  bodyLimit: MAX_LIST_BYTES,
  /** `reopened` counts the verified users whom the list sent back for review. */
  reply: screeningListSchema.extend({ reopened: z.number() }),
});

export const deleteScreeningList = endpoint({
  method: 'DELETE',
  path: '/operator/screening-lists/:id',
  summary: 'Stop screening against a list',
  access: 'operator',
  params: idParams,
  reply: done,
});

export const searchScreeningLists = endpoint({
  method: 'POST',
  path: '/operator/screening',
  summary: 'Screen one name or address',
  access: 'operator',
  body: z.object({ text: z.string().trim().min(1).max(200) }),
  reply: z.array(screeningHitSchema),
});
