import type { DevFeature } from './dev-feature';

export const nftsDev: DevFeature = {};
