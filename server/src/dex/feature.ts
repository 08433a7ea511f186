import type { Feature } from '../runtime/feature';

export const dexFeature: Feature = { name: 'dex' };
