import { randomUUID } from 'node:crypto';
import {
  bytes,
  type Endpoint,
  type InputOf,
  type RawInput,
  type ReplyOf,
  urlOf,
} from '@sycee/domain/api/endpoint';
import { refusalSchema, SyceeError } from '@sycee/domain/errors';

export interface CallOptions {
  /** A new one is made for each call that needs it. */
  idempotencyKey?: string;
  /** Another server process of the same world. */
  via?: { url: string };
}

export type Call = <E extends Endpoint>(
  endpoint: E,
  input?: InputOf<E>,
  options?: CallOptions,
) => Promise<ReplyOf<E>>;

/** Calls the API over HTTP. A refusal is thrown as the `SyceeError` that it was. */
export function apiClient(serverUrl: string, token?: string): Call {
  return async <E extends Endpoint>(endpoint: E, input?: InputOf<E>, options: CallOptions = {}) => {
    const raw = (input ?? {}) as RawInput;
    const upload = raw.body instanceof Uint8Array ? new Uint8Array(raw.body) : undefined;
    const response = await fetch((options.via?.url ?? serverUrl) + urlOf(endpoint, raw), {
      method: endpoint.method,
      body: upload ?? JSON.stringify(raw.body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(raw.body !== undefined && {
          'content-type': upload ? 'application/octet-stream' : 'application/json',
        }),
        ...((endpoint.idempotent || options.idempotencyKey) && {
          'idempotency-key': options.idempotencyKey ?? randomUUID(),
        }),
      },
    });
    if (!response.ok)
      throw new SyceeError(refusalSchema.parse(await response.json()), response.status);
    const reply =
      endpoint.reply === bytes ? Buffer.from(await response.arrayBuffer()) : await response.json();
    return reply as ReplyOf<E>;
  };
}
