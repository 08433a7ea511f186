import type { AppFeature } from './app-feature';

export const custodyFeature: AppFeature = {};
