import { z } from 'zod';
import { defineErrors } from '../errors';
import { assetId } from '../money/asset';
import { currencyCode } from '../money/currency';
import { MINUTE } from '../time';
import { endpoint, instant } from './endpoint';

export const STALE_AFTER_MS = 10 * MINUTE;

export const priceError = defineErrors({
  price_unavailable: {
    status: 409,
    en: 'There is no reliable price for {{symbol}} right now. Try again later.',
    zh: '{{symbol}} 暂无可靠价格，请稍后再试。',
  },
  currency_off: { en: '{{code}} is not offered.', zh: '暂不支持 {{code}}。' },
});

const fiatQuery = z.object({ fiat: currencyCode.default('USD') });

/** For showing only: amounts are decided from exact rates on the server. */
export const quoteSchema = z.object({
  /** An asset's id, or a currency's code. */
  tokenId: z.string(),
  fiat: z.string(),
  price: z.number(),
  /** In percent; null without a day of history. */
  change24h: z.number().nullable(),
  fetchedAt: instant,
  /** The server itself has had no fresh price for ten minutes. */
  stale: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const getQuotes = endpoint({
  method: 'GET',
  path: '/quotes',
  summary: 'Prices of coins and currencies; one that is unknown is left out',
  access: 'public',
  query: fiatQuery,
  reply: z.array(quoteSchema),
});

export const getCurrencies = endpoint({
  method: 'GET',
  path: '/currencies',
  summary: 'Currencies that prices can be shown in; `enabled` ones can also be held as cash',
  access: 'public',
  reply: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      nameZh: z.string(),
      decimals: z.number(),
      enabled: z.boolean(),
    }),
  ),
});

export const supplyOriginSchema = z.enum(['chain', 'operator']);
export const venueSchema = z.enum(['exchange', 'convert']);

export const marketSchema = z.object({
  tokenId: z.string(),
  symbol: z.string(),
  name: z.string(),
  defi: z.boolean(),
  quote: quoteSchema.nullable(),
  /** Hourly prices over the last day, oldest first. */
  sparkline: z.array(z.number()),
  marketCap: z.object({ value: z.number(), supplyFrom: supplyOriginSchema }).nullable(),
  /** Over 24 hours, on the venues named. */
  volume: z.object({ value: z.number(), covers: z.array(venueSchema) }).nullable(),
});
export type Market = z.infer<typeof marketSchema>;

export const getMarkets = endpoint({
  method: 'GET',
  path: '/markets',
  summary: 'Coins with their prices, sparklines, market caps and volumes',
  access: 'public',
  query: fiatQuery,
  reply: z.array(marketSchema),
});

export const chartRangeSchema = z.enum(['24h', '7d', '30d']);
export type ChartRange = z.infer<typeof chartRangeSchema>;

const chartPointSchema = z.object({ time: z.number(), price: z.number() });
export type ChartPoint = z.infer<typeof chartPointSchema>;

export const getChart = endpoint({
  method: 'GET',
  path: '/markets/:id/chart',
  summary: 'A price history, oldest first; `time` is in Unix milliseconds',
  access: 'public',
  params: z.object({ id: assetId }),
  query: fiatQuery.extend({ range: chartRangeSchema.default('24h') }),
  reply: z.array(chartPointSchema),
});
