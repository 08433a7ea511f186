import { toDecimal } from '@sycee/domain/money/units';
import { afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { depositAll, gasPayments, runCustody } from '../../../dev/custody/faucet';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { createSwapClient, type SwapClient, type TokenName } from '../../../dev/swaps/swap-client';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { requireNetwork } from '../../../server/src/assets/networks';
import { nodeOf } from '../../../server/src/chains/chain-nodes';
import { SETTLE_LOOP } from '../../../server/src/swaps/records';

export const USDT: TokenName = ['usdt', 'ethereum'];
export const USDC: TokenName = ['usdc', 'base'];

export type SwapFixture = ReturnType<typeof createSwapFixture>;

/** A world with reserves on Ethereum and Base, whose loops run only when a test runs them. */
export function createSwapFixture() {
  const world = testWorld({ chains: ['ethereum', 'base'], env: { ROLE: 'api' } });
  const { setPrice } = conversionDesk(world);
  let operator: TestUser;

  beforeAll(async () => {
    operator = await world.signUp({ role: 'operator' });
    await runLoops();
    await depositAll(world, [
      ...gasPayments(world),
      ['reserve', 'usdc', '10000', 'base'],
      ['reserve', 'usdt', '1000', 'ethereum'],
      ['reserve', 'dai', '1000', 'ethereum'],
    ]);
  });
  beforeEach(() => setPrice('usdc', '1'));
  afterEach(async () => expect(await world.mismatches()).toEqual([]));

  /** One turn of the worker, without mining. */
  async function runLoops(): Promise<void> {
    await runCustody(world, 'ethereum');
    await world.runLoop(SETTLE_LOOP);
    await runCustody(world, 'base');
  }

  async function finalizePayments(): Promise<void> {
    await world.chain('ethereum').finalize();
    await runLoops();
  }

  async function advanceClock(ms: number): Promise<void> {
    world.clock.advance(ms);
    await runLoops();
  }

  const createClient = async () => createSwapClient(world, await world.signUp());

  /** A user with 500 USDT, and an unpaid swap of 100 USDT on Ethereum to USDC on Base. */
  async function setUpSwap() {
    const client = await createClient();
    await world.chain('ethereum').pay(client.wallet.keys.evm, 'eth', '0.1');
    await world.chain('ethereum').pay(client.wallet.keys.evm, 'usdt', '500');
    const swap = await client.openSwap(USDT, USDC, '100');
    return { client, ...swap, getSwap: () => client.getSwap(swap.id) };
  }

  async function readChainBalance({ wallet }: SwapClient, [asset, chain]: TokenName) {
    const { contract, decimals } = await requireNetwork(world.ctx, asset, chain);
    const node = nodeOf(world.ctx, chain, 'evm');
    const [units] = await node.balances([{ address: wallet.keys.evm, contract }]);
    return toDecimal(units ?? 0n, decimals);
  }

  return {
    world,
    getOperator: () => operator,
    setPrice,
    runLoops,
    finalizePayments,
    advanceClock,
    createClient,
    setUpSwap,
    readChainBalance,
  };
}
