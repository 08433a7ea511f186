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
  from?: Date;
  before?: Date;
}

export async function readHistory(ctx: Context, userId: string, filter: HistoryFilter) {
  const { limit, cursor, tokenId, from, before } = filter;
  let query = rowsOf(ctx, userId)
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('seq', '<', Number(cursor));
  if (tokenId) query = query.where(sql<boolean>`${tokenId} in (token_id, counter ->> 'tokenId')`);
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
