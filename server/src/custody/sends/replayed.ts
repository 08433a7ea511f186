import { sql } from 'kysely';
import { transact } from '../../db/transact';
import type { Context, Tx } from '../../runtime/context';
import { clearIncidentAmounts } from '../incidents';
import { markPaid, markSent } from '../payout-steps';
import type { Treasury } from '../treasury';

// After a restore, a rescanned deposit can recreate a payout, such as a swap's, whose transaction
// the scanner has already recorded as an unknown spend.

/** A payment that a feature may have made in the part of the database that a restore lost. */
export interface PossiblePayment {
  chain: string;
  asset: string;
  to: string;
  minAmount: bigint;
  maxAmount: bigint;
}

const IS_FINAL = sql<boolean>`exists (
  select from custody_attempts as attempt join custody_sends as send on send.id = send_id
  where attempt.hash = incident.tx_hash and attempt.chain = incident.chain and settled)`;

const selectUnknownSpends = ({ db }: Context, chain: string) =>
  db
    .selectFrom('custodyIncidents as incident')
    .where('incident.closedAt', 'is', null)
    .where('incident.chain', '=', chain)
    .where('incident.kind', '=', 'unknown_spend')
    .where('incident.amount', '>', 0n);

/** Locks the largest open unknown spend that could be `payment`. */
export const lockUnknownSpend = (tx: Tx, payment: PossiblePayment) =>
  selectUnknownSpends(tx, payment.chain)
    .select(['key', 'amount', IS_FINAL.as('isFinal')])
    .where((row) => row.and({ asset: payment.asset, address: payment.to }))
    .where((row) => row.between('amount', payment.minAmount, payment.maxAmount))
    .orderBy('amount', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();

/** Joins unsigned payouts to open unknown spends with the same asset and recipient. */
const selectMatches = (ctx: Context, chain: string) =>
  selectUnknownSpends(ctx, chain)
    .innerJoin('custodyPayouts as payout', (join) =>
      join
        .onRef('payout.chain', '=', 'incident.chain')
        .onRef('payout.asset', '=', 'incident.asset')
        .onRef('payout.recipient', '=', 'incident.address'),
    )
    .select(['payout.id', 'payout.reviewReason', 'incident.key', 'incident.txHash'])
    .select(sql<boolean>`payout.amount = incident.amount and ${IS_FINAL}`.as('isPaid'))
    .where('payout.status', 'in', ['review', 'queued'])
    .orderBy('payout.id');

/** A final spend of the same amount marks the payout as paid. Any other moves it to review. */
export async function matchPayout(tx: Tx, chain: string, payoutId: string, incidentKey: string) {
  const match = await selectMatches(tx, chain)
    .where('payout.id', '=', payoutId)
    .where('incident.key', '=', incidentKey)
    .forUpdate()
    .executeTakeFirst();
  if (match?.isPaid && match.txHash) {
    await markSent(tx, payoutId, ['review', 'queued'], match.txHash);
    await markPaid(tx, payoutId, match.txHash);
    await clearIncidentAmounts(tx, 'key', [incidentKey]);
  } else if (match && match.reviewReason !== 'repeat') {
    await tx.db
      .updateTable('custodyPayouts')
      .set({ status: 'review', reviewReason: 'repeat' })
      .where('id', '=', payoutId)
      .execute();
  }
}

export async function matchReplayedPayouts({ ctx, chain }: Treasury): Promise<void> {
  for (const { id, key } of await selectMatches(ctx, chain.key).execute()) {
    await transact(ctx, (tx) => matchPayout(tx, chain.key, id, key));
  }
}
