import type { ChainWatcher } from '../chains/watcher';
import { announce } from './movements';
import { recordSightings, sightingsIn } from './sightings';
import { hashesOf, lockCoins, updateTransactions } from './transactions';

export const coinWatcher: ChainWatcher = {
  async onBlocks(tx, chain, blocks) {
    if (chain.family !== 'utxo') return;
    await lockCoins(tx, chain);
    await announce(tx, chain, await recordSightings(tx, chain, sightingsIn(blocks)));
  },

  // Most return to the mempool. Following it drops those that do not.
  async onRollback(tx, chain, { height }) {
    if (chain.family !== 'utxo') return;
    await lockCoins(tx, chain);
    const undone = await updateTransactions(tx, chain)
      .set({ state: 'pending', height: null })
      .where('height', '>', height)
      .execute();
    await announce(tx, chain, hashesOf(undone));
  },
};
