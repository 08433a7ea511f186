import { setTimeout as sleep } from 'node:timers/promises';
import { withDatabase } from '../../dev/world/database';

const NODE_FAULT_MS = 1000;
// Below the 12 confirmations after which an Ethereum deposit is credited.
const MAX_REORG_DEPTH = 6;

async function failNodeRequests({ nodeProxy }, selectFault) {
  nodeProxy.fail(selectFault);
  await sleep(NODE_FAULT_MS);
  nodeProxy.fail();
}

/** Each fault receives the soak context and a seeded random integer. */
export const faults = {
  killProcess: ({ cluster }, random) => cluster.restartServer(random % 2),

  terminateDatabaseConnections: ({ world }) =>
    withDatabase(world.env.DATABASE_URL, (client) =>
      client.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`),
    ),

  async hangNodeRequests(context) {
    await failNodeRequests(context, () => 'hang');
    // A full run waits for the server's own 20-second timeout; the short run resets the sockets.
    if (context.isShortRun) context.nodeProxy.cutConnections();
  },

  loseBroadcastReplies: (context) =>
    failNodeRequests(context, (method) =>
      method === 'eth_sendRawTransaction' ? 'lose-reply' : undefined,
    ),

  reorganizeBlocks: ({ chain, chainLock }, random) =>
    chainLock(() => chain.reorganize(1 + (random % MAX_REORG_DEPTH))),
};
