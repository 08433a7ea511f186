import { listNetworks } from '@sycee/domain/api/custody';
import {
  closeIncident,
  listIncidents,
  listReviews,
  setAssetLimits,
} from '@sycee/domain/api/custody-console';
import { sendTransfer } from '@sycee/domain/api/ledger';
import { setAccountFrozen } from '@sycee/domain/api/operator';
import { transferCall } from '@sycee/domain/evm/calls';
import { hexlify, parseEther, Transaction, toQuantity, Wallet } from 'ethers';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { holdingsOf, mineUntilIdle, newRecipient, withdrawTo } from '../../../dev/custody/checks';
import { deposit, depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import { outcomeOf } from '../../../dev/world/outcome';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { requireNetwork } from '../assets/networks';
import { nodeOf } from '../chains/chain-nodes';
import { transact } from '../db/transact';
import { reserveAccount } from '../ledger/accounts';
import { hotAddressOf, signingKeysOf } from './addresses';
import { startPayout } from './payouts';

const chain = 'ethereum';
const coldKey = new Wallet(`0x${'c0'.repeat(32)}`);
const world = testWorld({
  chains: [chain],
  env: { ROLE: 'api', CUSTODY_COLD_ADDRESSES: `ethereum:${coldKey.address.toLowerCase()}` },
});
const local = () => localEvm(world.chain(chain));
const hot = () => hotAddressOf(world.ctx, local().chain);
const settle = () => mineUntilIdle(world, chain);
const audit = () => world.runLoop('custody.audit.ethereum');
const paused = async () =>
  (await world.call(listNetworks)).filter((each) => each.paused).map(({ asset }) => asset);

let operator: TestUser;
const incidents = async () => (await operator.call(listIncidents, { query: {} })).items;
async function closeAll(chargeTo?: string, by = operator) {
  for (const { id, amount } of await incidents()) {
    await by.call(closeIncident, {
      params: { id },
      body: { amount, chargeTo, note: 'Looked into' },
    });
  }
}

beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
  await depositAll(world, [...gasPayments(world), ['reserve', 'usdt', '1000']]);
});
afterEach(async () => {
  await audit();
  expect([await paused(), await world.mismatches()]).toEqual([[], []]);
  expect(await holdingsOf(world, 'eth', chain)).toMatchObject({ surplus: '0' });
});

async function getHotWallet() {
  const keyOf = await signingKeysOf(world.ctx, local().chain, [hot()]);
  return new Wallet(hexlify(keyOf(hot())));
}

async function sendUsdt(key: Wallet, to: string, units: bigint) {
  const { contract } = await requireNetwork(world.ctx, 'usdt', chain);
  const signer = key.connect(local().provider);
  await (await signer.sendTransaction(transferCall(contract, to, units))).wait();
}

test('what is above the cap goes to the cold address, and a refill from there is no income', async () => {
  const cap = (hotCap: string | null) => {
    const body = { minDeposit: '1', flatFee: '2', hotCap };
    return operator.call(setAssetLimits, { params: { id: 'usdt' }, body });
  };
  await cap('600');
  await settle();
  expect(await holdingsOf(world, 'usdt', chain)).toMatchObject({ hot: '600', cold: '400' });
  await cap(null);
  await local().pay(coldKey.address, 'eth', '0.1');
  await sendUsdt(coldKey, hot(), 400_000_000n);
  await settle();
  expect(await holdingsOf(world, 'usdt', chain)).toMatchObject({ hot: '1000', surplus: '0' });
});

test('an unknown spend pauses its asset, and the withdrawal whose nonce it took is refunded', async () => {
  const user = await world.signUp();
  await world.credit(user, 'eth', '1');
  const { address: to, payments } = await newRecipient(world, chain);
  const { state } = await withdrawTo(user, { asset: 'eth', chain, to, amount: '0.5' });
  vi.spyOn(nodeOf(world.ctx, chain), 'broadcast').mockResolvedValueOnce();
  await runCustody(world, chain);

  await sendUsdt(await getHotWallet(), to, 250_000_000n);
  await runCustody(world, chain);
  expect([await paused(), (await state()).status]).toEqual([['usdt'], 'sent']);
  await settle();
  await audit();
  expect(await state()).toMatchObject({ status: 'refunded', refundReason: 'displaced' });
  expect([await payments('eth'), await user.balance('eth')]).toEqual([[], '1']);
  expect(await incidents()).toMatchObject([{ kind: 'unknown_spend', amount: '250', address: to }]);
  expect(await world.mismatches()).toEqual([
    'usdt: users are owed 0, the operator has 1000; Ethereum holds 750 of 1000 booked, and 250 is missing',
  ]);

  const worker = await world.addServer({ ROLE: 'worker' });
  const mails = () => world.inbox.read(operator.email).map(({ subject }) => subject);
  await expect.poll(mails).toEqual(['USDT withdrawals are paused']);
  await worker.stop();
  await closeAll();
});

