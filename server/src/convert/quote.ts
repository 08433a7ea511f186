import {
  type ConversionQuote,
  convertError,
  QUOTE_LIFE_MS,
  type QuoteRequest,
} from '@sycee/domain/api/convert';
import { priceError } from '@sycee/domain/api/prices';
import { cashValue, priceDeal } from '@sycee/domain/convert/deal';
import type { ConvertPolicy } from '@sycee/domain/convert/policy';
import { crossRate, RATE_ONE } from '@sycee/domain/convert/rates';
import type { Asset } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { atRate, greatest, toDecimal } from '@sycee/domain/money/units';
import { requireActiveAsset } from '../assets/listed-assets';
import { batched } from '../db/batcher';
import { newId } from '../db/ids';
import { readBalances } from '../ledger/balances';
import { accountsOf } from '../ledger/book';
import { requireEnabledCurrency } from '../prices/currencies';
import { requireUsdPrice, USD_DECIMALS } from '../prices/sound-prices';
import { type Context, fromNow } from '../runtime/context';
import {
  type Customer,
  limitLeftOf,
  obstacleTo,
  type Plan,
  planOf,
  type Standing,
  tallyKeys,
} from './admit';
import { convertPolicy, limitQuoteRate } from './policy';
import { toQuoteId } from './quote-id';
import { viewOf } from './receipts';
import { selectRate } from './select-rate';
import type { DealRecord } from './tables';
import { readTallies, turnoverKey } from './tallies';

/** A currency with its sound price, and the dollar sums of the policy in it. */
async function pricedCurrency(ctx: Context, code: string) {
  const currency = currencyOf(code);
  const price = await requireUsdPrice(ctx, currency);
  const perDollar = crossRate(RATE_ONE, price.mid);
  const fromCents = (cents: number | bigint) =>
    atRate(BigInt(cents), USD_DECIMALS, perDollar, currency.decimals, 'down');
  const write = (cents: number | bigint) => toDecimal(fromCents(cents), currency.decimals);
  return { currency, price, fromCents, write };
}
type PricedCurrency = Awaited<ReturnType<typeof pricedCurrency>>;

async function strikeDeal(
  ctx: Context,
  { side, amount, amountIn, fiat }: QuoteRequest,
  { asset, cash, policy }: { asset: Asset; cash: PricedCurrency; policy: ConvertPolicy },
): Promise<DealRecord> {
  const { currency } = cash;
  const units = parsePositiveAmount(amount, (amountIn === 'asset' ? asset : currency).decimals);
  const coin = await requireUsdPrice(ctx, asset);
  const rate = selectRate(side, coin, cash.price);
  if (rate === 0n) throw priceError('price_unavailable', { symbol: asset.symbol });

  const { feeBasisPoints, minimum } = policy;
  const terms = { side, asset, currency, rate, feeBasisPoints: BigInt(feeBasisPoints) };
  const deal = priceDeal(terms, amountIn, units);
  const value = cashValue(side, deal);
  if (value < cash.fromCents(minimum)) {
    throw convertError('convert_below_minimum', { minimum: cash.write(minimum), fiat });
  }
  if (deal.asset === 0n || deal.fiat === 0n) throw convertError('convert_too_small');
  return {
    id: newId(),
    side,
    asset: asset.id,
    fiat,
    rate,
    feeBasisPoints,
    assetAmount: deal.asset,
    fiatAmount: deal.fiat,
    fee: deal.fee,
    usdCents: atRate(value, currency.decimals, cash.price.mid, USD_DECIMALS, 'up'),
  };
}

const readStanding = batched<Plan, Standing>(async (ctx, plans) => {
  const accounts = plans.flatMap(({ posting }) => accountsOf(posting));
  const [policy, tallies, amounts] = await Promise.all([
    convertPolicy.read(ctx),
    readTallies(ctx, [...new Set(plans.flatMap(tallyKeys))]),
    readBalances(ctx, accounts),
  ]);
  const balances = new Map(accounts.map(({ id }, index) => [id, amounts[index]]));
  return plans.map(() => ({ policy, tallies, balanceOf: ({ id }) => balances.get(id) ?? 0n }));
});

export async function quoteConversion(
  ctx: Context,
  user: Customer,
  request: QuoteRequest,
): Promise<ConversionQuote> {
  const policy = await convertPolicy.read(ctx);
  const asset = await requireActiveAsset(ctx, request.asset);
  // Cash in a currency that has since been turned off can still be converted back.
  if (request.side === 'sell') await requireEnabledCurrency(ctx, request.fiat);
  const cash = await pricedCurrency(ctx, request.fiat);
  const deal = await strikeDeal(ctx, request, { asset, cash, policy });
  const expiresAt = fromNow(ctx, QUOTE_LIFE_MS);
  const plan = planOf(user, asset, deal);
  const [standing] = await Promise.all([
    readStanding(ctx, plan),
    limitQuoteRate(ctx, user.id, policy),
  ]);
  const limitLeft = limitLeftOf(user, policy, standing.tallies) - deal.usdCents;
  return Object.assign(viewOf(deal, asset), {
    quoteId: toQuoteId(ctx, user.id, deal, expiresAt),
    expiresAt: expiresAt.toISOString(),
    validForMs: QUOTE_LIFE_MS,
    limitLeft: cash.write(greatest(0n, limitLeft)),
    obstacle: obstacleTo(plan, standing)?.refusal ?? null,
  });
}

export async function readTerms(ctx: Context, user: Customer, fiat: string) {
  const policy = await convertPolicy.read(ctx);
  const cash = await pricedCurrency(ctx, fiat);
  const tallies = await readTallies(ctx, [turnoverKey(user.id)]);
  const { approved, [user.kycStatus]: own } = policy.dailyLimit;
  return {
    feePercent: toDecimal(BigInt(policy.feeBasisPoints), 2),
    minimum: cash.write(policy.minimum),
    limitLeft: cash.write(limitLeftOf(user, policy, tallies)),
    verifiedLimit: approved > own ? cash.write(approved) : null,
  };
}
