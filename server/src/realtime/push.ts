import type { SocketEvent } from '@sycee/domain/api/socket';
import type { z } from 'zod';
import type { Context } from '../runtime/context';

export const PUSH_TOPIC = 'socket.push';
export const CLOSE_TOPIC = 'socket.close';

/** A socket is in the rooms named by its user's and its session's ids, and in any it joined. */
export interface Push {
  rooms: string[];
  frame: string;
  excludedSessionId?: string;
}

/** Sends an event to users' sockets, or a joined room's, in every process, after the commit. */
export function push<Data extends z.ZodType>(
  ctx: Context,
  rooms: string[],
  event: SocketEvent<Data>,
  data: z.output<Data>,
): void {
  pushSerialized(ctx, [...new Set(rooms)], event, JSON.stringify(data));
}

/** `push` for data that is JSON already. `rooms` must hold no duplicates. */
export function pushSerialized(
  ctx: Context,
  rooms: string[],
  { type }: SocketEvent,
  dataJson: string,
  excludedSessionId?: string,
): void {
  if (rooms.length === 0) return;
  const message: Push = {
    rooms,
    frame: `{"type":"${type}","data":${dataJson}}`,
    excludedSessionId,
  };
  ctx.afterCommit(() => ctx.bus.publish(PUSH_TOPIC, message));
}

export const closeSessionSocket = (ctx: Context, sessionId: string) =>
  ctx.afterCommit(() => ctx.bus.publish(CLOSE_TOPIC, sessionId));
