import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { type broadcastSend, type WalletTransaction, walletError } from '@sycee/domain/api/wallets';
import { SyceeError } from '@sycee/domain/errors';
import { evmError } from '@sycee/domain/evm/errors';
import { readSigned } from '@sycee/domain/evm/sign';
import { MINUTE } from '@sycee/domain/time';
import type { ChainTransaction } from '../chains/chain-node';
import { type ChainNode, nodeOf } from '../chains/chain-nodes';
import { limitNodeUse } from '../chains/limit-node-use';
import { forgetCoinSend, recordCoinSend } from '../coins/sending';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { requireToken } from '../tokens/catalogue';
import { announce } from './accounts';
import { readWalletTransaction } from './history';
import { insertRows, rowsOfTransaction, sendsByAttempt } from './history-rows';
import { pendingSends, resendLoopName } from './pending-sends';
import { type Attempt, SENT, type Wallet } from './tables';

const MAX_PENDING = 16;
// Longer than a broadcast can take: a send that the user is told was refused must not be resent.
const FIRST_TRY_MS = 1.5 * MINUTE;

type SignedSend = ParsedInputOf<typeof broadcastSend>['body'];

interface Submission extends Omit<SignedSend, 'chain'> {
  wallet: Wallet;
  node: ChainNode;
  decoded: ChainTransaction;
}

const sentRow = ({ db }: Tx, { wallet, node, decoded: { hash } }: Submission) =>
  db
    .selectFrom('walletHistory')
    .select(['id', 'fee'])
    .where((row) => row.and({ walletId: wallet.id, chain: node.chain.key, hash, position: SENT }))
    .executeTakeFirst();

/** A send may take the place of a pending one only if it says so. Returns that one. */
async function findReplaced(tx: Tx, { wallet, node, decoded, replaces }: Submission) {
  const pending = await pendingSends(tx, wallet.id, node.chain.key);
  const rivals = pending.filter(({ signed }) =>
    node.decode(signed).consumes.some((slot) => decoded.consumes.includes(slot)),
  );
  if (rivals.some(({ id }) => id !== replaces?.id)) throw walletError('send_conflict');
  if (replaces && rivals.length === 0) throw walletError('send_not_pending');
  if (
    !replaces &&
    pending.length >= MAX_PENDING &&
    pending.every((send) => send.missingNonce === null)
  ) {
    throw walletError('too_many_pending', { limit: MAX_PENDING });
  }
  return rivals[0];
}

function addAttempt(
  tx: Tx,
  { node, decoded, signed }: Submission,
  { historyId, action, fee }: Pick<Attempt, 'historyId' | 'action' | 'fee'>,
) {
  const terms = node.family === 'evm' && readSigned(node.chain, signed);
  return tx.db
    .insertInto('walletAttempts')
    .values({
      historyId,
      hash: decoded.hash,
      signed,
      action,
      fee: terms ? terms.gasLimit * terms.maxFeePerGas : fee,
      resendAt: fromNow(tx, FIRST_TRY_MS),
    })
    .execute();
}

async function store(tx: Tx, submission: Submission): Promise<{ id: string; isNew: boolean }> {
  const { wallet, node, decoded, signed, replaces } = submission;
  const { chain } = node;
  const { hash } = decoded;
  await tx.db
    .selectFrom('wallets')
    .select('id')
    .where('id', '=', wallet.id)
    .forNoKeyUpdate()
    .execute();
  // Paying the same again from the same coins gives the same bytes, which deserve a new try.
  if (chain.family === 'utxo') {
    await tx.db
      .deleteFrom('walletHistory')
      .where((row) => row.and({ walletId: wallet.id, hash, position: SENT, failure: 'dropped' }))
      .execute();
  }
  const sendOf = await sendsByAttempt(tx, chain, [hash]);
  const known = sendOf({ walletId: wallet.id, hash }) ?? (await sentRow(tx, submission));
  if (known) return { id: known.id, isNew: false };

  const replaced = await findReplaced(tx, submission);
  if (replaces) {
    const action = replaced?.action === 'cancel' ? 'cancel' : replaces.action;
    await addAttempt(tx, submission, { historyId: replaces.id, action, fee: 0n });
  }
  // This writes or updates the history row, through `recordCoinMovements`.
  if (chain.family === 'utxo')
    await recordCoinSend(tx, chain, signed, { replaces: replaced?.hash });
  if (replaces) return { id: replaces.id, isNew: true };

  if (chain.family !== 'utxo') {
    const sighting = { walletId: wallet.id, height: null, createdAt: tx.clock.now() };
    await insertRows(
      tx,
      rowsOfTransaction(chain, decoded, wallet.keys[chain.family], sighting).slice(0, 1),
    );
  }
  const row = await sentRow(tx, submission);
  if (!row) throw evmError('not_own_transaction');
  await addAttempt(tx, submission, { historyId: row.id, action: 'send', fee: row.fee });
  return { id: row.id, isNew: true };
}

async function forget(tx: Tx, { node, decoded: { hash }, replaces }: Submission, id: string) {
  if (node.family === 'utxo') await forgetCoinSend(tx, node.chain, hash);
  const removal = replaces
    ? tx.db.deleteFrom('walletAttempts').where((row) => row.and({ historyId: id, hash }))
    : tx.db.deleteFrom('walletHistory').where('id', '=', id).where('status', '<>', 'confirmed');
  await removal.execute();
}

/**
 * Stores the bytes before the node sees them. Only a definite refusal undoes that: after any other
 * failure the transaction may be out, so it stays pending and is resent.
 */
export async function sendSigned(
  ctx: Context,
  wallet: Wallet,
  { chain, ...send }: SignedSend,
): Promise<WalletTransaction> {
  await limitNodeUse(ctx, wallet.userId);
  const node = nodeOf(ctx, chain);
  const decoded = node.decode(send.signed);
  for (const { contract, itemId } of decoded.transfers) {
    if (contract && itemId === undefined) await requireToken(ctx, chain, contract);
  }
  const submission = { ...send, wallet, node, decoded };
  const { id, isNew } = await transact(ctx, (tx) => store(tx, submission));
  if (!isNew) return readWalletTransaction(ctx, wallet, id);

  const failure = await node.broadcast(send.signed).catch((error: Error) => error);
  if (failure instanceof SyceeError && failure.status < 500) {
    await transact(ctx, (tx) => forget(tx, submission, id));
    announce(ctx, wallet, chain);
    throw failure;
  }
  await ctx.db
    .updateTable('walletAttempts')
    .set({ resendAt: ctx.clock.now() })
    .where((row) => row.and({ historyId: id, hash: decoded.hash }))
    .execute();
  if (failure) {
    ctx.log.warn({ err: failure, chain }, 'broadcast not confirmed');
    wakeLoop(ctx, resendLoopName(chain));
  }
  announce(ctx, wallet, chain);
  return readWalletTransaction(ctx, wallet, id);
}
