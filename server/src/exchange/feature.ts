import type { Feature } from '../runtime/feature';

export const exchangeFeature: Feature = { name: 'exchange' };
