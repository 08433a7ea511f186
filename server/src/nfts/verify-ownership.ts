import { nftsUpdated } from '@sycee/domain/api/nfts';
import { groupBy } from '@sycee/domain/group-by';
import { itemOf } from '@sycee/domain/money/item-asset';
import { DAY, MINUTE } from '@sycee/domain/time';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { EvmNode } from '../chains/evm/evm-node';
import { scanStateOf } from '../chains/scan-state';
import { readItemOwners } from '../custody/items';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import { push } from '../realtime/push';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { registerNfts } from './catalogue';
import { getOwnershipLoopName } from './holdings';

const BATCH_SIZE = 500;
const CONCURRENCY = 4;
/** Detects contracts that change an owner without emitting `Transfer`. */
const REVERIFY_INTERVAL_MS = DAY;
const RETRY_DELAY_MS = MINUTE;

async function listDueHoldings({ db, clock }: Context, chain: string) {
  const rows = await db
    .selectFrom('nftHoldings')
    .innerJoin('wallets', 'wallets.id', 'walletId')
    .select(['walletId', 'asset', 'owned', 'version', 'userId'])
    .select(sql<string>`keys ->> 'evm'`.as('address'))
    .where('chain', '=', chain)
    .where('verifyAt', '<=', clock.now())
    .orderBy('verifyAt')
    .limit(BATCH_SIZE)
    .execute();
  return rows.flatMap((row) => {
    const item = itemOf(row.asset);
    return item ? { ...row, ...item } : [];
  });
}

type DueHolding = Awaited<ReturnType<typeof listDueHoldings>>[number];
type Verification = DueHolding & { isOwner: boolean };

async function saveVerifications(tx: Tx, results: Verification[], height: number) {
  await sql`
    update nft_holdings as holding set
      owned = result.is_owner,
      height = ${height},
      verify_at = case when result.is_owner then ${fromNow(tx, REVERIFY_INTERVAL_MS)}::timestamptz end
    from unnest(
      ${results.map(({ walletId }) => walletId)}::uuid[],
      ${results.map(({ asset }) => asset)}::text[],
      ${results.map(({ version }) => version)}::integer[],
      ${results.map(({ isOwner }) => isOwner)}::boolean[]
    ) as result (wallet_id, asset, version, is_owner)
    where (holding.wallet_id, holding.asset, holding.version)
      = (result.wallet_id, result.asset, result.version)`.execute(tx.db);
  const ownedAssets = results.filter(({ isOwner }) => isOwner).map(({ asset }) => asset);
  await registerNfts(tx, ownedAssets);
  const changed = results.filter(({ owned, isOwner }) => owned !== isOwner);
  const userIds = changed.map(({ userId }) => userId);
  push(tx, userIds, nftsUpdated, {});
}

async function verifyCollection(
  ctx: Context,
  node: EvmNode,
  holdings: DueHolding[],
  height: number,
): Promise<void> {
  try {
    const owners = await readItemOwners(node, holdings, height);
    const results = holdings.map((holding, index) => ({
      ...holding,
      isOwner: owners[index] === holding.address,
    }));
    await transact(ctx, (tx) => saveVerifications(tx, results, height));
  } catch (error) {
    ctx.log.warn({ err: error, chain: node.chain.key }, 'NFT ownership verification failed');
    const assets = holdings.map(({ asset }) => asset);
    await ctx.db
      .updateTable('nftHoldings')
      .set({ verifyAt: fromNow(ctx, RETRY_DELAY_MS) })
      .where(isAny('asset', assets))
      .execute();
  }
}

/**
 * Calls `ownerOf` for one batch of due holdings. It reads at the scanner's height, so the scanner
 * reports every later transfer and every reorganisation that affects the result.
 */
export async function verifyOwnership(ctx: Context, node: EvmNode): Promise<void> {
  const chain = node.chain.key;
  const holdings = await listDueHoldings(ctx, chain);
  if (holdings.length === 0) return;
  // Read after the holdings, so `scan.height` includes the transfers that made them due.
  const scan = await scanStateOf(ctx, chain);
  if (!scan) return;
  // One multicall per contract: calls in a multicall share state and gas.
  const collections = [...groupBy(holdings, ({ contract }) => contract).values()];
  const limit = pLimit(CONCURRENCY);
  await Promise.all(
    collections.map((group) => limit(() => verifyCollection(ctx, node, group, scan.height))),
  );
  if (holdings.length === BATCH_SIZE) wakeLoop(ctx, getOwnershipLoopName(chain));
}
