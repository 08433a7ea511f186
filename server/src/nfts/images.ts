import { createHash } from 'node:crypto';
import type { NftImageSize } from '@sycee/domain/api/nfts';
import { requestError } from '@sycee/domain/api/request-errors';
import { HOUR } from '@sycee/domain/time';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import { type Context, fromNow, perServer } from '../runtime/context';
import { rasterizeImage } from './rasterize-image';
import { nftSettings } from './settings';

const MEGABYTE = 1024 * 1024;
/** A smaller image counts as this size, so that the storage limit also bounds the row count. */
const MIN_COUNTED_BYTES = 64 * 1024;
const COUNTED_BYTES = sql`greatest(octet_length(large) + octet_length(thumbnail), ${MIN_COUNTED_BYTES})`;

const getDecodeQueue = perServer(() => pLimit(2));

/** Marks the image as just used. False if it is not stored. */
async function touchImage({ db, clock }: Context, hash: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('nftImages')
    .set({ storedAt: clock.now() })
    .where('hash', '=', hash)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Stores the rasterized `source` under its SHA-256, so NFTs that share an image share a row. */
export function storeImage(ctx: Context, source: Buffer): Promise<string> {
  const hash = createHash('sha256').update(source).digest('hex');
  return getDecodeQueue(ctx)(async () => {
    if (await touchImage(ctx, hash)) return hash;
    await ctx.db
      .insertInto('nftImages')
      .values({ hash, storedAt: ctx.clock.now(), ...(await rasterizeImage(source)) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return hash;
  });
}

export async function readImage(ctx: Context, hash: string, size: NftImageSize) {
  const row = await ctx.db
    .selectFrom('nftImages')
    .select([size, 'storedAt'])
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow(() => requestError('not_found'));
  if (row.storedAt < fromNow(ctx, -HOUR)) await touchImage(ctx, hash);
  return row[size];
}

/**
 * Deletes the least recently used images above `NFT_IMAGE_STORAGE_MB`. Their NFTs become pending
 * with no fetch scheduled, until `refetchEvicted` sees a user read them.
 */
export async function evictImages(ctx: Context): Promise<void> {
  const maxBytes = nftSettings(ctx.env).NFT_IMAGE_STORAGE_MB * MEGABYTE;
  const { rows } = await sql<{ hash: string }>`
    select hash from (
      select hash, sum(${COUNTED_BYTES}) over (order by stored_at desc, hash) as total_bytes
      from nft_images) as images
    where total_bytes > ${maxBytes}`.execute(ctx.db);
  const hashes = rows.map(({ hash }) => hash);
  if (hashes.length === 0) return;
  await transact(ctx, async ({ db }) => {
    await db
      .updateTable('nfts')
      .set({ imageHash: null, metadataStatus: 'pending', fetchAt: null, failureCount: 0 })
      .where(isAny('imageHash', hashes))
      .execute();
    await db.deleteFrom('nftImages').where(isAny('hash', hashes)).execute();
  });
}

/** Skips recent rows: an image is stored before the NFT that references it is updated. */
export const deleteUnusedImages = (ctx: Context) =>
  ctx.db
    .deleteFrom('nftImages')
    .where('storedAt', '<', fromNow(ctx, -HOUR))
    .where(sql<boolean>`not exists (select from nfts where image_hash = hash)`)
    .execute();
