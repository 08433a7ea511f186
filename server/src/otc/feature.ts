import type { Feature } from '../runtime/feature';

export const otcFeature: Feature = { name: 'otc' };
