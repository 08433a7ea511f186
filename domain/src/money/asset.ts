import { z } from 'zod';

/** Enough to count something and name it: a coin, a currency or one NFT. */
export interface Denomination {
  id: string;
  symbol: string;
  decimals: number;
}

/** Crypto ids are lower case (`usdt`); cash ids are ISO 4217 codes (`EUR`). */
export const assetId = z.string().trim().toLowerCase().min(1).max(40);
/** A listed asset's id, or the id that `itemAsset` builds for an NFT. */
export const assetOrItemId = z.string().trim().toLowerCase().min(1).max(200);

export const assetSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  name: z.string(),
  /** The ledger's scale: the finest that any chain gives this asset. It never changes. */
  decimals: z.number().int(),
  /** The places to which amounts that Sycee works out, such as shares and fills, are rounded. */
  precision: z.number().int(),
  paused: z.boolean(),
});
export type Asset = z.infer<typeof assetSchema>;
