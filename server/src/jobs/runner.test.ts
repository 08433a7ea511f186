import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SECOND } from '@sycee/domain/time';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { ServerProcess } from '../../../dev/world/spawn-server';
import { testWorld } from '../../../dev/world/test-world';
import { mailJob } from '../mail/queue-mail';
import { jobUnlockLoop } from './heartbeats';

const world = testWorld({ env: { ROLE: 'api' } });
const POLL_OPTIONS = { timeout: 20 * SECOND };

const enqueueMail = (to: string) => mailJob.enqueue(world.ctx, { to, subject: 'Test', text: '' });

async function startWorker(): Promise<void> {
  const worker = await world.addServer({ ROLE: 'worker' });
  onTestFinished(worker.stop);
}

describe('a job that a process has held for a minute', () => {
  const RECIPIENT = 'held@sycee.test';
  const unresponsiveSmtpServer = createServer((socket) => socket.on('error', () => {}));
  let holder: ServerProcess;

  async function countLockedJobs(): Promise<number | null> {
    const query = 'select from graphile_worker.jobs where locked_by is not null';
    return (await world.ctx.pool.query(query)).rowCount;
  }
  const backdateColumn = (table: string, column: string) =>
    world.ctx.pool.query(`update ${table} set ${column} = ${column} - interval '1 minute'`);

  beforeAll(async () => {
    await once(unresponsiveSmtpServer.listen(0, '127.0.0.1'), 'listening');
    const { port } = unresponsiveSmtpServer.address() as AddressInfo;
    holder = await world.spawnServer({ ROLE: 'worker', SMTP_URL: `smtp://127.0.0.1:${port}` });
    await Promise.all([once(unresponsiveSmtpServer, 'connection'), enqueueMail(RECIPIENT)]);
    await backdateColumn('graphile_worker._private_jobs', 'locked_at');
    return () => void unresponsiveSmtpServer.close();
  });

  test('stays locked while that process is alive', async () => {
    await world.runLoop(jobUnlockLoop.name);
    expect(await countLockedJobs()).toBe(1);
  });

  test('is run by another worker a minute after that process is killed', async () => {
    await holder.kill();
    await backdateColumn('job_heartbeats', 'recorded_at');
    await startWorker();
    await expect.poll(() => world.inbox.read(RECIPIENT), POLL_OPTIONS).toHaveLength(1);
  });
});

/** Sequences ignore rollbacks, so `completion_attempts` also counts the attempt that fails. */
const failFirstCompletion = () =>
  world.ctx.pool.query(`
    create sequence completion_attempts;
    create function fail_first_completion() returns trigger language plpgsql as $$
    begin
      if nextval('completion_attempts') = 1 then raise 'injected failure'; end if;
      return old;
    end $$;
    create trigger fail_first_completion before delete on graphile_worker._private_jobs
      for each row execute function fail_first_completion()`);

async function countCompletionAttempts(): Promise<number> {
  const { rows } = await world.ctx.pool.query(
    "select coalesce(pg_sequence_last_value('completion_attempts'), 0) as count",
  );
  return rows[0].count;
}

test('jobs keep running after the completion of one fails in the database', async () => {
  await startWorker();
  await failFirstCompletion();
  await enqueueMail('first@sycee.test');
  await expect.poll(countCompletionAttempts, POLL_OPTIONS).toBe(1);

  await enqueueMail('second@sycee.test');

  await expect.poll(() => world.inbox.read('second@sycee.test'), POLL_OPTIONS).toHaveLength(1);
});
