import { SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import type { Context } from '../runtime/context';
import type { Loop } from '../runtime/feature';

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND;
// graphile-worker sets `locked_at` from the database's clock, so heartbeats use that clock too.
const LIVENESS_CUTOFF = sql`now() - interval '45 seconds'`;

export const heartbeatMigration = `
  create table job_heartbeats (
    pool_id text primary key,
    recorded_at timestamptz not null
  )`;

/** `poolId` is the id under which a graphile-worker pool locks its jobs. */
export async function recordHeartbeat({ db }: Context, poolId: string): Promise<void> {
  await sql`
    insert into job_heartbeats values (${poolId}, now())
    on conflict (pool_id) do update set recorded_at = excluded.recorded_at`.execute(db);
}

/** graphile-worker cannot detect a dead pool, and would leave its jobs locked for four hours. */
async function unlockAbandonedJobs({ db }: Context): Promise<void> {
  await sql`delete from job_heartbeats where recorded_at < ${LIVENESS_CUTOFF}`.execute(db);
  // The `locked_at` condition spares a new pool that locked a job before its first heartbeat.
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${LIVENESS_CUTOFF}
      and not exists (select from job_heartbeats where pool_id = locked_by)
    having count(*) > 0`.execute(db);
}

export const jobUnlockLoop: Loop = {
  name: 'jobs.unlock-abandoned',
  everyMs: HEARTBEAT_INTERVAL_MS,
  run: unlockAbandonedJobs,
};
