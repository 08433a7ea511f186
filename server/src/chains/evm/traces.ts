import type { ChainTransfer } from '../chain-node';
import { isUnsupported, nodeSaid, type Rpc } from './rpc';
import { coinTransfer } from './transfers';

interface CallFrame {
  type: string;
  from: string;
  to?: string;
  value?: string;
  error?: string;
  calls?: CallFrame[];
}

interface FlatTrace {
  type: string;
  blockHash: string;
  transactionHash?: string;
  traceAddress: number[];
  error?: string;
  action: Partial<
    Record<'callType' | 'from' | 'to' | 'value' | 'address' | 'refundAddress' | 'balance', string>
  >;
}

interface TracedBlock {
  number: string;
  hash: string;
  transactions: { hash: string }[];
}

type InnerTransfers = Map<string, ChainTransfer[]>;
type Tracer = (rpc: Rpc, block: TracedBlock) => Promise<InnerTransfers>;

const STATE_PRUNED = /historical state|missing trie node|state.*(not available|pruned)/i;

// A delegate call shows its caller's value without moving it, and a failed frame undoes all below it.
function paidInside(frame: CallFrame, path: number[]): ChainTransfer[] {
  if (frame.error) return [];
  const below = (frame.calls ?? []).flatMap((call, index) => paidInside(call, [...path, index]));
  const amount = BigInt(frame.value ?? 0);
  const pays = path.length > 0 && amount > 0n && /^(CALL|SELFDESTRUCT)$/i.test(frame.type);
  if (!pays || !frame.to) return below;
  return [coinTransfer(`call:${path.join('.')}`, frame.from, frame.to, amount), ...below];
}

const gethTracer: Tracer = async (rpc, block) => {
  const traces = await rpc<{ txHash?: string; result?: CallFrame; error?: string }[]>(
    'debug_traceBlockByHash',
    [block.hash, { tracer: 'callTracer' }],
  );
  if (traces.length === 0) throw new Error(`${block.hash} is not traced yet`);
  return new Map(
    traces.map(({ txHash, result, error }, index) => {
      if (!result) throw new Error(`A transaction in ${block.hash} was not traced: ${error}`);
      return [txHash ?? block.transactions[index]?.hash ?? '', paidInside(result, [])];
    }),
  );
};

const parityTracer: Tracer = async (rpc, block) => {
  const found: InnerTransfers = new Map();
  let undone = 'nothing';
  const traces = await rpc<FlatTrace[] | null>('trace_block', [block.number]);
  if (!traces?.length) throw new Error(`${block.hash} is not traced yet`);
  for (const trace of traces) {
    const { transactionHash: hash, traceAddress: path, action } = trace;
    if (trace.blockHash !== block.hash)
      throw new Error(`${block.hash} was replaced as it was read`);
    // Traces come depth first, so all that a failed frame undid follows it directly.
    const place = `${[hash, ...path].join('.')}.`;
    if (!hash || place.startsWith(undone)) continue;
    if (trace.error) undone = place;
    const { from = action.address, to = action.refundAddress, value = action.balance } = action;
    const pays = action.callType === 'call' || trace.type === 'suicide';
    if (trace.error || path.length === 0 || !pays || !from || !to || !BigInt(value ?? 0)) continue;
    const transfers = found.get(hash) ?? [];
    transfers.push(coinTransfer(`call:${path.join('.')}`, from, to, BigInt(value ?? 0)));
    found.set(hash, transfers);
  }
  return found;
};

/** Coin sent from inside contracts, by transaction. Null if the node cannot trace the block. */
export async function innerTransfers(rpc: Rpc, block: TracedBlock): Promise<InnerTransfers | null> {
  const faults: unknown[] = [];
  for (const tracer of [gethTracer, parityTracer]) {
    try {
      return await tracer(rpc, block);
    } catch (error) {
      if (!isUnsupported(error) && !nodeSaid(error, STATE_PRUNED)) faults.push(error);
    }
  }
  if (faults.length > 0) throw faults[0];
  return null;
}
