import type { SocketCommand } from '@sycee/domain/api/socket';
import type { z } from 'zod';
import type { Authorizer, Caller } from '../auth/caller';
import type { Context } from '../runtime/context';

export interface Connection {
  /** As read at the handshake. The session may have been revoked since. */
  initialCaller: Caller;
  authorize: Authorizer;
  /** Puts this socket in one room per `slot`, such as the market on screen; `null` leaves it. */
  follow(slot: string, room: string | null): void;
}

export interface SocketRequest<Data> extends Caller, Pick<Connection, 'follow'> {
  data: Data;
}

export interface SocketHandler {
  command: SocketCommand;
  handle(ctx: Context, connection: Connection, data: unknown): Promise<unknown>;
}

/** For a handler that verifies the session in its own query, which saves a round trip. */
export const onSelfAuthorizingCommand = <Data extends z.ZodType, Reply extends z.ZodType>(
  command: SocketCommand<Data, Reply>,
  handle: (ctx: Context, connection: Connection, data: z.output<Data>) => Promise<z.output<Reply>>,
): SocketHandler => ({ command, handle });

/** Each command is authorized afresh, as an HTTP request would be. */
export const onCommand = <Data extends z.ZodType, Reply extends z.ZodType>(
  command: SocketCommand<Data, Reply>,
  handle: (ctx: Context, request: SocketRequest<z.output<Data>>) => Promise<z.output<Reply>>,
) =>
  onSelfAuthorizingCommand(command, async (ctx, { authorize, follow }, data) => {
    const { user, session } = await authorize(command.access);
    return handle(ctx, { user, session, data, follow });
  });
