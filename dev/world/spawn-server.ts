import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Env } from '../../server/src/runtime/settings';
import { bundleEntry } from './bundle-entry';

/** Node options under which a child process records its hosts for the test run's check. */
export const RECORD_HOSTS_ARGS = ['--import', new URL('record-hosts.js', import.meta.url).href];

// As in `npm start`: a batch in flight dies in the young generation without being promoted.
const HEAP_OPTION = '--max-semi-space-size=64';

export interface ServerProcess {
  url: string;
  /** SIGKILL, as in a crash. */
  kill(): Promise<void>;
}

/** Runs a module that sends its address to the parent once it listens. */
export async function spawnServer(
  env: Env,
  module = new URL('child-server.ts', import.meta.url),
): Promise<ServerProcess> {
  const child = fork(await bundleEntry(module), {
    env: { ...process.env, ...env },
    execArgv: [HEAP_OPTION, ...(process.env.CONTACTED_HOSTS_PATH ? RECORD_HOSTS_ARGS : [])],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server process ended before it listened');
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
