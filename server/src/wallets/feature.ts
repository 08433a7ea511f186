import type { Feature } from '../runtime/feature';

export const walletsFeature: Feature = { name: 'wallets' };
