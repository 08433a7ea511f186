import type { DevFeature } from './dev-feature';

export const pricesDev: DevFeature = {};
