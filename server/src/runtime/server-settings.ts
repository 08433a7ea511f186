import { z } from 'zod';
import { commaList, defineSettings } from './settings';

export const serverSettings = defineSettings({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXIES: commaList.default([]),
  DATA_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'expected 64 hex digits (openssl rand -hex 32)'),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
