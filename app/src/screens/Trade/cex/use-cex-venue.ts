import { exchangeError } from '@sycee/domain/exchange/errors';
import { getPairId } from '@sycee/domain/exchange/pair';
import { useState } from 'react';
import { useBalances } from '@/core/wallet/use-positions';
import { useExchangeTerms } from '../hooks/use-trade-pairs';
import { calculateShortfall } from '../route/plan-route';
import { getPaidAsset, type OrderDraft, type TradePair } from '../venue';
import { evaluateDraft } from './evaluate-draft';
import { createUnansweredOrders } from './unanswered-orders';
import { useOrderBook } from './use-order-book';

export type CexVenue = ReturnType<typeof useCexVenue>;

export function useCexVenue(pair: TradePair, draft: OrderDraft) {
  const pairId = getPairId(pair.base.id, pair.quote.id);
  const terms = useExchangeTerms().data;
  const listing = terms?.pairs.find(({ id }) => id === pairId);
  const book = useOrderBook(pairId, Boolean(listing));
  const balances = useBalances().data;
  const [unansweredOrders] = useState(createUnansweredOrders);
  const paidAssetId = getPaidAsset(pair, draft.side).id;
  const balance =
    balances && (balances.find(({ tokenId }) => tokenId === paidAssetId)?.amount ?? '0');

  const evaluation =
    terms && listing && !listing.paused && book.data && balance
      ? evaluateDraft(draft, { listing, policy: terms.policy, book: book.data, balance })
      : {};
  const { order } = evaluation;
  const requiredAmount = draft.side === 'buy' ? order?.netTotal : order?.amount;
  return {
    ...evaluation,
    pairId,
    listing,
    book,
    balance,
    requiredAmount,
    unansweredOrders,
    isOffered: terms && Boolean(listing),
    marketPrice: book.data?.marketPrice ?? undefined,
    netTotal: order?.isFullyPriced ? order.netTotal : undefined,
    pausedError: listing?.paused ? exchangeError('pair_paused') : undefined,
    canReview: Boolean(order) && calculateShortfall({ balance, requiredAmount }) === 0n,
  };
}
