import { requestError } from '@sycee/domain/api/request-errors';
import { tokenError } from '@sycee/domain/api/tokens';
import { splitTokenId, type Token } from '@sycee/domain/tokens/token';
import { transact } from '../db/transact';
import type { Context } from '../runtime/context';
import { markChanged } from './holdings';

const MAX_ADDED = 1000;

function choose(
  ctx: Context,
  userId: string,
  tokenId: string,
  choice: { hidden: boolean; added?: true },
) {
  return transact(ctx, async (tx) => {
    await tx.db
      .insertInto('walletTokenChoices')
      .values({ userId, tokenId, added: false, ...choice })
      .onConflict((conflict) => conflict.columns(['userId', 'tokenId']).doUpdateSet(choice))
      .execute();
    const wallets = await tx.db
      .selectFrom('wallets')
      .select('id')
      .where('userId', '=', userId)
      .execute();
    await markChanged(
      tx,
      splitTokenId(tokenId).chain,
      wallets.map(({ id }) => id),
    );
  });
}

export async function addUserToken(ctx: Context, userId: string, token: Token): Promise<void> {
  const { count } = await ctx.db
    .selectFrom('walletTokenChoices')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('added', '=', true)
    .executeTakeFirstOrThrow();
  if (count >= MAX_ADDED) throw tokenError('too_many_tokens', { limit: MAX_ADDED });
  await choose(ctx, userId, token.id, { hidden: false, added: true });
}

export async function setTokenHidden(
  ctx: Context,
  userId: string,
  tokenId: string,
  hidden: boolean,
) {
  const known = await ctx.db
    .selectFrom('tokens')
    .select('id')
    .where('id', '=', tokenId)
    .executeTakeFirst();
  if (!known) throw requestError('not_found');
  await choose(ctx, userId, tokenId, { hidden });
}
