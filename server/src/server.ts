import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { migrate } from './db/migrate';
import type { Tables } from './db/tables';
import { features } from './features';
import { createHttpServer } from './http/http-server';
import { startLoops } from './jobs/loops';
import { startJobRunner } from './jobs/runner';
import { openBus } from './realtime/bus';
import type { Context, ServerParts } from './runtime/context';
import { serverSettings } from './runtime/server-settings';

/** Node's default of 511 drops the rest of a connection burst, and TCP retries only after seconds. */
const LISTEN_BACKLOG = 4096;

/** Checks the settings and migrates the database. Serves nothing, so commands use it too. */
export async function openContext(parts: ServerParts) {
  for (const read of features.flatMap((feature) => feature.settings ?? [])) read(parts.env);
  await migrate(parts.pool, features);
  const bus = await openBus(parts.pool, parts.log);
  const ctx: Context = {
    ...parts,
    features,
    bus,
    db: new Kysely<Tables>({
      dialect: new PostgresDialect({ pool: parts.pool }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    }),
    afterCommit: (effect) => effect(),
    get root() {
      return ctx;
    },
  };
  for (const feature of features) await feature.prepare?.(ctx);
  const close = async () => {
    await bus.close();
    await parts.pool.end();
  };
  return { ctx, close };
}

export interface RunningServer {
  ctx: Context;
  url: string;
  stop(): Promise<void>;
}

export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const { HOST, PORT, ROLE } = serverSettings(parts.env);
  const { ctx, close } = await openContext(parts);
  const http = await createHttpServer(ctx);
  const url = await http.listen({ host: HOST, port: PORT, backlog: LISTEN_BACKLOG });
  const workers = ROLE === 'api' ? [] : [await startJobRunner(ctx), startLoops(ctx)];
  return {
    ctx,
    url,
    async stop() {
      await Promise.all([http.close(), ...workers.map((worker) => worker.stop())]);
      await close();
    },
  };
}
