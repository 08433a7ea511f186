import { sql } from 'kysely';
import type { Context } from '../runtime/context';
import type { Account } from './accounts';

/** Unlocked, so good for showing and for early refusals. A book decides. */
export async function readBalances(ctx: Context, accounts: Account[]): Promise<bigint[]> {
  const rows = await ctx.db
    .selectFrom('ledgerAccounts')
    .select(['id', 'balance'])
    .where('id', '=', sql<string>`any(${[...new Set(accounts.map(({ id }) => id))]})`)
    .execute();
  const balances = new Map(rows.map(({ id, balance }) => [id, balance]));
  return accounts.map(({ id }) => balances.get(id) ?? 0n);
}

export const readBalance = async (ctx: Context, account: Account) =>
  (await readBalances(ctx, [account]))[0] ?? 0n;

export const readUserBalances = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('ledgerAccounts')
    .select(['asset', 'balance'])
    .where('kind', '=', 'user')
    .where('owner', '=', userId)
    .where('balance', '>', 0n)
    .orderBy('asset')
    .execute();

/** Per asset: what users are owed, holds included, and what is the operator's own. */
export async function readTotals(ctx: Context) {
  const { rows } = await sql<{ asset: string; owed: bigint; reserve: bigint; fees: bigint }>`
    select asset,
      coalesce(sum(balance) filter (where kind in ('user', 'hold')), 0) as owed,
      coalesce(sum(balance) filter (where kind = 'house' and owner = 'reserve'), 0) as reserve,
      coalesce(sum(balance) filter (where kind = 'house' and owner = 'fees'), 0) as fees
    from ledger_accounts
    where kind <> 'hold' or balance <> 0
    group by asset order by asset`.execute(ctx.db);
  return rows;
}
