import type { ScreeningList } from '@sycee/domain/api/aml';
import { requestError } from '@sycee/domain/api/request-errors';
import { sql } from 'kysely';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { audit } from '../operator/audit';
import type { Context, Tx } from '../runtime/context';
import { readList } from './read-list';
import { keysOf } from './screen';
import type { ListEntry } from './tables';

const ENTRIES_PER_INSERT = 2000;

declare module '../runtime/feature' {
  interface Feature {
    /** Screens the feature's records again after an upload. Resolves to how many it reopened. */
    rescreen?(tx: Tx): Promise<number>;
  }
}

/** Makes an approval and an upload take turns, so that a name cannot slip between the two. */
export const holdListsStill = (tx: Tx) =>
  sql`lock table screening_lists in share mode`.execute(tx.db);

export async function readLists(ctx: Context): Promise<ScreeningList[]> {
  const lists = await ctx.db.selectFrom('screeningLists').selectAll().orderBy('name').execute();
  return lists.map((list) => ({ ...list, uploadedAt: list.uploadedAt.toISOString() }));
}

async function replaceEntries(tx: Tx, listId: string, entries: ListEntry[]): Promise<void> {
  await tx.db.deleteFrom('screeningEntries').where('listId', '=', listId).execute();
  for (let start = 0; start < entries.length; start += ENTRIES_PER_INSERT) {
    const rows = entries
      .slice(start, start + ENTRIES_PER_INSERT)
      .flatMap((entry) => keysOf(entry.kind, entry.value).map((key) => ({ ...entry, key })));
    await sql`
      insert into screening_entries (list_id, kind, value, note, key)
      select ${listId}::uuid, * from json_to_recordset(${JSON.stringify(rows)})
        as entry (kind text, value text, note text, key text)`.execute(tx.db);
  }
}

export async function saveList(ctx: Context, operatorId: string, name: string, file: Uint8Array) {
  const entries = readList(file);
  const names = entries.filter(({ kind }) => kind === 'name').length;
  const counts = { names, addresses: entries.length - names };
  return transact(ctx, async (tx) => {
    const list = { name, ...counts, uploadedAt: tx.clock.now() };
    const { id } = await tx.db
      .insertInto('screeningLists')
      .values({ id: newId(), ...list })
      .onConflict((conflict) => conflict.expression(sql`lower(name)`).doUpdateSet(list))
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceEntries(tx, id, entries);
    let reopened = 0;
    for (const feature of names > 0 ? tx.features : [])
      reopened += (await feature.rescreen?.(tx)) ?? 0;
    await audit(tx, { operatorId, action: 'screening.upload', subject: name, details: counts });
    return { id, ...list, uploadedAt: list.uploadedAt.toISOString(), reopened };
  });
}

export const deleteList = (ctx: Context, operatorId: string, id: string) =>
  transact(ctx, async (tx) => {
    const list = await tx.db
      .deleteFrom('screeningLists')
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirst();
    if (!list) throw requestError('not_found');
    await audit(tx, { operatorId, action: 'screening.delete', subject: list.name });
    return {};
  });
