import type { EvmChain } from '@sycee/domain/chains/chain';
import { PLAIN_TRANSFER_GAS } from '@sycee/domain/evm/plan';
import { SECOND } from '@sycee/domain/time';
import { getAddress } from 'ethers';
import type { ChainBlock, ChainTransaction, ChainTransfer } from '../chain-node';
import { blockTag, isUnsupported, NodeFault, type Rpc } from './rpc';
import { innerTransfers } from './traces';
import { coinTransfer, nonceSlot, type RpcLog, transfersInLogs } from './transfers';

interface RpcTransaction {
  hash: string;
  type?: string;
  from: string;
  to: string | null;
  nonce: string;
  value?: string;
  gasPrice?: string;
  input: string;
}

interface RpcBlock {
  number: string;
  hash: string;
  parentHash: string;
  timestamp: string;
  transactions: RpcTransaction[];
}

export interface RpcReceipt {
  transactionHash: string;
  blockHash: string;
  blockNumber: string;
  status: string;
  gasUsed: string;
  effectiveGasPrice?: string;
  l1Fee?: string;
  logs: RpcLog[];
}

// From this type up, Arbitrum's transactions are made by the chain and use no account's nonce.
const FIRST_ARBITRUM_TYPE = 0x64;

export const feePaid = ({ gasUsed, effectiveGasPrice, l1Fee }: RpcReceipt, gasPrice = '0') =>
  BigInt(gasUsed) * BigInt(effectiveGasPrice ?? gasPrice) + BigInt(l1Fee ?? 0);

/** In the order of the block's transactions. Any that the node leaves out are asked for singly. */
async function receiptsOf(rpc: Rpc, block: RpcBlock): Promise<(RpcReceipt | null)[]> {
  const together = await rpc<RpcReceipt[] | null>('eth_getBlockReceipts', [block.number]).catch(
    (error) => {
      if (!isUnsupported(error)) throw error;
      return null;
    },
  );
  const byHash = new Map(together?.map((receipt) => [receipt.transactionHash, receipt]));
  return Promise.all(
    block.transactions.map(
      ({ hash }) => byHash.get(hash) ?? rpc<RpcReceipt | null>('eth_getTransactionReceipt', [hash]),
    ),
  );
}

function toTransaction(
  chain: EvmChain,
  { hash, type, from, to, nonce, value, gasPrice, input }: RpcTransaction,
  receipt: RpcReceipt,
  inner: ChainTransfer[] = [],
): ChainTransaction {
  const sender = getAddress(from);
  const failed = Number(receipt.status) !== 1;
  const amount = BigInt(value ?? 0);
  const coin = to && amount > 0n ? [coinTransfer('value', from, to, amount)] : [];
  const madeByChain = chain.rollup === 'arbitrum' && Number(type) >= FIRST_ARBITRUM_TYPE;
  return {
    hash,
    sender,
    target: to ? getAddress(to) : undefined,
    hasData: input !== '0x',
    consumes: madeByChain ? [] : [nonceSlot(sender, Number(nonce))],
    transfers: failed ? [] : [...coin, ...transfersInLogs(receipt.logs), ...inner],
    failed,
    fee: feePaid(receipt, gasPrice),
  };
}

/** Three requests, whatever is watched. Receipts stand in for log queries, which nodes limit. */
export async function readBlock(chain: EvmChain, rpc: Rpc, height: number): Promise<ChainBlock> {
  const block = await rpc<RpcBlock | null>('eth_getBlockByNumber', [blockTag(height), true]);
  if (!block) throw new NodeFault(chain, `block ${height} is missing`);
  const { hash, parentHash } = block;
  const header = { height, hash, parentHash, time: new Date(Number(block.timestamp) * SECOND) };
  if (block.transactions.length === 0) return { ...header, transactions: [] };

  const receipts = await receiptsOf(rpc, block);
  // Plain payments run no code, and some chains give no trace of their own gasless transactions.
  const ranCode = receipts.some(
    (receipt) => ![0n, PLAIN_TRANSFER_GAS].includes(BigInt(receipt?.gasUsed ?? 0)),
  );
  const inner = ranCode ? await innerTransfers(rpc, block) : undefined;
  const transactions = block.transactions.map((transaction, index) => {
    const receipt = receipts[index];
    if (receipt?.blockHash !== hash) throw new NodeFault(chain, `block ${height} lacks a receipt`);
    return toTransaction(chain, transaction, receipt, inner?.get(transaction.hash));
  });
  return { ...header, transactions, untraced: inner === null };
}
