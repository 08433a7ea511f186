import type { UtxoChain } from '@sycee/domain/chains/chain';
import { sql } from 'kysely';
import { isAny } from '../db/is-any';
import type { Context, Tx } from '../runtime/context';

export const hashesOf = (rows: { hash: string }[]) => rows.map(({ hash }) => hash);

/** Blocks, the mempool and sends change a chain's transactions one at a time. */
export async function lockCoins({ db }: Tx, chain: UtxoChain): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`coins.${chain.key}`}, 0))`.execute(db);
}

export const selectTransactions = ({ db }: Context, chain: UtxoChain) =>
  db.selectFrom('coinTransactions').where('chain', '=', chain.key);

/** The transaction that this one replaced, which is older than those that fell with it. */
export const originalOf = (ctx: Context, chain: UtxoChain, hash: string) =>
  selectTransactions(ctx, chain)
    .select('hash')
    .where('replacedBy', '=', hash)
    .orderBy('seq')
    .executeTakeFirst();

export const updateTransactions = ({ db }: Context, chain: UtxoChain) =>
  db.updateTable('coinTransactions').where('chain', '=', chain.key).returning('hash');

/** The inputs of transactions that are pending or mined. */
export const selectLiveInputs = ({ db }: Context, chain: UtxoChain) =>
  db
    .selectFrom('coinInputs as i')
    .innerJoin('coinTransactions as spender', (join) =>
      join.onRef('spender.chain', '=', 'i.chain').onRef('spender.hash', '=', 'i.hash'),
    )
    .select(['i.outpoint', 'spender.hash', 'spender.state'])
    .where('i.chain', '=', chain.key)
    .where('spender.state', '!=', 'dropped');

export const spendersOf = (ctx: Context, chain: UtxoChain, outpoints: string[]) =>
  selectLiveInputs(ctx, chain).where(isAny('i.outpoint', outpoints)).execute();

/** The transactions that spend these ones' watched coins, directly or through one another. */
export async function descendantsOf(
  ctx: Context,
  chain: UtxoChain,
  hashes: string[],
): Promise<string[]> {
  if (hashes.length === 0) return [];
  const made = ctx.db.selectFrom('coins').select('outpoint').where(isAny('coins.hash', hashes));
  const children = hashesOf(
    await selectLiveInputs(ctx, chain).where('i.outpoint', 'in', made).execute(),
  );
  return [...new Set([...children, ...(await descendantsOf(ctx, chain, children))])];
}

/** Drops transactions with all that depends on them, and gives every hash dropped. */
export async function dropTransactions(
  tx: Tx,
  chain: UtxoChain,
  hashes: string[],
  replacedBy: string | null,
) {
  const doomed = [...hashes, ...(await descendantsOf(tx, chain, hashes))];
  const dropped = await updateTransactions(tx, chain)
    .set({ state: 'dropped', height: null, replacedBy })
    .where(isAny('hash', doomed))
    .execute();
  return hashesOf(dropped);
}
