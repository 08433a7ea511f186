import { chainByKey } from '@sycee/domain/chains/chains';
import { startEvmChain } from './evm/local-evm-chain';
import type { LocalChain, LocalChainOptions } from './local-chain';

export function startChain(key: string, options: LocalChainOptions): Promise<LocalChain> {
  const chain = chainByKey(key);
  if (chain.family !== 'evm') throw new Error(`No local node for ${key}`);
  return startEvmChain(chain, options);
}
