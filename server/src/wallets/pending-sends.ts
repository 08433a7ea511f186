import type { Item } from '@sycee/domain/money/item-asset';
import { tokenIdOf } from '@sycee/domain/tokens/token';
import type { Context } from '../runtime/context';
import { SENT } from './tables';

export const resendLoopName = (chain: string) => `wallets.resend.${chain}`;

/** Each send through Sycee that waits for a block, with its newest version, oldest first. */
export async function pendingSends({ db }: Context, walletId: string, chain: string) {
  const rows = await db
    .selectFrom('walletHistory')
    .innerJoin('walletAttempts as attempt', 'historyId', 'id')
    .distinctOn('id')
    .select(['id', 'nonce', 'missingNonce', 'tokenId', 'amount', 'createdAt'])
    .select(['attempt.hash', 'attempt.fee', 'signed', 'action', 'resendAt'])
    .where((row) => row.and({ walletId, chain, status: 'pending' }))
    .orderBy('id')
    .orderBy('attempt.seq', 'desc')
    .execute();
  return rows.sort((a, b) => (a.nonce ?? 0) - (b.nonce ?? 0));
}
export type PendingSend = Awaited<ReturnType<typeof pendingSends>>[number];

/** The node may have dropped a send that is about to be resent, so its count alone is not enough. */
export function firstFreeNonce(nodeCount: number, pending: PendingSend[]): number {
  const taken = new Set(pending.map(({ nonce }) => nonce));
  let nonce = nodeCount;
  while (taken.has(nonce)) nonce += 1;
  return nonce;
}

export const findPendingItemSend = (
  { db }: Context,
  walletId: string,
  { chain, contract, itemId }: Item,
) =>
  db
    .selectFrom('walletHistory')
    .select('id')
    .where((row) => row.and({ walletId, chain, itemId, status: 'pending', position: SENT }))
    .where('tokenId', '=', tokenIdOf(chain, contract))
    .executeTakeFirst();
