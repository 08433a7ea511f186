import { createRequire } from 'node:module';
import { getAddress } from 'ethers';
import { expect, test } from 'vitest';
import { chainByKey } from '../chains/chains';
import { dexContracts, hasDex } from './contracts';

// The package's ES module build does not load in Node.
const sdk = createRequire(import.meta.url)('@uniswap/sdk-core');
const dexChains = [...dexContracts.keys()].map((key) => chainByKey(key)).filter(hasDex);

test.each(dexChains)('the addresses on $name match Uniswap’s SDK', ({ key, chainId }) => {
  expect(dexContracts.get(key)).toEqual({
    wrappedCoin: getAddress(sdk.WETH9[chainId].address),
    v2Factory: getAddress(sdk.V2_FACTORY_ADDRESSES[chainId]),
    v3Factory: getAddress(sdk.V3_CORE_FACTORY_ADDRESSES[chainId]),
    quoter: getAddress(sdk.QUOTER_ADDRESSES[chainId]),
    router: getAddress(sdk.SWAP_ROUTER_02_ADDRESSES(chainId)),
  });
});
