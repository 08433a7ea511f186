import { randomBytes, randomUUID } from 'node:crypto';
import { getConversation, listConversations, listMembers } from '@sycee/domain/api/chat';
import {
  getAttachment,
  listMessages,
  messageArrived,
  sendMessage,
  uploadAttachment,
} from '@sycee/domain/api/chat-messages';
import { MAX_ATTACHMENT_BYTES, MAX_TEXT_LENGTH } from '@sycee/domain/chat/limits';
import { groupPublicId } from '@sycee/domain/public-id';
import { DAY, MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { echoSocket } from '../../../dev/chat/echo-socket';
import { chatOn, messagesOn, testPhones, textsOn } from '../../../dev/chat/test-phones';
import { createMemoryDevice } from '../../../dev/device/memory-device';
import { testWorld } from '../../../dev/world/test-world';
import { transact } from '../db/transact';
import { createLog } from '../runtime/log';
import { readEvidence, readEvidenceFile } from './evidence';
import { openOrderChat } from './pairs';

const logged = [];
const log = createLog(
  { LOG_LEVEL: 'debug', PUBLIC_URL: 'http://127.0.0.1', DATA_KEY: 'de'.repeat(32) },
  { write: (line) => logged.push(line) },
);
const world = testWorld({ env: { ROLE: 'api' }, parts: { log } });
const phone = testPhones(world);

async function pair() {
  const [shop, desk] = [await phone(), await phone()];
  const id = await shop.openDirect(groupPublicId(desk.user.publicId));
  await Promise.all([shop.open(id), desk.open(id)]);
  return { shop, desk, id };
}

const photoOf = (bytes) => ({
  type: 'image',
  mediaType: 'image/jpeg',
  size: bytes.length,
  width: 4,
  height: 3,
});
const stored = (user, id) => user.call(listMessages, { params: { id }, query: {} });

test('a message goes from sending to read, and counts as unread until then', async () => {
  const { shop, desk, id } = await pair();
  expect(await desk.openDirect(shop.user.publicId)).toBe(id);
  await desk.setOnline(false);
  await shop.say(id, '你好');
  await shop.sent();
  expect(chatOn(shop, id)).toMatchObject({ lastSeq: 1, othersDeliveredSeq: 0, unread: 0 });

  await desk.setOnline(true);
  await expect
    .poll(() => chatOn(shop, id))
    .toMatchObject({ othersDeliveredSeq: 1, othersReadSeq: 0 });
  expect([textsOn(desk, id), chatOn(desk, id).unread]).toEqual([['你好'], 1]);

  const tablet = await phone(desk.user);
  await expect.poll(() => chatOn(tablet, id)?.unread).toBe(1);
  desk.markRead(id);
  await expect.poll(() => chatOn(shop, id).othersReadSeq).toBe(1);
  await expect.poll(() => chatOn(tablet, id).unread).toBe(0);
});

test('neither the database, the logs nor the phones hold any plaintext', async () => {
  const { shop, desk, id } = await pair();
  await world.credit(shop.user, 'usdt', '5');
  const secret = 'jasmine-pearls-at-noon';
  const file = Buffer.from(secret.repeat(3));
  const clip = { size: file.length, durationMs: 900 };
  await shop.say(id, secret.repeat(3));
  await shop.send(id, photoOf(file), file);
  await shop.send(id, { ...clip, type: 'voice', mediaType: 'audio/mp4', waveform: [1] }, file);
  await shop.send(
    id,
    { ...clip, type: 'video', mediaType: 'video/mp4', width: 4, height: 3 },
    file,
  );
  await shop.send(id, {
    type: 'location',
    latitude: 22.3193039,
    longitude: 114.1,
    accuracyMeters: 5,
  });
  await shop.sent();
  await shop.sendTransfer(id, { recipientId: desk.user.id, asset: 'usdt', amount: '1' }, secret);
  await shop.sendPacket(id, { asset: 'usdt', amount: '1', count: 1, split: 'equal' }, secret);

  await expect
    .poll(() => textsOn(desk, id))
    .toEqual([secret.repeat(3), 'image', 'voice', 'video', 'location', 'transfer', 'redpacket']);
  for (const message of messagesOn(desk, id).slice(1, 4)) {
    expect(Buffer.from(await desk.readFile(message))).toEqual(file);
  }
  await shop.setOnline(false);
  await shop.say(id, secret);
  await Promise.all([shop.stop(), desk.stop()]);

  const dump = [...logged];
  for (const { name, schema } of await world.ctx.db.introspection.getTables()) {
    const { rows } = await sql`select entry::text from ${sql.id(schema, name)} as entry`.execute(
      world.ctx.db,
    );
    dump.push(...rows.map(({ entry }) => entry));
  }
  for (const { files, storage } of [shop.device, desk.device]) {
    expect((await files.names()).length).toBeGreaterThan(4);
    for (const name of await files.names())
      dump.push(Buffer.from(await files.read(name)).toString('latin1'));
    for (const key of await storage.keys()) dump.push(await storage.get(key));
  }
  const everything = dump.join('\n');
  expect(everything).toContain((await stored(desk.user, id))[0].ciphertext);
  expect(everything).toContain('/chat/transfers');
  const spellings = ['utf8', 'hex', 'base64'].map((coding) =>
    file.subarray(0, 21).toString(coding),
  );
  for (const spelling of [...spellings, '22.3193039']) expect(everything).not.toContain(spelling);
});

test('messages queued offline survive a restart and go out in order under their ids', async () => {
  const { shop, desk, id } = await pair();
  const file = randomBytes(70_000);
  await shop.setOnline(false);
  const ids = [
    await shop.say(id, 'one'),
    await shop.send(id, photoOf(file), file),
    await shop.say(id, 'two'),
  ];
  await shop.stop();

  const restarted = await phone(shop.user, { device: shop.device, online: false });
  expect(restarted.store.getState().outbox.map((queued) => queued.id)).toEqual(ids);
  await restarted.setOnline(true);
  await expect.poll(() => messagesOn(desk, id).map((message) => message.id)).toEqual(ids);
  expect(Buffer.from(await desk.readFile(messagesOn(desk, id)[1])).equals(file)).toBe(true);

  await desk.stop();
  const offline = await phone(desk.user, { device: desk.device, online: false });
  await offline.load(id);
  expect(textsOn(offline, id)).toEqual(['one', 'image', 'two']);
});

test('a message that meets a fault is resent under its id until it is acknowledged', async () => {
  const { shop, id } = await pair();
  await shop.say(id, 'makes the key');
  await shop.sent();
  const { openSocket, heard } = echoSocket({ faults: 2 });
  const flaky = await phone(shop.user, { device: createMemoryDevice({ openSocket }) });
  const messageId = await flaky.say(id, 'again');
  await flaky.sent();
  expect([heard, flaky.store.getState().outbox]).toEqual([Array(3).fill(messageId), []]);
});

test('a repeat is stored once, on any server, and nobody else can use its id', async () => {
  const { shop, desk, id } = await pair();
  await shop.say(id, 'first');
  await shop.sent();
  const copy = { ...(await stored(shop.user, id))[0], id: randomUUID() };
  const other = await world.addServer();
  const sockets = [await shop.user.openSocket(), await shop.user.openSocket(other)];
  const answers = await Promise.all(
    [...sockets, ...sockets].map((socket) => socket.send(sendMessage, copy)),
  );
  expect(answers[0]).toMatchObject({ state: 'sent', seq: 2 });
  expect(answers).toEqual(Array(4).fill(answers[0]));
  await expect(desk.socket.send(sendMessage, copy)).rejects.toMatchObject({
    code: 'message_id_taken',
  });
  // The copy was sealed for another id, so it does not open.
  await expect.poll(() => textsOn(desk, id)).toEqual(['first', null]);
  await other.stop();
});

test('a frame cannot set the sender, sequence number or record of its message', async () => {
  const { shop: sender, desk: recipient, id } = await pair();
  await sender.say(id, 'first');
  await sender.sent();
  const [envelope] = await stored(sender.user, id);
  const forgedFields = { senderId: recipient.user.id, seq: 99, record: { amount: '1' } };
  const recipientSocket = await recipient.user.openSocket();
  const senderSocket = await sender.user.openSocket();

  await senderSocket.send(sendMessage, { ...envelope, ...forgedFields, id: randomUUID() });

  await expect
    .poll(() => recipientSocket.received(messageArrived))
    .toMatchObject([{ senderId: sender.user.id, seq: 2 }]);
  const rows = world.ctx.db.selectFrom('messages').select(['senderId', 'record']);
  expect(await rows.where('conversationId', '=', id).where('seq', '=', 2).execute()).toEqual([
    { senderId: sender.user.id, record: null },
  ]);
});

test('a phone that was long away gets the newest page, and older ones on demand', async () => {
  const { shop, desk, id } = await pair();
  await desk.stop();
  const texts = Array.from({ length: 75 }, (_, index) => `line ${index}`);
  for (const text of texts) await shop.say(id, text);
  await shop.sent();

  const reinstalled = await phone(desk.user);
  await reinstalled.open(id);
  expect([textsOn(reinstalled, id), chatOn(reinstalled, id).unread]).toEqual([
    texts.slice(-20),
    75,
  ]);
  await reinstalled.loadOlder(id);
  await reinstalled.loadOlder(id);
  expect(textsOn(reinstalled, id)).toEqual(texts);
});

test('a stranger can neither read nor write', async () => {
  const { shop, id } = await pair();
  const file = randomBytes(10);
  const messageId = await shop.send(id, photoOf(file), file);
  await shop.sent();
  const stranger = await phone();
  const copy = { ...(await stored(shop.user, id))[0], id: randomUUID(), type: 'text' };
  const input = { params: { id, messageId }, query: { epoch: 1 } };
  for (const attempt of [
    () => stranger.socket.send(sendMessage, copy),
    () => stranger.user.call(uploadAttachment, { ...input, body: file }),
    ...[getConversation, listMessages, listMembers, getAttachment].map(
      (read) => () => stranger.user.call(read, input),
    ),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'conversation_unknown' });
  }
});

