import { getChains } from '@sycee/domain/api/chains';
import { evmChains } from '@sycee/domain/chains/evm-chains';
import * as viemChains from 'viem/chains';
import { describe, expect, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { deployToken } from '../../../dev/chains/evm/odd-contracts';
import { openWallet, type TestWallet } from '../../../dev/world/test-wallet';
import { testWorld } from '../../../dev/world/test-world';
import { MULTICALL } from '../chains/evm/contract-reads';
import { L1_FEE_ORACLES } from '../chains/evm/signing-facts';
import { scanLoopName } from '../chains/watcher';

const NODES_AT_ONCE = 13;

test.each(evmChains)('the row for $name agrees with viem', (chain) => {
  const references: viemChains.Chain[] = Object.values(viemChains).filter(
    (each) => typeof each === 'object',
  );
  const { nativeCurrency, blockExplorers, contracts, testnet } =
    references.find(({ id, testnet }) => id === chain.chainId && !testnet) ?? {};
  expect(testnet).toBeFalsy();
  expect(nativeCurrency).toMatchObject({
    symbol: chain.coin.symbol,
    decimals: chain.coin.decimals,
  });
  expect(chain.explorer.transaction).toContain(blockExplorers?.default.url);
  expect(contracts?.multicall3?.address.toLowerCase()).toBe(MULTICALL.toLowerCase());
  expect(contracts?.gasPriceOracle).toEqual(
    chain.rollup === 'op' ? { address: L1_FEE_ORACLES.op } : undefined,
  );
});

const groups = Array.from({ length: Math.ceil(evmChains.length / NODES_AT_ONCE) }, (_, index) => ({
  chains: evmChains.slice(index * NODES_AT_ONCE, (index + 1) * NODES_AT_ONCE),
}));

describe.each(groups)('on anvil, group %#', ({ chains }) => {
  const keys = chains.map(({ key }) => key);
  const world = testWorld({ chains: keys, env: { ROLE: 'api' } });
  let wallets: Promise<TestWallet[]> | undefined;

  test('exactly the chains with a node are offered', async () => {
    const listed = await world.call(getChains);
    expect(listed.filter(({ enabled }) => enabled).map(({ key }) => key)).toEqual(keys);
    expect(listed.length).toBeGreaterThanOrEqual(35);
  });

  test.each(chains)(
    '$name receives and sends its coin and a token',
    async ({ key, coin, explorer }) => {
      wallets ??= Promise.all([1, 2].map(async () => openWallet(await world.signUp())));
      const [payer, payee] = (await wallets) as [TestWallet, TestWallet];
      const local = localEvm(world.chain(key));
      const token = await deployToken(local, { symbol: 'TAEL', decimals: 4 });
      await local.pay(payer.keys.evm, coin.asset, '2');
      await local.payToken(token, payer.keys.evm, 100_000n);
      await world.runLoop(scanLoopName(key));
      expect([await payer.balance(key, coin.asset), await payer.balance(key, token)]).toEqual([
        '2',
        '10',
      ]);

      await payer.send(key, token, payee.keys.evm, '2.5');
      const { txHash } = await payer.send(key, coin.asset, payee.keys.evm, '0.5');
      await local.finalize();
      await world.runLoop(scanLoopName(key));
      expect([await payee.balance(key, coin.asset), await payee.balance(key, token)]).toEqual([
        '0.5',
        '2.5',
      ]);
      expect(await payer.history({ chain: key })).toMatchObject([
        {
          type: 'send',
          status: 'confirmed',
          amount: '0.5',
          explorerUrl: explorer.transaction + txHash,
        },
        { type: 'send', status: 'confirmed', amount: '2.5', symbol: 'TAEL' },
        { type: 'receive', amount: '10' },
        { type: 'receive', amount: '2' },
      ]);
    },
  );
});
