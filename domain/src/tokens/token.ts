import { z } from 'zod';

export const MAX_TOKEN_DECIMALS = 36;

/** A chain's coin, or one contract on one chain. */
export const tokenSchema = z.object({
  /** `ethereum` for the coin, `ethereum:0x…` for a contract. */
  id: z.string(),
  chain: z.string(),
  contract: z.string().nullable(),
  symbol: z.string(),
  name: z.string(),
  decimals: z.number().int().min(0).max(MAX_TOKEN_DECIMALS),
  /** The id that prices, logos and custody use. Only verified tokens have one. */
  asset: z.string().nullable(),
  verified: z.boolean(),
});
export type Token = z.infer<typeof tokenSchema>;

export const tokenIdOf = (chain: string, contract: string | null) =>
  contract ? `${chain}:${contract}` : chain;

export function splitTokenId(id: string): Pick<Token, 'chain' | 'contract'> {
  const [chain = '', contract = null] = id.split(':');
  return { chain, contract };
}
