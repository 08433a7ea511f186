import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { coinAddressAt } from '@sycee/domain/addresses/coin-key';
import { bitcoin, litecoin } from '@sycee/domain/chains/utxo-chains';
import { type ScriptType, scriptTypeSchema } from '@sycee/domain/keys/account-keys';
import { keyTree } from '@sycee/domain/keys/derive';
import type { KeySource } from '@sycee/domain/keys/secret';
import type { AccountCoin } from '@sycee/domain/utxo/account-proofs';
import {
  type FundedPayment,
  fundPayment,
  type PaymentOrder,
} from '@sycee/domain/utxo/fund-payment';
import { planUtxoSend } from '@sycee/domain/utxo/plan-send';
import { hashOf, readTransaction } from '@sycee/domain/utxo/raw-transaction';
import { signPayment, signUtxo } from '@sycee/domain/utxo/sign';
import { dustLimit } from '@sycee/domain/utxo/sizes';
import { afterAll, assert, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { faucetAddress } from '../../../../dev/chains/utxo/faucet';
import {
  litecoindPath,
  litecoinRegtest,
  startRealLitecoin,
} from '../../../../dev/chains/utxo/real-litecoin';
import { startUtxoChain } from '../../../../dev/chains/utxo/start-utxo-chain';
import { SettingsError } from '../../runtime/settings';
import { createUtxoNode, type UtxoNode } from './utxo-node';

async function startStandIn() {
  const local = await startUtxoChain(bitcoin);
  await local.setAutomine(false);
  return local;
}

const nodes = [
  { name: 'the stand-in', chain: bitcoin, start: startStandIn },
  ...(litecoindPath
    ? [{ name: 'litecoind', chain: litecoinRegtest, start: startRealLitecoin }]
    : []),
];

describe.each(nodes)('on $name', ({ chain, start }) => {
  let local: Awaited<ReturnType<typeof start>>;
  let node: UtxoNode;
  beforeAll(async () => {
    local = await start();
    node = createUtxoNode(chain, local.url);
  });
  afterAll(() => local.stop());

  const stranger = faucetAddress(chain);
  const mineBlock = async () => {
    await local.mine(1);
    return node.readBlock((await node.head()).height);
  };

  function newAccount(source: KeySource = { kind: 'phrase', bytes: randomBytes(64) }) {
    const tree = keyTree(source);
    const keys = tree.accountKeys().coins.filter((key) => key.chain === chain.key);
    const privateKeyAt = tree.privateKeys();
    function address(script: ScriptType, index = 0) {
      const key = keys.find((candidate) => candidate.script === script);
      assert(key);
      return coinAddressAt(chain, key, { change: false, index });
    }
    const sign = (payment: Pick<FundedPayment<AccountCoin>, 'chain' | 'inputs' | 'outputs'>) =>
      signPayment(payment, (coin) => privateKeyAt({ family: 'utxo', chain: chain.key, ...coin }));
    return {
      keys,
      address,
      sign,
      spend: (order: Partial<PaymentOrder<AccountCoin>>) =>
        sign(
          fundPayment({
            chain,
            coins: [],
            to: stranger,
            amount: 100_000n,
            changeTo: address('wpkh'),
            feeRate: 1000,
            ...order,
          }),
        ),
      async receive(script: ScriptType = 'wpkh', index = 0) {
        const to = address(script, index);
        await local.pay(to, chain.coin.asset, '0.29');
        for (const transaction of (await mineBlock()).transactions) {
          const output = transaction.transfers.find((transfer) => transfer.to === to);
          const place = { script, change: false, index };
          if (output)
            return {
              ...transaction,
              ...place,
              vout: Number(output.position),
              value: output.amount,
            };
        }
        throw new Error('The payment is not in the block');
      },
    };
  }

  test('tells its own chain from another', async () => {
    await node.verify();
    await expect(createUtxoNode(litecoin, local.url).verify()).rejects.toThrow(SettingsError);
  });

  test('gives three fee rates that the node would relay', async () => {
    const { slow, normal, fast } = await node.feeRates();
    expect(slow).toBeGreaterThanOrEqual(1000);
    expect(normal).toBeGreaterThan(slow);
    expect(fast).toBeGreaterThan(normal);
  });

  test('spends all four script types at the lowest rate, and follows the send into a block', async () => {
    const account = newAccount();
    const coins = [];
    for (const script of scriptTypeSchema.options) coins.push(await account.receive(script));
    expect(coins.map(({ value }) => value)).toEqual(Array(4).fill(29_000_000n));

    const { hash, signed } = account.spend({ coins, amount: 'max' });
    await node.broadcast(signed);
    await node.broadcast(signed);
    expect(await node.mempoolHashes()).toEqual([hash]);
    expect(await node.mempoolTransactions([hash, '0'.repeat(64)])).toEqual([node.decode(signed)]);
    expect(await node.receipt(hash)).toBeNull();
    expect(await node.areUnspent(coins, { mempool: false })).toEqual(Array(4).fill(true));
    expect(await node.areUnspent(coins, { mempool: true })).toEqual(Array(4).fill(false));

    const block = await mineBlock();
    expect(block.parentHash).toBe(await node.blockHash(block.height - 1));
    expect(block.transactions[0]).toMatchObject({ consumes: [], maturity: 100 });
    expect(block.transactions).toContainEqual(node.decode(signed));
    expect(await node.receipt(hash)).toMatchObject({ height: block.height });
    await node.broadcast(signed);
  });

  test('a mined transaction whose outputs are all spent still counts as sent', async () => {
    const account = newAccount();
    const coin = await account.receive();
    const outputs = [{ address: account.address('wpkh'), value: 28_990_000n }];
    const first = account.sign({ chain, inputs: [coin], outputs });
    await node.broadcast(first.signed);
    const made = { ...coin, hash: first.hash, vout: 0, value: 28_990_000n };
    await node.broadcast(account.spend({ coins: [made] }).signed);
    await local.mine(2);
    await expect(node.broadcast(first.signed)).resolves.toBeUndefined();
  });

  test('takes the cheapest speed-up and cancel, and refuses what they replaced', async () => {
    const account = newAccount();
    const coins = [await account.receive()];
    const first = account.spend({ coins, feeRate: 9000 });
    const faster = account.spend({ replaces: { ...first, coins } });
    const cancel = account.spend({
      replaces: { ...faster, coins },
      to: account.address('wpkh'),
      amount: 'max',
    });
    for (const { hash, signed } of [first, faster, cancel]) {
      await node.broadcast(signed);
      expect(await node.mempoolHashes()).toEqual([hash]);
    }
    await expect(node.broadcast(first.signed)).rejects.toMatchObject({ code: 'coins_fee_too_low' });
    await local.mine(1);
    await expect(node.broadcast(faster.signed)).rejects.toMatchObject({ code: 'coins_spent' });
  });

  test.each(scriptTypeSchema.options)(
    'agrees to the unit on what is dust for %s',
    async (script) => {
      const account = newAccount();
      const inputs = [await account.receive()];
      const address = account.address(script);
      const paying = (value: bigint) =>
        account.sign({
          chain,
          inputs,
          outputs: [
            { address, value },
            { address: stranger, value: 28_990_000n },
          ],
        }).signed;
      await expect(node.broadcast(paying(dustLimit(address, chain) - 1n))).rejects.toThrow('dust');
      await node.broadcast(paying(dustLimit(address, chain)));
    },
  );

  test('refuses another key’s signature and a false coin value', async () => {
    const account = newAccount();
    const coin = await account.receive();
    const stolen = newAccount().spend({ coins: [coin] });
    const inflated = account.spend({ coins: [{ ...coin, value: 2n * coin.value }] });
    for (const signed of [stolen.signed, inflated.signed, 'abcd']) {
      await expect(node.broadcast(signed)).rejects.toMatchObject({ code: 'coins_refused' });
    }
  });

  test('scans for a key’s coins as deep as asked, with the transactions that made them', async () => {
    const account = newAccount();
    const found = [await account.receive('sh-wpkh', 25), await account.receive('tr', 29)];
    await account.receive('wpkh', 30);
    const scan = await node.scanCoins(account.keys.map((key) => ({ ...key, scanDepth: 30 })));
    expect(scan.transactions.map(({ raw }) => raw).sort()).toEqual(
      found.map(({ raw }) => raw).sort(),
    );
    const places = scan.places.map(({ request, index }) => `${request.script} ${index}`);
    expect(places.sort()).toEqual(['sh-wpkh 25', 'tr 29']);
  });

  test('one scan gives each key’s balance, also for a key that is requested twice', async () => {
    const [first, second] = [newAccount(), newAccount()];
    await first.receive('wpkh', 0);
    await first.receive('wpkh', 4);
    await second.receive('tr', 2);
    const keys = [...first.keys, ...second.keys, ...second.keys];
    const balances = await node.scanBalances(keys.map((key) => ({ ...key, scanDepth: 5 })));
    expect([...balances.values()]).toEqual([
      ...[58_000_000n, 0n, 0n, 0n],
      ...[0n, 0n, 0n, 29_000_000n],
      ...[0n, 0n, 0n, 29_000_000n],
    ]);
  });

  test('reads a Taproot input’s address if the node returns previous outputs', async () => {
    const account = newAccount();
    const { hash, signed } = account.spend({ coins: [await account.receive('tr')] });
    await node.broadcast(signed);
    const { height } = await mineBlock();
    expect(await node.readInputAddresses(hash, height)).toEqual(
      chain === bitcoin
        ? { addresses: [account.address('tr')], unresolvedCount: 0 }
        : { addresses: [], unresolvedCount: 1 },
    );
  });

  test('finds and spends the coins of an uncompressed key', async () => {
    const account = newAccount({ kind: 'key', bytes: randomBytes(32), uncompressed: true });
    const received = [await account.receive('pkh'), await account.receive('pkh')];
    const scan = await node.scanCoins(account.keys.map((key) => ({ ...key, scanDepth: 1 })));
    expect(scan.transactions).toHaveLength(2);
    const coins = received.map((coin) => ({ ...coin, uncompressed: true }));
    const order = { chain, coins, to: stranger, changeTo: stranger, feeRate: 1000 };
    await node.broadcast(account.sign(fundPayment({ ...order, amount: 'max' })).signed);
  });

  test.runIf(chain === litecoinRegtest)('rejects an imported key’s Bitcoin send', async () => {
    const source: KeySource = { kind: 'key', bytes: randomBytes(32) };
    const tree = keyTree(source);
    const coin = await newAccount(source).receive();
    // A malicious server reports the Litecoin output as a Bitcoin one.
    const plan = planUtxoSend({
      chain: bitcoin,
      keys: tree.accountKeys().coins,
      to: faucetAddress(bitcoin),
      amount: 'max',
      speed: 'normal',
      facts: {
        family: 'utxo',
        chain: bitcoin.key,
        coins: [{ ...coin, value: String(coin.value), confirmed: true }],
        previous: { [coin.hash]: coin.raw ?? '' },
        changeIndex: 0,
        feeRates: await node.feeRates(),
      },
    });
    const guarded = signUtxo(plan, tree.privateKeys());
    const unguarded = signUtxo({ ...plan, hasReplayGuard: false }, tree.privateKeys());

    await expect(node.broadcast(guarded.signed)).rejects.toThrow('pegin');
    await expect(node.broadcast(unguarded.signed)).resolves.toBeUndefined();
  });

  test.runIf(chain === litecoinRegtest)('proves and spends a coin paid out of MWEB', async () => {
    assert('moveFaucetIntoMweb' in local);
    await local.moveFaucetIntoMweb();
    const account = newAccount();
    const coin = await account.receive();
    expect(coin.maturity).toBe(6);
    expect(hashOf(readTransaction(coin.raw ?? ''))).toBe(coin.hash);

    const { signed } = account.spend({ coins: [coin] });
    await local.mine(4);
    await expect(node.broadcast(signed)).rejects.toThrow('premature');
    await local.mine(1);
    await node.broadcast(signed);

    const hidden = await local.pay(stranger, 'ltc', '1');
    expect(await node.mempoolTransactions([hidden])).toMatchObject([{ transfers: [] }]);
  });
});

test('the stand-in keeps its blocks and mempool across a restart, and reorganises', async () => {
  const stateDir = mkdtempSync(`${tmpdir()}/coins-`);
  onTestFinished(() => rmSync(stateDir, { recursive: true }));
  const before = await startUtxoChain(litecoin, { stateDir });
  const mined = await before.pay(faucetAddress(litecoin), 'ltc', '1');
  await before.setAutomine(false);
  const waiting = await before.pay(faucetAddress(litecoin), 'ltc', '1');
  await before.stop();
  await expect(createUtxoNode(litecoin, before.url).head()).rejects.toMatchObject({
    code: 'chain_unreachable',
  });

  const after = await startUtxoChain(litecoin, { stateDir });
  onTestFinished(after.stop);
  const node = createUtxoNode(litecoin, after.url);
  expect(await node.receipt(mined)).toMatchObject({ height: 1 });
  await after.setAutomine(false);
  const replacement = await after.takeBack(waiting);
  expect(await node.mempoolHashes()).toEqual([replacement]);
  await after.reorganize(1);
  expect(await node.head()).toMatchObject({ height: 2 });
  expect(await node.receipt(mined)).toBeNull();
});
