import { type AdvertDraft, NFT_MARKET, type OwnAdvert } from '@sycee/domain/api/otc';
import { requestError } from '@sycee/domain/api/request-errors';
import { groupBy } from '@sycee/domain/group-by';
import { itemAsset, itemOf } from '@sycee/domain/money/item-asset';
import { parseAdvertAmounts } from '@sycee/domain/otc/advert-amounts';
import { otcError } from '@sycee/domain/otc/errors';
import { sql } from 'kysely';
import { requireActiveAsset } from '../assets/listed-assets';
import type { Caller } from '../auth/caller';
import { newId } from '../db/ids';
import { isAny } from '../db/is-any';
import { type Claim, once } from '../http/idempotency';
import { requireApprovedKyc } from '../kyc/verified';
import { userAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import { describeNfts } from '../nfts/catalogue';
import type { Context } from '../runtime/context';
import { sealPayments, toAdvertBase, unsealPayments } from './advert-records';
import { buildCoverageCondition } from './coverage';
import { quoteItemFee, readFeeRate } from './fees';
import type { AdvertRow } from './tables';
import { lockTrader } from './traders';

const MAX_ADVERTS_PER_USER = 50;

type Advertiser = Caller['user'];

const selectOwnAdverts = (ctx: Context, advertiserId: string) =>
  ctx.db
    .selectFrom('otcAdverts')
    .where('advertiserId', '=', advertiserId)
    .where('status', '<>', 'deleted');

const requireOwnAdvert = (ctx: Context, advertiserId: string, id: string) =>
  selectOwnAdverts(ctx, advertiserId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => requestError('not_found'));

async function requireSellableItem(
  ctx: Context,
  advertiserId: string,
  { asset, fiat }: AdvertDraft,
  fiatAmount: bigint,
): Promise<void> {
  const balance = await readBalance(ctx, userAccount(advertiserId, asset));
  if (balance === 0n) throw otcError('otc_item_not_held');
  const fee = await quoteItemFee(ctx, { fiat, fiatAmount, feeRate: await readFeeRate(ctx) });
  if (fee === undefined) throw otcError('otc_fee_unpriced', { fiat });
}

/** Validates `draft` and returns the columns that it determines. */
async function buildColumns(ctx: Context, advertiser: Advertiser, id: string, draft: AdvertDraft) {
  requireApprovedKyc(advertiser);
  const item = itemOf(draft.asset);
  const asset = item
    ? { ...itemAsset(item), precision: 0 }
    : await requireActiveAsset(ctx, draft.asset);
  const amounts = parseAdvertAmounts(draft, asset);
  if (item) {
    await requireSellableItem(ctx, advertiser.id, draft, amounts.minFiat);
    // Registers the NFT in the catalogue, so takers can read its metadata.
    await describeNfts(ctx, [asset.id]);
  }
  return {
    ...amounts,
    side: draft.side,
    market: item ? NFT_MARKET : asset.id,
    asset: asset.id,
    symbol: asset.symbol,
    decimals: asset.decimals,
    precision: asset.precision,
    fiat: draft.fiat,
    paymentMethods: draft.payments.map(({ method }) => method),
    sealedPayments: sealPayments(ctx, id, draft.payments),
    terms: draft.terms,
  };
}

export const createAdvert = (
  ctx: Context,
  advertiser: Advertiser,
  claim: Claim,
  draft: AdvertDraft,
) =>
  once(ctx, claim, async (tx) => {
    const id = newId();
    const columns = await buildColumns(tx, advertiser, id, draft);
    await lockTrader(tx, advertiser.id);
    const existing = await selectOwnAdverts(tx, advertiser.id).select('id').execute();
    if (existing.length >= MAX_ADVERTS_PER_USER) {
      throw otcError('otc_advert_limit', { max: MAX_ADVERTS_PER_USER });
    }
    const createdAt = tx.clock.now();
    return tx.db
      .insertInto('otcAdverts')
      .values({ ...columns, id, advertiserId: advertiser.id, status: 'active', createdAt })
      .returning(['id', 'version'])
      .executeTakeFirstOrThrow();
  });

export async function updateAdvert(
  ctx: Context,
  advertiser: Advertiser,
  advertId: string,
  draft: AdvertDraft,
) {
  const { id } = await requireOwnAdvert(ctx, advertiser.id, advertId);
  return ctx.db
    .updateTable('otcAdverts')
    .set({ ...(await buildColumns(ctx, advertiser, id, draft)), version: sql`version + 1` })
    .where('id', '=', id)
    .returning(['id', 'version'])
    .executeTakeFirstOrThrow();
}

export async function setAdvertStatus(
  ctx: Context,
  advertiserId: string,
  id: string,
  status: AdvertRow['status'],
): Promise<void> {
  await ctx.db
    .updateTable('otcAdverts')
    .set({ status })
    .where(({ and }) => and({ id, advertiserId }))
    .where('status', '<>', 'deleted')
    .returning('id')
    .executeTakeFirstOrThrow(() => requestError('not_found'));
}

/** Deletes every advert of a sold NFT, so none is offered again if the seller gets it back. */
export async function deleteItemAdverts(ctx: Context, advertiserId: string, asset: string) {
  await ctx.db
    .updateTable('otcAdverts')
    .set({ status: 'deleted' })
    .where(({ and }) => and({ advertiserId, asset }))
    .where('status', '<>', 'deleted')
    .execute();
}

/** Runs one query for all token adverts, which share a condition, and one for each NFT fiat. */
async function readCoveredIds(ctx: Context, adverts: AdvertRow[]): Promise<Set<string>> {
  const coveredIds = new Set<string>();
  const groups = groupBy(adverts, ({ market, fiat }) => (market === NFT_MARKET ? fiat : null));
  for (const group of groups.values()) {
    const advertIds = group.map(({ id }) => id);
    const rows = await ctx.db
      .selectFrom('otcAdverts')
      .select('id')
      .where(isAny('id', advertIds))
      .where(await buildCoverageCondition(ctx, group[0]))
      .execute();
    for (const { id } of rows) coveredIds.add(id);
  }
  return coveredIds;
}

export async function listOwnAdverts(ctx: Context, advertiserId: string): Promise<OwnAdvert[]> {
  const adverts = await selectOwnAdverts(ctx, advertiserId)
    .selectAll()
    .orderBy('seq', 'desc')
    .execute();
  const coveredIds = await readCoveredIds(ctx, adverts);
  return adverts.map((advert) => ({
    ...toAdvertBase(advert),
    status: advert.status === 'active' ? 'active' : 'paused',
    covered: coveredIds.has(advert.id),
  }));
}

export async function readAdvertDraft(
  ctx: Context,
  advertiserId: string,
  id: string,
): Promise<AdvertDraft> {
  const advert = await requireOwnAdvert(ctx, advertiserId, id);
  return { ...toAdvertBase(advert), asset: advert.asset, payments: unsealPayments(ctx, advert) };
}
