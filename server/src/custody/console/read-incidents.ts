import type { Incident } from '@sycee/domain/api/custody-console';
import { toDecimal } from '@sycee/domain/money/units';
import { denominationOf } from '../../assets/networks';
import { toPage } from '../../db/paging';
import { summariesOf } from '../../operator/accounts';
import type { Context } from '../../runtime/context';
import { openIncidents } from '../incidents';

export async function readIncidents(ctx: Context, page: { cursor?: string; limit: number }) {
  const { cursor, limit } = page;
  const all = openIncidents(ctx).selectAll().orderBy('id');
  const rows = await (cursor ? all.where('id', '>', cursor) : all).limit(limit + 1).execute();
  const userIds = rows.flatMap(({ userId }) => userId ?? []);
  const summaryOf = await summariesOf(ctx, userIds);
  const incidents: Incident[] = [];
  for (const row of rows) {
    const asset = row.asset ? await denominationOf(ctx, row.asset) : null;
    incidents.push({
      ...row,
      symbol: asset?.symbol ?? null,
      amount: toDecimal(row.amount, asset?.decimals ?? 0),
      account: row.userId ? summaryOf(row.userId) : null,
      createdAt: row.createdAt.toISOString(),
    });
  }
  return toPage(
    incidents,
    limit,
    ({ id }) => id,
    (incident) => incident,
  );
}
