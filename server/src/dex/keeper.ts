import { getDexContracts, getErc20Address } from '@sycee/domain/dex/contracts';
import { encodeRouterSwap, ROUTER_BALANCE } from '@sycee/domain/dex/router';
import { DEFAULT_SLIPPAGE_BPS, getMinimumOutput } from '@sycee/domain/dex/slippage';
import { hasCode } from '@sycee/domain/errors';
import type { EvmFacts } from '@sycee/domain/evm/facts';
import { type EvmPlan, type EvmSender, evmFee, planEvmCall } from '@sycee/domain/evm/plan';
import { divide, greatest } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import type { EvmNode } from '../chains/evm/evm-node';
import { type Context, fromNow } from '../runtime/context';
import { readFeeFacts } from './chain-reads';
import { type CrossedPair, listCrossedPairs } from './crossed-orders';
import {
  type KeeperContext,
  listThrottledUsers,
  type PlannedFill,
  processPendingFill,
  sendFill,
} from './fill-transactions';
import { buildFillCall, type LimitOrderRow } from './filler';
import { type Pool, readPaths } from './pools';
import { estimatePath, quotePaths, selectBestPath } from './routing';
import { getKeeper } from './settings';
import { syncDueOrders, syncLimitOrders } from './sync-limit-orders';
import type { OrderRow } from './tables';

/** A lower bound on a fill's gas. An order whose surplus is below its cost is not simulated. */
const MIN_FILL_GAS = '200000';
const RETRY_DELAY_MS = MINUTE;

/** The cost of `MIN_FILL_GAS`, in the native coin and in the order's taker asset. */
interface MinGasCost {
  inCoin: bigint;
  inTakerAsset: bigint;
}

const buildSender = ({ node, keeper }: KeeperContext, facts: EvmFacts): EvmSender => ({
  chain: node.chain,
  from: keeper.address,
  facts,
  speed: 'fast',
});

async function quoteMinGasCost(
  context: KeeperContext,
  takerAsset: string,
): Promise<MinGasCost | undefined> {
  const { node, keeper } = context;
  const { wrappedCoin } = getDexContracts(node.chain);
  const facts = await readFeeFacts(node, keeper.address);
  const inCoin = greatest(1n, evmFee(buildSender(context, { ...facts, gas: MIN_FILL_GAS })).fee);
  if (takerAsset === wrappedCoin) return { inCoin, inTakerAsset: inCoin };
  const paths = await readPaths(node, takerAsset, wrappedCoin);
  const best = selectBestPath(await quotePaths(node, paths, { fixedSide: 'to', amount: inCoin }));
  return best && { inCoin, inTakerAsset: best.amountIn };
}

/** Sets `retryAt`. Returns false if the maker has requested a cancel since `order` was read. */
async function recordFillAttempt(ctx: Context, order: LimitOrderRow): Promise<boolean> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('dexOrders')
    .set({ retryAt: fromNow(ctx, RETRY_DELAY_MS) })
    .where((row) => row.and({ id: order.id, cancelRequested: false }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Undefined unless the pools' output covers `order.minimum` plus the simulated gas cost. */
async function planFill(
  context: KeeperContext,
  order: LimitOrderRow,
  paths: Pool[][],
  minGasCost: MinGasCost,
): Promise<EvmPlan | undefined> {
  const { ctx, node, keeper } = context;
  const { chain } = node;
  const quotes = await quotePaths(node, paths, { fixedSide: 'from', amount: order.pay });
  const best = selectBestPath(quotes);
  if (!best || best.amountOut < order.minimum + minGasCost.inTakerAsset) return undefined;

  // The slippage bound limits how much of the maker's surplus a sandwich attack can extract.
  const slippageBound = getMinimumOutput(best.amountOut, DEFAULT_SLIPPAGE_BPS);
  const buildCall = (gasFee: bigint) => {
    const swap = {
      chain,
      from: { contract: getErc20Address(chain, order.fromToken) },
      to: { contract: getErc20Address(chain, order.toToken) },
      route: best.path,
      amountIn: ROUTER_BALANCE,
      minimumOut: greatest(order.minimum + gasFee, slippageBound),
    };
    const swapData = encodeRouterSwap(swap, order.signing.filler, ctx.clock.now().getTime());
    return buildFillCall(chain, order, swapData, gasFee);
  };
  try {
    const facts = await node.callFacts(keeper.address, buildCall(minGasCost.inTakerAsset));
    const sender = buildSender(context, facts);
    const gasFee = divide(evmFee(sender).fee * minGasCost.inTakerAsset, minGasCost.inCoin, 'up');
    if (best.amountOut < order.minimum + gasFee) return undefined;
    return planEvmCall({ ...sender, call: buildCall(gasFee) });
  } catch (error) {
    if (!hasCode(error, 'would_revert', 'fee_too_high')) throw error;
    ctx.log.warn({ err: error, orderId: order.id }, 'fill simulation failed');
    await recordFillAttempt(ctx, order);
    return undefined;
  }
}

/** Plans the oldest fillable order of one pair. */
async function findFill(
  context: KeeperContext,
  { takerAsset, paths, orders }: CrossedPair,
  throttledUsers: Set<string>,
): Promise<PlannedFill | undefined> {
  const { ctx, node } = context;
  const hasSurplus = ({ pay, minimum }: OrderRow, surplus: bigint) =>
    paths.some(
      (path) => estimatePath(path, { fixedSide: 'from', amount: pay }) >= minimum + surplus,
    );

  const candidates = orders.filter(
    (order) => !throttledUsers.has(order.userId) && hasSurplus(order, 0n),
  );
  if (candidates.length === 0) return undefined;
  const minGasCost = await quoteMinGasCost(context, takerAsset);
  if (!minGasCost) return undefined;
  const profitableOrders = candidates.filter((order) => hasSurplus(order, minGasCost.inTakerAsset));
  // Synced again, because the stored state trails the chain by the scanner's lag.
  for (const order of await syncLimitOrders(ctx, node, profitableOrders)) {
    const plan = await planFill(context, order, paths, minGasCost);
    if (plan && (await recordFillAttempt(ctx, order))) return { plan, orderHash: order.hash };
  }
  return undefined;
}

/** Syncs the chain's limit orders that are due, then sends at most one fill. */
export async function runKeeper(ctx: Context, node: EvmNode): Promise<void> {
  const keeper = getKeeper(ctx);
  const context = keeper && { ctx, node, keeper };
  await syncDueOrders(ctx, node);
  if (!context || (await processPendingFill(context)) === 'pending') return;
  const crossedPairs = await listCrossedPairs(ctx, node);
  if (crossedPairs.length === 0) return;
  const throttledUsers = await listThrottledUsers(ctx, node.chain.key);
  for (const crossedPair of crossedPairs) {
    const fill = await findFill(context, crossedPair, throttledUsers);
    if (fill) return sendFill(context, fill);
  }
}
