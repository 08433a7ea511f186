import type { EvmChain } from '@sycee/domain/chains/chain';
import type { EvmCall } from '@sycee/domain/evm/calls';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import type { Result } from 'ethers';
import type { AccountNode, ChainTransfer, Holding } from '../chain-node';

export interface ContractRead {
  to: string;
  /** As `function decimals() view returns (uint8)`. */
  signature: string;
  args?: unknown[];
}

export interface EvmNode extends AccountNode<EvmChain> {
  rpc<Answer>(method: string, params?: unknown[]): Promise<Answer>;
  balances(holdings: Holding[], height?: number): Promise<(bigint | null)[]>;
  /** Many reads in few requests. One that reverts or answers in another shape gives null. */
  read(reads: ContractRead[], height?: number): Promise<(Result | null)[]>;
  nonce(address: string, at: 'latest' | 'pending' | number): Promise<number>;
  /** Dry-runs the call unless `gas` is given, and refuses with `would_revert`. */
  callFacts(from: string, call: EvmCall, gas?: bigint): Promise<EvmFacts>;
  /** The same for a send, of the whole balance if no amount is given or it is more than that. */
  sendFacts(send: {
    from: string;
    to: string;
    contract: string | null;
    amount?: bigint;
  }): Promise<EvmFacts>;
  /** Tokens and items received, from `toHeight` back over as many blocks as the node allows. */
  searchReceived(
    address: string,
    range: { fromHeight: number; toHeight: number },
  ): Promise<{ transfers: ChainTransfer[]; fromHeight: number }>;
}
