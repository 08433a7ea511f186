import type { DevFeature } from './dev-feature';

export const walletsDev: DevFeature = {};
