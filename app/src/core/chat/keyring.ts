import { type KeyGrant, listKeyGrants } from '@sycee/domain/api/chat';
import type { Message } from '@sycee/domain/api/chat-messages';
import { type Binding, messageKeyOf, openMessage } from '@sycee/domain/chat/envelope';
import { openEpochKey } from '@sycee/domain/chat/epoch-key';
import type { ChatParts, OpenedMessage } from './state';

type Epoch = Pick<Binding, 'conversationId' | 'epoch'>;
export type Keyring = ReturnType<typeof createKeyring>;

/** Conversation keys. They stay in memory, since the identity can always work them out again. */
export function createKeyring({ self, device: { crypto }, api }: ChatParts) {
  const held = new Map<string, { grant: KeyGrant; key: Uint8Array | null }>();
  const slotOf = ({ conversationId, epoch }: Epoch) => `${conversationId}/${epoch}`;

  function learn(grant: KeyGrant): void {
    if (held.has(slotOf(grant))) return;
    held.set(slotOf(grant), { grant, key: openEpochKey(crypto, self, grant) });
  }

  /** For epochs of one conversation. */
  async function fetchMissing(wanted: Epoch[]): Promise<void> {
    const missing = wanted.filter((one) => !held.has(slotOf(one)));
    if (!missing[0]) return;
    const epochs = missing.map(({ epoch }) => epoch);
    const grants = await api.call(listKeyGrants, {
      params: { id: missing[0].conversationId },
      query: { from: Math.min(...epochs), to: Math.max(...epochs) },
    });
    for (const grant of grants) learn(grant);
  }

  function heldMessageKey(binding: Binding): Uint8Array | undefined {
    const key = held.get(slotOf(binding))?.key;
    return key ? messageKeyOf(key, binding) : undefined;
  }

  function openOne(message: Message): OpenedMessage {
    if (message.type === 'notice') return { ...message, content: null };
    const { nonce: _nonce, ciphertext: _ciphertext, signature: _signature, ...rest } = message;
    const key = heldMessageKey(message);
    return { ...rest, content: key ? openMessage(crypto, key, message) : null };
  }

  return {
    learn,

    async epoch(wanted: Epoch) {
      await fetchMissing([wanted]);
      return held.get(slotOf(wanted));
    },

    async messageKey(binding: Binding) {
      await fetchMissing([binding]);
      return heldMessageKey(binding);
    },

    /** A message bound to another conversation is dropped, however genuine it is there. */
    async open(conversationId: string, messages: Message[]): Promise<OpenedMessage[]> {
      const own = messages.filter((message) => message.conversationId === conversationId);
      await fetchMissing(own.filter((message) => message.type !== 'notice'));
      return own.map(openOne);
    },
  };
}
