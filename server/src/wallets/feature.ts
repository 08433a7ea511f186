import { MINUTE, SECOND } from '@sycee/domain/time';
import { nodesOf } from '../chains/chain-nodes';
import type { Feature, Loop } from '../runtime/feature';
import { searchLoopName } from './accounts';
import { blockWatcher } from './block-watcher';
import { announceCoinsScanned, recordCoinMovements } from './coin-history';
import { discoverySettings } from './discovery';
import { searchEarlierTokens } from './earlier-tokens';
import { resendLoopName } from './pending-sends';
import { resendPending } from './resend';
import { walletRoutes } from './routes';
import { walletMigrations } from './tables';

export const walletsFeature: Feature = {
  name: 'wallets',
  migrations: walletMigrations,
  settings: [discoverySettings],
  routes: walletRoutes,
  chainWatcher: blockWatcher,
  onCoinMovements: recordCoinMovements,
  onCoinsScanned: announceCoinsScanned,
  // A loop for each chain, so that a slow node holds up no other.
  loops: (server) => [
    ...nodesOf(server, 'evm', 'tron').map(
      (node): Loop => ({
        name: resendLoopName(node.chain.key),
        everyMs: 20 * SECOND,
        run: (ctx) => resendPending(ctx, node),
      }),
    ),
    ...nodesOf(server, 'evm').map(
      (node): Loop => ({
        name: searchLoopName(node.chain.key),
        everyMs: MINUTE,
        run: (ctx) => searchEarlierTokens(ctx, node),
      }),
    ),
  ],
};