test('a block fails messages and invitations until it is lifted', async () => {
  const { shop, desk, id } = await pair();
  await desk.setPreferences(id, { blocking: true });
  const messageId = await shop.say(id, 'hello?');
  await shop.sent();
  expect(shop.store.getState().outbox).toMatchObject([{ refusal: { code: 'chat_blocked' } }]);
  await expect(shop.startGroup('Again', [desk.user])).rejects.toMatchObject({
    code: 'group_member_refuses',
  });

  await desk.setPreferences(id, { blocking: false });
  await shop.retry(messageId);
  await expect.poll(() => textsOn(desk, id)).toEqual(['hello?']);
});

test('the limits on text, attachments and rate hold', async () => {
  const { shop, desk, id } = await pair();
  const longest = '\u0001'.repeat(MAX_TEXT_LENGTH);
  await shop.say(id, longest);
  await expect.poll(() => textsOn(desk, id)).toEqual([longest]);
  await expect(shop.say(id, `${longest}!`)).rejects.toThrow();
  const huge = new Uint8Array(MAX_ATTACHMENT_BYTES + 1);
  await expect(shop.send(id, photoOf(huge), huge)).rejects.toMatchObject({ code: 'too_large' });

  const strict = await world.addServer({
    CHAT_MESSAGES_PER_MINUTE: '3',
    CHAT_ATTACHMENT_MB_PER_DAY: '1',
  });
  const upload = () =>
    shop.user.call(
      uploadAttachment,
      { params: { id, messageId: randomUUID() }, query: { epoch: 1 }, body: randomBytes(600_000) },
      { via: strict },
    );
  await upload();
  await expect(upload()).rejects.toMatchObject({ code: 'attachment_quota' });
  const [first] = await stored(shop.user, id);
  const socket = await shop.user.openSocket(strict);
  const send = (type) => socket.send(sendMessage, { ...first, id: randomUUID(), type });
  await expect(send('image')).rejects.toMatchObject({ code: 'attachment_missing' });
  await expect(send('text')).rejects.toMatchObject({ code: 'rate_limited' });
  world.clock.advance(MINUTE);
  expect(await send('text')).toMatchObject({ seq: 2 });
  await strict.stop();

  const file = randomBytes(10);
  const messageId = await shop.send(id, photoOf(file), file);
  await shop.sent();
  world.clock.advance(DAY + MINUTE);
  await world.runLoop('chat.sweep-attachments');
  const left = world.ctx.db
    .selectFrom('attachments')
    .select('messageId')
    .where('senderId', '=', shop.user.id);
  expect(await left.execute()).toEqual([{ messageId }]);
});

