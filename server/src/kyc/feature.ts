import type { Feature } from '../runtime/feature';

export const kycFeature: Feature = { name: 'kyc' };
