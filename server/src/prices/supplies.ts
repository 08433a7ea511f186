import { transact } from '../db/transact';
import { audit } from '../operator/audit';
import type { Context } from '../runtime/context';
import { sharedCache } from '../runtime/shared-cache';
import type { Supply } from './tables';

/** By id. The operator's figure sorts last, and so takes the place of the chain's. */
export const supplyCache = sharedCache('prices.supplies', async ({ db }) => {
  const rows = await db.selectFrom('coinSupplies').selectAll().orderBy('origin').execute();
  return new Map(rows.map((row) => [row.id, row]));
});

async function storeSupplies(ctx: Context, supplies: Supply[]): Promise<void> {
  if (supplies.length === 0) return;
  await ctx.db
    .insertInto('coinSupplies')
    .values(supplies)
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'origin'])
        .doUpdateSet(({ ref }) => ({ supply: ref('excluded.supply') })),
    )
    .execute();
}

export async function refreshSupplies(ctx: Context): Promise<void> {
  const supplies = [...(await ctx.rates.supplies(ctx))];
  await storeSupplies(
    ctx,
    supplies.map(([id, supply]) => ({ id, origin: 'chain', supply })),
  );
  supplyCache.invalidate(ctx);
}

export const setSupply = (
  ctx: Context,
  operatorId: string,
  { id, symbol }: { id: string; symbol: string },
  supply: number | null,
) =>
  transact(ctx, async (tx) => {
    const own = tx.db.deleteFrom('coinSupplies').where('origin', '=', 'operator');
    if (supply === null) await own.where('id', '=', id).execute();
    else await storeSupplies(tx, [{ id, origin: 'operator', supply }]);
    await audit(tx, { operatorId, action: 'supply.set', subject: symbol, details: { supply } });
    supplyCache.invalidate(tx);
  });
