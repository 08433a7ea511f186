import type { UtxoChain } from './chain';

export const utxoChains: readonly UtxoChain[] = [];
