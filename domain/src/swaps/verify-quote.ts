import { type SwapRequest, type SwapTermsView, swapError } from '../api/swaps';
import { getMinimumOutput } from '../dex/slippage';

/** Parses decimal strings into integers with one common scale. */
function toCommonScale(...amounts: string[]): bigint[] {
  const parts = amounts.map((amount) => amount.split('.'));
  const decimals = Math.max(...parts.map(([, fraction = '']) => fraction.length));
  return parts.map(([whole, fraction = '']) => BigInt(`${whole}${fraction.padEnd(decimals, '0')}`));
}

/** Throws unless the untrusted `quote`, from which the app builds its payment, answers `request`. */
export function verifySwapQuote({ onChain, ...request }: SwapRequest, quote: SwapTermsView): void {
  const { from, to, addresses } = quote;
  const [requestedIn, quotedIn] = toCommonScale(request.amount, quote.amountIn);
  const [amountOut = 0n, minimumOut = 0n] = toCommonScale(quote.amountOut, quote.minimumOut);
  const isValid =
    quotedIn === requestedIn &&
    from.asset === request.from &&
    to.asset === request.to &&
    from.chain === (onChain?.fromChain ?? null) &&
    to.chain === (onChain?.toChain ?? null) &&
    addresses?.recipient === onChain?.recipient &&
    addresses?.refund === onChain?.refundAddress &&
    minimumOut >= getMinimumOutput(amountOut, onChain?.slippageBps ?? 0);
  if (!isValid) throw swapError('swap_quote_mismatch');
}
