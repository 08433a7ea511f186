import type { Market } from '@sycee/domain/api/prices';
import { useState } from 'react';
import { useFavourites } from '@/core/prices/use-favourites';
import { useMarkets } from '@/core/prices/use-markets';

export const FILTERS = ['all', 'favourites', 'defi'] as const;

export function useMarketList() {
  const markets = useMarkets();
  const { favourites } = useFavourites();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  const wanted = search.normalize('NFKC').trim().toLowerCase();
  const matches = ({ tokenId, symbol, name, defi }: Market) =>
    (filter === 'all' || (filter === 'defi' ? defi : favourites.includes(tokenId))) &&
    `${symbol} ${name}`.toLowerCase().includes(wanted);
  const isExact = ({ symbol }: Market) => Number(symbol.toLowerCase() === wanted);
  const data = markets.data?.filter(matches).sort((a, b) => isExact(b) - isExact(a));
  return { markets: { ...markets, data }, search, setSearch, filter, setFilter };
}
