import type { Chain } from '@sycee/domain/chains/chain';
import { groupBy } from '@sycee/domain/group-by';
import { itemAsset } from '@sycee/domain/money/item-asset';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { ChainTransfer } from '../chains/chain-node';
import type { ChainWatcher } from '../chains/watcher';
import { isAny } from '../db/is-any';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';
import { walletsAt } from '../wallets/accounts';

export const getOwnershipLoopName = (chain: string) => `nfts.ownership.${chain}`;

/** Schedules an immediate `ownerOf` call for the holdings on `chain` that match `condition`. */
export async function invalidateHoldings(
  ctx: Context,
  chain: string,
  condition: Expression<SqlBool>,
): Promise<void> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('nftHoldings')
    .set({ verifyAt: ctx.clock.now(), version: sql`version + 1` })
    .where('chain', '=', chain)
    .where(condition)
    .executeTakeFirst();
  if (numUpdatedRows > 0n) wakeLoop(ctx, getOwnershipLoopName(chain));
}

const filterItemTransfers = ({ key }: Chain, transfers: ChainTransfer[]) =>
  transfers.flatMap(({ contract, itemId, to }) =>
    contract && itemId !== undefined
      ? { asset: itemAsset({ chain: key, contract, itemId }).id, to }
      : [],
  );

/** Inserts an unverified holding for each watched recipient of an ERC-721 transfer. */
export async function recordReceivedItems(tx: Tx, chain: Chain, transfers: ChainTransfer[]) {
  const itemTransfers = filterItemTransfers(chain, transfers);
  if (itemTransfers.length === 0) return;
  const wallets = await walletsAt(tx, [...new Set(itemTransfers.map(({ to }) => to))]);
  const walletsByOwner = groupBy(wallets, ({ owner }) => owner);
  const holdings = itemTransfers.flatMap(({ asset, to }) =>
    (walletsByOwner.get(to) ?? []).map(({ id }) => ({ walletId: id, asset })),
  );
  if (holdings.length === 0) return;
  await sql`
    insert into nft_holdings (wallet_id, asset, chain, owned, height, verify_at)
    select *, ${chain.key}, false, 0, ${tx.clock.now()}::timestamptz from unnest(
      ${holdings.map(({ walletId }) => walletId)}::uuid[],
      ${holdings.map(({ asset }) => asset)}::text[])
    on conflict do nothing`.execute(tx.db);
  wakeLoop(tx, getOwnershipLoopName(chain.key));
}

export const nftWatcher: ChainWatcher = {
  async onBlocks(tx, chain, blocks) {
    const transfers = blocks
      .flatMap((block) => block.transactions)
      .flatMap((transaction) => transaction.transfers);
    const assets = filterItemTransfers(chain, transfers).map(({ asset }) => asset);
    if (assets.length === 0) return;
    await recordReceivedItems(tx, chain, transfers);
    await invalidateHoldings(tx, chain.key, isAny('asset', assets));
  },

  async onRollback(tx, chain, { height }) {
    if (chain.family !== 'evm') return;
    // A due holding may have a verification in flight against the abandoned branch.
    const condition = sql<boolean>`(height > ${height} or verify_at <= ${tx.clock.now()})`;
    await invalidateHoldings(tx, chain.key, condition);
  },
};
