import type { Conversion, DealView } from '@sycee/domain/api/convert';
import { requestError } from '@sycee/domain/api/request-errors';
import { legsOf } from '@sycee/domain/convert/deal';
import type { Denomination } from '@sycee/domain/money/asset';
import { currencyOf } from '@sycee/domain/money/currency';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { requireAsset } from '../assets/listed-assets';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { valueOfDeal } from './admit';
import type { ConversionRow, DealRecord } from './tables';

/** A quote and its receipt are both written by this, so they cannot differ. */
export function viewOf(deal: DealRecord, asset: Denomination): DealView {
  const cash = (units: bigint) => toDecimal(units, currencyOf(deal.fiat).decimals);
  const amounts = {
    asset: toDecimal(deal.assetAmount, asset.decimals),
    fiat: cash(deal.fiatAmount),
  };
  const legs = legsOf(deal.side);
  return {
    side: deal.side,
    asset: asset.id,
    symbol: asset.symbol,
    fiat: deal.fiat,
    rate: toDecimal(deal.rate, RATE_DECIMALS),
    value: cash(valueOfDeal(deal)),
    fee: cash(deal.fee),
    feePercent: toDecimal(BigInt(deal.feeBasisPoints), 2),
    pay: amounts[legs.pay],
    receive: amounts[legs.receive],
  };
}

async function toReceipts(ctx: Context, rows: ConversionRow[]): Promise<Conversion[]> {
  const receipts: Conversion[] = [];
  for (const row of rows) {
    const { id, reference, createdAt } = row;
    const deal = viewOf(row, await requireAsset(ctx, row.asset));
    receipts.push({ ...deal, id, reference, createdAt: createdAt.toISOString() });
  }
  return receipts;
}

const rowsOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('conversions').selectAll().where('userId', '=', userId);

/** Those of the transactions that are conversions. */
export async function findConversions(ctx: Context, userId: string, transactionIds: string[]) {
  const rows = await rowsOf(ctx, userId)
    .where('id', '=', sql<string>`any(${transactionIds})`)
    .execute();
  return toReceipts(ctx, rows);
}

export async function readConversion(ctx: Context, userId: string, id: string) {
  const [receipt] = await findConversions(ctx, userId, [id]);
  if (!receipt) throw requestError('not_found');
  return receipt;
}

export async function listConversions(
  ctx: Context,
  userId: string,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const newest = rowsOf(ctx, userId)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const rows = await (cursor ? newest.where('id', '<', cursor) : newest).execute();
  return toPage(
    await toReceipts(ctx, rows),
    limit,
    ({ id }) => id,
    (receipt) => receipt,
  );
}
