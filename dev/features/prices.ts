import { seedHistory } from '../prices/sample-history';
import type { DevFeature } from './dev-feature';

export const pricesDev: DevFeature = {
  seed: ({ ctx }) => seedHistory(ctx),
  // Fills the time for which `npm run dev` was not running.
  animate({ ctx }) {
    seedHistory(ctx).catch((error) => ctx.log.warn({ err: error }, 'cannot fill price history'));
    return () => {};
  },
};
