import { SECOND } from '@sycee/domain/time';
import { expect, test } from 'vitest';
import { testWorld } from '../../../dev/world/test-world';
import { mailJob } from '../mail/queue-mail';

const world = testWorld();
const POLL_OPTIONS = { timeout: 20 * SECOND };

const enqueueMail = (to: string) => mailJob.enqueue(world.ctx, { to, subject: 'Test', text: '' });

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
  await failFirstCompletion();
  await enqueueMail('first@sycee.test');
  await expect.poll(countCompletionAttempts, POLL_OPTIONS).toBe(1);

  await enqueueMail('second@sycee.test');

  await expect.poll(() => world.inbox.read('second@sycee.test'), POLL_OPTIONS).toHaveLength(1);
});
