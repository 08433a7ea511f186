import { sum } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { assetCache } from '../assets/listed-assets';
import { updateUser } from '../auth/users';
import { feeAccount, reserveAccount } from '../ledger/accounts';
import { readBalances } from '../ledger/balances';
import { audit } from '../operator/audit';
import type { Tx } from '../runtime/context';

// Halting an asset's withdrawals does not stop unbacked balances from leaving as another asset, so
// an incident also freezes the account that holds them, or pauses the asset if that is unknown.

/** Serialises imposing and lifting, so a lift cannot miss an incident that is being raised. */
const lockRestrictions = ({ db }: Tx) =>
  sql`select pg_advisory_xact_lock(hashtextextended('custody.restrictions', 0))`.execute(db);

const selectOpenIncidents = ({ db }: Tx) =>
  db.selectFrom('custodyIncidents').where('closedAt', 'is', null);

const selectOpenLosses = (tx: Tx) => selectOpenIncidents(tx).where('amount', '>', 0n);

async function setFrozen(tx: Tx, user: { id: string; publicId: string }, frozen: boolean) {
  await updateUser(tx, user.id, { frozen, frozenByIncident: frozen });
  const action = frozen ? 'account.freeze' : 'account.unfreeze';
  await audit(tx, { operatorId: null, action, subject: user.publicId });
}

async function setPaused(tx: Tx, asset: { id: string; symbol: string }, paused: boolean) {
  await tx.db
    .updateTable('assets')
    .set({ paused, pausedByIncident: paused })
    .where('id', '=', asset.id)
    .execute();
  const action = paused ? 'asset.pause' : 'asset.resume';
  await audit(tx, { operatorId: null, action, subject: asset.symbol });
  assetCache.invalidate(tx);
}

const lockUsers = ({ db }: Tx) =>
  db.selectFrom('users').select(['id', 'publicId']).forNoKeyUpdate();

const lockAssets = ({ db }: Tx) =>
  db.selectFrom('assets').select(['id', 'symbol']).forNoKeyUpdate();

/** An account that an operator has frozen is left as it is, so `liftRestrictions` skips it. */
export async function freezeForIncident(tx: Tx, userId: string): Promise<void> {
  await lockRestrictions(tx);
  const user = await lockUsers(tx)
    .where((row) => row.and({ id: userId, frozen: false }))
    .executeTakeFirst();
  if (user) await setFrozen(tx, user, true);
}

async function hasUnbackedBalances(tx: Tx, assetId: string): Promise<boolean> {
  const losses = await selectOpenLosses(tx)
    .select('amount')
    .where('asset', '=', assetId)
    .where('userId', 'is', null)
    .execute();
  // After a restore, a loss is a forgotten withdrawal whose owner has the balance back.
  const restore = selectOpenIncidents(tx).select('id').where('kind', '=', 'restored');
  if (await restore.executeTakeFirst()) return losses.length > 0;
  const houseBalances = await readBalances(tx, [reserveAccount(assetId), feeAccount(assetId)]);
  return sum(losses.map(({ amount }) => amount)) > sum(houseBalances);
}

/** Pauses the asset unless the operator's own funds cover its losses that name no account. */
export async function pauseIfUnbacked(tx: Tx, assetId: string): Promise<void> {
  await lockRestrictions(tx);
  if (!(await hasUnbackedBalances(tx, assetId))) return;
  const asset = await lockAssets(tx)
    .where((row) => row.and({ id: assetId, paused: false }))
    .executeTakeFirst();
  if (asset) await setPaused(tx, asset, true);
}

/** Ends each automatic freeze and pause whose incidents are closed or have no amount left. */
export async function liftRestrictions(tx: Tx): Promise<void> {
  await lockRestrictions(tx);
  const losses = await selectOpenLosses(tx).select(['userId', 'asset']).execute();
  const users = lockUsers(tx).where(sql<boolean>`frozen and frozen_by_incident`);
  for (const user of await users.execute()) {
    if (!losses.some(({ userId }) => userId === user.id)) await setFrozen(tx, user, false);
  }
  for (const asset of await lockAssets(tx).where('pausedByIncident', '=', true).execute()) {
    const hasLoss = losses.some((loss) => loss.asset === asset.id && loss.userId === null);
    if (!hasLoss) await setPaused(tx, asset, false);
  }
}
