import type { ExchangePair, OrderBook } from '@sycee/domain/api/exchange';
import { priceError } from '@sycee/domain/api/prices';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { exchangeError } from '@sycee/domain/exchange/errors';
import {
  calculateMaxAmount,
  type EstimateInput,
  estimateOrder,
} from '@sycee/domain/exchange/estimate';
import {
  calculateAveragePrice,
  calculateGuardPrice,
  type PairRules,
  parseOrderAmount,
  parseOrderPrice,
  parsePairRules,
  requireMinTotal,
} from '@sycee/domain/exchange/pair';
import type { ExchangePolicy } from '@sycee/domain/exchange/policy';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import type { OrderDraft } from '../venue';

/** A valid draft, priced against the book. Amounts are decimal strings. */
export interface PricedOrder {
  amount: string;
  /** The guard price for a market order. */
  limitPrice: string;
  immediateAmount: string;
  /** False for a market order that the book cannot fill completely. */
  isFullyPriced: boolean;
  averagePrice: string;
  fee: string;
  netTotal: string;
}

export interface DraftEvaluation {
  order?: PricedOrder;
  maxAmount?: string;
  amountError?: SyceeError;
  priceError?: SyceeError;
}

interface MarketState {
  listing: ExchangePair;
  policy: ExchangePolicy;
  book: OrderBook;
  /** In the asset paid. */
  balance: string;
}

function resolveLimitPrice(pair: PairRules, draft: OrderDraft, { book, policy }: MarketState) {
  if (draft.kind === 'limit') return parseOrderPrice(pair, draft.price);
  if (!book.marketPrice) throw priceError('price_unavailable', { symbol: pair.base.symbol });
  const marketPrice = parseAmount(book.marketPrice, RATE_DECIMALS);
  return calculateGuardPrice(pair, draft.side, marketPrice, policy.priceGuardBps);
}

function priceOrder(input: EstimateInput, amountText: string): PricedOrder {
  const { pair, limitPrice } = input;
  const amount = parseOrderAmount(pair, amountText);
  requireMinTotal(pair, amount, limitPrice);
  const { immediateAmount, pricedAmount, total, fee, netTotal } = estimateOrder(input, amount);
  if (pricedAmount === 0n) throw exchangeError('no_liquidity');
  return {
    amount: toDecimal(amount, pair.base.decimals),
    limitPrice: toDecimal(limitPrice, RATE_DECIMALS),
    immediateAmount: toDecimal(immediateAmount, pair.base.decimals),
    isFullyPriced: pricedAmount === amount,
    averagePrice: toDecimal(calculateAveragePrice(pair, pricedAmount, total), RATE_DECIMALS),
    fee: toDecimal(fee, pair.quote.decimals),
    netTotal: toDecimal(netTotal, pair.quote.decimals),
  };
}

/** Applies the server's rules to `draft`. A form that is still empty has no errors. */
export function evaluateDraft(draft: OrderDraft, market: MarketState): DraftEvaluation {
  const { side, kind } = draft;
  const { listing, policy, book, balance } = market;
  const pair = parsePairRules(listing);
  const limitPrice = orRefusal(() => resolveLimitPrice(pair, draft, market));
  if (limitPrice instanceof SyceeError) {
    if (kind === 'market') return draft.amount ? { amountError: limitPrice } : {};
    return draft.amount || draft.price ? { priceError: limitPrice } : {};
  }

  const levels = (side === 'buy' ? book.asks : book.bids).map((level) => ({
    price: parseAmount(level.price, RATE_DECIMALS),
    amount: parseAmount(level.amount, pair.base.decimals),
  }));
  const input = { pair, policy, side, kind, limitPrice, levels };
  const paidDecimals = (side === 'buy' ? pair.quote : pair.base).decimals;
  const maxAmount = toDecimal(
    calculateMaxAmount(input, parseAmount(balance, paidDecimals)),
    pair.base.decimals,
  );
  if (!draft.amount) return { maxAmount };
  const order = orRefusal(() => priceOrder(input, draft.amount));
  return order instanceof SyceeError ? { maxAmount, amountError: order } : { maxAmount, order };
}
