import { defineErrors } from '../errors';
import type { Chain } from './chain';
import { evmChains } from './evm-chains';
import { tron } from './tron-chain';
import { utxoChains } from './utxo-chains';

export const chainError = defineErrors({
  chain_unknown: { en: 'Sycee does not know this chain.', zh: '元宝不支持该链。' },
  chain_off: { status: 409, en: '{{chain}} is not offered here.', zh: '暂未开通 {{chain}}。' },
  chain_unreachable: {
    status: 503,
    en: '{{chain}} is not answering. Try again in a moment.',
    zh: '{{chain}} 暂无响应，请稍后再试。',
  },
});

export const knownChains: readonly Chain[] = [...utxoChains, ...evmChains, tron];

export function chainByKey(key: string, chains = knownChains): Chain {
  const chain = chains.find((candidate) => candidate.key === key);
  if (!chain) throw chainError('chain_unknown');
  return chain;
}
