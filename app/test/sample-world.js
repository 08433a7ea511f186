import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const repositoryRoot = path.join(__dirname, '../..');

// Forked at import, so that the server seeds its data while Jest loads the app's modules.
const child = fork(path.join(repositoryRoot, 'dev/world/child-sample-world.ts'), {
  cwd: repositoryRoot,
  execArgv: ['--import', 'tsx'],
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
  await exited;
}
