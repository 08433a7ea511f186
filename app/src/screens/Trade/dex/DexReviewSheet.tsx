import type { DexVenue, ReviewProps } from '../venue';

export const DexReviewSheet = (_props: ReviewProps<DexVenue>) => null;
