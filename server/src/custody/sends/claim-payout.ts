import { listAssets } from '../../assets/listed-assets';
import { getUser } from '../../auth/users';
import type { Tx } from '../../runtime/context';
import { readHalts } from '../incidents';
import { screenPayout } from '../limits';
import { markSent } from '../payout-steps';
import type { Payout } from '../tables';

async function isBlocked(tx: Tx, { asset, userId }: Payout): Promise<boolean> {
  const isHalted = await readHalts(tx);
  const isPaused = (await listAssets(tx)).some(({ id, paused }) => id === asset && paused);
  return isHalted(asset) || isPaused || (await getUser(tx, userId)).frozen;
}

/** True if `payout` has a screening hit that is not in `payout.hits`, which an operator approved. */
async function holdForNewHits(tx: Tx, payout: Payout): Promise<boolean> {
  const hits = await screenPayout(tx, payout.userId, payout.recipient);
  const approvedValues = payout.hits.map(({ value }) => value);
  if (hits.every(({ value }) => approvedValues.includes(value))) return false;
  await tx.db
    .updateTable('custodyPayouts')
    .set({ status: 'review', reviewReason: 'screening', hits: JSON.stringify(hits) })
    .where('id', '=', payout.id)
    .where('status', '=', 'queued')
    .execute();
  return true;
}

/**
 * Marks a queued payout as sent, in the transaction that stores its signature. False if an incident,
 * a pause, a freeze, a screening list or a cancellation has stopped it since the queue was read.
 */
export async function claimPayout(tx: Tx, payout: Payout, txHash: string): Promise<boolean> {
  if ((await isBlocked(tx, payout)) || (await holdForNewHits(tx, payout))) return false;
  return markSent(tx, payout.id, ['queued'], txHash);
}
