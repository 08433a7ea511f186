import type * as api from '@sycee/domain/api/dex';
import { getDexContracts } from '@sycee/domain/dex/contracts';
import { beforeAll, expect } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { deployDex, type LocalDex } from '../../../dev/dex/local-dex';
import { createTrader, type TestTrader } from '../../../dev/dex/test-trader';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../../../server/src/chains/chain-nodes';
import { buildAllowanceRead } from '../../../server/src/dex/chain-reads';
import { buildFillCall, type LimitOrderRow } from '../../../server/src/dex/filler';
import { requireOrder } from '../../../server/src/dex/orders';
import { getKeeper } from '../../../server/src/dex/settings';

export type DexFixture = ReturnType<typeof createDexFixture>;

/** A world with Uniswap on Ethereum and Base, and limit orders on Ethereum. */
export function createDexFixture() {
  const world = testWorld({ chains: ['ethereum', 'base'], env: { ROLE: 'api' } });
  const getNode = () => nodeOf(world.ctx, 'ethereum', 'evm');
  const getLocalChain = () => localEvm(world.chain('ethereum'));
  const getRouterAddress = () => getDexContracts(getNode().chain).router;
  const getKeeperAddress = () => String(getKeeper(world.ctx)?.address);
  const createFundedTrader = (balances: Record<string, string> = {}) =>
    createTrader(world, 'ethereum', { eth: '3', ...balances });
  let dex: LocalDex;
  let observer: TestTrader;

  async function waitUntilClosed(trader: TestTrader, order: api.DexOrder) {
    const getStatus = async () => (await trader.syncOrder(order)).status;
    await expect.poll(getStatus, { timeout: 20_000 }).not.toBe('open');
    return trader.syncOrder(order);
  }

  async function readAllowance(asset: string, owner: string, spender: string): Promise<bigint> {
    const contract = String(observer.getToken(asset).contract);
    const [result] = await getNode().read([buildAllowanceRead(contract, owner, spender)]);
    return result?.[0];
  }

  /** Simulates a fill with invalid swap data: a valid order reverts only at the router call. */
  async function simulateFill(
    trader: TestTrader,
    { id }: api.DexOrder,
    sender = getKeeperAddress(),
  ) {
    const row = (await requireOrder(world.ctx, trader.user.id, id)) as LimitOrderRow;
    return getNode().callFacts(sender, buildFillCall(getNode().chain, row, '0x01', 0n));
  }

  const readKeeperNonce = (block: 'latest' | 'pending' = 'latest') =>
    getNode().nonce(getKeeperAddress(), block);

  beforeAll(async () => {
    [dex] = await Promise.all([deployDex(world, 'ethereum'), deployDex(world, 'base')]);
    await dex.enableLimitOrders();
    observer = await createTrader(world, 'ethereum');
  }, 180_000);

  return {
    world,
    getNode,
    getLocalChain,
    getRouterAddress,
    getKeeperAddress,
    createFundedTrader,
    /** A trader without funds or orders. */
    getObserver: () => observer,
    setPrice: (asset: string, priceUsd: number) => dex.setPrice(asset, priceUsd),
    waitUntilClosed,
    readAllowance,
    simulateFill,
    readKeeperNonce,
  };
}
