import { z } from 'zod';

export const baseUnits = z.string().regex(/^\d{1,78}$/);

export const speeds = ['slow', 'normal', 'fast'] as const;
export type Speed = (typeof speeds)[number];

/** What the server knows and a signer needs. None of it is trusted: see `planEvmCall`. */
export const evmFactsSchema = z.object({
  family: z.literal('evm'),
  chainId: z.number().int(),
  nonce: z.number().int().min(0),
  /** The sender's coin, less what its pending transactions may spend. */
  balance: baseUnits,
  /** What the dry run used. */
  gas: baseUnits,
  /** Zero on a legacy chain, where each tip is the whole gas price. */
  baseFee: baseUnits,
  tips: z.record(z.enum(speeds), baseUnits),
  /** Set aside for a rollup's L1 data fee, which the transaction cannot cap. */
  l1Fee: baseUnits,
  /** For a token send, read from its contract just now. */
  token: z.object({ decimals: z.number().int(), balance: baseUnits }).nullable(),
});
export type EvmFacts = z.infer<typeof evmFactsSchema>;
