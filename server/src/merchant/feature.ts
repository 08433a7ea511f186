import type { Feature } from '../runtime/feature';

export const merchantFeature: Feature = { name: 'merchant' };
