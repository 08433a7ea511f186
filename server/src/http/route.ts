import type { Endpoint, ParsedInputOf, ReplyOf } from '@sycee/domain/api/endpoint';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../auth/caller';
import type { Context } from '../runtime/context';
import type { Claim } from './idempotency';

/** `bearer` is a store's API key, which the handler checks before anything else. */
type Credentials<E extends Endpoint> = E['access'] extends 'public'
  ? unknown
  : E['access'] extends 'apiKey'
    ? { bearer: string }
    : Caller;

export type RequestOf<E extends Endpoint> = ParsedInputOf<E> &
  Credentials<E> &
  (E['idempotent'] extends true ? { claim: Claim } : unknown) & {
    ip: string;
    /** For headers. The handler's result is the body. */
    reply: FastifyReply;
  };

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Context, request: unknown): Promise<unknown>;
}

export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, request: RequestOf<E>) => Promise<ReplyOf<E>>,
): Route => ({ endpoint, handle });
