import { z } from 'zod';
import { createQuoteSigner } from '../convert/quote-signer';
import type { Context } from '../runtime/context';

const integer = z.coerce.bigint();

const routeSchema = z.object({
  fromChain: z.string(),
  toChain: z.string(),
  depositAddress: z.string(),
  recipient: z.string(),
  refundAddress: z.string(),
  /** The EVM gas units that `networkFee` was priced for. */
  quotedGas: z.number().optional(),
});
export type ChainRoute = z.infer<typeof routeSchema>;

/** What a quote carries and a swap stores. Amounts are in the ledger's base units. */
const termsSchema = z.object({
  id: z.string(),
  fromAsset: z.string(),
  toAsset: z.string(),
  /** Null for a swap of custodial balances. */
  route: routeSchema.nullable(),
  amountIn: integer,
  amountOut: integer,
  minimumOut: integer,
  rate: integer,
  feeBasisPoints: z.number(),
  fee: integer,
  networkFee: integer,
  /** The input's value, as the limits count it. */
  usdCents: integer,
});
export type SwapTerms = z.infer<typeof termsSchema>;

const quoteSchema = z.object({ terms: termsSchema, expiresAt: z.coerce.date() });
type Quote = z.infer<typeof quoteSchema>;

const signer = createQuoteSigner('swap.quote', '1');

export function encodeQuoteId(ctx: Context, userId: string, quote: Quote): string {
  const payload = JSON.stringify(quote, (_key, value: unknown) =>
    typeof value === 'bigint' ? String(value) : value,
  );
  return signer.signPayload(ctx, userId, payload);
}

export const decodeQuoteId = (ctx: Context, userId: string, quoteId: string): Quote =>
  quoteSchema.parse(JSON.parse(signer.readPayload(ctx, userId, quoteId)));
