import type { EvmChain } from '@sycee/domain/chains/chain';
import type { EvmCall } from '@sycee/domain/evm/calls';
import { evmError } from '@sycee/domain/evm/errors';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import { keccak256, type Result, zeroPadValue } from 'ethers';
import type { AccountNode, ChainTransfer, Holding } from '../chain-node';
import { feePaid, type RpcReceipt, readBlock } from './blocks';
import { type ContractRead, contractReads } from './contract-reads';
import { blockTag, connectRpc, nodeSaid, type Rpc } from './rpc';
import { type SendQuestion, signingFacts } from './signing-facts';
import { decodeSigned, type RpcLog, TRANSFER_TOPIC, transfersInLogs } from './transfers';

export type { ContractRead };

interface BlockRange {
  fromHeight: number;
  toHeight: number;
}

interface Received {
  transfers: ChainTransfer[];
  fromHeight: number;
}

export interface EvmNode extends AccountNode<EvmChain> {
  rpc: Rpc;
  balances(holdings: Holding[], height?: number): Promise<(bigint | null)[]>;
  /** Many reads in few requests. One that reverts or answers in another shape gives null. */
  read(reads: ContractRead[], height?: number): Promise<(Result | null)[]>;
  nonce(address: string, at: 'latest' | 'pending' | number): Promise<number>;
  /** Dry-runs the call unless `gas` is given, and refuses with `would_revert`. */
  callFacts(from: string, call: EvmCall, gas?: bigint): Promise<EvmFacts>;
  /** The same for a send. With no amount, or more than is held, it is that of a Max. */
  sendFacts(send: SendQuestion): Promise<EvmFacts>;
  /** Tokens and items received, from `toHeight` back over as many blocks as the node allows. */
  searchReceived(address: string, range: BlockRange): Promise<Received>;
}

const REFUSALS = [
  [/nonce too low|OldNonce/i, 'nonce_used'],
  [/underpriced|less than block base fee|(fee|price|tip).*(too ?low|below)/i, 'fee_too_low'],
  [/insufficient ?(funds|balance)/i, 'insufficient_funds'],
  [
    /intrinsic gas|gas limit|invalid (sender|nonce)|nonce too high|configured cap|oversized|type not supported/i,
    'node_refused',
  ],
] as const;

async function broadcast(rpc: Rpc, signed: string): Promise<void> {
  try {
    await rpc('eth_sendRawTransaction', [signed]);
  } catch (error) {
    if (!nodeSaid(error, /./)) throw error;
    const { reason } = error;
    if (/already ?(known|imported)|^known transaction/i.test(reason)) return;
    // Once mined, a transaction is refused for its own nonce.
    if (await rpc('eth_getTransactionByHash', [keccak256(signed)])) return;
    const refusal = REFUSALS.find(([wording]) => wording.test(reason));
    throw refusal ? evmError(refusal[1], { reason: reason.slice(0, 160) }) : error;
  }
}

// Nodes cap the range or the number of results, each in words of its own.
async function searchReceived(rpc: Rpc, address: string, range: BlockRange): Promise<Received> {
  const { fromHeight, toHeight } = range;
  try {
    const topics = [TRANSFER_TOPIC, null, zeroPadValue(address, 32)];
    const filter = { fromBlock: blockTag(fromHeight), toBlock: blockTag(toHeight), topics };
    return { fromHeight, transfers: transfersInLogs(await rpc<RpcLog[]>('eth_getLogs', [filter])) };
  } catch (error) {
    if (fromHeight === toHeight || !nodeSaid(error, /./)) throw error;
    const half = Math.ceil((fromHeight + toHeight) / 2);
    return searchReceived(rpc, address, { fromHeight: half, toHeight });
  }
}

export function createEvmNode(chain: EvmChain, url: string): EvmNode {
  const { rpc, verify } = connectRpc(chain, url);
  const reads = contractReads(chain.key, rpc);
  let lastHead = { height: -1, finalHeight: -1 };

  async function head() {
    const height = Number(await rpc<string>('eth_blockNumber'));
    if (height === lastHead.height) return lastHead;
    let finalHeight = Math.max(0, height - chain.confirmations + 1);
    if (chain.finality === 'finalized') {
      const tagged = await rpc<{ number: string } | null>('eth_getBlockByNumber', [
        'finalized',
        false,
      ]);
      finalHeight = Math.min(finalHeight, Number(tagged?.number ?? 0));
    }
    lastHead = { height, finalHeight };
    return lastHead;
  }

  return {
    family: 'evm',
    chain,
    rpc,
    verify,
    head,
    ...reads,
    ...signingFacts(chain, rpc, reads),
    readBlock: (height) => readBlock(chain, rpc, height),
    decode: (signed) => decodeSigned(chain, signed),
    broadcast: (signed) => broadcast(rpc, signed),
    searchReceived: (address, range) => searchReceived(rpc, address, range),
    nonce: (address, at) => rpc('eth_getTransactionCount', [address, blockTag(at)]).then(Number),
    async receipt(hash) {
      const receipt = await rpc<RpcReceipt | null>('eth_getTransactionReceipt', [hash]);
      if (!receipt?.blockNumber) return null;
      const succeeded = Number(receipt.status) === 1;
      return { height: Number(receipt.blockNumber), succeeded, fee: feePaid(receipt) };
    },
  };
}
