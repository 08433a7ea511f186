import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isSingleKey, SCANNED_INDEXES } from '@sycee/domain/addresses/coin-key';
import type { ReplyOf } from '@sycee/domain/api/endpoint';
import { coinSearchUpdated, type searchCoinAccounts } from '@sycee/domain/api/wallets';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { type AccountKeys, type CoinKey, scriptTypeSchema } from '@sycee/domain/keys/account-keys';
import { sum, toDecimal } from '@sycee/domain/money/units';
import { DAY, HOUR } from '@sycee/domain/time';
import { coinToken } from '@sycee/domain/tokens/verified';
import { utxoError } from '@sycee/domain/utxo/utxo-errors';
import { z } from 'zod';
import { nodesOf } from '../chains/chain-nodes';
import type { UtxoNode } from '../chains/utxo/utxo-node';
import { limitRate } from '../http/rate-limit';
import { wakeLoop } from '../jobs/loops';
import { push } from '../realtime/push';
import { type Context, fromNow } from '../runtime/context';
import { sha256 } from '../runtime/secrets';
import { defineSettings } from '../runtime/settings';
import { checkKey, GAP_LIMIT, openingLoopName } from './watching';

const SEARCHES_PER_SCAN = 5;
const SEARCHES_PER_USER_HOURLY = 10;

export const accountSearchSettings = defineSettings({
  COIN_SEARCH_DEPTH: z.coerce
    .number()
    .int()
    .min(GAP_LIMIT)
    .max(SCANNED_INDEXES)
    .default(SCANNED_INDEXES),
});

type Account = Pick<AccountKeys, 'coins'>;

interface Search {
  userId: string;
  requestHash: string;
}

/** At most one key of each script type, which bounds the size of a scan. */
function selectValidKeys(chain: UtxoChain, { coins }: Account): CoinKey[] {
  const keys = scriptTypeSchema.options.flatMap(
    (script) => coins.find((key) => key.chain === chain.key && key.script === script) ?? [],
  );
  if (keys.some(isSingleKey)) throw utxoError('coins_key_invalid');
  for (const key of keys) checkKey(chain, key);
  return keys;
}

async function enqueueSearch(ctx: Context, search: Search, chain: UtxoChain, accounts: Account[]) {
  const accountKeys = [];
  for (const account of accounts) {
    accountKeys.push(selectValidKeys(chain, account));
    await yieldToEventLoop();
  }
  await ctx.db
    .insertInto('coinSearches')
    .values({
      ...search,
      chain: chain.key,
      accountKeys: JSON.stringify(accountKeys),
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  wakeLoop(ctx, openingLoopName(chain.key));
}

/** Returns what is known of `accounts` so far, and queues a scan on each chain that has none. */
export async function searchAccounts(
  ctx: Context,
  userId: string,
  accounts: Account[],
): Promise<ReplyOf<typeof searchCoinAccounts>> {
  const requestHash = sha256(JSON.stringify(accounts));
  const rows = await ctx.db
    .selectFrom('coinSearches')
    .select(['chain', 'balances'])
    .where('userId', '=', userId)
    .where('requestHash', '=', requestHash)
    .execute();
  const balancesByChain = new Map(rows.map(({ chain, balances }) => [chain, balances]));
  const chains = nodesOf(ctx, 'utxo').map(({ chain }) => chain);

  const unqueuedChains = chains.filter(({ key }) => !balancesByChain.has(key));
  if (unqueuedChains.length > 0) {
    await limitRate(ctx, {
      key: `coin-search:${userId}`,
      max: SEARCHES_PER_USER_HOURLY,
      perMs: HOUR,
    });
  }
  for (const chain of unqueuedChains) {
    await enqueueSearch(ctx, { userId, requestHash }, chain, accounts);
  }

  const listHoldings = (accountIndex: number) =>
    chains.flatMap((chain) => {
      const token = coinToken(chain);
      const balance = BigInt(balancesByChain.get(chain.key)?.[accountIndex] ?? 0);
      return balance > 0n ? { token, amount: toDecimal(balance, token.decimals) } : [];
    });
  return {
    searching: chains.some(({ key }) => !balancesByChain.get(key)),
    accounts: accounts.map((_, index) => ({ holdings: listHoldings(index) })),
  };
}

/** Answers the oldest queued searches with one scan, and deletes their keys. */
export async function scanQueuedSearches(ctx: Context, node: UtxoNode): Promise<void> {
  const rows = await ctx.db
    .selectFrom('coinSearches')
    .select(['id', 'userId', 'accountKeys'])
    .where('chain', '=', node.chain.key)
    .where('accountKeys', 'is not', null)
    .$narrowType<{ accountKeys: CoinKey[][] }>()
    .orderBy('id')
    .limit(SEARCHES_PER_SCAN)
    .execute();
  if (rows.length === 0) return;

  const scanDepth = accountSearchSettings(ctx.env).COIN_SEARCH_DEPTH;
  const searches = rows.map(({ accountKeys, ...row }) => ({
    ...row,
    accounts: accountKeys.map((keys) => keys.map((key) => ({ ...key, scanDepth }))),
  }));
  const balancesByKey = await node.scanBalances(
    searches.flatMap(({ accounts }) => accounts.flat()),
  );

  for (const { id, userId, accounts } of searches) {
    const balances = accounts.map((keys) => sum(keys.map((key) => balancesByKey.get(key) ?? 0n)));
    await ctx.db
      .updateTable('coinSearches')
      .set({ accountKeys: null, balances: balances.map(String) })
      .where('id', '=', id)
      .execute();
    push(ctx, [userId], coinSearchUpdated, {});
  }
  if (rows.length === SEARCHES_PER_SCAN) wakeLoop(ctx, openingLoopName(node.chain.key));
}

export const deleteExpiredSearches = (ctx: Context) =>
  ctx.db
    .deleteFrom('coinSearches')
    .where('createdAt', '<', fromNow(ctx, -7 * DAY))
    .execute();
