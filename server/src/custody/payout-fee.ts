import { ledgerError } from '@sycee/domain/api/ledger';
import { percentOf } from '@sycee/domain/evm/plan';
import { atRate, roundToPlaces } from '@sycee/domain/money/units';
import type { Network } from '../assets/networks';
import type { Money } from '../ledger/activity';
import { soundPrice } from '../prices/sound-prices';
import type { Context } from '../runtime/context';
import { type Destination, readDestination, requireWithdrawalsOpen } from './destination';
import { openTreasury, type Treasury } from './treasury';

/** A quote outlasts this much of a rise in the network's fee. */
const QUOTED_PERCENT = 125n;

export interface PayoutFee extends Money, Destination {
  /** What the gas costs now. An earlier quote holds while it is no lower than this. */
  floor: bigint;
  /** The least that can be sent, in the asset that is paid out. */
  minimum: bigint;
  /** The EVM gas units that `amount` was priced for. */
  quotedGas?: number;
}

/** What gas is worth in the network's asset. Undefined if either has no sound price. */
export async function gasInAsset({ ctx, networks }: Treasury, { asset }: Network, gas: bigint) {
  const coin = networks.coin.asset;
  if (asset.id === coin.id) return gas;
  const rate = await soundPrice(ctx, coin.id, asset.id);
  return rate === undefined ? undefined : atRate(gas, coin.decimals, rate, asset.decimals, 'up');
}

/** The hot wallet, or for an item the address where it arrived. */
export async function payerOf({ ctx, chain, hot }: Treasury, network: Network): Promise<string> {
  if (network.itemId === undefined) return hot;
  const pocket = await ctx.db
    .selectFrom('custodyPockets')
    .select('address')
    .where((where) => where.and({ chain: chain.key, asset: network.asset.id }))
    .where('amount', '>', 0n)
    .executeTakeFirst();
  if (!pocket) throw ledgerError('insufficient_funds');
  return pocket.address;
}

/** Refuses a paused asset and a bad address. It asks the node, so call it before a transaction. */
export async function quotePayoutFee(
  ctx: Context,
  network: Network,
  to: string,
): Promise<PayoutFee> {
  const destination = await readDestination(ctx, network, to);
  await requireWithdrawalsOpen(ctx, network);
  if (destination.payee) {
    return { ...destination, asset: network.asset, amount: 0n, floor: 0n, minimum: 0n };
  }
  const treasury = await openTreasury(ctx, network.chain);
  const { rail, networks } = treasury;
  const from = await payerOf(treasury, network);
  const { fee: gas, gasUnits } = await rail.estimate({ network, from, to: destination.address });
  const paidIn = network.itemId === undefined ? network : networks.coin;
  const { asset, flatFee } = paidIn;
  const cost = await gasInAsset(treasury, paidIn, gas);
  const quoted = cost === undefined ? flatFee : percentOf(cost, QUOTED_PERCENT);
  return {
    ...destination,
    asset,
    amount: roundToPlaces(quoted, asset.decimals, Math.min(asset.precision, paidIn.decimals), 'up'),
    floor: cost ?? flatFee,
    minimum: rail.minimum(network, destination.address),
    quotedGas: gasUnits,
  };
}
