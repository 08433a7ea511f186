import type { ScreeningHit } from '@sycee/domain/api/aml';
import { sql } from 'kysely';
import type { Context } from '../runtime/context';
import { addressKeys } from './address-keys';
import { nameKeys, namesMatch } from './match-names';
import type { EntryKind } from './tables';

export const keysOf = (kind: EntryKind, text: string) =>
  kind === 'name' ? nameKeys(text) : addressKeys(text);

async function screen(ctx: Context, kind: EntryKind, texts: string[]) {
  const keysByText = new Map(texts.map((text) => [text, keysOf(kind, text)]));
  const near = new Map<string, ScreeningHit[]>(
    [...keysByText.values()].flat().map((key) => [key, []]),
  );
  const rows = await ctx.db
    .selectFrom('screeningEntries')
    .innerJoin('screeningLists', 'screeningLists.id', 'listId')
    .select(['name as list', 'value', 'note', 'key'])
    .where('kind', '=', kind)
    .where('key', '=', sql<string>`any(${[...near.keys()]})`)
    .execute();
  for (const { key, ...hit } of rows) near.get(key)?.push(hit);

  const found = new Map<string, ScreeningHit[]>();
  for (const [text, keys] of keysByText) {
    const hits = keys
      .flatMap((key) => near.get(key) ?? [])
      .filter(({ value }) => kind === 'address' || namesMatch(text, value));
    const distinct = new Map(hits.map((hit) => [JSON.stringify(hit), hit]));
    if (hits.length > 0) found.set(text, [...distinct.values()]);
  }
  return found;
}

/** Hits by name, in one query. A name that is on no list is not in the map. */
export const screenNames = (ctx: Context, names: string[]) => screen(ctx, 'name', names);
/** The same for addresses, of any chain. */
export const screenAddresses = (ctx: Context, addresses: string[]) =>
  screen(ctx, 'address', addresses);

export const screenName = async (ctx: Context, name: string) =>
  (await screenNames(ctx, [name])).get(name) ?? [];
export const screenAddress = async (ctx: Context, address: string) =>
  (await screenAddresses(ctx, [address])).get(address) ?? [];
