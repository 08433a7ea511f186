import type { DevFeature } from './dev-feature';

export const chatDev: DevFeature = {};
