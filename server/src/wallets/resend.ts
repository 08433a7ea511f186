import { hasCode, SyceeError } from '@sycee/domain/errors';
import { MINUTE } from '@sycee/domain/time';
import pLimit from 'p-limit';
import type { NodeOf } from '../chains/chain-nodes';
import type { EvmNode } from '../chains/evm/evm-node';
import { isFollowing, scanStateOf } from '../chains/scan-state';
import type { ScanState } from '../chains/tables';
import { transact } from '../db/transact';
import { type Context, fromNow } from '../runtime/context';
import { announce } from './accounts';
import { recordBlocks } from './block-watcher';
import { firstFreeNonce, type PendingSend, pendingSends } from './pending-sends';
import type { HistoryRow, Wallet } from './tables';

const WALLETS_PER_TURN = 200;
const WALLETS_AT_ONCE = 4;
// Long enough for a pool of nodes to agree on what used a nonce.
const SETTLING_MS = 10 * MINUTE;

interface Turn {
  ctx: Context;
  node: NodeOf<'evm' | 'tron'>;
  scan: ScanState;
  wallet: Wallet;
}

type Change = Partial<Pick<HistoryRow, 'status' | 'failure'> & { missingNonce: number | null }>;

async function changePending({ ctx, node, wallet }: Turn, { id }: PendingSend, change: Change) {
  await ctx.db
    .updateTable('walletHistory')
    .set(change)
    .where((row) => row.and({ id, status: 'pending' }))
    .execute();
  announce(ctx, wallet, node.chain.key);
}

/** Also settles a send that was stored only after the scanner had passed its block. */
async function isMined({ ctx, node, scan }: Turn, { id }: PendingSend): Promise<boolean> {
  const versions = await ctx.db
    .selectFrom('walletAttempts')
    .select('hash')
    .where('historyId', '=', id)
    .execute();
  const receipt = (await Promise.all(versions.map(({ hash }) => node.receipt(hash)))).find(Boolean);
  if (receipt && receipt.height <= scan.finalHeight) {
    const block = await node.readBlock(receipt.height);
    await transact(ctx, (tx) => recordBlocks(tx, node.chain, [block]));
  }
  return Boolean(receipt);
}

async function resend(turn: Turn, send: PendingSend): Promise<void> {
  const { ctx, node, scan } = turn;
  await ctx.db
    .updateTable('walletAttempts')
    .set({ resendAt: ctx.clock.now() })
    .where((row) => row.and({ historyId: send.id, hash: send.hash }))
    .execute();
  if (await isMined(turn, send)) return;
  if (node.family === 'tron' && (await node.hasExpired(send.signed))) {
    return changePending(turn, send, { status: 'failed', failure: 'dropped' });
  }
  try {
    await node.broadcast(send.signed);
  } catch (error) {
    // Refused for its fee or its funds, it is still valid and may be mined later: it stays pending.
    if (!(error instanceof SyceeError)) throw error;
    const settled =
      send.createdAt < fromNow(ctx, -SETTLING_MS) && isFollowing(ctx, node.chain, scan);
    if (hasCode(error, 'nonce_used') && settled && !(await isMined(turn, send))) {
      await changePending(turn, send, { status: 'failed', failure: 'replaced' });
    }
  }
}

async function markNonceGap(turn: Turn, node: EvmNode, pending: PendingSend[]): Promise<void> {
  const free = firstFreeNonce(await node.nonce(turn.wallet.keys.evm, 'pending'), pending);
  for (const send of pending) {
    const missingNonce = (send.nonce ?? 0) > free ? free : null;
    if (missingNonce !== send.missingNonce) await changePending(turn, send, { missingNonce });
  }
}

async function tendWallet(turn: Turn): Promise<void> {
  const { ctx, node, wallet } = turn;
  const pending = await pendingSends(ctx, wallet.id, node.chain.key);
  for (const send of pending) if (send.resendAt <= ctx.clock.now()) await resend(turn, send);
  if (node.family === 'evm') await markNonceGap(turn, node, pending);
}

/** Offers every pending send to the node again, since nodes forget them. */
export async function resendPending(ctx: Context, node: Turn['node']): Promise<void> {
  const chain = node.chain.key;
  const wallets = await ctx.db
    .selectFrom('walletHistory')
    .innerJoin('walletAttempts', 'historyId', 'walletHistory.id')
    .innerJoin('wallets', 'wallets.id', 'walletId')
    .selectAll('wallets')
    .where((row) => row.and({ chain, status: 'pending' }))
    .groupBy('wallets.id')
    .orderBy(({ fn }) => fn.max('resendAt'))
    .limit(WALLETS_PER_TURN)
    .execute();
  const scan = wallets.length > 0 && (await scanStateOf(ctx, chain));
  if (!scan) return;
  // A dead node fails the turn here, once, and not once for each wallet.
  await node.head();
  const queue = pLimit(WALLETS_AT_ONCE);
  const outcomes = await Promise.allSettled(
    wallets.map((wallet) => queue(tendWallet, { ctx, node, scan, wallet })),
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
