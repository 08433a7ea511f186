import { getChains } from '@sycee/domain/api/chains';
import { SECOND } from '@sycee/domain/time';
import { route } from '../http/route';
import type { Context } from '../runtime/context';
import type { Feature, Loop } from '../runtime/feature';
import { SettingsError } from '../runtime/settings';
import type { ChainNode } from './chain-nodes';
import { openScan, scanner } from './scanner';
import { chainSettings } from './settings';
import { chainMigrations } from './tables';
import { scanLoopName } from './watcher';
import { within } from './within';

const START_WAIT_MS = 10 * SECOND;

/** A node on the wrong chain stops the start. One that is down only holds up its own chain. */
async function greet(ctx: Context, node: ChainNode): Promise<void> {
  try {
    await node.verify();
    await openScan(ctx, node);
  } catch (error) {
    if (error instanceof SettingsError) throw error;
    ctx.log.warn({ err: error, chain: node.chain.key }, 'node is not answering');
  }
}

function scanLoop({ env }: Context, node: ChainNode): Loop {
  const { key, blockSeconds } = node.chain;
  return {
    name: scanLoopName(key),
    everyMs:
      chainSettings(env).SCAN_INTERVAL_MS ?? Math.min(Math.max(blockSeconds / 3, 1), 10) * SECOND,
    run: scanner(node),
  };
}

export const chainsFeature: Feature = {
  name: 'chains',
  migrations: chainMigrations,
  settings: [chainSettings],
  async prepare(ctx) {
    await within(START_WAIT_MS, Promise.all(ctx.chains.enabled.map((node) => greet(ctx, node))));
  },
  routes: [
    route(getChains, async ({ chains: { known, enabled } }) =>
      known.map((chain) => ({
        ...chain,
        enabled: enabled.some((node) => node.chain.key === chain.key),
      })),
    ),
  ],
  loops: (ctx) => ctx.chains.enabled.map((node) => scanLoop(ctx, node)),
};
