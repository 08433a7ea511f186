import { QUOTE_LIFE_MS } from '@sycee/domain/api/convert';
import { custodyError } from '@sycee/domain/api/custody';
import { priceError } from '@sycee/domain/api/prices';
import { type SwapQuote, type SwapRequest, swapError } from '@sycee/domain/api/swaps';
import type { Chain } from '@sycee/domain/chains/chain';
import { chainError } from '@sycee/domain/chains/chains';
import type { ConvertPolicy } from '@sycee/domain/convert/policy';
import { getMinimumOutput } from '@sycee/domain/dex/slippage';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { roundToPlaces, toDecimal } from '@sycee/domain/money/units';
import { toLedgerUnits } from '../assets/networks';
import { confirmationsOf, isFollowing, scanStateOf } from '../chains/scan-state';
import type { Customer } from '../convert/admit';
import { convertPolicy, limitQuoteRate } from '../convert/policy';
import { readTallies } from '../convert/tallies';
import { deriveAddress } from '../custody/addresses';
import { readDestination } from '../custody/destination';
import { quotePayoutFee } from '../custody/payout-fee';
import { newId } from '../db/ids';
import type { Money } from '../ledger/activity';
import { USD_DECIMALS, usdValue } from '../prices/sound-prices';
import { type Context, fromNow } from '../runtime/context';
import { findObstacle, listTallyKeys } from './admission';
import {
  computeAmounts,
  requireOpenPair,
  requireRate,
  type SwapNetworks,
  type SwapPair,
} from './pair';
import { toAddressOwner } from './records';
import { type ChainRoute, encodeQuoteId, type SwapTerms } from './terms';
import { toTermsView } from './views';

/** How the output reaches the user. */
interface Delivery {
  route: ChainRoute | null;
  networkFee: bigint;
  /** The smallest output that can be delivered. */
  dustLimit: bigint;
  estimatedSeconds: number;
}

const LEDGER_DELIVERY: Delivery = {
  route: null,
  networkFee: 0n,
  dustLimit: 1n,
  estimatedSeconds: 0,
};

/** Throws `chain_unreachable` while the scanner is not following `chain`. */
async function estimateFinalitySeconds(ctx: Context, chain: Chain): Promise<number> {
  const scan = await scanStateOf(ctx, chain.key);
  if (!scan || !isFollowing(ctx, chain, scan)) {
    throw chainError('chain_unreachable', { chain: chain.name });
  }
  return Math.ceil(confirmationsOf(chain, scan, scan.height).needed * chain.blockSeconds);
}

async function planDelivery(
  ctx: Context,
  swapId: string,
  { source, destination }: SwapNetworks,
  addresses: Pick<ChainRoute, 'recipient' | 'refundAddress'>,
): Promise<Delivery> {
  const paymentSeconds = await estimateFinalitySeconds(ctx, source.chain);
  const payoutSeconds = await estimateFinalitySeconds(ctx, destination.chain);
  const refund = await readDestination(ctx, source, addresses.refundAddress);
  const payout = await quotePayoutFee(ctx, destination, addresses.recipient);
  if (refund.payee || payout.payee) throw custodyError('withdrawal_address_refused');
  return {
    route: {
      fromChain: source.chain.key,
      toChain: destination.chain.key,
      depositAddress: deriveAddress(ctx, source.chain, toAddressOwner(swapId)),
      recipient: payout.address,
      refundAddress: refund.address,
      quotedGas: payout.quotedGas,
    },
    networkFee: payout.amount,
    dustLimit: payout.minimum,
    estimatedSeconds: paymentSeconds + payoutSeconds,
  };
}

function parseAmountIn({ from, networks }: SwapPair, text: string): bigint {
  if (!networks) return parsePositiveAmount(text, from.decimals);
  const { source } = networks;
  const amount = toLedgerUnits(source, parsePositiveAmount(text, source.decimals));
  if (amount < source.minDeposit) {
    const minimum = toDecimal(source.minDeposit, from.decimals);
    throw swapError('swap_below_minimum', { minimum, symbol: from.symbol });
  }
  return amount;
}

/** Returns the value of `input` in US cents. */
async function requireMinimumValue(ctx: Context, input: Money, policy: ConvertPolicy) {
  const usdCents = await usdValue(ctx, input);
  if (usdCents === undefined) throw priceError('price_unavailable', { symbol: input.asset.symbol });
  if (usdCents < policy.minimum) {
    const minimum = toDecimal(BigInt(policy.minimum), USD_DECIMALS);
    throw swapError('swap_below_minimum', { minimum, symbol: 'USD' });
  }
  return usdCents;
}

export async function createQuote(
  ctx: Context,
  user: Customer,
  request: SwapRequest,
): Promise<SwapQuote> {
  const { from: fromAsset, to: toAsset, onChain } = request;
  if (fromAsset === toAsset && onChain?.fromChain === onChain?.toChain) {
    throw swapError('swap_same_token');
  }
  const policy = await convertPolicy.read(ctx);
  await limitQuoteRate(ctx, user.id, policy);

  const id = newId();
  const pair = await requireOpenPair(ctx, { fromAsset, toAsset, route: onChain });
  const { from, to, networks } = pair;
  const amountIn = parseAmountIn(pair, request.amount);
  const usdCents = await requireMinimumValue(ctx, { asset: from, amount: amountIn }, policy);
  const { route, networkFee, dustLimit, estimatedSeconds } =
    networks && onChain ? await planDelivery(ctx, id, networks, onChain) : LEDGER_DELIVERY;

  const rate = await requireRate(ctx, pair);
  const pricing = { amountIn, rate, feeBasisPoints: policy.feeBasisPoints, networkFee };
  const amounts = computeAmounts(pair, pricing);
  const exactMinimum = getMinimumOutput(amounts.amountOut, onChain?.slippageBps ?? 0);
  if (exactMinimum < dustLimit) throw swapError('swap_too_small');
  const minimumOut = roundToPlaces(exactMinimum, to.decimals, to.precision, 'up');
  const terms: SwapTerms = {
    id,
    fromAsset,
    toAsset,
    route,
    usdCents,
    minimumOut,
    ...pricing,
    ...amounts,
  };

  const tallies = await readTallies(ctx, listTallyKeys(user.id, terms));
  const obstacle = await findObstacle(ctx, user, { pair, terms, policy, tallies });
  const expiresAt = fromNow(ctx, QUOTE_LIFE_MS);
  return {
    ...(await toTermsView(ctx, terms)),
    quoteId: encodeQuoteId(ctx, user.id, { terms, expiresAt }),
    expiresAt: expiresAt.toISOString(),
    validForMs: QUOTE_LIFE_MS,
    estimatedSeconds,
    obstacle: obstacle?.refusal ?? null,
  };
}
