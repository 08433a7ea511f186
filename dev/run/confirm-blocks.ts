import { setTimeout as sleep } from 'node:timers/promises';
import { nodeOf } from '../../server/src/chains/chain-nodes';
import type { LocalChain } from '../chains/local-chain';
import type { World } from '../world/world';

const TICK_MS = 1500;
const TICKS_TO_FINAL = 6;

async function confirm(world: World, local: LocalChain, signal: AbortSignal): Promise<void> {
  const node = nodeOf(world.ctx, local.chain.key);
  let minedTo = -1;
  let lastTransactionAt = 0;
  while (!signal.aborted) {
    const { height, finalHeight } = await node.head();
    if (height !== minedTo) lastTransactionAt = height;
    const blocks =
      finalHeight < lastTransactionAt ? Math.ceil(local.chain.confirmations / TICKS_TO_FINAL) : 0;
    if (blocks > 0) await local.mine(blocks);
    minedTo = height + blocks;
    await sleep(TICK_MS);
  }
}

/** Mines behind each transaction until it is final, slowly enough to watch. Returns how to stop. */
export function confirmBlocks(world: World): () => void {
  const stopping = new AbortController();
  for (const local of world.chains) {
    const run = (): unknown =>
      confirm(world, local, stopping.signal).catch(
        () => stopping.signal.aborted || setTimeout(run, TICK_MS),
      );
    run();
  }
  return () => stopping.abort();
}
