import { searchCoinAccounts } from '@sycee/domain/api/wallets';
import { HOUR, SECOND } from '@sycee/domain/time';
import { nodesOf } from '../chains/chain-nodes';
import { chainSettings } from '../chains/settings';
import { route } from '../http/route';
import type { Feature } from '../runtime/feature';
import {
  accountSearchSettings,
  deleteExpiredSearches,
  scanQueuedSearches,
  searchAccounts,
} from './account-search';
import { coinWatcher } from './follow-blocks';
import { mempoolFollower, mempoolLoopName } from './follow-mempool';
import { scanQueuedKeys } from './opening-scan';
import { coinMigrations } from './tables';
import { openingLoopName } from './watching';

export const coinsFeature: Feature = {
  name: 'coins',
  migrations: coinMigrations,
  settings: [accountSearchSettings],
  routes: [
    route(searchCoinAccounts, (ctx, { user, body }) => searchAccounts(ctx, user.id, body.accounts)),
  ],
  chainWatcher: coinWatcher,
  loops: (ctx) => [
    { name: 'coins.delete-expired-searches', everyMs: HOUR, run: deleteExpiredSearches },
    ...nodesOf(ctx, 'utxo').flatMap((node) => [
      {
        name: mempoolLoopName(node.chain.key),
        everyMs: chainSettings(ctx.env).SCAN_INTERVAL_MS ?? 3 * SECOND,
        run: mempoolFollower(node),
      },
      {
        name: openingLoopName(node.chain.key),
        everyMs: 10 * SECOND,
        // One loop for both, because the node runs one scan at a time.
        async run() {
          await scanQueuedKeys(ctx, node);
          await scanQueuedSearches(ctx, node);
        },
      },
    ]),
  ],
};
