import { z } from 'zod';
import type { Chain } from '../chains/chain';
import { knownChains } from '../chains/chains';
import { endpoint } from './endpoint';

export const chainKey = z.string().min(1).max(40);

const commonFields = z.object({
  key: z.string(),
  name: z.string(),
  coin: z.object({ asset: z.string(), symbol: z.string(), name: z.string(), decimals: z.number() }),
  blockSeconds: z.number(),
  confirmations: z.number(),
  explorer: z.object({ transaction: z.string(), address: z.string() }),
  enabled: z.boolean(),
});

const listedChainSchema = z.discriminatedUnion('family', [
  commonFields.extend({
    family: z.literal('evm'),
    chainId: z.number().int(),
    feeModel: z.enum(['eip1559', 'legacy']),
    rollup: z.enum(['op', 'scroll', 'arbitrum']).nullable(),
    finality: z.enum(['depth', 'finalized']),
    feeCeiling: z.string(),
  }),
  commonFields.extend({ family: z.enum(['utxo', 'tron']) }),
]);
type ListedChain = z.infer<typeof listedChainSchema>;

export const getChains = endpoint({
  method: 'GET',
  path: '/chains',
  summary: 'Every known chain, and whether it is offered',
  access: 'public',
  reply: z.array(listedChainSchema),
});

/**
 * The chains that an app may use. A shipped chain keeps its shipped row, so a server can add a
 * chain but cannot change one or offer it again under another name.
 */
export const offeredChains = (listed: ListedChain[]): Chain[] =>
  listed.flatMap((row): Chain[] => {
    if (!row.enabled) return [];
    const shipped = knownChains.find(({ key }) => key === row.key);
    if (shipped) return [shipped];
    // Id 0 would give a signature that is good on every chain.
    if (row.family !== 'evm' || row.chainId < 1) return [];
    const taken = knownChains.some((own) => own.family === 'evm' && own.chainId === row.chainId);
    return taken ? [] : [row];
  });
