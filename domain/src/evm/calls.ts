import { Interface } from 'ethers';

export interface EvmCall {
  to: string;
  value: bigint;
  data: string;
}

export const tokenInterface = new Interface([
  'function transfer(address to, uint256 amount) returns (bool)',
  'function approve(address spender, uint256 amount) returns (bool)',
  'function safeTransferFrom(address from, address to, uint256 itemId)',
]);

const tokenCall = (contract: string, name: string, args: unknown[]): EvmCall => ({
  to: contract,
  value: 0n,
  data: tokenInterface.encodeFunctionData(name, args),
});

/** A null contract sends the chain's coin. */
export const transferCall = (contract: string | null, to: string, amount: bigint): EvmCall =>
  contract ? tokenCall(contract, 'transfer', [to, amount]) : { to, value: amount, data: '0x' };

export const approveCall = (contract: string, spender: string, amount: bigint) =>
  tokenCall(contract, 'approve', [spender, amount]);

export const itemTransferCall = (contract: string, from: string, to: string, itemId: bigint) =>
  tokenCall(contract, 'safeTransferFrom', [from, to, itemId]);

/** Does nothing but use up a nonce. */
export const emptyCall = (from: string) => transferCall(null, from, 0n);
