import { writePaymentRequest } from '@sycee/domain/addresses/write-payment-request';
import { merchantError } from '@sycee/domain/api/merchant-errors';
import type { PublicOrder } from '@sycee/domain/api/merchant-orders';
import type { Chain } from '@sycee/domain/chains/chain';
import { getAmountDue } from '@sycee/domain/merchant/order';
import { toDecimal } from '@sycee/domain/money/units';
import { toChainUnits, wholeUnits } from '../../assets/networks';
import type { Context } from '../../runtime/context';
import { loadAssetLookup } from '../asset-lookup';
import { readCurrentOrder } from '../orders/expire';
import { allocateOrderAddress, listPayableNetworks } from '../orders/networks';
import type { Order } from '../orders/queries';
import { toOrderView } from '../orders/views';

/** How to pay the amount due on one chain. */
export interface ChainInstructions {
  chain: Chain;
  availableChains: Chain[];
  address: string;
  amount: string;
  /** EIP-681 or BIP-21. */
  paymentUri: string;
}

export interface Checkout {
  order: PublicOrder;
  remainingMs: number;
  /** Undefined if nothing is due, or if no chain can take the order. */
  instructions?: ChainInstructions;
}

async function buildInstructions(
  ctx: Context,
  order: Order,
  requestedChain?: string,
): Promise<ChainInstructions | undefined> {
  const due = getAmountDue(order);
  if (due === 0n) return undefined;
  if (order.isOwnerFrozen) throw merchantError('store_unavailable');
  const networks = await listPayableNetworks(ctx, order);
  const findNetwork = (key?: string | null) => networks.find(({ chain }) => chain.key === key);
  const network = findNetwork(requestedChain) ?? findNetwork(order.chain) ?? networks[0];
  if (!network) return undefined;
  const { chain } = network;
  const address = await allocateOrderAddress(ctx, order.id, network);
  const amount = toChainUnits(network, wholeUnits(network, due, 'up'));
  return {
    chain,
    availableChains: networks.map((each) => each.chain),
    address,
    amount: toDecimal(amount, network.decimals),
    paymentUri: writePaymentRequest({ chain, to: address, token: network, amount }),
  };
}

export async function readCheckout(
  ctx: Context,
  orderId: string,
  requestedChain?: string,
): Promise<Checkout> {
  const order = await readCurrentOrder(ctx, orderId);
  return {
    order: toOrderView(ctx, await loadAssetLookup(ctx), order),
    remainingMs: Math.max(0, order.expiresAt.getTime() - ctx.clock.now().getTime()),
    instructions: await buildInstructions(ctx, order, requestedChain),
  };
}
