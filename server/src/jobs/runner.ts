import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sycee/domain/time';
import { Logger, type Runner, run, type Task, type WorkerEvents } from 'graphile-worker';
import type { Context } from '../runtime/context';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat } from './heartbeats';

const RESTART_DELAY = SECOND;

/** Records heartbeats from the creation of the runner's pool until its last job has ended. */
function sendHeartbeats(ctx: Context, events: WorkerEvents): void {
  events.once('pool:create', ({ workerPool }) => {
    const sendHeartbeat = () =>
      recordHeartbeat(ctx, workerPool.id).catch((err: unknown) =>
        ctx.log.warn({ err }, 'job heartbeat failed'),
      );
    void sendHeartbeat();
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const stopTimer = () => clearInterval(timer);
    workerPool.promise.then(stopTimer, stopTimer);
  });
}

function createRunner(ctx: Context): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  sendHeartbeats(ctx, events);
  const tasks = ctx.features
    .flatMap((feature) => feature.jobs ?? [])
    .map((job): [string, Task] => [
      job.name,
      (payload, helpers) => job.run(ctx, payload, helpers.job.attempts),
    ]);
  return run({
    events,
    pgPool: ctx.pool,
    concurrency: ctx.pool.options.max,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(tasks),
    // Unbatched, a failed write of a job's result is an unhandled rejection that ends the process.
    // Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (String(level) === 'error') ctx.log.warn({ err: new Error(message) }, 'job failed');
    }),
  });
}

/** Runs jobs until `stop` is called, and replaces a runner that a database error has stopped. */
export async function startJobRunner(ctx: Context): Promise<{ stop(): Promise<void> }> {
  let stopRequested = false;
  let activeRunner: Runner | undefined;

  async function waitForExit(runner: Runner): Promise<void> {
    if (stopRequested) return runner.stop();
    activeRunner = runner;
    runner.events.once('stop', () => {
      activeRunner = undefined;
    });
    await runner.promise;
  }

  async function restartUntilStopped(): Promise<void> {
    while (!stopRequested) {
      await sleep(RESTART_DELAY);
      await createRunner(ctx)
        .then(waitForExit)
        .catch((err: unknown) => ctx.log.warn({ err }, 'job runner restart failed'));
    }
  }

  const supervisor = waitForExit(await createRunner(ctx)).then(restartUntilStopped);
  return {
    async stop() {
      stopRequested = true;
      await activeRunner?.stop();
      await supervisor;
    },
  };
}
