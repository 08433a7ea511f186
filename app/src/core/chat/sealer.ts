import { type Member, rekey } from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import type { Envelope } from '@sycee/domain/api/chat-messages';
import type { Content } from '@sycee/domain/chat/content';
import { messageKeyOf, sealAttachment, sealMessage } from '@sycee/domain/chat/envelope';
import { makeEpochKey, rosterOf } from '@sycee/domain/chat/epoch-key';
import { hasCode } from '@sycee/domain/errors';
import type { createTurns } from '../vault/in-turn';
import type { Inbox } from './inbox';
import type { Keyring } from './keyring';
import { sameKeys, withChangedKeys } from './pins';
import { type ChatParts, chatIn } from './state';

const MAX_ATTEMPTS = 4;

export interface Sealed {
  envelope: Envelope;
  sealFile(file: Uint8Array): Uint8Array;
}

export type Sealer = ReturnType<typeof createSealer>;

/** Seals only under a key made for exactly the members, and their keys, that this phone trusts. */
export function createSealer(
  { self, device: { crypto }, socket, store }: ChatParts,
  keyring: Keyring,
  inbox: Inbox,
  inTurn: ReturnType<typeof createTurns>,
) {
  const rosters = new WeakMap<Member[], string>();

  async function trustedView(id: string) {
    if (!chatIn(store, id)) await inbox.refresh(id);
    const chat = chatIn(store, id);
    if (!chat) throw chatError('conversation_unknown');
    const members = await inbox.members(id);
    const own = members.find((member) => member.id === self.id);
    if (!own || !sameKeys(self, own)) throw chatError('chat_key_foreign');
    const [changed] = withChangedKeys(store.getState().pins, members);
    if (changed) throw chatError('chat_key_unaccepted', { name: changed.displayName });
    return { chat, members };
  }

  async function keyFor(members: Member[], conversationId: string, epoch: number) {
    const { grant, key } = (await keyring.epoch({ conversationId, epoch })) ?? {};
    const roster = rosters.get(members) ?? rosterOf(members);
    rosters.set(members, roster);
    const author = members.find(({ id }) => id === grant?.authorId);
    const trusted = grant?.roster === roster && grant.authorKey === author?.signingPublicKey;
    return key && trusted ? { epoch, key } : undefined;
  }

  async function currentKey(id: string) {
    const { chat, members } = await inTurn(() => trustedView(id));
    const present = !chat.needsKey && (await keyFor(members, id, chat.epoch));
    if (present) return present;
    const made = makeEpochKey(crypto, self, chat, members);
    await socket.send(rekey, made);
    await inTurn(() => inbox.rekeyed(made));
    const fresh = await keyFor(members, id, made.epoch);
    if (!fresh) throw chatError('chat_key_outdated');
    return fresh;
  }

  async function untilCurrent<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await work();
      } catch (error) {
        if (!hasCode(error, 'chat_key_outdated') || attempt === MAX_ATTEMPTS) throw error;
        await inTurn(() => inbox.refresh(id));
      }
    }
  }

  return {
    /** Makes the next key now if one is due, rather than at the next message. */
    ensureKey: (id: string) => untilCurrent(id, async () => void (await currentKey(id))),

    /** If the key changes on the way, the message is sealed again under the same id. */
    sealAndSend: <Result>(
      { id, conversationId, content }: { id: string; conversationId: string; content: Content },
      send: (sealed: Sealed) => Promise<Result>,
    ) =>
      untilCurrent(conversationId, async () => {
        const { epoch, key } = await currentKey(conversationId);
        const binding = { id, conversationId, epoch, senderId: self.id };
        const messageKey = messageKeyOf(key, binding);
        return send({
          envelope: sealMessage(crypto, self, messageKey, binding, content),
          sealFile: (file) => sealAttachment(crypto, self, messageKey, binding, file),
        });
      }),
  };
}
