import { publicIdError } from '@sycee/domain/public-id';
import { batched } from '../db/batcher';
import type { User } from './tables';

/** What one user may know of another. */
export type Party = Pick<User, 'id' | 'publicId' | 'displayName'>;

/** By a parsed Sycee ID. Batched, so not for use inside a transaction. */
export const findParty = batched<string, Party>(async ({ pool }, publicIds) => {
  const { rows } = await pool.query<Party>({
    name: 'find-parties',
    text: `
      select id, public_id as "publicId", display_name as "displayName"
      from unnest($1::text[]) as key,
        lateral (select * from users where public_id = key limit 1) as users`,
    values: [publicIds],
  });
  const parties = new Map(rows.map((party) => [party.publicId, party]));
  return publicIds.map((publicId) => parties.get(publicId) ?? publicIdError('user_unknown'));
});
