import type { KycCase, PhotoKind } from '@sycee/domain/api/kyc';
import { requestError } from '@sycee/domain/api/request-errors';
import { getUser } from '../auth/users';
import { toPage } from '../db/paging';
import { summariesOf } from '../operator/accounts';
import { auditViewing } from '../operator/audit';
import type { Context } from '../runtime/context';
import { openPhoto } from './photos';
import { openIdNumber } from './submissions';
import type { Submission } from './tables';
import { withOpenHits } from './verified';

async function toCases(ctx: Context, submissions: Submission[]): Promise<KycCase[]> {
  const summaryOf = await summariesOf(
    ctx,
    submissions.map(({ userId }) => userId),
  );
  return (await withOpenHits(ctx, submissions)).map((submission) => ({
    ...submission,
    user: summaryOf(submission.userId),
    submittedAt: submission.submittedAt.toISOString(),
  }));
}

export async function readQueue(
  ctx: Context,
  { userId, cursor, limit }: { userId?: string; cursor?: string; limit: number },
) {
  const rows = await ctx.db
    .selectFrom('kycSubmissions')
    .selectAll()
    .where((is) => (userId ? is('userId', '=', userId) : is('status', '=', 'pending')))
    .where('seq', '>', Number(cursor ?? 0))
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  const { items, next } = toPage(
    rows,
    limit,
    ({ seq }) => seq,
    (row) => row,
  );
  return { items: await toCases(ctx, items), next };
}

export const countPending = (ctx: Context) =>
  ctx.db
    .selectFrom('kycSubmissions')
    .select(({ fn }) => fn.countAll<number>().as('kyc'))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();

async function viewSubmission(ctx: Context, operatorId: string, id: string): Promise<Submission> {
  const submission = await ctx.db
    .selectFrom('kycSubmissions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!submission) throw requestError('not_found');
  const { publicId } = await getUser(ctx, submission.userId);
  await auditViewing(ctx, { operatorId, action: 'kyc.view', subject: publicId });
  return submission;
}

export async function viewCase(ctx: Context, operatorId: string, id: string) {
  const submission = await viewSubmission(ctx, operatorId, id);
  const [kycCase] = await toCases(ctx, [submission]);
  if (!kycCase) throw requestError('not_found');
  const others = await ctx.db
    .selectFrom('kycSubmissions')
    .innerJoin('users', 'users.id', 'userId')
    .select('publicId')
    .distinct()
    .where('documentHash', '=', submission.documentHash)
    .where('userId', '<>', submission.userId)
    .limit(10)
    .execute();
  return {
    ...kycCase,
    idNumber: openIdNumber(ctx, submission),
    reviewerNote: submission.reviewerNote,
    sameDocument: others.map(({ publicId }) => publicId),
  };
}

export const viewPhoto = async (ctx: Context, operatorId: string, id: string, kind: PhotoKind) =>
  openPhoto(ctx, await viewSubmission(ctx, operatorId, id), kind);
