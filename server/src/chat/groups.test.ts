import { randomUUID } from 'node:crypto';
import { proveIdentity } from '@sycee/domain/api/auth';
import { addMembers, listKeyGrants, listMembers, rekey, rekeyed } from '@sycee/domain/api/chat';
import {
  askCertification,
  decideCertification,
  getCertification,
  listCertificationRequests,
} from '@sycee/domain/api/chat-certification';
import { listMessages, sendMessage } from '@sycee/domain/api/chat-messages';
import { getWaitingCounts } from '@sycee/domain/api/operator';
import { messageKeyOf, openMessage } from '@sycee/domain/chat/envelope';
import { makeEpochKey, openEpochKey } from '@sycee/domain/chat/epoch-key';
import { identityProof } from '@sycee/domain/keys/identity';
import { withCheckDigit } from '@sycee/domain/public-id';
import { expect, test } from 'vitest';
import { withChangedKeys } from '../../../app/src/core/chat/pins';
import { chatOn, messagesOn, testPhones, textsOn } from '../../../dev/chat/test-phones';
import { scriptCrypto } from '../../../dev/device/script-crypto';
import { phraseOf } from '../../../dev/logins';
import { identityOf } from '../../../dev/world/test-keys';
import { createTestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { getUser } from '../auth/users';

const world = testWorld({ env: { ROLE: 'api' } });
const phone = testPhones(world);

async function trio() {
  const [owner, shop, desk] = [await phone(), await phone(), await phone()];
  const id = await owner.startGroup('Tea House', [shop.user, desk.user]);
  await Promise.all([owner, shop, desk].map((one) => one.open(id)));
  await owner.say(id, 'before');
  await expect
    .poll(() => [shop, desk].map((one) => textsOn(one, id)))
    .toEqual([['before'], ['before']]);
  return { owner, shop, desk, id };
}

const grantsOf = ({ user }, id) =>
  user.call(listKeyGrants, { params: { id }, query: { from: 0, to: 99 } });
const storedFor = async ({ user }, id) =>
  (await user.call(listMessages, { params: { id }, query: {} })).filter(
    ({ type }) => type === 'text',
  );

/** What an identity could read if the server handed it these grants and messages. */
const readable = ({ self }, grants, messages) =>
  grants
    .flatMap((grant) => openEpochKey(scriptCrypto, self, grant) ?? [])
    .flatMap((key) =>
      messages.flatMap((one) => openMessage(scriptCrypto, messageKeyOf(key, one), one)?.text ?? []),
    );

test('messages queued while a member is removed go under the new key with the same ids', async () => {
  const { owner, shop, desk, id } = await trio();
  const oldGrants = await grantsOf(desk, id);
  await shop.setOnline(false);
  const ids = [await shop.say(id, 'one'), await shop.say(id, 'two'), await shop.say(id, 'three')];
  await owner.removeMember(id, desk.user.id);
  await shop.setOnline(true);

  await expect.poll(() => textsOn(owner, id)).toEqual(['before', 'one', 'two', 'three']);
  expect(messagesOn(owner, id).slice(1)).toMatchObject(ids.map((one) => ({ id: one, epoch: 2 })));
  await expect.poll(() => chatOn(desk, id)).toBeUndefined();
  const leaked = [...oldGrants, ...(await grantsOf(owner, id)), ...(await grantsOf(shop, id))];
  expect(readable(desk, leaked, await storedFor(owner, id))).toEqual(['before']);
});

test('phones rotate the key after a departure even if the server says that none is due', async () => {
  const { owner, shop, desk, id } = await trio();
  const oldGrants = await grantsOf(desk, id);
  await shop.setOnline(false);
  await desk.leave(id);
  await world.ctx.db
    .updateTable('conversations')
    .set({ needsKey: false })
    .where('id', '=', id)
    .execute();
  await shop.say(id, 'after');
  await shop.setOnline(true);
  await expect.poll(() => textsOn(owner, id)).toEqual(['before', 'after']);
  expect(readable(desk, oldGrants, await storedFor(owner, id))).toEqual(['before']);
});

test('a group holds 500 members and no more', async () => {
  const { owner, id } = await trio();
  const { id: _id, ...template } = await getUser(world.ctx, owner.user.id);
  const publicIds = Array.from({ length: 498 }, (_, index) =>
    withCheckDigit(String(index).padStart(9, '0')),
  );
  const users = publicIds.map((publicId) => ({
    ...template,
    publicId,
    email: `${publicId}@sycee.test`,
  }));
  await world.ctx.db.insertInto('users').values(users).execute();
  const add = (some) => owner.user.call(addMembers, { params: { id }, body: { publicIds: some } });
  await expect(add(publicIds)).rejects.toMatchObject({ code: 'group_full' });
  await add(publicIds.slice(1));
  await expect
    .poll(() => chatOn(owner, id))
    .toMatchObject({ memberCount: 500, last: { record: { others: 494 } } });
});

test('a new member cannot read the past', async () => {
  const { owner, shop, id } = await trio();
  const newcomer = await phone();
  await shop.addMembers(id, [newcomer.user.publicId]);
  await owner.say(id, 'after');
  await newcomer.open(id);
  await expect.poll(() => textsOn(newcomer, id)).toEqual(['after']);
  expect(readable(newcomer, await grantsOf(newcomer, id), await storedFor(owner, id))).toEqual([
    'after',
  ]);
});

test('the key rotates after a member leaves while the owner is offline', async () => {
  const { owner, shop, desk, id } = await trio();
  const listener = await shop.user.openSocket();
  const [underOldKey] = await storedFor(shop, id);
  await owner.setOnline(false);
  await desk.leave(id);
  await expect(
    listener.send(sendMessage, { ...underOldKey, id: randomUUID() }),
  ).rejects.toMatchObject({
    code: 'chat_key_outdated',
  });

  await shop.say(id, 'after');
  await expect.poll(() => listener.received(rekeyed)).toEqual([{ conversationId: id, epoch: 2 }]);
  await owner.setOnline(true);
  await expect.poll(() => textsOn(owner, id)).toEqual(['before', 'after']);

  await owner.leave(id);
  await expect
    .poll(() => chatOn(shop, id))
    .toMatchObject({ ownerId: shop.user.id, memberCount: 1 });
});

test('a key must cover every member, and a spoiled one is replaced by the next writer', async () => {
  const { owner, shop, desk, id } = await trio();
  const members = await desk.user.call(listMembers, { params: { id } });
  const make = (chosen) => makeEpochKey(scriptCrypto, desk.self, chatOn(desk, id), chosen);
  await expect(desk.socket.send(rekey, make(members.slice(1)))).rejects.toMatchObject({
    code: 'chat_key_outdated',
  });
  await expect(desk.socket.send(rekey, { ...make(members), wraps: [] })).rejects.toMatchObject({
    code: 'invalid_request',
  });

  await desk.socket.send(rekey, { ...make(members), wraps: make(members).wraps });
  await Promise.all([shop.say(id, 'still here'), owner.say(id, 'still here')]);
  await expect.poll(() => textsOn(desk, id)).toEqual(['before', 'still here', 'still here']);
});

test('the same phrase restores the history; another shows placeholders and warns contacts', async () => {
  const { owner, shop, id } = await trio();
  await shop.stop();
  const restored = await phone(shop.user);
  await restored.open(id);
  expect(textsOn(restored, id)).toEqual(['before']);

  const reborn = { ...shop.user, phrase: phraseOf('another phrase') };
  const proof = identityProof(scriptCrypto, identityOf(reborn), reborn.sessionId);
  await reborn.call(proveIdentity, { body: { ...proof, replace: true } });
  const replaced = await phone(reborn);
  await replaced.open(id);
  expect(textsOn(replaced, id)).toEqual([null]);

  const changed = () =>
    withChangedKeys(owner.store.getState().pins, owner.store.getState().members[id]);
  await expect.poll(changed).toMatchObject([{ id: shop.user.id }]);
  expect(chatOn(owner, id).last).toMatchObject({
    senderId: shop.user.id,
    record: { event: 'keyChanged' },
  });
  await world.credit(owner.user, 'usdt', '1');
  await owner.say(id, 'held');
  await expect(
    owner.sendTransfer(id, { recipientId: shop.user.id, asset: 'usdt', amount: '1' }),
  ).rejects.toMatchObject({ code: 'chat_key_unaccepted' });
  expect(await storedFor(owner, id)).toHaveLength(1);

  await owner.trust(changed()[0], false);
  await expect.poll(() => textsOn(replaced, id)).toEqual([null, 'held']);
  await expect.poll(() => textsOn(restored, id)).toEqual(['before', null]);
  await restored.say(id, 'from the old key');
  await restored.sent();
  expect(restored.store.getState().outbox).toMatchObject([
    { refusal: { code: 'chat_key_foreign' } },
  ]);
});

test('only the owner removes and renames, and a sign-in by mailbox alone changes nothing', async () => {
  const { owner, shop, desk, id } = await trio();
  await expect(shop.removeMember(id, desk.user.id)).rejects.toMatchObject({
    code: 'group_owner_only',
  });
  await expect(shop.rename(id, 'Mine')).rejects.toMatchObject({ code: 'group_owner_only' });
  const keyless = await world.signUp();
  await expect(owner.addMembers(id, [keyless.publicId])).rejects.toMatchObject({
    code: 'chat_keys_missing',
  });

  const wary = await world.addServer({ SIGN_IN_WAIT_HOURS: '24' });
  const waiting = await createTestUser(wary, { email: owner.user.email });
  const body = { publicIds: [(await phone()).user.publicId] };
  const refused = { code: 'session_waiting' };
  await expect(waiting.call(addMembers, { params: { id }, body })).rejects.toMatchObject(refused);
  const [message] = await storedFor(owner, id);
  await expect((await waiting.openSocket()).send(sendMessage, message)).rejects.toMatchObject(
    refused,
  );
  await wary.stop();
});

test('only an operator certifies, and a new name needs a new review', async () => {
  const { owner, shop, id } = await trio();
  const operator = await world.signUp({ role: 'operator' });
  const asking = { params: { id }, body: { statement: 'Our shop’s own group' } };
  async function ask() {
    await owner.user.call(askCertification, asking);
    const { items } = await operator.call(listCertificationRequests, { query: {} });
    expect(items).toMatchObject([{ memberCount: 3, owner: { id: owner.user.id } }]);
    return (decision, note, by = operator) =>
      by.call(decideCertification, { params: { id: items[0].id }, body: { decision, note } });
  }
  await expect(shop.user.call(askCertification, asking)).rejects.toMatchObject({
    code: 'group_owner_only',
  });

  const first = await ask();
  expect(await operator.call(getWaitingCounts)).toMatchObject({ certifications: 1 });
  await expect(ask()).rejects.toMatchObject({ code: 'certification_asked' });
  await expect(first('approve', '', owner.user)).rejects.toMatchObject({ code: 'forbidden' });
  await first('approve');
  await expect.poll(() => chatOn(shop, id).certified).toBe(true);
  await owner.rename(id, 'Tea Room');
  await expect.poll(() => chatOn(shop, id)).toMatchObject({ name: 'Tea Room', certified: false });

  const underOldName = await ask();
  await owner.rename(id, 'Sycee Support');
  await expect(underOldName('approve')).rejects.toMatchObject({ code: 'already_decided' });

  const third = await ask();
  await expect(third('reject')).rejects.toMatchObject({ code: 'note_required' });
  await third('approve');
  await third('revoke', 'Not ours');
  expect(await owner.user.call(getCertification, { params: { id } })).toMatchObject({
    latest: { status: 'revoked', note: 'Not ours' },
  });
  await owner.refresh();
  expect(chatOn(owner, id).certified).toBe(false);
});
