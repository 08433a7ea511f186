import { createHash } from 'node:crypto';
import type { NftImageSize } from '@sycee/domain/api/nfts';
import { requestError } from '@sycee/domain/api/request-errors';
import { HOUR } from '@sycee/domain/time';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { type Context, fromNow, perServer } from '../runtime/context';
import { rasterizeImage } from './rasterize-image';

const getDecodeQueue = perServer(() => pLimit(2));

/** Stores the rasterized `source` under its SHA-256, so NFTs that share an image share a row. */
export function storeImage(ctx: Context, source: Buffer): Promise<string> {
  const hash = createHash('sha256').update(source).digest('hex');
  return getDecodeQueue(ctx)(async () => {
    const storedAt = ctx.clock.now();
    const { numUpdatedRows } = await ctx.db
      .updateTable('nftImages')
      .set({ storedAt })
      .where('hash', '=', hash)
      .executeTakeFirst();
    if (numUpdatedRows > 0n) return hash;
    await ctx.db
      .insertInto('nftImages')
      .values({ hash, storedAt, ...(await rasterizeImage(source)) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return hash;
  });
}

export async function readImage({ db }: Context, hash: string, size: NftImageSize) {
  const row = await db
    .selectFrom('nftImages')
    .select(size)
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow(() => requestError('not_found'));
  return row[size];
}

/** Skips recent rows: an image is stored before the NFT that references it is updated. */
export const deleteUnusedImages = (ctx: Context) =>
  ctx.db
    .deleteFrom('nftImages')
    .where('storedAt', '<', fromNow(ctx, -HOUR))
    .where(sql<boolean>`not exists (select from nfts where image_hash = hash)`)
    .execute();
