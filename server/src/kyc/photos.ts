import { kycError, type PhotoKind, photoKindSchema } from '@sycee/domain/api/kyc';
import { DAY } from '@sycee/domain/time';
import { normaliseImage } from '../files/normalise-image';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { seal, unseal } from '../runtime/secrets';
import type { Submission } from './tables';

const purposeOf = (userId: string, kind: PhotoKind) => `kyc-photo:${userId}:${kind}`;

export async function savePhoto(ctx: Context, userId: string, kind: PhotoKind, file: Uint8Array) {
  const sealed = seal(ctx, purposeOf(userId, kind), await normaliseImage(ctx, file));
  const uploadedAt = ctx.clock.now();
  await ctx.db
    .insertInto('kycPhotos')
    .values({ userId, kind, sealed, uploadedAt })
    .onConflict((conflict) =>
      conflict
        .constraint('kyc_one_photo')
        .doUpdateSet(({ ref }) => ({ sealed: ref('excluded.sealed'), uploadedAt })),
    )
    .execute();
}

export async function attachPhotos(tx: Tx, userId: string, submissionId: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('kycPhotos')
    .set({ submissionId })
    .where('submissionId', 'is', null)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < photoKindSchema.options.length) throw kycError('kyc_photos_missing');
}

export async function openPhoto(ctx: Context, { id, userId }: Submission, kind: PhotoKind) {
  const { sealed } = await ctx.db
    .selectFrom('kycPhotos')
    .select('sealed')
    .where('submissionId', '=', id)
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return unseal(ctx, purposeOf(userId, kind), sealed);
}

export const forgetUnsentPhotos = (ctx: Context) =>
  ctx.db
    .deleteFrom('kycPhotos')
    .where('submissionId', 'is', null)
    .where('uploadedAt', '<', fromNow(ctx, -DAY))
    .execute();
