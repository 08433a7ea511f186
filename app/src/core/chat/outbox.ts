import {
  type Envelope,
  type Message,
  sendMessage,
  uploadAttachment,
} from '@sycee/domain/api/chat-messages';
import { requestError } from '@sycee/domain/api/request-errors';
import { contentSchema, hasFile, type PlainContent } from '@sycee/domain/chat/content';
import { MAX_ATTACHMENT_BYTES } from '@sycee/domain/chat/limits';
import { hasCode, SyceeError } from '@sycee/domain/errors';
import { createTurns } from '../vault/in-turn';
import type { Attachments } from './attachments';
import { newUuid } from './ids';
import type { SealedFiles } from './sealed-files';
import type { Sealed, Sealer } from './sealer';
import { type ChatParts, type QueuedMessage, without } from './state';

const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;
const PASSING = [
  'no_connection',
  'server_error',
  'rate_limited',
  'chat_key_outdated',
  'chat_key_unaccepted',
];

interface Helpers {
  files: SealedFiles;
  attachments: Attachments;
  sealer: Sealer;
  /** Resolves once the conversation shows the message that the server stored under `storedEpoch`. */
  showStored(message: Message & Envelope, storedEpoch: number): Promise<void>;
}

/** Sends each conversation's messages in the order written, until the server has each of them. */
export function createOutbox({ self, api, device, socket, store }: ChatParts, helpers: Helpers) {
  const { files, attachments, sealer, showStored } = helpers;
  const inTurn = createTurns();
  const draining = new Set<string>();
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;
  let stopped = false;

  /** Nothing shows as queued before it would survive a restart. */
  const change = (edit: (outbox: QueuedMessage[]) => QueuedMessage[]) =>
    inTurn(async () => {
      const outbox = edit(store.getState().outbox);
      await files.writeJson('outbox', outbox);
      store.setState({ outbox });
    });
  const discard = (id: string) => change((outbox) => outbox.filter((one) => one.id !== id));
  const setRefusal = (id: string, refusal: QueuedMessage['refusal']) =>
    change((outbox) => outbox.map((one) => (one.id === id ? { ...one, refusal } : one)));
  const waiting = () => store.getState().outbox.filter(({ refusal }) => !refusal);
  const isCancelled = (id: string) => !waiting().some((one) => one.id === id);

  async function upload(queued: QueuedMessage, { envelope, sealFile }: Sealed): Promise<void> {
    const { id, conversationId, epoch } = envelope;
    const body = sealFile(await attachments.read(queued));
    const onProgress = (share: number) =>
      store.setState(({ uploadShares }) => ({ uploadShares: { ...uploadShares, [id]: share } }));
    const controller = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (isCancelled(id)) controller.abort();
    });
    try {
      onProgress(0);
      const input = { params: { id: conversationId, messageId: id }, query: { epoch }, body };
      await api.call(uploadAttachment, input, { onProgress, signal: controller.signal });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    } finally {
      unsubscribe();
      store.setState(({ uploadShares }) => ({ uploadShares: without(uploadShares, id) }));
    }
  }

  async function deliver(queued: QueuedMessage): Promise<void> {
    try {
      await sealer.sealAndSend(queued, async (sealed) => {
        const { id, content } = queued;
        if (hasFile(content)) await upload(queued, sealed);
        if (isCancelled(id)) return;
        const draft = { ...sealed.envelope, type: content.type };
        const reply = await socket.send(sendMessage, { ...draft, echo: false });
        const { seq, createdAt, senderName, epoch } = reply;
        await showStored({ ...draft, senderId: self.id, senderName, seq, createdAt }, epoch);
      });
    } catch (error) {
      if (hasCode(error, ...PASSING)) throw error;
      const { refusal } = error instanceof SyceeError ? error : requestError('server_error');
      return setRefusal(queued.id, refusal);
    }
    await discard(queued.id);
  }

  async function drain(conversationId: string): Promise<void> {
    draining.add(conversationId);
    try {
      for (;;) {
        const next = waiting().find((one) => one.conversationId === conversationId);
        if (!next || stopped || !socket.isReady()) return;
        await deliver(next);
        backoffMs = FIRST_BACKOFF_MS;
      }
    } catch {
      if (!stopped) nextTry ??= setTimeout(flush, backoffMs);
      backoffMs = Math.min(MAX_BACKOFF_MS, backoffMs * 2);
    } finally {
      draining.delete(conversationId);
    }
  }

  function flush(): void {
    clearTimeout(nextTry);
    nextTry = undefined;
    for (const { conversationId } of waiting()) {
      if (!draining.has(conversationId)) drain(conversationId);
    }
  }

  return {
    flush,
    discard,

    /** Resolves to the message's id once it is safely queued. */
    async queue(conversationId: string, content: PlainContent, file?: Uint8Array): Promise<string> {
      if (file && file.length > MAX_ATTACHMENT_BYTES) throw requestError('too_large');
      contentSchema.parse(content);
      const id = newUuid(device.crypto);
      if (file) await attachments.keep(id, file);
      await change((outbox) => [...outbox, { id, conversationId, content }]);
      flush();
      return id;
    },

    async retry(id: string): Promise<void> {
      await setRefusal(id, undefined);
      flush();
    },

    stop(): Promise<void> {
      stopped = true;
      clearTimeout(nextTry);
      return inTurn(async () => {});
    },
  };
}
