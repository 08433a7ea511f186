import type { Feature } from '../runtime/feature';

export const cashoutFeature: Feature = { name: 'cashout' };
