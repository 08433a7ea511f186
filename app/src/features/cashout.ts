import type { AppFeature } from './app-feature';

export const cashoutFeature: AppFeature = {};
