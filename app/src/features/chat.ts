import type { AppFeature } from './app-feature';

export const chatFeature: AppFeature = {};
