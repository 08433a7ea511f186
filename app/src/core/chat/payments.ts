import type { Envelope, Message } from '@sycee/domain/api/chat-messages';
import { sendChatTransfer, sendPacket } from '@sycee/domain/api/chat-money';
import type { InputOf } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import type { ContentOf } from '@sycee/domain/chat/content';
import { createRequestKeys } from '../api/request-keys';
import { toUuid } from './ids';
import type { Sealer } from './sealer';
import type { ChatParts } from './state';

export type TransferTerms = Omit<InputOf<typeof sendChatTransfer>['body'], 'message'>;
export type PacketTerms = Omit<InputOf<typeof sendPacket>['body'], 'message'>;

/** Money goes now or not at all: it never enters the outbox. */
export function createPayments({ self, api, device, socket }: ChatParts, sealer: Sealer) {
  const keyFor = createRequestKeys(device);

  // The same terms keep one message id until they are known to have been paid.
  async function pay(
    conversationId: string,
    content: ContentOf<'transfer' | 'redpacket'>,
    terms: object,
    post: (message: Envelope) => Promise<Message>,
  ) {
    if (!socket.isReady()) throw requestError('no_connection');
    const { key, forget } = await keyFor([self.id, conversationId, content.type, terms]);
    const draft = { id: toUuid(key), conversationId, content };
    return sealer.sealAndSend(draft, async ({ envelope }) => {
      const stored = await post(envelope);
      await forget();
      return { id: draft.id, paidBefore: 'nonce' in stored && stored.nonce !== envelope.nonce };
    });
  }

  return {
    sendTransfer: (conversationId: string, terms: TransferTerms, note = '') =>
      pay(conversationId, { type: 'transfer', note }, terms, (message) =>
        api.call(sendChatTransfer, { body: { ...terms, message } }),
      ),
    sendPacket: (conversationId: string, terms: PacketTerms, note = '') =>
      pay(conversationId, { type: 'redpacket', note }, terms, (message) =>
        api.call(sendPacket, { body: { ...terms, message } }),
      ),
  };
}
