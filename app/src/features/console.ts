import type { AppFeature } from './app-feature';

export const consoleFeature: AppFeature = {};
