import { hexlify, SigningKey } from 'ethers';
import type { DexOrder, OrderFacts } from '../api/dex';
import type { EvmChain } from '../chains/chain';
import { evmError } from '../evm/errors';
import type { EvmFacts } from '../evm/facts';
import type { EvmPlan } from '../evm/plan';
import type { PrivateKeyAt } from '../keys/account-keys';
import { amountError, parseAmount } from '../money/parse-amount';
import { atRate, least, sum, toDecimal } from '../money/units';
import { DAY } from '../time';
import { checkToken } from '../tokens/verified';
import { getErc20Address, ORDER_PROTOCOL } from './contracts';
import { dexError } from './errors';
import {
  buildCancelCall,
  hashOrder,
  isSignedByMaker,
  type LimitOrder,
  type OrderTerms,
  verifyOrderSignature,
} from './order-protocol';
import { type DexPair, getTradeTokens, type TradeSide } from './pairs';
import {
  buildApprovalSteps,
  buildWrapStep,
  type PricedSteps,
  planSteps,
  priceSteps,
  SIMPLE_CALL_GAS,
  type Step,
} from './steps';

export const MAX_ORDER_LIFETIME_MS = 30 * DAY;
export const ORDER_SALT_BYTES = 12;
const TYPICAL_FILL_GAS = 300_000n;
// The protocol multiplies the two amounts, so each must fit in 128 bits.
const MAX_ORDER_UNITS = (1n << 128n) - 1n;

export interface LimitRequest {
  pair: DexPair;
  side: TradeSide;
  /** In base units of `pair.base`. */
  amount: bigint;
  /** Of one `pair.base` in `pair.quote`, with `RATE_DECIMALS` decimals. */
  price: bigint;
  maker: string;
  expiresAt: Date;
}

type ListedOrder = Pick<DexOrder, 'from' | 'to' | 'pay' | 'minimum' | 'expiresAt' | 'signing'>;
type UnsignedOrder = Omit<LimitOrder, 'salt'>;
type SignedOrder = LimitOrder & { signature: string };

/** An unsigned order and the transactions that fund it, as the user reviews them. */
export interface PreparedLimitOrder extends PricedSteps {
  order: UnsignedOrder;
  /** The other orders that the approval covers. `planOrderFunding` verifies their signatures. */
  coveredOrders: SignedOrder[];
  /** The fill's estimated gas cost in the native coin, which the pools must pay above `minimum`. */
  fillFee: bigint;
}

/** Rounds the quote amount in the maker's favour, so the signed price is never worse than `price`. */
function getOrderTerms(request: LimitRequest): OrderTerms {
  const { pair, side, amount, price, maker, expiresAt } = request;
  const rounding = side === 'buy' ? 'down' : 'up';
  const total = atRate(amount, pair.base.decimals, price, pair.quote.decimals, rounding);
  const amounts =
    side === 'buy' ? { pay: total, minimum: amount } : { pay: amount, minimum: total };
  return { chain: pair.chain, maker, expiresAt, ...getTradeTokens(pair, side), ...amounts };
}

/** Rebuilds the distinct, unexpired `openOrders` with the chain, maker and maker asset of `terms`. */
function listCoveredOrders(terms: OrderTerms, { openOrders }: OrderFacts, deviceNowMs: number) {
  const orders = openOrders.map(
    ({ to, pay, minimum, expiresAt, signing }): SignedOrder => ({
      ...signing,
      ...terms,
      to,
      pay: BigInt(pay),
      minimum: BigInt(minimum),
      expiresAt: new Date(expiresAt),
    }),
  );
  const ordersBySalt = new Map(orders.map((order) => [BigInt(order.salt), order]));
  return [...ordersBySalt.values()].filter(({ expiresAt }) => expiresAt.getTime() > deviceNowMs);
}

/** Open orders share one allowance, so the approval is for `coveredOrders` plus `pay`. */
function buildFundingSteps(
  { chain, from, pay }: OrderTerms,
  facts: OrderFacts,
  coveredOrders: SignedOrder[],
): Step[] {
  const requiredAmount = sum(coveredOrders.map((order) => order.pay)) + pay;
  const shortfall = requiredAmount - BigInt(facts.balance);
  const contract = getErc20Address(chain, from);
  return [
    ...(!from.contract && shortfall > 0n ? [buildWrapStep(chain, least(shortfall, pay))] : []),
    ...buildApprovalSteps(contract, ORDER_PROTOCOL, requiredAmount, facts.allowance),
  ];
}

