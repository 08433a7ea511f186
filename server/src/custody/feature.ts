import { HOUR } from '@sycee/domain/time';
import { custodyChains } from '../assets/settings';
import type { Command, Feature } from '../runtime/feature';
import { serverSettings } from '../runtime/server-settings';
import { registerEveryUser, registerHouseAddresses } from './addresses';
import { consoleRoutes, countWaitingCases } from './console/routes';
import { depositReceivers } from './deposits/receivers';
import { checkCustodySettings, custodyXpub } from './keys';
import { custodyLoops } from './loops';
import { custodyMigrations } from './migrations';
import { claimDatabase, noticeRestore, refuseDroppedChains, startOf } from './origin';
import { reconcileCustody } from './reconcile';
import { custodyRoutes } from './routes';
import { chainWatcher, watchMempool } from './watcher';

const xpubCommand: Command = {
  name: 'custody-xpub',
  usage: '',
  summary: 'Print the CUSTODY_XPUB that processes without the secret need',
  async run(ctx, _args, print) {
    print(custodyXpub(ctx));
    return true;
  },
};

export const custodyFeature: Feature = {
  name: 'custody',
  migrations: custodyMigrations,
  settings: [checkCustodySettings],
  async prepare(ctx) {
    await refuseDroppedChains(ctx);
    if (custodyChains(ctx).length === 0) return;
    startOf(ctx);
    await claimDatabase(ctx);
    const wasRestored = await noticeRestore(ctx);
    await registerHouseAddresses(ctx);
    if (wasRestored || serverSettings(ctx.env).ROLE !== 'api') await registerEveryUser(ctx);
  },
  routes: [...custodyRoutes, ...consoleRoutes],
  waiting: countWaitingCases,
  loops: (ctx) => [
    ...custodyLoops(ctx),
    // Leaves few users for the next start to derive.
    { name: 'custody.addresses', everyMs: HOUR, run: registerEveryUser },
  ],
  commands: [xpubCommand],
  reconcile: reconcileCustody,
  chainWatcher,
  onMempool: watchMempool,
  depositReceivers,
};
