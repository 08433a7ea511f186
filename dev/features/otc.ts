import type { DevFeature } from './dev-feature';

export const otcDev: DevFeature = {};
