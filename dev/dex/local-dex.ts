import type { EvmChain } from '@sycee/domain/chains/chain';
import { getDexContracts, getErc20Address } from '@sycee/domain/dex/contracts';
import type { Hop } from '@sycee/domain/dex/route';
import { pow10 } from '@sycee/domain/money/units';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { Interface } from 'ethers';
import { computePoolAddress } from '../../server/src/dex/pools';
import { type LocalEvmChain, localEvm } from '../chains/evm/local-evm-chain';
import { priceContracts } from '../prices/price-contracts';
import { sampleCoins } from '../prices/rate-table';
import type { World } from '../world/world';
import { compileOrderProtocol, enableLimitOrders } from './order-protocol';
import { deployUniswap } from './uniswap';

/** `reserveUsd` is the value of each of the pool's two reserves. */
type PoolSpec = [base: string, quote: string, Hop['version'], Hop['fee'], reserveUsd: number];

const EXTRA_POOL_RESERVE_USD = 1e6;
// In whole tokens. The faucet holds 10^10 of each.
const MAX_POOL_TOKENS = 1e9;
const V3_PROVIDER_TOKENS = 200_000_000n;

const v2Interface = new Interface([
  'function createPair(address, address)',
  'function sync()',
  'function balanceOf(address) view returns (uint256)',
]);

const getSamplePrice = (asset: string) => Number(sampleCoins[asset]?.[0]);

function listPoolSpecs(coin: string, extraAssets: string[]): PoolSpec[] {
  const specs: PoolSpec[] = [
    [coin, 'usdt', 'v3', 500, 20e6],
    [coin, 'usdc', 'v3', 500, 20e6],
    ['usdc', 'usdt', 'v3', 100, 100e6],
    ['dai', 'usdc', 'v3', 100, 50e6],
    [coin, 'usdt', 'v2', 3000, 2e6],
  ];
  for (const asset of extraAssets) {
    if (specs.some((spec) => spec.includes(asset))) continue;
    const reserveUsd = Math.min(EXTRA_POOL_RESERVE_USD, getSamplePrice(asset) * MAX_POOL_TOKENS);
    specs.push([asset, coin, 'v2', 3000, reserveUsd]);
  }
  return specs;
}

/** Skips the specs whose assets `chain` does not have. */
function resolvePools(chain: EvmChain, specs: PoolSpec[]) {
  const tokens = verifiedOn(chain).map((token) => ({
    ...token,
    contract: getErc20Address(chain, token),
    priceUsd: getSamplePrice(token.asset),
  }));
  return specs.flatMap(([baseAsset, quoteAsset, version, fee, reserveUsd]) => {
    const base = tokens.find(({ asset }) => asset === baseAsset);
    const quote = tokens.find(({ asset }) => asset === quoteAsset);
    if (!base || !quote) return [];
    const key = { version, fee, tokenIn: base.contract, tokenOut: quote.contract };
    return [{ version, fee, reserveUsd, base, quote, address: computePoolAddress(chain, key) }];
  });
}
type LocalPool = ReturnType<typeof resolvePools>[number];

const toPriceSource = ({ address, base, quote }: LocalPool) => ({
  id: base.asset,
  quote: quote.asset,
  chain: base.chain,
  address,
  token: base.contract,
  quoteToken: quote.contract,
});

/** Transfers tokens to a V2 pool until both reserves have the same value, which sets its price. */
async function rebalanceV2Pool(local: LocalEvmChain, pool: LocalPool): Promise<void> {
  const data = v2Interface.encodeFunctionData('balanceOf', [pool.address]);
  const reserves = await Promise.all(
    [pool.base, pool.quote].map(async ({ contract, decimals, priceUsd }) => {
      const unitPriceUsd = priceUsd / 10 ** decimals;
      const balance = Number(await local.provider.call({ to: contract, data }));
      return { contract, unitPriceUsd, valueUsd: balance * unitPriceUsd };
    }),
  );
  const targetUsd = Math.max(pool.reserveUsd, ...reserves.map(({ valueUsd }) => valueUsd));
  for (const { contract, unitPriceUsd, valueUsd } of reserves) {
    const amount = BigInt(Math.round((targetUsd - valueUsd) / unitPriceUsd));
    if (amount > 0n) await local.payToken(contract, pool.address, amount);
  }
  await local.send({ to: pool.address, data: v2Interface.encodeFunctionData('sync') });
}

/**
 * Deploys Uniswap and its pools on one local chain, at the rate table's prices. Each of
 * `extraAssets` gets a V2 pool against the native coin.
 */
export async function deployDex(
  world: Pick<World, 'chain' | 'ctx'>,
  chainKey: string,
  extraAssets = ['link'],
) {
  const local = localEvm(world.chain(chainKey));
  const { chain } = local;
  const v3 = await priceContracts(local);
  await deployUniswap(local);

  const pools = resolvePools(chain, listPoolSpecs(chain.coin.asset, extraAssets));
  const v3Pools = pools.filter(({ version }) => version === 'v3');
  for (const token of new Set(v3Pools.flatMap(({ base, quote }) => [base, quote]))) {
    await local.payToken(token.contract, v3.trader, V3_PROVIDER_TOKENS * pow10(token.decimals));
  }
  for (const pool of pools) {
    const { version, fee, reserveUsd, base, quote } = pool;
    if (version === 'v3') {
      const price = base.priceUsd / quote.priceUsd;
      await v3.openPool(toPriceSource(pool), { fee, price, size: reserveUsd / quote.priceUsd });
    } else {
      const data = v2Interface.encodeFunctionData('createPair', [base.contract, quote.contract]);
      await local.send({ to: getDexContracts(chain).v2Factory, data });
      await rebalanceV2Pool(local, pool);
    }
  }

  return {
    /** Moves every pool that holds `asset` to `priceUsd`. */
    async setPrice(asset: string, priceUsd: number) {
      for (const pool of pools) {
        const token = [pool.base, pool.quote].find((candidate) => candidate.asset === asset);
        if (!token || token.priceUsd === priceUsd) continue;
        token.priceUsd = priceUsd;
        if (pool.version === 'v2') await rebalanceV2Pool(local, pool);
        else await v3.pushPool(toPriceSource(pool), pool.base.priceUsd / pool.quote.priceUsd);
      }
    },
    enableLimitOrders: async () =>
      enableLimitOrders(world.ctx, local, await compileOrderProtocol()),
  };
}
export type LocalDex = Awaited<ReturnType<typeof deployDex>>;
