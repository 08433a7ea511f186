import type { CoinKey } from '@sycee/domain/keys/account-keys';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../runtime/context';
import { selectLiveInputs } from './transactions';
import { chainOfKeys, GAP_LIMIT, selectKeys } from './watching';

/** Every coin that these keys were paid, spent or not. */
export const selectCoins = (ctx: Context, keys: readonly CoinKey[]) =>
  selectKeys(ctx, keys)
    .innerJoin('coinAddresses as a', 'a.keyId', 'k.id')
    .innerJoin('coins as c', 'c.address', 'a.address')
    .innerJoin('coinTransactions as t', (join) =>
      join.onRef('t.chain', '=', 'c.chain').onRef('t.hash', '=', 'c.hash'),
    );

export function selectUnspent(ctx: Context, keys: readonly CoinKey[]) {
  const spenders = selectLiveInputs(ctx, chainOfKeys(ctx, keys)).where(
    sql<boolean>`i.outpoint = c.outpoint`,
  );
  return selectCoins(ctx, keys)
    .where('t.state', '!=', 'dropped')
    .where(({ not, exists }) => not(exists(spenders)));
}

export const isConfirmed = sql<boolean>`t.state = 'mined'`;

const totalWhere = (condition: RawBuilder<boolean>) =>
  sql<bigint>`coalesce(sum(c.value) filter (where ${condition}), 0)`;

/** While `scanning`, an import's earlier coins may still be missing. */
export async function coinBalance(ctx: Context, keys: readonly CoinKey[]) {
  const queued = selectKeys(ctx, keys).select('id').where('scanDepth', '>', GAP_LIMIT);
  return selectUnspent(ctx, keys)
    .select([
      totalWhere(isConfirmed).as('confirmed'),
      totalWhere(sql`t.state = 'pending'`).as('pending'),
      sql<boolean>`exists ${queued}`.as('scanning'),
    ])
    .executeTakeFirstOrThrow();
}
