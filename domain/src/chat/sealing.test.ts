import { createDecipheriv, hkdfSync, randomUUID } from 'node:crypto';
import { base64 } from '@scure/base';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scriptCrypto as crypto } from '../../../dev/device/script-crypto';
import { deriveIdentity } from '../keys/identity';
import { toWaveform } from './content';
import { messageKeyOf, openAttachment, openMessage, sealAttachment, sealMessage } from './envelope';
import { makeEpochKey, openEpochKey } from './epoch-key';
import { safetyNumber } from './safety-number';

function person() {
  const id = randomUUID();
  return { id, ...deriveIdentity(crypto, crypto.randomBytes(32), id) };
}
const [shop, desk, stranger] = [person(), person(), person()];
const epochKey = crypto.randomBytes(32);
const binding = { conversationId: randomUUID(), epoch: 3, senderId: shop.id, id: randomUUID() };
const key = messageKeyOf(epochKey, binding);
const sealed = (content, sender = shop) => ({
  ...binding,
  ...sealMessage(crypto, sender, key, binding, content),
  type: content.type,
});
const hello = { type: 'text', text: 'Hello' };

const grantFrom = (made, exchangeKey, reader) => ({
  ...made,
  authorId: shop.id,
  authorKey: shop.signingPublicKey,
  exchangeKey,
  wrapped: made.wraps.find(({ userId }) => userId === reader?.id)?.wrapped ?? null,
});

test('any text comes back as written, under a fresh nonce each time', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
      expect(openMessage(crypto, key, sealed({ type: 'text', text }))).toEqual({
        type: 'text',
        text,
      });
    }),
    { seed: 1, numRuns: 25 },
  );
  expect(sealed(hello).nonce).not.toBe(sealed(hello).nonce);
});

test('OpenSSL opens a message as AES-256-GCM under an HKDF-SHA256 key', () => {
  const message = sealed(hello);
  const place = `${binding.conversationId}:3:${shop.id}:${binding.id}`;
  const derived = hkdfSync('sha256', epochKey, '', `sycee/chat/1/message/key:${place}`, 32);
  const data = base64.decode(message.ciphertext);
  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(derived),
    base64.decode(message.nonce),
  )
    .setAAD(Buffer.from(`chat/1/message/text:${place}`))
    .setAuthTag(data.subarray(-16));
  expect(JSON.parse(`${decipher.update(data.subarray(0, -16))}${decipher.final()}`)).toEqual(hello);
});

test.each([
  { conversationId: randomUUID() },
  { epoch: 4 },
  { senderId: desk.id },
  { id: randomUUID() },
  { senderKey: desk.signingPublicKey },
])('a message or attachment does not open in another place (%#)', (change) => {
  const message = sealed(hello);
  const file = sealAttachment(crypto, shop, key, binding, Uint8Array.of(1, 2, 3));
  expect(openAttachment(crypto, key, message, file)).toEqual(Uint8Array.of(1, 2, 3));
  expect(openMessage(crypto, key, { ...message, ...change })).toBeNull();
  expect(openAttachment(crypto, key, { ...message, ...change }, file)).toBeNull();
});

test('a member who holds the key cannot write as another, nor send what is malformed', () => {
  const forged = { ...sealed(hello, desk), senderKey: shop.signingPublicKey };
  const offTheMap = sealed({ type: 'location', latitude: 91, longitude: 0, accuracyMeters: 1 });
  for (const message of [
    forged,
    offTheMap,
    { ...sealed(hello), type: 'transfer' },
    { ...sealed(hello), nonce: '!' },
  ]) {
    expect(openMessage(crypto, key, message)).toBeNull();
  }
});

test('two people reach the same key with nothing wrapped, and another in each conversation', () => {
  const make = (id) => makeEpochKey(crypto, shop, { id, kind: 'direct', epoch: 0 }, [shop, desk]);
  const made = make(binding.conversationId);
  const opened = openEpochKey(crypto, desk, grantFrom(made, shop.chatPublicKey));
  expect([made.wraps, opened?.length]).toEqual([[], 32]);
  expect(openEpochKey(crypto, shop, grantFrom(made, desk.chatPublicKey))).toEqual(opened);
  expect(openEpochKey(crypto, stranger, grantFrom(made, shop.chatPublicKey))).toBeNull();
  expect(openEpochKey(crypto, desk, grantFrom(made, stranger.chatPublicKey))).toBeNull();
  expect(make(randomUUID()).keyCheck).not.toBe(made.keyCheck);
});

test('a group key survives a member with an unusable key, and not an altered roster', () => {
  const members = [shop, desk, { ...stranger, chatPublicKey: '00'.repeat(32) }];
  const made = makeEpochKey(crypto, shop, { id: randomUUID(), kind: 'group', epoch: 0 }, members);
  const grant = grantFrom(made, shop.chatPublicKey, desk);
  expect(openEpochKey(crypto, desk, grant)).toHaveLength(32);
  expect(openEpochKey(crypto, desk, { ...grant, roster: made.keyCheck })).toBeNull();
});

test('both sides see one safety number, which changes with either key', () => {
  const number = safetyNumber(shop, desk);
  expect(number.join(' ')).toMatch(/^(\d{5} ){11}\d{5}$/);
  expect(safetyNumber(desk, shop)).toEqual(number);
  for (const kind of ['chatPublicKey', 'signingPublicKey']) {
    expect(safetyNumber(shop, { ...desk, [kind]: stranger[kind] })).not.toEqual(number);
  }
});

test('a waveform has the same number of bars for any recording', () => {
  expect(toWaveform([0.2, 0.4])).toEqual([...Array(12).fill(0.5), ...Array(12).fill(1)]);
  expect(toWaveform([])).toEqual(Array(24).fill(0));
});
