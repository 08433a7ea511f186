import { estimateRouteGas } from '@sycee/domain/dex/route';
import { hexlify, randomBytes } from 'ethers';
import type { ContractRead, EvmNode } from '../chains/evm/evm-node';
import type { RpcLog } from '../chains/evm/transfers';

const TYPICAL_CALLDATA_BYTES = 250;

export const buildBalanceRead = (contract: string, owner: string): ContractRead => ({
  to: contract,
  signature: 'function balanceOf(address) view returns (uint256)',
  args: [owner],
});

export const buildAllowanceRead = (
  contract: string,
  owner: string,
  spender: string,
): ContractRead => ({
  to: contract,
  signature: 'function allowance(address, address) view returns (uint256)',
  args: [owner, spender],
});

/**
 * Reads gas prices before the call is known. The calldata is random because rollups derive the L1
 * fee from its compressed size.
 */
export function readFeeFacts(node: EvmNode, sender: string) {
  const call = { to: sender, value: 0n, data: hexlify(randomBytes(TYPICAL_CALLDATA_BYTES)) };
  return node.callFacts(sender, call, estimateRouteGas([]));
}

/** Empty if the transaction is not mined or reverted. */
export async function readTransactionLogs(node: EvmNode, hash: string): Promise<RpcLog[]> {
  const receipt = await node.rpc<{ logs: RpcLog[] } | null>('eth_getTransactionReceipt', [hash]);
  return receipt?.logs ?? [];
}
