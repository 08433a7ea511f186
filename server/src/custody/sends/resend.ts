import { SyceeError } from '@sycee/domain/errors';
import { greatest } from '@sycee/domain/money/units';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import { fromNow } from '../../runtime/context';
import { eachInTurn } from '../each-in-turn';
import { markSent } from '../payout-steps';
import type { Send } from '../tables';
import type { Outbox } from './outbox';
import { sendsOn } from './queries';

const BUMP_TIMEOUT_BLOCKS = 3;
/** A payout that is still unmined this long after its bump timeout is reported as stalled. */
const STALL_TIMEOUT_MS = HOUR;

async function resend(outbox: Outbox, send: Send): Promise<void> {
  const { ctx, chain, rail } = outbox;
  const attempts = await ctx.db
    .selectFrom('custodyAttempts')
    .selectAll()
    .where('sendId', '=', send.id)
    .orderBy('seq', 'desc')
    .execute();
  // One that was booked and then reorganised away goes out again exactly as it was booked.
  const last = attempts.find(({ hash, signed }) =>
    send.settled ? hash === send.effect?.hash : signed,
  );
  if (!last?.signed) return;

  const bumpTimeoutMs = Math.max(MINUTE, BUMP_TIMEOUT_BLOCKS * chain.blockSeconds * SECOND);
  const stallCutoff = fromNow(ctx, -bumpTimeoutMs - STALL_TIMEOUT_MS);
  if (send.payoutId && attempts.some(({ createdAt }) => createdAt <= stallCutoff)) {
    await ctx.db
      .updateTable('custodyPayouts')
      .set({ stall: 'unmined' })
      .where('id', '=', send.payoutId)
      .where('status', '=', 'sent')
      .execute();
  }
  const isOverdue = !send.settled && last.createdAt <= fromNow(ctx, -bumpTimeoutMs);
  try {
    const higher = isOverdue && (await rail.outbid(send, last.signed));
    if (higher) {
      const attempt = { ...higher, maxFee: greatest(higher.maxFee, send.gasHeld) };
      return await outbox.replace(send, attempt, async (tx) => {
        if (send.payoutId) await markSent(tx, send.payoutId, ['sent'], higher.hash);
      });
    }
  } catch (error) {
    if (!(error instanceof SyceeError)) throw error;
    ctx.log.warn({ err: error, chain: chain.key, sendId: send.id }, 'fee not raised');
  }
  await outbox.broadcast(send.id, last.signed);
}

/** Sends again what no block has yet: as it is, or at a higher fee once the market has moved. */
export async function resendDue(outbox: Outbox): Promise<void> {
  const { ctx, chain } = outbox;
  const due = await sendsOn(ctx, chain.key)
    .selectAll()
    .where('height', 'is', null)
    .where('resendAt', '<=', ctx.clock.now())
    .orderBy('seq')
    .execute();
  await eachInTurn(due, (send) => resend(outbox, send));
}
