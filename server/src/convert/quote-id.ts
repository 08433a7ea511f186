import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import { convertError } from '@sycee/domain/api/convert';
import { type Context, perServer } from '../runtime/context';
import { keyedHash } from '../runtime/secrets';
import type { DealRecord } from './tables';

// Part of the key, so an id in another format is refused and never misread.
const FORMAT_VERSION = '1';
const SIGNATURE_BYTES = 32;

type Terms = [
  names: [id: string, side: DealRecord['side'], asset: string, fiat: string],
  amounts: string[],
  feeBasisPoints: number,
  expiresAt: number,
];

const keyOf = perServer((ctx) =>
  createSecretKey(keyedHash(ctx, 'convert.quote', FORMAT_VERSION), 'hex'),
);

const sign = (ctx: Context, userId: string, terms: Buffer) =>
  createHmac('sha256', keyOf(ctx)).update(userId).update(terms).digest();

/** Most quotes are never used, so none is stored: its id is the quote, signed for its owner. */
export function toQuoteId(ctx: Context, userId: string, deal: DealRecord, expiresAt: Date): string {
  const names = [deal.id, deal.side, deal.asset, deal.fiat];
  const amounts = [deal.rate, deal.assetAmount, deal.fiatAmount, deal.fee, deal.usdCents];
  const terms = Buffer.from(
    JSON.stringify([names, amounts.map(String), deal.feeBasisPoints, expiresAt.getTime()]),
  );
  return Buffer.concat([sign(ctx, userId, terms), terms]).toString('base64url');
}

export function fromQuoteId(ctx: Context, userId: string, quoteId: string) {
  const bytes = Buffer.from(quoteId, 'base64url');
  const [signature, terms] = [bytes.subarray(0, SIGNATURE_BYTES), bytes.subarray(SIGNATURE_BYTES)];
  if (terms.length === 0 || !timingSafeEqual(signature, sign(ctx, userId, terms))) {
    throw convertError('quote_unknown');
  }
  const [[id, side, asset, fiat], amounts, feeBasisPoints, expiresAt]: Terms = JSON.parse(
    terms.toString(),
  );
  const [rate = 0n, assetAmount = 0n, fiatAmount = 0n, fee = 0n, usdCents = 0n] =
    amounts.map(BigInt);
  const deal: DealRecord = {
    id,
    side,
    asset,
    fiat,
    rate,
    feeBasisPoints,
    assetAmount,
    fiatAmount,
    fee,
    usdCents,
  };
  return { deal, expiresAt: new Date(expiresAt) };
}
