import { once } from 'node:events';
import {
  type Frame,
  SOCKET_PATH,
  type SocketCommand,
  type SocketEvent,
} from '@sycee/domain/api/socket';
import { refusalSchema, SyceeError } from '@sycee/domain/errors';
import { WebSocket } from 'ws';
import type { z } from 'zod';

export async function openSocket(serverUrl: string, token: string) {
  const ws = new WebSocket(serverUrl + SOCKET_PATH, {
    headers: { authorization: `Bearer ${token}` },
  });
  const pushed: Frame[] = [];
  const waiting = new Map<number, { resolve(data: unknown): void; reject(error: Error): void }>();
  let lastId = 0;

  ws.on('message', (raw) => {
    const frame: Frame = JSON.parse(raw.toString());
    if (frame.id === undefined) return void pushed.push(frame);
    const waiter = waiting.get(frame.id);
    waiting.delete(frame.id);
    if (frame.type === 'reply') waiter?.resolve(frame.data);
    else waiter?.reject(new SyceeError(refusalSchema.parse(frame.data), frame.status ?? 400));
  });
  const closed = new Promise<number>((resolve) => {
    ws.on('close', (code) => {
      for (const waiter of waiting.values()) waiter.reject(new Error('The socket closed'));
      resolve(code);
    });
  });
  await once(ws, 'message');
  ws.on('error', () => ws.terminate());

  return {
    ws,
    /** Resolves to the close code. */
    closed,
    received: <Data extends z.ZodType>(event: SocketEvent<Data>) =>
      pushed.filter(({ type }) => type === event.type).map(({ data }) => data as z.output<Data>),
    send: <Data extends z.ZodType, Reply extends z.ZodType>(
      { type }: SocketCommand<Data, Reply>,
      data: z.input<Data>,
    ) =>
      new Promise<z.output<Reply>>((resolve, reject) => {
        lastId += 1;
        waiting.set(lastId, { resolve, reject });
        ws.send(JSON.stringify({ type, id: lastId, data }), (error) => error && reject(error));
      }),
  };
}
