import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { ChainTransaction } from '../chains/chain-node';
import type { Context, Tx } from '../runtime/context';
import type { CoinTransactionState } from './tables';

interface Share {
  /** The watched keys that own the address; none for a stranger's. */
  keyIds: number[];
  address: string;
  amount: bigint;
}

/** A transaction that touches watched keys, as it now stands. */
export interface CoinMovement extends CoinTransactionState {
  hash: string;
  time: Date;
  /** Null unless every coin that it spends is watched. */
  fee: bigint | null;
  spent: Share[];
  outputs: (Share & { vout: number; change: boolean })[];
}

declare module '../runtime/feature' {
  interface Feature {
    /** On each change of state, dropped ones first. The same state may be told twice. */
    onCoinMovements?(tx: Tx, chain: UtxoChain, movements: CoinMovement[]): Promise<void>;
    /** These keys' earlier coins are now known. They come with no movements. */
    onCoinsScanned?(tx: Tx, chain: UtxoChain, keyIds: number[]): Promise<void>;
    /** Every transaction new to the node's mempool, and all of them again after a restart. */
    onMempool?(ctx: Context, chain: UtxoChain, transactions: ChainTransaction[]): Promise<void>;
  }
}
