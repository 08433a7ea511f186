import type { Transaction } from '@sycee/domain/api/ledger';
import { requestError } from '@sycee/domain/api/request-errors';
import { sql } from 'kysely';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import type { TransactionRow } from './tables';

function toTransaction(ctx: Context, row: TransactionRow): Transaction {
  const explorer = ctx.chains.known.find(({ key }) => key === row.chain)?.explorer;
  return {
    ...row,
    explorerUrl: explorer && row.txHash ? explorer.transaction + row.txHash : null,
    createdAt: row.createdAt.toISOString(),
  };
}

const rowsOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('transactions').selectAll().where('userId', '=', userId);

interface HistoryFilter {
  limit: number;
  cursor?: string;
  tokenId?: string;
  chain?: string;
  from?: Date;
  before?: Date;
}

export async function readHistory(ctx: Context, userId: string, filter: HistoryFilter) {
  const { limit, cursor, tokenId, chain, from, before } = filter;
  let query = rowsOf(ctx, userId)
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('seq', '<', Number(cursor));
  if (tokenId) query = query.where(sql<boolean>`${tokenId} in (token_id, counter ->> 'tokenId')`);
  if (chain) query = query.where('chain', '=', chain);
  if (from) query = query.where('createdAt', '>=', from);
  if (before) query = query.where('createdAt', '<', before);
  return toPage(
    await query.execute(),
    limit,
    ({ seq }) => seq,
    (row) => toTransaction(ctx, row),
  );
}

export async function readTransaction(ctx: Context, userId: string, id: string) {
  const row = await rowsOf(ctx, userId).where('id', '=', id).executeTakeFirst();
  if (!row) throw requestError('not_found');
  return toTransaction(ctx, row);
}

const SENDS_REMEMBERED = 500;

export async function readPaidRecipients(ctx: Context, userId: string) {
  const { rows } = await sql<{ recipient: string; name: string | null }>`
    select to_ref as recipient, (array_agg(party_name order by seq desc))[1] as name
    from (
      select to_ref, party_name, seq from transactions
      where user_id = ${userId} and type in ('send', 'internal') and direction = 'out'
        and status <> 'failed' and to_ref is not null
      order by seq desc limit ${SENDS_REMEMBERED}) as sends
    group by to_ref order by max(seq) desc`.execute(ctx.db);
  return rows;
}
