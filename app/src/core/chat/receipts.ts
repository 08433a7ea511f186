import { acknowledge, type Receipt } from '@sycee/domain/api/chat-messages';
import { hasCode } from '@sycee/domain/errors';
import { auditTime, filter, merge, Subject } from 'rxjs';
import { type Chat, type ChatParts, chatIn, patchChat } from './state';

const GATHER_MS = 250;

export type Receipts = ReturnType<typeof createReceipts>;

/** Tells the server how far this phone has got, with one receipt for a burst of messages. */
export function createReceipts({ socket, store }: ChatParts) {
  const owed = new Map<string, Receipt>();
  const due = new Subject<void>();

  function owe(receipt: Receipt): void {
    owed.set(`${receipt.conversationId}/${receipt.state}`, receipt);
    due.next();
  }

  function sendOwed(): void {
    for (const [slot, receipt] of owed) {
      socket.send(acknowledge, receipt).catch((error) => {
        if (hasCode(error, 'no_connection') && !owed.has(slot)) owe(receipt);
      });
    }
    owed.clear();
  }

  return {
    start: () =>
      merge(due, socket.ready)
        .pipe(auditTime(GATHER_MS), filter(socket.isReady))
        .subscribe(sendOwed),

    delivered({ id, lastSeq, deliveredSeq }: Chat): void {
      if (lastSeq <= deliveredSeq) return;
      patchChat(store, id, () => ({ deliveredSeq: lastSeq }));
      owe({ conversationId: id, seq: lastSeq, state: 'delivered' });
    },

    /** Everything that the timeline holds has been seen. */
    read(id: string): void {
      const chat = chatIn(store, id);
      const seq = store.getState().timelines[id]?.at(-1)?.seq ?? 0;
      if (!chat || seq <= chat.readSeq) return;
      patchChat(store, id, () => ({ readSeq: seq, unread: seq < chat.lastSeq ? chat.unread : 0 }));
      if (seq >= chat.deliveredSeq) owed.delete(`${id}/delivered`);
      owe({ conversationId: id, seq, state: 'read' });
    },
  };
}
