import { merchantError } from '@sycee/domain/api/merchant-errors';
import { toDecimal } from '@sycee/domain/money/units';
import { type Network, networksOf, requireNetwork } from '../../assets/networks';
import { scanStates } from '../../chains/scan-state';
import { allocateAddress } from '../../custody/addresses';
import type { Context } from '../../runtime/context';
import type { OrderRow } from '../tables';

export const ORDER_ADDRESS_PURPOSE = 'merchant';

type OrderAmount = Pick<OrderRow, 'asset' | 'amount'>;

/** The networks whose scanner has started and whose minimum deposit the order reaches. */
export async function listPayableNetworks(ctx: Context, order: OrderAmount): Promise<Network[]> {
  const scanPositions = await scanStates(ctx);
  return (await networksOf(ctx)).filter(
    ({ asset, chain, minDeposit }) =>
      asset.id === order.asset && order.amount >= minDeposit && scanPositions.has(chain.key),
  );
}

/** The requested network, or else the first payable one. Undefined leaves only balance payments. */
export async function selectNetwork(ctx: Context, order: OrderAmount, chainKey?: string) {
  if (chainKey === undefined) return (await listPayableNetworks(ctx, order))[0];
  const network = await requireNetwork(ctx, order.asset, chainKey);
  const { asset, chain, minDeposit } = network;
  if (order.amount >= minDeposit) return network;
  throw merchantError('payment_order_below_minimum', {
    chain: chain.name,
    min: toDecimal(minDeposit, asset.decimals),
    symbol: asset.symbol,
  });
}

export const allocateOrderAddress = (ctx: Context, orderId: string, { chain }: Network) =>
  allocateAddress(ctx, chain.key, { purpose: ORDER_ADDRESS_PURPOSE, ownerId: orderId });
