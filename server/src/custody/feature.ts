import type { Feature } from '../runtime/feature';

export const custodyFeature: Feature = { name: 'custody' };
