import { computeAddress, getBytes } from 'ethers';
import { z } from 'zod';
import { perServer } from '../runtime/context';
import { defineSettings } from '../runtime/settings';

export const dexSettings = defineSettings({
  DEX_KEEPER_KEY: z
    .string()
    .regex(/^(0x)?[\da-f]{64}$/i, 'it must be 64 hex digits')
    .optional(),
  DEX_INTERVAL_MS: z.coerce.number().int().min(50).default(4000),
});

/** The account that sends fills and pays their gas. */
export interface Keeper {
  address: string;
  getPrivateKey(): Uint8Array;
}

/** Null in a process without `DEX_KEEPER_KEY`. */
export const getKeeper = perServer(({ env }): Keeper | null => {
  const key = dexSettings(env).DEX_KEEPER_KEY?.replace(/^(0x)?/i, '0x');
  return key ? { address: computeAddress(key), getPrivateKey: () => getBytes(key) } : null;
});
