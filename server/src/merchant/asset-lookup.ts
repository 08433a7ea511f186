import type { Asset } from '@sycee/domain/money/asset';
import { listAssets } from '../assets/listed-assets';
import type { Context } from '../runtime/context';

export type AssetLookup = (assetId: string) => Asset;

/** A synchronous lookup for batches of stored rows. Assets are never unlisted, so a miss is a bug. */
export async function loadAssetLookup(ctx: Context): Promise<AssetLookup> {
  const assets = await listAssets(ctx);
  return (assetId) => {
    const asset = assets.find(({ id }) => id === assetId);
    if (!asset) throw new Error(`assetId ${assetId} is not listed`);
    return asset;
  };
}
