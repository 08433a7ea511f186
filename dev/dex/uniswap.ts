import { createRequire } from 'node:module';
import { getDexContracts } from '@sycee/domain/dex/contracts';
import { Interface, ZeroAddress } from 'ethers';
import { deployAt } from '../chains/evm/deploy-at';
import type { LocalEvmChain } from '../chains/evm/local-evm-chain';

const require = createRequire(import.meta.url);
const ROUTER_ARTIFACTS = '@uniswap/swap-router-contracts/artifacts/contracts';
const v3FactoryInterface = new Interface(['function enableFeeAmount(uint24, int24)']);

/** Deploys Uniswap's published bytecode at its mainnet addresses. Requires the V3 factory. */
export async function deployUniswap(local: LocalEvmChain): Promise<void> {
  const { v2Factory, v3Factory, quoter, router, wrappedCoin } = getDexContracts(local.chain);
  const quoterName = local.chain.key === 'ethereum' ? 'Quoter' : 'QuoterV2';
  const artifacts = {
    v2Factory: require('@uniswap/v2-core/build/UniswapV2Factory.json'),
    quoter: require(`${ROUTER_ARTIFACTS}/lens/${quoterName}.sol/${quoterName}.json`),
    router: require(`${ROUTER_ARTIFACTS}/SwapRouter02.sol/SwapRouter02.json`),
  };
  await deployAt(local, v2Factory, artifacts.v2Factory, [ZeroAddress]);
  await deployAt(local, quoter, artifacts.quoter, [v3Factory, wrappedCoin]);
  await deployAt(local, router, artifacts.router, [v2Factory, v3Factory, ZeroAddress, wrappedCoin]);
  // The factory's constructor does not enable the 0.01% fee tier.
  const data = v3FactoryInterface.encodeFunctionData('enableFeeAmount', [100, 1]);
  await local.send({ to: v3Factory, data });
}
