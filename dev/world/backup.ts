import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createThrowawayDatabase } from './database';
import { startWorld, type World } from './world';

const run = promisify(execFile);

export const hasPgDump = () => !spawnSync('pg_dump', ['--version']).error;

/**
 * Dumps the database. The returned function starts a server on that dump and the same chains; that
 * world's `stop` also deletes the dump and the restored database.
 */
export async function createBackup(world: World): Promise<() => Promise<World>> {
  const stateDir = await mkdtemp(join(tmpdir(), 'sycee-backup-'));
  const dumpPath = join(stateDir, 'sycee.dump');
  await run('pg_dump', ['--format=custom', `--file=${dumpPath}`, `${world.env.DATABASE_URL}`]);
  return async () => {
    const { url: databaseUrl, drop } = await createThrowawayDatabase();
    await run('pg_restore', ['--single-transaction', `--dbname=${databaseUrl}`, dumpPath]);
    const env = { ...world.env, DATABASE_URL: databaseUrl, PORT: '0' };
    const restored = await startWorld({ kept: { databaseUrl, stateDir }, env });
    async function stop() {
      await restored.stop();
      await drop();
      await rm(stateDir, { recursive: true });
    }
    return { ...restored, chains: world.chains, chain: world.chain, stop };
  };
}
