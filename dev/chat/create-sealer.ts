import { randomUUID } from 'node:crypto';
import { messageKeyOf, sealMessage } from '@sycee/domain/chat/envelope';
import { makeEpochKey, openEpochKey } from '@sycee/domain/chat/epoch-key';
import { acceptRekey, readGrants } from '../../server/src/chat/keys';
import { membersOf } from '../../server/src/chat/members';
import { readConversation } from '../../server/src/chat/summaries';
import { scriptCrypto } from '../device/script-crypto';
import type { World } from '../world/world';
import type { KeyedUser } from './crowd';

/** Rotates the conversation key and returns a function that encrypts a text as `author`. */
export async function createSealer({ ctx }: World, author: KeyedUser, conversationId: string) {
  const conversation = await readConversation(ctx, author.id, conversationId);
  const rekey = makeEpochKey(
    scriptCrypto,
    author,
    conversation,
    await membersOf(ctx, conversationId),
  );
  await acceptRekey(ctx, author.id, rekey);
  const { epoch } = rekey;
  const [grant] = await readGrants(ctx, conversationId, author.id, { from: epoch, to: epoch });
  const key = grant && openEpochKey(scriptCrypto, author, grant);
  if (!key) throw new Error(`Cannot decrypt the key of epoch ${epoch}`);

  return (text: string) => {
    const binding = { id: randomUUID(), conversationId, epoch, senderId: author.id };
    return sealMessage(scriptCrypto, author, messageKeyOf(key, binding), binding, {
      type: 'text',
      text,
    });
  };
}
