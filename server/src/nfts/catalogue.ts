import type { Nft } from '@sycee/domain/api/nfts';
import { requestError } from '@sycee/domain/api/request-errors';
import { itemAsset, itemOf } from '@sycee/domain/money/item-asset';
import { sql } from 'kysely';
import { isAny } from '../db/is-any';
import { wakeLoop } from '../jobs/loops';
import type { Context } from '../runtime/context';
import type { NftRow } from './tables';

export const METADATA_LOOP = 'nfts.metadata';

export const NFT_COLUMNS = [
  'nfts.asset',
  'nfts.chain',
  'nfts.contract',
  'itemId',
  'name',
  'collection',
  'imageHash',
  'metadataStatus',
  'spam',
  'fetchAt',
] as const;

export function toNft(row: Pick<NftRow, keyof Nft>): Nft {
  return {
    asset: row.asset,
    chain: row.chain,
    contract: row.contract,
    itemId: row.itemId.toString(),
    name: row.name ?? itemAsset(row).symbol,
    collection: row.collection,
    imageHash: row.imageHash,
    metadataStatus: row.metadataStatus,
    spam: row.spam,
  };
}

/** Inserts the item assets that have no row yet and schedules their metadata fetch. */
export async function registerNfts(ctx: Context, assets: string[]): Promise<void> {
  if (assets.length === 0) return;
  const missing = await sql<{ asset: string }>`
    select asset from unnest(${assets}::text[]) as given (asset)
    where not exists (select from nfts where nfts.asset = given.asset)
    order by asset`.execute(ctx.db);
  const items = missing.rows.flatMap(({ asset }) => itemOf(asset) ?? []);
  if (items.length === 0) return;
  await sql`
    insert into nfts (asset, chain, contract, item_id, fetch_at)
    select *, ${ctx.clock.now()}::timestamptz from unnest(
      ${items.map((item) => itemAsset(item).id)}::text[],
      ${items.map(({ chain }) => chain)}::text[],
      ${items.map(({ contract }) => contract)}::text[],
      ${items.map(({ itemId }) => itemId)}::numeric[])
    on conflict do nothing`.execute(ctx.db);
  wakeLoop(ctx, METADATA_LOOP);
}

/** Schedules a fetch for those of `rows` whose image was evicted. */
export async function refetchEvicted(
  ctx: Context,
  rows: Pick<NftRow, 'asset' | 'metadataStatus' | 'fetchAt'>[],
): Promise<void> {
  const assets = rows
    .filter(({ metadataStatus, fetchAt }) => metadataStatus === 'pending' && fetchAt === null)
    .map(({ asset }) => asset);
  if (assets.length === 0) return;
  await ctx.db
    .updateTable('nfts')
    .set({ fetchAt: ctx.clock.now() })
    .where(isAny('asset', assets))
    .execute();
  wakeLoop(ctx, METADATA_LOOP);
}

/** Describes item assets by id, without network I/O. Ids of other assets are omitted. */
export async function describeNfts(ctx: Context, assets: string[]): Promise<Map<string, Nft>> {
  const itemAssets = assets.filter((asset) => itemOf(asset) !== null);
  if (itemAssets.length === 0) return new Map();
  await registerNfts(ctx, itemAssets);
  const rows = await ctx.db
    .selectFrom('nfts')
    .select(NFT_COLUMNS)
    .where(isAny('asset', itemAssets))
    .execute();
  await refetchEvicted(ctx, rows);
  return new Map(rows.map((row) => [row.asset, toNft(row)]));
}

export const requireNft = ({ db }: Context, asset: string): Promise<NftRow> =>
  db
    .selectFrom('nfts')
    .selectAll()
    .where('asset', '=', asset)
    .executeTakeFirstOrThrow(() => requestError('not_found'));
