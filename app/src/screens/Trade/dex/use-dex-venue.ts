import { type DexPair, getTradeTokens, type TradeSide } from '@sycee/domain/dex/pairs';
import { DEFAULT_SLIPPAGE_BPS } from '@sycee/domain/dex/slippage';
import { orRefusal, type SyceeError } from '@sycee/domain/errors';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { pow10, RATE_DECIMALS, rescale, roundToPlaces, toDecimal } from '@sycee/domain/money/units';
import { SECOND } from '@sycee/domain/time';
import { useState } from 'react';
import { computeUnitPrice } from '@/core/dex/format';
import { useDexQuote } from '@/core/dex/use-dex-quote';
import { useLimitOrder } from '@/core/dex/use-limit-order';
import { useMaxInput } from '@/core/dex/use-max-input';
import { useQuotes } from '@/core/prices/use-quotes';
import type { OrderDraft, TradePair } from '../venue';
import { computeOrderTotals } from './order-totals';
import { useDexPair } from './use-dex-pair';

/** The market price is that of a trade of this many whole quote tokens. */
const REFERENCE_QUOTE_TOKENS = 100n;
const MAX_AMOUNT_DECIMALS = 6;

export type DexVenueState = ReturnType<typeof useDexVenue>;

/** Empty text has neither `units` nor an `error`. */
function parseField(text: string, decimals: number): { units?: bigint; error?: SyceeError } {
  if (text.trim() === '') return {};
  const result = orRefusal(() => parsePositiveAmount(text, decimals));
  return typeof result === 'bigint' ? { units: result } : { error: result };
}

function useMarketPrice(pair: DexPair | undefined, side: TradeSide) {
  const { trade, error, refetch } = useDexQuote(
    pair && {
      ...getTradeTokens(pair, side),
      amount: REFERENCE_QUOTE_TOKENS * pow10(pair.quote.decimals),
      fixedSide: side === 'buy' ? 'from' : 'to',
      slippageBps: DEFAULT_SLIPPAGE_BPS,
    },
  );
  if (!pair || !trade) return { error, refetch };
  const baseAmount = toDecimal(
    side === 'buy' ? trade.amountOut : trade.amountIn,
    pair.base.decimals,
  );
  return { price: computeUnitPrice(String(REFERENCE_QUOTE_TOKENS), baseAmount), refetch };
}

/** The price of the chain's native coin in the quote asset. */
function useCoinPrice(pair: DexPair | undefined): number | undefined {
  const { quotes } = useQuotes();
  const coin = quotes.get(pair?.chain.coin.asset ?? '');
  const quote = quotes.get(pair?.quote.asset ?? '');
  return coin && quote?.price ? coin.price / quote.price : undefined;
}

/** The largest base amount that `maxInput`, in base units of the asset paid, covers. */
function useMaxAmount(pair: DexPair | undefined, draft: OrderDraft, maxInput: bigint) {
  const isMarketBuy = draft.venue === 'dex' && draft.kind === 'market' && draft.side === 'buy';
  const { trade } = useDexQuote(
    pair && isMarketBuy && maxInput > 0n
      ? { ...getTradeTokens(pair, 'buy'), amount: maxInput, slippageBps: DEFAULT_SLIPPAGE_BPS }
      : undefined,
  );
  if (!pair) return undefined;
  const { base, quote } = pair;
  if (draft.side === 'sell' && base.contract) return toDecimal(maxInput, base.decimals);

  const formatRounded = (units: bigint) =>
    toDecimal(roundToPlaces(units, base.decimals, MAX_AMOUNT_DECIMALS, 'down'), base.decimals);
  if (draft.side === 'sell') return formatRounded(maxInput);
  if (draft.kind === 'market') return trade && formatRounded(trade.amountOut);
  const price = parseField(draft.price, RATE_DECIMALS).units;
  if (!price) return undefined;
  return formatRounded(
    rescale(maxInput, quote.decimals, base.decimals + RATE_DECIMALS, 'down') / price,
  );
}

export function useDexVenue(pair: TradePair, draft: OrderDraft) {
  const [slippageBps, setSlippageBps] = useState(DEFAULT_SLIPPAGE_BPS);
  const { dexPair, chains, isOffered } = useDexPair(pair, draft);
  const { side } = draft;
  const isLimit = draft.kind === 'limit';
  const tokens = dexPair && getTradeTokens(dexPair, side);
  const amount = parseField(draft.amount, dexPair?.base.decimals ?? RATE_DECIMALS);
  const price = parseField(isLimit ? draft.price : '', RATE_DECIMALS);
  const lifetimeMs = draft.lifetimeSeconds * SECOND;

  const market = useMarketPrice(dexPair, side);
  const coinPrice = useCoinPrice(dexPair);
  const quote = useDexQuote(
    tokens && amount.units && !isLimit
      ? { ...tokens, amount: amount.units, fixedSide: side === 'buy' ? 'to' : 'from', slippageBps }
      : undefined,
  );
  const limit = useLimitOrder(
    dexPair && isLimit
      ? { pair: dexPair, side, amount: amount.units, price: price.units, lifetimeMs }
      : undefined,
  );

  // A limit order spends the uncommitted token balance, plus any native coin that it can wrap.
  const wallet = useMaxInput(tokens?.from);
  const uncommitted = limit.uncommittedBalance;
  function getSpendable(walletUnits: bigint): bigint {
    if (uncommitted === undefined) return walletUnits;
    return tokens?.from.contract ? uncommitted : uncommitted + walletUnits;
  }
  const maxAmount = useMaxAmount(dexPair, draft, getSpendable(wallet.maxInput ?? 0n));
  const balance =
    tokens && wallet.balance !== undefined
      ? toDecimal(getSpendable(wallet.balance), tokens.from.decimals)
      : undefined;

  const order = quote.trade ?? limit.prepared;
  const totals = dexPair && order && computeOrderTotals(dexPair, side, order, coinPrice);
  const failedQuery = [quote, limit, market].find(({ error }) => error);
  // Without a market price, a limit far from the market would skip its confirmation.
  const isPriceCheckable = !isLimit || market.price !== undefined;
  return {
    ...totals,
    isOffered,
    balance,
    maxAmount,
    marketPrice: market.price,
    amountError: amount.error,
    priceError: price.error,
    canReview: order !== undefined && !order.fundsError && isPriceCheckable,
    paidToken: tokens?.from,
    chains,
    slippageBps,
    setSlippageBps,
    trade: quote.trade,
    isQuoting: quote.isLoading,
    limitOrder: limit.prepared,
    failedQuery,
  };
}
