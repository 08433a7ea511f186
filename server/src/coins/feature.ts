import { SECOND } from '@sycee/domain/time';
import { nodesOf } from '../chains/chain-nodes';
import { chainSettings } from '../chains/settings';
import type { Feature } from '../runtime/feature';
import { coinWatcher } from './follow-blocks';
import { mempoolFollower, mempoolLoopName } from './follow-mempool';
import { scanQueuedKeys } from './opening-scan';
import { coinMigrations } from './tables';
import { openingLoopName } from './watching';

export const coinsFeature: Feature = {
  name: 'coins',
  migrations: coinMigrations,
  chainWatcher: coinWatcher,
  loops: (ctx) =>
    nodesOf(ctx, 'utxo').flatMap((node) => [
      {
        name: mempoolLoopName(node.chain.key),
        everyMs: chainSettings(ctx.env).SCAN_INTERVAL_MS ?? 3 * SECOND,
        run: mempoolFollower(node),
      },
      {
        name: openingLoopName(node.chain.key),
        everyMs: 10 * SECOND,
        run: () => scanQueuedKeys(ctx, node),
      },
    ]),
};
