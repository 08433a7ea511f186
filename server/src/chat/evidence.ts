import { chatError } from '@sycee/domain/api/chat-errors';
import { hasFile } from '@sycee/domain/chat/content';
import { openAttachment, openMessage } from '@sycee/domain/chat/envelope';
import type { Disclosure, Evidence } from '@sycee/domain/chat/evidence';
import type { Context } from '../runtime/context';
import { readAttachment } from './attachments';
import { readByIds } from './messages';
import { readingCrypto } from './reading-crypto';

interface HandOver {
  conversationId: string;
  /** The member who chose the messages. */
  userId: string;
  disclosure: Disclosure;
}

async function openDisclosed(ctx: Context, { conversationId, userId, disclosure }: HandOver) {
  const keys = new Map(disclosure.map(({ id, key }) => [id, Buffer.from(key, 'base64')]));
  const messages = await readByIds(ctx, conversationId, userId, [...keys.keys()]);
  if (messages.length < keys.size) throw chatError('evidence_invalid');
  return messages.map((message) => {
    const key = keys.get(message.id);
    if (!key || message.type === 'notice') throw chatError('evidence_invalid');
    const content = openMessage(readingCrypto, key, message);
    if (!content) throw chatError('evidence_invalid');
    return { message, key, content };
  });
}

/**
 * Opens the server's own copies with the keys that a member disclosed, in conversation order.
 * Author, time and wording therefore come from what was stored and signed, not from that member.
 */
export async function readEvidence(ctx: Context, handOver: HandOver): Promise<Evidence[]> {
  return (await openDisclosed(ctx, handOver)).map(({ message, content }) => {
    const { id, seq, senderId, senderName, createdAt } = message;
    return { id, seq, senderId, senderName, createdAt, content };
  });
}

/** The photo, recording or video of one disclosed message. */
export async function readEvidenceFile(ctx: Context, handOver: HandOver, messageId: string) {
  const disclosure = handOver.disclosure.filter(({ id }) => id === messageId);
  const [opened] = await openDisclosed(ctx, { ...handOver, disclosure });
  if (!opened || !hasFile(opened.content)) throw chatError('attachment_missing');
  const sealed = await readAttachment(ctx, handOver.conversationId, handOver.userId, messageId);
  const file = openAttachment(readingCrypto, opened.key, opened.message, sealed);
  if (!file) throw chatError('attachment_altered');
  return file;
}
