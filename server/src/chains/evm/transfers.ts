import type { EvmChain } from '@sycee/domain/chains/chain';
import { type EvmCall, tokenInterface } from '@sycee/domain/evm/calls';
import { readSigned } from '@sycee/domain/evm/sign';
import { getAddress, id } from 'ethers';
import type { ChainTransaction, ChainTransfer } from '../chain-node';

export const TRANSFER_TOPIC = id('Transfer(address,address,uint256)');
const WORD_LENGTH = 66;

export interface RpcLog {
  address: string;
  topics: string[];
  data: string;
}

export const nonceSlot = (sender: string, nonce: number) => `${sender}:${nonce}`;
export const nonceOfSlot = (slot: string) => Number(slot.split(':')[1]);

export const coinTransfer = (position: string, from: string, to: string, amount: bigint) => ({
  position,
  from: getAddress(from),
  to: getAddress(to),
  contract: null,
  amount,
});

const topicAddress = (topic: string) => getAddress(`0x${topic.slice(-40)}`);

/** ERC-20 and ERC-721 share the event; only the second indexes its last field. */
export const transfersInLogs = (logs: RpcLog[]): ChainTransfer[] =>
  logs.flatMap(({ address, topics: [topic, from, to, itemId], data }, index) => {
    if (topic !== TRANSFER_TOPIC || !from || !to) return [];
    if (!itemId && data.length !== WORD_LENGTH) return [];
    return {
      position: `log:${index}`,
      from: topicAddress(from),
      to: topicAddress(to),
      contract: getAddress(address),
      ...(itemId ? { amount: 1n, itemId: BigInt(itemId) } : { amount: BigInt(data) }),
    };
  });

function tokenTransfersInCall(from: string, { to: contract, data }: EvmCall): ChainTransfer[] {
  try {
    const call = tokenInterface.parseTransaction({ data });
    const common = { position: 'log:0', from, contract, to: call?.args.to };
    if (call?.name === 'transfer') return [{ ...common, amount: call.args.amount }];
    if (call?.name !== 'safeTransferFrom') return [];
    return [{ ...common, from: call.args.from, amount: 1n, itemId: call.args.itemId }];
  } catch {
    return [];
  }
}

export function decodeSigned(chain: EvmChain, signed: string): ChainTransaction {
  const { hash, from, nonce, call } = readSigned(chain, signed);
  const coin = call.value > 0n ? [coinTransfer('value', from, call.to, call.value)] : [];
  return {
    hash,
    sender: from,
    target: call.to,
    hasData: call.data !== '0x',
    consumes: [nonceSlot(from, nonce)],
    transfers: [...coin, ...tokenTransfersInCall(from, call)],
  };
}
