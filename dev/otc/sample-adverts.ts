import type { AdvertDraft, PaymentMethod } from '@sycee/domain/api/otc';
import { sampleCoins, sampleCurrencies } from '../prices/rate-table';

export interface SampleDesk {
  assets: string[];
  /** The fraction by which a sell price is above the market, and a buy price below it. */
  margin: number;
  /** In US dollars; scaled to each fiat. */
  limits: [min: number, max: number];
  /** Offered in addition to bank transfer, by fiat. */
  extraMethods: Record<string, PaymentMethod[]>;
  terms: string;
}

const PAYMENT_DETAILS: Partial<Record<PaymentMethod, string>> = {
  sepa_instant: 'IBAN DE89 3704 0044 0532 0130 00',
  bank_transfer: 'Account 000123456789, bank code 110000000',
  cash: 'At our counter. Agree a time in the order chat.',
};

/** A buy and a sell advert for each of the desk's assets in each of its fiats. */
export function buildSampleAdverts(desk: SampleDesk, email: string): AdvertDraft[] {
  const adverts: AdvertDraft[] = [];
  for (const [fiat, extraMethods] of Object.entries(desk.extraMethods)) {
    const fiatPerUsd = Number(sampleCurrencies[fiat] ?? 1);
    const scaleLimit = (usd: number) => String(usd * Math.round(fiatPerUsd));
    const payments = [...extraMethods, 'bank_transfer' as const].map((method) => ({
      method,
      details: PAYMENT_DETAILS[method] ?? email,
    }));
    for (const asset of desk.assets) {
      const marketPrice = Number(sampleCoins[asset]?.[0]) * fiatPerUsd;
      for (const side of ['sell', 'buy'] as const) {
        const price = marketPrice * (side === 'sell' ? 1 + desk.margin : 1 - desk.margin);
        adverts.push({
          side,
          asset,
          fiat,
          price: price.toFixed(price < 10 ? 4 : 2),
          minFiat: scaleLimit(desk.limits[0]),
          maxFiat: scaleLimit(desk.limits[1]),
          payments,
          terms: desk.terms,
        });
      }
    }
  }
  return adverts;
}
