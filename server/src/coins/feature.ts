import type { Feature } from '../runtime/feature';

export const coinsFeature: Feature = { name: 'coins' };
