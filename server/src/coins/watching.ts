import { HDKey } from '@scure/bip32';
import {
  coinAddressAt,
  isSingleKey,
  type KeyPlace,
  mainCoinKey,
  SCANNED_INDEXES,
} from '@sycee/domain/addresses/coin-key';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { chainError } from '@sycee/domain/chains/chains';
import type { CoinKey } from '@sycee/domain/keys/account-keys';
import { utxoError } from '@sycee/domain/utxo/utxo-errors';
import { deriveAddresses } from '../chains/utxo/derive-addresses';
import { isAny } from '../db/is-any';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';

/** BIP-44's: how many unused addresses are watched beyond the last used one. */
export const GAP_LIMIT = 20;
/** BIP-32's maximum of 255, less the branch and address levels. */
const MAX_ACCOUNT_DEPTH = 253;
const PUBLIC_KEY = /^(xpub\w{107}|0[23][0-9a-f]{64}|04[0-9a-f]{128})$/;

export type WatchedKey = CoinKey & { id: number };

export const openingLoopName = (chain: string) => `coins.opening.${chain}`;

/** The chain of keys that all belong to one. */
export function chainOfKeys({ chains }: Context, [first]: readonly CoinKey[]): UtxoChain {
  const chain = chains.known.find(({ key }) => key === first?.chain);
  if (chain?.family !== 'utxo') throw chainError('chain_unknown');
  return chain;
}

export const selectKeys = ({ db }: Context, keys: readonly CoinKey[]) =>
  db
    .selectFrom('coinKeys as k')
    .where((eb) =>
      eb.or(
        keys.map(({ chain, script, key }) =>
          eb.and({ 'k.chain': chain, 'k.script': script, 'k.key': key }),
        ),
      ),
    );

/** The places, under watched keys, of whichever of these addresses are watched. */
export const placesOf = ({ db }: Context, addresses: string[]) =>
  db
    .selectFrom('coinAddresses')
    .innerJoin('coinKeys', 'id', 'keyId')
    .select(['id', 'chain', 'script', 'key', 'address', 'change', 'index', 'used'])
    .where(isAny('address', addresses))
    .execute();

async function watchBranch(tx: Tx, key: WatchedKey, change: boolean, count: number) {
  const { from } = await tx.db
    .selectFrom('coinAddresses')
    .select((eb) => eb.fn.countAll<number>().as('from'))
    .where('keyId', '=', key.id)
    .where('change', '=', change)
    .executeTakeFirstOrThrow();
  const span = { change, from, to: count };
  const added = await deriveAddresses(chainOfKeys(tx, [key]), key, span);
  if (added.length === 0) return;
  await tx.db
    .insertInto('coinAddresses')
    .values(added.map((place) => ({ ...place, keyId: key.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const watchBeyond = (tx: Tx, key: WatchedKey, used: KeyPlace) =>
  watchBranch(tx, key, used.change, used.index + 1 + GAP_LIMIT);

export async function watchFirstAddresses(tx: Tx, key: WatchedKey, count = GAP_LIMIT) {
  for (const change of [false, true]) await watchBranch(tx, key, change, count);
}

function isUsableKey(chain: UtxoChain, key: CoinKey): boolean {
  try {
    if (isSingleKey(key)) return Boolean(coinAddressAt(chain, key, { change: false, index: 0 }));
    // Parsing checks the checksum and the curve point, at a fraction of the cost of deriving.
    return HDKey.fromExtendedKey(key.key).depth <= MAX_ACCOUNT_DEPTH;
  } catch {
    return false;
  }
}

/** One key that the node cannot read would fail the scan of every key queued with it. */
export function checkKey(chain: UtxoChain, key: CoinKey) {
  if (!PUBLIC_KEY.test(key.key) || !isUsableKey(chain, key)) throw utxoError('coins_key_invalid');
}

async function watchKey(
  tx: Tx,
  { chain, script, key }: CoinKey,
  scanDepth: number,
): Promise<number> {
  const coinKey = { chain, script, key };
  const known = await selectKeys(tx, [coinKey]).select('id').executeTakeFirst();
  if (known) return known.id;
  checkKey(chainOfKeys(tx, [coinKey]), coinKey);
  const { id } = await tx.db
    .insertInto('coinKeys')
    .values({ ...coinKey, scanDepth })
    .onConflict((conflict) =>
      conflict.columns(['key', 'chain', 'script']).doUpdateSet({ scanDepth }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (tx.chains.enabled.some((node) => node.chain.key === chain)) {
    await watchFirstAddresses(tx, { ...coinKey, id });
  }
  return id;
}

/**
 * Gives the keys' ids, in order. Even a new account's keys get a short scan: it may have been paid
 * before the server heard of it, or before its chain was turned on.
 */
export async function watchCoinKeys(
  tx: Tx,
  keys: readonly CoinKey[],
  { imported }: { imported: boolean },
): Promise<number[]> {
  const scanDepth = imported ? SCANNED_INDEXES : GAP_LIMIT;
  const ids = [];
  for (const key of keys) ids.push(await watchKey(tx, key, scanDepth));
  if (imported)
    await tx.db.updateTable('coinKeys').set({ scanDepth }).where(isAny('id', ids)).execute();
  for (const chain of new Set(keys.map((key) => key.chain))) wakeLoop(tx, openingLoopName(chain));
  return ids;
}

/** For keys whose last account was removed. */
export async function unwatchCoinKeys({ db }: Tx, keyIds: number[]): Promise<void> {
  const addresses = await db
    .selectFrom('coinAddresses')
    .select('address')
    .where(isAny('keyId', keyIds))
    .execute();
  await db.deleteFrom('coinKeys').where(isAny('id', keyIds)).execute();
  await db
    .deleteFrom('coins')
    .where(
      isAny(
        'address',
        addresses.map(({ address }) => address),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('coinAddresses as a')
            .select('keyId')
            .whereRef('a.address', '=', 'coins.address'),
        ),
      ),
    )
    .execute();
}

/** The index after the main key's last used one. Past what an import scans, addresses are reused. */
export async function freshIndex(
  ctx: Context,
  keys: readonly CoinKey[],
  { change }: { change: boolean },
): Promise<number> {
  const main = mainCoinKey(keys, chainOfKeys(ctx, keys));
  if (isSingleKey(main)) return 0;
  const last = await selectKeys(ctx, [main])
    .innerJoin('coinAddresses', 'keyId', 'k.id')
    .select('index')
    .where('change', '=', change)
    .where('used', '=', true)
    .orderBy('index', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Math.min((last?.index ?? -1) + 1, SCANNED_INDEXES - 1);
}
