import type { Feature } from '../runtime/feature';

export const chainsFeature: Feature = { name: 'chains' };
