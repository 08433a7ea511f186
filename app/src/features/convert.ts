import type { AppFeature } from './app-feature';

export const convertFeature: AppFeature = {};
