import { sql } from 'kysely';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { clearIncidentAmounts } from '../incidents';
import { markPaid, markSent } from '../payout-steps';
import type { Treasury } from '../treasury';

/** Joins unsigned payouts to open `unknown_spend` incidents with the same asset and recipient. */
const selectMatches = ({ db }: Context, chain: string) =>
  db
    .selectFrom('custodyIncidents as incident')
    .innerJoin('custodyPayouts as payout', (join) =>
      join
        .onRef('payout.chain', '=', 'incident.chain')
        .onRef('payout.asset', '=', 'incident.asset')
        .onRef('payout.recipient', '=', 'incident.address'),
    )
    .select(['payout.id', 'payout.reviewReason', 'incident.key', 'incident.txHash'])
    .select(
      sql<boolean>`payout.amount = incident.amount and exists (
        select from custody_attempts as attempt join custody_sends as send on send.id = send_id
        where attempt.hash = incident.tx_hash and attempt.chain = ${chain} and settled
      )`.as('isPaid'),
    )
    .where('incident.closedAt', 'is', null)
    .where('incident.chain', '=', chain)
    .where('incident.kind', '=', 'unknown_spend')
    .where('incident.amount', '>', 0n)
    .where('payout.status', 'in', ['review', 'queued'])
    .orderBy('payout.id');

/**
 * After a restore, a rescanned deposit can recreate a payout, such as a swap's, whose transaction
 * the scanner has already recorded as an unknown spend. A final transaction with the same amount
 * marks that payout as paid. Any other match moves it to review.
 */
export async function matchReplayedPayouts({ ctx, chain }: Treasury): Promise<void> {
  for (const { id, key } of await selectMatches(ctx, chain.key).execute()) {
    await transact(ctx, async (tx) => {
      const match = await selectMatches(tx, chain.key)
        .where('payout.id', '=', id)
        .where('incident.key', '=', key)
        .forUpdate()
        .executeTakeFirst();
      if (match?.isPaid && match.txHash) {
        await markSent(tx, id, ['review', 'queued'], match.txHash);
        await markPaid(tx, id, match.txHash);
        await clearIncidentAmounts(tx, 'key', [key]);
      } else if (match && match.reviewReason !== 'repeat') {
        await tx.db
          .updateTable('custodyPayouts')
          .set({ status: 'review', reviewReason: 'repeat' })
          .where('id', '=', id)
          .execute();
      }
    });
  }
}
