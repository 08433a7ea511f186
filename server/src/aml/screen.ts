import type { ScreeningHit } from '@sycee/domain/api/aml';
import { sql } from 'kysely';
import type { Context } from '../runtime/context';
import { addressKeys } from './address-keys';
import { nameKeys, namesMatch } from './match-names';
import type { EntryKind } from './tables';

const screener =
  (
    kind: EntryKind,
    keysOf: (text: string) => string[],
    matches: (text: string, listed: string) => boolean,
  ) =>
  async (ctx: Context, texts: string[]): Promise<Map<string, ScreeningHit[]>> => {
    const candidates = new Map<string, ScreeningHit[]>(
      texts.flatMap(keysOf).map((key) => [key, []]),
    );
    const entries = await ctx.db
      .selectFrom('screeningEntries')
      .innerJoin('screeningLists', 'screeningLists.id', 'listId')
      .select(['name as list', 'value', 'note', 'keys'])
      .where('kind', '=', kind)
      .where(sql<boolean>`keys && ${[...candidates.keys()]}`)
      .orderBy('name')
      .orderBy('value')
      .execute();
    for (const { keys, ...hit } of entries) {
      for (const key of keys) candidates.get(key)?.push(hit);
    }
    const found = new Map<string, ScreeningHit[]>();
    for (const text of texts) {
      const near = new Set(keysOf(text).flatMap((key) => candidates.get(key) ?? []));
      const hits = [...near].filter(({ value }) => matches(text, value));
      if (hits.length > 0) found.set(text, hits);
    }
    return found;
  };

/** Hits by name, in one query. A name that is on no list is not in the map. */
export const screenNames = screener('name', nameKeys, namesMatch);
/** The same for addresses, of any chain. */
export const screenAddresses = screener('address', addressKeys, () => true);

export const screenName = async (ctx: Context, name: string) =>
  (await screenNames(ctx, [name])).get(name) ?? [];
export const screenAddress = async (ctx: Context, address: string) =>
  (await screenAddresses(ctx, [address])).get(address) ?? [];
