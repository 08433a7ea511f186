import { randomUUID } from 'node:crypto';
import { listAuditLog } from '@sycee/domain/api/operator';
import * as api from '@sycee/domain/api/otc';
import * as appealsApi from '@sycee/domain/api/otc-appeals';
import * as consoleApi from '@sycee/domain/api/otc-console';
import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openChatPhone } from '../../../dev/chat/chat-phone';
import { messagesOn } from '../../../dev/chat/test-phones';
import { samplePhoto } from '../../../dev/kyc/sample-identity';
import { createTrade, SAMPLE_ADVERT, SAMPLE_PAYMENT_DETAILS } from '../../../dev/otc/trading';
import { outcomeOf } from '../../../dev/world/outcome';
import { registerIdentity } from '../../../dev/world/test-keys';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld({ env: { ROLE: 'api' } });
let operator: TestUser;

beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

test('an appealed order outlives its deadline, with frozen terms, names and evidence', async () => {
  const { seller, advert, order } = await createTrade(world, 'disputed');
  await seller.call(appealsApi.appealOrder, {
    params: order,
    body: { statement: 'Nothing arrived.' },
  });
  await seller.call(api.updateAdvert, { params: advert, body: { ...SAMPLE_ADVERT, terms: 'New' } });
  world.clock.advance(api.PAYMENT_TIMEOUT_MS);
  await world.runLoop('otc.expire-orders');

  expect(await seller.balance('usdt')).toBe('899.9');
  expect(await operator.call(consoleApi.getDispute, { params: order })).toMatchObject({
    status: 'disputed',
    terms: SAMPLE_ADVERT.terms,
    paymentDetails: SAMPLE_PAYMENT_DETAILS,
    buyer: { legalName: 'Northgate Exchange' },
    seller: { legalName: 'Jade Desk Trading' },
    appeals: [{ role: 'buyer' }, { role: 'seller', statement: 'Nothing arrived.' }],
  });
});

test.each([
  ['release', ['899.9', '100']],
  ['refund', ['1000', '0']],
] as const)('a %s ruling moves the escrow', async (ruling, expected) => {
  const { seller, buyer, order } = await createTrade(world, 'disputed');
  const body = { ruling, note: 'Checked with the bank.' };
  await operator.call(consoleApi.resolveDispute, { params: order, body });
  expect([await seller.balance('usdt'), await buyer.balance('usdt')]).toEqual(expected);
});

test('viewing and ruling are both audited', async () => {
  const { order } = await createTrade(world, 'disputed');
  const { reference } = await operator.call(consoleApi.getDispute, { params: order });
  const body = { ruling: 'refund', note: 'No receipt.' } as const;
  await operator.call(consoleApi.resolveDispute, { params: order, body });
  const { items } = await operator.call(listAuditLog, { query: { query: reference } });
  expect(items.map(({ action }) => action)).toEqual(['dispute.refund', 'dispute.view']);
});

test.each([
  ['without a note', 'disputed', '', 'note_required'],
  ['on an order that nobody appealed', 'paid', 'A note', 'already_decided'],
] as const)('a ruling %s is refused', async (_, status, note, expected) => {
  const { order } = await createTrade(world, status);
  const input = { params: order, body: { ruling: 'release', note } } as const;
  expect(await outcomeOf(operator.call(consoleApi.resolveDispute, input))).toBe(expected);
});

test('an operator who is a party can neither read the evidence nor rule', async () => {
  const { buyer, order } = await createTrade(world, 'disputed');
  await updateUser(world.ctx, buyer.id, { role: 'operator' });
  const input = { params: order, body: { ruling: 'release', note: 'Mine.' } } as const;
  expect(await outcomeOf(buyer.call(consoleApi.getDispute, { params: order }))).toBe('own_case');
  expect(await outcomeOf(buyer.call(consoleApi.resolveDispute, input))).toBe('own_case');
});

test('a party does not see the other’s statement', async () => {
  const { seller, buyer, order } = await createTrade(world, 'disputed');
  expect((await buyer.call(api.getOrder, { params: order })).statements).toHaveLength(1);
  expect((await seller.call(api.getOrder, { params: order })).statements).toEqual([]);
});

test.each([
  ['of an unpaid order', 'escrowed', {}, 'otc_order_unpaid'],
  ['with an unknown image', 'paid', { imageIds: [randomUUID()] }, 'otc_image_missing'],
  [
    'with an invented message',
    'paid',
    { disclosure: [{ id: randomUUID(), key: Buffer.alloc(32).toString('base64') }] },
    'evidence_invalid',
  ],
] as const)('an appeal %s is refused', async (_, status, evidence, expected) => {
  const { buyer, order } = await createTrade(world, status);
  const input = { params: order, body: { statement: 'I paid.', ...evidence } };
  expect(await outcomeOf(buyer.call(appealsApi.appealOrder, input))).toBe(expected);
});

test('an operator can open an uploaded image only once an appeal attaches it', async () => {
  const { buyer, order } = await createTrade(world, 'paid');
  const file = await samplePhoto('back');
  const { id: imageId } = await buyer.call(appealsApi.uploadAppealImage, {
    params: order,
    body: file,
  });
  const readImage = () =>
    outcomeOf(operator.call(consoleApi.getDisputeImage, { params: { ...order, imageId } }));
  expect(await readImage()).toBe('not_found');
  const body = { statement: 'Receipt attached.', imageIds: [imageId] };
  await buyer.call(appealsApi.appealOrder, { params: order, body });
  expect(await readImage()).toBe('accepted');
});

test('an operator can open the photo of a disclosed chat message', async () => {
  const { seller, buyer, order } = await createTrade(world, 'paid');
  const { conversationId } = await buyer.call(api.getOrder, { params: order });
  await registerIdentity(seller);
  const phone = await openChatPhone(world, buyer);
  onTestFinished(phone.stop);
  const file = await samplePhoto('back');
  await phone.open(conversationId);
  const image = { mediaType: 'image/jpeg', size: file.length, width: 480, height: 300 } as const;
  await phone.send(conversationId, { type: 'image', ...image }, file);
  await expect.poll(() => messagesOn(phone, conversationId)).toHaveLength(1);
  const disclosure = await phone.disclose(messagesOn(phone, conversationId));
  await buyer.call(appealsApi.appealOrder, {
    params: order,
    body: { statement: 'Paid.', disclosure },
  });

  const { appeals } = await operator.call(consoleApi.getDispute, { params: order });
  const params = { ...order, appealId: appeals[0].id, messageId: disclosure[0].id };
  expect(await operator.call(consoleApi.getDisputeAttachment, { params })).toEqual(file);
});
