import { receiveAddress } from '@sycee/domain/addresses/coin-key';
import { getDepositAddress } from '@sycee/domain/api/custody';
import { getReceiveAddress } from '@sycee/domain/api/wallets';
import type { Chain } from '@sycee/domain/chains/chain';
import { useMemo } from 'react';
import type { Side } from '@/stores/settings';
import { useActiveAccount } from '../accounts/use-accounts';
import { useApi } from '../api/hooks';

/** The first unused index on a UTXO chain. With no server to ask, the first address still works. */
export function useFreshIndex(chain: Chain | undefined): number | undefined {
  const params = { accountId: useActiveAccount().id };
  const fresh = useApi(
    getReceiveAddress,
    { params, query: { chain: chain?.key ?? '' } },
    { enabled: chain?.family === 'utxo', keep: true },
  );
  return fresh.data?.index ?? (fresh.error ? 0 : undefined);
}

/** Where the user is paid. A self-custody address is derived here, never taken from the server. */
export function useOwnAddress(side: Side, chain: Chain | undefined) {
  const { keys } = useActiveAccount();
  const index = useFreshIndex(side === 'self' ? chain : undefined);
  const derived = useMemo(() => {
    if (chain?.family !== 'utxo') return chain && keys[chain.family];
    return index === undefined ? undefined : receiveAddress(chain, keys.coins, index);
  }, [chain, keys, index]);
  const { data, error, refetch } = useApi(
    getDepositAddress,
    { params: { chain: chain?.key ?? '' } },
    { enabled: side === 'custodial' && chain !== undefined, keep: true },
  );
  return side === 'self' ? { data: derived } : { data: data?.address, error, refetch };
}
