import { getQuotes } from '@sycee/domain/api/prices';
import { useApi } from '../api/hooks';

/** For display only. Undefined if the server has no quote for the pair. */
export function useMarketPrice(asset: string, fiat: string): number | undefined {
  const { data: quotes } = useApi(getQuotes, { query: { fiat } }, { keep: true });
  return quotes?.find(({ tokenId }) => tokenId === asset)?.price;
}
