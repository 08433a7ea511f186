import { setImmediate as letOthersRun } from 'node:timers/promises';
import { scriptOfAddress } from '@sycee/domain/addresses/coin-script';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { MAX_COINS } from '@sycee/domain/utxo/facts';
import { readTransaction } from '@sycee/domain/utxo/raw-transaction';
import { utxoError } from '@sycee/domain/utxo/utxo-errors';
import { isInputSigned } from '@sycee/domain/utxo/verify-input';
import { sql } from 'kysely';
import { decodeSigned } from '../chains/utxo/core-transaction';
import { isAny } from '../db/is-any';
import type { Context, Tx } from '../runtime/context';
import { announce } from './movements';
import { recordSightings } from './sightings';
import type { CoinTransactionState } from './tables';
import {
  dropTransactions,
  hashesOf,
  lockCoins,
  originalOf,
  selectTransactions,
  spendersOf,
  updateTransactions,
} from './transactions';

export const coinTransactionState = (
  ctx: Context,
  chain: UtxoChain,
  hash: string,
): Promise<CoinTransactionState | undefined> =>
  selectTransactions(ctx, chain)
    .select(['state', 'height', 'replacedBy'])
    .where('hash', '=', hash)
    .executeTakeFirst();

/** Anyone can watch a public key, so only a signature may hold its coins back from their owner. */
async function checkSignatures({ db }: Tx, chain: UtxoChain, signed: string, outpoints: string[]) {
  const transaction = readTransaction(signed);
  if (outpoints.length > MAX_COINS) throw utxoError('coins_too_many', { limit: MAX_COINS });
  if (outpoints.length === 0 || transaction.outputs.length > MAX_COINS)
    throw utxoError('coins_unreadable');
  const coins = await db
    .selectFrom('coins')
    .select(['address', 'value'])
    .where('chain', '=', chain.key)
    .where(isAny('outpoint', outpoints))
    .orderBy(sql`array_position(${outpoints}, outpoint)`)
    .execute();
  const spent = coins.map(({ address, value }) => ({
    script: scriptOfAddress(address, chain),
    amount: value,
  }));
  for (const at of outpoints.keys()) {
    if (!isInputSigned(transaction, at, spent)) throw utxoError('coins_unreadable');
    await letOthersRun();
  }
}

/**
 * Sets a send's coins aside before it is broadcast; from then on it is sent until it is mined or
 * replaced. It may take coins only from the pending transaction that it `replaces`.
 */
export async function recordCoinSend(
  tx: Tx,
  chain: UtxoChain,
  signed: string,
  { replaces }: { replaces?: string } = {},
): Promise<void> {
  const transaction = decodeSigned(signed, chain);
  await checkSignatures(tx, chain, signed, transaction.consumes);
  await lockCoins(tx, chain);
  const rivals = await spendersOf(tx, chain, transaction.consumes);
  if (rivals.some(({ hash }) => hash === transaction.hash)) return;
  if (replaces && !rivals.some(({ hash, state }) => hash === replaces && state === 'pending')) {
    throw utxoError('coins_not_replaceable');
  }
  if (rivals.some(({ hash }) => hash !== replaces)) throw utxoError('coins_spent');
  const sighting = { ...transaction, height: null, time: tx.clock.now(), sentHere: true } as const;
  await announce(tx, chain, await recordSightings(tx, chain, [sighting]));
}

/** After the node refused a send that it never had: frees its coins and restores what it replaced. */
export async function forgetCoinSend(tx: Tx, chain: UtxoChain, hash: string): Promise<void> {
  await lockCoins(tx, chain);
  const unsent = await selectTransactions(tx, chain)
    .select('hash')
    .where('hash', '=', hash)
    .where('state', '=', 'pending')
    .where('relayed', '=', false)
    .executeTakeFirst();
  if (!unsent) return;
  const original = await originalOf(tx, chain, hash);
  const dropped = await dropTransactions(tx, chain, [hash], original?.hash ?? null);
  const restored = await updateTransactions(tx, chain)
    .set({ state: 'pending', replacedBy: null })
    .where('replacedBy', '=', hash)
    .execute();
  await announce(tx, chain, [...dropped, ...hashesOf(restored)]);
}
