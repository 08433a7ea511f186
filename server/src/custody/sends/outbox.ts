import { SyceeError } from '@sycee/domain/errors';
import { MINUTE, SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import { reserveAccount } from '../../ledger/accounts';
import { post } from '../../ledger/book';
import { type Context, fromNow, type Tx } from '../../runtime/context';
import type { Signed } from '../rails/rail';
import type { Send } from '../tables';
import type { Treasury } from '../treasury';
import { gasHoldOf } from './queries';

const RESEND_MS = MINUTE;
const RETRY_MS = 5 * SECOND;

type Purpose = Pick<Send, 'kind' | 'sender' | 'recipient' | 'asset'> & { payoutId?: string };
/** Runs in the transaction that stores the attempt. On false the attempt is thrown away unsent. */
type Claim = (tx: Tx) => Promise<boolean>;

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

async function lastAttempt({ db }: Context, chain: string): Promise<number | null> {
  const { last } = await db
    .selectFrom('custodyAttempts')
    .select(({ fn }) => fn.max('seq').as('last'))
    .where('chain', '=', chain)
    .executeTakeFirstOrThrow();
  return last;
}

/** The only way out for a signed transaction: it is stored, with its gas held, and then broadcast. */
export async function openOutbox(treasury: Treasury) {
  const { ctx, node, hot } = treasury;
  const chain = treasury.chain.key;
  const coin = treasury.chain.coin.asset;
  let known = await lastAttempt(ctx, chain);

  /** Whatever the node answers, the send stays open: only a final block can end it. */
  async function broadcast(sendId: string, signed: string): Promise<void> {
    const wait = await node.broadcast(signed).then(
      () => RESEND_MS,
      (error) => {
        ctx.log.warn({ err: error, chain, sendId }, 'broadcast failed and will be repeated');
        return error instanceof SyceeError && error.status < 500 ? RESEND_MS : RETRY_MS;
      },
    );
    await ctx.db
      .updateTable('custodySends')
      .set({ resendAt: fromNow(ctx, wait) })
      .where('id', '=', sendId)
      .execute();
  }

  async function dispatch(sendId: string, attempt: Signed, moreGas: bigint, claim: Claim) {
    const { hash, signed } = attempt;
    const stored = await transact(ctx, async (tx) => {
      // After a failover two workers can overlap. The one that planned on older facts gives way.
      await sql`select pg_advisory_xact_lock(hashtextextended(${`outbox.${chain}`}, 0))`.execute(
        tx.db,
      );
      if ((await lastAttempt(tx, chain)) !== known) {
        throw new Error(`Something else was sent on ${chain} meanwhile`);
      }
      if (!(await claim(tx))) return undefined;
      const move = { from: reserveAccount(coin), to: gasHoldOf(sendId, coin), amount: moreGas };
      await post(tx, { kind: 'custody.gas-hold', reference: sendId, moves: [move] });
      return tx.db
        .insertInto('custodyAttempts')
        .values({ chain, hash, sendId, signed, createdAt: tx.clock.now() })
        .returning('seq')
        .executeTakeFirstOrThrow();
    });
    if (!stored) return;
    known = stored.seq;
    await broadcast(sendId, signed);
  }

  async function expectChange({ db }: Tx, sendId: string, { hash, signed }: Signed) {
    for (const { to, position, amount } of node.decode(signed).transfers) {
      if (to !== hot) continue;
      const outpoint = `${hash}:${position}`;
      await db
        .insertInto('custodyCoins')
        .values({ chain, outpoint, address: hot, value: amount, sendId })
        .execute();
    }
  }

  return {
    ...treasury,
    broadcast,

    send(purpose: Purpose, attempt: Signed, claim?: Claim) {
      const id = newId();
      const { amount, nonce, expiresAt, maxFee: gasHeld } = attempt;
      const { consumes } = node.decode(attempt.signed);
      return dispatch(id, attempt, gasHeld, async (tx) => {
        if (claim && !(await claim(tx))) return false;
        const terms = { amount, nonce, expiresAt, gasHeld, consumes, resendAt: tx.clock.now() };
        await tx.db
          .insertInto('custodySends')
          .values({ ...purpose, ...terms, id, chain })
          .execute();
        if (node.family === 'utxo') await expectChange(tx, id, attempt);
        return true;
      });
    },

    replace: (send: Send, attempt: Signed, onStored: (tx: Tx) => Promise<void>) =>
      dispatch(send.id, attempt, attempt.maxFee - send.gasHeld, async (tx) => {
        const open = await tx.db
          .updateTable('custodySends')
          .set({ amount: attempt.amount, gasHeld: attempt.maxFee })
          .where('id', '=', send.id)
          .where('height', 'is', null)
          .returning('id')
          .executeTakeFirst();
        if (!open) return false;
        // Either attempt may be the one that is mined, so nothing builds on its change.
        await tx.db
          .deleteFrom('custodyCoins')
          .where('chain', '=', chain)
          .where('height', 'is', null)
          .where('sendId', '=', send.id)
          .execute();
        await onStored(tx);
        return true;
      }),
  };
}
