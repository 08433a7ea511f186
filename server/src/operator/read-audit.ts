import type { AuditLogEntry } from '@sycee/domain/api/operator';
import { sql } from 'kysely';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { type Search, searchTerm } from './search';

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
    const text = sql`concat_ws(' ', action, subject, note, public_id, display_name)`;
    entries = entries.where(sql<boolean>`strpos(lower(${text}), lower(${searchTerm(query)})) > 0`);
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
