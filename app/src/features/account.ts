import type { AppFeature } from './app-feature';

export const accountFeature: AppFeature = {};
