import { knownChains } from '@sycee/domain/chains/chains';
import type { Env } from '../runtime/settings';
import type { ChainNodes } from './chain-nodes';

export const connectChains = (_env: Env): ChainNodes => ({ known: knownChains, enabled: [] });