/** Sends 40 USDT with no database record, then starts a payout of `amount` to the same address. */
async function replayPayout(amount: string) {
  const user = await world.signUp();
  const network = await requireNetwork(world.ctx, 'usdt', chain);
  const recipient = await newRecipient(world, chain);
  const to = recipient.address;
  await sendUsdt(await getHotWallet(), to, 40_000_000n);
  await settle();
  const order = { purpose: 'replay', reference: to, user, from: reserveAccount('usdt'), network };
  await transact(world.ctx, (tx) => startPayout(tx, { ...order, to, amount: parseEther(amount) }));
  await settle();
  return recipient;
}

test('a payout that is recreated after its transaction was scanned is not paid again', async () => {
  const { payments } = await replayPayout('40');
  expect(await incidents()).toMatchObject([{ amount: '0' }]);
  await closeAll();
  await settle();
  expect(await payments('usdt')).toEqual(['40']);
});

test('a payout that is recreated with another amount goes to review', async () => {
  const { payments } = await replayPayout('41');
  await closeAll();
  await settle();
  expect(await payments('usdt')).toEqual(['40']);
  expect((await operator.call(listReviews, { query: {} })).items).toMatchObject([
    { amount: '41', reason: 'repeat' },
  ]);
});

/** Sends `units` of USDT with no database record, and books it as the reserve's loss. */
async function bookUnknownSpend(units: bigint): Promise<string> {
  const { address } = await newRecipient(world, chain);
  await sendUsdt(await getHotWallet(), address, units);
  await settle();
  await closeAll();
  return address;
}

async function readReviewReason(payoutId: string) {
  const { items } = await operator.call(listReviews, { query: {} });
  return items.find(({ id }) => id === payoutId)?.reason;
}

test('a withdrawal to the address of a closed unknown spend goes to review', async () => {
  const to = await bookUnknownSpend(12_000_000n);
  const user = await world.signUp();
  await world.credit(user, 'usdt', '50');
  const { id } = await withdrawTo(user, { asset: 'usdt', chain, to, amount: '12' });
  expect(await readReviewReason(id)).toBe('repeat');
});

test('a refund with the amount of a closed unknown spend goes to review', async () => {
  await bookUnknownSpend(13_000_000n);
  const order = {
    purpose: 'refund',
    reference: 'payment',
    user: await world.signUp(),
    from: reserveAccount('usdt'),
    network: await requireNetwork(world.ctx, 'usdt', chain),
    to: (await newRecipient(world, chain)).address,
    amount: parseEther('13'),
  };
  const { id } = await transact(world.ctx, (tx) => startPayout(tx, order));
  expect(await readReviewReason(id)).toBe('repeat');
});

const tryTransfer = (user: TestUser, asset: string, amount = '0.1') =>
  outcomeOf(user.call(sendTransfer, { body: { to: operator.publicId, asset, amount } }));

const setFrozen = ({ id }: TestUser, frozen: boolean) =>
  operator.call(setAccountFrozen, { params: { id }, body: { frozen, note: 'Checked' } });

async function createEthHolder(): Promise<TestUser> {
  const user = await world.signUp();
  await world.credit(user, 'eth', '1');
  return user;
}

/** Changes the hot wallet's ETH without a transaction, then runs the scheduled check. */
async function changeHotBalance(change: bigint): Promise<void> {
  const { provider } = local();
  const balance = BigInt(await provider.send('eth_getBalance', [hot(), 'latest']));
  await provider.send('anvil_setBalance', [hot(), toQuantity(balance + change)]);
  await audit();
}

