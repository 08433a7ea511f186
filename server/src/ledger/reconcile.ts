import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../runtime/context';
import type { Command, Finding } from '../runtime/feature';

interface Mismatch {
  id: string;
  actual: bigint;
  expected: bigint;
}

const report = (subject: string, mismatches: Mismatch[]): Finding[] =>
  mismatches.length === 0
    ? [{ ok: true, text: `${subject} agree` }]
    : mismatches.map(({ id, actual, expected }) => ({
        ok: false,
        text: `${subject} differ: ${id} holds ${actual} base units and should hold ${expected}`,
      }));

export async function checkEntries(ctx: Context): Promise<Finding[]> {
  const { rows } = await sql<Mismatch>`
    with sums as (
      select side.id, sum(side.amount) as total
      from ledger_entries as entry,
        lateral (values (from_account, -entry.amount), (to_account, entry.amount)) as side (id, amount)
      group by side.id)
    select id, coalesce(balance, 0) as actual, coalesce(total, 0) as expected
    from ledger_accounts full join sums using (id)
    where coalesce(balance, 0) <> coalesce(total, 0)`.execute(ctx.db);
  return report('Balances and their entries', rows);
}

/**
 * Compares the hold accounts of one purpose with a feature's open records, in one snapshot.
 * `open` selects `id`, `asset` and `amount`, as they were given to `holdAccount`.
 */
export async function checkHolds(
  ctx: Context,
  purpose: string,
  open: RawBuilder<unknown>,
): Promise<Finding[]> {
  const prefix = `hold/${purpose}:`;
  const { rows } = await sql<Mismatch>`
    with records as (
      select (${prefix}::text || id || '/' || asset) collate "C" as id, sum(amount) as total
      from (${open}) as record group by 1),
    holds as (select id, balance from ledger_accounts where starts_with(id, ${prefix}) and balance <> 0)
    select id, coalesce(balance, 0) as actual, coalesce(total, 0) as expected
    from holds full join records using (id)
    where coalesce(balance, 0) <> coalesce(total, 0)`.execute(ctx.db);
  return report(`Holds and open records (${purpose})`, rows);
}

export async function reconcile(ctx: Context): Promise<Finding[]> {
  const findings: Finding[][] = [];
  for (const feature of ctx.features) findings.push((await feature.reconcile?.(ctx)) ?? []);
  return findings.flat();
}

export const reconcileCommand: Command = {
  name: 'reconcile',
  usage: '',
  summary: 'Check the ledger against itself, open holds and the chains',
  async run(ctx, _args, print) {
    const findings = await reconcile(ctx);
    for (const { ok, text } of findings) print(`${ok ? 'ok      ' : 'MISMATCH'} ${text}`);
    return findings.every(({ ok }) => ok);
  },
};
