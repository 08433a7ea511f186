import { DAY, MINUTE } from '@sycee/domain/time';
import { nodesOf } from '../chains/chain-nodes';
import type { Feature, Loop } from '../runtime/feature';
import { METADATA_LOOP } from './catalogue';
import { fetchDueMetadata } from './fetch-metadata';
import { getOwnershipLoopName, nftWatcher, recordReceivedItems } from './holdings';
import { deleteUnusedImages } from './images';
import { nftRoutes } from './routes';
import { nftSettings } from './settings';
import { nftMigrations } from './tables';
import { verifyOwnership } from './verify-ownership';

export const nftsFeature: Feature = {
  name: 'nfts',
  migrations: nftMigrations,
  settings: [nftSettings],
  routes: nftRoutes,
  chainWatcher: nftWatcher,
  onEarlierTransfers: recordReceivedItems,
  loops: (server) => [
    { name: METADATA_LOOP, everyMs: MINUTE, run: fetchDueMetadata },
    { name: 'nfts.delete-unused-images', everyMs: DAY, run: deleteUnusedImages },
    ...nodesOf(server, 'evm').map(
      (node): Loop => ({
        name: getOwnershipLoopName(node.chain.key),
        everyMs: MINUTE,
        run: (ctx) => verifyOwnership(ctx, node),
      }),
    ),
  ],
};
