import { z } from 'zod';

const cents = z.number().int().min(0).max(1e14);

/** What the operator sets. Sums are in US cents, so one limit spans every currency. */
export const convertPolicySchema = z.object({
  feeBasisPoints: z.number().int().min(0).max(1000).default(50),
  minimum: cents.default(1_00),
  /** For each user, by KYC status, per UTC day, both directions added up. */
  dailyLimit: z.object({ none: cents, pending: cents, rejected: cents, approved: cents }).default({
    none: 10_000_00,
    pending: 10_000_00,
    rejected: 1_000_00,
    approved: 100_000_00,
  }),
  /** How much of one asset the house buys or sells on balance in a UTC day. */
  positionCap: cents.default(250_000_00),
  quotesPerMinute: z.number().int().min(1).max(1e9).default(60),
});
export type ConvertPolicy = z.infer<typeof convertPolicySchema>;
