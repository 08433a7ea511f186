import type { RateSource } from './rate-source';

export const liveRates = (): RateSource => ({
  read: async () => [],
  supplies: async () => new Map(),
});
