import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { requestError } from '@sycee/domain/api/request-errors';
import { walletError, walletUpdated } from '@sycee/domain/api/wallets';
import type { AccountKeys } from '@sycee/domain/keys/account-keys';
import { HOUR } from '@sycee/domain/time';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { ChainNode } from '../chains/chain-nodes';
import { unwatchCoinKeys, watchCoinKeys } from '../coins/watching';
import { newId } from '../db/ids';
import { isAny } from '../db/is-any';
import { transact } from '../db/transact';
import { limitRate } from '../http/rate-limit';
import { wakeLoop } from '../jobs/loops';
import { push } from '../realtime/push';
import type { Context, Tx } from '../runtime/context';
import type { Wallet, WalletChain } from './tables';

const MAX_WALLETS = 200;
const SEARCH_REQUESTS = 50;

export type WalletName = Pick<Wallet, 'id' | 'userId' | 'accountId'>;

export const searchLoopName = (chain: string) => `wallets.search.${chain}`;

export const coinKeysOf = ({ keys }: Wallet, chain: string) =>
  keys.coins.filter((key) => key.chain === chain);

export const announce = (ctx: Context, { userId, accountId }: WalletName, chain: string) =>
  push(ctx, [userId], walletUpdated, { accountId, chain });

const walletsOf = ({ db }: Context, userId: string) =>
  db.selectFrom('wallets').where('userId', '=', userId);

const findWallet = (ctx: Context, userId: string, accountId: string) =>
  walletsOf(ctx, userId).selectAll().where('accountId', '=', accountId).executeTakeFirst();

export async function requireWallet(
  ctx: Context,
  userId: string,
  accountId: string,
): Promise<Wallet> {
  const wallet = await findWallet(ctx, userId, accountId);
  if (!wallet) throw walletError('wallet_unknown');
  return wallet;
}

/** The wallets that watch any of these addresses. Inside a transaction, none can be removed. */
export const walletsAt = ({ db }: Context, owners: string[]) =>
  db
    .selectFrom('walletOwners')
    .innerJoin('wallets', 'wallets.id', 'walletId')
    .select(['id', 'userId', 'accountId', 'owner'])
    .where(isAny('owner', owners))
    .forKeyShare('wallets')
    .execute();

const addOwners = ({ db }: Tx, walletId: string, owners: string[]) =>
  sql`insert into wallet_owners select unnest(${owners}::text[]), ${walletId} on conflict do nothing`.execute(
    db,
  );

async function watchChains(tx: Tx, wallet: Wallet, nodes: readonly ChainNode[], hasPast: boolean) {
  if (nodes.length === 0) return;
  const coinKeys = nodes.flatMap(({ chain }) => coinKeysOf(wallet, chain.key));
  if (coinKeys.length > 0) {
    const keyIds = await watchCoinKeys(tx, coinKeys, { imported: hasPast });
    await addOwners(tx, wallet.id, keyIds.map(String));
  }
  const rows = nodes.map(({ chain }) => ({
    walletId: wallet.id,
    chain: chain.key,
    historyFrom: hasPast ? tx.clock.now() : null,
    searchesLeft: hasPast && chain.family === 'evm' ? SEARCH_REQUESTS : 0,
  }));
  await tx.db
    .insertInto('walletChains')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const { chain, searchesLeft } of rows)
    if (searchesLeft > 0) wakeLoop(tx, searchLoopName(chain));
}

/** By chain. On one that the operator turned on later, the wallet counts as imported. */
export async function chainsOfWallet(
  ctx: Context,
  wallet: Wallet,
): Promise<Map<string, WalletChain>> {
  const read = async () => {
    const rows = await ctx.db
      .selectFrom('walletChains')
      .selectAll()
      .where('walletId', '=', wallet.id)
      .execute();
    return new Map(rows.map((row) => [row.chain, row]));
  };
  const watched = await read();
  const missing = ctx.chains.enabled.filter(({ chain }) => !watched.has(chain.key));
  if (missing.length === 0) return watched;
  await transact(ctx, (tx) => watchChains(tx, wallet, missing, true));
  return read();
}

const fingerprint = ({ evm, tron, coins }: AccountKeys) =>
  [evm, tron, ...coins.map(({ chain, script, key }) => `${chain}/${script}/${key}`).sort()].join();

export async function registerAccount(ctx: Context, given: Omit<Wallet, 'id' | 'createdAt'>) {
  const { userId, accountId } = given;
  const keys = {
    ...given.keys,
    evm: parseAddress(given.keys.evm, 'ethereum'),
    tron: parseAddress(given.keys.tron, 'tron'),
  };
  if (!(await findWallet(ctx, userId, accountId))) {
    await limitRate(ctx, { key: `new-wallet:${userId}`, max: MAX_WALLETS, perMs: HOUR });
    await transact(ctx, async (tx) => {
      const others = await walletsOf(tx, userId).select('id').execute();
      if (others.length >= MAX_WALLETS)
        throw walletError('too_many_wallets', { limit: MAX_WALLETS });
      const wallet = await tx.db
        .insertInto('wallets')
        .values({ ...given, keys, id: newId(), createdAt: tx.clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!wallet) return;
      await addOwners(tx, wallet.id, [keys.evm, keys.tron]);
      await watchChains(tx, wallet, tx.chains.enabled, wallet.imported);
    });
  }
  const stored = await requireWallet(ctx, userId, accountId);
  if (fingerprint(stored.keys) !== fingerprint(keys)) throw walletError('wallet_keys_differ');
}

/**
 * An untrusted session can remove only wallets registered since it signed in. Otherwise it could
 * delete the owner's history, or register other keys under the owner's account id.
 */
async function requireRemovable({ db }: Tx, session: Caller['session'], wallet: Wallet) {
  if (!session.waitsUntil) return;
  const { createdAt: signedInAt } = await db
    .selectFrom('sessions')
    .select('createdAt')
    .where('id', '=', session.id)
    .executeTakeFirstOrThrow(() => requestError('unauthorized'));
  if (wallet.createdAt < signedInAt) throw requestError('session_waiting');
}

export const removeAccount = (ctx: Context, { user, session }: Caller, accountId: string) =>
  transact(ctx, async (tx) => {
    const wallet = await findWallet(tx, user.id, accountId);
    if (!wallet) return;
    await requireRemovable(tx, session, wallet);
    const owned = await tx.db
      .deleteFrom('walletOwners')
      .where('walletId', '=', wallet.id)
      .returning('owner')
      .execute();
    await tx.db.deleteFrom('wallets').where('id', '=', wallet.id).execute();
    const owners = owned.map(({ owner }) => owner);
    const shared = (await walletsAt(tx, owners)).map(({ owner }) => owner);
    const kept = [wallet.keys.evm, wallet.keys.tron, ...shared];
    await unwatchCoinKeys(tx, owners.filter((owner) => !kept.includes(owner)).map(Number));
  });
