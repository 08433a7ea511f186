import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld({ env: { ROLE: 'api' } });

test('a request in flight at shutdown is answered, and its connection is closed', async () => {
  const server = await world.addServer();
  const upload = request(`${server.url}/auth/email`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(upload, 'continue');
  const stopped = server.stop();
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'refused')).toBe('refused');

  upload.end(JSON.stringify({ email: 'late@sycee.test' }));
  const [response] = await once(upload, 'response');
  response.resume();

  expect([response.statusCode, response.headers.connection]).toEqual([200, 'close']);
  await stopped;
});

test('a JSON reply forbids content sniffing', async () => {
  const { headers } = await fetch(`${world.url}/health`);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('an HTML page has helmet’s headers and keeps its own content security policy', async () => {
  const { headers } = await fetch(`${world.url}/pay/unknown`);
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
});
