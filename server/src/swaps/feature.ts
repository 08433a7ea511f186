import type { Feature } from '../runtime/feature';

export const swapsFeature: Feature = { name: 'swaps' };
