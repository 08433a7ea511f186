import type { AppFeature } from './app-feature';

export const nftsFeature: AppFeature = {};
