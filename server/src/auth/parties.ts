import { publicIdError } from '@sycee/domain/public-id';
import { MINUTE } from '@sycee/domain/time';
import { LRUCache } from 'lru-cache';
import { batched } from '../db/batcher';
import { type Context, perServer } from '../runtime/context';
import type { User } from './tables';

const RENAMED_TOPIC = 'cache.party';
const MAX_CACHED_PARTIES = 50_000;
// Bounds how long a process can keep an old name when the invalidation is lost.
const CACHE_TTL_MS = MINUTE;

/** What one user may know of another. Only `displayName` ever changes. */
export type Party = Pick<User, 'id' | 'publicId' | 'displayName'>;

const getPartyCache = perServer(({ bus }) => {
  const parties = new LRUCache<string, Party>({ max: MAX_CACHED_PARTIES, ttl: CACHE_TTL_MS });
  const cache = { parties, generation: 0 };
  bus.subscribe<string>(RENAMED_TOPIC, (publicId) => {
    cache.generation += 1;
    parties.delete(publicId);
  });
  return cache;
});

const loadParty = batched<string, Party>(async (ctx, publicIds) => {
  const cache = getPartyCache(ctx);
  const { generation } = cache;
  const { rows } = await ctx.pool.query<Party>({
    name: 'find-parties',
    text: `
      select id, public_id as "publicId", display_name as "displayName"
      from unnest($1::text[]) as key,
        lateral (select * from users where public_id = key limit 1) as users`,
    values: [publicIds],
  });
  // An invalidation during the query means that `rows` may hold an old `displayName`.
  if (generation === cache.generation) {
    for (const party of rows) cache.parties.set(party.publicId, party);
  }
  const parties = new Map(rows.map((party) => [party.publicId, party]));
  return publicIds.map((publicId) => parties.get(publicId) ?? publicIdError('user_unknown'));
});

/** By a parsed Sycee ID. Batched, so not for use inside a transaction. */
export const findParty = async (ctx: Context, publicId: string): Promise<Party> =>
  getPartyCache(ctx).parties.get(publicId) ?? loadParty(ctx, publicId);

export const invalidateParty = (ctx: Context, publicId: string) =>
  ctx.afterCommit(() => ctx.bus.publish(RENAMED_TOPIC, publicId));
