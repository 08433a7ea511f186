import { randomBytes } from 'node:crypto';
import { HDKey } from '@scure/bip32';
import { coinAddressAt } from '@sycee/domain/addresses/coin-key';
import { bitcoin as chain } from '@sycee/domain/chains/utxo-chains';
import type { ScriptType } from '@sycee/domain/keys/account-keys';
import { keyTree } from '@sycee/domain/keys/derive';
import type { KeySource } from '@sycee/domain/keys/secret';
import { utxoFactsSchema } from '@sycee/domain/utxo/facts';
import { planUtxoReplacement } from '@sycee/domain/utxo/plan-replacement';
import { planUtxoSend } from '@sycee/domain/utxo/plan-send';
import { readTransaction } from '@sycee/domain/utxo/raw-transaction';
import { isReplayGuard } from '@sycee/domain/utxo/replay-guard';
import { signUtxo } from '@sycee/domain/utxo/sign';
import { assert, beforeEach, expect, test, vi } from 'vitest';
import { faucetAddress } from '../../../dev/chains/utxo/faucet';
import { localUtxo } from '../../../dev/chains/utxo/start-utxo-chain';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../chains/chain-nodes';
import { scanLoopName } from '../chains/watcher';
import { transact } from '../db/transact';
import { coinBalance } from './balances';
import { mempoolLoopName } from './follow-mempool';
import { coinFacts } from './send-facts';
import { coinTransactionState, forgetCoinSend, recordCoinSend } from './sending';
import { freshIndex, openingLoopName, unwatchCoinKeys, watchCoinKeys } from './watching';

const world = testWorld({ chains: [chain.key], env: { ROLE: 'api' } });
const local = () => localUtxo(world.chain(chain.key));
const node = () => nodeOf(world.ctx, chain.key, 'utxo');
const stateOf = (hash: string) => coinTransactionState(world.ctx, chain, hash);
const record = (signed: string, replaces?: string) =>
  transact(world.ctx, (tx) => recordCoinSend(tx, chain, signed, { replaces }));
const scanQueued = () => world.runLoop(openingLoopName(chain.key));

async function follow({ mine = 0 } = {}) {
  await local().mine(mine);
  await world.runLoop(scanLoopName(chain.key));
  await world.runLoop(mempoolLoopName(chain.key));
}

beforeEach(async () => {
  await local().setAutomine(false);
  await world.ctx.db.updateTable('coinKeys').set({ scanDepth: 0 }).execute();
});

function newAccount(
  scripts: ScriptType[] = ['wpkh'],
  source: KeySource = { kind: 'phrase', bytes: randomBytes(64) },
) {
  const tree = keyTree(source);
  const keys = tree
    .accountKeys()
    .coins.filter((key) => key.chain === chain.key && scripts.includes(key.script));
  const facts = async (replaces?: string) =>
    utxoFactsSchema.parse(await coinFacts(world.ctx, keys, { replaces }));
  return {
    keys,
    facts,
    watch: (imported = false) => transact(world.ctx, (tx) => watchCoinKeys(tx, keys, { imported })),
    balance: () => coinBalance(world.ctx, keys),
    receive(amount: string, index = 0, script: ScriptType = 'wpkh') {
      const key = keys.find((candidate) => candidate.script === script);
      assert(key);
      return local().pay(coinAddressAt(chain, key, { change: false, index }), 'btc', amount);
    },
    async sign(amount: bigint | 'max', privateKeyAt = tree.privateKeys()) {
      const plan = planUtxoSend({
        chain,
        keys,
        facts: await facts(),
        to: faucetAddress(chain),
        amount,
        speed: 'slow',
      });
      return { ...plan, ...signUtxo(plan, privateKeyAt) };
    },
    async speedUp(hash: string) {
      const plan = planUtxoReplacement({
        chain,
        keys,
        facts: await facts(hash),
        action: 'speedUp',
        speed: 'slow',
      });
      return { ...plan, ...signUtxo(plan, tree.privateKeys()) };
    },
  };
}

