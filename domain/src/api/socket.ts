import { z } from 'zod';

export const SOCKET_PATH = '/socket';
export const SIGNED_OUT_CLOSE_CODE = 4401;
export const MAX_FRAME_BYTES = 256 * 1024;

/** Pushed by the server as `{type, data}`. */
export interface SocketEvent<Data extends z.ZodType = z.ZodType> {
  type: string;
  data: Data;
}

/** Sent by the app as `{type, id, data}`; answered by a `reply` or `refusal` with the same id. */
export interface SocketCommand<
  Data extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> extends SocketEvent<Data> {
  access: 'user' | 'trusted';
  reply: Reply;
}

export const socketEvent = <Data extends z.ZodType>(
  type: string,
  data: Data,
): SocketEvent<Data> => ({
  type,
  data,
});

export const socketCommand = <Data extends z.ZodType, Reply extends z.ZodType>(
  command: SocketCommand<Data, Reply>,
) => command;

export const frameSchema = z.object({
  type: z.string().max(60),
  id: z.number().int().optional(),
  status: z.number().int().optional(),
  data: z.unknown(),
});
export type Frame = z.infer<typeof frameSchema>;

/** The first frame. Every event committed after it reaches this socket. */
export const socketReady = socketEvent('ready', z.object({}));
