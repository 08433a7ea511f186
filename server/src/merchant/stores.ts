import { randomBytes } from 'node:crypto';
import type { Storefront } from '@sycee/domain/api/merchant-checkout';
import { merchantError } from '@sycee/domain/api/merchant-errors';
import type { Store, StoreProfile } from '@sycee/domain/api/merchant-store';
import { requestError } from '@sycee/domain/api/request-errors';
import { formatWebLink } from '@sycee/domain/merchant/links';
import { requireAsset } from '../assets/listed-assets';
import { newId } from '../db/ids';
import type { Context } from '../runtime/context';
import { sha256 } from '../runtime/secrets';
import { serverSettings } from '../runtime/server-settings';
import type { StoreRow } from './tables';

const API_KEY_PREFIX = 'sycee_sk_';

const findStore = ({ db }: Context, column: 'id' | 'ownerId' | 'apiKeyHash', value: string) =>
  db
    .selectFrom('merchantStores as store')
    .innerJoin('users', 'users.id', 'store.ownerId')
    .selectAll('store')
    .select('users.frozen as isOwnerFrozen')
    .where(`store.${column}`, '=', value)
    .executeTakeFirst();

export async function requireOwnStore(ctx: Context, ownerId: string): Promise<StoreRow> {
  const store = await findStore(ctx, 'ownerId', ownerId);
  if (!store) throw merchantError('store_missing');
  return store;
}

/** The store behind a standing QR code, if it can take payments. */
export async function requireActiveStore(ctx: Context, storeId: string): Promise<StoreRow> {
  const store = await findStore(ctx, 'id', storeId);
  if (!store) throw requestError('not_found');
  if (store.isOwnerFrozen) throw merchantError('store_unavailable');
  return store;
}

export async function authenticateStore(ctx: Context, apiKey: string): Promise<StoreRow> {
  const store = await findStore(ctx, 'apiKeyHash', sha256(apiKey));
  if (!store) throw requestError('unauthorized');
  if (store.isOwnerFrozen) throw requestError('account_frozen');
  return store;
}

export async function readOwnStore(ctx: Context, ownerId: string): Promise<Store | null> {
  const store = await findStore(ctx, 'ownerId', ownerId);
  if (!store) return null;
  const link = { kind: 'shop', id: store.id } as const;
  return { ...store, paymentUrl: formatWebLink(serverSettings(ctx.env).PUBLIC_URL, link) };
}

export async function readStorefront(ctx: Context, storeId: string): Promise<Storefront> {
  const { id, name, acceptedAssets } = await requireActiveStore(ctx, storeId);
  const accepted = await Promise.all(acceptedAssets.map((assetId) => requireAsset(ctx, assetId)));
  const assets = accepted.filter(({ paused }) => !paused);
  if (assets.length === 0) throw merchantError('store_unavailable');
  return { id, name, assets };
}

/** Rejects unlisted assets and puts the settlement asset first among the accepted ones. */
async function normalizeProfile(ctx: Context, profile: StoreProfile): Promise<StoreProfile> {
  const acceptedAssets = [...new Set([profile.settlementAsset, ...profile.acceptedAssets])];
  for (const assetId of acceptedAssets) await requireAsset(ctx, assetId);
  return { ...profile, acceptedAssets };
}

/** The key has 192 random bits, so an unsalted hash is enough. */
function generateApiKey() {
  const apiKey = API_KEY_PREFIX + randomBytes(24).toString('hex');
  return { apiKey, columns: { apiKeyHash: sha256(apiKey), apiKeySuffix: apiKey.slice(-4) } };
}

export async function registerStore(ctx: Context, ownerId: string, profile: StoreProfile) {
  const { apiKey, columns } = generateApiKey();
  const inserted = await ctx.db
    .insertInto('merchantStores')
    .values({
      ...(await normalizeProfile(ctx, profile)),
      ...columns,
      id: newId(),
      ownerId,
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.column('ownerId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw merchantError('store_exists');
  return { apiKey };
}

export async function updateStore(ctx: Context, storeId: string, changes: Partial<StoreRow>) {
  await ctx.db.updateTable('merchantStores').set(changes).where('id', '=', storeId).execute();
}

export async function updateProfile(ctx: Context, storeId: string, profile: StoreProfile) {
  await updateStore(ctx, storeId, await normalizeProfile(ctx, profile));
}

export async function replaceApiKey(ctx: Context, storeId: string) {
  const { apiKey, columns } = generateApiKey();
  await updateStore(ctx, storeId, columns);
  return { apiKey };
}
