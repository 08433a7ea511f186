import type { EvmChain } from './chain';

export const evmChains: readonly EvmChain[] = [];
