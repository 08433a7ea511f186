import { chatError } from '@sycee/domain/api/chat-errors';
import { getAttachment } from '@sycee/domain/api/chat-messages';
import { type Binding, openAttachment } from '@sycee/domain/chat/envelope';
import { createTurns } from '../vault/in-turn';
import type { Keyring } from './keyring';
import type { SealedFiles } from './sealed-files';
import type { ChatParts, QueuedMessage } from './state';

const MAX_KEPT_BYTES = 200 * 1024 * 1024;

export type FileOwner = QueuedMessage | (Binding & { senderKey: string });
export type Attachments = ReturnType<typeof createAttachments>;

/** Attachments waiting to be sent, and the latest that were sent or opened. */
export function createAttachments(
  { api, device, store }: ChatParts,
  keyring: Keyring,
  files: SealedFiles,
) {
  const inTurn = createTurns();
  const nameOf = (messageId: string) => `attachment-${messageId}`;

  const keep = (id: string, file: Uint8Array) =>
    inTurn(async () => {
      const sizes = new Map(await files.readJson<[string, number][]>('attachments'));
      let total = [...sizes.values()].reduce((sum, size) => sum + size, file.length);
      for (const [oldest, size] of sizes) {
        if (total <= MAX_KEPT_BYTES) break;
        if (store.getState().outbox.some((queued) => queued.id === oldest)) continue;
        await files.remove(nameOf(oldest));
        sizes.delete(oldest);
        total -= size;
      }
      await files.writeJson('attachments', [...sizes.set(id, file.length)]);
      await files.write(nameOf(id), file);
    });

  async function read(message: FileOwner): Promise<Uint8Array> {
    const kept = await files.read(nameOf(message.id));
    if (kept) return kept;
    if (!('senderKey' in message)) throw chatError('attachment_missing');
    const params = { id: message.conversationId, messageId: message.id };
    const [key, sealed] = await Promise.all([
      keyring.messageKey(message),
      api.call(getAttachment, { params }),
    ]);
    const file = key && openAttachment(device.crypto, key, message, sealed);
    if (!file) throw chatError('attachment_altered');
    // With a full disk it is shown all the same, and fetched again next time.
    keep(message.id, file).catch(() => {});
    return file;
  }

  return { keep, read };
}
