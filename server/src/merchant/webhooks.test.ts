import * as api from '@sycee/domain/api/merchant-store';
import { DAY, MINUTE, SECOND } from '@sycee/domain/time';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { createPayer, createTestStore, payFromBalance } from '../../../dev/merchant/test-store';
import { startWebhookReceiver } from '../../../dev/merchant/webhook-receiver';
import { outcomeOf } from '../../../dev/world/outcome';
import { testWorld } from '../../../dev/world/test-world';
import { updateStore } from './stores';

const world = testWorld({ env: { OUTBOUND_ALLOWED_HOSTS: '127.0.0.1' } });

async function createShop(getStatusCode?: Parameters<typeof startWebhookReceiver>[0]) {
  const receiver = await startWebhookReceiver(getStatusCode);
  const [store, payer] = [await createTestStore(world), await createPayer(world, '100')];
  const { secret } = await store.owner.call(api.setWebhook, { body: { url: receiver.url } });
  onTestFinished(async () => {
    await store.owner.call(api.removeWebhook);
    receiver.stop();
  });
  return {
    ...receiver,
    store,
    secret,
    payNewOrder: async (externalId: string, amount = '5') => {
      const { id } = await store.createOrder({ amount: '5', externalId });
      await payFromBalance(payer, { id, amount });
    },
    readLog: async () => (await store.owner.call(api.listWebhookEvents)).items,
  };
}

async function advanceAndDeliver(ms: number) {
  world.clock.advance(ms);
  await world.runLoop('merchant.webhooks');
}

// First, because the library compares the timestamp with the real clock.
test('a Standard Webhooks library verifies payment.paid with the store’s secret', async () => {
  const { requests, secret, payNewOrder } = await createShop();
  await payNewOrder('1');
  await expect.poll(() => requests).toHaveLength(1);
  const [{ body, headers }] = requests;
  expect(new Webhook(secret).verify(body, headers)).toMatchObject({
    id: headers['webhook-id'],
    type: 'payment.paid',
    data: { externalId: '1', status: 'paid', amount: '5', received: '5' },
  });
});

test('order 2 is delivered while the request for order 1 is still open', async () => {
  const { readLog, payNewOrder } = await createShop(({ event }) =>
    event.data.externalId === '1' ? new Promise(() => {}) : 200,
  );
  await payNewOrder('1');
  await payNewOrder('2');
  await expect
    .poll(readLog)
    .toMatchObject([{ status: 'delivered' }, { status: 'pending', attempts: [] }]);
});

test('order 1 fails while order 2 is delivered, then is retried under the same event id', async () => {
  let failingId: string | undefined = '1';
  const { requests, readLog, payNewOrder } = await createShop(({ event }) =>
    event.data.externalId === failingId ? 500 : 200,
  );
  await payNewOrder('1');
  await payNewOrder('2');
  await expect
    .poll(readLog)
    .toMatchObject([
      { status: 'delivered' },
      { status: 'pending', attempts: [{ statusCode: 500 }] },
    ]);

  failingId = undefined;
  await advanceAndDeliver(10 * SECOND);
  await expect
    .poll(async () => (await readLog())[1])
    .toMatchObject({ status: 'delivered', attempts: [{ statusCode: 200 }, { statusCode: 500 }] });
  const [, { id }] = await readLog();
  const attempts = requests.filter(({ event }) => event.data.externalId === '1');
  expect(attempts.map(({ headers }) => headers['webhook-id'])).toEqual([id, id]);
});

test('an underpaid order that expires sends both events', async () => {
  const { requests, payNewOrder } = await createShop();
  await payNewOrder('1', '2');
  await expect.poll(() => requests).toHaveLength(1);
  world.clock.advance(15 * MINUTE);
  await world.runLoop('merchant.expire');
  await expect
    .poll(() => new Set(requests.map(({ event }) => event.type)))
    .toEqual(new Set(['payment.underpaid', 'payment.expired']));
});

test('an event fails for good after ten attempts', async () => {
  const { readLog, payNewOrder } = await createShop(() => 503);
  await payNewOrder('1');
  for (let attemptCount = 1; attemptCount <= 10; attemptCount += 1) {
    await expect.poll(async () => (await readLog())[0].attempts).toHaveLength(attemptCount);
    await advanceAndDeliver(DAY);
  }
  expect(await readLog()).toMatchObject([{ status: 'failed', nextAttemptAt: null }]);
});

test('the merchant can resend a delivered event', async () => {
  const { store, requests, readLog, payNewOrder } = await createShop();
  await payNewOrder('1');
  await expect.poll(readLog).toMatchObject([{ status: 'delivered' }]);
  const [{ id }] = await readLog();
  await store.owner.call(api.resendWebhookEvent, { params: { id } });
  await expect.poll(() => requests.map(({ event }) => event.id)).toEqual([id, id]);
});

test('a loopback URL is refused by a server with no allowed hosts', async () => {
  const { store, url } = await createShop();
  const via = await world.addServer({ ROLE: 'api', OUTBOUND_ALLOWED_HOSTS: '' });
  const body = { url: url.replace('http:', 'https:') };
  expect(await outcomeOf(store.owner.call(api.setWebhook, { body }, { via }))).toBe(
    'webhook_url_invalid',
  );
});

test('a stored URL that leads to loopback is blocked at delivery', async () => {
  const { store, url, requests, readLog, payNewOrder } = await createShop();
  const webhookUrl = url.replace('http://127.0.0.1', 'https://localhost');
  await updateStore(world.ctx, store.id, { webhookUrl });
  await payNewOrder('1');
  await expect.poll(readLog).toMatchObject([{ attempts: [{ failure: 'blocked_address' }] }]);
  expect(requests).toEqual([]);
});
