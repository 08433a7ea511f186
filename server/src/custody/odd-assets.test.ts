import { uploadScreeningList } from '@sycee/domain/api/aml';
import { listHeldItems, listNetworks, listPendingDeposits } from '@sycee/domain/api/custody';
import { decideReview, listReviews, listVerifiedAsset } from '@sycee/domain/api/custody-console';
import { getBalances, listTransactions } from '@sycee/domain/api/ledger';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import { itemAsset } from '@sycee/domain/money/item-asset';
import { MINUTE } from '@sycee/domain/time';
import { parseEther } from 'ethers';
import { afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import * as odd from '../../../dev/chains/evm/odd-contracts';
import { deployAwkwardToken } from '../../../dev/custody/awkward-token';
import {
  depositAddressOf,
  holdingsOf,
  mineUntilIdle,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { deposit, fundGas, runCustody } from '../../../dev/custody/faucet';
import { createGasBurner } from '../../../dev/custody/gas-burner';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { listToken } from '../assets/listing';
import { nodeOf } from '../chains/chain-nodes';
import { scanLoopName } from '../chains/watcher';
import { deriveAddress, hotAddressOf, USER } from './addresses';
import { custodyXpub } from './keys';

const chain = 'ethereum';
const world = testWorld({ chains: [chain], env: { ROLE: 'api' } });
const local = () => localEvm(world.chain(chain));
const settle = () => mineUntilIdle(world, chain);
const activityOf = async (user: TestUser) =>
  (await user.call(listTransactions, { query: {} })).items;
let operator: TestUser;
beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
  await fundGas(world);
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

async function depositor() {
  const user = await world.signUp();
  return { user, address: await depositAddressOf(user, chain) };
}

const decide = (id = '', decision: 'approve' | 'reject' = 'approve') =>
  operator.call(decideReview, { params: { id }, body: { decision, note: 'Checked' } });

test('deposits below the minimum wait, unlisted, until together they reach it', async () => {
  const { user } = await depositor();
  await deposit(world, user, 'usdt', '0.6');
  expect(await user.call(listPendingDeposits)).toMatchObject([{ waitsFor: 'minimum' }]);
  expect([await user.balance('usdt'), await activityOf(user)]).toEqual(['0', []]);
  await deposit(world, user, 'usdt', '0.5');
  expect(await user.balance('usdt')).toBe('1.1');
  await settle();
  expect(await holdingsOf(world, 'usdt', chain)).toMatchObject({ hot: '0', unswept: '1.1' });
});

test('coin sent from inside a contract is credited, and a token that only shares a symbol is not', async () => {
  const { user, address } = await depositor();
  await odd.payFromContract(local(), address, parseEther('0.5'));
  await odd.payFromContract(local(), address, parseEther('7'), 'feint');
  const copy = await odd.deployToken(local(), { symbol: 'USDT', decimals: 6 });
  await local().payToken(copy, address, 500_000_000n);
  await settle();
  expect(await user.call(getBalances)).toEqual([{ tokenId: 'eth', amount: '0.5' }]);
});

test('a token that takes a fee credits what arrived, and the reserve bears the fee of its sweep', async () => {
  const contract = await odd.deployToken(local(), { symbol: 'TOLL', decimals: 6, quirk: 'fee' });
  await listToken(world.ctx, { asset: 'toll', chain, contract });
  const { user, address } = await depositor();
  await local().payToken(contract, hotAddressOf(world.ctx, local().chain), 100_000_000n);
  await local().payToken(contract, address, 100_000_000n);
  await settle();
  expect(await user.balance('toll')).toBe('99');
  expect(await holdingsOf(world, 'toll', chain)).toMatchObject({ hot: '197.01', surplus: '0' });

  const { address: to, payments } = await newRecipient(world, chain);
  const { id, state } = await withdrawTo(user, { asset: 'toll', chain, to, amount: '50' });
  expect((await operator.call(listReviews, { query: {} })).items).toMatchObject([
    { reason: 'unpriced' },
  ]);
  await decide(id);
  await settle();
  expect([await payments('toll'), (await state()).status]).toEqual([['49.5'], 'paid']);
  expect(await holdingsOf(world, 'toll', chain)).toMatchObject({ surplus: '0' });
});

test('a token that takes a fee is refunded and swept back from a new deposit address', async () => {
  const contract = await odd.deployToken(local(), { symbol: 'LEVY', decimals: 6, quirk: 'fee' });
  await listToken(world.ctx, { asset: 'levy', chain, contract });
  await local().payToken(contract, hotAddressOf(world.ctx, local().chain), 100_000_000n);
  await settle();
  const [user, recipient] = [await world.signUp(), await world.signUp()];
  await world.credit(user, 'levy', '50');
  const to = deriveAddress(world.ctx, local().chain, { purpose: USER, ownerId: recipient.id });
  const { id, state } = await withdrawTo(user, { asset: 'levy', chain, to, amount: '50' });
  await depositAddressOf(recipient, chain);

  await decide(id);
  await settle();

  expect([(await state()).status, await user.balance('levy')]).toEqual(['refunded', '50']);
  expect(await holdingsOf(world, 'levy', chain)).toMatchObject({ unswept: '0', surplus: '0' });
});

test('a withdrawal whose address becomes a deposit address after its block is scanned is paid', async () => {
  const [user, recipient] = [await world.signUp(), await world.signUp()];
  await world.credit(user, 'eth', '1');
  const to = deriveAddress(world.ctx, local().chain, { purpose: USER, ownerId: recipient.id });
  const { state } = await withdrawTo(user, { asset: 'eth', chain, to, amount: '0.1' });
  await runCustody(world, chain);
  await local().finalize();
  await world.runLoop(scanLoopName(chain));

  await depositAddressOf(recipient, chain);
  await settle();

  expect((await state()).status).toBe('paid');
});

test('a token that logs more than it delivers credits what arrived', async () => {
  const { contract, freeze } = await deployAwkwardToken(local(), 10);
  await listToken(world.ctx, { asset: 'boaster', chain, contract });
  const { user, address } = await depositor();
  await local().payToken(contract, address, 100_000_000n);
  await freeze();
  await settle();
  expect(await user.balance('boaster')).toBe('90');
  expect(await activityOf(user)).toMatchObject([{ amount: '90', status: 'confirmed' }]);
  expect(await holdingsOf(world, 'boaster', chain)).toMatchObject({ unswept: '90', surplus: '0' });
});

test('a token that answers false is refunded, whether the dry run or the block shows it', async () => {
  const { contract, freeze } = await deployAwkwardToken(local(), 0);
  await listToken(world.ctx, { asset: 'fickle', chain, contract });
  const { user, address } = await depositor();
  await local().payToken(contract, address, 100_000_000n);
  await settle();
  const { address: to } = await newRecipient(world, chain);
  const request = { asset: 'fickle', chain, to, amount: '30' };
  const [mined, unsigned] = [await withdrawTo(user, request), await withdrawTo(user, request)];

  await decide(mined.id);
  vi.spyOn(nodeOf(world.ctx, chain), 'broadcast').mockRejectedValueOnce(new Error('timed out'));
  await runCustody(world, chain);
  await freeze();
  await decide(unsigned.id);
  world.clock.advance(MINUTE);
  await settle();
  const refunded = { status: 'refunded', refundReason: 'reverted' };
  expect([await mined.state(), await unsigned.state()]).toMatchObject([refunded, refunded]);
  expect((await activityOf(user)).slice(0, 2)).toMatchObject([
    { status: 'failed', txHash: null },
    { status: 'failed', txHash: expect.any(String) },
  ]);
  expect(await user.balance('fickle')).toBe('100');
  expect(await holdingsOf(world, 'eth', chain)).toMatchObject({ surplus: '0' });
});

test('after a mined revert, the next withdrawal of that account goes to review', async () => {
  const user = await world.signUp();
  await world.credit(user, 'eth', '1');
  const request = { asset: 'eth', chain, amount: '0.1' };
  const { address: revertingAddress } = await newRecipient(world, chain);
  const reverted = await withdrawTo(user, { ...request, to: revertingAddress });
  vi.spyOn(nodeOf(world.ctx, chain), 'broadcast').mockRejectedValueOnce(new Error('timed out'));
  await runCustody(world, chain);
  // 0xfe is the INVALID opcode.
  await local().provider.send('anvil_setCode', [revertingAddress, '0xfe']);
  world.clock.advance(MINUTE);
  await settle();
  expect(await reverted.state()).toMatchObject({ refundReason: 'reverted' });

  const { address: to } = await newRecipient(world, chain);
  const { id } = await withdrawTo(user, { ...request, to });
  expect((await operator.call(listReviews, { query: {} })).items).toMatchObject([
    { id, reason: 'failing' },
  ]);
  await decide(id, 'reject');
});

describe('the gas bound of a quote', () => {
  async function requestWithdrawal(recipientCode = '0x') {
    const user = await world.signUp();
    await world.credit(user, 'eth', '1');
    const { address: to } = await newRecipient(world, chain);
    await local().place(to, recipientCode);
    const { state } = await withdrawTo(user, { asset: 'eth', chain, to, amount: '0.1' });
    return { user, to, state };
  }

  test('refunds a withdrawal unsigned when its recipient deploys costly code', async () => {
    const { user, to, state } = await requestWithdrawal();
    await local().place(to, createGasBurner(10));
    await settle();
    expect(await state()).toMatchObject({ status: 'refunded', refundReason: 'reverted' });
    expect(await activityOf(user)).toMatchObject([{ status: 'failed', txHash: null }]);
    expect(await user.balance('eth')).toBe('1');
  });

  test('pays a recipient that deploys code within the allowance', async () => {
    const { to, state } = await requestWithdrawal();
    await local().place(to, createGasBurner(2));
    await settle();
    expect((await state()).status).toBe('paid');
  });

  test('pays a costly contract that the quote priced', async () => {
    const { state } = await requestWithdrawal(createGasBurner(10));
    await settle();
    expect((await state()).status).toBe('paid');
  });

  test('pays when an L1 fee that is counted as gas raises every estimate', async () => {
    const { state } = await requestWithdrawal();
    const node = nodeOf(world.ctx, chain, 'evm');
    const { callFacts, sendFacts } = node;
    const addL1Gas = (facts: EvmFacts) => ({ ...facts, gas: String(Number(facts.gas) + 300_000) });
    vi.spyOn(node, 'callFacts').mockImplementation((...args) => callFacts(...args).then(addL1Gas));
    vi.spyOn(node, 'sendFacts').mockImplementation((...args) => sendFacts(...args).then(addL1Gas));
    onTestFinished(() => void vi.restoreAllMocks());
    await settle();
    expect((await state()).status).toBe('paid');
  });

  test('refunds an item before its gas top-up when its recipient deploys costly code', async () => {
    const { user, address } = await depositor();
    const contract = await odd.deployCollection(local(), { name: 'Kites', symbol: 'KIT' });
    await odd.mintItem(local(), contract, address, 1n);
    await settle();
    await world.credit(user, 'eth', '0.01');
    const { id: asset } = itemAsset({ chain, contract, itemId: 1n });
    const { address: to } = await newRecipient(world, chain);
    const { state } = await withdrawTo(user, { asset, chain, to, amount: '1' });
    await local().place(to, createGasBurner(10));
    await settle();
    expect((await state()).status).toBe('refunded');
    expect(await local().provider.getBalance(address)).toBe(0n);
  });
});

test('an ERC-721 item is deposited, and withdrawn for a fee in the coin', async () => {
  const { user, address } = await depositor();
  const contract = await odd.deployCollection(local(), { name: 'Lanterns', symbol: 'LAN' });
  await odd.mintItem(local(), contract, address, 7n);
  await settle();
  const { id: asset } = itemAsset({ chain, contract, itemId: 7n });
  expect(await user.call(listHeldItems)).toEqual([{ asset, chain, contract, itemId: '7' }]);

  const { address: to, payments } = await newRecipient(world, chain);
  const request = { asset, chain, to, amount: '1' };
  await expect(withdrawTo(user, request)).rejects.toMatchObject({ code: 'withdrawal_fee_short' });
  await world.credit(user, 'eth', '0.01');
  const { state } = await withdrawTo(user, request);
  await settle();
  expect([await payments(asset), (await state()).status]).toEqual([['1'], 'paid']);
  expect(await user.call(listHeldItems)).toEqual([]);
  expect(await holdingsOf(world, 'eth', chain)).toMatchObject({ surplus: '0' });
});

test('an operator lists a verified token, and nothing else', async () => {
  const list = (id: string) => operator.call(listVerifiedAsset, { params: { id } });
  await expect(list('made-up')).rejects.toMatchObject({ code: 'asset_unknown' });
  await list('link');
  expect(await world.call(listNetworks)).toContainEqual(expect.objectContaining({ asset: 'link' }));
});

test('an API process needs only the public key, and gives the same addresses', async () => {
  const keys = { CUSTODY_SECRET: '', CUSTODY_XPUB: custodyXpub(world.ctx) };
  const via = await world.addServer(keys);
  const user = await world.signUp();
  const call: TestUser['call'] = (endpoint, input) => user.call(endpoint, input, { via });
  await local().pay(await depositAddressOf({ call }, chain), 'usdc', '500');
  await via.stop();
  await settle();
  expect(await holdingsOf(world, 'usdc', chain)).toMatchObject({ hot: '500', surplus: '0' });
});

test('a deposit from a listed address is neither credited nor swept unless approved', async () => {
  const body = Buffer.from(`address\n${local().faucet.address}`);
  await operator.call(uploadScreeningList, { query: { name: 'Watch' }, body });
  const { user } = await depositor();
  await deposit(world, user, 'dai', '300');
  await deposit(world, user, 'dai', '400');
  expect(await user.balance('dai')).toBe('0');
  const [first, second] = (await operator.call(listReviews, { query: {} })).items;
  await decide(first?.id, 'approve');
  await decide(second?.id, 'reject');
  await settle();
  expect(await user.balance('dai')).toBe('300');
  expect(await holdingsOf(world, 'dai', chain)).toMatchObject({ hot: '300' });
});
