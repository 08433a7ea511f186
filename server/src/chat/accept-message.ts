import type { sendMessage } from '@sycee/domain/api/chat-messages';
import type { z } from 'zod';
import type { Connection } from '../realtime/socket-handler';
import type { Context } from '../runtime/context';
import { appendBatched } from './append';
import { limitMessageRate, requireProven } from './guards';

/** Handles `message.send`. The statement that stores the message also verifies the session. */
export async function acceptMessage(
  ctx: Context,
  connection: Connection,
  data: z.output<typeof sendMessage.data>,
): Promise<z.output<typeof sendMessage.reply>> {
  const { user, session } = connection.initialCaller;
  // A trusted session never waits again, so only one that waited at the handshake is reread.
  if (session.waitsUntil) requireProven(await connection.authorize('user'));
  limitMessageRate(ctx, user.id);

  const { id, conversationId, type, epoch, senderKey, nonce, ciphertext, signature } = data;
  const senderId = user.id;
  const { seq, createdAt, senderName, storedEpoch } = await appendBatched(ctx, {
    draft: { id, conversationId, senderId, type, epoch, senderKey, nonce, ciphertext, signature },
    sessionId: session.id,
    excludedSessionId: data.echo ? undefined : session.id,
  });
  return { state: 'sent', seq, createdAt, senderName, epoch: storedEpoch ?? epoch };
}
