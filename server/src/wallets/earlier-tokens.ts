import type { EvmChain } from '@sycee/domain/chains/chain';
import { tokenIdOf } from '@sycee/domain/tokens/token';
import type { ChainTransfer } from '../chains/chain-node';
import type { EvmNode } from '../chains/evm/evm-node';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';
import { searchLoopName } from './accounts';
import { markChanged, noteTokens } from './holdings';

declare module '../runtime/feature' {
  interface Feature {
    /** Tokens and items that an imported address once received. It may no longer hold them. */
    onEarlierTransfers?(tx: Tx, chain: EvmChain, transfers: ChainTransfer[]): Promise<void>;
  }
}

const FIRST_SPAN = 1_000_000;

/** One request of one import's search, backwards from the head. Newer imports go first. */
export async function searchEarlierTokens(ctx: Context, node: EvmNode): Promise<void> {
  const chain = node.chain.key;
  const search = await ctx.db
    .selectFrom('walletChains')
    .innerJoin('wallets', 'id', 'walletId')
    .select(['walletId', 'keys', 'searchesLeft', 'searchHeight', 'searchSpan'])
    .where('chain', '=', chain)
    .where('searchesLeft', '>', 0)
    .orderBy('searchesLeft', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!search) return;

  const { walletId, keys } = search;
  // Asked every time, so that a dead node does not use up the search.
  const head = await node.head();
  const toHeight = search.searchHeight ?? head.height;
  const span = search.searchSpan ?? FIRST_SPAN;
  const found = await node
    .searchReceived(keys.evm, { fromHeight: Math.max(0, toHeight - span + 1), toHeight })
    .catch((error) => void ctx.log.warn({ err: error, chain }, 'log search failed'));
  const next = {
    searchesLeft: found?.fromHeight === 0 ? 0 : search.searchesLeft - 1,
    searchHeight: found ? found.fromHeight - 1 : toHeight,
    searchSpan: found ? toHeight - found.fromHeight + 1 : Math.ceil(span / 10),
  };
  const transfers = found?.transfers.filter(({ amount }) => amount > 0n) ?? [];

  await transact(ctx, async (tx) => {
    const stillWatched = await tx.db
      .updateTable('walletChains')
      .set(next)
      .where((row) => row.and({ walletId, chain }))
      .returning('chain')
      .executeTakeFirst();
    if (!stillWatched || (transfers.length === 0 && next.searchesLeft > 0)) return;
    const tokens = transfers.filter(({ itemId }) => itemId === undefined);
    await noteTokens(
      tx,
      chain,
      tokens.map(({ contract }) => ({ walletId, tokenId: tokenIdOf(chain, contract) })),
    );
    await markChanged(tx, chain, [walletId]);
    for (const feature of tx.features)
      await feature.onEarlierTransfers?.(tx, node.chain, transfers);
  });
  wakeLoop(ctx, searchLoopName(chain));
}
