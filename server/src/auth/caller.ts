import { requestError } from '@sycee/domain/api/request-errors';
import { batched } from '../db/batcher';
import type { Context } from '../runtime/context';
import { sha256 } from '../runtime/secrets';
import type { User } from './tables';

export interface Caller {
  user: Pick<
    User,
    'id' | 'publicId' | 'email' | 'displayName' | 'role' | 'kycStatus' | 'frozen' | 'language'
  >;
  session: { id: string; waitsUntil: Date | null };
}

type CallerRow = [user: Caller['user'], sessionId: string, waitsUntil: string | null];

const toCaller = ([user, id, waitsUntil]: CallerRow): Caller => ({
  user,
  session: { id, waitsUntil: waitsUntil === null ? null : new Date(waitsUntil) },
});

// Every request reads its session, so that a revocation or a freeze holds at once in all processes.
// Kysely has no prepared statements, so the query goes to the pool directly. Each `limit 1` keeps
// its lookup on the index, whatever the table's size was when the plan was cached. The result is
// one JSON value, which parses faster than the driver's rows.
const findCaller = batched<string, Caller>(async ({ pool, clock }, tokenHashes) => {
  const { rows } = await pool.query<{ callers: (CallerRow | null)[] }>({
    name: 'find-callers',
    text: `
      select to_json(array(
        select (
          select json_build_array(users, sessions.id, case when trusted_from > $2 then trusted_from end)
          from (select * from sessions where token_hash = hash limit 1) as sessions,
            lateral (
              select id, public_id as "publicId", email, display_name as "displayName", role,
                kyc_status as "kycStatus", frozen, language
              from users where id = sessions.user_id limit 1) as users
          where expires_at > $2)
        from string_to_table($1, ',') with ordinality as token (hash, index)
        order by index)) as callers`,
    values: [tokenHashes.join(), clock.now().toISOString()],
  });
  return tokenHashes.map((_, index) => {
    const row = rows[0]?.callers[index];
    return row ? toCaller(row) : requestError('unauthorized');
  });
});

type Access = 'user' | 'trusted' | 'operator';
export type Authorizer = (access: Access) => Promise<Caller>;

/** For a connection that presents `token` once and is authorized on each command. */
export function createAuthorizer(ctx: Context, token: string): Authorizer {
  const tokenHash = sha256(token);
  return async (access) => {
    const caller = await findCaller(ctx, tokenHash);
    if (access === 'user') return caller;
    if (access === 'operator' && caller.user.role !== 'operator') throw requestError('forbidden');
    if (caller.session.waitsUntil) throw requestError('session_waiting');
    if (caller.user.frozen) throw requestError('account_frozen');
    return caller;
  };
}

export const authorize = (ctx: Context, token: string, access: Access) =>
  createAuthorizer(ctx, token)(access);
