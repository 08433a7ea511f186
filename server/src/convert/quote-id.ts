import { convertError } from '@sycee/domain/api/convert';
import { z } from 'zod';
import type { Context } from '../runtime/context';
import { seal, unseal } from '../runtime/secrets';
import type { DealRecord } from './tables';

const PURPOSE = 'convert.quote.1';

export interface LockedQuote extends DealRecord {
  userId: string;
  /** Unix milliseconds. */
  expiresAt: number;
}

const units = z.coerce.bigint();
const quoteSchema = z.object({
  id: z.string(),
  userId: z.string(),
  expiresAt: z.coerce.number(),
  side: z.enum(['sell', 'buy']),
  asset: z.string(),
  fiat: z.string(),
  rate: units,
  feeBasisPoints: z.coerce.number(),
  assetAmount: units,
  fiatAmount: units,
  fee: units,
  usdCents: units,
});
const FIELDS = quoteSchema.keyof().options;

/** Most quotes are never used, so none is stored: its id is the quote itself, sealed. */
export const toQuoteId = (ctx: Context, quote: LockedQuote) =>
  seal(ctx, PURPOSE, JSON.stringify(FIELDS.map((name) => String(quote[name])))).toString(
    'base64url',
  );

function open(ctx: Context, quoteId: string): unknown[] {
  try {
    return JSON.parse(unseal(ctx, PURPOSE, Buffer.from(quoteId, 'base64url')).toString());
  } catch {
    throw convertError('quote_unknown');
  }
}

export function fromQuoteId(ctx: Context, userId: string, quoteId: string): LockedQuote {
  const values = open(ctx, quoteId);
  const quote = quoteSchema.parse(
    Object.fromEntries(FIELDS.map((name, index) => [name, values[index]])),
  );
  if (quote.userId !== userId) throw convertError('quote_unknown');
  return quote;
}
