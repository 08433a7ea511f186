import type { Feature } from '../runtime/feature';

export const tokensFeature: Feature = { name: 'tokens' };
