import { z } from 'zod';
import { baseUnits } from '../evm/facts';

const count = z.number().int().min(0);

/** What the server says about one intended send. */
export const tronFactsSchema = z.object({
  family: z.literal('tron'),
  /** A final block, which ties the transaction to this chain. */
  referenceBlock: z.string().regex(/^[0-9a-f]{64}$/),
  /** The newest block's time in milliseconds. Expiry follows it, not the phone's clock. */
  time: count,
  /** TRON has no nonce: without this, two equal sends in one block would be one transaction. */
  salt: count,
  senderActive: z.boolean(),
  recipientActive: z.boolean(),
  /** In sun. */
  balance: baseUnits,
  tokenBalance: baseUnits,
  /** What the sender has left. */
  freeBandwidth: count,
  stakedBandwidth: count,
  energy: count,
  /** What the dry run used. */
  energyNeeded: count,
  /** In sun: per byte, per unit of energy, per new account, and for a new account's bandwidth. */
  prices: z.object({
    bandwidth: count,
    energy: count,
    activation: count,
    activationBandwidth: count,
  }),
});
export type TronFacts = z.infer<typeof tronFactsSchema>;
