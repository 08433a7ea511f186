import { getChains, offeredChains } from '@sycee/domain/api/chains';
import type { Chain } from '@sycee/domain/chains/chain';
import { knownChains } from '@sycee/domain/chains/chains';
import { HOUR } from '@sycee/domain/time';
import { useMemo } from 'react';
import { useApi } from '../api/hooks';

/** The chains that this server offers; undefined until it has said. */
export function useChains(): Chain[] | undefined {
  const { data } = useApi(getChains, undefined, { keep: true, staleTime: HOUR });
  return useMemo(() => data && offeredChains(data), [data]);
}

export function useChainName() {
  const offered = useChains() ?? [];
  return (key: string) =>
    [...offered, ...knownChains].find((chain) => chain.key === key)?.name ?? key;
}
