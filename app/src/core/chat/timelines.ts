import { listMessages } from '@sycee/domain/api/chat-messages';
import { CACHED_MESSAGES, type Cache } from './cache';
import type { Keyring } from './keyring';
import type { Chat, ChatParts, OpenedMessage } from './state';

const FIRST_PAGE = 20;
const OLDER_PAGE = 50;
const LONGEST_CATCH_UP = 200;

/** Joins two runs that touch. Of two that do not, the newer is kept, so a timeline has no hole. */
function joinRuns<One extends { seq: number }>(held: One[], arrived: One[]): One[] {
  const [first, last] = [held[0]?.seq, held.at(-1)?.seq];
  const [from, to] = [arrived[0]?.seq, arrived.at(-1)?.seq];
  if (from === undefined || to === undefined) return held;
  if (first === undefined || last === undefined || from > last + 1) return arrived;
  if (to < first - 1) return held;
  return [
    ...arrived.filter(({ seq }) => seq < first),
    ...held,
    ...arrived.filter(({ seq }) => seq > last),
  ];
}

export const hasOlder = (chat: Chat, [oldest]: OpenedMessage[]) =>
  oldest !== undefined && oldest.seq > chat.joinedSeq + 1;

export type Timelines = ReturnType<typeof createTimelines>;

export function createTimelines({ api, store }: ChatParts, keyring: Keyring, cache: Cache) {
  const held = (id: string) => store.getState().timelines[id] ?? [];
  const replace = (id: string, messages: OpenedMessage[]) =>
    store.setState(({ timelines }) => ({ timelines: { ...timelines, [id]: messages } }));

  async function fetchRun(id: string, query: { after?: number; before?: number; limit: number }) {
    const run = await keyring.open(id, await api.call(listMessages, { params: { id }, query }));
    replace(id, joinRuns(held(id), run));
  }

  return {
    /** Brings a timeline up to the conversation's last message. */
    async catchUp({ id, joinedSeq, lastSeq, last }: Chat): Promise<void> {
      await cache.restoreConversation(id);
      // A server restored from a backup gives out places again.
      if (held(id).some((one) => one.seq === last?.seq && one.id !== last.id)) replace(id, []);
      const after = Math.max(joinedSeq, held(id).at(-1)?.seq ?? 0);
      const behind = lastSeq - after;
      if (behind <= 0) return;
      if (behind === 1 && last) return replace(id, joinRuns(held(id), [last]));
      const bridges = held(id).length > 0 && behind <= LONGEST_CATCH_UP;
      await fetchRun(id, { after, limit: bridges ? LONGEST_CATCH_UP : FIRST_PAGE });
    },

    loadOlder: (id: string) => fetchRun(id, { before: held(id)[0]?.seq, limit: OLDER_PAGE }),

    trim(id: string): void {
      if (held(id).length > CACHED_MESSAGES) replace(id, held(id).slice(-CACHED_MESSAGES));
    },
  };
}
