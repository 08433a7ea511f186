import type { SocketCommand } from '@sycee/domain/api/socket';
import type { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { Context } from '../runtime/context';

export interface SocketRequest<Data> extends Caller {
  data: Data;
  /** Puts this socket in one room per `slot`, such as the market on screen; `null` leaves it. */
  follow(slot: string, room: string | null): void;
}

export interface SocketHandler {
  command: SocketCommand;
  handle(ctx: Context, request: SocketRequest<unknown>): Promise<unknown>;
}

export const onCommand = <Data extends z.ZodType, Reply extends z.ZodType>(
  command: SocketCommand<Data, Reply>,
  handle: (ctx: Context, request: SocketRequest<z.output<Data>>) => Promise<z.output<Reply>>,
): SocketHandler => ({ command, handle });
