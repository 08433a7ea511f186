import type { Chain } from '@sycee/domain/chains/chain';
import { z } from 'zod';
import type { Context } from '../runtime/context';
import { commaList, defineSettings } from '../runtime/settings';

const listedToken = z
  .string()
  .regex(/^[a-z0-9-]{1,40}:[a-z0-9-]+:\w+$/i, 'expected asset:chain:contract')
  .transform((text) => {
    const [asset = '', chain = '', contract = ''] = text.split(':');
    return { asset: asset.toLowerCase(), chain: chain.toLowerCase(), contract };
  });
export type ListedToken = z.output<typeof listedToken>;

const keyList = z.string().toLowerCase().pipe(commaList);

export const assetSettings = defineSettings({
  CUSTODY_CHAINS: keyList.default([]),
  LISTED_ASSETS: keyList.default(['btc', 'eth', 'bnb', 'ltc', 'trx', 'usdt', 'usdc', 'dai']),
  LISTED_TOKENS: commaList.pipe(z.array(listedToken)).default([]),
});

export const custodyChains = ({ chains, env }: Context): Chain[] =>
  chains.enabled
    .map((node): Chain => node.chain)
    .filter(({ key }) => assetSettings(env).CUSTODY_CHAINS.includes(key));
