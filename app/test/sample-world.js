import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const repositoryRoot = path.join(__dirname, '../..');

// Forked at import, so that the server seeds its data while Jest loads the app's modules.
const child = fork(path.join(repositoryRoot, 'dev/world/child-sample-world.ts'), {
  cwd: repositoryRoot,
  execArgv: ['--import', 'tsx', '--import', './test/support/exit-on-external-hosts.ts'],
});
const exited = once(child, 'exit');
const started = once(child, 'message');

/** Resolves to the server's `url` and the test `logins`. */
export async function waitForWorld() {
  const [world] = await Promise.race([started, exited.then(() => [])]);
  if (!world) throw new Error(`The sample server exited with code ${child.exitCode}`);
  return world;
}

export async function stopWorld() {
  if (child.connected) child.disconnect();
  const [exitCode] = await exited;
  if (exitCode !== 0) throw new Error(`The sample server exited with code ${exitCode}`);
}
