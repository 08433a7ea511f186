import type { Chain } from '@sycee/domain/chains/chain';
import type { BaseNode } from './chain-node';

export type ChainNode = BaseNode<Chain>;

export interface ChainNodes {
  /** The shipped table and the operator's own chains. */
  known: readonly Chain[];
  /** The chains that have a node. */
  enabled: readonly ChainNode[];
}
