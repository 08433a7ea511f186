import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import type { listCustodialNfts, NftDetail } from '@sycee/domain/api/nfts';
import { ITEM_PREFIX, type Item } from '@sycee/domain/money/item-asset';
import { sql } from 'kysely';
import { nodesOf } from '../chains/chain-nodes';
import { isAny } from '../db/is-any';
import { toPage } from '../db/paging';
import { userAccount } from '../ledger/accounts';
import { readBalance, readUserBalances } from '../ledger/balances';
import type { Context } from '../runtime/context';
import { findPendingItemSend } from '../wallets/pending-sends';
import type { Wallet } from '../wallets/tables';
import { NFT_COLUMNS, refetchEvicted, registerNfts, requireNft, toNft } from './catalogue';

type ListQuery = ParsedInputOf<typeof listCustodialNfts>['query'];

/** The user's choice for the collection overrides the spam heuristic. */
const IS_HIDDEN = sql<boolean>`coalesce(hidden, spam)`;

const selectNfts = ({ db }: Context, userId: string) =>
  db
    .selectFrom('nfts')
    .leftJoin('nftVisibility as visibility', (join) =>
      join
        .on('visibility.userId', '=', userId)
        .onRef('visibility.chain', '=', 'nfts.chain')
        .onRef('visibility.contract', '=', 'nfts.contract'),
    );

const selectPage = (ctx: Context, userId: string, { filter, limit }: ListQuery) =>
  selectNfts(ctx, userId)
    .select(NFT_COLUMNS)
    .where(IS_HIDDEN, '=', filter === 'hidden')
    .limit(limit + 1);

export async function readWalletNfts(ctx: Context, wallet: Wallet, query: ListQuery) {
  const enabledChains = nodesOf(ctx, 'evm').map(({ chain }) => chain.key);
  const rows = await selectPage(ctx, wallet.userId, query)
    .innerJoin('nftHoldings as holding', 'holding.asset', 'nfts.asset')
    .select('holding.seq')
    .where('walletId', '=', wallet.id)
    .where('owned', '=', true)
    .where(isAny('holding.chain', enabledChains))
    .$if(Boolean(query.cursor), (page) => page.where('holding.seq', '<', Number(query.cursor)))
    .orderBy('holding.seq', 'desc')
    .execute();
  await refetchEvicted(ctx, rows);
  return toPage(rows, query.limit, ({ seq }) => seq, toNft);
}

export async function readCustodialNfts(ctx: Context, userId: string, query: ListQuery) {
  const assets = (await readUserBalances(ctx, userId))
    .map(({ asset }) => asset)
    .filter((asset) => asset.startsWith(ITEM_PREFIX));
  await registerNfts(ctx, assets);
  const rows = await selectPage(ctx, userId, query)
    .select('seq')
    .where(isAny('asset', assets))
    .$if(Boolean(query.cursor), (page) => page.where('seq', '<', Number(query.cursor)))
    .orderBy('seq', 'desc')
    .execute();
  await refetchEvicted(ctx, rows);
  return toPage(rows, query.limit, ({ seq }) => seq, toNft);
}

async function isOwnedByWallet({ db }: Context, walletId: string, asset: string) {
  const holding = await db
    .selectFrom('nftHoldings')
    .select('owned')
    .where((row) => row.and({ walletId, asset }))
    .executeTakeFirst();
  return holding?.owned ?? false;
}

export async function readNftDetail(
  ctx: Context,
  userId: string,
  asset: string,
  wallet?: Wallet,
): Promise<NftDetail> {
  const isCustodial = (await readBalance(ctx, userAccount(userId, asset))) > 0n;
  if (isCustodial) await registerNfts(ctx, [asset]);
  const row = await requireNft(ctx, asset);
  await refetchEvicted(ctx, [row]);
  const { hidden } = await selectNfts(ctx, userId)
    .select(IS_HIDDEN.as('hidden'))
    .where('asset', '=', asset)
    .executeTakeFirstOrThrow();
  const detail = { ...toNft(row), description: row.description, traits: row.traits, hidden };
  if (!isCustodial && wallet && (await isOwnedByWallet(ctx, wallet.id, asset))) {
    const pendingSend = await findPendingItemSend(ctx, wallet.id, row);
    return { ...detail, side: 'self', pendingSendId: pendingSend?.id ?? null };
  }
  return { ...detail, side: isCustodial ? 'custodial' : null, pendingSendId: null };
}

export const setCollectionHidden = (
  { db }: Context,
  userId: string,
  { chain, contract }: Item,
  hidden: boolean,
) =>
  db
    .insertInto('nftVisibility')
    .values({ userId, chain, contract, hidden })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'chain', 'contract']).doUpdateSet({ hidden }),
    )
    .execute();
