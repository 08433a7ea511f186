import type { AppFeature } from './app-feature';

export const otcFeature: AppFeature = {};
