import type { DexQuote } from '@sycee/domain/api/dex';
import { getDexContracts, getErc20Address } from '@sycee/domain/dex/contracts';
import { dexError } from '@sycee/domain/dex/errors';
import { estimateRouteGas } from '@sycee/domain/dex/route';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { atRate } from '@sycee/domain/money/units';
import { soundPrice } from '../prices/sound-prices';
import type { Context } from '../runtime/context';
import { readPaths } from './pools';
import {
  computePriceImpactBps,
  type PathQuote,
  quotePaths,
  selectBestPath,
  type TradeSize,
} from './routing';
import { readFunds, type Trade } from './trade';

async function quoteAllPaths({ node, from, to }: Trade, size: TradeSize): Promise<PathQuote[]> {
  const tokenIn = getErc20Address(node.chain, from);
  const tokenOut = getErc20Address(node.chain, to);
  if (tokenIn === tokenOut) return [{ path: [], amountIn: size.amount, amountOut: size.amount }];
  return quotePaths(node, await readPaths(node, tokenIn, tokenOut), size);
}

/** Takes two round trips: pool states, then the quoter. Funds and fees are read concurrently. */
export async function quoteTrade(
  ctx: Context,
  trade: Trade,
  { fixedSide, amount }: { fixedSide: TradeSize['fixedSide']; amount: string },
): Promise<DexQuote> {
  const { from, to } = trade;
  const { chain } = trade.node;
  const size = { fixedSide, amount: parsePositiveAmount(amount, trade[fixedSide].decimals) };
  const quotedToken = fixedSide === 'from' ? to : from;
  const [quotes, funds, coinPrice] = await Promise.all([
    quoteAllPaths(trade, size),
    readFunds(ctx, trade, from.contract, getDexContracts(chain).router),
    quotedToken.asset ? soundPrice(ctx, chain.coin.asset, quotedToken.asset) : undefined,
  ]);

  // Without a `coinPrice`, paths are ranked by amount alone.
  const gasPrice = BigInt(funds.facts.baseFee) + BigInt(funds.facts.tips.normal);
  const best = selectBestPath(quotes, (path) => {
    const gasCost = estimateRouteGas(path) * gasPrice;
    return atRate(gasCost, chain.coin.decimals, coinPrice ?? 0n, quotedToken.decimals, 'up');
  });
  if (!best) throw dexError('dex_no_route', { from: from.symbol, to: to.symbol });
  return {
    ...funds,
    amountIn: String(best.amountIn),
    amountOut: String(best.amountOut),
    route: best.path.map(({ version, fee, tokenOut }) => ({ version, fee, tokenOut })),
    priceImpactBps: computePriceImpactBps(best),
  };
}
