import * as api from '@sycee/domain/api/dex';
import { getDexContracts, ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { approveCall } from '@sycee/domain/evm/calls';
import { pow10, toDecimal } from '@sycee/domain/money/units';
import { DAY, HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import { id as hashSignature } from 'ethers';
import { beforeAll, describe, expect, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { deployDex, type LocalDex } from '../../../dev/dex/local-dex';
import { createTrader, type TestTrader } from '../../../dev/dex/test-trader';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../chains/chain-nodes';
import { scanLoopName } from '../chains/watcher';
import { buildAllowanceRead } from './chain-reads';
import { MAX_DAILY_FAILED_FILLS } from './fill-transactions';
import { buildFillCall, type LimitOrderRow } from './filler';
import { runKeeper } from './keeper';
import { requireOrder } from './orders';
import { getKeeper } from './settings';

const REVERT_BYTECODE = '0x60006000fd';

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
async function simulateFill(trader: TestTrader, { id }: api.DexOrder, sender = getKeeperAddress()) {
  const row = (await requireOrder(world.ctx, trader.user.id, id)) as LimitOrderRow;
  return getNode().callFacts(sender, buildFillCall(getNode().chain, row, '0x01', 0n));
}

const readKeeperNonce = (block: 'latest' | 'pending' = 'latest') =>
  getNode().nonce(getKeeperAddress(), block);

async function storeFillWithoutBroadcast(): Promise<void> {
  const failingNode = { ...getNode(), broadcast: () => Promise.reject(new Error('interrupted')) };
  await expect(runKeeper(world.ctx, failingNode)).rejects.toThrow('interrupted');
}

const getErrorSelector = (signature: string) => hashSignature(signature).slice(2, 10);

beforeAll(async () => {
  [dex] = await Promise.all([deployDex(world, 'ethereum'), deployDex(world, 'base')]);
  await dex.enableLimitOrders();
  observer = await createTrader(world, 'ethereum');
}, 180_000);

describe('quotes', () => {
  test.each([
    ['usdt', 'eth'],
    ['usdc', 'link'],
    ['usdt', 'dai'],
  ])('the %s input of an exact-output quote buys 3 %s', async (from, to) => {
    const { amountIn } = await observer.prepareTrade(from, to, '3', 'to');
    const { amountOut } = await observer.prepareTrade(from, to, toDecimal(amountIn, 6));
    expect(amountOut).toBeGreaterThanOrEqual(3n * pow10(18));
    expect(Number(toDecimal(amountOut, 18))).toBeCloseTo(3, 4);
  });

  test('price impact grows with the amount', async () => {
    const small = await observer.prepareTrade('usdt', 'eth', '100');
    const large = await observer.prepareTrade('usdt', 'eth', '1000000');
    // 1,000,000 into a reserve of 20,000,000 loses 1/21 of the output.
    expect([small.priceImpactBps, large.priceImpactBps]).toEqual([0, 475]);
  });

  test.each([
    ['a token without a pool', 'aave', '1', 'from'],
    ['an output above the reserves', 'usdt', '99999', 'to'],
    ['an input above 2^128', 'usdt', '9'.repeat(55), 'from'],
  ] as const)('rejects %s', async (_, from, amount, fixedSide) => {
    await expect(observer.prepareTrade(from, 'eth', amount, fixedSide)).rejects.toMatchObject({
      code: 'dex_no_route',
    });
  });

  test.each(['ethereum', 'base'])('a two-hop quote on %s takes two round trips', async (chain) => {
    const trader = await createTrader(world, chain);
    expect(await trader.countQuoteRoundTrips('dai', 'eth', '100')).toBe(2);
  });
});

describe('market trades', () => {
  test.each([
    ['ethereum', 'eth', 'usdt', '1', ['v3']],
    ['ethereum', 'eth', 'link', '1', ['v2']],
    ['ethereum', 'dai', 'usdt', '100', ['v3', 'v3']],
    ['ethereum', 'link', 'usdc', '50', ['v2', 'v3']],
    ['ethereum', 'usdc', 'link', '100', ['v3', 'v2']],
    ['ethereum', 'eth', 'weth', '1', []],
    ['base', 'eth', 'usdc', '1', ['v3']],
  ])(
    'on %s, %s to %s pays exactly the quoted output',
    async (chain, from, to, amount, versions) => {
      const trader = await createTrader(world, chain, { [from]: amount, eth: '2' });
      const trade = await trader.prepareTrade(from, to, amount);
      expect(trade.route.map(({ version }) => version)).toEqual(versions);
      const order = await waitUntilClosed(trader, await trader.sendTrade(trade));
      expect(order).toMatchObject({ status: 'filled', received: order.expected });
      expect(await trader.getBalance(to)).toBe(order.expected);
    },
  );

  test.each(['link', 'weth'])('%s to eth pays the native coin', async (from) => {
    const trader = await createFundedTrader({ [from]: '50' });
    const order = await trader.sendTrade(await trader.prepareTrade(from, 'eth', '50'));
    expect((await waitUntilClosed(trader, order)).received).toBe(order.expected);
    expect(Number(await trader.getBalance('eth'))).toBeCloseTo(3 + Number(order.expected), 2);
  });

  test('with a USDT allowance of 10, a swap of 15 approves 0, approves 15 and swaps', async () => {
    const trader = await createFundedTrader({ usdt: '15' });
    const usdt = String(trader.getToken('usdt').contract);
    const approval = approveCall(usdt, getRouterAddress(), 10_000_000n);
    const { txHash } = await trader.wallet.sendCall('ethereum', approval);
    await getLocalChain().waitForReceipt(txHash);
    await world.runLoop(scanLoopName('ethereum'));
    const trade = await trader.prepareTrade('usdt', 'usdc', '15');
    expect(trade.steps.map(({ kind }) => kind)).toEqual(['resetAllowance', 'approve', 'swap']);
    expect((await waitUntilClosed(trader, await trader.sendTrade(trade))).status).toBe('filled');
    expect(await readAllowance('usdt', trader.address, getRouterAddress())).toBe(0n);
  });

  test('a price move beyond the slippage reverts the swap and leaves the balance', async () => {
    const trader = await createFundedTrader({ usdt: '500' });
    const staleTrade = await trader.prepareTrade('usdt', 'eth', '500');
    await dex.setPrice('eth', 3150);
    const order = await waitUntilClosed(trader, await trader.sendTrade(staleTrade));
    expect(order).toMatchObject({ status: 'failed', received: null });
    expect(await trader.getBalance('usdt')).toBe('500');
  });
});

describe('a limit buy of 1 ETH at 3000', () => {
  let trader: TestTrader;
  let order: Awaited<ReturnType<TestTrader['placeLimitOrder']>>;
  let initialKeeperBalance: number;

  beforeAll(async () => {
    await dex.setPrice('eth', 3150);
    trader = await createFundedTrader({ usdt: '3500' });
    order = await trader.placeLimitOrder('buy', '1', '3000');
    initialKeeperBalance = Number(await trader.getBalance('eth', getKeeperAddress()));
  });

  test('is stored once when it is submitted concurrently', async () => {
    const submitOrder = () => trader.user.call(api.placeDexOrder, { body: order.body });
    await Promise.all([submitOrder(), submitOrder()]);
    const { items } = await trader.user.call(api.listDexOrders, { query: { asset: 'eth' } });
    expect(items).toMatchObject([{ id: order.id, status: 'open' }]);
  });

  test.each([{ minimum: '0.1' }, { signature: `0x${'0'.repeat(130)}` }])(
    'is rejected when submitted with %j',
    async (changes) => {
      const body = { ...order.body, ...changes };
      await expect(trader.user.call(api.placeDexOrder, { body })).rejects.toMatchObject({
        code: 'dex_order_signature_invalid',
      });
    },
  );

  test.each([api.getDexOrder, api.requestDexCancel])(
    'is not found by another user at $path',
    async (endpoint) => {
      const request = observer.user.call(endpoint, { params: { id: order.id } });
      await expect(request).rejects.toMatchObject({ code: 'not_found' });
    },
  );

  test('commits its funds against a second order', async () => {
    await expect(trader.placeLimitOrder('buy', '1', '1000')).rejects.toMatchObject({
      code: 'dex_funds_committed',
    });
  });

  test('cannot be filled through the filler by another sender', async () => {
    await expect(simulateFill(trader, order, trader.address)).rejects.toThrow('not the keeper');
  });

  test('stays open while the surplus is below the gas cost', async () => {
    await dex.setPrice('eth', 2998);
    const { amountOut } = await trader.prepareTrade('usdt', 'eth', '3000');
    expect(amountOut).toBeGreaterThan(pow10(18));
    const keeperNonce = await readKeeperNonce('pending');
    await trader.syncOrder(order);
    expect(await readKeeperNonce('pending')).toBe(keeperNonce);
    expect(await trader.getBalance('usdt')).toBe('3500');
  });

  test('fills at 2900 and pays the surplus to the maker', async () => {
    const initialBalance = Number(await trader.getBalance('eth'));
    await dex.setPrice('eth', 2900);
    const { status, received } = await waitUntilClosed(trader, order);
    expect(status).toBe('filled');
    expect(Number(received)).toBeCloseTo(3000 / 2900, 2);
    expect(Number(await trader.getBalance('eth'))).toBeCloseTo(
      initialBalance + Number(received),
      12,
    );
    expect(await trader.getBalance('usdt')).toBe('500');
  });

  test('has reimbursed the keeper’s gas', async () => {
    const profit =
      Number(await trader.getBalance('eth', getKeeperAddress())) - initialKeeperBalance;
    expect(profit).toBeGreaterThanOrEqual(0);
    expect(profit).toBeLessThan(0.0003);
  });

  test('has left the filler without a balance or an allowance', async () => {
    const filler = String(order.signing?.filler);
    for (const asset of ['eth', 'weth', 'usdt']) {
      expect(await trader.getBalance(asset, filler)).toBe('0');
    }
    expect(await readAllowance('usdt', trader.address, filler)).toBe(0n);
    expect(await readAllowance('weth', filler, ORDER_PROTOCOL)).toBe(0n);
  });
});

describe('the keeper', () => {
  test('fills two native-coin sells that share one allowance', async () => {
    await dex.setPrice('eth', 2900);
    const trader = await createFundedTrader();
    const first = await trader.placeLimitOrder('sell', '1', '3100');
    const second = await trader.placeLimitOrder('sell', '0.5', '3110');
    await dex.setPrice('eth', 3120);
    expect((await waitUntilClosed(trader, first)).status).toBe('filled');
    expect((await waitUntilClosed(trader, second)).status).toBe('filled');
    expect(Number(await trader.getBalance('usdt'))).toBeGreaterThan(3100 + 1555);
    expect(await trader.getBalance('weth')).toBe('0');
  });

  test('fills once after a failure between storing and broadcasting the fill', async () => {
    const trader = await createFundedTrader({ usdt: '8000' });
    const order = await trader.placeLimitOrder('buy', '1', '4000');
    await storeFillWithoutBroadcast();
    expect((await waitUntilClosed(trader, order)).status).toBe('filled');
    expect(await trader.getBalance('usdt')).toBe('4000');
  });

  test('does not broadcast a stored fill after a cancel request', async () => {
    const trader = await createFundedTrader({ usdt: '4000' });
    const order = await trader.placeLimitOrder('buy', '1', '4000');
    const initialNonce = await readKeeperNonce();
    await storeFillWithoutBroadcast();
    await trader.user.call(api.requestDexCancel, { params: { id: order.id } });
    await trader.syncOrder(order);
    await expect.poll(readKeeperNonce).toBe(initialNonce + 1);
    expect(await trader.getBalance('usdt')).toBe('4000');
  });

  test('stops filling for a maker who makes fills revert', async () => {
    const trader = await createFundedTrader({ usdt: '4000' });
    await trader.placeLimitOrder('buy', '1', '4000');
    const initialNonce = await readKeeperNonce();
    const setMakerCode = (code: string) =>
      getLocalChain().provider.send('anvil_setCode', [trader.address, code]);
    for (let failureCount = 1; failureCount <= MAX_DAILY_FAILED_FILLS; failureCount += 1) {
      await storeFillWithoutBroadcast();
      await setMakerCode(REVERT_BYTECODE);
      await runKeeper(world.ctx, getNode());
      await expect.poll(readKeeperNonce).toBe(initialNonce + failureCount);
      await setMakerCode('0x');
      world.clock.advance(MINUTE);
    }
    await runKeeper(world.ctx, getNode());
    expect(await readKeeperNonce('pending')).toBe(initialNonce + MAX_DAILY_FAILED_FILLS);
  });

  test('sends one fill when two keepers run concurrently', async () => {
    const trader = await createFundedTrader({ usdt: '4000' });
    const order = await trader.placeLimitOrder('buy', '1', '4000');
    const initialNonce = await readKeeperNonce('pending');
    await Promise.allSettled([runKeeper(world.ctx, getNode()), runKeeper(world.ctx, getNode())]);
    expect((await waitUntilClosed(trader, order)).status).toBe('filled');
    expect(await readKeeperNonce('pending')).toBe(initialNonce + 1);
  });

  test('reopens an order whose fill is removed by a reorganisation', async () => {
    const trader = await createFundedTrader({ usdt: '4000' });
    const order = await trader.placeLimitOrder('buy', '1', '4000');
    await waitUntilClosed(trader, order);
    await getLocalChain().reorganize(1);
    expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', received: null });
    world.clock.advance(MINUTE);
    expect((await waitUntilClosed(trader, order)).status).toBe('filled');
  });

  test('replaces a fill that times out, then fills the order again', async () => {
    const trader = await createFundedTrader({ usdt: '4000' });
    const order = await trader.placeLimitOrder('buy', '1', '4000');
    const initialNonce = await readKeeperNonce();
    await getLocalChain().setAutomine(false);
    await trader.syncOrder(order);
    world.clock.advance(4 * MINUTE);
    await trader.syncOrder(order);
    await getLocalChain().mine(1);
    await getLocalChain().setAutomine(true);
    expect((await waitUntilClosed(trader, order)).status).toBe('filled');
    expect(await readKeeperNonce()).toBe(initialNonce + 2);
  });
});

describe('cancellation of an order that the pools cross', () => {
  let trader: TestTrader;
  let order: api.DexOrder;

  beforeAll(async () => {
    trader = await createFundedTrader({ usdt: '4000' });
    order = await trader.placeLimitOrder('buy', '1', '4000');
    await trader.user.call(api.requestDexCancel, { params: { id: order.id } });
  });

  test('a cancel request stops the keeper', async () => {
    const keeperNonce = await readKeeperNonce('pending');
    await trader.syncOrder(order);
    expect(await readKeeperNonce('pending')).toBe(keeperNonce);
  });

  test('the status stays open while the protocol accepts the order', async () => {
    await expect(simulateFill(trader, order)).rejects.toThrow('router call reverted');
    expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', cancelling: true });
  });

  test('the status is cancelled once the protocol rejects the order', async () => {
    await trader.sendCancellation(order);
    expect((await waitUntilClosed(trader, order)).status).toBe('cancelled');
    await expect(simulateFill(trader, order)).rejects.toThrow(
      getErrorSelector('InvalidatedOrder()'),
    );
  });
});

describe('an order with a lifetime of one hour', () => {
  let trader: TestTrader;
  let order: api.DexOrder;

  beforeAll(async () => {
    trader = await createFundedTrader({ usdt: '1000' });
    order = await trader.placeLimitOrder('buy', '1', '1000', HOUR);
  });

  test('is unfunded after the maker spends its funds', async () => {
    const { txHash } = await trader.wallet.send('ethereum', 'usdt', observer.address, '1');
    await getLocalChain().waitForReceipt(txHash);
    world.clock.advance(58 * MINUTE);
    expect(await trader.syncOrder(order)).toMatchObject({ status: 'open', unfunded: true });
  });

  test('is expired after the hour', async () => {
    world.clock.advance(2 * MINUTE);
    expect((await trader.syncOrder(order)).status).toBe('expired');
  });

  test('is rejected by the protocol after its expiry', async () => {
    const timestamp = Math.ceil(Date.parse(order.expiresAt) / SECOND) + 1;
    await getLocalChain().provider.send('evm_mine', [timestamp]);
    await expect(simulateFill(trader, order)).rejects.toThrow(getErrorSelector('OrderExpired()'));
  });
});

test('an order with a lifetime above 30 days is rejected', async () => {
  const trader = await createFundedTrader({ usdt: '100' });
  await expect(trader.placeLimitOrder('buy', '1', '100', 31 * DAY)).rejects.toMatchObject({
    code: 'dex_order_expiry_invalid',
  });
});