async function fundedAccount(account = newAccount()) {
  await account.watch();
  await account.receive('1');
  await follow({ mine: 1 });
  return account;
}

test('a payment is pending and unspendable until it is mined, and its address is not offered again', async () => {
  const account = newAccount();
  await account.watch();
  await account.receive('0.5');
  await follow();
  expect(await account.balance()).toEqual({ confirmed: 0n, pending: 50_000_000n, scanning: false });
  expect((await account.facts()).coins).toEqual([]);
  expect(await freshIndex(world.ctx, account.keys, { change: false })).toBe(1);
  await follow({ mine: 1 });
  expect(await account.balance()).toMatchObject({ confirmed: 50_000_000n, pending: 0n });
});

test('the gap moves with each used address, even within one block', async () => {
  const account = newAccount();
  await account.watch();
  for (const index of [59, 39, 19, 80]) await account.receive('1', index);
  await follow({ mine: 1 });
  expect(await account.balance()).toMatchObject({ confirmed: 300_000_000n });
});

test('a payment that is replaced, evicted or reorganised away stops counting', async () => {
  const account = newAccount();
  await account.watch();
  const reorganised = await account.receive('1');
  await follow({ mine: 1 });
  const [replaced, evicted] = [await account.receive('2'), await account.receive('3')];
  await follow();
  const replacement = await local().takeBack(replaced);
  local().evict(evicted);
  await local().reorganize(1);
  await follow();
  expect(await account.balance()).toMatchObject({ confirmed: 0n, pending: 0n });
  expect(await stateOf(replaced)).toEqual({
    state: 'dropped',
    height: null,
    replacedBy: replacement,
  });
  expect(await stateOf(reorganised)).toEqual({ state: 'dropped', height: null, replacedBy: null });
});

test('a stored send goes out though its broadcast never happened, and again after a reorganisation', async () => {
  const account = await fundedAccount();
  const send = await account.sign(40_000_000n);
  await Promise.all([record(send.signed), record(send.signed)]);
  await follow();
  await follow({ mine: 1 });
  expect(await stateOf(send.hash)).toMatchObject({ state: 'mined' });
  await local().reorganize(1);
  await follow();
  await follow({ mine: 1 });
  expect(await account.balance()).toMatchObject({ confirmed: 60_000_000n - send.fee, pending: 0n });
});

test('of two sends of one coin at once, one is refused; a stranger cannot tie the coin up', async () => {
  const account = await fundedAccount();
  const forged = await account.sign(1000n, () => randomBytes(32));
  await expect(record(forged.signed)).rejects.toMatchObject({ code: 'coins_unreadable' });
  const sends = [await account.sign(1000n), await account.sign(2000n)];
  const outcomes = await Promise.all(
    sends.map(({ signed }) => record(signed).catch(({ code }) => code)),
  );
  expect(outcomes.sort()).toEqual(['coins_spent', undefined]);
});

test('pending change is spendable, and a speed-up pays for the later send that it evicts', async () => {
  const account = await fundedAccount();
  const first = await account.sign(1000n);
  await record(first.signed);
  await follow();
  const second = await account.sign(2000n);
  await record(second.signed);
  await follow();
  expect((await account.facts()).changeIndex).toBe(2);

  const faster = await account.speedUp(first.hash);
  expect(faster.fee).toBeGreaterThan(first.fee + second.fee);
  await record(faster.signed, first.hash);
  await node().broadcast(faster.signed);
  expect(await stateOf(second.hash)).toMatchObject({ state: 'dropped', replacedBy: faster.hash });
  expect(await account.balance()).toMatchObject({ pending: 99_999_000n - faster.fee });
});

