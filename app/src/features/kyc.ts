import type { AppFeature } from './app-feature';

export const kycFeature: AppFeature = {};
