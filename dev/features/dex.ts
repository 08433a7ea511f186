import type { DevFeature } from './dev-feature';

export const dexDev: DevFeature = {};
