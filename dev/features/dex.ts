import { hasDex } from '@sycee/domain/dex/contracts';
import { MAX_ORDER_LIFETIME_MS } from '@sycee/domain/dex/limit-order';
import { sha256 } from '../../server/src/runtime/secrets';
import { localEvm } from '../chains/evm/local-evm-chain';
import { deployDex } from '../dex/local-dex';
import { compileOrderProtocol, enableLimitOrders } from '../dex/order-protocol';
import { connectTrader } from '../dex/test-trader';
import { sampleCoins } from '../prices/rate-table';
import type { Logins } from '../seed';
import type { World } from '../world/world';
import type { DevFeature } from './dev-feature';

const listDexChains = (world: World) =>
  world.chains.filter(({ chain }) => hasDex(chain)).map(localEvm);

/** Does nothing once every chain has limit orders enabled. */
async function seedLimitOrders(world: World, logins: Logins): Promise<void> {
  const fillers = await world.ctx.db.selectFrom('dexFillers').select('chain').execute();
  const disabledChains = listDexChains(world).filter((local) =>
    fillers.every(({ chain }) => chain !== local.chain.key),
  );
  if (disabledChains.length === 0) return;
  const protocol = await compileOrderProtocol();
  for (const local of disabledChains) await enableLimitOrders(world.ctx, local, protocol);
  const holder = await connectTrader(world, 'ethereum', logins.holder);
  await holder.placeLimitOrder('buy', '0.1', '2850', MAX_ORDER_LIFETIME_MS);
}

export const dexDev: DevFeature = {
  env: () => ({
    // This key is public. Never fund its address on a real chain.
    DEX_KEEPER_KEY: sha256('sycee-dev-dex-keeper'),
    DEX_INTERVAL_MS: '500',
  }),
  async seed(world, logins) {
    const assets = Object.keys(sampleCoins);
    await Promise.all(listDexChains(world).map(({ chain }) => deployDex(world, chain.key, assets)));
    const holder = await connectTrader(world, 'ethereum', logins.holder);
    await world.chain('ethereum').pay(holder.address, 'eth', '0.26');
    await holder.sendTrade(await holder.prepareTrade('eth', 'usdt', '0.25'), 'sell');
  },
  // Runs in the background, so that the first start does not wait for the Solidity compiler.
  animate(world, logins) {
    seedLimitOrders(world, logins).catch((error) =>
      world.ctx.log.error({ err: error }, 'cannot enable DEX limit orders'),
    );
    return () => {};
  },
};
