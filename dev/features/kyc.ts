import type { DevFeature } from './dev-feature';

export const kycDev: DevFeature = {};
