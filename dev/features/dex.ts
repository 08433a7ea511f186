import { hasDex } from '@sycee/domain/dex/contracts';
import { sha256 } from '../../server/src/runtime/secrets';
import { localEvm } from '../chains/evm/local-evm-chain';
import { deployDex } from '../dex/local-dex';
import { compileOrderProtocol, enableLimitOrders } from '../dex/order-protocol';
import { sampleCoins } from '../prices/rate-table';
import type { World } from '../world/world';
import type { DevFeature } from './dev-feature';

const listDexChains = (world: World) =>
  world.chains.filter(({ chain }) => hasDex(chain)).map(localEvm);

async function enableLimitOrdersOnAllChains(world: World): Promise<void> {
  const fillers = await world.ctx.db.selectFrom('dexFillers').select('chain').execute();
  const disabledChains = listDexChains(world).filter((local) =>
    fillers.every(({ chain }) => chain !== local.chain.key),
  );
  if (disabledChains.length === 0) return;
  const protocol = await compileOrderProtocol();
  for (const local of disabledChains) await enableLimitOrders(world.ctx, local, protocol);
}

export const dexDev: DevFeature = {
  env: () => ({
    // This key is public. Never fund its address on a real chain.
    DEX_KEEPER_KEY: sha256('sycee-dev-dex-keeper'),
    DEX_INTERVAL_MS: '500',
  }),
  async seed(world) {
    const assets = Object.keys(sampleCoins);
    await Promise.all(listDexChains(world).map(({ chain }) => deployDex(world, chain.key, assets)));
  },
  // Runs in the background, so that the first start does not wait for the Solidity compiler.
  animate(world) {
    enableLimitOrdersOnAllChains(world).catch((error) =>
      world.ctx.log.error({ err: error }, 'cannot enable DEX limit orders'),
    );
    return () => {};
  },
};
