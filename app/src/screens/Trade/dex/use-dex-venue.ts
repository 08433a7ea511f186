import type { DexVenue, OrderDraft, TradePair } from '../venue';

export const useDexVenue = (_pair: TradePair, _draft: OrderDraft): DexVenue => ({
  isOffered: false,
  canReview: false,
});
