import { randomUUID } from 'node:crypto';
import { bytes } from '@sycee/domain/api/endpoint';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { createTestStore } from '../../dev/merchant/test-store';
import { createTrader } from '../../dev/otc/trading';
import { seedWorld } from '../../dev/seed';
import { outcomeOf } from '../../dev/world/outcome';
import { registerIdentity } from '../../dev/world/test-keys';
import { openWallet } from '../../dev/world/test-wallet';
import { testWorld } from '../../dev/world/test-world';
import { features } from '../../server/src/features';
import { sampleInput } from './sample-input';

const world = testWorld({ chains: ['ethereum', 'base', 'bitcoin'], env: { ROLE: 'api' } });

// The excluded fields hold no record's UUID.
const ID_FIELD = /^(id|(?!token|public|quote|external|pair|item)\w+Id)$/;
// Clients choose the ids of messages, so a collision is refused as such.
const ID_REFUSALS = ['conversation_unknown', 'message_id_taken'];
/** These exist so that strangers can use them. */
const SHARED_ROUTES = [
  'GET /otc/adverts/:id',
  'POST /otc/orders',
  'POST /checkouts/:id/payments',
  'POST /storefronts/:id/payments',
];

const endpoints = features
  .flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint))
  .filter(({ access }) => ['user', 'trusted', 'apiKey'].includes(access));
const commands = features.flatMap(({ socketHandlers = [] }) =>
  socketHandlers.map(({ command }) => command),
);
const stranger = {};
let foreignRows: object[];

/** The first row of each table that has a UUID `id`. All of them belong to the sample users. */
async function readForeignRows() {
  const { db } = world.ctx;
  const { rows: tables } = await sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`.execute(db);
  const rows = [];
  for (const { tableName } of tables) {
    const result = await sql`select * from ${sql.table(tableName)} order by id limit 1`.execute(db);
    rows.push(...result.rows.map((row) => ({ tableName, row })));
  }
  return rows;
}

/** A sample value of `schema` with `id` in each of its id fields. */
function createInput(schema, id) {
  if (!schema) return undefined;
  if (schema === bytes) return new Uint8Array(8);
  const fields = Object.entries(sampleInput(schema)).map(([name, value]) => {
    if (name === 'accountId') return [name, stranger.accountId];
    const isAccepted = ID_FIELD.test(name) && schema.shape?.[name]?.safeParse(id).success;
    return [name, isAccepted ? id : value];
  });
  return Object.fromEntries(fields);
}

/** The foreign ids for which `sendRequest` has another outcome than for an id that does not exist. */
async function findDistinguishableIds(sendRequest) {
  async function getOutcome(id) {
    // A rate limit's refusal would hide a difference.
    await sql`delete from rate_limits`.execute(world.ctx.db);
    return outcomeOf(sendRequest(id));
  }
  const expected = await getOutcome(randomUUID());
  const differences = [];
  for (const { tableName, row } of foreignRows) {
    const actual = await getOutcome(row.id);
    if (actual === expected || ID_REFUSALS.includes(actual)) continue;
    differences.push(`${tableName}: ${actual}, not ${expected}`);
  }
  return differences;
}

const createRequest = ({ params, query, body }, id) => ({
  params: createInput(params, id),
  query: createInput(query, id),
  body: createInput(body, id),
});

function hasIdField(createValue) {
  const id = randomUUID();
  return JSON.stringify(createValue(id)).includes(id);
}

beforeAll(async () => {
  const { holder } = await seedWorld(world);
  foreignRows = await readForeignRows();
  stranger.foreignAccountId = (await openWallet(holder)).params.accountId;
  stranger.user = await createTrader(world, { usdt: '1000' });
  await registerIdentity(stranger.user);
  stranger.accountId = (await openWallet(stranger.user)).params.accountId;
  stranger.store = await createTestStore(world, { owner: stranger.user });
  stranger.socket = await stranger.user.openSocket();
}, 300_000);

const nameRoute = (endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint];

test.each(
  endpoints
    .filter((endpoint) => hasIdField((id) => createRequest(endpoint, id)))
    .map(nameRoute)
    .filter(([name]) => !SHARED_ROUTES.includes(name)),
)('%s treats another user’s id as unknown', async (_name, endpoint) => {
  const call = endpoint.access === 'apiKey' ? stranger.store.callWithKey : stranger.user.call;
  const sendRequest = (id) => call(endpoint, createRequest(endpoint, id));
  expect(await findDistinguishableIds(sendRequest)).toEqual([]);
});

test.each(commands.filter(({ data }) => hasIdField((id) => createInput(data, id))))(
  'socket command $type treats another user’s id as unknown',
  async (command) => {
    const sendRequest = (id) => stranger.socket.send(command, createInput(command.data, id));
    expect(await findDistinguishableIds(sendRequest)).toEqual([]);
  },
);

test.each(
  endpoints
    .filter(({ method, path }) => method !== 'PUT' && path.includes(':accountId/'))
    .map(nameRoute),
)('%s refuses another user’s account', async (_name, endpoint) => {
  const request = createRequest(endpoint, randomUUID());
  request.params.accountId = stranger.foreignAccountId;
  expect(await outcomeOf(stranger.user.call(endpoint, request))).toBe('wallet_unknown');
});

test('the stranger’s requests changed none of the other users’ rows', async () => {
  for (const { tableName, row } of foreignRows) {
    const query = sql`select * from ${sql.table(tableName)} where id = ${row.id}`;
    expect((await query.execute(world.ctx.db)).rows).toEqual([row]);
  }
});
