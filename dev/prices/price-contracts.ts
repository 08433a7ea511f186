import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { findVerified } from '@sycee/domain/tokens/verified';
import { Interface, parseUnits, toBeHex } from 'ethers';
import type { Pool } from '../../server/src/prices/chain/sources';
import { deployAt } from '../chains/evm/deploy-at';
import type { LocalEvmChain } from '../chains/evm/local-evm-chain';
import { compileSolidity } from '../chains/evm/solidity';

const require = createRequire(import.meta.url);

const POOL_TRADER = `
  pragma solidity ^0.8.0;
  interface Pool {
    function token0() external view returns (address);
    function token1() external view returns (address);
    function slot0() external view returns (uint160);
    function mint(address, int24, int24, uint128, bytes calldata) external;
    function swap(address, bool, int256, uint160, bytes calldata) external;
  }
  interface Token { function transfer(address, uint256) external; }

  contract PoolTrader {
    function provide(Pool pool, uint128 liquidity) external {
      pool.mint(address(this), -887220, 887220, liquidity, "");
    }
    function push(Pool pool, uint160 to) external {
      pool.swap(address(this), to < pool.slot0(), type(int128).max, to, "");
    }
    function uniswapV3MintCallback(uint256 first, uint256 second, bytes calldata data) external {
      uniswapV3SwapCallback(int256(first), int256(second), data);
    }
    function uniswapV3SwapCallback(int256 first, int256 second, bytes calldata) public {
      if (first > 0) Token(Pool(msg.sender).token0()).transfer(msg.sender, uint256(first));
      if (second > 0) Token(Pool(msg.sender).token1()).transfer(msg.sender, uint256(second));
    }
  }`;

const calls = new Interface([
  'function updateRoundData(uint80, int256, uint256, uint256)',
  'function createPool(address, address, uint24)',
  'function initialize(uint160)',
  'function increaseObservationCardinalityNext(uint16)',
  'function provide(address, uint128)',
  'function push(address, uint160)',
]);

/** Chainlink's mock feed and Uniswap's real V3 pools, at the addresses that the server ships. */
export async function priceContracts(local: LocalEvmChain) {
  const artifact = await compileSolidity(
    {
      'PoolTrader.sol': POOL_TRADER,
      'Feed.sol': 'import "@chainlink/contracts/src/v0.8/tests/MockV3Aggregator.sol";',
    },
    { findImport: (path) => ({ contents: readFileSync(require.resolve(path), 'utf8') }) },
  );
  const call = (to: string, name: string, ...args: unknown[]) =>
    local.send({ to, data: calls.encodeFunctionData(name, args) });
  const trader = await local.deploy(artifact('PoolTrader'));

  const factory = require('@uniswap/sdk-core').V3_CORE_FACTORY_ADDRESSES[local.chain.chainId];
  const build = require('@uniswap/v3-core/artifacts/contracts/UniswapV3Factory.sol/UniswapV3Factory.json');
  await deployAt(local, factory, build);

  const unitOf = (contract: string) =>
    10 ** Number(findVerified(local.chain.key, contract)?.decimals);
  const rootPriceOf = ({ token, quoteToken }: Pool, price: number) =>
    Math.sqrt((price * unitOf(quoteToken)) / unitOf(token));
  const poolPriceOf = (pool: Pool, price: number) => {
    const order = BigInt(pool.token) < BigInt(pool.quoteToken) ? 1 : -1;
    return BigInt(rootPriceOf(pool, price) ** order * 2 ** 96);
  };

  return {
    /** Must hold the tokens that pools are given. */
    trader,
    async setFeed(address: string, usd: string, updatedAt: Date) {
      const seconds = Math.floor(updatedAt.getTime() / 1000);
      await local.place(address, artifact('MockV3Aggregator').runtime);
      await local.provider.send('anvil_setStorageAt', [address, '0x0', toBeHex(8, 32)]);
      await call(address, 'updateRoundData', seconds, parseUnits(usd, 8), seconds, seconds);
    },
    /** `size` is how many whole quote tokens it holds. */
    async openPool(pool: Pool, terms: { fee: number; price: number; size: number }) {
      const liquidity = (terms.size * unitOf(pool.quoteToken)) / rootPriceOf(pool, terms.price);
      await call(factory, 'createPool', pool.token, pool.quoteToken, terms.fee);
      await call(pool.address, 'initialize', poolPriceOf(pool, terms.price));
      await call(pool.address, 'increaseObservationCardinalityNext', 20);
      await call(trader, 'provide', pool.address, BigInt(Math.round(liquidity)));
    },
    /** One swap, as large as it takes. */
    pushPool: (pool: Pool, price: number) =>
      call(trader, 'push', pool.address, poolPriceOf(pool, price)),
  };
}
