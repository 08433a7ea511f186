import type { LocalChain, LocalChainOptions } from './local-chain';

export async function startChain(key: string, _options: LocalChainOptions): Promise<LocalChain> {
  throw new Error(`No local node for ${key}`);
}
