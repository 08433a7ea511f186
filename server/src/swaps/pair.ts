import { RATE_ONE } from '@sycee/domain/convert/rates';
import type { Asset } from '@sycee/domain/money/asset';
import { priceSwap, type SwapAmounts } from '@sycee/domain/swaps/price-swap';
import { requireActiveAsset } from '../assets/listed-assets';
import { type Network, requireNetwork } from '../assets/networks';
import { selectRate } from '../convert/select-rate';
import { requireWithdrawalsOpen } from '../custody/destination';
import { requireUsdPrice } from '../prices/sound-prices';
import type { Context } from '../runtime/context';
import type { ChainRoute, SwapTerms } from './terms';

export interface SwapNetworks {
  source: Network;
  destination: Network;
}

export interface SwapPair {
  from: Asset;
  to: Asset;
  /** Null for a swap of custodial balances. */
  networks: SwapNetworks | null;
}

interface PairIds extends Pick<SwapTerms, 'fromAsset' | 'toAsset'> {
  route?: Pick<ChainRoute, 'fromChain' | 'toChain'> | null;
}

/** Throws if an asset is unlisted or paused, or if a network could not send a payout or a refund. */
export async function requireOpenPair(ctx: Context, ids: PairIds): Promise<SwapPair> {
  const from = await requireActiveAsset(ctx, ids.fromAsset);
  const to = await requireActiveAsset(ctx, ids.toAsset);
  if (!ids.route) return { from, to, networks: null };
  const source = await requireNetwork(ctx, from.id, ids.route.fromChain);
  const destination = await requireNetwork(ctx, to.id, ids.route.toChain);
  await requireWithdrawalsOpen(ctx, source);
  await requireWithdrawalsOpen(ctx, destination);
  return { from, to, networks: { source, destination } };
}

/** Throws `price_unavailable` unless both assets have a sound price or are the same asset. */
export async function requireRate(ctx: Context, { from, to }: SwapPair): Promise<bigint> {
  if (from.id === to.id) return RATE_ONE;
  return selectRate('sell', await requireUsdPrice(ctx, from), await requireUsdPrice(ctx, to));
}

export function computeAmounts(
  { from, to, networks }: SwapPair,
  terms: Pick<SwapTerms, 'amountIn' | 'rate' | 'feeBasisPoints' | 'networkFee'>,
): SwapAmounts {
  const precision = Math.min(to.precision, networks?.destination.decimals ?? to.decimals);
  return priceSwap({ ...terms, from, to: { decimals: to.decimals, precision } }, terms.amountIn);
}
