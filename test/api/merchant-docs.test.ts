import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { listOrders } from '@sycee/domain/api/merchant-orders';
import { expect, test } from 'vitest';
import { createTestStore } from '../../dev/merchant/test-store';
import { testWorld } from '../../dev/world/test-world';

const world = testWorld({ chains: ['ethereum'], env: { ROLE: 'api' } });

test('the commands in docs/merchant.md take a shop from its key to a paid order', async ({
  signal,
}) => {
  const page = await readFile(new URL('../../docs/merchant.md', import.meta.url), 'utf8');
  const script = Array.from(page.matchAll(/```sh\n(.*?)```/gs), ([, block]) => block).join('\n');
  const store = await createTestStore(world);
  const env = { PATH: process.env.PATH, SYCEE_URL: world.url, SYCEE_API_KEY: store.apiKey };
  const shell = promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], { env, signal });

  const readOrders = async () => (await store.owner.call(listOrders)).items;
  await expect.poll(readOrders).toHaveLength(1);
  const [order] = await readOrders();
  await store.payOnChain(order);

  expect((await shell).stdout.trim().split('\n')).toEqual([
    order.paymentUrl,
    '{"externalId":"1001","status":"paid","received":"50","symbol":"USDT"}',
  ]);
});
