import { bytes, endpoint } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import { z } from 'zod';
import { sha256 } from '../runtime/secrets';
import { serverSettings } from '../runtime/server-settings';
import { metricsOf } from './metrics';
import { route } from './route';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether this process can serve',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This API',
  access: 'public',
  reply: z.unknown(),
});

const metrics = endpoint({
  method: 'GET',
  path: '/metrics',
  summary: 'Prometheus metrics, for the bearer of METRICS_TOKEN',
  access: 'apiKey',
  reply: bytes,
});

export const statusRoutes = [
  route(health, async (ctx) => {
    await ctx.pool.query('select').catch(() => {
      throw requestError('no_connection');
    });
    return { status: 'ok' as const };
  }),

  route(openApi, async (_ctx, { reply }) => reply.server.swagger()),

  route(metrics, async (ctx, { bearer, reply }) => {
    const token = serverSettings(ctx.env).METRICS_TOKEN;
    if (!token || sha256(bearer) !== sha256(token)) throw requestError('unauthorized');
    const { registry } = metricsOf(ctx);
    reply.type(registry.contentType);
    return Buffer.from(await registry.metrics());
  }),
];
