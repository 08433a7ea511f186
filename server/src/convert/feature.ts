import type { Feature } from '../runtime/feature';

export const convertFeature: Feature = { name: 'convert' };
