import type { DevFeature } from './dev-feature';

export const convertDev: DevFeature = {};
