import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { getOutbound, postOutbound, validateOutboundUrl } from './outbound';

const handlers: Record<string, RequestListener> = {
  '/ok': (_, response) => response.end('hello'),
  '/echo': (request, response) => request.pipe(response),
  '/large': (_, response) => response.end('x'.repeat(2000)),
  '/compressed': (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('x'.repeat(100_000))),
  '/unfinished': (_, response) => response.write('x'),
  '/redirect': (_, response) => response.writeHead(307, { location: '/ok' }).end(),
  '/cycle': (_, response) => response.writeHead(302, { location: '/cycle' }).end(),
  '/to-localhost': (_, response) =>
    response.writeHead(302, { location: `https://localhost:${port}/ok` }).end(),
};

const server = createServer((request, response) =>
  handlers[request.url ?? '']?.(request, response),
);
await once(server.listen(0, '127.0.0.1'), 'listening');
const { port } = server.address() as AddressInfo;
const origin = `http://127.0.0.1:${port}`;
const env = { OUTBOUND_ALLOWED_HOSTS: `127.0.0.1:${port}` };
const limits = { timeoutMs: 10_000, maxBytes: 1000 };

let connectionCount = 0;
server.on('connection', () => {
  connectionCount += 1;
});
beforeEach(() => {
  connectionCount = 0;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test('reaches a host that the operator allows', async () => {
  const response = await getOutbound(env, `${origin}/ok`, limits);
  expect(response).toEqual({ status: 200, body: Buffer.from('hello') });
});

test.each(['127.0.0.1', 'localhost'])('opens no connection to %s by default', async (host) => {
  await expect(getOutbound({}, `https://${host}:${port}/ok`, limits)).rejects.toMatchObject({
    code: 'blocked_address',
  });
  expect(connectionCount).toBe(0);
});

test('GET follows a redirect', async () => {
  expect((await getOutbound(env, `${origin}/redirect`, limits)).body.toString()).toBe('hello');
});

test.each([
  ['/to-localhost', 'blocked_address'],
  ['/cycle', 'too_many_redirects'],
  ['/large', 'response_too_large'],
  ['/compressed', 'response_too_large'],
])('GET %s fails with %s', async (path, code) => {
  await expect(getOutbound(env, origin + path, limits)).rejects.toMatchObject({ code });
});

test('the timeout covers a response body that never ends', async () => {
  const request = getOutbound(env, `${origin}/unfinished`, { ...limits, timeoutMs: 300 });
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

const postJson = (path: string, body = '{}') =>
  postOutbound(env, origin + path, {
    ...limits,
    headers: { 'content-type': 'application/json' },
    body,
  });

test('POST sends the body byte for byte', async () => {
  expect((await postJson('/echo', ' {"a": "元"} ')).body.toString()).toBe(' {"a": "元"} ');
});

test('POST does not follow a redirect', async () => {
  expect((await postJson('/redirect')).status).toBe(307);
});

test('POST truncates a response body over maxBytes', async () => {
  expect((await postJson('/large')).body).toHaveLength(1000);
});

test.each([
  '10.0.0.1',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '0.0.0.0',
  '2130706433',
  '[::1]',
  '[fd00::1]',
  '[fe80::1]',
  '[::ffff:10.0.0.1]',
  'shop.localhost',
])('validation classifies %s as non-public', (host) => {
  expect(() => validateOutboundUrl({}, `https://${host}/`)).toThrow('blocked_address');
});

test.each(['http://shop.example/', 'ftp://shop.example/', 'https://a:b@shop.example/', 'shop'])(
  'validation rejects %s',
  (url) => {
    expect(() => validateOutboundUrl({}, url)).toThrow('invalid_url');
  },
);

test('validation accepts a public HTTPS URL', () => {
  expect(validateOutboundUrl({}, 'https://Shop.example/hook').href).toBe(
    'https://shop.example/hook',
  );
});
