import { SyceeError } from '@sycee/domain/errors';
import { greatest } from '@sycee/domain/money/units';
import { MINUTE, SECOND } from '@sycee/domain/time';
import { fromNow } from '../../runtime/context';
import { eachInTurn } from '../each-in-turn';
import { markSent } from '../payout-steps';
import type { Send } from '../tables';
import type { Outbox } from './outbox';
import { sendsOn } from './queries';

const PATIENCE_BLOCKS = 3;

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

  const patience = Math.max(MINUTE, PATIENCE_BLOCKS * chain.blockSeconds * SECOND);
  const isOverdue = !send.settled && last.createdAt <= fromNow(ctx, -patience);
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