/** A native coin has no such error: its shortfall is wrapped, which `priceSteps` checks. */
function findTokenBalanceError({ from, pay }: OrderTerms, { balance, committed }: OrderFacts) {
  if (!from.contract) return undefined;
  if (pay > BigInt(balance)) return evmError('insufficient_funds');
  return pay + BigInt(committed) > BigInt(balance) ? dexError('dex_funds_committed') : undefined;
}

/** `deviceNowMs` must not come from the server, which could otherwise revive expired orders. */
export function prepareLimitOrder(
  request: LimitRequest,
  facts: OrderFacts,
  deviceNowMs: number,
): PreparedLimitOrder {
  const terms = getOrderTerms(request);
  if (terms.pay <= 0n || terms.minimum <= 0n) throw dexError('dex_order_too_small');
  if (terms.pay > MAX_ORDER_UNITS || terms.minimum > MAX_ORDER_UNITS) {
    throw amountError('amount_too_large');
  }
  const coveredOrders = listCoveredOrders(terms, facts, deviceNowMs);
  const pricedSteps = priceSteps(
    { chain: terms.chain, from: terms.maker, facts: facts.facts, speed: 'normal' },
    buildFundingSteps(terms, facts, coveredOrders),
  );
  const { baseFee, tips, l1Fee } = facts.facts;
  return {
    ...pricedSteps,
    coveredOrders,
    fillFee: TYPICAL_FILL_GAS * (BigInt(baseFee) + BigInt(tips.fast)) + BigInt(l1Fee),
    order: { ...terms, domain: facts.domain, filler: facts.filler },
    fundsError: findTokenBalanceError(terms, facts) ?? pricedSteps.fundsError,
  };
}

/**
 * Plans the reviewed funding transactions. Throws if the approval covers an order that the maker
 * did not sign. Signature recovery is slow, so it runs here and not on every keystroke.
 */
export function planOrderFunding(
  { sender, steps, coveredOrders }: PreparedLimitOrder,
  currentFacts: EvmFacts,
): EvmPlan[] {
  if (steps.some(({ kind }) => kind === 'approve')) {
    for (const order of coveredOrders) {
      if (!isSignedByMaker(order, order.signature)) throw dexError('dex_quote_mismatch');
    }
  }
  return planSteps(sender, steps, currentFacts);
}

/** Returns the signed order as fields of the `placeDexOrder` request. `salt` must be random. */
export function signLimitOrder(
  unsigned: UnsignedOrder,
  salt: Uint8Array,
  privateKeyAt: PrivateKeyAt,
) {
  const order = { ...unsigned, salt: hexlify(salt) };
  const { from, to } = order;
  return {
    from: from.id,
    to: to.id,
    pay: toDecimal(order.pay, from.decimals),
    minimum: toDecimal(order.minimum, to.decimals),
    expiresAt: order.expiresAt.toISOString(),
    salt: order.salt,
    signature: new SigningKey(privateKeyAt({ family: 'evm' })).sign(hashOrder(order)).serialized,
  };
}

/**
 * Rebuilds the order from the terms that the user sees and verifies that `maker` signed them, so
 * the server cannot direct the cancellation at another order hash.
 */
export function prepareCancellation(
  { from, to, signing, ...terms }: ListedOrder,
  { chain, maker, facts }: { chain: EvmChain; maker: string; facts: EvmFacts },
): PricedSteps {
  if (!signing) throw dexError('dex_order_closed');
  checkToken(chain, from);
  checkToken(chain, to);
  const order = {
    ...signing,
    chain,
    maker,
    from,
    to,
    pay: parseAmount(terms.pay, from.decimals),
    minimum: parseAmount(terms.minimum, to.decimals),
    expiresAt: new Date(terms.expiresAt),
  };
  verifyOrderSignature(order, signing.signature);
  return priceSteps({ chain, from: maker, facts, speed: 'fast' }, [
    { kind: 'cancel', call: buildCancelCall(order), amount: 0n, estimatedGas: SIMPLE_CALL_GAS },
  ]);
}
