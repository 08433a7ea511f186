import { cashOutError } from '@sycee/domain/api/cashout';
import type { Transaction } from '@sycee/domain/api/ledger';
import { requestError } from '@sycee/domain/api/request-errors';
import type { Language } from '@sycee/domain/errors';
import { DAY } from '@sycee/domain/time';
import { sql } from 'kysely';
import { findConversions } from '../convert/receipts';
import { writeTable } from '../files/write-table';
import { readHistory } from '../ledger/history';
import type { Context } from '../runtime/context';
import { headings, statusWords, typeWords } from './statement-words';

const MAX_ROWS = 100_000;
const PAGE = 2000;

type Line = Partial<Record<keyof typeof headings, string | null>>;

function wallClock(timeZone: string) {
  try {
    // Swedish dates are written the ISO way, which every spreadsheet reads.
    return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  } catch {
    throw requestError('invalid_request', { reason: 'timeZone is not an IANA time zone' });
  }
}

/** The rates and references that Activity itself does not keep, by the id of its row. */
async function receiptsOf(ctx: Context, userId: string, transactions: Transaction[]) {
  const idsOf = (wanted: Transaction['type']) =>
    transactions.filter(({ type }) => type === wanted).map(({ id }) => id);
  const conversions = await findConversions(ctx, userId, idsOf('convert'));
  const cashOuts = await ctx.db
    .selectFrom('cashOuts')
    .select(['id', 'reference'])
    .where('id', '=', sql<string>`any(${idsOf('cashout')})`)
    .execute();
  const receipts = new Map<string, Line>(cashOuts.map(({ id, reference }) => [id, { reference }]));
  for (const { id, reference, rate, symbol, fiat } of conversions) {
    receipts.set(id, { reference, rate, ratePair: `${symbol}/${fiat}` });
  }
  return receipts;
}

function toLine(ctx: Context, row: Transaction, language: Language): Line {
  const [sent, received] = row.direction === 'out' ? [row, row.counter] : [row.counter, row];
  return {
    type: typeWords[row.type][language],
    status: statusWords[row.status][language],
    sent: sent?.amount,
    sentAsset: sent?.symbol,
    received: received?.amount,
    receivedAsset: received?.symbol,
    fee: row.fee,
    feeAsset: row.feeSymbol,
    party: [row.partyName, row.toRef].filter(Boolean).join(' · '),
    chain: ctx.chains.known.find(({ key }) => key === row.chain)?.name,
    hash: row.txHash,
    reference: row.reference ?? row.id,
  };
}

export async function writeStatement(
  ctx: Context,
  { id: userId, language }: { id: string; language: Language },
  { from, to, timeZone }: { from: string; to: string; timeZone: string },
): Promise<Buffer> {
  if (from > to) throw cashOutError('statement_range_backwards');
  const clock = wallClock(timeZone);
  // Wide enough for any zone. Each row is then judged by its own local day.
  const around = {
    from: new Date(Date.parse(from) - DAY),
    before: new Date(Date.parse(to) + 2 * DAY),
  };
  const columns = Object.keys(headings) as (keyof Line)[];
  const lines: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await readHistory(ctx, userId, { ...around, cursor, limit: PAGE });
    const receipts = await receiptsOf(ctx, userId, page.items);
    for (const row of page.items) {
      const time = clock.format(new Date(row.createdAt));
      if (time < from || time.slice(0, to.length) > to) continue;
      const line: Line = { time, ...toLine(ctx, row, language), ...receipts.get(row.id) };
      lines.push(columns.map((column) => line[column] ?? ''));
    }
    if (lines.length > MAX_ROWS) throw cashOutError('statement_too_long', { max: MAX_ROWS });
    cursor = page.next ?? undefined;
  } while (cursor);

  const titles = columns.map((column) =>
    column === 'time' ? `${headings.time[language]} (${timeZone})` : headings[column][language],
  );
  return writeTable(titles, lines.reverse());
}
