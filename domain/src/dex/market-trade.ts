import { MaxUint256 } from 'ethers';
import type { DexQuote } from '../api/dex';
import type { EvmChain } from '../chains/chain';
import { evmError } from '../evm/errors';
import type { EvmFacts } from '../evm/facts';
import type { EvmPlan } from '../evm/plan';
import { toDecimal } from '../money/units';
import type { Token } from '../tokens/token';
import { checkToken } from '../tokens/verified';
import { getDexContracts, getErc20Address, listIntermediateTokens } from './contracts';
import { dexError } from './errors';
import { estimateRouteGas, type Hop } from './route';
import { encodeRouterSwap } from './router';
import { getMinimumOutput, slippageSchema } from './slippage';
import {
  buildApprovalSteps,
  buildUnwrapStep,
  buildWrapStep,
  type PricedSteps,
  planSteps,
  priceSteps,
  type Step,
} from './steps';

/** The user's input. No field comes from the quote. */
export interface MarketRequest {
  chain: EvmChain;
  /** The address that pays and receives. */
  owner: string;
  from: Token;
  to: Token;
  /** In base units of the token that `fixedSide` names. */
  amount: bigint;
  fixedSide: 'from' | 'to';
  slippageBps: number;
}

interface MarketTerms extends Omit<MarketRequest, 'amount' | 'fixedSide'> {
  amountIn: bigint;
  amountOut: bigint;
  minimumOut: bigint;
  route: Hop[];
  priceImpactBps: number;
}

/** A validated quote, as the user reviews it. */
export type MarketTrade = MarketTerms & PricedSteps;

function isRouteAllowed({ chain, from, to }: MarketRequest, route: Hop[]): boolean {
  const tokenOut = getErc20Address(chain, to);
  if (getErc20Address(chain, from) === tokenOut) return route.length === 0;
  const intermediateTokens = listIntermediateTokens(chain);
  return (
    route.at(-1)?.tokenOut === tokenOut &&
    route.slice(0, -1).every((hop) => intermediateTokens.includes(hop.tokenOut))
  );
}

function validateQuote(request: MarketRequest, quote: DexQuote): MarketTerms {
  const { amount, fixedSide, ...terms } = request;
  const { route, priceImpactBps } = quote;
  checkToken(request.chain, request.from);
  checkToken(request.chain, request.to);
  const amountIn = BigInt(quote.amountIn);
  const amountOut = BigInt(quote.amountOut);
  const isWrapping = route.length === 0;
  const isValid =
    (fixedSide === 'from' ? amountIn : amountOut) === amount &&
    [amountIn, amountOut].every((units) => units > 0n && units <= MaxUint256) &&
    (!isWrapping || amountIn === amountOut) &&
    isRouteAllowed(request, route);
  if (!isValid) throw dexError('dex_quote_mismatch');
  const slippageBps = slippageSchema.parse(request.slippageBps);
  const minimumOut = isWrapping ? amountOut : getMinimumOutput(amountOut, slippageBps);
  return { ...terms, amountIn, amountOut, minimumOut, route, priceImpactBps };
}

function buildSwapSteps(terms: MarketTerms, allowance: string | null, nowMs: number): Step[] {
  const { chain, from, route, amountIn } = terms;
  if (route.length === 0) {
    return [from.contract ? buildUnwrapStep(chain, amountIn) : buildWrapStep(chain, amountIn)];
  }
  const { router } = getDexContracts(chain);
  const data = encodeRouterSwap(terms, terms.owner, nowMs);
  const call = { to: router, value: from.contract ? 0n : amountIn, data };
  return [
    ...(from.contract ? buildApprovalSteps(from.contract, router, amountIn, allowance) : []),
    { kind: 'swap', call, amount: amountIn, estimatedGas: estimateRouteGas(route) },
  ];
}

/** Validates the untrusted `quote` against `request`, and prices each transaction of the trade. */
export function prepareMarketTrade(
  request: MarketRequest,
  quote: DexQuote,
  nowMs: number,
): MarketTrade {
  const terms = validateQuote(request, quote);
  const pricedSteps = priceSteps(
    { chain: request.chain, from: request.owner, facts: quote.facts, speed: 'normal' },
    buildSwapSteps(terms, quote.allowance, nowMs),
  );
  const fundsError =
    terms.amountIn > BigInt(quote.balance)
      ? evmError('insufficient_funds')
      : pricedSteps.fundsError;
  return { ...terms, ...pricedSteps, fundsError };
}

/**
 * Plans the transactions of the reviewed `trade`. The `current` state can abort the trade or remove
 * an approval, but cannot change its amounts, route, recipient or fee cap.
 */
export function planMarketTrade(
  trade: MarketTrade,
  current: { quote: DexQuote; facts: EvmFacts; nowMs: number },
): EvmPlan[] {
  const { quote, facts, nowMs } = current;
  if (BigInt(quote.amountOut) < trade.minimumOut) throw dexError('dex_price_changed');
  if (BigInt(quote.balance) < trade.amountIn) throw evmError('insufficient_funds');
  const steps = buildSwapSteps(trade, quote.allowance, nowMs);
  if (steps.length > trade.steps.length) throw dexError('dex_fee_changed');
  return planSteps(trade.sender, steps, facts);
}

/** The terms of `trade` as fields of the `registerDexTrade` request. */
export const serializeMarketTrade = ({ from, to, ...trade }: MarketTrade) => ({
  from: from.id,
  to: to.id,
  pay: toDecimal(trade.amountIn, from.decimals),
  expected: toDecimal(trade.amountOut, to.decimals),
  minimum: toDecimal(trade.minimumOut, to.decimals),
});
