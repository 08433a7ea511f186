import { publicIdError } from '@sycee/domain/public-id';
import { sql } from 'kysely';
import { batched } from '../db/batcher';
import type { User } from './tables';

/** What one user may know of another. */
export type Party = Pick<User, 'id' | 'publicId' | 'displayName'>;

/** By a parsed Sycee ID. Batched, so not for use inside a transaction. */
export const findParty = batched<string, Party>(async ({ db }, publicIds) => {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'publicId', 'displayName'])
    .where('publicId', '=', sql<string>`any(${publicIds})`)
    .execute();
  const parties = new Map(rows.map((party) => [party.publicId, party]));
  return publicIds.map((publicId) => parties.get(publicId) ?? publicIdError('user_unknown'));
});
