import { type AccountSummary, operatorError } from '@sycee/domain/api/operator';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { denominationsOf } from '../assets/listed-assets';
import type { User } from '../auth/tables';
import { findUsers, getUser, updateUser } from '../auth/users';
import { toPage } from '../db/paging';
import { transact } from '../db/transact';
import { readUserBalances } from '../ledger/balances';
import type { Context } from '../runtime/context';
import { audit } from './audit';
import { refuseOwnCase } from './cases';
import { type Search, searchTerm } from './search';

const summarise = (user: User): AccountSummary => ({
  ...user,
  createdAt: user.createdAt.toISOString(),
});

/** Loads the users behind a page of cases at once. */
export async function summariesOf(ctx: Context, userIds: string[]) {
  const users = new Map((await findUsers(ctx, 'id', userIds)).map((user) => [user.id, user]));
  return (userId: string): AccountSummary => {
    const user = users.get(userId);
    if (!user) throw new Error(`User ${userId} was not loaded`);
    return summarise(user);
  };
}

export async function searchAccounts(ctx: Context, { query, cursor = '', limit }: Search) {
  const term = searchTerm(query);
  const matches = sql<boolean>`(public_id = ${term}
    or starts_with(email collate "C", lower(${term}))
    or starts_with(lower(display_name) collate "C", lower(${term})))`;
  const rows = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where(term ? matches : sql<boolean>`frozen`)
    .where('publicId', '>', cursor)
    .orderBy('publicId')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ publicId }) => publicId, summarise);
}

export async function describeAccount(ctx: Context, userId: string) {
  const user = await getUser(ctx, userId);
  const denominations = await denominationsOf(ctx);
  const balances = (await readUserBalances(ctx, userId)).flatMap(({ asset, balance }) => {
    const known = denominations.get(asset);
    if (!known) return [];
    return [{ tokenId: asset, symbol: known.symbol, amount: toDecimal(balance, known.decimals) }];
  });
  return { ...summarise(user), balances };
}

export async function setFrozen(
  ctx: Context,
  operator: { id: string },
  userId: string,
  { frozen, note }: { frozen: boolean; note: string },
): Promise<AccountSummary> {
  refuseOwnCase(operator, userId);
  if (!note) throw operatorError('note_required');
  return transact(ctx, async (tx) => {
    await updateUser(tx, userId, { frozen, frozenByIncident: false });
    const user = await getUser(tx, userId);
    const action = frozen ? 'account.freeze' : 'account.unfreeze';
    await audit(tx, { operatorId: operator.id, action, subject: user.publicId, note });
    return summarise(user);
  });
}
