import type { DevFeature } from './dev-feature';

export const exchangeDev: DevFeature = {};
