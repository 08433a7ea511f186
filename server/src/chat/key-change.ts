import type { Party } from '../auth/parties';
import type { Tx } from '../runtime/context';
import { appendNotice } from './append';
import { changeConversation } from './members';

/** Retires every key that the user's old identity could open, and tells those they talk to. */
export async function retireKeysOf(tx: Tx, user: Party): Promise<void> {
  const conversations = await tx.db
    .selectFrom('conversations')
    .select(['id', 'lastSeq'])
    .where('id', 'in', (query) =>
      query
        .selectFrom('conversationMembers')
        .select('conversationId')
        .where('userId', '=', user.id),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id } of conversations) await changeConversation(tx, id, { needsKey: true });
  const begun = conversations.filter(({ lastSeq }) => lastSeq > 0).map(({ id }) => id);
  await appendNotice(tx, begun, user.id, 'keyChanged');
}
