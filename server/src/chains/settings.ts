import type { Chain } from '@sycee/domain/chains/chain';
import { knownChains } from '@sycee/domain/chains/chains';
import { evmChain, evmCoin } from '@sycee/domain/chains/evm-chains';
import { z } from 'zod';
import { defineSettings } from '../runtime/settings';

const slug = z.string().regex(/^[a-z][a-z0-9]{1,19}$/, 'expected lower-case letters and digits');

const extraChain = z
  .strictObject({
    key: slug,
    name: z.string().min(1).max(40),
    chainId: z.number().int().positive(),
    symbol: z.string().regex(/^\w{1,12}$/),
    asset: slug.optional(),
    explorer: z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/$/, '')),
    blockSeconds: z.number().positive(),
    confirmations: z.number().int().positive(),
    feeCeiling: z.string().regex(/^\d{1,9}(\.\d{1,18})?$/),
    feeModel: z.enum(['eip1559', 'legacy']).default('eip1559'),
    rollup: z.enum(['op', 'scroll', 'arbitrum']).nullable().default(null),
    finality: z.enum(['depth', 'finalized']).default('depth'),
  })
  // A coin that is merely called ETH is not priced or credited as ether unless the operator says so.
  .transform(({ symbol, asset, ...row }) => {
    const ownAsset = `${symbol.toLowerCase()}-${row.key}`;
    return evmChain({ ...row, coin: { ...evmCoin(symbol, symbol), asset: asset ?? ownAsset } });
  });

function areDistinct(extra: Chain[]): boolean {
  const names = [...knownChains, ...extra].flatMap((chain) =>
    chain.family === 'evm' ? [chain.key, chain.chainId] : [chain.key],
  );
  return new Set(names).size === names.length;
}

const jsonText = z.string().transform((text, check): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    check.addIssue('expected JSON');
    return z.NEVER;
  }
});

export const chainSettings = defineSettings({
  EXTRA_EVM_CHAINS: jsonText
    .pipe(z.array(extraChain).max(100))
    .refine(areDistinct, 'a key or chain id is already in use')
    .default([]),
  SCAN_INTERVAL_MS: z.coerce.number().int().min(50).optional(),
  SCAN_STALL_MINUTES: z.coerce.number().positive().default(15),
});

export const nodeSetting = ({ key }: Chain) => `NODE_${key.toUpperCase()}`;
