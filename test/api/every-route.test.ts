import { randomUUID } from 'node:crypto';
import { bytes, urlOf } from '@sycee/domain/api/endpoint';
import { MAX_FRAME_BYTES } from '@sycee/domain/api/socket';
import pLimit from 'p-limit';
import { beforeAll, expect, test } from 'vitest';
import { openSocket } from '../../dev/world/socket-client';
import { testWorld } from '../../dev/world/test-world';
import { updateUser } from '../../server/src/auth/users';
import { features } from '../../server/src/features';
import { sampleInput, spoilings } from './sample-input';

const world = testWorld({ chains: ['ethereum'], env: { SIGN_IN_WAIT_HOURS: '24' } });
const endpoints = features.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
const commands = features.flatMap(({ socketHandlers = [] }) =>
  socketHandlers.map(({ command }) => command),
);
const needing = (...levels) => endpoints.filter(({ access }) => levels.includes(access));
const users = {};

beforeAll(async () => {
  users.plain = await world.signUp({ kycStatus: 'approved' });
  users.operator = await world.signUp({ role: 'operator', kycStatus: 'approved' });
  users.waiting = await world.signUp({ email: users.operator.email });
  users.frozen = await world.signUp({ role: 'operator' });
  await updateUser(world.ctx, users.frozen.id, { frozen: true });
});

const inputOf = ({ params, query, body }) => ({
  params: sampleInput(params),
  query: sampleInput(query),
  body: body === bytes ? undefined : sampleInput(body),
});

async function ask(
  endpoint,
  token,
  input = inputOf(endpoint),
  rawBody = JSON.stringify(input.body),
) {
  const wellFormed = JSON.parse(
    JSON.stringify(input),
    (_, value) => value?.toWellFormed?.() ?? value,
  );
  const body = endpoint.body === bytes ? 'not a file' : rawBody;
  const response = await fetch(world.url + urlOf(endpoint, wellFormed), {
    method: endpoint.method,
    body,
    headers: {
      'idempotency-key': randomUUID(),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && {
        'content-type': endpoint.body === bytes ? 'application/octet-stream' : 'application/json',
      }),
    },
  });
  const reply = await response.json().catch(() => ({}));
  return {
    route: `${endpoint.method} ${endpoint.path}`,
    status: response.status,
    code: reply?.code,
    input,
  };
}

test.each([
  ['signed out', () => undefined, ['user', 'trusted', 'operator', 'apiKey'], 'unauthorized'],
  ['with a made-up token', () => 'made-up', ['user', 'trusted', 'operator'], 'unauthorized'],
  ['as a user who is no operator', () => users.plain.token, ['operator'], 'forbidden'],
  ['from a waiting session', () => users.waiting.token, ['trusted', 'operator'], 'session_waiting'],
  ['from a frozen account', () => users.frozen.token, ['trusted', 'operator'], 'account_frozen'],
])('guarded routes refuse a call %s', async (_, tokenOf, levels, code) => {
  const answers = await Promise.all(needing(...levels).map((endpoint) => ask(endpoint, tokenOf())));
  expect(answers.length).toBeGreaterThan(10);
  expect(answers.filter((answer) => answer.code !== code)).toEqual([]);
});

test('a session token is no store’s key', async () => {
  const answers = await Promise.all(
    needing('apiKey').map((endpoint) => ask(endpoint, users.operator.token)),
  );
  expect(answers.filter(({ status }) => status !== 400 && status !== 401)).toEqual([]);
});

test('the console is for operators, and what moves money needs a trusted session', () => {
  expect(
    endpoints.filter(
      ({ path, access }) => path.startsWith('/operator') !== (access === 'operator'),
    ),
  ).toEqual([]);
  expect(needing('public', 'user').filter(({ idempotent }) => idempotent)).toEqual([]);
});

test('no spoilt field of any route causes a fault', async () => {
  const limit = pLimit(8);
  const asking = endpoints.flatMap((endpoint) => {
    const { token } = endpoint.access === 'operator' ? users.operator : users.plain;
    const input = inputOf(endpoint);
    return [input, ...spoilings(input)].map((spoilt) => limit(() => ask(endpoint, token, spoilt)));
  });
  const answers = await Promise.all(asking);
  expect(answers.length).toBeGreaterThan(2000);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
}, 180_000);

test.each([
  ['cut short', '{"a":'],
  ['nested 30,000 deep', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['that sets a prototype', '{"__proto__":{"role":"operator"}}'],
])('a body %s is refused', async (_, rawBody) => {
  const withJson = endpoints.filter(({ body }) => body && body !== bytes);
  const answers = await Promise.all(
    withJson.map((endpoint) => ask(endpoint, users.operator.token, undefined, rawBody)),
  );
  expect(answers.filter(({ code }) => code !== 'invalid_request')).toEqual([]);
});

test('a body past the limit is refused', async () => {
  const limited = endpoints.filter(({ body, bodyLimit }) => body && body !== bytes && !bodyLimit);
  const rawBody = JSON.stringify({ padding: 'x'.repeat(66_000) });
  for (const endpoint of limited) {
    expect(await ask(endpoint, users.operator.token, undefined, rawBody)).toMatchObject({
      status: 413,
      code: 'too_large',
    });
  }
});

test('the socket needs a session, and survives every spoilt command', async () => {
  await expect(openSocket(world.url, 'made-up')).rejects.toThrow('401');
  const waiting = await users.waiting.openSocket();
  const socket = await users.plain.openSocket();
  for (const command of commands) {
    const data = sampleInput(command.data);
    if (command.access === 'trusted')
      await expect(waiting.send(command, data)).rejects.toMatchObject({ code: 'session_waiting' });
    for (const spoilt of [data, ...spoilings(data)]) {
      const status = await socket.send(command, spoilt).then(
        () => 200,
        (error) => error.status,
      );
      expect(status, `${command.type} ${JSON.stringify(spoilt)}`).toBeLessThan(500);
    }
  }
  socket.ws.send('['.repeat(50_000));
  await expect(socket.send({ type: 'unknown' }, {})).rejects.toMatchObject({ status: 404 });
  socket.ws.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await socket.closed).toBe(1009);
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await (await fetch(`${world.url}/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
});
