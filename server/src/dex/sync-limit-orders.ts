import { getErc20Address, ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { MINUTE } from '@sycee/domain/time';
import { MaxUint256 } from 'ethers';
import type { ContractRead, EvmNode } from '../chains/evm/evm-node';
import { type Context, fromNow } from '../runtime/context';
import { buildAllowanceRead, buildBalanceRead, readTransactionLogs } from './chain-reads';
import { type LimitOrderRow, parseFilledAmount } from './filler';
import { listUnsettledOrders, updateOrder } from './orders';
import type { OrderRow } from './tables';

/** The time allowed for mining a new order's approval, or a fill sent just before the expiry. */
const GRACE_PERIOD_MS = 5 * MINUTE;
const READS_PER_ORDER = 3;
/** The invalidator's value for an order that is fully filled or cancelled. */
const INVALIDATED = MaxUint256;

function buildStateReads({ chain }: EvmNode, { maker, hash, fromToken }: OrderRow): ContractRead[] {
  const makerAsset = getErc20Address(chain, fromToken);
  return [
    {
      to: ORDER_PROTOCOL,
      signature:
        'function rawRemainingInvalidatorForOrder(address, bytes32) view returns (uint256)',
      args: [maker, hash],
    },
    buildBalanceRead(makerAsset, maker),
    buildAllowanceRead(makerAsset, maker, ORDER_PROTOCOL),
  ];
}

/** Only the keeper can fill, so an invalidated order without a mined fill was cancelled. */
async function readOutcome(ctx: Context, node: EvmNode, order: OrderRow) {
  const fills = await ctx.db
    .selectFrom('dexFills')
    .select('hash')
    .where('orderHash', '=', order.hash)
    .execute();
  for (const { hash } of fills) {
    const received = parseFilledAmount(await readTransactionLogs(node, hash));
    if (received !== undefined) return { status: 'filled', received, txHash: hash } as const;
  }
  return { status: 'cancelled', received: null, txHash: null } as const;
}

/**
 * Updates each unsettled limit order from the chain's state, and returns the fillable ones. An
 * order reopens if a reorganisation removes its fill or cancellation.
 */
export async function syncLimitOrders(ctx: Context, node: EvmNode): Promise<LimitOrderRow[]> {
  const orders = await listUnsettledOrders(ctx, node.chain.key, 'limit');
  if (orders.length === 0) return [];
  const { height, finalHeight } = await node.head();
  const reads = orders.flatMap((order) => buildStateReads(node, order));
  const results = await node.read(reads, height);
  const gracePeriodStart = fromNow(ctx, -GRACE_PERIOD_MS);

  const fillableOrders: LimitOrderRow[] = [];
  for (const [index, order] of orders.entries()) {
    const offset = index * READS_PER_ORDER;
    const [invalidator, balance, allowance] = results.slice(offset, offset + READS_PER_ORDER);
    if (!invalidator || !balance || !allowance) continue;
    if (invalidator[0] === INVALIDATED) {
      const closedHeight = order.closedHeight ?? height;
      const settled = closedHeight <= finalHeight;
      if (order.status !== 'filled' || settled) {
        const outcome = await readOutcome(ctx, node, order);
        await updateOrder(ctx, order, { ...outcome, closedHeight, settled });
      }
      continue;
    }
    const isExpired = order.expiresAt <= ctx.clock.now();
    const isFunded = balance[0] >= order.pay && allowance[0] >= order.pay;
    await updateOrder(ctx, order, {
      status: isExpired ? 'expired' : 'open',
      unfunded: !isFunded && order.createdAt < gracePeriodStart,
      settled: order.expiresAt < gracePeriodStart,
      closedHeight: null,
      received: null,
      txHash: null,
    });
    const { signing, cancelRequested } = order;
    if (signing && isFunded && !isExpired && !cancelRequested) {
      fillableOrders.push({ ...order, signing });
    }
  }
  return fillableOrders;
}
