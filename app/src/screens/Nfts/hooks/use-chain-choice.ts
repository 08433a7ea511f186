import { useState } from 'react';
import { useNftChains } from '@/core/nfts/use-nfts';
import type { Side } from '@/stores/settings';

export function useChainChoice(side: Side) {
  const chains = useNftChains(side);
  const [chainKey, setChainKey] = useState<string>();
  const chain = chains.data?.find(({ key }) => key === chainKey) ?? chains.data?.[0];
  return { chains, chain, setChainKey };
}
