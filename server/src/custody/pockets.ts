import { sql } from 'kysely';
import type { Tx } from '../runtime/context';

interface PocketChange {
  address: string;
  asset: string;
  amount: bigint | string;
  /** The pocket should be looked at for a sweep. */
  sweep?: boolean;
}

export async function changePockets(tx: Tx, chain: string, changes: PocketChange[]) {
  if (changes.length === 0) return;
  const rows = changes.map(({ address, asset, amount, sweep = false }) => {
    return { address, asset, amount: String(amount), sweep };
  });
  await sql`
    insert into custody_pockets as pocket (chain, address, asset, amount, sweep_at)
    select ${chain}, address, asset, sum(amount),
      case when bool_or(sweep) then ${tx.clock.now()}::timestamptz end
    from json_to_recordset(${JSON.stringify(rows)})
      as change (address text, asset text, amount numeric, sweep boolean)
    group by address, asset order by address, asset
    on conflict (chain, address, asset) do update set
      amount = pocket.amount + excluded.amount,
      sweep_at = coalesce(excluded.sweep_at, pocket.sweep_at)`.execute(tx.db);
}
