import type { Chain, Family } from '@sycee/domain/chains/chain';
import { chainByKey, chainError } from '@sycee/domain/chains/chains';
import type { EvmNode } from './evm/evm-node';
import type { TronNode } from './tron/tron-node';
import type { UtxoNode } from './utxo/utxo-node';

export type ChainNode = EvmNode | UtxoNode | TronNode;
export type NodeOf<OfFamily extends Family> = Extract<ChainNode, { family: OfFamily }>;

export interface ChainNodes {
  /** The shipped table and the operator's own chains. */
  known: readonly Chain[];
  /** The chains that have a node. */
  enabled: readonly ChainNode[];
}

/** The offered chains' nodes: all of them, or those of some families. */
export const nodesOf = <OfFamily extends Family = Family>(
  { chains }: { chains: ChainNodes },
  ...families: OfFamily[]
) =>
  chains.enabled.filter(
    (node): node is NodeOf<OfFamily> =>
      families.length === 0 || families.some((family) => family === node.family),
  );

/** Refuses a chain that is unknown, has no node, or is of none of the families named. */
export function nodeOf<OfFamily extends Family = Family>(
  ctx: { chains: ChainNodes },
  key: string,
  ...families: OfFamily[]
): NodeOf<OfFamily> {
  const node = nodesOf(ctx, ...families).find(({ chain }) => chain.key === key);
  if (!node) throw chainError('chain_off', { chain: chainByKey(key, ctx.chains.known).name });
  return node;
}
