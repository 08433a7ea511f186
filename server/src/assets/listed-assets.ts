import { ledgerError } from '@sycee/domain/api/ledger';
import type { Asset, Denomination } from '@sycee/domain/money/asset';
import { currencies, isCurrency } from '@sycee/domain/money/currency';
import type { Context } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';

export const assetCache = sharedCache('assets', async ({ db }) => {
  const rows = await db
    .selectFrom('assets')
    .select(['id', 'symbol', 'name', 'decimals', 'precision', 'paused'])
    .select(['minDeposit', 'hotCap', 'flatFee'])
    .orderBy('id')
    .execute();
  const tokens = await db.selectFrom('listedTokens').selectAll().execute();
  const listings = rows.map(({ minDeposit, hotCap, flatFee, ...asset }) => ({
    asset,
    limits: { minDeposit, hotCap, flatFee },
  }));
  const assets = listings.map(({ asset }) => asset);
  const denominations = new Map<string, Denomination>(
    [...currencies, ...assets].map((denomination) => [denomination.id, denomination]),
  );
  return { assets, denominations, listings, tokens };
});

export const listAssets = async (ctx: Context): Promise<Asset[]> =>
  (await assetCache.get(ctx)).assets;

/** Listed assets and every currency, by id. */
export const denominationsOf = async (ctx: Context) => (await assetCache.get(ctx)).denominations;

export async function requireAsset(ctx: Context, id: string): Promise<Asset> {
  const asset = (await listAssets(ctx)).find((listed) => listed.id === id);
  if (asset) return asset;
  throw ledgerError(isCurrency(id.toUpperCase()) ? 'cash_not_transferable' : 'asset_unknown');
}

/** For whatever starts a new movement. Refunds and releases go on while an asset is paused. */
export async function requireActiveAsset(ctx: Context, id: string): Promise<Asset> {
  const asset = await requireAsset(ctx, id);
  if (asset.paused) throw ledgerError('asset_paused', { symbol: asset.symbol });
  return asset;
}
