import { requestError } from '@sycee/domain/api/request-errors';
import { swapUpdated } from '@sycee/domain/api/swaps';
import type { AddressOwner } from '../custody/hooks';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import type { OnChainSwap, SwapRow } from './tables';

/** The purpose of a swap's deposit address, ledger hold and payout. */
export const SWAP_PURPOSE = 'swap';
export const SETTLE_LOOP = 'swaps.settle';

export const toAddressOwner = (swapId: string): AddressOwner => ({
  purpose: SWAP_PURPOSE,
  ownerId: swapId,
});

export const selectUserSwaps = ({ db }: Context, userId: string) =>
  db.selectFrom('swaps').selectAll().where('userId', '=', userId);

export async function requireOwnSwap(ctx: Context, userId: string, id: string): Promise<SwapRow> {
  const swap = await selectUserSwaps(ctx, userId).where('id', '=', id).executeTakeFirst();
  if (!swap) throw requestError('not_found');
  return swap;
}

export const isOnChain = (swap: SwapRow): swap is OnChainSwap => swap.route !== null;

export async function lockSwap({ db }: Tx, id: string): Promise<OnChainSwap> {
  const swap = await db
    .selectFrom('swaps')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!isOnChain(swap)) throw new Error(`Swap ${id} has no on-chain route`);
  return swap;
}

export const notifyOwner = (ctx: Context, { id, userId }: Pick<SwapRow, 'id' | 'userId'>) =>
  push(ctx, [userId], swapUpdated, { id });

export async function updateSwap(tx: Tx, swap: SwapRow, changes: Partial<SwapRow>): Promise<void> {
  await tx.db.updateTable('swaps').set(changes).where('id', '=', swap.id).execute();
  notifyOwner(tx, swap);
}
