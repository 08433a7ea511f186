import type { Feature } from '../runtime/feature';

export const pricesFeature: Feature = { name: 'prices' };
