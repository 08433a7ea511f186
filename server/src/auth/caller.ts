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

type CallerRow = Caller['user'] & { tokenHash: string; sessionId: string; waitsUntil: Date | null };

function toCaller(row: CallerRow): Caller {
  const { id, publicId, email, displayName, role, kycStatus, frozen, language } = row;
  return {
    user: { id, publicId, email, displayName, role, kycStatus, frozen, language },
    session: { id: row.sessionId, waitsUntil: row.waitsUntil },
  };
}

// Every request reads its session, so that a revocation or a freeze holds at once in all processes.
// Kysely has no prepared statements, so the query goes to the pool directly. Each `limit 1` keeps
// its lookup on the index, whatever the table's size was when the plan was cached.
const findCaller = batched<string, Caller>(async ({ pool, clock }, tokenHashes) => {
  const { rows } = await pool.query<CallerRow>({
    name: 'find-callers',
    text: `
      select users.id, public_id as "publicId", email, display_name as "displayName", role,
        kyc_status as "kycStatus", frozen, language,
        token_hash as "tokenHash", sessions.id as "sessionId",
        case when trusted_from > $2 then trusted_from end as "waitsUntil"
      from unnest($1::text[]) as hash,
        lateral (select * from sessions where token_hash = hash limit 1) as sessions,
        lateral (select * from users where id = sessions.user_id limit 1) as users
      where expires_at > $2`,
    values: [tokenHashes, clock.now()],
  });
  const callers = new Map(rows.map((row) => [row.tokenHash, toCaller(row)]));
  return tokenHashes.map((tokenHash) => callers.get(tokenHash) ?? requestError('unauthorized'));
});

export async function authorize(
  ctx: Context,
  token: string,
  access: 'user' | 'trusted' | 'operator',
): Promise<Caller> {
  const caller = await findCaller(ctx, sha256(token));
  if (access === 'user') return caller;
  if (access === 'operator' && caller.user.role !== 'operator') throw requestError('forbidden');
  if (caller.session.waitsUntil) throw requestError('session_waiting');
  if (caller.user.frozen) throw requestError('account_frozen');
  return caller;
}
