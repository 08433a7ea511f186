import { z } from 'zod';
import { defineErrors } from '../errors';
import { amountText } from '../money/units';
import { bytes, done, endpoint, instant } from './endpoint';
import { supplyOriginSchema } from './prices';

export const MAX_RATES = 1000;
export const MAX_RATE_HOURS = 31 * 24;
export const MAX_RATE_FILE_BYTES = 1024 * 1024;

export const rateError = defineErrors({
  rate_subject_unknown: {
    en: 'This is not a coin or currency that takes a rate. Use a symbol such as ETH or EUR.',
    zh: '无法为其设置汇率。请使用 ETH、EUR 等代码。',
  },
  rate_needs_confirming: {
    status: 409,
    en: 'Far from the last price in dollars: {{moves}}. While sources disagree, conversions stop.',
    zh: '与上次的美元价格相差较大：{{moves}}。各来源不一致期间，兑换会暂停。',
  },
  rate_repeated: {
    en: '{{symbol}} has two rates. Keep one.',
    zh: '{{symbol}} 有两个汇率，请只保留一个。',
  },
  rate_given_twice: {
    en: 'Line {{line}} has a rate under both "usd" and "per usd". Keep one.',
    zh: '第 {{line}} 行的“usd”和“per usd”都有数值，请只保留一个。',
  },
  rate_expiry_unreadable: {
    en: 'Write the expiry as 2030-01-31 18:00.',
    zh: '到期时间请写成 2030-01-31 18:00。',
  },
  rate_expiry_ambiguous: {
    en: 'The day and the month could be either way round. Write it as 2030-01-31 18:00.',
    zh: '无法分辨日和月，请写成 2030-01-31 18:00。',
  },
  rate_expiry_out_of_range: {
    en: 'The rate of {{symbol}} must expire within the next 31 days.',
    zh: '{{symbol}} 汇率的到期时间须在未来 31 天内。',
  },
});

const rateStatusSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  name: z.string(),
  needed: z.boolean().describe('A listed asset or a currency that is on'),
  usd: z.number().nullable().describe('Null without a sound price'),
  supply: z.object({ value: z.number(), from: supplyOriginSchema }).nullable(),
  sources: z.array(
    z.object({
      kind: z.enum(['feed', 'pool', 'operator']),
      place: z.string(),
      usd: z.number().nullable(),
      verdict: z.enum(['used', 'stale', 'thin', 'unreadable', 'disagrees']),
      observedAt: instant,
      expiresAt: instant,
    }),
  ),
});
export type RateStatus = z.infer<typeof rateStatusSchema>;
export type SourceStatus = RateStatus['sources'][number];

const rateEntrySchema = z.object({
  id: z.string().max(40),
  rate: amountText,
  unit: z.enum(['usd', 'perUsd']).describe('Dollars for one unit, or units for one dollar'),
  expiresAt: instant.optional(),
});
export type RateEntry = z.infer<typeof rateEntrySchema>;

const subjectParams = z.object({ id: z.string().max(40) });

export const getRates = endpoint({
  method: 'GET',
  path: '/operator/rates',
  summary: 'Every price, with each of its sources and why it is used or left out',
  access: 'operator',
  reply: z.array(rateStatusSchema),
});

export const setRates = endpoint({
  method: 'POST',
  path: '/operator/rates',
  summary: 'Set the operator’s own rates; one far from the last needs `confirmed`',
  access: 'operator',
  bodyLimit: MAX_RATE_FILE_BYTES,
  body: z.object({
    rates: z.array(rateEntrySchema).min(1).max(MAX_RATES),
    hours: z.number().positive().max(MAX_RATE_HOURS).describe('For rates with no expiry given'),
    confirmed: z.boolean().default(false),
  }),
  reply: done,
});

export const readRateFile = endpoint({
  method: 'POST',
  path: '/operator/rates/file',
  summary: 'Read a CSV file into rates to set; nothing is stored',
  access: 'operator',
  bodyLimit: MAX_RATE_FILE_BYTES,
  body: bytes,
  reply: z.array(rateEntrySchema.extend({ symbol: z.string() })),
});

export const removeRate = endpoint({
  method: 'DELETE',
  path: '/operator/rates/:id',
  summary: 'Withdraw the operator’s own rate',
  access: 'operator',
  params: subjectParams,
  reply: done,
});

export const setSupply = endpoint({
  method: 'PUT',
  path: '/operator/supplies/:id',
  summary: 'Set the supply behind a market cap, or with null go back to the chain’s',
  access: 'operator',
  params: subjectParams,
  body: z.object({ supply: amountText.nullable() }),
  reply: done,
});
