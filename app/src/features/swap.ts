import type { AppFeature } from './app-feature';

export const swapFeature: AppFeature = {};
