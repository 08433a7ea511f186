import * as aml from '@sycee/domain/api/aml';
import { urlOf } from '@sycee/domain/api/endpoint';
import { sendTransfer } from '@sycee/domain/api/ledger';
import * as api from '@sycee/domain/api/operator';
import { groupPublicId } from '@sycee/domain/public-id';
import { beforeAll, expect, test } from 'vitest';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';

const world = testWorld({ env: { ROLE: 'api' } });
let operator: TestUser;
beforeAll(async () => {
  operator = await world.signUp({ role: 'operator', displayName: 'Day Desk' });
});

const logOf = async (query) => (await operator.call(api.listAuditLog, { query: { query } })).items;

test('every console route of every feature refuses an ordinary user', async () => {
  const { token, id } = await world.signUp();
  const endpoints = world.ctx.features
    .flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint))
    .filter(({ path }) => path.startsWith('/operator'));
  expect(endpoints.length).toBeGreaterThan(20);
  for (const endpoint of endpoints) {
    const url = world.url + urlOf(endpoint, { params: new Proxy({}, { get: () => id }) });
    const { status } = await fetch(url, {
      method: endpoint.method,
      headers: { authorization: `Bearer ${token}` },
    });
    expect([endpoint.path, status]).toEqual([endpoint.path, 403]);
  }
});

test('an account is found, frozen and unfrozen, each with a note in the audit log', async () => {
  const user = await world.signUp({ email: 'maple@sycee.test', displayName: 'Syrup Shop' });
  await world.credit(user, 'usdt', '10');
  const find = async (query) =>
    (await operator.call(api.findAccounts, { query: { query } })).items.map(({ id }) => id);
  for (const query of [groupPublicId(user.publicId), 'MAPLE@', ' syrup']) {
    expect(await find(query)).toEqual([user.id]);
  }
  expect([await find('%'), await find('')]).toEqual([[], []]);

  const freeze = (params, frozen, note) =>
    outcomeOf(operator.call(api.setAccountFrozen, { params, body: { frozen, note } }));
  const send = () =>
    outcomeOf(
      user.call(sendTransfer, { body: { to: operator.publicId, asset: 'usdt', amount: '1' } }),
    );
  expect(await freeze(user, true, '')).toBe('note_required');
  expect(await freeze(operator, true, 'Myself')).toBe('own_case');
  await freeze(user, true, 'Stolen phone');
  expect([await send(), await find('')]).toEqual(['account_frozen', [user.id]]);
  await freeze(user, false, 'Phone recovered');
  expect(await send()).toBe('accepted');

  expect(await operator.call(api.getAccount, { params: user })).toMatchObject({
    frozen: false,
    balances: [{ symbol: 'USDT', amount: '9' }],
  });
  expect(await logOf(groupPublicId(user.publicId))).toMatchObject([
    { action: 'account.unfreeze', note: 'Phone recovered' },
    { action: 'account.freeze', note: 'Stolen phone', operator: { displayName: 'Day Desk' } },
  ]);
  await expect(world.ctx.pool.query('delete from audit_log')).rejects.toThrow('append-only');
});

async function writeAuditNote(author: TestUser, note: string): Promise<void> {
  const params = await world.signUp();
  await author.call(api.setAccountFrozen, { params, body: { frozen: true, note } });
}

test('the audit log finds a former operator’s entries by name and by Sycee ID', async () => {
  const author = await world.signUp({ role: 'operator', displayName: 'Night Desk' });
  await writeAuditNote(author, 'Reported by phone');
  await updateUser(world.ctx, author.id, { role: 'user' });
  for (const query of ['NIGHT d', author.publicId]) {
    expect(await logOf(query)).toMatchObject([{ note: 'Reported by phone' }]);
  }
});

test('the audit log search treats LIKE wildcards as literal text', async () => {
  await writeAuditNote(operator, 'Lost 100% of it');
  expect(await logOf('%')).toMatchObject([{ note: 'Lost 100% of it' }]);
  expect(await logOf('l_st')).toEqual([]);
});

test('a screening list is replaced whole, survives a bad upload, and can be removed', async () => {
  const upload = (name, csv) =>
    operator.call(aml.uploadScreeningList, { query: { name }, body: Buffer.from(csv) });
  const screen = async (text) =>
    (await operator.call(aml.searchScreeningLists, { body: { text } })).map(({ value }) => value);

  await upload('Watch', 'name\nOld Entry');
  const list = await upload('WATCH', `name;wallet\nNorth Quay;${ADDRESS}`);
  expect(await outcomeOf(upload('Watch', 'address\n0x12'))).toBe('table_value_invalid');
  expect(await operator.call(aml.listScreeningLists)).toMatchObject([{ names: 1, addresses: 1 }]);
  expect(await screen('Old Entry')).toEqual([]);
  expect(await screen('quay, NORTH')).toEqual(['North Quay']);
  expect(await screen(ADDRESS.toLowerCase())).toEqual([ADDRESS]);

  await operator.call(aml.deleteScreeningList, { params: list });
  expect(await screen(ADDRESS)).toEqual([]);
  expect(await logOf('screening')).toHaveLength(3);
});