test('an order chat is unlisted, ignores blocks, carries no money and discloses singly', async () => {
  const { shop, desk, id: direct } = await pair();
  await desk.setPreferences(direct, { blocking: true });
  const open = () =>
    transact(world.ctx, (tx) => openOrderChat(tx, 'order-1', [shop.user.id, desk.user.id]));
  const id = await open();
  expect(await open()).toBe(id);

  const receipt = randomBytes(500);
  await shop.say(id, 'private');
  await shop.say(id, 'I have paid');
  await shop.send(id, photoOf(receipt), receipt);
  await expect.poll(() => textsOn(desk, id)).toEqual(['private', 'I have paid', 'image']);
  expect(chatOn(desk, id)).toMatchObject({ kind: 'order', unread: 3 });
  expect((await shop.user.call(listConversations, { query: {} })).items).toEqual([]);
  await expect(
    shop.sendTransfer(id, { recipientId: desk.user.id, asset: 'usdt', amount: '1' }),
  ).rejects.toMatchObject({ code: 'chat_money_refused' });

  const [hidden, ...chosen] = messagesOn(desk, id);
  const disclosure = await desk.disclose(chosen);
  const handOver = { conversationId: id, userId: desk.user.id, disclosure };
  expect(await readEvidence(world.ctx, handOver)).toMatchObject([
    { seq: 2, senderId: shop.user.id, content: { text: 'I have paid' } },
    { seq: 3, senderId: shop.user.id, content: { type: 'image' } },
  ]);
  expect(await readEvidenceFile(world.ctx, handOver, chosen[1].id)).toEqual(receipt);
  for (const wrong of [
    { disclosure: [{ id: hidden.id, key: disclosure[0].key }] },
    { conversationId: direct },
  ]) {
    await expect(readEvidence(world.ctx, { ...handOver, ...wrong })).rejects.toMatchObject({
      code: 'evidence_invalid',
    });
  }
});
