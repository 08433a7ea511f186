import { z } from 'zod';
import { base64Text, chatId } from '../api/chat-messages';
import { instant } from '../api/endpoint';
import { contentSchema } from './content';

export const MAX_DISCLOSED_MESSAGES = 200;

/** The keys of the messages that a member chose to show. Each opens one message and no other. */
export const disclosureSchema = z
  .array(z.object({ id: chatId, key: base64Text(44) }))
  .max(MAX_DISCLOSED_MESSAGES);
export type Disclosure = z.infer<typeof disclosureSchema>;

/** A message that the server opened from its own copy, and whose signature it checked. */
export const evidenceSchema = z.object({
  id: chatId,
  /** A jump between two shows that messages were left out. */
  seq: z.number(),
  senderId: chatId,
  senderName: z.string(),
  createdAt: instant,
  content: contentSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;
