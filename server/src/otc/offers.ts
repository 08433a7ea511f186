import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { type Advert, type listAdverts, NFT_MARKET } from '@sycee/domain/api/otc';
import { greatest, least } from '@sycee/domain/money/units';
import { otcError } from '@sycee/domain/otc/errors';
import { calculateCoveredFiat } from '@sycee/domain/otc/pricing';
import { sql } from 'kysely';
import { requireActiveAsset } from '../assets/listed-assets';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { toAdvertBase } from './advert-records';
import { ADVERTISER_BALANCE, buildCoverageCondition } from './coverage';
import { readFeeRate } from './fees';
import type { AdvertRow } from './tables';
import { loadTraders } from './traders';

type OfferFilter = ParsedInputOf<typeof listAdverts>['query'];
type OfferRow = AdvertRow & { balance: bigint };

// A scalar subquery, not a join, so the planner walks the price index and stops at the page limit.
const ADVERTISER_CAN_TRADE = sql<boolean>`(
  select kyc_status = 'approved' and not frozen from users where id = otc_adverts.advertiser_id)`;

/** Active adverts of verified, unfrozen advertisers. Coverage is a separate condition. */
export const selectActiveAdverts = (ctx: Context) =>
  ctx.db
    .selectFrom('otcAdverts')
    .selectAll()
    .where('status', '=', sql.lit('active' as const))
    .where(ADVERTISER_CAN_TRADE);

function calculateAvailableFiat(row: OfferRow, feeRate: bigint): bigint {
  if (row.side === 'buy') return row.maxFiat;
  // The coverage condition already guarantees `minFiat`, which rounding here could undercut.
  return greatest(row.minFiat, least(row.maxFiat, calculateCoveredFiat(row, row.balance, feeRate)));
}

async function createOfferMapper(ctx: Context, rows: OfferRow[]) {
  const feeRate = await readFeeRate(ctx);
  const advertiserIds = rows.map(({ advertiserId }) => advertiserId);
  const getTrader = await loadTraders(ctx, advertiserIds);
  return (row: OfferRow): Advert => ({
    ...toAdvertBase({ ...row, maxFiat: calculateAvailableFiat(row, feeRate) }),
    advertiser: getTrader(row.advertiserId),
  });
}

export async function listOffers(ctx: Context, filter: OfferFilter) {
  const { side, asset: market, fiat, paymentMethod, cursor, limit } = filter;
  if (market !== NFT_MARKET) await requireActiveAsset(ctx, market);
  let query = selectActiveAdverts(ctx)
    .select(ADVERTISER_BALANCE.as('balance'))
    .where(({ and }) => and({ market, fiat, side }))
    .where(await buildCoverageCondition(ctx, { market, fiat }))
    .orderBy('sortPrice')
    .orderBy('seq')
    .limit(limit + 1);
  if (paymentMethod) query = query.where(sql<boolean>`payment_methods @> ${[paymentMethod]}`);
  if (cursor) {
    const [sortPrice, seq = ''] = cursor.split(':');
    query = query.where(sql<boolean>`(sort_price, seq) > (${sortPrice}, ${seq})`);
  }
  const rows = await query.execute();
  const toOffer = await createOfferMapper(ctx, rows);
  return toPage(rows, limit, ({ sortPrice, seq }) => `${sortPrice}:${seq}`, toOffer);
}

export async function readOffer(ctx: Context, id: string): Promise<Advert> {
  const query = selectActiveAdverts(ctx).where('id', '=', id);
  const advert = await query.executeTakeFirstOrThrow(() => otcError('otc_advert_unavailable'));
  const row = await query
    .select(ADVERTISER_BALANCE.as('balance'))
    .where(await buildCoverageCondition(ctx, advert))
    .executeTakeFirstOrThrow(() => otcError('otc_advert_unavailable'));
  const toOffer = await createOfferMapper(ctx, [row]);
  return toOffer(row);
}
