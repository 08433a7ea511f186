import type { AuditLogEntry } from '@sycee/domain/api/operator';
import { sql } from 'kysely';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { type Search, searchTerm } from './search';

/** The expression of the `audit_log_text` index. */
const ENTRY_TEXT = sql`lower(action || ' ' || subject || ' ' || coalesce(note, ''))`;

/** The log's authors, former operators included, whose Sycee ID or name matches a LIKE `pattern`. */
async function findAuthorIds(ctx: Context, pattern: string): Promise<string[]> {
  // A loose index scan, which reads one index entry for each author.
  const { rows } = await sql<{ id: string }>`
    with recursive authors (id) as (
      (select operator_id from audit_log order by operator_id limit 1)
      union all
      select (select operator_id from audit_log where operator_id > authors.id order by 1 limit 1)
      from authors where id is not null
    )
    select id from users
    where id = any(array(select id from authors))
      and lower(public_id || ' ' || display_name) like lower(${pattern})`.execute(ctx.db);
  return rows.map(({ id }) => id);
}

export async function readAudit(ctx: Context, { query, cursor, limit }: Search) {
  let entries = ctx.db
    .selectFrom('auditLog')
    .leftJoin('users', 'users.id', 'auditLog.operatorId')
    .selectAll('auditLog')
    .select(['publicId', 'displayName'])
    .orderBy('auditLog.id', 'desc')
    .limit(limit + 1);
  if (cursor) entries = entries.where('auditLog.id', '<', Number(cursor));
  if (query) {
    const pattern = `%${searchTerm(query).replace(/[\\%_]/g, '\\$&')}%`;
    const operatorIds = await findAuthorIds(ctx, pattern);
    entries = entries.where(
      sql<boolean>`(${ENTRY_TEXT} like lower(${pattern}) or operator_id = any(${operatorIds}))`,
    );
  }
  return toPage(
    await entries.execute(),
    limit,
    ({ id }) => id,
    ({ publicId, displayName, ...entry }): AuditLogEntry => ({
      ...entry,
      operator: publicId && displayName ? { publicId, displayName } : null,
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}
