import { requestError } from '@sycee/domain/api/request-errors';
import {
  type Frame,
  SIGNED_OUT_CLOSE_CODE,
  SOCKET_PATH,
  type SocketCommand,
  type SocketEvent,
  socketReady,
} from '@sycee/domain/api/socket';
import { refusalSchema, SyceeError } from '@sycee/domain/errors';
import {
  BehaviorSubject,
  filter,
  firstValueFrom,
  map,
  type Observable,
  Subject,
  takeUntil,
  timeout,
} from 'rxjs';
import type { z } from 'zod';
import type { Device } from '@/device/device';
import type { SessionStore } from '@/stores/session';
import type { Connection } from './connection';

const REPLY_TIMEOUT_MS = 20_000;
const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 20_000;

export type AppSocket = ReturnType<typeof createSocket>;

/** The session's one socket. It follows the token, and reconnects with backoff. */
export function createSocket(
  device: Device,
  serverUrl: string,
  session: SessionStore,
  connection: Connection,
) {
  const frames = new Subject<Frame>();
  const ready = new BehaviorSubject(false);
  let open: ReturnType<Device['openSocket']> | undefined;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let lastId = 0;

  function disconnect(): void {
    clearTimeout(nextTry);
    const closing = open;
    open = undefined;
    closing?.close();
    if (ready.value) ready.next(false);
  }

  function connect(): void {
    disconnect();
    const { token } = session.getState();
    if (!token || !connection.getState().online) return;
    const socket = device.openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, token, {
      onMessage(text) {
        if (open !== socket) return;
        const frame: Frame = JSON.parse(text);
        if (frame.type === socketReady.type) {
          failures = 0;
          ready.next(true);
        }
        frames.next(frame);
      },
      onClose(code) {
        if (open !== socket) return;
        disconnect();
        if (code === SIGNED_OUT_CLOSE_CODE) return session.setState({ token: null });
        const backoff = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures++);
        nextTry = setTimeout(connect, backoff * (0.5 + Math.random() / 2));
      },
    });
    open = socket;
  }

  session.subscribe((now, before) => now.token !== before.token && connect());
  connection.subscribe(connect);

  return {
    /** Turns true on each connection: the moment to catch up and resend. */
    ready: ready.asObservable(),
    isReady: () => ready.value,
    /** A socket that slept with the phone can look open and be dead. */
    reconnect: connect,

    on: <Data extends z.ZodType>(event: SocketEvent<Data>): Observable<z.output<Data>> =>
      frames.pipe(
        filter(({ type }) => type === event.type),
        map(({ data }) => data as z.output<Data>),
      ),

    /** Throws the refusal, or `no_connection` when the command may or may not have arrived. */
    async send<Data extends z.ZodType, Reply extends z.ZodType>(
      { type }: SocketCommand<Data, Reply>,
      data: z.input<Data>,
    ): Promise<z.output<Reply>> {
      const socket = open;
      if (!socket || !ready.value) throw requestError('no_connection');
      const id = ++lastId;
      const answers = frames.pipe(
        filter((frame) => frame.id === id),
        takeUntil(ready.pipe(filter((isReady) => !isReady))),
        timeout(REPLY_TIMEOUT_MS),
      );
      const answering = firstValueFrom(answers);
      socket.send(JSON.stringify({ type, id, data }));
      const answer = await answering.catch(() => {
        if (open === socket) connect();
        throw requestError('no_connection');
      });
      if (answer.type === 'reply') return answer.data as z.output<Reply>;
      throw new SyceeError(refusalSchema.parse(answer.data), answer.status ?? 400);
    },
  };
}
