import type { DexOrder } from '@sycee/domain/api/dex';
import { useState } from 'react';
import { LimitReviewSheet } from '@/components/dex/LimitReviewSheet';
import { MarketReviewSheet } from '@/components/dex/MarketReviewSheet';
import { useNavigator } from '@/navigation/use-navigator';
import type { ReviewProps } from '../venue';
import type { DexVenueState } from './use-dex-venue';

export function DexReviewSheet({ draft, venue, onPlaced, onClose }: ReviewProps<DexVenueState>) {
  const { go } = useNavigator();
  // A snapshot taken on mount, so a quote refresh cannot change the terms under review.
  const [{ trade, limitOrder }] = useState(venue);

  function openReceipt({ id }: DexOrder) {
    onPlaced();
    go('DexOrder', { id });
  }

  const sheetProps = { side: draft.side, onClose };
  if (trade) return <MarketReviewSheet {...sheetProps} trade={trade} onSent={openReceipt} />;
  if (!limitOrder) return null;
  return <LimitReviewSheet {...sheetProps} prepared={limitOrder} onPlaced={openReceipt} />;
}
