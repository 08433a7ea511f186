import type { Feature } from '../runtime/feature';

export const amlFeature: Feature = { name: 'aml' };
