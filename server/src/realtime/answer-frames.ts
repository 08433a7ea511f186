import { requestError } from '@sycee/domain/api/request-errors';
import { type Frame, frameSchema } from '@sycee/domain/api/socket';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { getCompiledSchema } from '../http/compiled-schema';
import { toRefusal } from '../http/to-refusal';
import { type Context, perServer } from '../runtime/context';
import type { SendFrame } from './frame-sender';
import type { Connection } from './socket-handler';

const MAX_UNANSWERED = 256;

const handlersOf = perServer(
  ({ features }) =>
    new Map(
      features
        .flatMap((feature) => feature.socketHandlers ?? [])
        .map((handler) => [handler.command.type, handler]),
    ),
);

function readValid<Value>(read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : 'a frame must be JSON';
    throw requestError('invalid_request', { reason: reason.slice(0, 300) });
  }
}

export function answerFrames(
  ctx: Context,
  socket: WebSocket,
  sendFrame: SendFrame,
  connection: Connection,
): void {
  let unanswered = 0;
  const send = (frame: Frame) => sendFrame(Buffer.from(JSON.stringify(frame)));

  function runCommand(frame: Frame): Promise<unknown> {
    if (unanswered > MAX_UNANSWERED) throw requestError('rate_limited', { seconds: 1 });
    const handler = handlersOf(ctx).get(frame.type);
    if (!handler) throw requestError('not_found');
    const data = readValid(() => getCompiledSchema(handler.command.data).parse(frame.data));
    return handler.handle(ctx, connection, data);
  }

  socket.on('message', async (raw) => {
    let id: number | undefined;
    unanswered += 1;
    try {
      const frame = readValid(() =>
        getCompiledSchema(frameSchema).parse(JSON.parse(raw.toString())),
      );
      id = frame.id;
      send({ type: 'reply', id, data: await runCommand(frame) });
    } catch (error) {
      const { status, refusal } = toRefusal(ctx, error);
      send({ type: 'refusal', id, status, data: refusal });
    } finally {
      unanswered -= 1;
    }
  });
}
