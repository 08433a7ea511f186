import swagger from '@fastify/swagger';
import { requestError } from '@sycee/domain/api/request-errors';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { ZodType } from 'zod';
import { mountSocket } from '../realtime/mount-socket';
import type { Context } from '../runtime/context';
import { serverSettings } from '../runtime/server-settings';
import { getCompiledSchema } from './compiled-schema';
import { metricsOf } from './metrics';
import { mountRoute } from './mount-route';
import { toRefusal } from './to-refusal';

const DEFAULT_BODY_LIMIT = 64 * 1024;

const setDocumentHeaders = helmet();
// A browser does not render JSON as a document, so helmet's other headers have no effect on it.
const JSON_HEADERS = {
  'x-content-type-options': 'nosniff',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
};

export async function createHttpServer(ctx: Context): Promise<FastifyInstance> {
  const { ROLE, TRUSTED_PROXIES, PUBLIC_URL } = serverSettings(ctx.env);
  const refuse = (error: unknown, reply: FastifyReply) => {
    const { status, refusal } = toRefusal(ctx, error);
    if (status === 429) reply.header('retry-after', refusal.details.seconds ?? 1);
    return reply.status(status).type('application/json').send(refusal);
  };
  const http = Fastify({
    bodyLimit: DEFAULT_BODY_LIMIT,
    requestTimeout: 600_000,
    trustProxy: TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: (error, _request, reply) => refuse(error, reply),
  });
  http.decorateRequest('caller', null);
  http.setValidatorCompiler<ZodType>((route) => {
    let validate: ReturnType<typeof validatorCompiler> | undefined;
    return (data) => {
      validate ??= validatorCompiler({ ...route, schema: getCompiledSchema(route.schema) });
      return validate(data);
    };
  });
  // Parsing a reply drops every field that its schema does not name.
  http.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(getCompiledSchema(schema).parse(data)),
  );
  http.setErrorHandler((error, _request, reply) => refuse(error, reply));
  http.setNotFoundHandler((_request, reply) => refuse(requestError('not_found'), reply));
  http.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, next) => next(null, body),
  );
  http.addHook('onSend', (request, reply, _payload, next) => {
    // Countdowns in the app follow this clock, whatever the phone's says.
    reply.header('x-server-time', ctx.clock.now().getTime());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // Otherwise a request in flight at shutdown keeps the server open for the keep-alive timeout.
    if (!http.server.listening) reply.header('connection', 'close');
    if (String(reply.getHeader('content-type')).startsWith('application/json')) {
      reply.headers(JSON_HEADERS);
      next();
    } else {
      setDocumentHeaders(request.raw, reply.raw, () => next());
    }
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, next) => {
    // The route's pattern, never its address or body, which hold users' data.
    const route = routeOptions.url ?? 'unknown';
    metricsOf(ctx).requestSeconds.observe(
      { method, route, status: statusCode },
      elapsedTime / 1000,
    );
    ctx.log.debug({ method, route, status: statusCode, ms: elapsedTime }, 'request');
    next();
  });
  http.addHook('onListen', async () =>
    ctx.log.info({ url: http.listeningOrigin, role: ROLE }, 'listening'),
  );
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sycee API', version: '1' },
      servers: [{ url: PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  const served = ctx.features.filter(({ name }) => ROLE !== 'worker' || name === 'platform');
  for (const { name, routes = [] } of served) {
    for (const route of routes) mountRoute(http, ctx, route, name);
  }
  if (ROLE !== 'worker') await http.register((scope) => mountSocket(scope, ctx));
  return http;
}
