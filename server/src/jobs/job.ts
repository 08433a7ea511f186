import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../runtime/context';

export interface RunnableJob {
  name: string;
  run(ctx: Context, payload: unknown, attempt: number): Promise<void>;
}

interface EnqueueOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Jobs in one queue run one at a time. */
  queue?: string;
  maxAttempts?: number;
}

/** Work that is enqueued with a transaction and retried, with backoff, until it succeeds. */
export function defineJob<Payload extends z.ZodType>(
  name: string,
  payload: Payload,
  run: (ctx: Context, payload: z.output<Payload>, attempt: number) => Promise<void>,
) {
  return {
    name,
    run: (ctx: Context, stored: unknown, attempt: number) =>
      run(ctx, payload.parse(stored), attempt),
    async enqueue(ctx: Context, value: z.input<Payload>, options: EnqueueOptions = {}) {
      await sql`
        select from graphile_worker.add_job(
          ${name}, ${JSON.stringify(value)}::json,
          queue_name := ${options.queue ?? null},
          max_attempts := ${options.maxAttempts ?? null},
          job_key := ${options.key ?? null})`.execute(ctx.db);
    },
  };
}
