import type { AppFeature } from './app-feature';

export const merchantFeature: AppFeature = {};
