import { coinAddressAt } from '@sycee/domain/addresses/coin-key';
import { bitcoin, litecoin } from '@sycee/domain/chains/utxo-chains';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { utxoError } from '@sycee/domain/utxo/utxo-errors';
import { beforeAll, expect, test, vi } from 'vitest';
import { faucetAddress } from '../../../dev/chains/utxo/faucet';
import { accountKeysOf } from '../../../dev/world/test-keys';
import { openWallet } from '../../../dev/world/test-wallet';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../chains/chain-nodes';
import { unreachable } from '../chains/node-http';
import { scanLoopName } from '../chains/watcher';
import { mempoolLoopName } from './follow-mempool';
import { openingLoopName } from './watching';

const world = testWorld({ chains: ['bitcoin', 'litecoin', 'tron'], env: { ROLE: 'api' } });
const shop = faucetAddress(litecoin);
const litecoinNode = () => nodeOf(world.ctx, 'litecoin');

async function mine(chain = 'litecoin') {
  await world.chain(chain).mine(1);
  await world.runLoop(scanLoopName(chain));
}

async function fundedWallet() {
  const wallet = await openWallet(await world.signUp());
  await world.chain('litecoin').pay(await wallet.address('litecoin'), 'ltc', '1');
  await mine();
  return wallet;
}

beforeAll(() => world.chain('litecoin').setAutomine(false));

test('an imported phrase shows and spends what it held: every script type, index 25, TRX and USDT', async () => {
  const user = { ...(await world.signUp()), phrase: `${'abandon '.repeat(11)}about` };
  const keys = accountKeysOf(user);
  for (const key of keys.coins) {
    const [chain, index] = key.chain === 'bitcoin' ? [bitcoin, 0] : [litecoin, 25];
    if (chain === litecoin && key.script !== 'wpkh') continue;
    await world
      .chain(chain.key)
      .pay(coinAddressAt(chain, key, { change: false, index }), chain.coin.asset, '1');
  }
  await world.chain('tron').pay(keys.tron, 'trx', '30');
  await world.chain('tron').pay(keys.tron, 'usdt', '7');
  for (const { chain } of world.chains) await mine(chain.key);

  const wallet = await openWallet(user, { imported: true });
  const searching = async () =>
    (await wallet.portfolio()).chains.filter((chain) => chain.searching);
  expect(await searching()).toHaveLength(2);
  for (const { key } of [bitcoin, litecoin]) await world.runLoop(openingLoopName(key));
  expect(await searching()).toEqual([]);
  expect(await wallet.history()).toEqual([]);

  const payee = await openWallet(await world.signUp());
  for (const [chain, asset, held] of [
    ['bitcoin', 'btc', '4'],
    ['litecoin', 'ltc', '1'],
    ['tron', 'usdt', '7'],
    ['tron', 'trx', '17'],
  ] as const) {
    await expect.poll(() => wallet.balance(chain, asset)).toBe(held);
    const { id } = await wallet.send(chain, asset, await payee.address(chain), 'max');
    await mine(chain);
    const { status, amount, fee } = await wallet.transaction(id);
    expect(status).toBe('confirmed');
    const feeInAsset = asset === 'usdt' ? 0n : parseAmount(fee, 8);
    expect(parseAmount(amount, 8) + feeInAsset).toBe(parseAmount(held, 8));
    await expect.poll(() => wallet.balance(chain, asset)).toBe('0');
    await expect.poll(() => payee.balance(chain, asset)).toBe(amount);
  }
});

test('a send that is sped up and then cancelled costs only the last fee', async () => {
  const wallet = await fundedWallet();
  const send = await wallet.send('litecoin', 'ltc', shop, '0.4');
  const { fee } = await wallet.replace(await wallet.replace(send, 'speedUp'), 'cancel');
  await mine();
  expect(await wallet.history()).toMatchObject([{ id: send.id, failure: 'cancelled', fee }, {}]);
  expect(parseAmount(await wallet.balance('litecoin', 'ltc'), 8) + parseAmount(fee, 8)).toBe(
    100_000_000n,
  );
});

test('a cancel that the node refuses, or that loses the race, leaves the send as it was', async () => {
  const wallet = await fundedWallet();
  const send = await wallet.send('litecoin', 'ltc', shop, '0.4');
  const broadcast = vi.spyOn(litecoinNode(), 'broadcast');
  broadcast.mockRejectedValueOnce(utxoError('coins_spent'));
  await expect(wallet.replace(send, 'cancel')).rejects.toMatchObject({ code: 'coins_spent' });
  expect(await wallet.history()).toMatchObject([send, {}]);

  broadcast.mockRejectedValueOnce(unreachable(litecoin, 'down'));
  await wallet.replace(send, 'cancel');
  broadcast.mockRejectedValueOnce(utxoError('coins_spent'));
  await world.runLoop(mempoolLoopName('litecoin'));
  expect(await wallet.history()).toMatchObject([send, {}]);

  broadcast.mockResolvedValueOnce();
  expect(await wallet.replace(send, 'cancel')).toMatchObject({ pending: { cancelling: true } });
  await mine();
  const { id, txHash, fee, amount } = send;
  expect(await wallet.history()).toMatchObject([
    { id, txHash, fee, amount, status: 'confirmed' },
    {},
  ]);
});

test('a send that the node refuses leaves nothing behind, and can be tried again', async () => {
  const wallet = await fundedWallet();
  const send = () => wallet.send('litecoin', 'ltc', shop, '0.4');
  vi.spyOn(litecoinNode(), 'broadcast').mockRejectedValueOnce(utxoError('coins_fee_too_low'));
  await expect(send()).rejects.toMatchObject({ code: 'coins_fee_too_low' });
  expect(await wallet.history()).toHaveLength(1);
  const { id } = await send();
  await mine();
  expect(await wallet.transaction(id)).toMatchObject({ status: 'confirmed' });
});

test('a send is paid once though it is sent twice at once, its reply is lost, and a stranger submits it', async () => {
  const [wallet, stranger] = [await fundedWallet(), await openWallet(await world.signUp())];
  const { signed } = await wallet.sign('litecoin', 'ltc', shop, '0.4');
  const body = { chain: 'litecoin', signed };
  await expect(stranger.broadcast(body)).rejects.toMatchObject({ code: 'not_own_transaction' });

  const node = litecoinNode();
  vi.spyOn(node, 'broadcast').mockImplementationOnce(async () => {
    await node.broadcast(signed);
    throw unreachable(litecoin, 'reply lost');
  });
  const [first, second] = await Promise.all([wallet.broadcast(body), wallet.broadcast(body)]);
  expect(second).toMatchObject({ id: first.id, status: 'pending' });
  await world.runLoop(mempoolLoopName('litecoin'));
  await mine();
  expect(await wallet.history()).toMatchObject([{ id: first.id, status: 'confirmed' }, {}]);
  expect(await stranger.history()).toEqual([]);
});

test('a TRON send offers no speed-up or cancel', async () => {
  const [wallet, payee] = [
    await openWallet(await world.signUp()),
    accountKeysOf(await world.signUp()),
  ];
  await world.chain('tron').pay(wallet.keys.tron, 'trx', '10');
  const send = await wallet.send('tron', 'trx', payee.tron, '1');
  expect(send.pending).toMatchObject({ replaceable: false });
  await expect(wallet.replace(send, 'cancel')).rejects.toMatchObject({ code: 'send_not_pending' });
});
