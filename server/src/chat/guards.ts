import { requestError } from '@sycee/domain/api/request-errors';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import type { Caller } from '../auth/caller';
import { limitRate } from '../http/rate-limit';
import { type Context, perServer } from '../runtime/context';
import { chatSettings } from './settings';

/** Someone who has only the mailbox must not speak for the account. A frozen account still may. */
export function requireProven({ session }: Caller): void {
  if (session.waitsUntil) throw requestError('session_waiting');
}

const windowOf = perServer(() => ({ endsAt: 0, sent: new Map<string, number>() }));

/** Counted in each process, since a shared count would double the writes of every message. */
export function limitMessageRate(ctx: Context, userId: string): void {
  const window = windowOf(ctx);
  const now = ctx.clock.now().getTime();
  if (now >= window.endsAt) {
    window.endsAt = now + MINUTE;
    window.sent.clear();
  }
  const sent = window.sent.get(userId) ?? 0;
  if (sent >= chatSettings(ctx.env).CHAT_MESSAGES_PER_MINUTE) {
    throw requestError('rate_limited', { seconds: Math.ceil((window.endsAt - now) / SECOND) });
  }
  window.sent.set(userId, sent + 1);
}

export function admitMessage(ctx: Context, caller: Caller): void {
  requireProven(caller);
  limitMessageRate(ctx, caller.user.id);
}

/** For opening conversations, changing groups and making keys. */
export async function admitChange(ctx: Context, caller: Caller, kind = 'change'): Promise<void> {
  requireProven(caller);
  const max = chatSettings(ctx.env).CHAT_CHANGES_PER_HOUR;
  await limitRate(ctx, { key: `chat-${kind}:${caller.user.id}`, max, perMs: HOUR });
}
