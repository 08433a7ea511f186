import { setTimeout as sleep } from 'node:timers/promises';
import { messageArrived } from '@sycee/domain/api/chat-messages';
import { claimPacket, getPacket } from '@sycee/domain/api/chat-money';
import { hasCode } from '@sycee/domain/errors';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { hasOlder } from '../../../app/src/core/chat/timelines';
import { startSwitchboard } from '../../../dev/chat/switchboard';
import { chatOn, messagesOn, testPhones, textsOn } from '../../../dev/chat/test-phones';
import { testWorld } from '../../../dev/world/test-world';
import { newId } from '../db/ids';
import { appendBatched } from './append';

const world = testWorld({ env: { ROLE: 'api' } });
const phone = testPhones(world);

const ROUNDS = 30;

async function untilAnswered(attempt) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!hasCode(error, 'no_connection')) throw error;
      await sleep(50);
    }
  }
}

test('with sockets cut and a process killed, every message shows once, in order, and money moves once', async () => {
  const draws = fc.sample(fc.noBias(fc.nat(99)), { seed: 5, numRuns: 5000 });
  const chance = (percent) => draws.pop() < percent;
  let doomed = await world.spawnServer();
  const via = await startSwitchboard(() => (doomed && chance(70) ? doomed : world));
  onTestFinished(via.stop);
  const phones = await Promise.all(
    [0, 1, 2, 3].map(() => phone(undefined, { via, recheckMs: 400 })),
  );
  const [payer, payee] = phones;
  await world.credit(payer.user, 'usdt', '100');
  const id = await payer.startGroup(
    'Tea House',
    phones.map(({ user }) => user),
  );
  await Promise.all(phones.map((one) => one.open(id)));

  async function pay() {
    for (let payment = 0; payment < 4; payment += 1) {
      const money = { asset: 'usdt', amount: '1' };
      await untilAnswered(() => payer.sendTransfer(id, { ...money, recipientId: payee.user.id }));
      const params = await untilAnswered(() =>
        payer.sendPacket(id, { ...money, count: 1, split: 'equal' }),
      );
      while ((await payee.user.call(getPacket, { params })).status === 'open') {
        await payee.user.call(claimPacket, { params }, { via }).catch(() => {});
      }
    }
  }
  const paying = pay();
  const killAt = 8 + (draws.pop() % 12);
  const written = phones.map(() => []);
  for (let round = 0; round < ROUNDS; round += 1) {
    for (const [index, one] of phones.entries())
      written[index].push(await one.say(id, `${index}/${round}`));
    await sleep(draws.pop());
    if (round === killAt) {
      await doomed.kill();
      doomed = undefined;
    }
    via.cut(() => chance(10));
  }
  await Promise.all([paying, ...phones.map((one) => one.sent())]);

  const total = phones.length * ROUNDS + 8;
  for (const one of phones) {
    await expect.poll(() => messagesOn(one, id).at(-1)?.seq).toBe(total + 1);
    while (hasOlder(chatOn(one, id), one.store.getState().timelines[id])) await one.loadOlder(id);
    const shown = messagesOn(one, id);
    expect(shown.map(({ seq }) => seq)).toEqual(
      Array.from({ length: total }, (_, index) => index + 2),
    );
    expect(textsOn(one, id)).toEqual(textsOn(payer, id));
    expect(textsOn(one, id)).not.toContain(null);
    const textIdsFrom = ({ user }) =>
      shown
        .filter(({ type, senderId }) => type === 'text' && senderId === user.id)
        .map((message) => message.id);
    expect(phones.map(textIdsFrom)).toEqual(written);
  }
  expect([await payer.user.balance('usdt'), await payee.user.balance('usdt')]).toEqual(['92', '8']);
  expect(await world.mismatches()).toEqual([]);
}, 120_000);

test('a message larger than one NOTIFY payload is pushed by another server', async () => {
  const sender = await phone(undefined, { via: await world.addServer() });
  const recipient = await phone();
  const socket = await recipient.user.openSocket();
  const id = await sender.openDirect(recipient.user.publicId);
  const text = '茶'.repeat(4000);
  await sender.say(id, text);
  await expect.poll(() => socket.received(messageArrived)).toHaveLength(1);
  await expect.poll(() => textsOn(recipient, id)).toEqual([text]);
});

test('a message that was stored but never announced is found', async () => {
  const mute = await world.addServer();
  const [shop, desk] = [
    await phone(undefined, { via: mute }),
    await phone(undefined, { recheckMs: 200 }),
  ];
  const id = await shop.openDirect(desk.user.publicId);
  await desk.refresh();
  mute.ctx.bus.publish = () => {};
  await shop.say(id, 'unannounced');
  await expect
    .poll(() => [textsOn(shop, id), textsOn(desk, id)])
    .toEqual([['unannounced'], ['unannounced']]);
});

test('a stored message is pushed even if the rest of its batch fails', async () => {
  const [sender, recipient] = [await phone(), await phone()];
  const conversationId = await sender.openDirect(recipient.user.publicId);
  const socket = await recipient.user.openSocket();
  const draft = {
    id: newId(),
    conversationId,
    senderId: sender.user.id,
    type: 'notice',
    record: { event: 'keyChanged', names: [], others: 0 },
  };
  // The repeated id splits the batch into two statements, and the malformed id fails the second.
  const batch = [draft, draft, { ...draft, id: 'malformed' }];
  await Promise.allSettled(batch.map((item) => appendBatched(world.ctx, { draft: item })));
  await expect.poll(() => socket.received(messageArrived)).toHaveLength(1);
});

test('a cancelled upload that has stalled does not delay the next message', async () => {
  const [sender, recipient] = [await phone(), await phone()];
  const id = await sender.openDirect(recipient.user.publicId);
  const lockHolder = await world.ctx.db.startTransaction().execute();
  onTestFinished(() => lockHolder.rollback().execute());
  await sql`lock table attachments in exclusive mode`.execute(lockHolder);
  const content = { type: 'image', mediaType: 'image/jpeg', size: 8, width: 1, height: 1 };
  const photoId = await sender.send(id, content, new Uint8Array(8));
  await sender.say(id, 'After the photo');
  await expect.poll(() => sender.store.getState().uploadShares).toHaveProperty(photoId);

  await sender.discard(photoId);

  await expect.poll(() => textsOn(recipient, id)).toEqual(['After the photo']);
});
