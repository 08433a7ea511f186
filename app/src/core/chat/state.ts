import type { Conversation, Member } from '@sycee/domain/api/chat';
import type { Message } from '@sycee/domain/api/chat-messages';
import type { Content, PlainContent } from '@sycee/domain/chat/content';
import type { PublicKeys } from '@sycee/domain/chat/epoch-key';
import type { Refusal } from '@sycee/domain/errors';
import type { Identity } from '@sycee/domain/keys/identity';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import type { Api } from '../api/client';
import type { AppSocket } from '../api/socket';

type Unsealed<One> = One extends unknown ? Omit<One, 'nonce' | 'ciphertext' | 'signature'> : never;

/** `content` is null for a notice, and for a message that this identity cannot open. */
export type OpenedMessage = Unsealed<Message> & { content: Content | null };

export type Chat = Omit<Conversation, 'lastMessage' | 'lastGrant'> & { last: OpenedMessage | null };

/** Kept unsealed for the wire, because the key to seal it under may change before it leaves. */
export interface QueuedMessage {
  id: string;
  conversationId: string;
  content: PlainContent;
  /** Set once the server has refused it. Until then it is being sent. */
  refusal?: Refusal;
}

/** The keys that this phone trusts for someone. */
export interface Pin extends PublicKeys {
  earlierSigningKeys: string[];
  /** The user compared safety numbers. */
  verified: boolean;
}

export interface ChatState {
  /** Undefined until the cache or the server has given the list. */
  chats: Record<string, Chat> | undefined;
  /** Why the last attempt to catch up failed. */
  syncError: unknown;
  members: Record<string, Member[]>;
  /** For each conversation, an unbroken run of its messages in the server's order. */
  timelines: Record<string, OpenedMessage[]>;
  outbox: QueuedMessage[];
  uploadShares: Record<string, number>;
  drafts: Record<string, string>;
  pins: Record<string, Pin>;
}

export const createChatStore = () =>
  createStore<ChatState>(() => ({
    chats: undefined,
    syncError: undefined,
    members: {},
    timelines: {},
    outbox: [],
    uploadShares: {},
    drafts: {},
    pins: {},
  }));
export type ChatStore = ReturnType<typeof createChatStore>;

export interface ChatParts {
  self: Identity & { id: string; localKey: Uint8Array };
  device: Device;
  api: Api;
  socket: AppSocket;
  store: ChatStore;
}

export const chatIn = (store: ChatStore, id: string) => store.getState().chats?.[id];

export function patchChat(store: ChatStore, id: string, change: (chat: Chat) => Partial<Chat>) {
  const chat = chatIn(store, id);
  if (!chat) return;
  store.setState(({ chats }) => ({ chats: { ...chats, [id]: { ...chat, ...change(chat) } } }));
}

export function without<Value>(record: Record<string, Value> | undefined, key: string) {
  const { [key]: _dropped, ...rest } = record ?? {};
  return rest;
}
