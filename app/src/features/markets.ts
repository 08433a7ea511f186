import type { AppFeature } from './app-feature';

export const marketsFeature: AppFeature = {};
