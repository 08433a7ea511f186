import type { UtxoChain } from '@sycee/domain/chains/chain';
import { sum } from '@sycee/domain/money/units';
import { decodeSigned } from '../chains/utxo/core-transaction';
import { isAny } from '../db/is-any';
import type { Context, Tx } from '../runtime/context';
import type { CoinMovement } from './hooks';
import { placesOf } from './watching';

export async function readMovements(
  ctx: Context,
  chain: UtxoChain,
  hashes: string[],
): Promise<CoinMovement[]> {
  const rows = await ctx.db
    .selectFrom('coinTransactions')
    .select(['hash', 'raw', 'state', 'height', 'replacedBy', 'time'])
    .where('chain', '=', chain.key)
    .where(isAny('hash', hashes))
    .orderBy((eb) => eb('state', '!=', 'dropped'))
    .orderBy('seq')
    .execute();
  const decoded = rows.map(({ raw, ...standing }) => ({ standing, ...decodeSigned(raw, chain) }));
  const coins = await ctx.db
    .selectFrom('coins')
    .select(['outpoint', 'address', 'value'])
    .where('chain', '=', chain.key)
    .where(
      isAny(
        'outpoint',
        decoded.flatMap(({ consumes }) => consumes),
      ),
    )
    .execute();
  const coinAt = new Map(coins.map((coin) => [coin.outpoint, coin]));

  const recipients = decoded.flatMap(({ transfers }) => transfers.map(({ to }) => to));
  const owners = new Map<string, { keyIds: number[]; change: boolean }>();
  for (const place of await placesOf(ctx, [
    ...recipients,
    ...coins.map(({ address }) => address),
  ])) {
    const { keyIds = [], change = false } = owners.get(place.address) ?? {};
    owners.set(place.address, { keyIds: [...keyIds, place.id], change: change || place.change });
  }
  const share = (address: string, amount: bigint) => ({
    keyIds: owners.get(address)?.keyIds ?? [],
    address,
    amount,
  });

  return decoded.map(({ standing, consumes, transfers }) => {
    const spent = consumes.flatMap((outpoint) => coinAt.get(outpoint) ?? []);
    const surplus =
      sum(spent.map(({ value }) => value)) - sum(transfers.map(({ amount }) => amount));
    return {
      ...standing,
      fee: spent.length > 0 && spent.length === consumes.length ? surplus : null,
      spent: spent.map(({ address, value }) => share(address, value)),
      outputs: transfers.map(({ position, to, amount }) => ({
        ...share(to, amount),
        vout: Number(position),
        change: owners.get(to)?.change ?? false,
      })),
    };
  });
}

export async function announce(tx: Tx, chain: UtxoChain, hashes: string[]): Promise<void> {
  if (hashes.length === 0) return;
  const movements = await readMovements(tx, chain, hashes);
  for (const feature of tx.features) await feature.onCoinMovements?.(tx, chain, movements);
}
