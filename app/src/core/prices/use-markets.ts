import { getMarkets } from '@sycee/domain/api/prices';
import { useApi } from '../api/hooks';
import { useSettings } from '../services-context';
import { asOfQuotes, useLivePrices } from './use-quotes';

export function useMarkets() {
  const fiat = useSettings((settings) => settings.fiat);
  const { data, error, refetch } = useApi(getMarkets, { query: { fiat } }, useLivePrices());
  return {
    data,
    error,
    refetch,
    asOf: asOfQuotes(data?.flatMap(({ quote }) => quote ?? []) ?? []),
  };
}
