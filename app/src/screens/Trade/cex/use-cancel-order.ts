import {
  cancelExchangeOrder,
  getExchangeOrder,
  listExchangeOrders,
  listOrderFills,
} from '@sycee/domain/api/exchange';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';

export const ORDER_ENDPOINTS = [listExchangeOrders, getExchangeOrder, listOrderFills];

export function useCancelOrder(id: string) {
  const t = useWords(tradeWords);
  const showToast = useSay();
  const { mutateAsync, isPending, error } = useAction(cancelExchangeOrder, ORDER_ENDPOINTS);
  // A promise, not `onSuccess`, because the order's row unmounts first. `error` reports a failure.
  const cancelOrder = () =>
    mutateAsync({ params: { id } }).then(
      () => showToast(t('orderCancelled')),
      () => {},
    );
  return { cancelOrder, isPending, error };
}
