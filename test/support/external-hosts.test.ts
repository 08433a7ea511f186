import { expect, test } from 'vitest';
import { spawnServer } from '../../dev/world/spawn-server';
import { drainExternalHosts } from './external-hosts';

test('a host that a spawned server contacted is reported after that server is killed', async () => {
  const server = await spawnServer({}, new URL('self-calling-server.ts', import.meta.url));
  await server.kill();
  expect(drainExternalHosts([])).toContain('127.0.0.1');
});
