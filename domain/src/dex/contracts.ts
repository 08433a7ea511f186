import { getAddress } from 'ethers';
import type { Chain, EvmChain } from '../chains/chain';
import type { Token } from '../tokens/token';
import { verifiedOn } from '../tokens/verified';
import { dexError } from './errors';

export interface DexContracts {
  /** The ERC-20 wrapper of the chain's native coin. */
  wrappedCoin: string;
  v2Factory: string;
  v3Factory: string;
  quoter: string;
  /** Uniswap's SwapRouter02, which trades through pools of both versions. */
  router: string;
}

/** 1inch's Limit Order Protocol 4, at one address on each chain below. */
export const ORDER_PROTOCOL = getAddress('0x111111125421ca6dc452d289314280a0f8842a65');

const canonicalDeployment = {
  v3Factory: '0x1F98431c8aD98523631AE4a59f267346ea31F984',
  quoter: '0xb27308f9F90D607463bb33eA1BeBb41C27CE5AB6',
  router: '0x68b3465833fb72A70ecDF485E0e4C7bD8665Fc45',
};

/** Bundled with the app, so that a server cannot substitute a spender or a router. */
export const dexContracts: ReadonlyMap<string, DexContracts> = new Map(
  Object.entries({
    ethereum: {
      ...canonicalDeployment,
      wrappedCoin: '0xC02aaA39b223FE8D0A0e5C4F27eAD9083C756Cc2',
      v2Factory: '0x5C69bEe701ef814a2B6a3EDD4B1652CB9cc5aA6f',
    },
    base: {
      wrappedCoin: '0x4200000000000000000000000000000000000006',
      v2Factory: '0x8909Dc15e40173Ff4699343b6eB8132c65e18eC6',
      v3Factory: '0x33128a8fC17869897dcE68Ed026d694621f6FDfD',
      quoter: '0x3d4e44Eb1374240CE5F1B871ab261CD16335B76a',
      router: '0x2626664c2603336E57B271c5C0b26F421741e481',
    },
    bsc: {
      wrappedCoin: '0xbb4CdB9CBd36B01bD1cBaEBF2De08d9173bc095c',
      v2Factory: '0x8909Dc15e40173Ff4699343b6eB8132c65e18eC6',
      v3Factory: '0xdB1d10011AD0Ff90774D0C6Bb92e5C5c8b4461F7',
      quoter: '0x78D78E420Da98ad378D7799bE8f4AF69033EB077',
      router: '0xB971eF87ede563556b2ED4b1C0b0019111Dd85d2',
    },
    arbitrum: {
      ...canonicalDeployment,
      wrappedCoin: '0x82aF49447D8a07e3bd95BD0d56f35241523fBab1',
      v2Factory: '0xf1D7CC64Fb4452F05c498126312eBE29f30Fbcf9',
    },
    optimism: {
      ...canonicalDeployment,
      wrappedCoin: '0x4200000000000000000000000000000000000006',
      v2Factory: '0x0c3c1c532F1e39EdF36BE9Fe0bE1410313E074Bf',
    },
    polygon: {
      ...canonicalDeployment,
      wrappedCoin: '0x0d500B1d8E8eF31E21C99d1Db9A6444d3ADf1270',
      v2Factory: '0x9e5A52f57b3038F1B8EeE45F28b3C1967e22799C',
    },
    avalanche: {
      wrappedCoin: '0xB31f66AA3C1e785363F0875A1B74E27b85FD66c7',
      v2Factory: '0x9e5A52f57b3038F1B8EeE45F28b3C1967e22799C',
      v3Factory: '0x740b1c1de25031C31FF4fC9A62f554A55cdC1baD',
      quoter: '0xbe0F5544EC67e9B3b2D979aaA43f18Fd87E6257F',
      router: '0xbb00FF08d01D300023C629E8fFfFcb65A5a578cE',
    },
  }),
);

export const hasDex = (chain: Chain): chain is EvmChain =>
  chain.family === 'evm' && dexContracts.has(chain.key);

export function getDexContracts(chain: Chain): DexContracts {
  const contracts = dexContracts.get(chain.key);
  if (!contracts) throw dexError('dex_not_on_chain', { chain: chain.name });
  return contracts;
}

/** The ERC-20 address that pools and orders use for a token: the wrapped form for a native coin. */
export const getErc20Address = (chain: Chain, { contract }: Pick<Token, 'contract'>) =>
  contract ? getAddress(contract) : getDexContracts(chain).wrappedCoin;

const INTERMEDIATE_STABLECOINS = ['usdc', 'usdt', 'usdt0', 'dai'];

/** The addresses of the only tokens that a two-hop route may pass through. */
export function listIntermediateTokens(chain: Chain): string[] {
  const stablecoins = verifiedOn(chain)
    .filter(({ asset }) => INTERMEDIATE_STABLECOINS.includes(asset))
    .map((token) => getErc20Address(chain, token));
  return [getDexContracts(chain).wrappedCoin, ...stablecoins];
}
