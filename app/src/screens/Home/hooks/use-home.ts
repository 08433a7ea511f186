import { getPortfolio } from '@sycee/domain/api/wallets';
import { isCurrency } from '@sycee/domain/money/currency';
import { useMemo, useState } from 'react';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useQuotes } from '@/core/prices/use-quotes';
import { useServices, useSettings } from '@/core/services-context';
import { useActivity } from '@/core/wallet/use-activity';
import { useChains } from '@/core/wallet/use-chains';
import { useBalances, usePortfolio, usePositions } from '@/core/wallet/use-positions';
import type { Side } from '@/stores/settings';
import { totalOf, valuePositions } from '../valuation';

export function useHome() {
  const { api, queryClient, settings } = useServices();
  const account = useActiveAccount();
  const side = useSettings((chosen) => chosen.side);
  const [view, setView] = useState<'tokens' | 'activity'>('tokens');
  const [chain, setChain] = useState<string>();
  const [showsHidden, setShowsHidden] = useState(false);
  const { quotes, asOf } = useQuotes();
  const positions = usePositions(side);
  const cash = useBalances().data?.filter(({ tokenId }) => isCurrency(tokenId)) ?? [];
  const portfolioChains = usePortfolio().data?.chains;
  const chainStates = useMemo(() => {
    if (side !== 'self' || !portfolioChains) return [];
    return portfolioChains.filter((state) => !chain || state.chain === chain);
  }, [side, portfolioChains, chain]);

  const shelves = useMemo(() => {
    const onChain = positions.data?.filter(
      ({ rails }) => !chain || rails.some((rail) => rail.chain.key === chain),
    );
    const onShelf = (name: string) =>
      valuePositions(onChain?.filter(({ shelf }) => shelf === name) ?? [], quotes);
    return onChain && { shown: onShelf('shown'), hidden: onShelf('hidden') };
  }, [positions.data, chain, quotes]);

  const counted = positions.data && [
    ...positions.data.filter(({ shelf }) => shelf === 'shown'),
    ...(side === 'custodial'
      ? cash.map(({ tokenId, amount }) => ({ asset: tokenId, amount }))
      : []),
  ];

  return {
    side,
    setSide: (chosen: Side) => void settings.setState({ side: chosen }),
    view,
    setView,
    chains: useChains() ?? [],
    chain,
    setChain,
    chainStates,
    pricesAsOf: asOf,
    total: counted && totalOf(counted, quotes),
    cash,
    tokens: {
      error: positions.error,
      data: showsHidden ? shelves?.shown.concat(shelves.hidden) : shelves?.shown,
    },
    hiddenCount: shelves?.hidden.length ?? 0,
    showsHidden,
    toggleHidden: () => setShowsHidden(!showsHidden),
    activity: useActivity(side, { chain }, view === 'activity'),
    async refresh() {
      const fromNodes = { params: { accountId: account.id }, query: { refresh: true } };
      // A failure here fails the queries below too, and they show it.
      if (side === 'self') await api.call(getPortfolio, fromNodes).catch(() => {});
      await queryClient.invalidateQueries();
    },
  };
}
