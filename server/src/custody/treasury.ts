import type { Chain } from '@sycee/domain/chains/chain';
import { type ChainNetworks, networksOn } from '../assets/networks';
import { type ChainNode, nodeOf } from '../chains/chain-nodes';
import type { Context } from '../runtime/context';
import { hotAddressOf } from './addresses';
import { evmRail } from './rails/evm-rail';
import type { Rail } from './rails/rail';
import { tronRail } from './rails/tron-rail';
import { utxoRail } from './rails/utxo-rail';

/** Custody on one chain, for one request or one turn of a loop. It talks to the node. */
export interface Treasury {
  ctx: Context;
  chain: Chain;
  node: ChainNode;
  networks: ChainNetworks;
  hot: string;
  rail: Rail;
}

function railOf(ctx: Context, networks: ChainNetworks, node: ChainNode): Rail {
  if (node.family === 'evm') return evmRail(ctx, networks, node);
  return node.family === 'tron' ? tronRail(ctx, networks, node) : utxoRail(ctx, networks, node);
}

export async function openTreasury(ctx: Context, chain: Chain): Promise<Treasury> {
  const networks = await networksOn(ctx, chain);
  const node = nodeOf(ctx, chain.key);
  const hot = hotAddressOf(ctx, chain);
  return { ctx, chain, node, networks, hot, rail: railOf(ctx, networks, node) };
}
