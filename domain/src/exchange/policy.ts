import { z } from 'zod';

const feeBps = z.number().int().min(0).max(100);

export const exchangePolicySchema = z.object({
  /** Charged on fills of a resting order. An order keeps the rate that it was placed with. */
  makerFeeBps: feeBps.default(10),
  /** Charged on the fills that an order takes on arrival. */
  takerFeeBps: feeBps.default(20),
  /** How far from the market price a market order may fill. */
  priceGuardBps: z.number().int().min(10).max(2000).default(300),
});
export type ExchangePolicy = z.infer<typeof exchangePolicySchema>;
