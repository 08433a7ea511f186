import { isOfAge, type KycDetails, kycError, MINIMUM_AGE, type MyKyc } from '@sycee/domain/api/kyc';
import { updateUser } from '../auth/users';
import { newId } from '../db/ids';
import { violates } from '../db/pool';
import { transact } from '../db/transact';
import type { Context } from '../runtime/context';
import { keyedHash, seal, unseal } from '../runtime/secrets';
import { attachPhotos } from './photos';
import type { Submission } from './tables';
import { latestSubmissions } from './verified';

const purposeOf = (submissionId: string) => `kyc-id-number:${submissionId}`;

export const openIdNumber = (ctx: Context, { id, sealedIdNumber }: Submission) =>
  unseal(ctx, purposeOf(id), sealedIdNumber).toString();

export async function describeOwnKyc(ctx: Context, userId: string): Promise<MyKyc> {
  const [latest] = await latestSubmissions(ctx, [userId]);
  if (!latest) return { status: 'none', submission: null };
  const { status, legalName, country, dob, idType } = latest;
  return {
    status,
    submission: {
      legalName,
      country,
      dob,
      idType,
      submittedAt: latest.submittedAt.toISOString(),
      reviewedAt: latest.reviewedAt?.toISOString() ?? null,
      // The note of an approval may speak of a screening list, so it stays with the operators.
      reason: status === 'rejected' ? latest.reviewerNote : null,
    },
  };
}

/** Resolves to the id of the submission. */
export async function submit(ctx: Context, userId: string, { idNumber, ...details }: KycDetails) {
  if (!isOfAge(details.dob, ctx.clock.now())) throw kycError('kyc_under_age', { age: MINIMUM_AGE });
  const id = newId();
  const document = [details.country, details.idType, idNumber.replace(/[^\p{L}\d]/gu, '')];
  await transact(ctx, async (tx) => {
    await tx.db
      .insertInto('kycSubmissions')
      .values({
        ...details,
        id,
        userId,
        status: 'pending',
        sealedIdNumber: seal(tx, purposeOf(id), idNumber),
        documentHash: keyedHash(tx, 'kyc-document', document.join(':')),
        submittedAt: tx.clock.now(),
      })
      .execute();
    await attachPhotos(tx, userId, id);
    await updateUser(tx, userId, { kycStatus: 'pending' });
  }).catch((error) => {
    throw violates(error, 'kyc_one_standing') ? kycError('kyc_already_submitted') : error;
  });
  return id;
}
