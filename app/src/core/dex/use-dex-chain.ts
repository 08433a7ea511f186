import type { EvmChain } from '@sycee/domain/chains/chain';
import { hasDex } from '@sycee/domain/dex/contracts';
import { useChains } from '../wallet/use-chains';

/** Undefined unless the server offers the chain and it has a DEX. */
export const useDexChain = (chainKey: string | undefined): EvmChain | undefined =>
  useChains()
    ?.filter(hasDex)
    .find(({ key }) => key === chainKey);
