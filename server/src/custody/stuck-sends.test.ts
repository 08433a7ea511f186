import { listPendingDeposits } from '@sycee/domain/api/custody';
import { getAssetHoldings } from '@sycee/domain/api/custody-console';
import { getTransaction, listTransactions } from '@sycee/domain/api/ledger';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { parseUnits, toQuantity } from 'ethers';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { localTron } from '../../../dev/chains/tron/start-tron-chain';
import { localUtxo } from '../../../dev/chains/utxo/start-utxo-chain';
import {
  depositAddressOf,
  holdingsOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { fundGas, runCustody } from '../../../dev/custody/faucet';
import { testWorld } from '../../../dev/world/test-world';
import { unminedSends } from './sends/queries';
import { openTreasury } from './treasury';

const world = testWorld({ chains: ['ethereum', 'bitcoin', 'tron'], env: { ROLE: 'api' } });
beforeAll(() => fundGas(world));
afterEach(async () => {
  for (const local of world.chains) {
    await local.setAutomine(true);
    const { key, coin } = local.chain;
    expect(await holdingsOf(world, coin.asset, key)).toMatchObject({ surplus: '0' });
  }
  expect(await world.mismatches()).toEqual([]);
});

/** A withdrawal of the chain's coin that the node has and has not mined. */
async function leaveWaiting(chain: string, amount: string) {
  const local = world.chain(chain);
  const { asset } = local.chain.coin;
  const user = await world.signUp();
  await world.credit(user, asset, '100');
  await local.setAutomine(false);
  const { address: to, payments } = await newRecipient(world, chain);
  const { id, state } = await withdrawTo(user, { asset, chain, to, amount });
  await runCustody(world, chain);
  const hash = async () => (await user.call(getTransaction, { params: { id } })).txHash ?? '';
  return { user, state, hash, firstHash: await hash(), paid: () => payments(asset) };
}

async function raiseBaseFee(gwei: string) {
  const local = localEvm(world.chain('ethereum'));
  const baseFee = toQuantity(parseUnits(gwei, 'gwei'));
  await local.provider.send('anvil_setNextBlockBaseFeePerGas', [baseFee]);
  await local.mine(1);
}

const anHourLater = (chain: string) => {
  world.clock.advance(HOUR);
  return runCustody(world, chain);
};

test('ethereum: a withdrawal that the market has left behind is bumped, and paid once', async () => {
  const { hash, firstHash, paid } = await leaveWaiting('ethereum', '0.3');
  await anHourLater('ethereum');
  expect(await hash()).toBe(firstHash);
  await raiseBaseFee('40');
  await anHourLater('ethereum');
  await mineUntilIdle(world, 'ethereum');
  expect(await hash()).not.toBe(firstHash);
  expect(await paid()).toEqual(['0.3']);
});

test('ethereum: a withdrawal is reported as stalled while it is unmined for over an hour', async () => {
  const operator = await world.signUp({ role: 'operator' });
  const readStalls = async () =>
    (await operator.call(getAssetHoldings, { params: { id: 'eth' } })).chains[0].stalled;
  await leaveWaiting('ethereum', '0.1');
  await anHourLater('ethereum');
  expect(await readStalls()).toEqual([]);
  await anHourLater('ethereum');
  expect(await readStalls()).toEqual([{ cause: 'unmined', count: 1, amount: '0.1' }]);
  await mineUntilIdle(world, 'ethereum');
  expect(await readStalls()).toEqual([]);
});

test('ethereum: a stuck sweep of the coin pays its higher fee out of what it moves', async () => {
  const local = localEvm(world.chain('ethereum'));
  const user = await world.signUp();
  await local.pay(await depositAddressOf(user, 'ethereum'), 'eth', '2');
  await local.finalize();
  await local.setAutomine(false);
  await runCustody(world, 'ethereum');
  await raiseBaseFee('100');
  await anHourLater('ethereum');
  await local.mine(1);
  expect(Number((await holdingsOf(world, 'eth', 'ethereum')).unswept)).toBeLessThan(0.01);
  await mineUntilIdle(world, 'ethereum');
  expect(await user.balance('eth')).toBe('2');
});

test.each([
  ['ethereum', '0.2'],
  ['bitcoin', '0.002'],
  ['tron', '20'],
])('%s: a withdrawal whose block is lost is sent again, and paid once', async (chain, amount) => {
  const { paid, state } = await leaveWaiting(chain, amount);
  await world.chain(chain).mine(1);
  await runCustody(world, chain);
  await world.chain(chain).reorganize(1);
  expect(await paid()).toEqual([]);
  await mineUntilIdle(world, chain);
  expect([await paid(), (await state()).status]).toEqual([[amount], 'paid']);
});

test('bitcoin: withdrawals chain on unconfirmed change, and only the last is bumped', async () => {
  const parent = await leaveWaiting('bitcoin', '0.001');
  const child = await leaveWaiting('bitcoin', '0.002');
  expect(await child.state()).toMatchObject({ status: 'sent' });
  localUtxo(world.chain('bitcoin')).setFeeRates({ slow: 20_000, normal: 30_000, fast: 40_000 });
  await anHourLater('bitcoin');
  const bumped = await child.hash();
  await anHourLater('bitcoin');
  await mineUntilIdle(world, 'bitcoin');
  expect(bumped).not.toBe(child.firstHash);
  expect([await parent.hash(), await child.hash()]).toEqual([parent.firstHash, bumped]);
  expect([await parent.paid(), await child.paid()]).toEqual([['0.001'], ['0.002']]);
});

test('bitcoin: a bump that the database lost pays its withdrawal, and voids the child', async () => {
  const local = localUtxo(world.chain('bitcoin'));
  const parent = await leaveWaiting('bitcoin', '0.001');
  local.setFeeRates({ slow: 50_000, normal: 50_000, fast: 60_000 });
  const send = await unminedSends(world.ctx, 'bitcoin')
    .innerJoin('custodyAttempts', 'sendId', 'id')
    .selectAll()
    .executeTakeFirstOrThrow();
  const { node, rail } = await openTreasury(world.ctx, local.chain);
  const lostBump = await rail.outbid(send, send.signed ?? '');
  const child = await leaveWaiting('bitcoin', '0.002');
  local.evict(parent.firstHash);
  await node.broadcast(lostBump?.signed ?? '');
  await mineUntilIdle(world, 'bitcoin');

  expect([await parent.paid(), await parent.hash()]).toEqual([['0.001'], lostBump?.hash]);
  expect(await parent.state()).toMatchObject({ status: 'paid' });
  expect(await child.state()).toMatchObject({ status: 'refunded', refundReason: 'displaced' });
  const incidents = world.ctx.db.deleteFrom('custodyIncidents').returning(['kind', 'amount']);
  expect(await incidents.execute()).toEqual([{ kind: 'unknown_spend', amount: 0n }]);
});

test('bitcoin: a withdrawal that the node forgot is never refunded, only sent again', async () => {
  const { firstHash, paid, state } = await leaveWaiting('bitcoin', '0.003');
  const local = localUtxo(world.chain('bitcoin'));
  local.evict(firstHash);
  await local.mine(10);
  await runCustody(world, 'bitcoin');
  expect([await paid(), (await state()).status]).toEqual([[], 'sent']);
  await anHourLater('bitcoin');
  await mineUntilIdle(world, 'bitcoin');
  expect(await paid()).toEqual(['0.003']);
});

test('bitcoin: dust is refused', async () => {
  await expect(leaveWaiting('bitcoin', '0.00000001')).rejects.toMatchObject({
    code: 'withdrawal_too_small',
    details: { min: '0.00000294' },
  });
});

test('bitcoin: an unconfirmed deposit that is replaced is shown, and never credited', async () => {
  const local = localUtxo(world.chain('bitcoin'));
  const user = await world.signUp();
  await local.setAutomine(false);
  const txHash = await local.pay(await depositAddressOf(user, 'bitcoin'), 'btc', '0.5');
  await world.runLoop('coins.mempool.bitcoin');
  expect(await user.call(listPendingDeposits)).toMatchObject([{ confirmations: { seen: 0 } }]);
  await local.takeBack(txHash);
  await mineUntilIdle(world, 'bitcoin');
  const { items } = await user.call(listTransactions, { query: {} });
  expect([items, await user.balance('btc')]).toMatchObject([[{ txHash, status: 'failed' }], '0']);
});

test('tron: an expired withdrawal is refunded only once a block past its expiry is final', async () => {
  const { user, paid, state } = await leaveWaiting('tron', '40');
  const local = localTron(world.chain('tron'));
  local.dropPending();
  local.skipTime(11 * MINUTE);
  await local.mine(2);
  await anHourLater('tron');
  expect(await state()).toMatchObject({ status: 'sent' });
  await mineUntilIdle(world, 'tron');
  expect(await state()).toMatchObject({ status: 'refunded', refundReason: 'expired' });
  expect([await paid(), await user.balance('trx')]).toEqual([[], '100']);
});
