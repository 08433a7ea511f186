import type { Feature } from '../runtime/feature';

export const chatFeature: Feature = { name: 'chat' };
