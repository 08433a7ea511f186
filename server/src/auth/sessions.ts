import { accountUpdated } from '@sycee/domain/api/auth';
import { requestError } from '@sycee/domain/api/request-errors';
import type { Language } from '@sycee/domain/errors';
import { DAY, HOUR } from '@sycee/domain/time';
import { transact } from '../db/transact';
import { queueMail } from '../mail/queue-mail';
import { closeSessionSocket, push } from '../realtime/push';
import { type Context, fromNow } from '../runtime/context';
import { randomToken, sha256 } from '../runtime/secrets';
import type { Caller } from './caller';
import { signInLetter } from './letters';
import { authSettings } from './settings';
import { findOrCreateUser } from './users';

// Long past on every process's clock, however they differ.
const ALWAYS_TRUSTED = new Date(0);

interface SignIn {
  email: string;
  deviceName: string;
  language: Language;
}

/** For an address whose mailbox has been proved. Returns the session token. */
export const openSession = (ctx: Context, { email, deviceName, language }: SignIn) =>
  transact(ctx, async (tx) => {
    const { SIGN_IN_WAIT_HOURS, SESSION_DAYS } = authSettings(tx.env);
    const { user, isNew } = await findOrCreateUser(tx, email, language);
    const waitMs = isNew ? 0 : SIGN_IN_WAIT_HOURS * HOUR;
    const token = randomToken();
    await tx.db
      .insertInto('sessions')
      .values({
        userId: user.id,
        tokenHash: sha256(token),
        deviceName,
        createdAt: tx.clock.now(),
        trustedFrom: waitMs > 0 ? fromNow(tx, waitMs) : ALWAYS_TRUSTED,
        expiresAt: fromNow(tx, SESSION_DAYS * DAY),
      })
      .execute();
    if (!isNew) {
      await queueMail(tx, user, signInLetter(deviceName, SIGN_IN_WAIT_HOURS));
      push(tx, [user.id], accountUpdated, {});
    }
    return token;
  });

export async function trustSession(ctx: Context, { user, session }: Caller): Promise<void> {
  await ctx.db
    .updateTable('sessions')
    .set({ trustedFrom: ALWAYS_TRUSTED })
    .where('id', '=', session.id)
    .execute();
  push(ctx, [user.id], accountUpdated, {});
}

export async function describeSessions(ctx: Context, { user, session }: Caller) {
  const now = ctx.clock.now();
  const rows = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'trustedFrom'])
    .where('userId', '=', user.id)
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ id, deviceName, createdAt, trustedFrom }) => ({
    id,
    deviceName,
    current: id === session.id,
    createdAt: createdAt.toISOString(),
    waitsUntil: trustedFrom > now ? trustedFrom.toISOString() : null,
  }));
}

export async function endSession(
  ctx: Context,
  { user, session }: Caller,
  id: string,
): Promise<void> {
  // Otherwise a stolen mailbox could sign the owner out and sit out the wait unseen.
  if (session.waitsUntil && id !== session.id) throw requestError('session_waiting');
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .returning('id')
    .executeTakeFirst();
  if (!ended) throw requestError('not_found');
  closeSessionSocket(ctx, id);
  push(ctx, [user.id], accountUpdated, {});
}

export async function forgetExpired({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', clock.now()).execute();
  await db.deleteFrom('emailCodes').where('expiresAt', '<', clock.now()).execute();
}
