import type { Chain } from '@sycee/domain/chains/chain';
import { knownChains } from '@sycee/domain/chains/chains';
import { z } from 'zod';
import { defineSettings, type Env } from '../runtime/settings';
import type { ChainNode, ChainNodes } from './chain-nodes';
import { createEvmNode } from './evm/evm-node';
import { chainSettings, nodeSetting } from './settings';
import { createTronNode } from './tron/tron-node';
import { createUtxoNode } from './utxo/utxo-node';

const nodeUrl = z.url({ protocol: /^https?$/, error: 'expected http://… or https://…' }).optional();

function connect(chain: Chain, url: string): ChainNode {
  if (chain.family === 'utxo') return createUtxoNode(chain, url);
  return chain.family === 'tron' ? createTronNode(chain, url) : createEvmNode(chain, url);
}

/** A chain is offered when its `NODE_<KEY>` setting is given. */
export function connectChains(env: Env): ChainNodes {
  const known = [...knownChains, ...chainSettings(env).EXTRA_EVM_CHAINS];
  const urls = defineSettings(
    Object.fromEntries(known.map((chain) => [nodeSetting(chain), nodeUrl])),
  )(env);
  const enabled = known.flatMap((chain) => {
    const url = urls[nodeSetting(chain)];
    return url ? [connect(chain, url)] : [];
  });
  return { known, enabled };
}
