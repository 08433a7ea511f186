import { randomUUID } from 'node:crypto';
import { listMessages, sendMessage } from '@sycee/domain/api/chat-messages';
import { claimPacket, getPacket, sendChatTransfer, sendPacket } from '@sycee/domain/api/chat-money';
import { setAssetPaused } from '@sycee/domain/api/custody-console';
import { getTransaction } from '@sycee/domain/api/ledger';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { sum } from '@sycee/domain/money/units';
import { DAY } from '@sycee/domain/time';
import { afterEach, expect, test } from 'vitest';
import { signUpCrowd } from '../../../dev/chat/crowd';
import { messagesOn, testPhones } from '../../../dev/chat/test-phones';
import { outcomeOf } from '../../../dev/world/outcome';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld({ env: { ROLE: 'api' } });
const phone = testPhones(world);
afterEach(async () => expect(await world.mismatches()).toEqual([]));

async function group(size) {
  const sender = await phone();
  const members = await signUpCrowd(world, size);
  await world.credit(sender.user, 'usdt', '10');
  const id = await sender.startGroup('Tea House', members);
  const packet = (terms, to = id) =>
    sender.sendPacket(to, { asset: 'usdt', amount: '10', count: 3, split: 'equal', ...terms });
  const stored = () => sender.user.call(listMessages, { params: { id }, query: { after: 1 } });
  return { sender, members, id, packet, stored };
}

const claim = (user, { id }, via) => user.call(claimPacket, { params: { id } }, { via });
const units = (amount) => parseAmount(amount, 18);

test('a transfer settles for free with its message, once however often it is sent', async () => {
  const {
    sender,
    members: [desk],
    id,
    stored,
  } = await group(1);
  const terms = { recipientId: desk.id, asset: 'usdt', amount: '4' };
  await sender.sendTransfer(id, terms, 'Dinner');
  const [message] = await stored();
  const other = await world.addServer();
  const again = (changes, via, by = sender.user) =>
    by.call(sendChatTransfer, { body: { ...terms, message, ...changes } }, { via });

  expect(await again({ amount: '4.0' })).toEqual(message);
  expect(await outcomeOf(again({ amount: '5' }))).toBe('chat_payment_sent');
  await world.credit(desk, 'usdt', '1');
  expect(await outcomeOf(again({ recipientId: sender.user.id, amount: '1' }, world, desk))).toBe(
    'message_id_taken',
  );
  const twin = { message: { ...message, id: randomUUID() }, amount: '1' };
  await Promise.all([world, other, world, other].map((via) => again(twin, via)));
  await other.stop();

  expect([await sender.user.balance('usdt'), await desk.balance('usdt')]).toEqual(['5', '6']);
  expect(
    await desk.call(getTransaction, { params: { id: message.record.transactionIds[desk.id] } }),
  ).toMatchObject({
    direction: 'in',
    amount: '4',
    fee: '0',
  });
  await expect
    .poll(() => messagesOn(sender, id)[0])
    .toMatchObject({
      content: { note: 'Dinner' },
      record: { amount: '4', symbol: 'USDT', recipientId: desk.id },
    });
});

test('money that is refused leaves no message, and no message can pose as money', async () => {
  const {
    sender,
    members: [desk],
    id,
    packet,
    stored,
  } = await group(1);
  const [stranger] = await signUpCrowd(world, 1);
  const transfer = (changes) =>
    sender.sendTransfer(id, { recipientId: desk.id, asset: 'usdt', amount: '1', ...changes });
  for (const [attempt, code] of [
    [() => transfer({ amount: '10.01' }), 'insufficient_funds'],
    [() => transfer({ recipientId: stranger.id }), 'chat_recipient_absent'],
    [() => transfer({ recipientId: sender.user.id }), 'transfer_to_self'],
    [() => transfer({ asset: 'EUR' }), 'cash_not_transferable'],
    [() => packet({ amount: '10.01' }), 'insufficient_funds'],
    [() => packet({ amount: '0.000002' }), 'packet_too_small'],
    ...[0, 101, 1.5].map((count) => [() => packet({ count }), 'packet_count_invalid']),
  ]) {
    expect(await outcomeOf(attempt())).toBe(code);
  }
  expect(await stored()).toEqual([]);

  await sender.say(id, 'paid!');
  await sender.sent();
  const record = { asset: 'usdt', symbol: 'USDT', amount: '1000' };
  const crafted = { ...(await stored())[0], id: randomUUID(), record };
  expect(await outcomeOf(sender.socket.send(sendMessage, { ...crafted, type: 'transfer' }))).toBe(
    'invalid_request',
  );
  await sender.socket.send(sendMessage, crafted);
  expect((await stored())[1]).not.toHaveProperty('record');

  await sender.setOnline(false);
  expect(await outcomeOf(transfer())).toBe('no_connection');
  expect([sender.store.getState().outbox, await sender.user.balance('usdt')]).toEqual([[], '10']);
});

