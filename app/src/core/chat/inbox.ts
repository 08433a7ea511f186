import {
  type Conversation,
  getConversation,
  listConversations,
  listMembers,
  listRecentHeads,
  type Member,
} from '@sycee/domain/api/chat';
import type { Envelope, Message, Receipt } from '@sycee/domain/api/chat-messages';
import { hasCode } from '@sycee/domain/errors';
import type { Cache } from './cache';
import type { Keyring } from './keyring';
import { pinNewcomers } from './pins';
import type { Receipts } from './receipts';
import { type Chat, type ChatParts, chatIn, patchChat, without } from './state';
import type { Timelines } from './timelines';

interface Helpers {
  keyring: Keyring;
  timelines: Timelines;
  receipts: Receipts;
  cache: Cache;
}

export type Inbox = ReturnType<typeof createInbox>;

/**
 * Applies what the server says. Its steps must run one at a time, or a slow reply could undo an
 * event that overtook it.
 */
export function createInbox({ self, api, store }: ChatParts, helpers: Helpers) {
  const { keyring, timelines, receipts, cache } = helpers;
  /** The conversations on screen, once for each screen that shows one. */
  const watched: string[] = [];
  const withCurrentMembers = new Set<string>();

  async function toChat({ lastMessage, lastGrant, ...conversation }: Conversation): Promise<Chat> {
    const known = chatIn(store, conversation.id)?.last;
    if (known?.content && known.id === lastMessage?.id) return { ...conversation, last: known };
    if (lastGrant) keyring.learn(lastGrant);
    const [last = null] = await keyring.open(conversation.id, lastMessage ? [lastMessage] : []);
    return { ...conversation, last };
  }

  async function members(id: string): Promise<Member[]> {
    const known = store.getState().members[id];
    if (known && withCurrentMembers.has(id)) return known;
    const current = await api.call(listMembers, { params: { id } });
    pinNewcomers(store, current);
    store.setState((state) => ({ members: { ...state.members, [id]: current } }));
    withCurrentMembers.add(id);
    return current;
  }

  async function follow(chat: Chat): Promise<void> {
    const onScreen = watched.includes(chat.id);
    if (!onScreen && chat.lastSeq <= chat.deliveredSeq) return;
    await Promise.all([timelines.catchUp(chat), onScreen && members(chat.id)]);
    if (!onScreen) timelines.trim(chat.id);
    receipts.delivered(chat);
  }

  async function adopt(arrived: Chat[]): Promise<void> {
    const byId = Object.fromEntries(arrived.map((chat) => [chat.id, chat]));
    store.setState(({ chats }) => ({ chats: { ...chats, ...byId } }));
    await Promise.all(arrived.map(follow));
  }

  async function forget(id: string): Promise<void> {
    store.setState((state) => ({
      chats: without(state.chats, id),
      members: without(state.members, id),
      timelines: without(state.timelines, id),
    }));
    await cache.forgetConversation(id);
  }

  async function reload(id: string): Promise<void> {
    try {
      await adopt([await toChat(await api.call(getConversation, { params: { id } }))]);
    } catch (error) {
      if (!hasCode(error, 'conversation_unknown')) throw error;
      await forget(id);
    }
  }

  async function reach(id: string, seq: number): Promise<void> {
    if (seq > (chatIn(store, id)?.lastSeq ?? 0)) await reload(id);
  }

  async function receive(message: Message): Promise<void> {
    const { conversationId: id, seq, createdAt: updatedAt } = message;
    const known = chatIn(store, id);
    if (!known || seq > known.lastSeq + 1) return reload(id);
    if (seq <= known.lastSeq) return;
    const [last = null] = await keyring.open(id, [message]);
    const chat = chatIn(store, id) ?? known;
    const counts = message.senderId !== self.id && message.type !== 'notice' && seq > chat.readSeq;
    await adopt([{ ...chat, last, lastSeq: seq, updatedAt, unread: chat.unread + Number(counts) }]);
  }

  async function fetchList(): Promise<Chat[]> {
    const listed: Chat[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.call(listConversations, { query: { cursor, limit: 200 } });
      listed.push(...(await Promise.all(page.items.map(toChat))));
      cursor = page.next ?? undefined;
    } while (cursor);
    return listed;
  }

  return {
    watched,
    members,
    receive,

    /** After a change that may have touched the members. */
    refresh(id: string): Promise<void> {
      withCurrentMembers.delete(id);
      return reload(id);
    },

    show(id: string): Promise<void> {
      const chat = chatIn(store, id);
      return chat ? follow(chat) : reload(id);
    },

    /** After any time in which events went unheard. */
    async refreshAll(): Promise<void> {
      withCurrentMembers.clear();
      const listed = await fetchList();
      const unlisted = new Set([...Object.keys(store.getState().chats ?? {}), ...watched]);
      for (const { id } of listed) unlisted.delete(id);
      await adopt(listed);
      await Promise.all(
        [...unlisted].map((id) => (watched.includes(id) ? reload(id) : forget(id))),
      );
    },

    /** A server that dies just after storing a message may never announce it. */
    async findLostEvents(): Promise<void> {
      for (const { id, lastSeq } of await api.call(listRecentHeads)) await reach(id, lastSeq);
    },

    /** A resend can be sealed under a later epoch than the stored copy, which is then fetched. */
    receiveOwn: (message: Message & Envelope, storedEpoch: number): Promise<void> =>
      storedEpoch === message.epoch ? receive(message) : reach(message.conversationId, message.seq),

    async acknowledged({ conversationId: id, seq, state, own }: Receipt & { own: boolean }) {
      if (own) return seq > (chatIn(store, id)?.readSeq ?? seq) ? reload(id) : undefined;
      patchChat(store, id, ({ othersDeliveredSeq, othersReadSeq }) => ({
        othersDeliveredSeq: Math.max(othersDeliveredSeq, seq),
        othersReadSeq: state === 'read' ? Math.max(othersReadSeq, seq) : othersReadSeq,
      }));
    },

    async rekeyed({ conversationId, epoch }: { conversationId: string; epoch: number }) {
      patchChat(store, conversationId, (chat) =>
        epoch > chat.epoch ? { epoch, needsKey: false } : {},
      );
    },
  };
}
