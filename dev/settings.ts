import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';
import { defineSettings } from '../server/src/runtime/settings';

export const repositoryRoot = fileURLToPath(new URL('..', import.meta.url));

const port = z.coerce.number().int().min(1).max(65535);
const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

const read = defineSettings({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default(`postgres://${role}@localhost:5432/sycee_dev`),
  APP_PORT: port.default(5173),
  PORT: port.default(8080),
  PANEL_PORT: port.default(8025),
  CHROMIUM_PATH: z.string().optional(),
  LOG_LEVEL: z.string().default('error'),
});

/** From the environment or `dev/.env`. The production `.env` is never read here. */
export function devSettings() {
  dotenv.config({ path: `${repositoryRoot}dev/.env`, quiet: true });
  return read(process.env);
}
