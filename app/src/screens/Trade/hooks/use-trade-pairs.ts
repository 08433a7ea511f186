import { getExchangeTerms } from '@sycee/domain/api/exchange';
import { listDexPairs } from '@sycee/domain/dex/pairs';
import { QUOTE_ASSET } from '@sycee/domain/exchange/pair';
import { useApi } from '@/core/api/hooks';
import { useMarkets } from '@/core/prices/use-markets';
import { useChains } from '@/core/wallet/use-chains';
import type { TradePair, VenueName } from '../venue';

export interface ListedPair extends TradePair {
  /** Empty for a coin that has a price in Markets but no venue. */
  venues: VenueName[];
}

export const useExchangeTerms = () => useApi(getExchangeTerms, undefined, { keep: true });

/** Every coin of Markets and of the exchange against the quote asset, in the order of Markets. */
export function useTradePairs() {
  const terms = useExchangeTerms();
  const markets = useMarkets();
  const chains = useChains();
  const error = terms.error ?? markets.error;
  const refetch = () => Promise.all([terms.refetch(), markets.refetch()]);
  if (!terms.data || !markets.data || !chains) return { data: undefined, error, refetch };

  const cexSymbols = new Map(terms.data.pairs.map(({ base }) => [base.id, base.symbol]));
  const marketSymbols = new Map(markets.data.map(({ tokenId, symbol }) => [tokenId, symbol]));
  const symbols = new Map([...marketSymbols, ...cexSymbols]);
  symbols.delete(QUOTE_ASSET.id);
  const data = [...symbols].map(([id, symbol]): ListedPair => {
    const venues: VenueName[] = [];
    if (cexSymbols.has(id)) venues.push('cex');
    if (listDexPairs(chains, id, QUOTE_ASSET.id).length > 0) venues.push('dex');
    return { base: { id, symbol }, quote: QUOTE_ASSET, venues };
  });
  return { data, error, refetch };
}
