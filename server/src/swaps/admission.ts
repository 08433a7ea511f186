import { convertError } from '@sycee/domain/api/convert';
import { ledgerError } from '@sycee/domain/api/ledger';
import { swapError } from '@sycee/domain/api/swaps';
import type { ConvertPolicy } from '@sycee/domain/convert/policy';
import type { SyceeError } from '@sycee/domain/errors';
import type { Asset } from '@sycee/domain/money/asset';
import { toDecimal } from '@sycee/domain/money/units';
import { getGrossOutput } from '@sycee/domain/swaps/price-swap';
import { DAY } from '@sycee/domain/time';
import { sql } from 'kysely';
import { type Network, networksOn } from '../assets/networks';
import { type Customer, exceedsPositionCap, limitLeftOf } from '../convert/admit';
import { addToTally, positionKey, type Tallies, turnoverKey } from '../convert/tallies';
import { readLiquidity } from '../custody/progress';
import { reserveAccount, userAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import { USD_DECIMALS } from '../prices/sound-prices';
import { type Context, fromNow } from '../runtime/context';
import type { SwapPair } from './pair';
import { selectUserSwaps } from './records';
import { readSwapSettings } from './settings';
import type { SwapTerms } from './terms';

/** Swaps and conversions share one policy and one set of tallies. */
export interface Candidate {
  pair: SwapPair;
  terms: SwapTerms;
  policy: ConvertPolicy;
  tallies: Tallies;
}

export const listTallyKeys = (userId: string, { fromAsset, toAsset }: SwapTerms) => [
  turnoverKey(userId),
  positionKey(fromAsset),
  positionKey(toAsset),
];

export function addPositions(tallies: Tallies, { fromAsset, toAsset, usdCents }: SwapTerms): void {
  addToTally(tallies, positionKey(fromAsset), usdCents);
  addToTally(tallies, positionKey(toAsset), -usdCents);
}

/** The asset whose daily position cap the swap would exceed. */
export function findCappedAsset(candidate: Candidate): Asset | undefined {
  const { from, to } = candidate.pair;
  const { usdCents } = candidate.terms;
  if (from.id === to.id) return undefined;
  if (exceedsPositionCap({ asset: from.id, side: 'sell', usdCents }, candidate)) return from;
  if (exceedsPositionCap({ asset: to.id, side: 'buy', usdCents }, candidate)) return to;
  return undefined;
}

const selectUnpaidSwaps = ({ db }: Context) =>
  db.selectFrom('swaps').where('status', '=', sql.lit('awaiting_payment'));

/** The reserve pays a refund's gas and earns no fee, so refunds are limited like reservations. */
async function findUserLimitError(ctx: Context, userId: string): Promise<SyceeError | undefined> {
  const { SWAP_MAX_UNPAID_PER_USER: limit, SWAP_MAX_DAILY_REFUNDS } = readSwapSettings(ctx.env);
  const unpaid = await selectUnpaidSwaps(ctx).select('id').where('userId', '=', userId).execute();
  if (unpaid.length >= limit) return swapError('swap_too_many_unpaid', { limit });
  const refunded = await selectUserSwaps(ctx, userId)
    .where('failure', '=', sql.lit('slippage'))
    .where('createdAt', '>', fromNow(ctx, -DAY))
    .execute();
  return refunded.length >= SWAP_MAX_DAILY_REFUNDS ? swapError('swap_too_many_refunds') : undefined;
}

async function hasGas(ctx: Context, { chain }: Network): Promise<boolean> {
  const { coin } = await networksOn(ctx, chain);
  const reserve = await readBalance(ctx, reserveAccount(coin.asset.id));
  return reserve > 0n && (await readLiquidity(ctx, coin)) > 0n;
}

/**
 * The ledger's reserve spans chains, so `amount` must also be on the destination chain. Unpaid
 * swaps together may hold only a share of the reserve.
 */
async function canReserve(ctx: Context, destination: Network, amount: bigint, reserve: bigint) {
  const grossOutputSum = sql`sum(amount_out + fee + network_fee)`;
  const reserved = await selectUnpaidSwaps(ctx)
    .select([
      sql<bigint>`coalesce(${grossOutputSum}, 0)`.as('total'),
      sql<bigint>`coalesce(${grossOutputSum}
        filter (where route ->> 'toChain' = ${destination.chain.key}), 0)`.as('onChain'),
    ])
    .where('toAsset', '=', destination.asset.id)
    .executeTakeFirstOrThrow();
  const maxPercent = BigInt(readSwapSettings(ctx.env).SWAP_MAX_UNPAID_RESERVE_PERCENT);
  if ((reserved.total + amount) * 100n > (reserve + reserved.total) * maxPercent) return false;
  if (reserved.onChain + amount > (await readLiquidity(ctx, destination))) return false;
  return hasGas(ctx, destination);
}

/** Why the swap would be refused. A quote asks without locks, and acceptance under its locks. */
export async function findObstacle(
  ctx: Context,
  user: Customer,
  candidate: Candidate,
): Promise<SyceeError | undefined> {
  const { pair, terms, policy, tallies } = candidate;
  const { from, to, networks } = pair;
  if (networks) {
    const limitError = await findUserLimitError(ctx, user.id);
    if (limitError) return limitError;
  } else if ((await readBalance(ctx, userAccount(user.id, from.id))) < terms.amountIn) {
    return ledgerError('insufficient_funds', { account: 'user', asset: from.id });
  }

  const remainingLimit = limitLeftOf(user, policy, tallies);
  if (terms.usdCents > remainingLimit) {
    return swapError('swap_limit_reached', { left: toDecimal(remainingLimit, USD_DECIMALS) });
  }
  const cappedAsset = findCappedAsset(candidate);
  if (cappedAsset) return convertError('convert_position_capped', { symbol: cappedAsset.symbol });

  const amount = getGrossOutput(terms);
  const reserve = await readBalance(ctx, reserveAccount(to.id));
  const isCovered = networks
    ? await canReserve(ctx, networks.destination, amount, reserve)
    : amount <= reserve;
  return isCovered ? undefined : convertError('convert_reserves_short', { symbol: to.symbol });
}
