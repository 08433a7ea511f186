import { type ExchangePair, getExchangeTerms } from '@sycee/domain/api/exchange';
import { getMarkets, type Market } from '@sycee/domain/api/prices';
import type { Chain } from '@sycee/domain/chains/chain';
import { listDexPairs } from '@sycee/domain/dex/pairs';
import { QUOTE_ASSET } from '@sycee/domain/exchange/pair';
import { HOUR } from '@sycee/domain/time';
import { useMemo } from 'react';
import { useApi } from '@/core/api/hooks';
import { useSettings } from '@/core/services-context';
import { useChains } from '@/core/wallet/use-chains';
import type { TradePair, VenueName } from '../venue';

export interface ListedPair extends TradePair {
  /** Empty for a coin that has a price in Markets but no venue. */
  venues: VenueName[];
}

export const useExchangeTerms = () => useApi(getExchangeTerms, undefined, { keep: true });

function listPairs(cexPairs: ExchangePair[], markets: Market[], chains: Chain[]): ListedPair[] {
  const cexSymbols = new Map(cexPairs.map(({ base }) => [base.id, base.symbol]));
  const marketSymbols = new Map(markets.map(({ tokenId, symbol }) => [tokenId, symbol]));
  const symbols = new Map([...marketSymbols, ...cexSymbols]);
  symbols.delete(QUOTE_ASSET.id);
  return [...symbols].map(([id, symbol]) => {
    const venues: VenueName[] = [];
    if (cexSymbols.has(id)) venues.push('cex');
    if (listDexPairs(chains, id, QUOTE_ASSET.id).length > 0) venues.push('dex');
    return { base: { id, symbol }, quote: QUOTE_ASSET, venues };
  });
}

/** Every coin of Markets and of the exchange against the quote asset, in the order of Markets. */
export function useTradePairs() {
  const terms = useExchangeTerms();
  const fiat = useSettings((settings) => settings.fiat);
  // Only the coins are read, not their prices, so the list that Markets cached is current enough.
  const markets = useApi(getMarkets, { query: { fiat } }, { keep: true, staleTime: HOUR });
  const chains = useChains();
  const data = useMemo(
    () => terms.data && markets.data && chains && listPairs(terms.data.pairs, markets.data, chains),
    [terms.data, markets.data, chains],
  );
  return {
    data,
    error: terms.error ?? markets.error,
    refetch: () => Promise.all([terms.refetch(), markets.refetch()]),
  };
}
