import type { ScreeningHit } from '@sycee/domain/api/aml';
import type { KycStatus } from '@sycee/domain/api/auth';
import { kycError } from '@sycee/domain/api/kyc';
import { sql } from 'kysely';
import { screenNames } from '../aml/screen';
import type { Context } from '../runtime/context';
import type { Submission } from './tables';

/** Covers screening too: a new match on a list puts a verified user back to `pending`. */
export function requireApprovedKyc(user: { kycStatus: KycStatus }): void {
  if (user.kycStatus !== 'approved') throw kycError('kyc_required', { status: user.kycStatus });
}

export const latestSubmissions = (ctx: Context, userIds: string[]): Promise<Submission[]> =>
  ctx.db
    .selectFrom('kycSubmissions')
    .distinctOn('userId')
    .selectAll()
    .where('userId', '=', sql<string>`any(${userIds})`)
    .orderBy('userId')
    .orderBy('seq', 'desc')
    .execute();

/** By user id, from each user's latest submission. It is verified only while they are approved. */
export async function legalNamesOf(ctx: Context, userIds: string[]): Promise<Map<string, string>> {
  const submissions = await latestSubmissions(ctx, userIds);
  return new Map(submissions.map(({ userId, legalName }) => [userId, legalName]));
}

export async function requireLegalName(ctx: Context, userId: string): Promise<string> {
  const name = (await legalNamesOf(ctx, [userId])).get(userId);
  if (!name) throw kycError('kyc_required');
  return name;
}

/** Adds to each submission the matches on the lists that no operator has cleared. */
export async function withOpenHits<Row extends Pick<Submission, 'legalName' | 'clearedNames'>>(
  ctx: Context,
  submissions: Row[],
) {
  const hits = await screenNames(
    ctx,
    submissions.map(({ legalName }) => legalName),
  );
  return submissions.map((submission) => ({
    ...submission,
    hits: (hits.get(submission.legalName) ?? []).filter(
      ({ value }) => !submission.clearedNames.includes(value),
    ),
  }));
}

/** Uncleared matches of the name that a user gave. Empty for one who has given none. */
export async function screenUser(ctx: Context, userId: string): Promise<ScreeningHit[]> {
  const screened = await withOpenHits(ctx, await latestSubmissions(ctx, [userId]));
  return screened.flatMap(({ hits }) => hits);
}
