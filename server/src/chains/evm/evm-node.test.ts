import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import type { EvmChain } from '@sycee/domain/chains/chain';
import { chainByKey } from '@sycee/domain/chains/chains';
import { planEvmSend } from '@sycee/domain/evm/plan';
import { signEvm } from '@sycee/domain/evm/sign';
import { coinToken } from '@sycee/domain/tokens/verified';
import { computeAddress, hexlify, randomBytes } from 'ethers';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startFaultyNode } from '../../../../dev/chains/evm/faulty-node';
import { type LocalEvmChain, startEvmChain } from '../../../../dev/chains/evm/local-evm-chain';
import {
  deployCollection,
  deployToken,
  mintItem,
  payFromContract,
} from '../../../../dev/chains/evm/odd-contracts';
import { MULTICALL } from './contract-reads';
import { createEvmNode, type EvmNode } from './evm-node';

const chain = chainByKey('base') as EvmChain;
const NO_METHOD = { code: -32601, message: 'the method does not exist/is not available' };
const newAddress = () => computeAddress(hexlify(randomBytes(32)));
let local: LocalEvmChain;
let faulty: Awaited<ReturnType<typeof startFaultyNode>>;
let node: EvmNode;

beforeAll(async () => {
  local = await startEvmChain(chain);
  faulty = await startFaultyNode(local.url);
  node = createEvmNode(chain, faulty.url);
});
afterEach(() => faulty.fail());
afterAll(async () => {
  faulty.stop();
  await local.stop();
});

const newestBlock = async () => node.readBlock((await node.head()).height);
const paidTo = async (address: string) =>
  (await newestBlock()).transactions
    .flatMap(({ transfers }) => transfers)
    .filter(({ to }) => to === address);

test('a node on another chain is never believed', async () => {
  const misplaced = createEvmNode(chainByKey('ethereum') as EvmChain, local.url);
  await expect(misplaced.head()).rejects.toThrow('is on chain 8453, not 1');
});

test('an error never holds the node’s URL', async () => {
  faulty.fail(() => 'cut');
  const error = await createEvmNode(chain, `${faulty.url}/secret-key`)
    .head()
    .catch((thrown) => thrown);
  expect(error.code).toBe('chain_unreachable');
  expect(JSON.stringify([error, error.stack])).not.toContain('secret-key');
});

test.each(['nothing', 'debug_traceBlockByHash', 'eth_getBlockReceipts'])(
  'a payment inside a contract counts, and one that was undone does not, on a node that lacks %s',
  async (lacking) => {
    faulty.fail((method) => (method === lacking ? NO_METHOD : undefined));
    const to = newAddress();
    await payFromContract(local, to, 7n);
    expect(await paidTo(to)).toMatchObject([{ position: 'call:0', contract: null, amount: 7n }]);
    await payFromContract(local, to, 9n, 'feint');
    expect(await paidTo(to)).toEqual([]);
  },
);

test('a node with no traces says so, but a passing fault is not taken for that', async () => {
  await payFromContract(local, newAddress(), 7n);
  faulty.fail((method) => (method.includes('trace') ? NO_METHOD : undefined));
  expect(await newestBlock()).toMatchObject({ untraced: true });
  const busy = { code: -32005, message: 'rate limit exceeded' };
  faulty.fail((method) => (method.includes('trace') ? busy : undefined));
  await expect(newestBlock()).rejects.toMatchObject({ code: 'chain_unreachable' });
});

test('items are told from tokens', async () => {
  const collection = await deployCollection(local, { name: 'Seals', symbol: 'SEAL' });
  const to = newAddress();
  await mintItem(local, collection, to, 0n);
  expect(await paidTo(to)).toMatchObject([{ contract: collection, amount: 1n, itemId: 0n }]);
  expect(await node.tokenFacts(collection)).toBeNull();
  expect(await node.tokenFacts(to)).toBeNull();
});

test('a token that burns all gas spoils no other balance, with or without Multicall3', async () => {
  const address = newAddress();
  const greedy = await deployToken(local, { symbol: 'BURN', quirk: 'greedy' });
  const plain = await deployToken(local, { symbol: 'OK' });
  await Promise.all([
    local.payToken(greedy, address, 1n),
    local.payToken(plain, address, 2n),
    local.send({ to: address, value: 3n }),
  ]);
  const holdings = [greedy, greedy, greedy, plain, null].map((contract) => ({ address, contract }));
  expect(await node.balances(holdings)).toEqual([null, null, null, 2n, 3n]);

  const multicall = await local.provider.getCode(MULTICALL);
  await local.place(MULTICALL, '0x');
  expect(await node.balances(holdings)).toEqual([null, null, null, 2n, 3n]);
  await local.place(MULTICALL, multicall);
});

test('a token send is priced for an address that has no gas yet', async () => {
  const from = newAddress();
  const contract = await deployToken(local, { symbol: 'OK', decimals: 6 });
  await local.payToken(contract, from, 5n);
  const facts = await node.sendFacts({ from, to: newAddress(), contract });
  expect(facts).toMatchObject({ balance: '0', token: { decimals: 6, balance: '5' } });
  expect(Number(facts.gas)).toBeGreaterThan(40_000);
  expect(Number(facts.l1Fee)).toBeGreaterThan(0);
});

test('broadcasting again succeeds, and a rival for a used nonce is refused', async () => {
  const key = randomBytes(32);
  const from = computeAddress(hexlify(key));
  await local.pay(from, 'eth', '1');
  const to = newAddress();
  const facts = await node.sendFacts({ from, to, contract: null });
  const sign = (amount: bigint) =>
    signEvm(
      planEvmSend({ chain, from, to, facts, amount, speed: 'fast', token: coinToken(chain) }),
      () => key,
    );
  const { hash, signed } = sign(5n);
  await node.broadcast(signed);
  await expect.poll(() => node.receipt(hash)).toMatchObject({ succeeded: true });
  await node.broadcast(signed);
  await expect(node.broadcast(sign(6n).signed)).rejects.toMatchObject({ code: 'nonce_used' });
  expect((await newestBlock()).transactions).toMatchObject([node.decode(signed)]);
});

test('a local chain is kept across a restart', async () => {
  const stateDir = await mkdtemp(`${tmpdir()}/sycee-anvil-`);
  const address = newAddress();
  const first = await startEvmChain(chain, { stateDir });
  await first.pay(address, 'eth', '2');
  const before = await first.provider.getBlock('latest');
  await first.stop();

  const second = await startEvmChain(chain, { stateDir });
  try {
    const again = createEvmNode(chain, second.url);
    const { finalHeight } = await again.head();
    expect(await again.balances([{ address, contract: null }], finalHeight)).toEqual([
      2n * 10n ** 18n,
    ]);
    expect((await again.readBlock(Number(before?.number))).transactions).toHaveLength(1);
    expect((await again.readBlock(Number(before?.number) + 1)).parentHash).toBe(before?.hash);
  } finally {
    await second.stop();
    await rm(stateDir, { recursive: true });
  }
});
