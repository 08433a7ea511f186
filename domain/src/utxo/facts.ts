import { z } from 'zod';
import { baseUnits, type Speed, speeds } from '../evm/facts';
import { scriptTypeSchema } from '../keys/account-keys';

/** In one transaction. It keeps a send under the relay size limit and quick to sign on a phone. */
export const MAX_COINS = 100;
const HARDENED = 0x8000_0000;

const hash = z.string().regex(/^[0-9a-f]{64}$/);
const transactionHex = z.string().max(2_000_000);
const count = z.number().int().min(0);
const keyPlace = { script: scriptTypeSchema, change: z.boolean(), index: count.lt(HARDENED) };

/** In base units per 1,000 virtual bytes, as Core gives them. */
const feeRatesSchema = z.record(z.enum(speeds), count);
export type FeeRates = z.infer<typeof feeRatesSchema>;

/** Within how many blocks each speed aims to confirm. */
export const TARGET_BLOCKS: Record<Speed, number> = { slow: 24, normal: 6, fast: 2 };

/** What the server says. Nothing in it is signed for until it has been checked. */
export const utxoFactsSchema = z.object({
  family: z.literal('utxo'),
  chain: z.string().max(40),
  coins: z
    .array(z.object({ hash, vout: count, value: baseUnits, confirmed: z.boolean(), ...keyPlace }))
    .max(MAX_COINS),
  /** The transactions that made the coins, by hash. */
  previous: z.record(hash, transactionHex),
  changeIndex: count,
  feeRates: feeRatesSchema,
  replaces: z
    .object({
      signed: transactionHex,
      /** Where the key of each input lies, in order. */
      inputs: z.array(z.object(keyPlace)).max(MAX_COINS),
      change: z.object({ vout: count, ...keyPlace }).nullable(),
      /** Paid by later transactions that a replacement would evict with it. */
      descendantFees: baseUnits,
    })
    .optional(),
});
export type UtxoFacts = z.infer<typeof utxoFactsSchema>;
