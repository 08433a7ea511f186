import type { Appeal } from '@sycee/domain/api/otc-appeals';
import { requestError } from '@sycee/domain/api/request-errors';
import type { Evidence } from '@sycee/domain/chat/evidence';
import { otcError } from '@sycee/domain/otc/errors';
import { DAY } from '@sycee/domain/time';
import { readEvidence } from '../chat/evidence';
import { newId } from '../db/ids';
import { isAny } from '../db/is-any';
import { normaliseImage } from '../files/normalise-image';
import { type Claim, once } from '../http/idempotency';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { seal, unseal } from '../runtime/secrets';
import { changeStatus, lockOrder, requireOrder, requireRole } from './order-records';
import type { AppealRow, OrderRow } from './tables';
import { createStatusError } from './transitions';

const MAX_APPEALS_PER_PARTY = 5;

/** `messages` is decrypted and verified at filing, so a later key change cannot invalidate it. */
type AppealContent = Appeal & { messages: Evidence[] };

const getAppealSealPurpose = (appealId: string) => `otc-appeal/1:${appealId}`;
const getImageSealPurpose = (imageId: string) => `otc-appeal-image/1:${imageId}`;

function requireAppealable(order: OrderRow, userId: string): void {
  requireRole(order, userId);
  if (order.status !== 'paid' && order.status !== 'disputed') throw createStatusError(order);
}

export async function saveAppealImage(
  ctx: Context,
  userId: string,
  orderId: string,
  file: Uint8Array,
) {
  requireAppealable(await requireOrder(ctx, orderId), userId);
  const id = newId();
  const sealedImage = seal(ctx, getImageSealPurpose(id), await normaliseImage(ctx, file));
  await ctx.db
    .insertInto('otcAppealImages')
    .values({ id, orderId, userId, sealedImage, uploadedAt: ctx.clock.now() })
    .execute();
  return { id };
}

/** Only an image that an appeal attached can be read. */
export async function readAppealImage(ctx: Context, orderId: string, imageId: string) {
  const { id, sealedImage } = await ctx.db
    .selectFrom('otcAppealImages')
    .select(['id', 'sealedImage'])
    .where(({ and }) => and({ id: imageId, orderId }))
    .where('appealId', 'is not', null)
    .executeTakeFirstOrThrow(() => requestError('not_found'));
  return unseal(ctx, getImageSealPurpose(id), sealedImage);
}

export const deleteUnattachedImages = (ctx: Context) =>
  ctx.db
    .deleteFrom('otcAppealImages')
    .where('appealId', 'is', null)
    .where('uploadedAt', '<', fromNow(ctx, -DAY))
    .execute();

async function attachImages(
  tx: Tx,
  { id: appealId, orderId, userId }: Pick<AppealRow, 'id' | 'orderId' | 'userId'>,
  imageIds: string[],
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('otcAppealImages')
    .set({ appealId })
    .where(isAny('id', imageIds))
    .where(({ and }) => and({ orderId, userId }))
    .where('appealId', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < imageIds.length) throw otcError('otc_image_missing');
}

/** Both parties' appeals, oldest first. */
export async function readAppeals(ctx: Context, orderId: string) {
  const rows = await ctx.db
    .selectFrom('otcAppeals')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('seq')
    .execute();
  return rows.map(({ id, userId, sealedContent, createdAt }) => {
    const json = unseal(ctx, getAppealSealPurpose(id), sealedContent).toString();
    const content: AppealContent = JSON.parse(json);
    return { ...content, id, userId, createdAt: createdAt.toISOString() };
  });
}

export const fileAppeal = (
  ctx: Context,
  { userId, orderId }: { userId: string; orderId: string },
  claim: Claim,
  appeal: Appeal,
) =>
  once(ctx, claim, async (tx) => {
    const order = await lockOrder(tx, orderId);
    requireAppealable(order, userId);
    const ownAppeals = (await readAppeals(tx, orderId)).filter((filed) => filed.userId === userId);
    if (ownAppeals.length >= MAX_APPEALS_PER_PARTY) {
      throw otcError('otc_appeal_limit', { max: MAX_APPEALS_PER_PARTY });
    }

    const id = newId();
    const createdAt = tx.clock.now();
    const messages = await readEvidence(tx, {
      conversationId: order.conversationId,
      userId,
      disclosure: appeal.disclosure,
    });
    const content: AppealContent = { ...appeal, messages };
    const sealedContent = seal(tx, getAppealSealPurpose(id), JSON.stringify(content));
    await tx.db
      .insertInto('otcAppeals')
      .values({ id, orderId, userId, sealedContent, createdAt })
      .execute();
    await attachImages(tx, { id, orderId, userId }, appeal.imageIds);
    if (order.status === 'paid') {
      await changeStatus(tx, order, { status: 'disputed', disputedAt: createdAt }, userId);
    }
    return {};
  });
