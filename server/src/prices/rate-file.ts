import { MAX_RATES, type RateEntry, rateError } from '@sycee/domain/api/rates';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { HOUR } from '@sycee/domain/time';
import { readCell, readTable } from '../files/read-table';
import { findPriceable, type Priceable } from './priceables';
import { parseExpiry, rateParserFor } from './rate-values';

const columns = {
  asset: ['asset', 'symbol', 'code', 'currency', 'coin', 'token', 'ticker', '币种', '代码'],
  usd: ['usd', 'price', 'usd price', 'price usd', 'price in usd', '美元价格', '价格'],
  perUsd: ['per usd', 'units per usd', 'per dollar', '每美元'],
  expires: ['expires', 'expires at', 'expiry', 'valid until', '到期时间', '有效期至'],
  hours: ['hours', 'valid hours', '有效小时'],
};

/** Reads an uploaded file into entries for the operator to look over. It stores nothing. */
export function readRateFile(file: Uint8Array, priceables: Map<string, Priceable>, now: Date) {
  const rows = readTable(file, {
    columns,
    required: ['asset', ['usd', 'perUsd']],
    maxRows: MAX_RATES,
  });
  const parseRate = rateParserFor(rows.flatMap(({ cells }) => [cells.usd, cells.perUsd]));
  const inHours = (text: string) =>
    new Date(now.getTime() + (Math.min(Number(parsePositiveAmount(text, 2)), 1e9) * HOUR) / 100);

  const entries = new Map<string, RateEntry & { symbol: string }>();
  for (const row of rows) {
    const { line, cells } = row;
    if (cells.usd && cells.perUsd) throw rateError('rate_given_twice', { line });
    const unit = cells.perUsd ? 'perUsd' : 'usd';
    const rate = toDecimal(readCell(row, unit, parseRate), RATE_DECIMALS);
    // Tables of rates often begin with the dollar's own row.
    if (cells.asset.toUpperCase() === 'USD' && rate === '1') continue;
    const { id, symbol } = readCell(row, 'asset', (text) => findPriceable(priceables, text));
    const expiry = cells.expires
      ? readCell(row, 'expires', parseExpiry)
      : cells.hours && readCell(row, 'hours', inHours);
    const entry = {
      id,
      symbol,
      rate,
      unit,
      ...(expiry && { expiresAt: expiry.toISOString() }),
    } as const;
    if (JSON.stringify(entries.get(id) ?? entry) !== JSON.stringify(entry)) {
      throw rateError('rate_repeated', { symbol });
    }
    entries.set(id, entry);
  }
  return [...entries.values()];
}
