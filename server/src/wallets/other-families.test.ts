import { MINUTE } from '@sycee/domain/time';
import { afterEach, expect, test } from 'vitest';
import { localTron } from '../../../dev/chains/tron/start-tron-chain';
import { localUtxo } from '../../../dev/chains/utxo/start-utxo-chain';
import { seedWorld } from '../../../dev/seed';
import { openWallet, type TestWallet } from '../../../dev/world/test-wallet';
import { testWorld } from '../../../dev/world/test-world';
import { resendLoopName } from './pending-sends';

const world = testWorld({ chains: ['bitcoin', 'tron', 'ethereum'] });
const newWallet = async () => openWallet(await world.signUp());
afterEach(() => Promise.all(['bitcoin', 'tron'].map((key) => world.chain(key).setAutomine(true))));

async function funded(chain: string, asset: string, amount: string) {
  const wallet = await newWallet();
  await world.chain(chain).pay(await wallet.address(chain), asset, amount);
  await expect.poll(() => wallet.history()).toMatchObject([{ status: 'confirmed', amount }]);
  return wallet;
}
const comesTo = (wallet: TestWallet, id: string, expected: object) =>
  expect.poll(() => wallet.transaction(id)).toMatchObject(expected);

test.each([
  ['bitcoin', 'btc'],
  ['tron', 'trx'],
])('%s receives and sends', async (chain, asset) => {
  const [payer, payee] = [await funded(chain, asset, '5'), await newWallet()];
  const to = await payee.address(chain);
  const send = await payer.send(chain, asset, to, '2');
  await comesTo(payer, send.id, { status: 'confirmed', amount: '2', toRef: to });
  const { fee, explorerUrl } = await payer.transaction(send.id);
  expect(explorerUrl).toBe(world.chain(chain).chain.explorer.transaction + send.txHash);
  expect(Number(await payer.balance(chain, asset))).toBeCloseTo(3 - Number(fee), 8);
  expect(await payer.history()).toHaveLength(2);
  expect(await payee.history()).toMatchObject([
    { type: 'receive', amount: '2', txHash: send.txHash },
  ]);
  expect((await payee.address(chain)) === to).toBe(chain === 'tron');
});

test.each([
  ['speedUp', { status: 'confirmed', failure: null }, { status: 'confirmed' }],
  ['cancel', { status: 'failed', failure: 'cancelled' }, { failure: 'replaced' }],
] as const)('a bitcoin %s shares the original’s row', async (action, outcome, payeeOutcome) => {
  const [payer, payee] = [await funded('bitcoin', 'btc', '1'), await newWallet()];
  await world.chain('bitcoin').setAutomine(false);
  const send = await payer.send('bitcoin', 'btc', await payee.address('bitcoin'), '0.4');
  await expect
    .poll(async () => (await payee.portfolio()).holdings)
    .toMatchObject([{ amount: '0.4', pending: '0.4' }]);
  const { id, txHash, fee } = await payer.replace(send, action);
  expect(id).toBe(send.id);
  expect(Number(fee)).toBeGreaterThan(Number(send.fee));
  await world.chain('bitcoin').mine(1);
  await comesTo(payer, id, { ...outcome, amount: '0.4', txHash, fee });
  expect(await payer.history()).toHaveLength(2);
  expect(await payee.history()).toMatchObject([payeeOutcome]);
});

test('a bitcoin payment that is taken back fails and leaves nothing', async () => {
  const wallet = await newWallet();
  const bitcoin = localUtxo(world.chain('bitcoin'));
  await bitcoin.setAutomine(false);
  const hash = await bitcoin.pay(await wallet.address('bitcoin'), 'btc', '1');
  await expect.poll(() => wallet.history()).toMatchObject([{ status: 'pending', pending: null }]);
  await bitcoin.takeBack(hash);
  await bitcoin.mine(1);
  await expect.poll(() => wallet.history()).toMatchObject([{ status: 'failed' }]);
  expect(await wallet.balance('bitcoin', 'btc')).toBe('0');
});

test('a dropped TRC-20 send is resent, and fails only once it has expired', async () => {
  const [payer, payee] = [await funded('tron', 'trx', '100'), await newWallet()];
  const tron = localTron(world.chain('tron'));
  await tron.pay(payer.keys.tron, 'usdt', '10');
  await tron.setAutomine(false);
  const resent = await payer.send('tron', 'usdt', payee.keys.tron, '4');
  await tron.dropPending();
  await world.runLoop(resendLoopName('tron'));
  await tron.mine(1);
  await comesTo(payer, resent.id, { status: 'confirmed', symbol: 'USDT', amount: '4' });

  const expired = await payer.send('tron', 'usdt', payee.keys.tron, '5');
  await tron.skipTime(11 * MINUTE);
  await tron.dropPending();
  await tron.finalize();
  await tron.finalize();
  await world.runLoop(resendLoopName('tron'));
  await comesTo(payer, expired.id, { status: 'failed', failure: 'dropped' });
  expect(await payee.balance('tron', 'usdt')).toBe('4');
});

test('a dead node marks its own chain of the sample wallet, and no other', async () => {
  const holder = await openWallet((await seedWorld(world, ['wallets'])).holder);
  const before = await holder.portfolio();
  expect(before.holdings).toHaveLength(7);
  await world.chain('ethereum').stop();
  const marked = async () => (await holder.portfolio()).chains.filter(({ outOfDate }) => outOfDate);
  await expect.poll(marked).toMatchObject([{ chain: 'ethereum' }]);
  expect((await holder.portfolio(true)).holdings).toEqual(before.holdings);
});
