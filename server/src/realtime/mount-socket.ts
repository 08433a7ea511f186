import websocket from '@fastify/websocket';
import { requestError } from '@sycee/domain/api/request-errors';
import {
  MAX_FRAME_BYTES,
  SIGNED_OUT_CLOSE_CODE,
  SOCKET_PATH,
  socketReady,
} from '@sycee/domain/api/socket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import { type Authorizer, authorize, createAuthorizer } from '../auth/caller';
import { metricsOf } from '../http/metrics';
import { bearerOf } from '../http/mount-route';
import type { Context } from '../runtime/context';
import { answerFrames } from './answer-frames';
import { BUS_GAP } from './bus';
import { createFrameSender, type SendFrame } from './frame-sender';
import { CLOSE_TOPIC, PUSH_TOPIC, type Push } from './push';
import { createRooms } from './rooms';

const HEARTBEAT_MS = 30_000;
const MAX_SOCKETS_PER_SESSION = 4;
const TRY_AGAIN = 1013;

// Browsers cannot set a handshake's headers, so they offer the protocols "bearer" and the token.
function tokenOf(request: FastifyRequest): string {
  const offered = /^bearer, *(\S+)$/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1];
  const token = bearerOf(request) ?? offered;
  if (!token) throw requestError('unauthorized');
  return token;
}

function keepAlive(socket: WebSocket, authorizeSocket: Authorizer): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    authorizeSocket('user').catch(() => socket.close(TRY_AGAIN));
  }, HEARTBEAT_MS);
  socket.on('pong', () => {
    answered = true;
  });
  socket.on('close', () => clearInterval(heartbeat));
}

export async function mountSocket(http: FastifyInstance, ctx: Context): Promise<void> {
  await http.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  const rooms = createRooms();
  const recipients = new WeakMap<WebSocket, { sessionId: string; sendFrame: SendFrame }>();
  const gauge = metricsOf(ctx).sockets;

  ctx.bus.subscribe<Push>(PUSH_TOPIC, (message) => {
    let frame: Buffer | undefined;
    for (const room of message.rooms) {
      for (const socket of rooms.socketsIn(room)) {
        const recipient = recipients.get(socket);
        if (!recipient || recipient.sessionId === message.excludedSessionId) continue;
        frame ??= Buffer.from(message.frame);
        recipient.sendFrame(frame);
      }
    }
  });
  ctx.bus.subscribe<string>(CLOSE_TOPIC, (sessionId) => {
    for (const socket of rooms.socketsIn(sessionId)) socket.close(SIGNED_OUT_CLOSE_CODE);
  });
  // Clients catch up from the tables when they reconnect.
  ctx.bus.subscribe(BUS_GAP, () => {
    for (const socket of http.websocketServer.clients) socket.close(TRY_AGAIN);
  });

  const onRequest = async (request: FastifyRequest) => {
    request.caller = await authorize(ctx, tokenOf(request), 'user');
  };
  http.get(
    SOCKET_PATH,
    { websocket: true, schema: { hide: true }, onRequest },
    (socket, request) => {
      if (!request.caller) return socket.terminate();
      const { user, session } = request.caller;
      const sendFrame = createFrameSender(socket, request.socket);
      recipients.set(socket, { sessionId: session.id, sendFrame });
      const follow = rooms.admit(socket);
      follow('user', user.id);
      follow('session', session.id);
      // A phone that changes network leaves its old socket behind.
      const leftBehind = [...rooms.socketsIn(session.id)].slice(0, -MAX_SOCKETS_PER_SESSION);
      for (const old of leftBehind) old.terminate();
      gauge.inc();
      socket.on('close', () => gauge.dec());
      const authorizeSocket = createAuthorizer(ctx, tokenOf(request));
      keepAlive(socket, authorizeSocket);
      answerFrames(ctx, socket, sendFrame, {
        initialCaller: request.caller,
        authorize: authorizeSocket,
        follow,
      });
      socket.send(JSON.stringify({ type: socketReady.type, data: {} }));
    },
  );
}
