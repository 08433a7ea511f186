import { sql } from 'kysely';
import type { Context } from '../runtime/context';
import type { Finding } from '../runtime/feature';

/** What the receipts say that each user paid and got, against what the ledger moved. */
export async function checkConversions(ctx: Context): Promise<Finding[]> {
  const { rows } = await sql<{ account: string; gap: bigint }>`
    select account, sum(amount) as gap from (
      select 'user/' || user_id || '/' || leg.asset as account,
        case side when 'sell' then leg.amount else -leg.amount end as amount
      from conversions,
        lateral (values (conversions.asset, -asset_amount), (fiat, fiat_amount)) as leg (asset, amount)
      union all
      select leg.account, leg.amount
      from ledger_entries as entry,
        lateral (values (from_account, entry.amount), (to_account, -entry.amount)) as leg (account, amount)
      where starts_with(kind, 'convert.') and starts_with(leg.account, 'user/')) as sides
    group by account having sum(amount) <> 0`.execute(ctx.db);
  if (rows.length === 0) return [{ ok: true, text: 'Conversions and their entries agree' }];
  return rows.map(({ account, gap }) => ({
    ok: false,
    text: `Conversions and their entries differ: ${account} by ${gap} base units`,
  }));
}
