import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { tronAddressOf } from '@sycee/domain/addresses/from-public-key';
import { tron } from '@sycee/domain/chains/tron-chain';
import { MINUTE, SECOND } from '@sycee/domain/time';
import { planTronSend, type TronPlan } from '@sycee/domain/tron/plan-send';
import { signTron } from '@sycee/domain/tron/sign';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { type LocalTronChain, startTronChain } from '../../../../dev/chains/tron/start-tron-chain';
import { TRON_USDT } from '../../../../dev/chains/tron/usdt-contract';
import { SettingsError } from '../../runtime/settings';
import { createTronNode, type TronNode } from './tron-node';

let local: LocalTronChain;
let node: TronNode;
beforeAll(async () => {
  local = await startTronChain(tron);
  node = createTronNode(tron, local.url);
});
afterAll(() => local.stop());

async function newAccount(holdings: Record<string, string> = {}) {
  const { secretKey, publicKey } = secp256k1.keygen();
  const address = tronAddressOf(publicKey);
  for (const [asset, amount] of Object.entries(holdings)) await local.pay(address, asset, amount);
  return {
    address,
    balances: () => node.balances([null, TRON_USDT].map((contract) => ({ address, contract }))),
    sign: (plan: Pick<TronPlan, 'transaction'>) => signTron(plan, () => secretKey),
    async plan(to: { address: string }, amount: bigint | 'max', contract: string | null = null) {
      const send = { from: address, to: to.address, contract, amount };
      return planTronSend({ ...send, facts: await node.sendFacts(send) });
    },
  };
}

test('tells its own chain from another', async () => {
  await node.verify();
  const testnet = createTronNode({ ...tron, genesisHash: '0'.repeat(64) }, local.url);
  await expect(testnet.verify()).rejects.toThrow(SettingsError);
});

test('reads a token, and knows an address that is none', async () => {
  const { address } = await newAccount();
  expect(await node.tokenFacts(TRON_USDT)).toEqual({
    symbol: 'USDT',
    name: 'Tether USD',
    decimals: 6,
  });
  expect(await node.tokenFacts(address)).toBeNull();
  expect(await node.balances([{ address, contract: address }])).toEqual([null]);
});

test('Max of 10 TRX to a new address pays 8.9 once, however often it is sent', async () => {
  const [sender, recipient] = [await newAccount({ trx: '10' }), await newAccount()];
  const { hash, signed } = sender.sign(await sender.plan(recipient, 'max'));
  await Promise.all([node.broadcast(signed), node.broadcast(signed)]);
  expect(await sender.balances()).toEqual([0n, 0n]);
  expect(await recipient.balances()).toEqual([8_900_000n, 0n]);

  const block = await node.readBlock((await node.head()).height);
  expect(block.transactions).toEqual([{ ...node.decode(signed), failed: false, fee: 1_100_000n }]);
  expect(await node.receipt(hash)).toEqual({
    height: block.height,
    succeeded: true,
    fee: 1_100_000n,
  });
});

test('each USDT send burns what was planned as bandwidth and staked energy run out', async () => {
  const [sender, recipient] = [await newAccount({ trx: '50', usdt: '30' }), await newAccount()];
  local.stake(sender.address, { energy: 150_000 });
  for (const fee of [0n, 4_845_000n, 6_845_000n]) {
    const plan = await sender.plan(recipient, 10_000_000n, TRON_USDT);
    const { signed } = sender.sign(plan);
    await node.broadcast(signed);
    const { transactions } = await node.readBlock((await node.head()).height);
    expect(transactions).toEqual([{ ...node.decode(signed), failed: false, fee }]);
    expect(plan.fee).toBe(fee);
  }
  expect(await recipient.balances()).toEqual([0n, 30_000_000n]);
  await expect(recipient.plan(sender, 'max', TRON_USDT)).rejects.toMatchObject({
    code: 'tron_inactive',
  });
});

test('running out of energy is a failure that moves nothing but the fee', async () => {
  const [sender, recipient] = [await newAccount({ trx: '50', usdt: '5' }), await newAccount()];
  const { transaction } = await sender.plan(recipient, 'max', TRON_USDT);
  const { hash, signed } = sender.sign({ transaction: { ...transaction, feeLimit: 1_000_000n } });
  await node.broadcast(signed);
  expect(await node.receipt(hash)).toMatchObject({ succeeded: false, fee: 1_000_000n });
  const { transactions } = await node.readBlock((await node.head()).height);
  expect(transactions).toMatchObject([{ sender: sender.address, failed: true, transfers: [] }]);
  expect(await sender.balances()).toEqual([49_000_000n, 5_000_000n]);
});

test('refuses another key’s signature and a second spend of the same balance', async () => {
  const [sender, thief] = [await newAccount({ trx: '10' }), await newAccount({ trx: '1' })];
  const [first, second] = [await sender.plan(thief, 'max'), await sender.plan(thief, 'max')];
  const forged = thief.sign(first).signed;
  expect(() => node.decode(forged)).toThrow('not a valid');
  await expect(node.broadcast(forged)).rejects.toMatchObject({ code: 'tron_refused' });
  await node.broadcast(sender.sign(first).signed);
  await expect(node.broadcast(sender.sign(second).signed)).rejects.toThrow('not sufficient');
});

test('a send outlives 90 seconds on the PIN screen, and is given up only behind a final block', async () => {
  const [sender, recipient] = [await newAccount({ trx: '10' }), await newAccount()];
  const sent = sender.sign(await sender.plan(recipient, 1n)).signed;
  const lost = sender.sign(await sender.plan(recipient, 1n)).signed;
  local.skipTime(90 * SECOND);
  await local.mine(30);
  await node.broadcast(sent);

  local.skipTime(10 * MINUTE);
  await local.mine(1);
  await node.broadcast(sent);
  await expect(node.broadcast(lost)).rejects.toMatchObject({ code: 'tron_expired' });
  expect(await node.hasExpired(lost)).toBe(false);
  await local.finalize();
  expect([await node.hasExpired(lost), await node.hasExpired(sent)]).toEqual([true, false]);
});

test('the stand-in keeps its state across a restart, and reorganises', async () => {
  const stateDir = mkdtempSync(`${tmpdir()}/tron-`);
  onTestFinished(() => rmSync(stateDir, { recursive: true }));
  const holding = { address: (await newAccount()).address, contract: TRON_USDT };
  const before = await startTronChain(tron, { stateDir });
  await before.pay(holding.address, 'usdt', '7');
  await before.stop();

  const after = await startTronChain(tron, { stateDir });
  onTestFinished(after.stop);
  const restarted = createTronNode(tron, after.url);
  expect(await restarted.balances([holding])).toEqual([7_000_000n]);
  await after.reorganize(1);
  expect(await restarted.balances([holding])).toEqual([0n]);
});
