import { splitTokenId } from '@sycee/domain/tokens/token';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { NodeOf } from '../chains/chain-nodes';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import type { Context, Tx } from '../runtime/context';
import { identifyToken } from '../tokens/catalogue';
import { announce } from './accounts';
import type { Wallet, WalletChain } from './tables';

// Anyone can send an address any number of tokens. Verified and added ones are read regardless.
const MAX_FOUND_TOKENS = 1000;
const IDENTIFIED_AT_ONCE = 8;

type AccountChainNode = NodeOf<'evm' | 'tron'>;

/** Balances are read when somebody looks, so a wallet that nobody has open costs the node nothing. */
export async function markChanged(tx: Tx, chain: string, walletIds: string[]): Promise<void> {
  if (walletIds.length === 0) return;
  const wallets = await tx.db
    .updateTable('walletChains')
    .from('wallets')
    .set({ changes: sql`changes + 1` })
    .whereRef('wallets.id', '=', 'walletId')
    .where('chain', '=', chain)
    .where(isAny('walletId', walletIds))
    .returning(['wallets.id', 'userId', 'accountId'])
    .execute();
  for (const wallet of wallets) announce(tx, wallet, chain);
}

export async function noteTokens(
  tx: Tx,
  chain: string,
  met: { walletId: string; tokenId: string }[],
) {
  if (met.length === 0) return;
  await sql`
    insert into wallet_holdings (wallet_id, token_id, chain, balance, seen_at)
    select distinct wallet_id, token_id, ${chain}, 0, ${tx.clock.now()}::timestamptz
    from unnest(${met.map(({ walletId }) => walletId)}::uuid[], ${met.map(({ tokenId }) => tokenId)}::text[])
      as met (wallet_id, token_id)
    on conflict (wallet_id, token_id) do update set seen_at = excluded.seen_at`.execute(tx.db);
}

async function tokensToRead(
  ctx: Context,
  wallet: Wallet,
  node: AccountChainNode,
): Promise<string[]> {
  const chain = node.chain.key;
  const { rows } = await sql<{ tokenId: string; checked: boolean | null }>`
    (select token_id, checked from wallet_holdings held left join tokens on id = token_id
     where wallet_id = ${wallet.id} and held.chain = ${chain}
     order by spam is true, seen_at desc limit ${MAX_FOUND_TOKENS})
    union
    select token_id, checked from wallet_token_choices join tokens on id = token_id
    where user_id = ${wallet.userId} and chain = ${chain} and added`.execute(ctx.db);

  const tokenIds = new Set([
    ...verifiedOn(node.chain).map(({ id }) => id),
    ...rows.map(({ tokenId }) => tokenId),
  ]);
  async function identify(tokenId: string) {
    const { contract } = splitTokenId(tokenId);
    if (!contract || (await identifyToken(ctx, node, contract))) return;
    tokenIds.delete(tokenId);
    await ctx.db
      .deleteFrom('walletHoldings')
      .where('walletId', '=', wallet.id)
      .where('tokenId', '=', tokenId)
      .execute();
  }
  const queue = pLimit(IDENTIFIED_AT_ONCE);
  await Promise.all(
    rows.filter(({ checked }) => !checked).map(({ tokenId }) => queue(identify, tokenId)),
  );
  return [...tokenIds];
}

/** Reads one chain's balances from its node. One that cannot be read keeps its last value. */
export async function readBalances(
  ctx: Context,
  wallet: Wallet,
  node: AccountChainNode,
  { chain, changes }: WalletChain,
): Promise<Date> {
  const address = wallet.keys[node.family];
  const readAt = ctx.clock.now();
  const tokenIds = await tokensToRead(ctx, wallet, node);
  const balances = await node.balances(
    tokenIds.map((id) => ({ address, contract: splitTokenId(id).contract })),
  );
  await transact(ctx, async ({ db }) => {
    const isNewest = await db
      .updateTable('walletChains')
      .set({ changesRead: changes, readAt })
      .where('walletId', '=', wallet.id)
      .where('chain', '=', chain)
      .where('changesRead', '<=', changes)
      .returning('chain')
      .executeTakeFirst();
    if (!isNewest) return;
    await sql`
      insert into wallet_holdings (wallet_id, chain, token_id, balance, seen_at)
      select ${wallet.id}, ${chain}, fresh.token_id, fresh.balance, ${readAt}
      from unnest(${tokenIds}::text[], ${balances}::numeric[]) as fresh (token_id, balance)
      left join wallet_holdings old on old.wallet_id = ${wallet.id} and old.token_id = fresh.token_id
      where fresh.balance <> coalesce(old.balance, 0)
      on conflict (wallet_id, token_id) do update set balance = excluded.balance`.execute(db);
  });
  return readAt;
}
