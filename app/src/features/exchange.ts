import type { AppFeature } from './app-feature';

export const exchangeFeature: AppFeature = {};
