import type { Context } from '../runtime/context';
import { createQuoteSigner } from './quote-signer';
import type { DealRecord } from './tables';

const signer = createQuoteSigner('convert.quote', '1');

type Terms = [
  names: [id: string, side: DealRecord['side'], asset: string, fiat: string],
  amounts: string[],
  feeBasisPoints: number,
  expiresAt: number,
];

export function toQuoteId(ctx: Context, userId: string, deal: DealRecord, expiresAt: Date): string {
  const names = [deal.id, deal.side, deal.asset, deal.fiat];
  const amounts = [deal.rate, deal.assetAmount, deal.fiatAmount, deal.fee, deal.usdCents];
  const terms = [names, amounts.map(String), deal.feeBasisPoints, expiresAt.getTime()];
  return signer.signPayload(ctx, userId, JSON.stringify(terms));
}

export function fromQuoteId(ctx: Context, userId: string, quoteId: string) {
  const [[id, side, asset, fiat], amounts, feeBasisPoints, expiresAt]: Terms = JSON.parse(
    signer.readPayload(ctx, userId, quoteId),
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
