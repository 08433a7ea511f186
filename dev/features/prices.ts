import { seedHistory } from '../prices/sample-history';
import type { DevFeature } from './dev-feature';

export const pricesDev: DevFeature = { seed: ({ ctx }) => seedHistory(ctx) };
