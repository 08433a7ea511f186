import { randomInt } from 'node:crypto';
import { accountUpdated } from '@sycee/domain/api/auth';
import { requestError } from '@sycee/domain/api/request-errors';
import type { Language } from '@sycee/domain/errors';
import { parsePublicId, publicIdError, withCheckDigit } from '@sycee/domain/public-id';
import { sql } from 'kysely';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';
import { invalidateParty } from './parties';
import type { User } from './tables';

export const findUsers = (
  ctx: Context,
  by: 'id' | 'publicId' | 'email' | 'role',
  values: string[],
): Promise<User[]> =>
  ctx.db
    .selectFrom('users')
    .selectAll()
    .where(sql<boolean>`${sql.ref(by)} = any(${values})`)
    .execute();

export async function getUser(ctx: Context, id: string): Promise<User> {
  const [user] = await findUsers(ctx, 'id', [id]);
  if (!user) throw requestError('not_found');
  return user;
}

/** Takes the Sycee ID as it was typed. */
export async function getUserByPublicId(ctx: Context, text: string): Promise<User> {
  const [user] = await findUsers(ctx, 'publicId', [parsePublicId(text)]);
  if (!user) throw publicIdError('user_unknown');
  return user;
}

export async function findOrCreateUser(ctx: Context, email: string, language: Language) {
  for (;;) {
    const [existing] = await findUsers(ctx, 'email', [email]);
    if (existing) return { user: existing, isNew: false };
    const publicId = withCheckDigit(String(randomInt(1e8, 1e9)));
    // Strangers see the display name, so it starts with nothing of the email address.
    const displayName = `${language === 'zh' ? '用户' : 'User'} ${publicId.slice(-4)}`;
    const created = await ctx.db
      .insertInto('users')
      .values({ publicId, email, displayName, language, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (created) return { user: created, isNew: true };
  }
}

export async function updateUser(
  ctx: Context,
  id: string,
  changes: Partial<Omit<User, 'id' | 'publicId' | 'createdAt'>>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const user = await ctx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returning('publicId')
    .executeTakeFirst();
  if (user && changes.displayName) invalidateParty(ctx, user.publicId);
  push(ctx, [id], accountUpdated, {});
}
