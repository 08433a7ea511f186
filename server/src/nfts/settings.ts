import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

export const nftSettings = defineSettings({
  IPFS_GATEWAY_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/(\/ipfs)?\/?$/, ''))
    .optional(),
  NFT_IMAGE_STORAGE_MB: z.coerce.number().int().positive().default(20_000),
});
