import type { Feature } from '../runtime/feature';

export const nftsFeature: Feature = { name: 'nfts' };
