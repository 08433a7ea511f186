import { requestError } from '@sycee/domain/api/request-errors';
import { sql } from 'kysely';
import { batched } from '../db/batcher';
import type { Context } from '../runtime/context';
import { sha256 } from '../runtime/secrets';
import type { User } from './tables';

const CALLER_COLUMNS = [
  'publicId',
  'email',
  'displayName',
  'role',
  'kycStatus',
  'frozen',
  'language',
] as const;

export interface Caller {
  user: Pick<User, 'id' | (typeof CALLER_COLUMNS)[number]>;
  session: { id: string; waitsUntil: Date | null };
}

// Every request reads its session, so that a revocation or a freeze holds at once in all processes.
const findCaller = batched<string, Caller>(async (ctx, tokenHashes) => {
  const now = ctx.clock.now();
  const rows = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', ...CALLER_COLUMNS, 'sessions.id as sessionId', 'tokenHash'])
    .select(
      sql<Date | null>`case when trusted_from > ${now} then trusted_from end`.as('waitsUntil'),
    )
    .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
    .where('expiresAt', '>', now)
    .execute();
  const callers = new Map(
    rows.map(({ tokenHash, sessionId, waitsUntil, ...user }) => [
      tokenHash,
      { user, session: { id: sessionId, waitsUntil } },
    ]),
  );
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
