import type { DevFeature } from './dev-feature';

export const custodyDev: DevFeature = {};
