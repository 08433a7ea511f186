import type { Stall } from '@sycee/domain/api/custody-console';
import { hasCode, SyceeError } from '@sycee/domain/errors';
import { groupBy } from '@sycee/domain/group-by';
import { sql } from 'kysely';
import { confirmDecimals, type Network } from '../../assets/networks';
import { transact } from '../../db/transact';
import { eachInTurn } from '../each-in-turn';
import { readHalts } from '../incidents';
import { noticeRestore } from '../origin';
import { payerOf } from '../payout-fee';
import { refund } from '../payout-steps';
import type { Payout } from '../tables';
import { claimPayout } from './claim-payout';
import type { Outbox } from './outbox';
import { ensureGas } from './top-up';

export const wouldRevert = (error: unknown) => hasCode(error, 'would_revert', 'tron_would_fail');

function stallOf({ code, details }: SyceeError): Stall {
  if (code.endsWith('fee_too_high')) return 'fee';
  const lacksCoin = ['insufficient_for_fee', 'tron_fee_unpaid', 'tron_inactive'].includes(code);
  return lacksCoin || details.account === 'house' ? 'gas' : 'funds';
}

async function stall({ ctx }: Outbox, payout: Payout, cause: Stall): Promise<void> {
  if (payout.stall === cause) return;
  const { id, chain, asset } = payout;
  await ctx.db.updateTable('custodyPayouts').set({ stall: cause }).where('id', '=', id).execute();
  // Deposits that were not worth sweeping may be now that a withdrawal needs them.
  await ctx.db
    .updateTable('custodyPockets')
    .set({ sweepAt: ctx.clock.now() })
    .where((where) => where.and({ chain, asset }))
    .where('amount', '>', 0n)
    .where('sweepAt', '>', ctx.clock.now())
    .execute();
}

async function pay(outbox: Outbox, network: Network, from: string, payout: Payout) {
  const { ctx, rail, hot } = outbox;
  const { id, asset, amount, recipient: to, quotedGas } = payout;
  const order = { network, from, to, amount, quotedGas };
  try {
    if (from !== hot && !(await ensureGas(outbox, from, await rail.estimate(order)))) return;
    const attempt = await rail.sign(order);
    const purpose = { kind: 'payout', payoutId: id, sender: from, recipient: to, asset } as const;
    await outbox.send(purpose, attempt, (tx) => claimPayout(tx, payout, attempt.hash));
  } catch (error) {
    if (!(error instanceof SyceeError) || error.status >= 500) throw error;
    const cause = stallOf(error);
    // Nothing was stored, so nothing is out that could confirm later.
    if (wouldRevert(error)) await transact(ctx, (tx) => refund(tx, id, ['queued'], 'reverted'));
    else await stall(outbox, payout, cause);
  }
}

/** Oldest first. One that the hot wallet cannot cover waits, and smaller ones pass it. */
export async function payQueued(outbox: Outbox, madeSince: Date): Promise<void> {
  const { ctx, chain, networks, rail } = outbox;
  const queued = await ctx.db
    .selectFrom('custodyPayouts')
    .selectAll()
    .where('chain', '=', chain.key)
    .where('status', '=', 'queued')
    .where('createdAt', '>=', madeSince)
    .where(sql<boolean>`not (select frozen from users where users.id = user_id)`)
    .orderBy('id')
    .execute();
  if (queued.length === 0) return;
  await noticeRestore(ctx);
  const isHalted = await readHalts(ctx);

  await eachInTurn([...groupBy(queued, ({ asset }) => asset)], async ([asset, payouts]) => {
    const network = networks.of(asset);
    if (network.asset.paused || isHalted(asset)) return;
    await confirmDecimals(ctx, network);
    const from = await payerOf(outbox, network);
    let available = await rail.spendable(network, from);
    await eachInTurn(payouts, async (payout) => {
      if (payout.amount > available) return stall(outbox, payout, 'funds');
      await pay(outbox, network, from, payout);
      available = await rail.spendable(network, from);
    });
  });
}