test('the original stands when its speed-up is refused or comes too late', async () => {
  const account = await fundedAccount(
    newAccount(['wpkh'], { kind: 'key', bytes: randomBytes(32) }),
  );
  const send = await account.sign(1000n);
  await record(send.signed);
  await follow();
  const faster = await account.speedUp(send.hash);
  await record(faster.signed, send.hash);
  await transact(world.ctx, (tx) => forgetCoinSend(tx, chain, faster.hash));
  expect(await stateOf(send.hash)).toEqual({ state: 'pending', height: null, replacedBy: null });

  await record(faster.signed, send.hash);
  await follow({ mine: 1 });
  expect(await stateOf(faster.hash)).toMatchObject({ state: 'dropped', replacedBy: send.hash });
  expect(await account.balance()).toMatchObject({ confirmed: 99_999_000n - send.fee, pending: 0n });
  await expect(account.speedUp(send.hash)).rejects.toMatchObject({ code: 'coins_not_replaceable' });
});

const countReplayGuards = ({ signed }: { signed: string }) =>
  readTransaction(signed).outputs.filter(isReplayGuard).length;

test('an imported key’s send and its speed-up each have one replay guard', async () => {
  const account = await fundedAccount(
    newAccount(['wpkh'], { kind: 'key', bytes: randomBytes(32) }),
  );
  const send = await account.sign(1000n);
  await record(send.signed);
  await follow();
  const speedUp = await account.speedUp(send.hash);
  await node().broadcast(speedUp.signed);
  await follow({ mine: 1 });
  expect([send, speedUp].map(countReplayGuards)).toEqual([1, 1]);
  expect(await account.balance()).toMatchObject({ confirmed: 99_999_000n - speedUp.fee });
});

test('a phrase’s send has no replay guard', async () => {
  const account = await fundedAccount();
  expect(countReplayGuards(await account.sign(1000n))).toBe(0);
});

test('an import finds a coin at the last index scanned', async () => {
  const account = newAccount();
  await account.receive('1', 999);
  await follow({ mine: 1 });
  await account.watch(true);
  expect(await account.balance()).toMatchObject({ confirmed: 0n, scanning: true });
  await scanQueued();
  expect(await account.balance()).toMatchObject({ confirmed: 100_000_000n, scanning: false });
  expect(await freshIndex(world.ctx, account.keys, { change: false })).toBe(999);
});

test('a coin spent while the node was scanning is not counted', async () => {
  const account = await fundedAccount(
    newAccount(['wpkh', 'pkh'], { kind: 'key', bytes: randomBytes(32) }),
  );
  const { signed } = await account.sign('max');
  const keyIds = await account.watch();
  await transact(world.ctx, (tx) => unwatchCoinKeys(tx, keyIds));
  await account.receive('2', 0, 'pkh');
  await follow({ mine: 1 });
  await account.watch();
  expect(await account.balance()).toMatchObject({ confirmed: 0n });

  const { scanCoins } = node();
  vi.spyOn(node(), 'scanCoins').mockImplementationOnce(async (requests) => {
    const scan = await scanCoins(requests);
    await node().broadcast(signed);
    await follow({ mine: 1 });
    return scan;
  });
  await scanQueued();
  expect(await account.balance()).toMatchObject({ confirmed: 200_000_000n });
});

const { publicKey, chainCode } = HDKey.fromMasterSeed(new Uint8Array(32));
const tooDeepKey = new HDKey({
  publicKey: publicKey ?? undefined,
  chainCode: chainCode ?? undefined,
  depth: 254,
}).publicExtendedKey;
const invalidKeys = ['xpub', `02${'00'.repeat(32)}`, 'raw(51)', tooDeepKey];

test.each(invalidKeys)('refuses to watch %s', async (key) => {
  const keys = [{ chain: chain.key, script: 'wpkh', key } as const];
  const watching = transact(world.ctx, (tx) => watchCoinKeys(tx, keys, { imported: true }));
  await expect(watching).rejects.toMatchObject({ code: 'coins_key_invalid' });
});
