import { Logger, run, type Task } from 'graphile-worker';
import type { Context } from '../runtime/context';

export function startJobRunner(ctx: Context): Promise<{ stop(): Promise<void> }> {
  const tasks = ctx.features
    .flatMap((feature) => feature.jobs ?? [])
    .map((job): [string, Task] => [
      job.name,
      (payload, helpers) => job.run(ctx, payload, helpers.job.attempts),
    ]);
  return run({
    pgPool: ctx.pool,
    concurrency: ctx.pool.options.max,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') ctx.log.warn({ err: new Error(message) }, 'job failed');
    }),
  });
}
