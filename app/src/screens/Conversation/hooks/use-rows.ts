import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useMe } from '@/core/api/hooks';
import { isPinnedSigner } from '@/core/chat/pins';
import type { Chat, OpenedMessage, QueuedMessage } from '@/core/chat/state';
import { useChatState } from '@/core/chat/use-chat';

export type MessageState = 'sending' | 'failed' | 'sent' | 'delivered' | 'read';

export interface Row {
  message: OpenedMessage | QueuedMessage;
  inGroup: boolean;
  /** Only the user's own messages have one. */
  state?: MessageState;
  startsDay?: boolean;
  /** Given where the sender changes in a group. */
  author?: string;
  doubtfulKey?: boolean;
}

function stateOf(seq: number, { othersReadSeq, othersDeliveredSeq }: Chat): MessageState {
  if (seq <= othersReadSeq) return 'read';
  return seq <= othersDeliveredSeq ? 'delivered' : 'sent';
}

/** Newest first: what is still queued, then what the server has, in its order. */
export function useRows(chat: Chat, messages: OpenedMessage[]): Row[] {
  const selfId = useMe()?.id;
  const outbox = useChatState((state) => state.outbox);
  const pins = useChatState((state) => state.members[chat.id] && state.pins);

  return useMemo(() => {
    const inGroup = chat.kind === 'group';
    const isDoubtful = (message: OpenedMessage) => {
      if (!pins || message.type === 'notice' || !message.content) return false;
      const belongs = inGroup || [selfId, chat.peer?.id].includes(message.senderId);
      return !belongs || !isPinnedSigner(pins, message);
    };
    const stored = messages.map((message, index): Row => {
      const before = messages[index - 1];
      const own = message.senderId === selfId;
      const startsDay = !before || !isSameDay(before.createdAt, message.createdAt);
      const continues =
        !startsDay && before.type !== 'notice' && before.senderId === message.senderId;
      return {
        message,
        inGroup,
        startsDay,
        state: own ? stateOf(message.seq, chat) : undefined,
        author: inGroup && !own && !continues ? message.senderName : undefined,
        doubtfulKey: isDoubtful(message),
      };
    });
    const storedIds = new Set(messages.map(({ id }) => id));
    const queued = outbox
      .filter(({ id, conversationId }) => conversationId === chat.id && !storedIds.has(id))
      .map((message): Row => ({ message, inGroup, state: message.refusal ? 'failed' : 'sending' }));
    return [...stored, ...queued].reverse();
  }, [chat, messages, outbox, pins, selfId]);
}
