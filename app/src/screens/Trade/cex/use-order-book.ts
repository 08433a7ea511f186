import { useIsFocused } from '@react-navigation/native';
import {
  getOrderBook,
  type OrderBook,
  orderBookUpdated,
  watchOrderBook,
} from '@sycee/domain/api/exchange';
import { SECOND } from '@sycee/domain/time';
import { useEffect, useState } from 'react';
import { filter } from 'rxjs';
import { useApi, useSocketEvent } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';

// A failed command means a lost socket, and the next connection subscribes again.
const ignoreSocketError = () => {};

/** Live while the screen is focused. Polled too, as the market price changes without an event. */
export function useOrderBook(pairId: string, isListed: boolean) {
  const { socket } = useServices();
  const enabled = useIsFocused() && isListed;
  const {
    data: fetchedBook,
    error,
    refetch,
  } = useApi(getOrderBook, { params: { pairId } }, { enabled, refetchInterval: 30 * SECOND });
  const [pushedBook, setPushedBook] = useState<OrderBook>();
  useSocketEvent(orderBookUpdated, setPushedBook);

  useEffect(() => {
    if (!enabled) return;
    // Fetching after the subscription is acknowledged leaves no gap between the two.
    const subscription = socket.ready
      .pipe(filter(Boolean))
      .subscribe(() =>
        socket.send(watchOrderBook, { pairId }).then(() => refetch(), ignoreSocketError),
      );
    return () => {
      subscription.unsubscribe();
      socket.send(watchOrderBook, { pairId: null }).catch(ignoreSocketError);
    };
  }, [socket, pairId, enabled, refetch]);

  const isPushNewer =
    pushedBook?.pairId === pairId && pushedBook.version > (fetchedBook?.version ?? -1);
  return { data: isPushNewer ? pushedBook : fetchedBook, error, refetch };
}
