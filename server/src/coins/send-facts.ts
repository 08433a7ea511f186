import { hex } from '@scure/base';
import { isSingleKey, mainCoinKey } from '@sycee/domain/addresses/coin-key';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { CoinKey } from '@sycee/domain/keys/account-keys';
import { sum } from '@sycee/domain/money/units';
import { MAX_COINS, type UtxoFacts } from '@sycee/domain/utxo/facts';
import {
  outpointName,
  outpointsOf,
  readTransaction,
  withoutWitnesses,
} from '@sycee/domain/utxo/raw-transaction';
import { utxoError } from '@sycee/domain/utxo/utxo-errors';
import { sql } from 'kysely';
import { nodeOf } from '../chains/chain-nodes';
import { scanStateOf } from '../chains/scan-state';
import type { UtxoNode } from '../chains/utxo/utxo-node';
import { isAny } from '../db/is-any';
import type { Context } from '../runtime/context';
import { isConfirmed, selectCoins, selectUnspent } from './balances';
import { readMovements } from './movements';
import { descendantsOf, hashesOf, selectTransactions } from './transactions';
import { chainOfKeys, freshIndex } from './watching';

const KEY_PLACE = ['k.script', 'a.change', 'a.index'] as const;

/** Mature coins and the account's own pending change. A stranger's pending payment can be undone. */
async function spendableCoins(ctx: Context, node: UtxoNode, keys: readonly CoinKey[]) {
  const tip = (await scanStateOf(ctx, node.chain.key))?.height ?? 0;
  const ownSends = selectCoins(ctx, keys)
    .innerJoin('coinInputs as i', 'i.outpoint', 'c.outpoint')
    .select('i.hash');
  const coins = await selectUnspent(ctx, keys)
    .select(['c.hash', 'c.vout', 'c.value', ...KEY_PLACE, isConfirmed.as('confirmed')])
    .where(
      sql<boolean>`case when ${isConfirmed} then t.height + t.maturity <= ${tip + 1} else t.hash in ${ownSends} end`,
    )
    .orderBy('c.value', 'desc')
    .orderBy('c.outpoint')
    .limit(MAX_COINS)
    .execute();
  // Another wallet with the same keys may have spent some a moment ago.
  const unspent = await node.areUnspent(coins, { mempool: true });
  return coins
    .filter((_, at) => unspent[at])
    .map((coin) => ({ ...coin, value: String(coin.value) }));
}

async function describeOriginal(
  ctx: Context,
  chain: UtxoChain,
  keys: readonly CoinKey[],
  hash: string,
) {
  const original = await selectTransactions(ctx, chain)
    .select('raw')
    .where('hash', '=', hash)
    .where('state', '=', 'pending')
    .executeTakeFirst();
  if (!original) throw utxoError('coins_not_replaceable');
  const spends = outpointsOf(readTransaction(original.raw));
  const outpoints = spends.map(outpointName);
  const inputs = await selectCoins(ctx, keys)
    .select(KEY_PLACE)
    .where(isAny('c.outpoint', outpoints))
    .orderBy(sql`array_position(${outpoints}, c.outpoint)`)
    .execute();
  if (inputs.length !== spends.length || inputs.length > MAX_COINS)
    throw utxoError('coins_not_replaceable');

  const main = mainCoinKey(keys, chain);
  const change = await selectCoins(ctx, isSingleKey(main) ? [main] : keys)
    .select(['c.vout', ...KEY_PLACE])
    .where('c.hash', '=', hash)
    .where('a.change', '=', !isSingleKey(main))
    .executeTakeFirst();
  const descendants = await readMovements(ctx, chain, await descendantsOf(ctx, chain, [hash]));
  const descendantFees = String(sum(descendants.map(({ fee }) => fee ?? 0n)));
  return {
    spends,
    facts: { signed: original.raw, inputs, change: change ?? null, descendantFees },
  };
}

/** What signing needs, for a new send or for one that `replaces` a pending transaction. */
export async function coinFacts(
  ctx: Context,
  keys: readonly CoinKey[],
  { replaces }: { replaces?: string } = {},
): Promise<UtxoFacts> {
  const node = nodeOf(ctx, chainOfKeys(ctx, keys).key, 'utxo');
  const [coins, feeRates, changeIndex, original] = await Promise.all([
    spendableCoins(ctx, node, keys),
    node.feeRates(),
    freshIndex(ctx, keys, { change: true }),
    replaces ? describeOriginal(ctx, node.chain, keys, replaces) : undefined,
  ]);
  const previous = await selectTransactions(ctx, node.chain)
    .select(['hash', 'raw'])
    .where(isAny('hash', hashesOf([...coins, ...(original?.spends ?? [])])))
    .execute();
  return {
    family: 'utxo',
    chain: node.chain.key,
    coins,
    previous: Object.fromEntries(
      previous.map(({ hash, raw }) => [hash, hex.encode(withoutWitnesses(readTransaction(raw)))]),
    ),
    changeIndex,
    feeRates,
    replaces: original?.facts,
  };
}