test('a shortfall that the reserve covers does not stop transfers', async () => {
  await changeHotBalance(-parseEther('0.1'));
  expect(await tryTransfer(await createEthHolder(), 'eth')).toBe('accepted');
  await closeAll();
});

test('a shortfall above the reserve stops transfers until the funds are back', async () => {
  const user = await world.signUp();
  await deposit(world, user, 'eth', '10');
  await settle();
  await changeHotBalance(-parseEther('12'));
  expect(await tryTransfer(user, 'eth')).toBe('asset_paused');
  await changeHotBalance(parseEther('12'));
  expect(await tryTransfer(user, 'eth')).toBe('accepted');
  await closeAll();
});

test('the scheduled check pauses an asset that is short', async () => {
  await changeHotBalance(-parseEther('0.25'));
  await audit();
  expect(await paused()).toEqual(['eth']);
  expect(await incidents()).toMatchObject([{ kind: 'shortfall', amount: '0.25' }]);
  await closeAll();
});

/** Credits a deposit too small to sweep, then takes its block away. Returns how to mine it again. */
async function reorganiseBehindCredit(user: TestUser, onCredited?: () => Promise<unknown>) {
  const { provider } = local();
  const before = await provider.getBlockNumber();
  const mined = await provider.getTransaction(await deposit(world, user, 'usdc', '2'));
  await onCredited?.();
  await local().reorganize((await provider.getBlockNumber()) - before);
  await runCustody(world, chain);
  expect(await paused()).toEqual(['usdc']);
  expect(await incidents()).toMatchObject([
    { kind: 'reorganised', amount: '2', account: { id: user.id } },
  ]);
  return async () => {
    await provider.broadcastTransaction(Transaction.from(mined ?? undefined).serialized);
    await settle();
  };
}

test('a credit that is reorganised away and mined again is not credited twice', async () => {
  const user = await world.signUp();
  await (await reorganiseBehindCredit(user))();
  await closeAll(user.publicId);
  expect(await user.balance('usdc')).toBe('2');
});

test('one that is taken back from its owner is credited anew if it is mined again', async () => {
  const user = await world.signUp({ role: 'operator' });
  const mineAgain = await reorganiseBehindCredit(user);
  await setFrozen(user, false);
  await expect(closeAll(undefined, user)).rejects.toMatchObject({ code: 'own_case' });
  await expect(closeAll()).rejects.toMatchObject({ code: 'loss_uncovered' });
  await closeAll(user.publicId);
  expect([await user.balance('usdc'), await world.mismatches()]).toEqual(['0', []]);
  await mineAgain();
  expect(await user.balance('usdc')).toBe('2');
});

test('a reorganised credit freezes its owner and no other holder', async () => {
  const [owner, otherHolder] = [await createEthHolder(), await world.signUp()];
  await world.credit(otherHolder, 'usdc', '1');
  await reorganiseBehindCredit(owner);
  expect(await tryTransfer(owner, 'eth')).toBe('account_frozen');
  expect(await tryTransfer(otherHolder, 'usdc')).toBe('accepted');
  await closeAll(owner.publicId);
});

test('the freeze ends when the deposit is mined again', async () => {
  const owner = await world.signUp();
  await (await reorganiseBehindCredit(owner))();
  expect(await tryTransfer(owner, 'usdc')).toBe('accepted');
  await closeAll();
});

test('the freeze ends when the credit is taken back', async () => {
  const owner = await createEthHolder();
  await reorganiseBehindCredit(owner);
  await closeAll(owner.publicId);
  expect(await tryTransfer(owner, 'eth')).toBe('accepted');
});

test('an operator’s freeze outlasts the incident', async () => {
  const owner = await createEthHolder();
  await reorganiseBehindCredit(owner);
  await setFrozen(owner, true);
  await closeAll(owner.publicId);
  expect(await tryTransfer(owner, 'eth')).toBe('account_frozen');
});

test('an owner who has spent the credit stays frozen', async () => {
  await deposit(world, 'reserve', 'usdc', '2');
  const owner = await createEthHolder();
  await reorganiseBehindCredit(owner, () => tryTransfer(owner, 'usdc', '2'));
  await closeAll(owner.publicId);
  expect(await tryTransfer(owner, 'eth')).toBe('account_frozen');
});
