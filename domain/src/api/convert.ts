import { z } from 'zod';
import { convertPolicySchema } from '../convert/policy';
import { defineErrors, refusalSchema } from '../errors';
import { assetId } from '../money/asset';
import { currencyCode } from '../money/currency';
import { amountText, decimalText } from '../money/units';
import { SECOND } from '../time';
import { done, endpoint, idParams, instant, pageOf, pageQuery } from './endpoint';

export const QUOTE_LIFE_MS = 30 * SECOND;

export const convertError = defineErrors({
  quote_unknown: { status: 404, en: 'This quote could not be found.', zh: '未找到该报价。' },
  quote_expired: {
    status: 409,
    en: 'The quote ran out, so nothing was converted.',
    zh: '报价已过期，未进行兑换。',
  },
  convert_below_minimum: {
    en: 'Convert at least {{minimum}} {{fiat}}, not counting the fee.',
    zh: '最低兑换金额为 {{minimum}} {{fiat}}（不含手续费）。',
  },
  convert_too_small: { en: 'This amount is too small to convert.', zh: '金额太小，无法兑换。' },
  convert_limit_reached: {
    status: 409,
    en: 'This is over your daily limit. You can convert {{left}} {{fiat}} more today.',
    zh: '已超出每日限额，今日还可兑换 {{left}} {{fiat}}。',
  },
  convert_reserves_short: {
    status: 409,
    en: 'Sycee’s {{symbol}} reserves cannot cover this right now. Try a smaller amount.',
    zh: '元宝的 {{symbol}} 储备暂时不足，请尝试更小的金额。',
  },
  convert_position_capped: {
    status: 409,
    en: 'This is more {{symbol}} than Sycee can still convert today. Try a smaller amount.',
    zh: '超出元宝今日可兑换的 {{symbol}} 总量，请尝试更小的金额。',
  },
  cash_reserve_overdrawn: {
    status: 409,
    en: 'That is more than the {{held}} {{fiat}} held there. Users’ cash cannot be taken out.',
    zh: '超出该项现有的 {{held}} {{fiat}}，用户的现金不能取出。',
  },
});

const sideSchema = z.enum(['sell', 'buy']);

const dealSchema = z.object({
  side: sideSchema,
  asset: z.string(),
  symbol: z.string(),
  fiat: z.string(),
  rate: decimalText.describe('Cash for one unit of the asset'),
  value: decimalText.describe('In cash, before the fee'),
  fee: decimalText.describe('In cash'),
  feePercent: decimalText,
  pay: decimalText.describe('Debited: the asset in a sale, cash in a purchase'),
  receive: decimalText.describe('Credited: cash in a sale, the asset in a purchase'),
});
export type DealView = z.infer<typeof dealSchema>;

const conversionQuoteSchema = dealSchema.extend({
  quoteId: z.string(),
  expiresAt: instant,
  validForMs: z.number().describe('Count down from this, since a client’s clock may be wrong'),
  limitLeft: decimalText.describe('Of today’s limit after this conversion, in cash'),
  obstacle: refusalSchema.nullable().describe('Why converting would be refused as things stand'),
});
export type ConversionQuote = z.infer<typeof conversionQuoteSchema>;

export const quoteConversion = endpoint({
  method: 'POST',
  path: '/convert/quote',
  summary: 'Lock a rate for 30 seconds',
  access: 'user',
  body: z.object({
    asset: assetId,
    amount: amountText,
    fiat: currencyCode,
    side: sideSchema.default('sell'),
    amountIn: z.enum(['asset', 'fiat']).default('asset'),
  }),
  reply: conversionQuoteSchema,
});
export type QuoteRequest = z.output<typeof quoteConversion.body>;

export const convert = endpoint({
  method: 'POST',
  path: '/convert',
  summary: 'Convert as quoted; a repeat gets the first answer',
  access: 'trusted',
  body: z.object({ quoteId: z.string().max(1000) }),
  reply: z.object({ transactionId: z.string() }),
});

export const getConvertTerms = endpoint({
  method: 'GET',
  path: '/convert/terms',
  summary: 'The fee, the minimum and the caller’s limit, in one currency',
  access: 'user',
  query: z.object({ fiat: currencyCode }),
  reply: z.object({
    feePercent: decimalText,
    minimum: decimalText,
    limitLeft: decimalText,
    verifiedLimit: decimalText.nullable().describe('The daily limit that KYC would raise it to'),
  }),
});

const conversionSchema = dealSchema.extend({
  id: z.string(),
  reference: z.string(),
  createdAt: instant,
});
export type Conversion = z.infer<typeof conversionSchema>;

export const listConversions = endpoint({
  method: 'GET',
  path: '/conversions',
  summary: 'The caller’s conversions, newest first',
  access: 'user',
  query: pageQuery.extend({ cursor: z.uuid().optional() }),
  reply: pageOf(conversionSchema),
});

export const getConversion = endpoint({
  method: 'GET',
  path: '/conversions/:id',
  summary: 'The receipt of a conversion, by its transaction id',
  access: 'user',
  params: idParams,
  reply: conversionSchema,
});

export const getConvertPolicy = endpoint({
  method: 'GET',
  path: '/operator/convert/policy',
  summary: 'The conversion fee and limits',
  access: 'operator',
  reply: convertPolicySchema,
});

export const setConvertPolicy = endpoint({
  method: 'PUT',
  path: '/operator/convert/policy',
  summary: 'Replace the conversion fee and limits',
  access: 'operator',
  body: convertPolicySchema,
  reply: done,
});

const cashReserveSchema = z.object({
  fiat: z.string(),
  enabled: z.boolean(),
  priced: z.boolean(),
  owed: decimalText.describe('Users’ cash, waiting cash-outs included'),
  reserve: decimalText.describe('Free to pay for conversions'),
  fees: decimalText,
  bank: decimalText.describe('What the bank account should hold: the sum of the three'),
});
export type CashReserve = z.infer<typeof cashReserveSchema>;

export const getCashReserves = endpoint({
  method: 'GET',
  path: '/operator/cash-reserves',
  summary: 'Each currency’s reserve against what is owed',
  access: 'operator',
  reply: z.array(cashReserveSchema),
});

export const recordCashReserve = endpoint({
  method: 'POST',
  path: '/operator/cash-reserves',
  summary: 'Record the operator’s own money going into or out of the bank account',
  access: 'operator',
  idempotent: true,
  body: z.object({
    fiat: currencyCode,
    movement: z.enum(['add', 'remove', 'takeFees']),
    amount: amountText,
    note: z.string().trim().max(200).default(''),
  }),
  reply: done,
});

export const setCurrency = endpoint({
  method: 'PUT',
  path: '/operator/currencies/:code',
  summary: 'Turn a currency on or off for conversion into cash',
  access: 'operator',
  params: z.object({ code: currencyCode }),
  body: z.object({ enabled: z.boolean() }),
  reply: done,
});
