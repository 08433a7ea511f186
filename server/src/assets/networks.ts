import { custodyError } from '@sycee/domain/api/custody';
import type { Chain } from '@sycee/domain/chains/chain';
import { chainByKey } from '@sycee/domain/chains/chains';
import type { Asset } from '@sycee/domain/money/asset';
import { type Item, itemAsset, itemOf } from '@sycee/domain/money/item-asset';
import { type Rounding, rescale, roundToPlaces } from '@sycee/domain/money/units';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { nodeOf } from '../chains/chain-nodes';
import { type Context, perServer } from '../runtime/context';
import { assetCache, requireAsset } from './listed-assets';
import { custodyChains } from './settings';
import type { AssetLimits } from './tables';

/** A custodial asset as one chain carries it. */
export interface Network extends AssetLimits {
  asset: Asset;
  chain: Chain;
  /** Null for the chain's own coin. */
  contract: string | null;
  decimals: number;
  itemId?: bigint;
}

export async function networksOf(ctx: Context, chains = custodyChains(ctx)): Promise<Network[]> {
  const { listings, tokens } = await assetCache.get(ctx);
  return chains.flatMap((chain) => {
    const carried = [...verifiedOn(chain), ...tokens.filter((token) => token.chain === chain.key)];
    return carried.flatMap(({ asset: id, contract, decimals }) =>
      listings
        .filter(({ asset }) => asset.id === id && asset.decimals >= decimals)
        .map(({ asset, limits }) => ({ asset, chain, contract, decimals, ...limits })),
    );
  });
}

function itemNetwork(chain: Chain, item: Item): Network {
  const denomination = itemAsset(item);
  const asset = { ...denomination, name: denomination.symbol, precision: 0, paused: false };
  return { ...item, asset, chain, decimals: 0, minDeposit: 0n, hotCap: null, flatFee: 0n };
}

export type ChainNetworks = Awaited<ReturnType<typeof networksOn>>;

/** What custody takes on one chain: its listed assets, and on EVM chains any ERC-721 item. */
export async function networksOn(ctx: Context, chain: Chain) {
  const listed = await networksOf(ctx, [chain]);
  const ofItem = (item: Item | null) =>
    chain.family === 'evm' && item?.chain === chain.key ? itemNetwork(chain, item) : undefined;
  const find = (assetId: string) =>
    listed.find(({ asset }) => asset.id === assetId) ?? ofItem(itemOf(assetId));
  const of = (assetId: string) => {
    const network = find(assetId);
    if (!network) throw new Error(`${assetId} is no longer listed on ${chain.key}`);
    return network;
  };
  return {
    chain,
    listed,
    coin: of(chain.coin.asset),
    find,
    of,
    carrying: ({ contract, itemId }: Pick<Network, 'contract' | 'itemId'>) =>
      contract && itemId !== undefined
        ? ofItem({ chain: chain.key, contract, itemId })
        : listed.find((network) => network.contract === contract),
  };
}

export function requireCustodyChain(ctx: Context, key: string): Chain {
  const chain = custodyChains(ctx).find((each) => each.key === key);
  if (!chain) throw custodyError('custody_off', { chain: chainByKey(key, ctx.chains.known).name });
  return chain;
}

export async function requireNetwork(ctx: Context, assetId: string, chainKey: string) {
  const chain = requireCustodyChain(ctx, chainKey);
  const network = (await networksOn(ctx, chain)).find(assetId);
  if (network) return network;
  const { symbol } = await denominationOf(ctx, assetId);
  throw custodyError('network_unknown', { symbol, chain: chain.name });
}

/** A listed asset or an item. */
export async function denominationOf(ctx: Context, assetId: string) {
  const item = itemOf(assetId);
  return item ? itemAsset(item) : requireAsset(ctx, assetId);
}

export const toChainUnits = ({ asset, decimals }: Network, amount: bigint) =>
  rescale(amount, asset.decimals, decimals, 'down');

export const toLedgerUnits = ({ asset, decimals }: Network, units: bigint) =>
  rescale(units, decimals, asset.decimals, 'down');

/** The nearest amount, in the ledger's units, that the chain can carry. */
export const wholeUnits = ({ asset, decimals }: Network, amount: bigint, rounding: Rounding) =>
  roundToPlaces(amount, asset.decimals, decimals, rounding);

const confirmedOf = perServer(() => new Set<string>());

/** Asks the contract itself, once in each process, before any of a token is credited or sent. */
export async function confirmDecimals(ctx: Context, network: Network): Promise<void> {
  const { chain, contract, decimals, itemId } = network;
  const key = `${chain.key}:${contract}`;
  if (!contract || itemId !== undefined || confirmedOf(ctx).has(key)) return;
  const facts = await nodeOf(ctx, chain.key, 'evm', 'tron').tokenFacts(contract);
  if (facts?.decimals !== decimals) {
    throw new Error(`${key} is listed with ${decimals} decimals and reports ${facts?.decimals}`);
  }
  confirmedOf(ctx).add(key);
}