test('members claim once each, and the rest returns after 24 hours', async () => {
  const {
    sender,
    members: [shop, desk, leaver],
    id,
    packet,
    stored,
  } = await group(3);
  const sent = await packet();
  const [message] = await stored();
  await sender.user.call(sendPacket, { body: { ...message.record, message } });
  const [latecomer, stranger] = await signUpCrowd(world, 2);
  await sender.addMembers(id, [latecomer.publicId]);
  await sender.removeMember(id, leaver.id);

  const twice = await Promise.all([outcomeOf(claim(shop, sent)), outcomeOf(claim(shop, sent))]);
  expect(twice.sort()).toEqual(['accepted', 'packet_claimed']);
  for (const outsider of [latecomer, stranger, leaver]) {
    expect(await outcomeOf(claim(outsider, sent))).toBe('not_found');
  }
  await world.runLoop('chat.return-packets');
  expect([await shop.balance('usdt'), await sender.user.balance('usdt')]).toEqual([
    '3.333333',
    '0',
  ]);

  world.clock.advance(DAY);
  expect(await outcomeOf(claim(desk, sent))).toBe('packet_expired');
  await Promise.all([world.runLoop('chat.return-packets'), world.runLoop('chat.return-packets')]);
  expect(await sender.user.balance('usdt')).toBe('6.666667');
  await sender.removeMember(id, shop.id);
  expect(await outcomeOf(stranger.call(getPacket, { params: sent }))).toBe('not_found');
  expect(await shop.call(getPacket, { params: sent })).toMatchObject({
    status: 'expired',
    returned: '6.666667',
    luckiestId: null,
  });
});

test('a packet cannot be claimed while its sender is frozen', async () => {
  const { sender, members, packet } = await group(1);
  const sent = await packet();
  await updateUser(world.ctx, sender.user.id, { frozen: true });
  expect(await outcomeOf(claim(members[0], sent))).toBe('packet_unavailable');
  await updateUser(world.ctx, sender.user.id, { frozen: false });
  expect(await outcomeOf(claim(members[0], sent))).toBe('accepted');
});

test('a packet cannot be claimed while its asset is paused', async () => {
  const { members, packet } = await group(1);
  const operator = await world.signUp({ role: 'operator' });
  const setPaused = (paused) =>
    operator.call(setAssetPaused, { params: { id: 'usdt' }, body: { paused } });
  const sent = await packet();
  await setPaused(true);
  const outcome = await outcomeOf(claim(members[0], sent));
  await setPaused(false);
  expect(outcome).toBe('asset_paused');
});

test('a packet for one person has one share, which its sender cannot take', async () => {
  const {
    sender,
    members: [desk],
    packet,
  } = await group(1);
  const direct = await sender.openDirect(desk.publicId);
  expect(await outcomeOf(packet({ count: 2 }, direct))).toBe('packet_one_share');
  const sent = await packet({ count: 1 }, direct);
  expect(await outcomeOf(claim(sender.user, sent))).toBe('packet_own');
  expect(await claim(desk, sent)).toMatchObject({ status: 'empty', claims: [{ amount: '10' }] });
});

test('200 members grab 100 shares at once over two processes', async () => {
  const [{ members, packet }, second] = await Promise.all([group(200), world.spawnServer()]);
  const sent = await packet({ count: 100, split: 'random' });
  const codes = await Promise.all(
    members.map((member, index) => outcomeOf(claim(member, sent, index % 2 ? second : world))),
  );
  await second.kill();

  expect(codes.filter((code) => code === 'accepted')).toHaveLength(100);
  expect(codes.filter((code) => code === 'packet_empty')).toHaveLength(100);
  const { claims, luckiestId } = await members[0].call(getPacket, { params: sent });
  const shares = new Map(claims.map(({ userId, amount }) => [userId, amount]));
  expect(sum([...shares.values()].map(units))).toBe(units('10'));
  expect(
    claims.every(
      ({ amount }) => units(amount) > 0n && units(amount) <= units(shares.get(luckiestId)),
    ),
  ).toBe(true);
  expect(await Promise.all(members.map((member) => member.balance('usdt')))).toEqual(
    members.map(({ id }) => shares.get(id) ?? '0'),
  );
});
