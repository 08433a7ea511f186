import type { DevFeature } from './dev-feature';

export const walletsDev: DevFeature = {
  // Local chains mine only when something happens, so a quiet one has not stalled.
  env: () => ({ SCAN_INTERVAL_MS: '200', SCAN_STALL_MINUTES: '100000000' }),
};
