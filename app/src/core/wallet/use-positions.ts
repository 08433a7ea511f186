import { getChains } from '@sycee/domain/api/chains';
import { listNetworks } from '@sycee/domain/api/custody';
import { getAssets, getBalances } from '@sycee/domain/api/ledger';
import { getPortfolio } from '@sycee/domain/api/wallets';
import { hasCode } from '@sycee/domain/errors';
import { MINUTE } from '@sycee/domain/time';
import { useMemo } from 'react';
import type { Side } from '@/stores/settings';
import { useActiveAccount } from '../accounts/use-accounts';
import { refresh, useApi } from '../api/hooks';
import { useServices } from '../services-context';
import { custodialPositions, selfPositions } from './positions';
import { useChains } from './use-chains';

const rarely = { keep: true, staleTime: 5 * MINUTE };

export function usePortfolio() {
  const params = { accountId: useActiveAccount().id };
  return useApi(getPortfolio, { params, query: {} }, { keep: true, refetchInterval: MINUTE });
}

export const useBalances = () => useApi(getBalances, undefined, { keep: true });
export const useNetworks = () => useApi(listNetworks, undefined, rarely);

export function usePositions(side: Side) {
  const { queryClient } = useServices();
  const chains = useChains();
  const portfolio = usePortfolio();
  const balances = useBalances();
  const assets = useApi(getAssets, undefined, rarely);
  const networks = useNetworks();
  const data = useMemo(() => {
    if (!chains) return undefined;
    if (side === 'self') return portfolio.data && selfPositions(portfolio.data.holdings, chains);
    return (
      assets.data &&
      balances.data &&
      networks.data &&
      custodialPositions(assets.data, balances.data, networks.data, chains)
    );
  }, [side, chains, portfolio.data, assets.data, balances.data, networks.data]);
  const error =
    side === 'self' ? portfolio.error : (balances.error ?? assets.error ?? networks.error);
  return {
    data,
    // A new account is being registered at this moment, which then refreshes its portfolio.
    error: hasCode(error, 'wallet_unknown') ? undefined : error,
    refetch: () =>
      refresh(queryClient, [getChains, getPortfolio, getBalances, getAssets, listNetworks]),
  };
}
