import { getErc20Address } from '@sycee/domain/dex/contracts';
import { divide, greatest, pow10 } from '@sycee/domain/money/units';
import { splitTokenId } from '@sycee/domain/tokens/token';
import { sql } from 'kysely';
import type { EvmNode } from '../chains/evm/evm-node';
import type { Context } from '../runtime/context';
import { type Pool, readPaths } from './pools';
import { computeSpotOutput } from './routing';
import type { OrderRow } from './tables';

/** Keeps 16 digits of a rate between base units that is as small as 10^-20. */
const RATE_SCALE = pow10(36);

// The predicate and the columns of the index `dex_fillable_orders`.
const IS_FILLABLE = sql<boolean>`kind = 'limit' and status = 'open' and not cancel_requested and not unfunded`;
const TOKEN_IDS = sql`from_token ->> 'id', to_token ->> 'id'`;

interface TokenPair {
  fromId: string;
  toId: string;
}

export interface CrossedPair {
  takerAsset: string;
  paths: Pool[][];
  /** The orders whose limit the spot price reaches, oldest first. */
  orders: [OrderRow, ...OrderRow[]];
}

/** The recursive query skips from pair to pair in the index, so it reads one entry per pair. */
async function listTokenPairs({ db }: Context, chain: string): Promise<TokenPair[]> {
  const { rows } = await sql<TokenPair>`
    with recursive pair (from_id, to_id) as (
      select '', ''
      union all
      select next.* from pair, lateral (
        select ${TOKEN_IDS} from dex_orders
        where chain = ${chain} and ${IS_FILLABLE} and (${TOKEN_IDS}) > (pair.from_id, pair.to_id)
        order by 1, 2 limit 1) as next)
    select * from pair where from_id <> ''`.execute(db);
  return rows;
}

/** The best output for `RATE_SCALE` base units without price impact, which no fill can exceed. */
const computeBestSpotRate = (paths: Pool[][]) =>
  paths
    .map((path) => computeSpotOutput(path, RATE_SCALE))
    .map(({ numerator, denominator }) => divide(numerator, denominator, 'up'))
    .reduce((best, rate) => greatest(best, rate), 0n);

/**
 * Reads each pair's pools once, and only the orders that they cross. The pair with the oldest such
 * order is first.
 */
export async function listCrossedPairs(ctx: Context, node: EvmNode): Promise<CrossedPair[]> {
  const { chain } = node;
  const crossedPairs: CrossedPair[] = [];
  for (const { fromId, toId } of await listTokenPairs(ctx, chain.key)) {
    const makerAsset = getErc20Address(chain, splitTokenId(fromId));
    const takerAsset = getErc20Address(chain, splitTokenId(toId));
    const paths = await readPaths(node, makerAsset, takerAsset);
    const [oldestOrder, ...newerOrders] = await ctx.db
      .selectFrom('dexOrders')
      .selectAll()
      .where('chain', '=', chain.key)
      .where(IS_FILLABLE)
      .where(sql<boolean>`(${TOKEN_IDS}) = (${fromId}, ${toId})`)
      .where(sql<boolean>`minimum / pay <= ${computeBestSpotRate(paths)}::numeric / ${RATE_SCALE}`)
      .where((row) => row('retryAt', 'is', null).or('retryAt', '<=', ctx.clock.now()))
      .orderBy('seq')
      .execute();
    if (oldestOrder)
      crossedPairs.push({ takerAsset, paths, orders: [oldestOrder, ...newerOrders] });
  }
  return crossedPairs.sort((a, b) => a.orders[0].seq - b.orders[0].seq);
}
