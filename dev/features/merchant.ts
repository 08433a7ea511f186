import type { DevFeature } from './dev-feature';

export const merchantDev: DevFeature = {};
