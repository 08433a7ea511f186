import { conversationUpdated, rekeyed } from '@sycee/domain/api/chat';
import { messageAcknowledged, messageArrived } from '@sycee/domain/api/chat-messages';
import { auditTime, filter, interval, map, merge, Subject, type Subscription } from 'rxjs';
import type { createTurns } from '../vault/in-turn';
import type { Inbox } from './inbox';
import type { ChatParts } from './state';

const RETRY_MS = 3000;

interface Listening {
  inbox: Inbox;
  inTurn: ReturnType<typeof createTurns>;
  recheckMs: number;
  onCaughtUp(): void;
}

/** Feeds the inbox from the socket. Whatever fails is mended by catching up in full. */
export function listen(
  { socket, store }: ChatParts,
  { inbox, inTurn, recheckMs, onCaughtUp }: Listening,
): Subscription {
  const failures = new Subject<void>();

  async function catchUp(): Promise<void> {
    await inbox.refreshAll();
    store.setState({ syncError: undefined });
    onCaughtUp();
  }

  const steps = merge(
    merge(socket.ready, failures.pipe(auditTime(Math.min(RETRY_MS, recheckMs)))).pipe(
      map(() => catchUp),
    ),
    interval(recheckMs).pipe(map(() => inbox.findLostEvents)),
    socket.on(messageArrived).pipe(map((message) => () => inbox.receive(message))),
    socket.on(messageAcknowledged).pipe(map((receipt) => () => inbox.acknowledged(receipt))),
    socket.on(rekeyed).pipe(map((epoch) => () => inbox.rekeyed(epoch))),
    socket.on(conversationUpdated).pipe(map((changed) => () => inbox.refresh(changed.id))),
  );
  return steps.pipe(filter(socket.isReady)).subscribe((step) =>
    inTurn(step).catch((syncError) => {
      store.setState({ syncError });
      failures.next();
    }),
  );
}
