import { bytes, type Endpoint } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import { refusalSchema } from '@sycee/domain/errors';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { authorize, type Caller } from '../auth/caller';
import type { Context } from '../runtime/context';
import { claimOf } from './idempotency';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const idempotencyHeaders = z.object({ 'idempotency-key': z.string().min(1).max(200) });

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function schemaOf(endpoint: Endpoint, tag: string): FastifySchema {
  const { summary, access, params, query, body, reply, idempotent } = endpoint;
  return {
    summary,
    description: `Access: ${access}.`,
    tags: [tag],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && (body === bytes ? { consumes: ['application/octet-stream'] } : { body })),
    ...(idempotent && { headers: idempotencyHeaders }),
    response: { ...(reply !== bytes && { 200: reply }), '4xx': refusalSchema },
  };
}

export function mountRoute(http: FastifyInstance, ctx: Context, route: Route, tag: string): void {
  const { access, method, path, bodyLimit, idempotent } = route.endpoint;
  http.route({
    method,
    url: path,
    bodyLimit,
    schema: schemaOf(route.endpoint, tag),
    // Before the body is read, so a stranger cannot make the server buffer an upload.
    async onRequest(request) {
      if (access === 'public') return;
      const bearer = bearerOf(request);
      if (!bearer) throw requestError('unauthorized');
      if (access !== 'apiKey') request.caller = await authorize(ctx, bearer, access);
    },
    async handler(request, reply) {
      const { caller, params, query, body, ip } = request;
      if (route.endpoint.body === bytes && !(body instanceof Uint8Array)) {
        throw requestError('invalid_request', { reason: 'send it as application/octet-stream' });
      }
      const key = String(request.headers['idempotency-key']);
      const claim = idempotent && caller && claimOf(caller.user.id, key, [path, params, body]);
      const bearer = access === 'apiKey' && bearerOf(request);
      const answer = await route.handle(ctx, {
        user: caller?.user,
        session: caller?.session,
        params,
        query,
        body,
        ip,
        reply,
        claim,
        bearer,
      });
      if (claim?.replayed) reply.header('idempotent-replayed', 'true');
      return answer;
    },
  });
}
