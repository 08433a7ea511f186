import { chainByKey } from '@sycee/domain/chains/chains';
import { startEvmChain } from './evm/local-evm-chain';
import type { LocalChain, LocalChainOptions } from './local-chain';
import { startTronChain } from './tron/start-tron-chain';
import { startUtxoChain } from './utxo/start-utxo-chain';

export function startChain(key: string, options: LocalChainOptions): Promise<LocalChain> {
  const chain = chainByKey(key);
  if (chain.family === 'utxo') return startUtxoChain(chain, options);
  return chain.family === 'tron' ? startTronChain(chain, options) : startEvmChain(chain, options);
}
