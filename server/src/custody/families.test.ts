import { deleteScreeningList, uploadScreeningList } from '@sycee/domain/api/aml';
import { listNetworks, listPendingDeposits, quoteWithdrawal } from '@sycee/domain/api/custody';
import { listReviews } from '@sycee/domain/api/custody-console';
import { getTransaction, listTransactions } from '@sycee/domain/api/ledger';
import { bitcoin } from '@sycee/domain/chains/utxo-chains';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { faucetAddress } from '../../../dev/chains/utxo/faucet';
import {
  depositAddressOf,
  holdingsOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { deposit, fundGas, runCustody } from '../../../dev/custody/faucet';
import { testWorld } from '../../../dev/world/test-world';

const world = testWorld({
  chains: ['ethereum', 'bsc', 'base', 'bitcoin', 'litecoin', 'tron'],
  env: { ROLE: 'api' },
});
beforeAll(() => fundGas(world));

test('lists each asset on the chains that carry it', async () => {
  const networks = await world.call(listNetworks);
  const usdt = networks.filter(({ asset }) => asset === 'usdt');
  expect(Object.fromEntries(usdt.map(({ chain, decimals }) => [chain, decimals]))).toEqual({
    ethereum: 6,
    base: 6,
    bsc: 18,
    tron: 6,
  });
  expect(networks).toContainEqual({
    asset: 'btc',
    chain: 'bitcoin',
    contract: null,
    decimals: 8,
    minDeposit: '0.0001',
    confirmations: 3,
    paused: false,
  });
});

test.each([
  ['ethereum', 'eth', '1.5'],
  ['ethereum', 'usdt', '900'],
  ['base', 'eth', '0.5'],
  ['bsc', 'usdt', '900'],
  ['bitcoin', 'btc', '0.1'],
  ['litecoin', 'ltc', '20'],
  ['tron', 'trx', '8000'],
  ['tron', 'usdt', '900'],
])('%s: %s is deposited, swept and withdrawn to the last unit', async (chain, asset, amount) => {
  const user = await world.signUp();
  await deposit(world, user, asset, amount, chain);
  expect(await user.balance(asset)).toBe(amount);

  const recipient = await newRecipient(world, chain);
  const request = { asset, chain, to: recipient.address };
  const { max } = await user.call(quoteWithdrawal, { body: request });
  const { id, fee } = await withdrawTo(user, { ...request, amount: max });
  expect(await user.balance(asset)).toBe('0');
  await mineUntilIdle(world, chain);

  expect(await recipient.payments(asset)).toEqual([max]);
  expect(Number(fee)).toBeGreaterThan(0);
  expect(await user.call(getTransaction, { params: { id } })).toMatchObject({
    type: 'send',
    status: 'confirmed',
    amount: max,
    fee,
    explorerUrl: expect.stringMatching(/[0-9a-f]{64}$/),
  });
  expect(await holdingsOf(world, asset, chain)).toMatchObject({ surplus: '0' });
  const coin = world.chain(chain).chain.coin.asset;
  expect(await holdingsOf(world, coin, chain)).toMatchObject({ surplus: '0' });
  expect(await user.balance(coin)).toBe('0');
  expect(await world.mismatches()).toEqual([]);
});

describe.each([
  ['ethereum', 'usdt', '50'],
  ['bitcoin', 'btc', '0.01'],
  ['tron', 'trx', '50'],
])('%s', (chain, asset, amount) => {
  test('a deposit shows its confirmations, and is never credited if its block is lost', async () => {
    const user = await world.signUp();
    const local = world.chain(chain);
    const activity = async () => (await user.call(listTransactions, { query: {} })).items;
    const txHash = await local.pay(await depositAddressOf(user, chain), asset, amount);
    await local.mine(1);
    await runCustody(world, chain);
    const shown = { txHash, amount, confirmations: { seen: 2 } };
    expect(await user.call(listPendingDeposits)).toMatchObject([shown]);
    expect(await activity()).toMatchObject([{ ...shown, status: 'pending' }]);

    await local.reorganize(2);
    await mineUntilIdle(world, chain);
    expect(await user.balance(asset)).toBe('0');
    expect(await user.call(listPendingDeposits)).toEqual([]);
    expect(await activity()).toMatchObject([{ txHash, status: 'failed' }]);
    expect(await world.mismatches()).toEqual([]);
  });
});

test('a Bitcoin deposit that spends from a listed address waits for review', async () => {
  const [user, operator] = [await world.signUp(), await world.signUp({ role: 'operator' })];
  const address = faucetAddress(bitcoin);
  const body = Buffer.from(`address\n${address}`);
  const { id } = await operator.call(uploadScreeningList, { query: { name: 'Watch' }, body });
  onTestFinished(async () => void (await operator.call(deleteScreeningList, { params: { id } })));

  await deposit(world, user, 'btc', '0.01');

  expect(await user.balance('btc')).toBe('0');
  expect((await operator.call(listReviews, { query: {} })).items).toMatchObject([
    { kind: 'deposit', amount: '0.01', address, hits: [{ list: 'Watch' }] },
  ]);
});
