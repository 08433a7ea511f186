import type { Member } from '@sycee/domain/api/chat';
import type { SealedFiles } from './sealed-files';
import type { ChatParts, ChatState, OpenedMessage } from './state';

export const CACHED_MESSAGES = 200;
const SAVE_AFTER_MS = 400;
const SAVED_WHOLE = ['pins', 'drafts', 'chats'] as const;

interface CachedConversation {
  /** Another identity may open what this one could not. */
  readerKey: string;
  messages: OpenedMessage[];
  members: Member[] | undefined;
}

export type Cache = ReturnType<typeof createCache>;

/** Saves the list, pins, drafts and each conversation's newest messages soon after they change. */
export function createCache({ self, store }: ChatParts, files: SealedFiles) {
  const nameOf = (id: string) => `conversation-${id}`;
  let saved = store.getState();
  let nextSave: ReturnType<typeof setTimeout> | undefined;

  function saveConversation(id: string, now: ChatState, before: ChatState) {
    const [messages, members] = [now.timelines[id], now.members[id]];
    if (!messages || (messages === before.timelines[id] && members === before.members[id])) return;
    const cached: CachedConversation = {
      readerKey: self.chatPublicKey,
      messages: messages.slice(-CACHED_MESSAGES),
      members,
    };
    return files.writeJson(nameOf(id), cached);
  }

  // What a full disk keeps out of the cache is fetched again.
  function save(): Promise<unknown> {
    clearTimeout(nextSave);
    nextSave = undefined;
    const [before, now] = [saved, store.getState()];
    saved = now;
    return Promise.allSettled([
      ...SAVED_WHOLE.map((part) => now[part] !== before[part] && files.writeJson(part, now[part])),
      ...Object.keys(now.timelines).map((id) => saveConversation(id, now, before)),
    ]);
  }

  return {
    save,

    async restore(): Promise<void> {
      store.setState({
        chats: await files.readJson('chats'),
        pins: (await files.readJson('pins')) ?? {},
        drafts: (await files.readJson('drafts')) ?? {},
        outbox: (await files.readJson('outbox')) ?? [],
      });
      saved = store.getState();
      store.subscribe(() => {
        nextSave ??= setTimeout(save, SAVE_AFTER_MS);
      });
    },

    async restoreConversation(id: string): Promise<void> {
      if (store.getState().timelines[id]) return;
      const kept = await files.readJson<CachedConversation>(nameOf(id));
      const cached = kept?.readerKey === self.chatPublicKey ? kept : undefined;
      store.setState(({ timelines, members }) => ({
        timelines: { [id]: cached?.messages ?? [], ...timelines },
        members: cached?.members ? { [id]: cached.members, ...members } : members,
      }));
    },

    forgetConversation: (id: string) => files.remove(nameOf(id)),
  };
}
