import { base64 } from '@scure/base';
import * as endpoints from '@sycee/domain/api/chat';
import { chatError } from '@sycee/domain/api/chat-errors';
import type { Binding } from '@sycee/domain/chat/envelope';
import type { KeyedMember } from '@sycee/domain/chat/epoch-key';
import type { Disclosure } from '@sycee/domain/chat/evidence';
import { createTurns } from '../vault/in-turn';
import { createAttachments } from './attachments';
import { createCache } from './cache';
import { createInbox } from './inbox';
import { createKeyring } from './keyring';
import { listen } from './listen';
import { createOutbox } from './outbox';
import { createPayments } from './payments';
import { trustKeys } from './pins';
import { createReceipts } from './receipts';
import { createSealedFiles } from './sealed-files';
import { createSealer } from './sealer';
import { type ChatParts, createChatStore, without } from './state';
import { createTimelines } from './timelines';

const RECHECK_MS = 20_000;

export type ChatEngine = Awaited<ReturnType<typeof startChat>>;

/** Chat for one unlocked account. It draws nothing, so it also runs outside the app. */
export async function startChat(given: Omit<ChatParts, 'store'>, recheckMs = RECHECK_MS) {
  const parts = { ...given, store: createChatStore() };
  const { self, api, store } = parts;
  const inTurn = createTurns();
  const files = createSealedFiles(parts);
  const cache = createCache(parts, files);
  const keyring = createKeyring(parts);
  const timelines = createTimelines(parts, keyring, cache);
  const receipts = createReceipts(parts);
  const inbox = createInbox(parts, { keyring, timelines, receipts, cache });
  const sealer = createSealer(parts, keyring, inbox, inTurn);
  const attachments = createAttachments(parts, keyring, files);
  const outbox = createOutbox(parts, {
    files,
    attachments,
    sealer,
    showStored: (message, storedEpoch) => inTurn(() => inbox.receiveOwn(message, storedEpoch)),
  });

  await cache.restore();
  trustKeys(store, self, true);
  const running = listen(parts, { inbox, inTurn, recheckMs, onCaughtUp: outbox.flush });
  running.add(receipts.start());

  async function change(id: string, request: Promise<unknown>): Promise<void> {
    await request;
    await inTurn(() => inbox.refresh(id));
  }

  async function changeMembers(id: string, request: Promise<unknown>): Promise<void> {
    await change(id, request);
    // Should this fail, whoever writes next makes the key.
    await sealer.ensureKey(id).catch(() => {});
  }

  return {
    store,
    ...createPayments(parts, sealer),
    send: outbox.queue,
    retry: outbox.retry,
    discard: outbox.discard,
    readFile: attachments.read,
    loadOlder: timelines.loadOlder,
    markRead: receipts.read,
    setDraft: (id: string, text: string) =>
      store.setState(({ drafts }) => ({
        drafts: text ? { ...drafts, [id]: text } : without(drafts, id),
      })),
    refresh: () => inTurn(inbox.refreshAll),

    /** Keeps a conversation's messages and members current. Returns the way to stop. */
    watch(id: string): () => void {
      inbox.watched.push(id);
      return () => {
        inbox.watched.splice(inbox.watched.indexOf(id), 1);
        if (!inbox.watched.includes(id)) timelines.trim(id);
      };
    },

    /** Shows what the phone has of a watched conversation at once, then the rest. */
    async load(id: string): Promise<void> {
      await cache.restoreConversation(id);
      await inTurn(() => inbox.show(id));
    },

    async trust(member: KeyedMember, verified: boolean): Promise<void> {
      trustKeys(store, member, verified);
      await cache.save();
      outbox.flush();
    },

    disclose: (messages: Binding[]): Promise<Disclosure> =>
      Promise.all(
        messages.map(async (message) => {
          const key = await keyring.messageKey(message);
          if (!key) throw chatError('evidence_invalid');
          return { id: message.id, key: base64.encode(key) };
        }),
      ),

    async openDirect(publicId: string): Promise<string> {
      const chats = Object.values(store.getState().chats ?? {});
      const known = chats.find(
        ({ kind, peer }) => kind === 'direct' && peer?.publicId === publicId,
      );
      return (known ?? (await api.call(endpoints.openDirectChat, { body: { publicId } }))).id;
    },

    setPreferences: (id: string, body: { muted?: boolean; blocking?: boolean }) =>
      change(id, api.call(endpoints.setChatPreferences, { params: { id }, body })),
    createGroup: (id: string, name: string, publicIds: string[]) =>
      changeMembers(id, api.call(endpoints.createGroup, { body: { id, name, publicIds } })),
    rename: (id: string, name: string) =>
      change(id, api.call(endpoints.renameGroup, { params: { id }, body: { name } })),
    addMembers: (id: string, publicIds: string[]) =>
      changeMembers(id, api.call(endpoints.addMembers, { params: { id }, body: { publicIds } })),
    removeMember: (id: string, userId: string) =>
      changeMembers(id, api.call(endpoints.removeMember, { params: { id, userId } })),
    leave: (id: string) =>
      change(id, api.call(endpoints.removeMember, { params: { id, userId: self.id } })),

    async stop(): Promise<void> {
      running.unsubscribe();
      await Promise.all([outbox.stop(), cache.save()]);
      await files.close();
    },
  };
}
