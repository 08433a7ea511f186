import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { Chain } from '@sycee/domain/chains/chain';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { z } from 'zod';
import type { Context } from '../runtime/context';
import { commaList, defineSettings, SettingsError } from '../runtime/settings';

const coldEntry = z
  .string()
  .regex(/^[\w-]+:\w+$/, 'expected chain:address')
  .transform((text) => {
    const [chain = '', address = ''] = text.split(':');
    return { chain: chain.toLowerCase(), address };
  });

export const custodySettings = defineSettings({
  CUSTODY_SECRET: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'expected 64 hex digits (openssl rand -hex 32)')
    .optional(),
  CUSTODY_XPUB: z.string().startsWith('xpub').optional(),
  CUSTODY_COLD_ADDRESSES: commaList.pipe(z.array(coldEntry)).default([]),
  CUSTODY_SWEEP_PERCENT: z.coerce.number().int().min(1).max(50).default(2),
});

export function coldAddressOf({ env }: Context, chain: Chain): string | null {
  const entry = custodySettings(env).CUSTODY_COLD_ADDRESSES.find(
    (each) => each.chain === chain.key,
  );
  const address = entry ? orRefusal(() => parseAddress(entry.address, chain)) : null;
  if (address instanceof SyceeError) {
    throw new SettingsError(
      `The setting CUSTODY_COLD_ADDRESSES is not valid for ${chain.key}: ${address.message}`,
    );
  }
  return address;
}
