import type { Chain } from '@sycee/domain/chains/chain';
import type { Tx } from '../runtime/context';
import type { ChainBlock } from './chain-node';

export interface ScanPosition {
  /** The newest block that watchers have been given, and its time. */
  height: number;
  time: Date;
  /** The newest final block. It is never above `height`. */
  finalHeight: number;
}

/** Each call is inside the transaction that moves the scanner, so it takes effect exactly once. */
export interface ChainWatcher {
  /** Whole blocks, in order, with no gap. Match them to your table with one query. */
  onBlocks?(tx: Tx, chain: Chain, blocks: ChainBlock[]): Promise<void>;
  /** After every watcher's `onBlocks`, and whenever only the final height moved. */
  onAdvance?(tx: Tx, chain: Chain, position: ScanPosition): Promise<void>;
  /** The blocks above `height` are gone. With `behindFinal`, some of them had been called final. */
  onRollback?(tx: Tx, chain: Chain, to: { height: number; behindFinal: boolean }): Promise<void>;
}

declare module '../runtime/feature' {
  interface Feature {
    chainWatcher?: ChainWatcher;
  }
}

export const scanLoopName = (chain: string) => `scan.${chain}`;

/** Every sender and recipient, once. */
export function addressesIn(blocks: ChainBlock[]): string[] {
  const addresses = new Set<string>();
  for (const { sender, transfers } of blocks.flatMap((block) => block.transactions)) {
    if (sender) addresses.add(sender);
    for (const { from, to } of transfers) addresses.add(from ?? to).add(to);
  }
  return [...addresses];
}
