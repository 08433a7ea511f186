import { useIsFocused } from '@react-navigation/native';
import { getQuotes, type Quote } from '@sycee/domain/api/prices';
import { isCurrency } from '@sycee/domain/money/currency';
import { SECOND } from '@sycee/domain/time';
import { useMemo } from 'react';
import { useApi } from '../api/hooks';
import { useSettings } from '../services-context';

/** Query options for prices: fetched every 30 seconds while visible, and kept across restarts. */
export function useLivePrices() {
  return { keep: true, refetchInterval: 30 * SECOND, enabled: useIsFocused() };
}

/** The server's time of the newest coin price, for `Freshness`. */
export function asOfQuotes(quotes: readonly Quote[]): number | undefined {
  const times = quotes
    .filter(({ tokenId }) => !isCurrency(tokenId))
    .map(({ fetchedAt }) => Date.parse(fetchedAt));
  return times.length > 0 ? Math.max(...times) : undefined;
}

/**
 * Prices by asset id or currency code, in the user's currency unless another is named. Each
 * currency has its own cache entry, so one that cannot be fetched has no prices at all.
 */
export function useQuotes(currency?: string) {
  const chosen = useSettings((settings) => settings.fiat);
  const fiat = currency ?? chosen;
  const { data, refetch } = useApi(getQuotes, { query: { fiat } }, useLivePrices());
  return useMemo(() => {
    const quotes = new Map(data?.map((quote) => [quote.tokenId, quote]));
    return { fiat, quotes, asOf: asOfQuotes(data ?? []), refetch };
  }, [fiat, data, refetch]);
}
