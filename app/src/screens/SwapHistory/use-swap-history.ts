import { type DexOrder, listDexOrders } from '@sycee/domain/api/dex';
import { listSwaps, type Swap } from '@sycee/domain/api/swaps';
import { useMemo } from 'react';
import { getStatusKey, type StatusKey } from '@/components/swap/use-swap-text';
import { usePages } from '@/core/api/hooks';
import type { Destination } from '@/navigation/routes';

interface EntryToken {
  asset: string | null;
  symbol: string;
  chain: string | null;
}

export interface HistoryEntry extends Pick<Swap, 'id' | 'amountIn' | 'createdAt'> {
  from: EntryToken;
  to: EntryToken;
  statusKey: StatusKey;
  destination: Destination;
}

const DEX_STATUS_KEYS: Record<DexOrder['status'], StatusKey> = {
  open: 'pending',
  filled: 'completed',
  cancelled: 'cancelled',
  expired: 'failed',
  failed: 'failed',
};

const fromReserveSwap = (swap: Swap): HistoryEntry => ({
  ...swap,
  statusKey: getStatusKey(swap),
  destination: ['SwapDetail', { id: swap.id }],
});

const fromDexOrder = (order: DexOrder): HistoryEntry => ({
  ...order,
  amountIn: order.pay,
  statusKey: DEX_STATUS_KEYS[order.status],
  destination: ['DexOrder', { id: order.id }],
});

/** Swaps against the reserves and on the DEX, newest first. */
export function useSwapHistory() {
  const swaps = usePages(listSwaps, { query: {} });
  const orders = usePages(listDexOrders, { query: {} });
  const data = useMemo(() => {
    if (!swaps.data || !orders.data) return undefined;
    // An order with a side was placed on the Trade screen.
    const dexSwaps = orders.data.filter(({ side }) => side === null);
    const entries = [...swaps.data.map(fromReserveSwap), ...dexSwaps.map(fromDexOrder)];
    return entries.sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }, [swaps.data, orders.data]);
  return {
    data,
    error: swaps.error ?? orders.error,
    refetch: () => Promise.all([swaps.refetch(), orders.refetch()]),
    loadMore() {
      swaps.loadMore();
      orders.loadMore();
    },
  };
}
