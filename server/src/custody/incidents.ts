import { sql } from 'kysely';
import { denominationOf } from '../assets/networks';
import { findUsers } from '../auth/users';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { queueMail } from '../mail/queue-mail';
import { audit } from '../operator/audit';
import type { Context, Tx } from '../runtime/context';
import { incidentLetter } from './letters';
import { freezeForIncident, liftRestrictions, pauseIfUnbacked } from './restrictions';
import type { IncidentRow } from './tables';

type NewIncident = Pick<IncidentRow, 'key' | 'kind' | 'asset'> &
  Partial<Pick<IncidentRow, 'chain' | 'amount' | 'txHash' | 'address' | 'userId'>>;

export const openIncidents = ({ db }: Context) =>
  db.selectFrom('custodyIncidents').where('closedAt', 'is', null);

/** Tells whether an open incident stops an asset's withdrawals. Null asks for one that stops all. */
export async function readHalts(ctx: Context): Promise<(asset: string | null) => boolean> {
  const rows = await openIncidents(ctx).select('asset').distinct().execute();
  const halted = new Set(rows.map(({ asset }) => asset));
  return (asset) => halted.has(null) || halted.has(asset);
}

/** True from a database restore until an operator closes its incident, the only one with no asset. */
export const isRestoreOpen = async (ctx: Context) => (await readHalts(ctx))(null);

/** Stops the asset's withdrawals until an operator closes the incident. */
export async function raiseIncident(tx: Tx, { amount = 0n, ...incident }: NewIncident) {
  const { key, kind, asset, chain, txHash, userId } = incident;
  const previous = await openIncidents(tx)
    .select('amount')
    .where('key', '=', key)
    .executeTakeFirst();
  const wasHalted = (await readHalts(tx))(asset);
  await tx.db
    .insertInto('custodyIncidents')
    .values({ ...incident, id: newId(), amount, createdAt: tx.clock.now() })
    .onConflict((conflict) =>
      conflict.column('key').where('closedAt', 'is', null).doUpdateSet({ amount }),
    )
    .execute();
  // A repeated report of the same loss does not undo an operator's unfreeze or resume.
  if (amount > (previous?.amount ?? 0n)) {
    if (userId) await freezeForIncident(tx, userId);
    else if (asset) await pauseIfUnbacked(tx, asset);
  }
  if (wasHalted) return;

  const symbol = asset && (await denominationOf(tx, asset)).symbol;
  const details = { kind, chain, txHash };
  await audit(tx, { operatorId: null, action: 'custody.halt', subject: symbol ?? '*', details });
  for (const operator of await findUsers(tx, 'role', ['operator'])) {
    await queueMail(tx, operator, incidentLetter(kind, symbol));
  }
  tx.afterCommit(() => tx.log.warn({ ...details, asset }, 'withdrawals paused'));
}

/** The money is there after all. The incidents stay open, with nothing left to book. */
export const clearIncidentAmounts = (ctx: Context, by: 'key' | 'txHash', values: string[]) =>
  transact(ctx, async (tx) => {
    await tx.db
      .updateTable('custodyIncidents')
      .set({ amount: 0n })
      .where('closedAt', 'is', null)
      .where(by, '=', sql<string>`any(${values})`)
      .execute();
    await liftRestrictions(tx);
  });
